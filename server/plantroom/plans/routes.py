from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import ManagerActor, WriteSession
from plantroom.plans import service
from plantroom.plans.schemas import PlanList, PlanRead, PlansCreate, PlanUpdate

router = create_router("plans")


@router.post("/plans")
async def create_plans(actor: ManagerActor, session: WriteSession, body: PlansCreate) -> PlanList:
    """Also creates the jobs of the next 30 days."""
    plans = await service.create_plans(session, actor=actor, body=body)
    return PlanList.model_validate({"items": plans})


@router.patch("/plans/{id}")
async def update_plan(
    actor: ManagerActor, session: WriteSession, id: UUID, body: PlanUpdate
) -> PlanRead:
    """Also changes the plan's jobs that have not started."""
    plan = await service.update_plan(session, actor=actor, plan_id=id, body=body)
    return PlanRead.model_validate(plan)


@router.post("/plans/{id}/pause")
async def pause_plan(actor: ManagerActor, session: WriteSession, id: UUID) -> PlanRead:
    """Cancels the plan's upcoming jobs that have not started."""
    plan = await service.set_paused(session, actor=actor, plan_id=id, paused=True)
    return PlanRead.model_validate(plan)


@router.post("/plans/{id}/resume")
async def resume_plan(actor: ManagerActor, session: WriteSession, id: UUID) -> PlanRead:
    plan = await service.set_paused(session, actor=actor, plan_id=id, paused=False)
    return PlanRead.model_validate(plan)


@router.delete("/plans/{id}")
async def delete_plan(actor: ManagerActor, session: WriteSession, id: UUID) -> Acknowledgement:
    """Cancels jobs as a pause does."""
    await service.delete_plan(session, actor=actor, plan_id=id)
    return Acknowledgement(ok=True)
