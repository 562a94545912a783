from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.equipment import replace_equipment
from plantroom.buildings.models import Building, BuildingLink, LinkKind
from plantroom.buildings.rules import require_unarchived
from plantroom.buildings.schemas import BuildingCreate, BuildingUpdate
from plantroom.buildings.visibility import select_visible_buildings
from plantroom.core.models import CURRENT_REVISION
from plantroom.core.records import apply_changes, get_record, require_version
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobStatus
from plantroom.users.models import User
from plantroom.users.schemas import Role

_CHILD_FIELDS = ("equipment", "manager_user_ids", "technician_user_ids")


async def get_building(session: AsyncSession, *, actor: Actor, building_id: UUID) -> Building:
    return await get_record(session, select_visible_buildings(actor), building_id)


async def require_active_building(
    session: AsyncSession, *, actor: Actor, building_id: UUID
) -> None:
    require_unarchived(await get_building(session, actor=actor, building_id=building_id))


async def get_linked_user_ids(
    session: AsyncSession, *, building_id: UUID, kind: LinkKind
) -> set[UUID]:
    statement = select(BuildingLink.user_id).where(
        BuildingLink.building_id == building_id, BuildingLink.kind == kind
    )
    return set(await session.exec(statement))


async def _replace_links(
    session: AsyncSession, *, building: Building, kind: LinkKind, user_ids: Sequence[UUID]
) -> bool:
    """Make the building's links of `kind` equal to `user_ids`, and return whether they changed."""
    linked_ids = await get_linked_user_ids(session, building_id=building.id, kind=kind)
    changed_ids = linked_ids.symmetric_difference(user_ids)
    if not changed_ids:
        return False

    users = (await session.exec(select(User).where(col(User.id).in_(changed_ids)))).all()
    if unknown_ids := changed_ids - {user.id for user in users}:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"user {min(unknown_ids)} was not found",
            fields={f"{kind}UserIds": FieldErrorCode.NOT_FOUND},
        )
    for user in users:
        if kind == LinkKind.MANAGER and user.role == Role.PROPERTY_MANAGER:
            user.access_version += 1

    await session.exec(
        delete(BuildingLink).where(
            col(BuildingLink.building_id) == building.id,
            col(BuildingLink.kind) == kind,
            col(BuildingLink.user_id).in_(changed_ids),
        )
    )
    session.add_all(
        BuildingLink(company_id=building.company_id, building_id=building.id, kind=kind, user_id=id)
        for id in changed_ids - linked_ids
    )
    return True


async def _replace_children(
    session: AsyncSession, *, building: Building, body: BuildingCreate | BuildingUpdate
) -> bool:
    """Store the lists that `body` contains, and return whether any of them changed."""
    is_changed = False
    if "equipment" in body.model_fields_set:
        is_changed |= await replace_equipment(session, building=building, inputs=body.equipment)
    if "manager_user_ids" in body.model_fields_set:
        is_changed |= await _replace_links(
            session, building=building, kind=LinkKind.MANAGER, user_ids=body.manager_user_ids
        )
    if "technician_user_ids" in body.model_fields_set:
        is_changed |= await _replace_links(
            session, building=building, kind=LinkKind.TECHNICIAN, user_ids=body.technician_user_ids
        )
    return is_changed


async def create_building(session: AsyncSession, *, actor: Actor, body: BuildingCreate) -> Building:
    building = Building(
        company_id=actor.company_id, name=body.name, address=body.address, notes=body.notes
    )
    session.add(building)
    await _replace_children(session, building=building, body=body)
    return building


async def update_building(
    session: AsyncSession, *, actor: Actor, building_id: UUID, body: BuildingUpdate
) -> Building:
    building = await get_building(session, actor=actor, building_id=building_id)
    require_version(building, body.version)
    children_changed = await _replace_children(session, building=building, body=body)
    changes = body.get_changes(exclude=_CHILD_FIELDS)
    if "name" in apply_changes(building, changes, children_changed=children_changed):
        # A job in rework carries the building's name in its rejected visit.
        await session.exec(
            update(Job)
            .where(col(Job.building_id) == building.id, col(Job.status) == JobStatus.IN_PROGRESS)
            .values(revision=CURRENT_REVISION)
        )
    return building


async def set_archived(
    session: AsyncSession, *, actor: Actor, building_id: UUID, archived: bool
) -> Building:
    building = await get_building(session, actor=actor, building_id=building_id)
    building.archived = archived
    return building
