from uuid import UUID

from plantroom.buildings.schemas import BuildingRead
from plantroom.buildings.serializers import serialize_building
from plantroom.core.pagination import PageParameters
from plantroom.core.routing import create_router
from plantroom.core.schemas import ResponseModel
from plantroom.dependencies import AnyActor, ManagerActor, ReadSession, WriteSession
from plantroom.meters import service
from plantroom.meters.schemas import EquipmentCheckPage, MeterReplacementCreate

router = create_router("meters")


@router.get("/equipment/{id}/history")
async def list_equipment_checks(
    actor: AnyActor, session: ReadSession, id: UUID, query: PageParameters
) -> EquipmentCheckPage:
    """The approved visits that checked the equipment, the most recently closed first."""
    return await service.list_equipment_checks(session, actor=actor, equipment_id=id, query=query)


@router.post("/equipment/{id}/meter-replacements", response_model=BuildingRead)
async def replace_meter(
    actor: ManagerActor, session: WriteSession, id: UUID, body: MeterReplacementCreate
) -> ResponseModel:
    building = await service.replace_meter(session, actor=actor, equipment_id=id, body=body)
    return await serialize_building(session, actor, building)
