from sqlmodel import case, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.acts.serializers import ACT_SUMMARY_PROJECTION
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.core.projection import (
    FieldValues,
    Projection,
    build_list,
    build_object,
    build_value,
)
from plantroom.jobs.models import Job, JobPhoto
from plantroom.jobs.schemas import ClientJobRead, JobRead, JobStatus
from plantroom.media.schemas import PhotoRead
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteRead, QuoteStatus
from plantroom.quotes.visibility import select_visible_quotes
from plantroom.visits.serializers import VISIT_PROJECTION


def _get_job_values(actor: Actor) -> FieldValues:
    photos = select(JobPhoto).where(JobPhoto.job_id == Job.id).order_by(col(JobPhoto.position))
    quotes = (
        select_visible_quotes(actor)
        .where(Quote.job_id == Job.id, Quote.status != QuoteStatus.WITHDRAWN)
        .order_by(col(Quote.created_at))
    )
    acts = select_visible_acts(actor).where(Act.job_id == Job.id)
    oldest_acts = acts.order_by(col(Act.received_at), col(Act.id))
    newest_acts = acts.order_by(col(Act.received_at).desc(), col(Act.id).desc())

    # A job is in conflict while it has an undecided act that is.
    conflicting_act = oldest_acts.where(
        Act.status == ActStatus.SUBMITTED, col(Act.conflict_reason).is_not(None)
    ).limit(1)
    conflict_reason = build_value(conflicting_act, Act.conflict_reason)
    rejected_act = newest_acts.where(Act.status == ActStatus.REJECTED).limit(1)
    rejected_visit = build_value(rejected_act, VISIT_PROJECTION.build_object(actor))
    return {
        "photos": build_list(photos, build_object(PhotoRead, JobPhoto)),
        "quotes": build_list(quotes, build_object(QuoteRead, Quote)),
        "acts": build_list(oldest_acts, ACT_SUMMARY_PROJECTION.build_object(actor)),
        "conflict": conflict_reason.is_not(None),
        "conflict_reason": conflict_reason,
        "rework_visit": case((col(Job.status) == JobStatus.IN_PROGRESS, rejected_visit)),
    }


JOB_PROJECTION = Projection(Job, JobRead, ClientJobRead, _get_job_values)


async def serialize_job(session: AsyncSession, actor: Actor, job: Job) -> JobRead | ClientJobRead:
    return (await JOB_PROJECTION.fetch_responses(session, actor, [job.id]))[0]
