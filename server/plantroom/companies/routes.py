from plantroom.companies import service
from plantroom.companies.schemas import CompanyRead, CompanyUpdate
from plantroom.core.routing import create_router
from plantroom.dependencies import AdminActor, WriteSession

router = create_router("companies")


@router.patch("/company")
async def update_company(
    actor: AdminActor, session: WriteSession, body: CompanyUpdate
) -> CompanyRead:
    return CompanyRead.model_validate(await service.update_company(session, actor=actor, body=body))
