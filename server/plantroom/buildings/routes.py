from uuid import UUID

from plantroom.buildings import service
from plantroom.buildings.schemas import (
    BuildingCreate,
    BuildingRead,
    BuildingUpdate,
    ClientBuildingRead,
)
from plantroom.buildings.serializers import serialize_building
from plantroom.core.routing import create_router
from plantroom.core.schemas import ResponseModel
from plantroom.dependencies import AnyActor, ManagerActor, ReadSession, WriteSession

router = create_router("buildings")


@router.get("/buildings/{id}")
async def get_building(
    actor: AnyActor, session: ReadSession, id: UUID
) -> BuildingRead | ClientBuildingRead:
    building = await service.get_building(session, actor=actor, building_id=id)
    return await serialize_building(session, actor, building)


@router.post("/buildings", response_model=BuildingRead)
async def create_building(
    actor: ManagerActor, session: WriteSession, body: BuildingCreate
) -> ResponseModel:
    building = await service.create_building(session, actor=actor, body=body)
    return await serialize_building(session, actor, building)


@router.patch("/buildings/{id}", response_model=BuildingRead)
async def update_building(
    actor: ManagerActor, session: WriteSession, id: UUID, body: BuildingUpdate
) -> ResponseModel:
    building = await service.update_building(session, actor=actor, building_id=id, body=body)
    return await serialize_building(session, actor, building)


@router.post("/buildings/{id}/archive", response_model=BuildingRead)
async def archive_building(actor: ManagerActor, session: WriteSession, id: UUID) -> ResponseModel:
    building = await service.set_archived(session, actor=actor, building_id=id, archived=True)
    return await serialize_building(session, actor, building)


@router.post("/buildings/{id}/restore", response_model=BuildingRead)
async def restore_building(actor: ManagerActor, session: WriteSession, id: UUID) -> ResponseModel:
    building = await service.set_archived(session, actor=actor, building_id=id, archived=False)
    return await serialize_building(session, actor, building)
