from pydantic import BaseModel

from dev.demo.workspace import Workspace
from plantroom.buildings.schemas import BuildingCreate, EquipmentInput, EquipmentKind
from plantroom.buildings.serializers import serialize_building
from plantroom.buildings.service import create_building, set_archived


class BuildingSource(BaseModel, extra="forbid"):
    name: str
    address: str
    notes: str = ""
    client: str
    # The first one does the building's regular rounds.
    technicians: list[str]
    # Added to the four standard units
    extra_equipment: list[EquipmentInput] = []
    round_interval_months: int = 3
    archived: bool = False


def load_building_sources(workspace: Workspace) -> dict[str, BuildingSource]:
    sources = map(BuildingSource.model_validate, workspace.source["buildings"])
    return {source.name: source for source in sources}


def _create_standard_equipment(workspace: Workspace) -> list[EquipmentInput]:
    def create_unit(kind: EquipmentKind, label: str, serial_prefix: str) -> EquipmentInput:
        serial = f"{serial_prefix}-{workspace.random.randrange(100_000, 1_000_000)}"
        return EquipmentInput(kind=kind, label=label, serial=serial)

    return [
        create_unit(EquipmentKind.HEATING_UNIT, "Heating unit HU-1", "HX"),
        create_unit(EquipmentKind.PUMP, "Circulation pump P-1", "CP"),
        EquipmentInput(kind=EquipmentKind.VALVE, label="Main stop valve"),
        create_unit(EquipmentKind.WATER_METER, "Cold water meter", "WM"),
    ]


async def seed_buildings(workspace: Workspace) -> None:
    session, manager = workspace.session, workspace.manager
    for source in load_building_sources(workspace).values():
        body = BuildingCreate(
            name=source.name,
            address=source.address,
            notes=source.notes,
            equipment=[*_create_standard_equipment(workspace), *source.extra_equipment],
            manager_user_ids=[workspace.actors[source.client].id],
            technician_user_ids=[workspace.actors[name].id for name in source.technicians],
        )
        building = await create_building(session, actor=manager, body=body)
        workspace.buildings[source.name] = await serialize_building(session, manager, building)


async def archive_buildings(workspace: Workspace) -> None:
    """Run after every step that creates a job, which an archived building refuses."""
    for source in load_building_sources(workspace).values():
        if source.archived:
            await set_archived(
                workspace.session,
                actor=workspace.manager,
                building_id=workspace.buildings[source.name].id,
                archived=True,
            )
