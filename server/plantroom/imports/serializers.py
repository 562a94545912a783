from collections.abc import Sequence

from plantroom import limits
from plantroom.imports.parsing import ParsedFile
from plantroom.imports.planning import BuildingChange, ImportPlan
from plantroom.imports.schemas import (
    BuildingChangeRead,
    EquipmentChangeRead,
    ImportAction,
    ImportCounts,
    ImportResult,
)
from plantroom.imports.table import shorten_text


def _count_actions(actions: Sequence[ImportAction], *, unchanged_count: int) -> ImportCounts:
    return ImportCounts(
        created=actions.count(ImportAction.CREATE),
        updated=actions.count(ImportAction.UPDATE),
        unchanged=unchanged_count,
    )


def _list_distinct_names(names: Sequence[str]) -> list[str]:
    return [shorten_text(name) for name in dict.fromkeys(names)][: limits.IMPORT_PREVIEW_ITEMS]


def _serialize_change(change: BuildingChange) -> BuildingChangeRead:
    building = change.building
    has_new_notes = building.notes != change.previous_notes
    return BuildingChangeRead(
        action=change.action,
        name=building.name,
        address=building.address,
        archived=building.archived,
        notes=shorten_text(building.notes) if has_new_notes else None,
        replaced_notes=(shorten_text(change.previous_notes) or None) if has_new_notes else None,
        equipment=[
            EquipmentChangeRead(
                action=unit_change.action,
                kind=unit_change.unit.kind,
                label=unit_change.unit.label,
                serial=unit_change.unit.serial,
            )
            for unit_change in change.unit_changes[: limits.IMPORT_PREVIEW_EQUIPMENT]
        ],
        equipment_count=len(change.unit_changes),
    )


def serialize_result(parsed_file: ParsedFile, plan: ImportPlan, *, dry_run: bool) -> ImportResult:
    # Updates come first: they alter existing data, so truncation must not hide them.
    changes = sorted(plan.changes, key=lambda change: change.action == ImportAction.CREATE)
    return ImportResult(
        dry_run=dry_run,
        encoding=parsed_file.encoding,
        encoding_options=parsed_file.encoding_options,
        row_count=parsed_file.row_count,
        duplicate_row_count=parsed_file.duplicate_row_count,
        ignored_columns=_list_distinct_names(parsed_file.ignored_columns),
        ignored_sheets=_list_distinct_names(parsed_file.ignored_sheets),
        building_counts=_count_actions(
            [change.action for change in changes], unchanged_count=plan.unchanged_building_count
        ),
        equipment_counts=_count_actions(
            [unit_change.action for change in changes for unit_change in change.unit_changes],
            unchanged_count=plan.unchanged_unit_count,
        ),
        buildings=[_serialize_change(change) for change in changes[: limits.IMPORT_PREVIEW_ITEMS]],
        error_count=len(plan.errors),
        errors=plan.errors[: limits.IMPORT_PREVIEW_ITEMS],
    )
