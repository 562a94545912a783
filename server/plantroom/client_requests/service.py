from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.client_requests.schemas import ClientRequestCreate
from plantroom.jobs.models import Job
from plantroom.jobs.planning import create_job
from plantroom.jobs.schemas import JobCreate, JobType
from plantroom.jobs.service import add_job_photos
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.users.queries import get_manager_ids


async def create_client_request(
    session: AsyncSession, *, actor: Actor, body: ClientRequestCreate
) -> Job:
    """Store a reported problem as a draft job of type `request`, for a manager to plan."""
    job_body = JobCreate(type=JobType.REQUEST, **body.model_dump(exclude={"photos"}))
    job = await create_job(session, actor=actor, body=job_body)
    job.reporter_id = actor.id
    await add_job_photos(session, actor=actor, job_id=job.id, photos=body.photos)
    await create_notices(
        session,
        kind=NoticeKind.REQUEST_REPORTED,
        actor=actor,
        recipient_ids=await get_manager_ids(session),
        job=job,
    )
    return job
