from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.dependencies import AnyActor, ReadSession, UnlockedWriteSession
from plantroom.jobs.schemas import VisitReceipt
from plantroom.visits import service
from plantroom.visits.schemas import ClientVisitRead, VisitCreate, VisitRead

router = create_router("visits")


@router.post("/visits")
async def submit_visit(
    actor: AnyActor, session: UnlockedWriteSession, body: VisitCreate
) -> VisitReceipt:
    """Accepted from anyone who was ever assigned the job, and idempotent on `id`."""
    return await service.submit_visit(session, actor=actor, body=body)


@router.get("/visits/{id}")
async def get_visit(actor: AnyActor, session: ReadSession, id: UUID) -> VisitRead | ClientVisitRead:
    return await service.get_visit(session, actor=actor, visit_id=id)
