from hashlib import sha256
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, Equipment
from plantroom.core.records import get_record, insert_rows
from plantroom.core.tenancy import lock_company
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.jobs.events import record_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobEventKind, JobStatus, VisitReceipt
from plantroom.jobs.serializers import serialize_job
from plantroom.jobs.visibility import select_ever_assigned_jobs, select_visible_jobs
from plantroom.media.content import run_image_task
from plantroom.media.service import require_attachable_media
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.users.queries import get_manager_ids
from plantroom.visits.models import Answer, Material, Visit, VisitPhoto
from plantroom.visits.rules import decode_signature, detect_conflict, format_act_number
from plantroom.visits.schemas import AnswerResult, ClientVisitRead, VisitCreate, VisitRead
from plantroom.visits.serializers import VISIT_PROJECTION


async def get_visit(
    session: AsyncSession, *, actor: Actor, visit_id: UUID
) -> VisitRead | ClientVisitRead:
    act = await session.scalar(select_visible_acts(actor).where(Act.visit_id == visit_id))
    if act is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Visit {visit_id} was not found")
    return (await VISIT_PROJECTION.fetch_responses(session, actor, [act.id]))[0]


async def _require_building_equipment(
    session: AsyncSession, *, job: Job, body: VisitCreate
) -> None:
    """Removed equipment counts, since the visit may have started before the removal."""
    statement = select(Equipment.id).where(Equipment.building_id == job.building_id)
    equipment_ids = set(await session.exec(statement))
    for index, answer in enumerate(body.answers):
        if answer.equipment_id and answer.equipment_id not in equipment_ids:
            raise ApiError(
                ErrorCode.NOT_FOUND,
                f"equipment {answer.equipment_id} was not found in building {job.building_id}",
                fields={f"answers.{index}.equipmentId": FieldErrorCode.NOT_FOUND},
            )


async def _add_visit_rows(session: AsyncSession, *, visit: Visit, body: VisitCreate) -> None:
    parent_key = {"company_id": visit.company_id, "visit_id": visit.id}
    for model, items in (
        (Answer, body.answers),
        (Material, body.materials),
        (VisitPhoto, body.photos),
    ):
        rows = [parent_key | {"position": index} | vars(item) for index, item in enumerate(items)]
        await insert_rows(session, model, rows)
    session.add(visit)


def _create_act(*, job: Job, visit: Visit, body: VisitCreate) -> Act:
    return Act(
        company_id=visit.company_id,
        visit_id=visit.id,
        number=format_act_number(job_number=job.number, visit_id=visit.id),
        job_id=job.id,
        building_id=job.building_id,
        technician_id=visit.technician_id,
        started_at=visit.started_at,
        closed_at=visit.closed_at,
        fault_count=sum(answer.result == AnswerResult.FAULT for answer in body.answers),
        warning_count=sum(bool(answer.warnings) for answer in body.answers),
        material_count=len(body.materials),
        photo_count=len(body.photos),
        **body.act.model_dump(exclude={"signature_png"}),
    )


async def _store_visit(
    session: AsyncSession, *, actor: Actor, visit: Visit, body: VisitCreate
) -> Act:
    job = await get_record(session, select_ever_assigned_jobs(actor), body.job_id, field="jobId")
    await _require_building_equipment(session, job=job, body=body)
    media_keys = [body.act.pdf_remote_key, *(photo.remote_key for photo in body.photos)]
    await require_attachable_media(session, actor=actor, keys=media_keys)

    # A query after the changes below would flush them, and update the job twice.
    manager_ids = await get_manager_ids(session)
    building = await session.get_one(Building, (job.company_id, job.building_id))
    act = _create_act(job=job, visit=visit, body=body)
    act.conflict_reason = detect_conflict(
        job=job, technician_id=actor.id, is_building_archived=building.archived
    )
    await _add_visit_rows(session, visit=visit, body=body)
    session.add(act)
    if act.conflict_reason is None:
        job.status = JobStatus.SUBMITTED

    await create_notices(
        session,
        kind=NoticeKind.CONFLICT if act.conflict_reason else NoticeKind.ACT_SUBMITTED,
        actor=actor,
        recipient_ids=manager_ids,
        job=job,
        act=act,
    )
    await record_job_event(
        session,
        actor=actor,
        job=job,
        kind=JobEventKind.CONFLICT if act.conflict_reason else JobEventKind.SUBMITTED,
        act_id=act.id,
        conflict_reason=act.conflict_reason,
    )
    return act


async def _find_replayed_act(session: AsyncSession, *, visit: Visit) -> Act | None:
    """Return the act of an identical stored visit, or None when the visit's ID is new."""
    statement = select(Act, Visit.content_sha256).join(Visit).where(Visit.id == visit.id)
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    act, content_sha256 = row
    if (act.technician_id, content_sha256) != (visit.technician_id, visit.content_sha256):
        raise ApiError(ErrorCode.VISIT_CONTENT_DIFFERS, f"visit {visit.id} has different content")
    return act


async def submit_visit(session: AsyncSession, *, actor: Actor, body: VisitCreate) -> VisitReceipt:
    """Store a closed visit exactly once, whatever has happened to its job meanwhile."""
    visit = Visit(
        company_id=actor.company_id,
        id=body.id,
        job_id=body.job_id,
        technician_id=actor.id,
        started_at=body.started_at,
        closed_at=body.closed_at,
        signature_png=await run_image_task(decode_signature, body.act.signature_png),
        # Defaults are left out, so that a new optional field does not change stored hashes.
        content_sha256=sha256(body.model_dump_json(exclude_defaults=True).encode()).hexdigest(),
    )
    await lock_company(session, actor.company_id)
    act = await _find_replayed_act(session, visit=visit)
    if act is None:
        act = await _store_visit(session, actor=actor, visit=visit, body=body)

    job = await session.scalar(select_visible_jobs(actor).where(Job.id == act.job_id))
    # A sender who has since become a property manager gets no staff view of the job.
    job_response = await serialize_job(session, actor, job) if job and not actor.is_client else None
    return VisitReceipt.model_validate({"visit_id": visit.id, "act": act, "job": job_response})
