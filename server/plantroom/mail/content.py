"""What each kind of mail says, read from the records as they are when it is sent."""

import asyncio
from uuid import UUID

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.auth.codes import issue_code
from plantroom.buildings.models import Building
from plantroom.companies.models import Company
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobStatus
from plantroom.mail.mailer import PdfAttachment
from plantroom.mail.models import MailKind, QueuedMail
from plantroom.mail.rendering import MailContent, format_date, format_money, format_time
from plantroom.media.models import MediaFile
from plantroom.media.storage import MediaStorage
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteStatus
from plantroom.users.models import User
from plantroom.users.queries import get_property_manager_ids
from plantroom.users.schemas import STAFF_ROLES


def _create_job_content(
    job: Job,
    building: Building,
    rows: dict[str, str | None],
    attachment: PdfAttachment | None = None,
) -> MailContent:
    return MailContent(
        placeholders={"job": job.title, "building": building.name},
        rows={
            "job": f"{job.number} · {job.title}",
            "building": building.name,
            "address": building.address,
            **rows,
        },
        attachments=[attachment] if attachment else [],
    )


def _create_new_job_content(job: Job, building: Building, company: Company) -> MailContent:
    rows = {
        "agreed_time": format_time(job.agreed_time, company) if job.agreed_time else None,
        "deadline": format_date(job.deadline, company) if job.deadline else None,
        "description": job.description,
    }
    return _create_job_content(job, building, rows)


async def _load_quote_content(
    session: AsyncSession, job: Job, building: Building, *, mail: QueuedMail, company: Company
) -> MailContent | None:
    quote = await session.get_one(Quote, (company.id, UUID(mail.details["quote_id"])))
    # Each revision queues a mail of its own.
    is_revised = str(quote.version) != mail.details["quote_version"]
    if is_revised or quote.status != QuoteStatus.PENDING or building.archived:
        return None
    amount = format_money(quote.amount, quote.currency, company)
    return _create_job_content(job, building, {"amount": amount, "description": quote.text})


async def _load_act_content(
    session: AsyncSession, job: Job, building: Building, *, act: Act, storage: MediaStorage
) -> MailContent:
    company = await session.get_one(Company, act.company_id)
    technician = await session.get_one(User, (act.company_id, act.technician_id))
    pdf_file = await session.get_one(MediaFile, (act.company_id, act.pdf_remote_key))
    pdf = await asyncio.to_thread(lambda: b"".join(storage.read_chunks(pdf_file.storage_path)))
    rows: dict[str, str | None] = {
        "act": act.number,
        "visit_time": format_time(act.closed_at, company),
        "technician": technician.full_name,
        "work_summary": act.work_summary,
    }
    return _create_job_content(job, building, rows, PdfAttachment(f"act-{act.number}.pdf", pdf))


async def _load_job_content(
    session: AsyncSession, mail: QueuedMail, *, company: Company, user: User, storage: MediaStorage
) -> MailContent | None:
    job = await session.get_one(Job, (company.id, mail.job_id))
    building = await session.get_one(Building, (company.id, job.building_id))
    if mail.kind == MailKind.NEW_JOB:
        is_withdrawn = job.status == JobStatus.CANCELLED or building.archived
        if job.assignee_id != user.id or user.role not in STAFF_ROLES or is_withdrawn:
            return None
        return _create_new_job_content(job, building, company)

    if user.id not in await get_property_manager_ids(session, building_id=job.building_id):
        return None
    if mail.kind == MailKind.QUOTE_WAITING:
        return await _load_quote_content(session, job, building, mail=mail, company=company)

    act = await session.get_one(Act, (company.id, mail.act_id))
    return await _load_act_content(session, job, building, act=act, storage=storage)


async def load_content(
    session: AsyncSession,
    mail: QueuedMail,
    *,
    company: Company,
    user: User,
    storage: MediaStorage,
    secret_key: SecretStr,
) -> MailContent | None:
    """Return None when `mail` is no longer true, or `user` may no longer see its record."""
    if not user.active or (mail.kind == MailKind.INVITATION and user.has_password):
        return None
    if mail.job_id:
        return await _load_job_content(session, mail, company=company, user=user, storage=storage)

    code, expires_at = issue_code(session, kind=mail.kind, user=user, secret_key=secret_key)
    rows: dict[str, str | None] = {
        "email": user.email,
        "expires_at": format_time(expires_at, company),
    }
    return MailContent(code=code, rows=rows)
