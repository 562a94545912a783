from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.auth.actor import Actor
from plantroom.auth.models import DeviceSession
from plantroom.auth.passwords import hash_password, verify_password
from plantroom.auth.schemas import AuthTokens, Credentials, PasswordChange
from plantroom.auth.throttle import clear_attempts, count_attempt, uncount_attempt
from plantroom.auth.tokens import AccessClaims, RefreshClaims
from plantroom.core.clock import get_current_time
from plantroom.core.records import get_record
from plantroom.core.tenancy import enter_company, lock_company
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.users.models import User
from plantroom.users.visibility import select_visible_users


def _issue_tokens(user: User, device_session: DeviceSession, secret_key: SecretStr) -> AuthTokens:
    identity = {"user_id": user.id, "company_id": user.company_id, "session_id": device_session.id}
    refresh_claims = RefreshClaims(**identity, generation=device_session.generation + 1)
    return AuthTokens(
        access_token=AccessClaims(**identity, role=user.role).encode(secret_key),
        refresh_token=refresh_claims.encode(secret_key),
        user_id=user.id,
        company_id=user.company_id,
        role=user.role,
        department_id=user.department_id,
    )


def _require_active(user: User) -> None:
    if not user.active:
        raise ApiError(ErrorCode.DISABLED, f"user {user.id} is disabled")


def _get_account_key(email: str, user: User | None) -> str:
    """Attempts count against one password, so that a new one set by an admin works at once."""
    return f"login account {email} {user.password_hash if user else None}"


async def start_session(session: AsyncSession, *, user: User, secret_key: SecretStr) -> AuthTokens:
    """Sign in a user who has proved their identity, and forget their failed attempts."""
    await clear_attempts(session, key=_get_account_key(user.email, user))
    device_session = DeviceSession(company_id=user.company_id, user_id=user.id)
    session.add(device_session)
    return _issue_tokens(user, device_session, secret_key)


async def _lock_password(session: AsyncSession, user: User) -> bool:
    """Return False if the password has changed. A later change waits, and revokes this sign-in."""
    statement = select(User.password_hash).where(
        User.company_id == user.company_id, User.id == user.id
    )
    password_hash = (await session.exec(statement.with_for_update(read=True))).one()
    return password_hash == user.password_hash


async def log_in(
    session: AsyncSession, *, credentials: Credentials, address: str, secret_key: SecretStr
) -> AuthTokens:
    address_key = f"login address {address}"
    user = await session.scalar(select(User).where(User.email == credentials.email))
    account_key = _get_account_key(credentials.email, user)
    # These commit, which also returns the connection to the pool while the password is verified.
    await count_attempt(
        session, key=address_key, max_attempts=limits.MAX_LOGIN_ATTEMPTS_PER_ADDRESS
    )
    await count_attempt(
        session, key=account_key, max_attempts=limits.MAX_LOGIN_ATTEMPTS_PER_ACCOUNT
    )
    is_verified = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_verified or not await _lock_password(session, user):
        raise ApiError(ErrorCode.BAD_CREDENTIALS, "email or password is wrong")
    _require_active(user)

    await uncount_attempt(session, key=address_key)
    return await start_session(session, user=user, secret_key=secret_key)


async def refresh_tokens(
    session: AsyncSession, *, refresh_token: str, secret_key: SecretStr
) -> AuthTokens:
    """Accept a token until its successor is presented, so that a lost response is harmless."""
    claims = RefreshClaims.decode(refresh_token, secret_key)
    if claims is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "refreshToken is invalid or expired")

    await enter_company(session, claims.company_id)
    user = await session.scalar(select(User).where(User.id == claims.user_id))
    if user is not None:
        _require_active(user)
    device_session = await session.scalar(
        select(DeviceSession).where(DeviceSession.id == claims.session_id).with_for_update()
    )
    if user is None or device_session is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, f"session {claims.session_id} is revoked")

    if claims.generation < device_session.generation:
        # Two devices hold this session's tokens. The commit keeps the revocation despite the 401.
        await session.delete(device_session)
        await session.commit()
        raise ApiError(
            ErrorCode.SESSION_EXPIRED, f"refreshToken generation {claims.generation} is superseded"
        )
    device_session.generation = claims.generation
    device_session.last_used_at = get_current_time()
    return _issue_tokens(user, device_session, secret_key)


async def log_out(session: AsyncSession, *, refresh_token: str, secret_key: SecretStr) -> None:
    claims = RefreshClaims.decode(refresh_token, secret_key)
    if claims is not None:
        await enter_company(session, claims.company_id)
        await session.exec(delete(DeviceSession).where(col(DeviceSession.id) == claims.session_id))


async def revoke_sessions(
    session: AsyncSession, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    await session.exec(
        delete(DeviceSession).where(
            col(DeviceSession.user_id) == user_id, col(DeviceSession.id) != except_session_id
        )
    )


async def set_password(
    session: AsyncSession, *, actor: Actor, user_id: UUID, password: str
) -> None:
    """Replace the password, and end the user's sessions except the one making this request."""
    password_hash = await hash_password(password)
    await lock_company(session, actor.company_id)
    user = await get_record(session, select_visible_users(actor), user_id)
    user.password_hash = password_hash
    await revoke_sessions(session, user_id=user.id, except_session_id=actor.session_id)


async def count_password_change(session: AsyncSession, *, actor: Actor) -> None:
    """Stop the holder of a stolen token from guessing the password. Call it before any write."""
    # Only the owner can reach the counters, and the tenant role ends with the transaction.
    await session.rollback()
    await count_attempt(
        session,
        key=f"password change user {actor.id}",
        max_attempts=limits.MAX_LOGIN_ATTEMPTS_PER_ACCOUNT,
    )
    await enter_company(session, actor.company_id)


async def change_password(session: AsyncSession, *, actor: Actor, body: PasswordChange) -> None:
    password_hash = await session.scalar(select(User.password_hash).where(User.id == actor.id))
    if not await verify_password(body.current_password, password_hash):
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "currentPassword is wrong",
            fields={"currentPassword": FieldErrorCode.WRONG_PASSWORD},
        )
    await set_password(session, actor=actor, user_id=actor.id, password=body.new_password)
