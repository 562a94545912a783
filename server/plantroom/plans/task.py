from sqlalchemy.exc import DBAPIError
from sqlmodel import select

from plantroom.companies.models import Company
from plantroom.core.database import create_session
from plantroom.core.records import has_rows
from plantroom.core.tenancy import enter_company, lock_company
from plantroom.plans.generation import create_due_jobs, select_due_plans
from plantroom.worker.context import WorkerContext


async def create_recurring_jobs(context: WorkerContext) -> None:
    """Lock only the companies with a due plan, since a lock makes every phone sync."""
    async with create_session(context.engine) as session:
        companies = (await session.exec(select(Company))).all()
        company_ids = [
            company.id
            for company in companies
            if await has_rows(session, select_due_plans(company))
        ]

    errors = []
    for company_id in company_ids:
        try:
            async with create_session(context.engine) as session, session.begin():
                await enter_company(session, company_id)
                await lock_company(session, company_id)
                await create_due_jobs(session, company_id=company_id, actor=None)
        except DBAPIError as error:
            # One company's lock timeout must not postpone the jobs of the others.
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"recurring jobs failed for {len(errors)} companies", errors)
