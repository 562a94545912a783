"""Queues mail in the caller's transaction, so that no request depends on SMTP or the worker."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.jobs.models import Job
from plantroom.mail.models import MailKind, QueuedMail
from plantroom.quotes.models import Quote
from plantroom.users.models import User
from plantroom.users.queries import get_property_manager_ids


def queue_account_mail(session: AsyncSession, *, kind: MailKind, user: User) -> None:
    """Queue an invitation or a password reset. Its code is created when the mail is sent."""
    session.add(QueuedMail(company_id=user.company_id, user_id=user.id, kind=kind))


def queue_new_job_mail(session: AsyncSession, *, job: Job, user_id: UUID) -> None:
    session.add(
        QueuedMail(company_id=job.company_id, user_id=user_id, kind=MailKind.NEW_JOB, job_id=job.id)
    )


async def queue_quote_waiting_mail(session: AsyncSession, *, job: Job, quote: Quote) -> None:
    session.add_all(
        QueuedMail(
            company_id=job.company_id,
            user_id=user_id,
            kind=MailKind.QUOTE_WAITING,
            job_id=job.id,
            details={"quote_id": str(quote.id), "quote_version": str(quote.version)},
        )
        for user_id in await get_property_manager_ids(session, building_id=job.building_id)
    )


async def queue_act_approved_mail(session: AsyncSession, *, job: Job, act: Act) -> None:
    session.add_all(
        QueuedMail(
            company_id=job.company_id,
            user_id=user_id,
            kind=MailKind.ACT_APPROVED,
            job_id=job.id,
            act_id=act.id,
        )
        for user_id in await get_property_manager_ids(session, building_id=job.building_id)
    )
