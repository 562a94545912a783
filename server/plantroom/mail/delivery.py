"""Sends queued mail, at least once."""

import logging
from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.companies.models import Company
from plantroom.core.clock import get_current_time
from plantroom.core.database import create_session
from plantroom.core.tenancy import enter_company
from plantroom.mail.content import load_content
from plantroom.mail.models import QueuedMail
from plantroom.mail.rendering import render_mail
from plantroom.users.models import User
from plantroom.worker.context import WorkerContext

logger = logging.getLogger(__name__)

# The last delay repeats.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 2, 10, 30)]
# About five days. Attempts are counted in place of age, so a stopped worker discards nothing.
MAX_ATTEMPT_COUNT = 240


def get_retry_delay(attempt_count: int) -> timedelta:
    return RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]


async def _lock_next_mail(session: AsyncSession) -> QueuedMail | None:
    statement = (
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_current_time())
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return (await session.exec(statement)).first()


async def _send_mail(session: AsyncSession, mail: QueuedMail, context: WorkerContext) -> None:
    company = await session.get_one(Company, mail.company_id)
    user = await session.get_one(User, (mail.company_id, mail.user_id))
    content = await load_content(
        session,
        mail,
        company=company,
        user=user,
        storage=context.storage,
        secret_key=context.settings.secret_key,
    )
    if content is not None:
        rendered_mail = render_mail(mail, company=company, user=user, content=content)
        await context.mailer.send_mail(rendered_mail)


async def _record_failure(session: AsyncSession, mail: QueuedMail, error: Exception) -> None:
    mail.attempt_count += 1
    mail.last_error = repr(error)
    mail.next_attempt_at = get_current_time() + get_retry_delay(mail.attempt_count)
    description = f"{mail.kind} mail to user {mail.user_id} failed on attempt {mail.attempt_count}"
    if mail.attempt_count < MAX_ATTEMPT_COUNT:
        logger.warning("%s: %r", description, error)
    else:
        logger.error("%s and is discarded: %r", description, error)
        await session.delete(mail)


async def send_queued_mail(context: WorkerContext) -> None:
    """Send each due mail in a transaction of its own, which keeps other workers off its row."""
    while True:
        async with create_session(context.engine) as session, session.begin():
            mail = await _lock_next_mail(session)
            if mail is None:
                return
            await enter_company(session, mail.company_id)
            try:
                # The savepoint discards the code of a mail that was not accepted.
                async with session.begin_nested():
                    await _send_mail(session, mail, context)
            # Whatever is wrong with one mail must not block those behind it.
            except Exception as error:
                await session.refresh(mail)
                await _record_failure(session, mail, error)
            else:
                await session.delete(mail)
