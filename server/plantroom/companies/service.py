from datetime import date, datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.auth.passwords import hash_password
from plantroom.companies.models import Company
from plantroom.companies.schemas import CompanyCreate, CompanyUpdate
from plantroom.core.clock import get_local_date
from plantroom.core.records import apply_changes, require_version
from plantroom.core.tenancy import lock_company
from plantroom.sync.models import CompanyRevision
from plantroom.templates.starter import create_starter_templates
from plantroom.users.models import User
from plantroom.users.schemas import Role
from plantroom.users.service import save_user


async def create_company(session: AsyncSession, *, body: CompanyCreate) -> Company:
    password_hash = await hash_password(body.admin_password)
    company = Company(
        name=body.name,
        time_zone=body.time_zone,
        currency=body.currency,
        language=body.language,
        # The counter that stamps revisions cannot exist before the company does.
        revision=1,
    )
    session.add(company)
    await session.flush()
    session.add(CompanyRevision(company_id=company.id))
    await session.flush()

    await lock_company(session, company.id)
    session.add_all(create_starter_templates(company_id=company.id, language=company.language))
    admin = User(
        company_id=company.id,
        email=body.admin_email,
        full_name=body.admin_name,
        role=Role.ADMIN,
        password_hash=password_hash,
    )
    await save_user(session, admin)
    return company


async def update_company(session: AsyncSession, *, actor: Actor, body: CompanyUpdate) -> Company:
    company = await session.get_one(Company, actor.company_id)
    require_version(company, body.version)
    apply_changes(company, body.get_changes())
    return company


async def get_company_date(session: AsyncSession, *, company_id: UUID, time: datetime) -> date:
    """Return the date of `time` in the company's time zone."""
    company = await session.get_one(Company, company_id)
    return get_local_date(time, time_zone=company.time_zone)
