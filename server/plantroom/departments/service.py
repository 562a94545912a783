from uuid import UUID

from sqlmodel import col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.records import apply_changes, get_record, has_rows, require_version
from plantroom.departments.models import Department
from plantroom.departments.schemas import DepartmentCreate, DepartmentUpdate
from plantroom.departments.visibility import select_visible_departments
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.schedule.models import Shift
from plantroom.sync.removals import add_removal
from plantroom.users.models import User
from plantroom.users.visibility import select_visible_users


async def _require_unique_name(
    session: AsyncSession, *, actor: Actor, department: Department
) -> None:
    duplicates = select_visible_departments(actor).where(
        func.lower(Department.name) == func.lower(department.name), Department.id != department.id
    )
    if await has_rows(session, duplicates):
        raise ApiError(
            ErrorCode.NAME_TAKEN,
            f"another department is named {department.name!r}",
            fields={"name": FieldErrorCode.TAKEN},
        )


async def create_department(
    session: AsyncSession, *, actor: Actor, body: DepartmentCreate
) -> Department:
    department = Department(company_id=actor.company_id, name=body.name)
    await _require_unique_name(session, actor=actor, department=department)
    session.add(department)
    return department


async def update_department(
    session: AsyncSession, *, actor: Actor, department_id: UUID, body: DepartmentUpdate
) -> Department:
    department = await get_record(session, select_visible_departments(actor), department_id)
    require_version(department, body.version)
    apply_changes(department, body.get_changes())
    await _require_unique_name(session, actor=actor, department=department)
    return department


async def delete_department(session: AsyncSession, *, actor: Actor, department_id: UUID) -> None:
    department = await get_record(session, select_visible_departments(actor), department_id)
    members = select_visible_users(actor).where(User.department_id == department.id)
    if await has_rows(session, members):
        raise ApiError(ErrorCode.DEPARTMENT_IN_USE, f"department {department.id} has users")
    await session.exec(
        update(Shift).where(col(Shift.department_id) == department.id).values(department_id=None)
    )
    add_removal(session, department)
    await session.delete(department)
