"""Current jobs in every state, dated relative to today."""

from datetime import datetime, time, timedelta

from pydantic import BaseModel

from dev.demo.photos import draw_photo
from dev.demo.visits import VisitSource, close_visit, review_act, upload_photos
from dev.demo.workspace import Workspace
from plantroom.buildings.schemas import EquipmentKind
from plantroom.jobs.models import Job
from plantroom.jobs.planning import create_job, update_job
from plantroom.jobs.schemas import JobCreate, JobType, JobUpdate
from plantroom.jobs.seasons import Season
from plantroom.jobs.service import add_job_photos, cancel_job, start_job


class JobSource(BaseModel, extra="forbid"):
    title: str
    building: str
    description: str = ""
    type: JobType = JobType.JOB
    assignee: str | None = None
    template: str | None = None
    # Days after today. Without it the job has no agreed time.
    day_offset: int | None = None
    time_of_day: time = time(9)
    season: Season | None = None
    photos: list[EquipmentKind] = []
    # What has happened to the job, in this order
    started: bool = False
    reassigned_to: str | None = None
    cancelled: bool = False
    visit: VisitSource | None = None
    reject_reason: str = ""


async def _create_job(workspace: Workspace, source: JobSource, *, created_at: datetime) -> Job:
    session, manager = workspace.session, workspace.manager
    body = JobCreate(
        **source.model_dump(include={"title", "description", "type", "season"}),
        building_id=workspace.buildings[source.building].id,
    )
    if source.assignee:
        body.assignee_id = workspace.actors[source.assignee].id
    if source.template:
        body.checklist_template_id = workspace.templates[source.template].id
    if source.day_offset is not None:
        body.agreed_time = workspace.get_time(source.day_offset, source.time_of_day)
        body.deadline = workspace.get_date(source.day_offset)

    with workspace.set_clock(created_at):
        job = await create_job(session, actor=manager, body=body)
        if source.photos:
            images = [draw_photo(kind) for kind in source.photos]
            photos = await upload_photos(workspace, manager, photos=images, taken_at=created_at)
            await add_job_photos(session, actor=manager, job_id=job.id, photos=photos)
    return job


async def _advance_job(workspace: Workspace, job: Job, source: JobSource) -> None:
    if source.assignee is None or job.agreed_time is None:
        return
    session, manager = workspace.session, workspace.manager
    technician = workspace.actors[source.assignee]
    # A visit to one of today's jobs has ended by now, even early in the morning.
    duration = timedelta(minutes=source.visit.minutes if source.visit else 0)
    started_at = min(job.agreed_time, workspace.now - duration - timedelta(minutes=20))

    with workspace.set_clock(started_at):
        if source.started:
            await start_job(session, actor=technician, job_id=job.id)
        if source.reassigned_to:
            assignee_id = workspace.actors[source.reassigned_to].id
            body = JobUpdate(version=job.version, assignee_id=assignee_id)
            await update_job(session, actor=manager, job_id=job.id, body=body)
        if source.cancelled:
            await cancel_job(session, actor=manager, job_id=job.id)
    if source.visit:
        act = await close_visit(
            workspace, job=job, technician=technician, source=source.visit, started_at=started_at
        )
        if source.reject_reason:
            await review_act(workspace, act, reject_reason=source.reject_reason)


async def seed_jobs(workspace: Workspace) -> None:
    """Jobs are created in the order of the source, over the last six days."""
    sources = [JobSource.model_validate(item) for item in workspace.source["jobs"]]
    for index, source in enumerate(sources):
        day_offset, remainder = divmod(6 * index, len(sources))
        created_at = workspace.get_time(day_offset - 6, time(8)) + timedelta(
            hours=9 * remainder / len(sources)
        )
        job = await _create_job(workspace, source, created_at=created_at)
        await _advance_job(workspace, job, source)
        workspace.jobs[source.title] = job
