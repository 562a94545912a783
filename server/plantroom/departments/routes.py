from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.departments import service
from plantroom.departments.schemas import DepartmentCreate, DepartmentRead, DepartmentUpdate
from plantroom.dependencies import ManagerActor, WriteSession

router = create_router("departments")


@router.post("/departments")
async def create_department(
    actor: ManagerActor, session: WriteSession, body: DepartmentCreate
) -> DepartmentRead:
    department = await service.create_department(session, actor=actor, body=body)
    return DepartmentRead.model_validate(department)


@router.patch("/departments/{id}")
async def update_department(
    actor: ManagerActor, session: WriteSession, id: UUID, body: DepartmentUpdate
) -> DepartmentRead:
    department = await service.update_department(session, actor=actor, department_id=id, body=body)
    return DepartmentRead.model_validate(department)


@router.delete("/departments/{id}")
async def delete_department(
    actor: ManagerActor, session: WriteSession, id: UUID
) -> Acknowledgement:
    await service.delete_department(session, actor=actor, department_id=id)
    return Acknowledgement(ok=True)
