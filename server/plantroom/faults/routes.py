from uuid import UUID

from plantroom.buildings.schemas import BuildingRead
from plantroom.buildings.serializers import serialize_building
from plantroom.core.routing import create_router
from plantroom.core.schemas import ResponseModel
from plantroom.dependencies import ManagerActor, WriteSession
from plantroom.faults import service
from plantroom.faults.schemas import FollowUpCreate
from plantroom.jobs.schemas import JobRead
from plantroom.jobs.serializers import serialize_job

router = create_router("faults")


@router.post("/faults/{id}/close", response_model=BuildingRead)
async def close_fault(actor: ManagerActor, session: WriteSession, id: UUID) -> ResponseModel:
    building = await service.close_fault(session, actor=actor, fault_id=id)
    return await serialize_building(session, actor, building)


@router.post("/faults/{id}/follow-up", response_model=JobRead)
async def create_follow_up(
    actor: ManagerActor, session: WriteSession, id: UUID, body: FollowUpCreate
) -> ResponseModel:
    """Create a job with the fault's comment and photos. A fault has one open job at a time."""
    job = await service.create_follow_up(session, actor=actor, fault_id=id, body=body)
    return await serialize_job(session, actor, job)
