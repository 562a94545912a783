from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActDecision, ActDecisionCreate, ActPage, ActStatus
from plantroom.acts.serializers import ACT_PROJECTION
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.book.service import create_visit_entry
from plantroom.buildings.equipment import record_checks
from plantroom.buildings.service import get_building
from plantroom.core.clock import get_current_time
from plantroom.core.models import mark_changed
from plantroom.core.pagination import Cursor, PageQuery, fetch_page
from plantroom.core.records import get_record
from plantroom.errors import ApiError, ErrorCode
from plantroom.faults.tracking import track_faults
from plantroom.jobs.events import record_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.rules import WORKABLE_STATUSES
from plantroom.jobs.schemas import JobEventKind, JobStatus
from plantroom.jobs.service import get_job
from plantroom.mail.service import queue_act_approved_mail
from plantroom.meters.series import record_readings
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.visits.models import Answer

_OUTCOME_BY_DECISION = {
    ActDecision.APPROVE: (ActStatus.APPROVED, JobEventKind.APPROVED, NoticeKind.ACT_APPROVED),
    ActDecision.REJECT: (ActStatus.REJECTED, JobEventKind.REJECTED, NoticeKind.ACT_REJECTED),
    ActDecision.DISMISS: (ActStatus.DISMISSED, JobEventKind.DISMISSED, NoticeKind.ACT_DISMISSED),
}


class ActCursor(Cursor):
    closed_at: AwareDatetime
    id: UUID


async def _fetch_act_page(
    session: AsyncSession, *, actor: Actor, statement: SelectOfScalar[Act], query: PageQuery
) -> ActPage:
    acts, next_cursor = await fetch_page(session, statement, cursor_type=ActCursor, query=query)
    items = await ACT_PROJECTION.fetch_responses(session, actor, [act.id for act in acts])
    return ActPage(items=items, next_cursor=next_cursor)


async def list_acts(
    session: AsyncSession,
    *,
    actor: Actor,
    status: ActStatus | None,
    is_decided_only: bool,
    query: PageQuery,
) -> ActPage:
    statement = select_visible_acts(actor)
    if status:
        statement = statement.where(Act.status == status)
    if is_decided_only:
        statement = statement.where(Act.status != ActStatus.SUBMITTED)
    return await _fetch_act_page(session, actor=actor, statement=statement, query=query)


async def list_building_acts(
    session: AsyncSession, *, actor: Actor, building_id: UUID, query: PageQuery
) -> ActPage:
    building = await get_building(session, actor=actor, building_id=building_id)
    statement = select_visible_acts(actor).where(Act.building_id == building.id)
    return await _fetch_act_page(session, actor=actor, statement=statement, query=query)


def _require_decidable(act: Act, decision: ActDecision) -> None:
    if act.status != ActStatus.SUBMITTED:
        raise ApiError(ErrorCode.ACT_ALREADY_DECIDED, f"act {act.number} is already {act.status}")
    refusal = ActDecision.DISMISS if act.conflict_reason else ActDecision.REJECT
    if decision not in (ActDecision.APPROVE, refusal):
        raise ApiError(
            ErrorCode.ACT_DECISION_NOT_ALLOWED,
            f"act {act.number} accepts approve or {refusal}, not {decision}",
        )


async def _apply_approval(session: AsyncSession, *, actor: Actor, job: Job, act: Act) -> None:
    if act.conflict_reason is None:
        job.status = JobStatus.APPROVED
    elif job.status in (JobStatus.DRAFT, *WORKABLE_STATUSES):
        # The work is done, so whoever has the job now must not do it again.
        job.status = JobStatus.APPROVED
        await create_notices(
            session,
            kind=NoticeKind.JOB_CHANGED,
            actor=actor,
            recipient_ids={job.assignee_id} - {act.technician_id},
            job=job,
        )

    await create_visit_entry(session, job=job, act=act)
    await queue_act_approved_mail(session, job=job, act=act)
    answers = (await session.exec(select(Answer).where(Answer.visit_id == act.visit_id))).all()
    await record_checks(session, answers=answers, time=act.checked_at)
    await record_readings(session, act=act, answers=answers)
    await track_faults(session, act=act, answers=answers)
    mark_changed(await get_building(session, actor=actor, building_id=act.building_id))


async def decide_act(
    session: AsyncSession, *, actor: Actor, act_id: UUID, body: ActDecisionCreate
) -> Job:
    """Apply the first decision and return the job. The same decision again changes nothing."""
    act = await get_record(session, select_visible_acts(actor), act_id)
    job = await get_job(session, actor=actor, job_id=act.job_id)
    status, event_kind, notice_kind = _OUTCOME_BY_DECISION[body.decision]
    if act.status == status:
        return job
    _require_decidable(act, body.decision)

    act.status = status
    act.approver_id = actor.id
    act.decided_at = get_current_time()
    if body.decision == ActDecision.APPROVE:
        await _apply_approval(session, actor=actor, job=job, act=act)
    else:
        act.reject_reason = body.reason
    if body.decision == ActDecision.REJECT:
        job.status = JobStatus.IN_PROGRESS

    await create_notices(
        session, kind=notice_kind, actor=actor, recipient_ids=[act.technician_id], job=job, act=act
    )
    await record_job_event(
        session, actor=actor, job=job, kind=event_kind, act_id=act.id, reason=act.reject_reason
    )
    return job
