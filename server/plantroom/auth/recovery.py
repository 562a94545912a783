"""Setting a password with a mailed code. No answer shows whether an address has an account."""

from pydantic import SecretStr
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.auth.codes import verify_code
from plantroom.auth.passwords import hash_password
from plantroom.auth.schemas import AuthTokens, PasswordReset
from plantroom.auth.service import revoke_sessions, start_session
from plantroom.auth.throttle import clear_attempts, count_attempt, uncount_attempt
from plantroom.core.tenancy import lock_company
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.mail.models import MailKind
from plantroom.mail.service import queue_account_mail
from plantroom.users.models import User


async def _find_active_user(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email, User.active))).first()


async def request_reset_code(session: AsyncSession, *, email: str, address: str) -> None:
    await count_attempt(
        session,
        key=f"code request address {address}",
        max_attempts=limits.MAX_LOGIN_ATTEMPTS_PER_ADDRESS,
    )
    if user := await _find_active_user(session, email):
        queue_account_mail(session, kind=MailKind.PASSWORD_RESET, user=user)
    # This commits the mail too, so a known and an unknown address take the same number of commits.
    await count_attempt(
        session,
        key=f"code request account {email}",
        max_attempts=limits.MAX_CODE_REQUESTS_PER_ACCOUNT,
    )


async def reset_password(
    session: AsyncSession, *, body: PasswordReset, address: str, secret_key: SecretStr
) -> AuthTokens:
    """Set the password, end the user's sessions and start a new one."""
    address_key = f"code address {address}"
    account_key = f"code account {body.email}"
    await count_attempt(
        session, key=address_key, max_attempts=limits.MAX_LOGIN_ATTEMPTS_PER_ADDRESS
    )
    await count_attempt(session, key=account_key, max_attempts=limits.MAX_CODE_ATTEMPTS_PER_ACCOUNT)
    # Hashing takes most of the request's time, whether or not the address is known.
    password_hash = await hash_password(body.password)

    invalid_code_error = ApiError(
        ErrorCode.VALIDATION_FAILED,
        "code is wrong, used or expired",
        fields={"code": FieldErrorCode.INVALID_CODE},
    )
    user = await _find_active_user(session, body.email)
    if not user or not await verify_code(session, code=body.code, user=user, secret_key=secret_key):
        raise invalid_code_error
    # Only a right code takes the lock. A concurrent request may have used the code meanwhile.
    await lock_company(session, user.company_id)
    await session.refresh(user)
    if not user.active or not await verify_code(
        session, code=body.code, user=user, secret_key=secret_key
    ):
        raise invalid_code_error

    user.password_hash = password_hash
    await revoke_sessions(session, user_id=user.id)
    await uncount_attempt(session, key=address_key)
    await clear_attempts(session, key=account_key)
    return await start_session(session, user=user, secret_key=secret_key)
