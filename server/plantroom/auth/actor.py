from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.models import DeviceSession
from plantroom.auth.tokens import AccessClaims
from plantroom.core.tenancy import enter_company
from plantroom.errors import ApiError, ErrorCode
from plantroom.users.models import User
from plantroom.users.schemas import Role

# Built once, because every request runs it
_SELECT_SESSION_USER = (
    select(User.full_name, User.access_version)
    .join(DeviceSession)
    .where(User.active, User.role == bindparam("role"), DeviceSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Actor:
    """The signed-in user. It is not a `User`, which would be stale once the lock is taken."""

    id: UUID
    company_id: UUID
    session_id: UUID
    role: Role
    full_name: str
    access_version: int

    @property
    def is_client(self) -> bool:
        return self.role == Role.PROPERTY_MANAGER


def create_parameter_actor(role: Role) -> Actor:
    """Return an actor for building a statement once for all users of `role`.

    Its other fields are SQL parameters, so code can compare them with columns but not branch on
    them. Execute the statement with the parameters `vars(actor)`.
    """
    values: dict[str, Any] = {field.name: bindparam(field.name) for field in fields(Actor)}
    values["role"] = role
    return Actor(**values)


async def authenticate_actor(
    session: AsyncSession, *, access_token: str, secret_key: SecretStr
) -> Actor:
    """Check the token against the user's row, and restrict `session` to the user's company."""
    claims = AccessClaims.decode(access_token, secret_key)
    if claims is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "access token is invalid or expired")

    await enter_company(session, claims.company_id)
    parameters = {"role": claims.role, "session_id": claims.session_id}
    row = (await session.exec(_SELECT_SESSION_USER, params=parameters)).first()
    if row is None:
        raise ApiError(
            ErrorCode.UNAUTHENTICATED,
            f"user {claims.user_id} is disabled, has another role or was signed out",
        )
    full_name, access_version = row
    return Actor(
        id=claims.user_id,
        company_id=claims.company_id,
        session_id=claims.session_id,
        role=claims.role,
        full_name=full_name,
        access_version=access_version,
    )
