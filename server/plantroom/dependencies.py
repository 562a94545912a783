"""What a route can ask for. Declare the actor before the session, so that a 403 takes no lock."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession
from structlog.contextvars import bind_contextvars

from plantroom.auth.actor import Actor, authenticate_actor
from plantroom.core.idempotency import claim_idempotency_key
from plantroom.core.tenancy import lock_company
from plantroom.errors import ApiError, ErrorCode
from plantroom.media.storage import MediaStorage
from plantroom.settings import Settings
from plantroom.users.schemas import MANAGER_ROLES, STAFF_ROLES, Role


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_media_storage(request: Request) -> MediaStorage:
    storage: MediaStorage = request.app.state.media_storage
    return storage


async def get_session(request: Request) -> AsyncSession:
    session: AsyncSession = request.state.session
    return session


AppSettings = Annotated[Settings, Depends(get_settings)]
Storage = Annotated[MediaStorage, Depends(get_media_storage)]
# Bypasses row-level security. Only for routes that run before a company is known.
OwnerSession = Annotated[AsyncSession, Depends(get_session)]


async def get_actor(
    session: OwnerSession,
    settings: AppSettings,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Actor:
    if bearer is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    actor = await authenticate_actor(
        session, access_token=bearer.credentials, secret_key=settings.secret_key
    )
    bind_contextvars(user_id=str(actor.id), company_id=str(actor.company_id))
    return actor


AnyActor = Annotated[Actor, Depends(get_actor)]


def require_role(*roles: Role) -> Callable[[Actor], Awaitable[Actor]]:
    async def check_role(actor: AnyActor) -> Actor:
        if actor.role not in roles:
            raise ApiError(
                ErrorCode.FORBIDDEN, f"role {actor.role} is not one of {', '.join(roles)}"
            )
        return actor

    return check_role


StaffActor = Annotated[Actor, Depends(require_role(*STAFF_ROLES))]
ManagerActor = Annotated[Actor, Depends(require_role(*MANAGER_ROLES))]
ClientActor = Annotated[Actor, Depends(require_role(Role.PROPERTY_MANAGER))]
AdminActor = Annotated[Actor, Depends(require_role(Role.ADMIN))]


async def get_tenant_session(_: AnyActor, session: OwnerSession) -> AsyncSession:
    """Return the session, which authentication has restricted to the actor's company."""
    return session


async def get_idempotent_session(
    request: Request,
    actor: AnyActor,
    session: OwnerSession,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern="^[!-~]{1,200}$")] = None,
) -> AsyncSession:
    if key is not None:
        # With the query, so that the response of a dry run is never replayed for the real write
        target = b"?".join(filter(None, [request.scope["raw_path"], request.scope["query_string"]]))
        request.state.idempotency_record = await claim_idempotency_key(
            session,
            company_id=actor.company_id,
            user_id=actor.id,
            key=key,
            request_line=f"{request.method} {target.decode('latin-1')}",
        )
    return session


ReadSession = Annotated[AsyncSession, Depends(get_tenant_session)]
# For a write that first hashes a password or processes a file, and calls `lock_company` itself
UnlockedWriteSession = Annotated[AsyncSession, Depends(get_idempotent_session)]


async def get_locked_session(actor: AnyActor, session: UnlockedWriteSession) -> AsyncSession:
    await lock_company(session, actor.company_id)
    return session


WriteSession = Annotated[AsyncSession, Depends(get_locked_session)]
