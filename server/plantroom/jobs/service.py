"""What happens to a job once it is planned. Visits and decisions on acts move it further."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus, ConflictReason
from plantroom.auth.actor import Actor
from plantroom.buildings.service import require_active_building
from plantroom.core.records import get_record
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.jobs.events import record_job_event
from plantroom.jobs.models import Job, JobPhoto
from plantroom.jobs.rules import EDITABLE_STATUSES, WORKABLE_STATUSES, require_status
from plantroom.jobs.schemas import JobEventKind, JobStatus
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.media.schemas import PhotoInput
from plantroom.media.service import require_attachable_media
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.quotes.service import withdraw_pending_quote


async def get_job(session: AsyncSession, *, actor: Actor, job_id: UUID) -> Job:
    return await get_record(session, select_visible_jobs(actor), job_id)


async def start_job(session: AsyncSession, *, actor: Actor, job_id: UUID) -> Job:
    job = await get_job(session, actor=actor, job_id=job_id)
    if job.assignee_id != actor.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"job {job.number} is not assigned to user {actor.id}")
    require_status(job, WORKABLE_STATUSES)
    await require_active_building(session, actor=actor, building_id=job.building_id)

    if job.status == JobStatus.SCHEDULED:
        job.status = JobStatus.IN_PROGRESS
        await record_job_event(session, actor=actor, job=job, kind=JobEventKind.STARTED)
    return job


async def cancel_job(session: AsyncSession, *, actor: Actor, job_id: UUID) -> Job:
    job = await get_job(session, actor=actor, job_id=job_id)
    if job.status == JobStatus.CANCELLED:
        return job
    require_status(job, (*EDITABLE_STATUSES, JobStatus.SUBMITTED))

    await withdraw_pending_quote(session, actor=actor, job=job)
    job.status = JobStatus.CANCELLED
    # An undecided act can no longer go back for rework, but can be approved or dismissed.
    await session.exec(
        update(Act)
        .where(
            col(Act.job_id) == job.id,
            col(Act.status) == ActStatus.SUBMITTED,
            col(Act.conflict_reason).is_(None),
        )
        .values(conflict_reason=ConflictReason.CANCELLED)
    )
    await create_notices(
        session,
        kind=NoticeKind.JOB_CANCELLED,
        actor=actor,
        recipient_ids=[job.assignee_id],
        job=job,
    )
    await record_job_event(session, actor=actor, job=job, kind=JobEventKind.CANCELLED)
    return job


async def add_job_photos(
    session: AsyncSession, *, actor: Actor, job_id: UUID, photos: Sequence[PhotoInput]
) -> Job:
    job = await get_job(session, actor=actor, job_id=job_id)
    attached_keys = set(
        await session.exec(select(JobPhoto.remote_key).where(JobPhoto.job_id == job.id))
    )
    new_photos = [photo for photo in photos if photo.remote_key not in attached_keys]
    if not new_photos:
        return job
    if len(attached_keys) + len(new_photos) > limits.MAX_JOB_PHOTOS:
        raise ApiError(
            ErrorCode.TOO_MANY_PHOTOS,
            f"job {job.number} would have more than {limits.MAX_JOB_PHOTOS} photos",
            fields={"photos": FieldErrorCode.TOO_MANY_ITEMS},
        )
    new_keys = [photo.remote_key for photo in new_photos]
    await require_attachable_media(session, actor=actor, keys=new_keys)

    session.add_all(
        JobPhoto(company_id=job.company_id, job_id=job.id, position=position, **photo.model_dump())
        for position, photo in enumerate(new_photos, start=len(attached_keys))
    )
    await record_job_event(
        session, actor=actor, job=job, kind=JobEventKind.PHOTOS_ADDED, remote_keys=new_keys
    )
    return job
