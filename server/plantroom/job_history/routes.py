from uuid import UUID

from plantroom.core.pagination import PageParameters
from plantroom.core.routing import create_router
from plantroom.dependencies import ReadSession, StaffActor, WriteSession
from plantroom.job_history import service
from plantroom.job_history.schemas import JobCommentCreate, JobEventPage, JobEventRead

router = create_router("job history")


@router.get("/jobs/{id}/events")
async def list_job_events(
    actor: StaffActor, session: ReadSession, id: UUID, query: PageParameters
) -> JobEventPage:
    """Changes and comments, newest first."""
    return await service.list_events(session, actor=actor, job_id=id, query=query)


@router.post("/jobs/{id}/comments")
async def create_job_comment(
    actor: StaffActor, session: WriteSession, id: UUID, body: JobCommentCreate
) -> JobEventRead:
    return await service.create_comment(session, actor=actor, job_id=id, body=body)
