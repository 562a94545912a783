from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import ManagerActor, WriteSession
from plantroom.templates import service
from plantroom.templates.schemas import TemplateCreate, TemplateRead, TemplateUpdate

router = create_router("templates")


@router.post("/templates")
async def create_template(
    actor: ManagerActor, session: WriteSession, body: TemplateCreate
) -> TemplateRead:
    template = await service.create_template(session, actor=actor, body=body)
    return TemplateRead.model_validate(template)


@router.patch("/templates/{id}")
async def update_template(
    actor: ManagerActor, session: WriteSession, id: UUID, body: TemplateUpdate
) -> TemplateRead:
    template = await service.update_template(session, actor=actor, template_id=id, body=body)
    return TemplateRead.model_validate(template)


@router.delete("/templates/{id}")
async def delete_template(actor: ManagerActor, session: WriteSession, id: UUID) -> Acknowledgement:
    await service.delete_template(session, actor=actor, template_id=id)
    return Acknowledgement(ok=True)
