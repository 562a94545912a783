from datetime import timedelta
from typing import Any

import time_machine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import load_accounts
from dev.demo.workspace import Workspace, create_actor
from plantroom.companies.schemas import CompanyCreate
from plantroom.companies.service import create_company
from plantroom.core.clock import get_current_time
from plantroom.core.tenancy import enter_company
from plantroom.media.storage import MediaStorage
from plantroom.users.models import User
from plantroom.users.schemas import Role

_COMPANY_AGE = timedelta(days=220)


async def create_workspace(
    session: AsyncSession, *, storage: MediaStorage, source: dict[str, Any]
) -> Workspace:
    account = load_accounts(source["company"]["name"])[Role.ADMIN]
    body = CompanyCreate(
        **source["company"], admin_email=account.email, admin_password=account.password
    )
    now = get_current_time()
    with time_machine.travel((now - _COMPANY_AGE).timestamp()):
        company = await create_company(session, body=body)
    await enter_company(session, company.id)
    admin = create_actor((await session.exec(select(User))).one())
    return Workspace(
        session=session,
        storage=storage,
        company=company,
        source=source,
        now=now,
        logins={Role.ADMIN: admin},
        actors={admin.full_name: admin},
    )
