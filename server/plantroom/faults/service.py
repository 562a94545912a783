"""What a manager does with an open fault."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.acts.models import Act
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.buildings.service import get_building
from plantroom.core.clock import get_current_time
from plantroom.core.models import mark_changed
from plantroom.core.records import get_record
from plantroom.errors import ApiError, ErrorCode
from plantroom.faults.models import Fault
from plantroom.faults.schemas import FollowUpCreate
from plantroom.faults.visibility import select_visible_faults
from plantroom.jobs.models import Job
from plantroom.jobs.planning import create_job
from plantroom.jobs.rules import CLOSED_STATUSES
from plantroom.jobs.schemas import JobCreate
from plantroom.jobs.service import add_job_photos, get_job
from plantroom.media.schemas import PhotoInput
from plantroom.quotes.schemas import QuoteCreate
from plantroom.quotes.service import create_quote
from plantroom.templates.models import Template
from plantroom.templates.visibility import select_visible_templates


async def close_fault(session: AsyncSession, *, actor: Actor, fault_id: UUID) -> Building:
    """Return the fault's building. A fault that is already closed stays as it is."""
    fault = await get_record(session, select_visible_faults(actor), fault_id)
    building = await get_building(session, actor=actor, building_id=fault.building_id)
    if fault.closed_at is None:
        fault.closed_at = get_current_time()
        fault.closed_by_id = actor.id
        mark_changed(building)
    return building


def format_follow_up_title(fault: Fault) -> str:
    summary = (fault.comment or fault.text).splitlines()[0]
    title = f"{fault.equipment_label}: {summary}" if fault.equipment_label else summary
    if len(title) <= limits.MAX_TITLE_LENGTH:
        return title
    return f"{title[: limits.MAX_TITLE_LENGTH - 1]}…"


async def _require_follow_up_allowed(session: AsyncSession, *, actor: Actor, fault: Fault) -> None:
    if fault.closed_at:
        raise ApiError(ErrorCode.FAULT_CLOSED, f"fault {fault.id} is closed")
    if fault.follow_up_job_id:
        job = await get_job(session, actor=actor, job_id=fault.follow_up_job_id)
        if job.status not in CLOSED_STATUSES:
            raise ApiError(
                ErrorCode.FAULT_HAS_FOLLOW_UP, f"fault {fault.id} has the open job {job.number}"
            )


async def _find_reporting_template_id(
    session: AsyncSession, *, actor: Actor, fault: Fault
) -> UUID | None:
    statement = select_visible_templates(actor).where(
        Template.id == Job.checklist_template_id,
        Job.id == Act.job_id,
        Act.visit_id == fault.visit_id,
    )
    template = await session.scalar(statement)
    return template.id if template else None


async def create_follow_up(
    session: AsyncSession, *, actor: Actor, fault_id: UUID, body: FollowUpCreate
) -> Job:
    """Create a draft job. It has the checklist that found the fault, so it can close it."""
    fault = await get_record(session, select_visible_faults(actor), fault_id)
    await _require_follow_up_allowed(session, actor=actor, fault=fault)
    job_body = JobCreate(
        building_id=fault.building_id,
        title=format_follow_up_title(fault),
        description=f"{fault.text}\n{fault.comment}",
        checklist_template_id=await _find_reporting_template_id(session, actor=actor, fault=fault),
    )
    job = await create_job(session, actor=actor, body=job_body)
    job.building_locked = True
    photos = [PhotoInput(remote_key=key, taken_at=fault.reported_at) for key in fault.photo_keys]
    await add_job_photos(session, actor=actor, job_id=job.id, photos=photos)
    if body.quote:
        quote_body = QuoteCreate(job_id=job.id, **body.quote.model_dump())
        await create_quote(session, actor=actor, body=quote_body)

    fault.follow_up_job_id = job.id
    fault.follow_up_job_number = job.number
    mark_changed(await get_building(session, actor=actor, building_id=fault.building_id))
    return job
