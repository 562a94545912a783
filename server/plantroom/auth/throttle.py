"""Attempt limits that hold across API processes."""

from datetime import timedelta
from hashlib import sha256

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.auth.models import AttemptCounter
from plantroom.core.clock import get_current_time
from plantroom.errors import ApiError, ErrorCode


def _hash_key(key: str) -> str:
    # Users sometimes type their password into the email field.
    return sha256(key.encode()).hexdigest()


async def count_attempt(session: AsyncSession, *, key: str, max_attempts: int) -> None:
    """Count an attempt before it is made, or raise a 429.

    This commits, so that the attempt stays counted when its request fails.
    """
    now = get_current_time()
    expires_at = now + timedelta(minutes=limits.LOGIN_ATTEMPT_WINDOW_MINUTES)
    is_expired = col(AttemptCounter.expires_at) <= now
    statement = (
        insert(AttemptCounter)
        .values(key=_hash_key(key), attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=AttemptCounter.expires_at),
            },
        )
        .returning(col(AttemptCounter.attempt_count))
    )
    attempt_count = (await session.exec(statement)).scalar_one()
    if attempt_count > max_attempts:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"more than {max_attempts} failed attempts")
    await session.commit()


async def uncount_attempt(session: AsyncSession, *, key: str) -> None:
    await session.exec(
        update(AttemptCounter)
        .where(col(AttemptCounter.key) == _hash_key(key))
        .values(attempt_count=AttemptCounter.attempt_count - 1)
    )


async def clear_attempts(session: AsyncSession, *, key: str) -> None:
    await session.exec(delete(AttemptCounter).where(col(AttemptCounter.key) == _hash_key(key)))
