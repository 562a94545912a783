from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.core.schemas import ResponseModel
from plantroom.dependencies import AnyActor, ManagerActor, ReadSession, StaffActor, WriteSession
from plantroom.jobs import planning, service
from plantroom.jobs.schemas import ClientJobRead, JobCreate, JobPhotosCreate, JobRead, JobUpdate
from plantroom.jobs.serializers import serialize_job

router = create_router("jobs")


@router.get("/jobs/{id}")
async def get_job(actor: AnyActor, session: ReadSession, id: UUID) -> JobRead | ClientJobRead:
    job = await service.get_job(session, actor=actor, job_id=id)
    return await serialize_job(session, actor, job)


@router.post("/jobs", response_model=JobRead)
async def create_job(actor: ManagerActor, session: WriteSession, body: JobCreate) -> ResponseModel:
    job = await planning.create_job(session, actor=actor, body=body)
    return await serialize_job(session, actor, job)


@router.patch("/jobs/{id}", response_model=JobRead)
async def update_job(
    actor: ManagerActor, session: WriteSession, id: UUID, body: JobUpdate
) -> ResponseModel:
    job = await planning.update_job(session, actor=actor, job_id=id, body=body)
    return await serialize_job(session, actor, job)


@router.post("/jobs/{id}/start", response_model=JobRead)
async def start_job(actor: StaffActor, session: WriteSession, id: UUID) -> ResponseModel:
    job = await service.start_job(session, actor=actor, job_id=id)
    return await serialize_job(session, actor, job)


@router.post("/jobs/{id}/cancel", response_model=JobRead)
async def cancel_job(actor: ManagerActor, session: WriteSession, id: UUID) -> ResponseModel:
    job = await service.cancel_job(session, actor=actor, job_id=id)
    return await serialize_job(session, actor, job)


@router.post("/jobs/{id}/photos", response_model=JobRead)
async def add_job_photos(
    actor: StaffActor, session: WriteSession, id: UUID, body: JobPhotosCreate
) -> ResponseModel:
    job = await service.add_job_photos(session, actor=actor, job_id=id, photos=body.photos)
    return await serialize_job(session, actor, job)
