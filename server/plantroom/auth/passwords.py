import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash

password_hasher = PasswordHash.recommended()

# One Argon2 computation takes 64 MiB, so the thread count bounds the memory of a sign-in burst.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, password_hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, take as long as a comparison and return False."""
    if password_hash is None:
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, password_hasher.verify, password, password_hash)
