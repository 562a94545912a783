"""The IDs of active users, by role."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.buildings.models import BuildingLink, LinkKind
from plantroom.users.models import User
from plantroom.users.schemas import MANAGER_ROLES, STAFF_ROLES, Role


def _select_active_ids(*roles: Role) -> SelectOfScalar[UUID]:
    return select(User.id).where(col(User.role).in_(roles), User.active)


async def get_staff_ids(session: AsyncSession) -> set[UUID]:
    return set(await session.exec(_select_active_ids(*STAFF_ROLES)))


async def get_manager_ids(session: AsyncSession) -> set[UUID]:
    return set(await session.exec(_select_active_ids(*MANAGER_ROLES)))


async def get_property_manager_ids(session: AsyncSession, *, building_id: UUID) -> set[UUID]:
    statement = (
        _select_active_ids(Role.PROPERTY_MANAGER)
        .join(BuildingLink)
        .where(BuildingLink.building_id == building_id, BuildingLink.kind == LinkKind.MANAGER)
    )
    return set(await session.exec(statement))
