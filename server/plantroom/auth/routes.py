from uuid import UUID

from fastapi import Depends, Request

from plantroom.auth import recovery, service
from plantroom.auth.schemas import (
    AuthTokens,
    Credentials,
    PasswordChange,
    PasswordReset,
    RefreshTokenBody,
    ResetCodeRequest,
)
from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import (
    AdminActor,
    AnyActor,
    AppSettings,
    OwnerSession,
    UnlockedWriteSession,
)
from plantroom.users.schemas import PasswordSet

router = create_router("auth")


def _get_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


@router.post("/auth/login")
async def log_in(
    request: Request, session: OwnerSession, settings: AppSettings, body: Credentials
) -> AuthTokens:
    return await service.log_in(
        session, credentials=body, address=_get_address(request), secret_key=settings.secret_key
    )


@router.post("/auth/refresh")
async def refresh_tokens(
    session: OwnerSession, settings: AppSettings, body: RefreshTokenBody
) -> AuthTokens:
    return await service.refresh_tokens(
        session, refresh_token=body.refresh_token, secret_key=settings.secret_key
    )


@router.post("/auth/logout")
async def log_out(
    session: OwnerSession, settings: AppSettings, body: RefreshTokenBody
) -> Acknowledgement:
    await service.log_out(session, refresh_token=body.refresh_token, secret_key=settings.secret_key)
    return Acknowledgement(ok=True)


@router.post("/auth/reset-code")
async def request_reset_code(
    request: Request, session: OwnerSession, body: ResetCodeRequest
) -> Acknowledgement:
    """Mails a code if the address has an active account. The answer is the same if it has none."""
    await recovery.request_reset_code(session, email=body.email, address=_get_address(request))
    return Acknowledgement(ok=True)


@router.post("/auth/reset-password")
async def reset_password(
    request: Request, session: OwnerSession, settings: AppSettings, body: PasswordReset
) -> AuthTokens:
    """Sets the password with an invitation or reset code, and signs the user in."""
    return await recovery.reset_password(
        session, body=body, address=_get_address(request), secret_key=settings.secret_key
    )


async def _count_password_change(actor: AnyActor, session: OwnerSession) -> None:
    await service.count_password_change(session, actor=actor)


# The count commits, so it must precede the claim of the idempotency key.
@router.post("/auth/password", dependencies=[Depends(_count_password_change)])
async def change_password(
    actor: AnyActor, session: UnlockedWriteSession, body: PasswordChange
) -> Acknowledgement:
    await service.change_password(session, actor=actor, body=body)
    return Acknowledgement(ok=True)


@router.post("/users/{id}/password")
async def set_password(
    actor: AdminActor, session: UnlockedWriteSession, id: UUID, body: PasswordSet
) -> Acknowledgement:
    await service.set_password(session, actor=actor, user_id=id, password=body.password)
    return Acknowledgement(ok=True)
