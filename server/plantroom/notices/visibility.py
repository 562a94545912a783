from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.jobs.models import Job
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.notices.models import Notice
from plantroom.notices.schemas import NoticeKind


def select_visible_notices(actor: Actor) -> SelectOfScalar[Notice]:
    statement = select(Notice).where(
        Notice.company_id == actor.company_id, Notice.user_id == actor.id
    )
    if actor.is_client:
        # A client who was staff can still be a job's assignee, and so be sent a staff notice.
        job = select_visible_jobs(actor).where(Job.id == Notice.job_id)
        return statement.where(Notice.kind == NoticeKind.QUOTE_WAITING, job.exists())
    return statement
