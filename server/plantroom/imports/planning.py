"""Compares a parsed file with the company's buildings. A preview and an import share the plan."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from uuid import UUID, uuid4

from plantroom import limits
from plantroom.companies.schemas import Language
from plantroom.imports.matching import UnitChange, UnitState, plan_unit_changes
from plantroom.imports.parsing import ListedBuilding, ParsedFile
from plantroom.imports.rows import create_match_key
from plantroom.imports.schemas import ImportAction, ImportColumn, RowError, RowErrorCause


@dataclass(frozen=True, slots=True)
class BuildingState:
    id: UUID
    name: str
    address: str
    notes: str
    archived: bool = False
    version: int = 1
    units: list[UnitState] = field(default_factory=list)


@dataclass(frozen=True, slots=True)
class BuildingChange:
    action: ImportAction
    building: BuildingState
    previous_notes: str
    unit_changes: list[UnitChange]


@dataclass
class ImportPlan:
    errors: list[RowError]
    changes: list[BuildingChange] = field(default_factory=list)
    unchanged_building_count: int = 0
    unchanged_unit_count: int = 0


def _plan_building(
    listed: ListedBuilding, stored: BuildingState | None, language: Language
) -> BuildingChange:
    listed_units = list(listed.unit_by_key.values())
    unit_changes = plan_unit_changes(listed_units, stored.units if stored else [], language)
    if stored is None:
        building = BuildingState(uuid4(), listed.name, listed.address, listed.notes)
        return BuildingChange(ImportAction.CREATE, building, "", unit_changes)
    building = replace(stored, notes=listed.notes or stored.notes, version=stored.version + 1)
    return BuildingChange(ImportAction.UPDATE, building, stored.notes, unit_changes)


def _validate_change(change: BuildingChange, listed: ListedBuilding) -> RowError | None:
    row = listed.first_row
    if len(change.building.notes) > limits.MAX_LONG_TEXT_LENGTH:
        return row.create_error(RowErrorCause.TOO_LONG, ImportColumn.NOTES, listed.notes)
    new_unit_count = sum(unit.action == ImportAction.CREATE for unit in change.unit_changes)
    if len(change.building.units) + new_unit_count > limits.MAX_BUILDING_EQUIPMENT:
        return row.create_error(RowErrorCause.TOO_MUCH_EQUIPMENT, value=listed.name)
    return None


def plan_import(
    parsed_file: ParsedFile, stored_buildings: Sequence[BuildingState], language: Language
) -> ImportPlan:
    stored_by_key = defaultdict(list)
    for building in stored_buildings:
        stored_by_key[create_match_key(building.name, building.address)].append(building)

    plan = ImportPlan(errors=list(parsed_file.errors))
    for key, listed in parsed_file.building_by_key.items():
        active_matches = [building for building in stored_by_key[key] if not building.archived]
        matches = active_matches or stored_by_key[key]
        if len(matches) > 1:
            cause = RowErrorCause.AMBIGUOUS_BUILDING
            plan.errors.append(listed.first_row.create_error(cause, value=listed.name))
            continue
        change = _plan_building(listed, matches[0] if matches else None, language)
        if error := _validate_change(change, listed):
            plan.errors.append(error)
            continue
        plan.unchanged_unit_count += len(listed.unit_by_key) - len(change.unit_changes)
        if matches and not change.unit_changes and change.building.notes == change.previous_notes:
            plan.unchanged_building_count += 1
        else:
            plan.changes.append(change)
    plan.errors.sort(key=lambda error: (error.sheet or "", error.row))
    return plan
