"""Matches the equipment that a file lists for one building with its stored equipment."""

from collections import defaultdict, deque
from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from plantroom.buildings.schemas import EquipmentKind
from plantroom.companies.schemas import Language
from plantroom.imports.rows import ListedUnit, create_match_key
from plantroom.imports.schemas import ImportAction
from plantroom.imports.vocabulary import get_kind_name


@dataclass(frozen=True, slots=True)
class UnitState:
    id: UUID
    position: int
    kind: EquipmentKind
    label: str
    serial: str | None


@dataclass(frozen=True, slots=True)
class UnitChange:
    action: ImportAction
    unit: UnitState


def _get_label(unit: ListedUnit, language: Language) -> str:
    return unit.label or get_kind_name(unit.kind, language)


def _remove_unlabelled_repeats(units: Sequence[ListedUnit], language: Language) -> list[ListedUnit]:
    """Drop a unit without a label if another has its serial, or its default label and no serial."""

    def create_key(unit: ListedUnit) -> tuple[str, ...]:
        label = "" if unit.serial else _get_label(unit, language)
        return create_match_key(unit.kind, label, unit.serial)

    if all(unit.label for unit in units):
        return list(units)
    labelled_keys = {create_key(unit) for unit in units if unit.label}
    return [unit for unit in units if unit.label or create_key(unit) not in labelled_keys]


def _match_units(
    listed_units: Sequence[ListedUnit], stored_units: Sequence[UnitState], language: Language
) -> dict[int, UnitState]:
    """Pair each index of `listed_units` with at most one stored unit, closest matches first.

    Units with different serials never match, so an import cannot overwrite a serial.
    """
    # A key is the kind, label and serial, where None stands for any value.
    candidates: defaultdict[tuple[str | None, ...], deque[UnitState]] = defaultdict(deque)
    for stored_unit in stored_units:
        label, serial = create_match_key(stored_unit.label, stored_unit.serial or "")
        for key in ((label, serial), (None, serial), (label, None)):
            candidates[stored_unit.kind, *key].append(stored_unit)

    lookups: list[tuple[int, int, tuple[str | None, ...]]] = []
    for index, unit in enumerate(listed_units):
        label, serial = create_match_key(_get_label(unit, language), unit.serial)
        lookups.append((0, index, (unit.kind, label, serial)))
        # A serial without a digit is a placeholder, such as "unknown", and identifies nothing.
        if any(character.isdigit() for character in serial):
            lookups.append((1, index, (unit.kind, None, serial)))
        lookups.append((2, index, (unit.kind, label, "" if serial else None)))

    matches: dict[int, UnitState] = {}
    matched_ids = set()
    for _, index, lookup_key in sorted(lookups, key=lambda lookup: lookup[0]):
        while index not in matches and candidates[lookup_key]:
            candidate = candidates[lookup_key].popleft()
            if candidate.id not in matched_ids:
                matches[index] = candidate
                matched_ids.add(candidate.id)
    return matches


def plan_unit_changes(
    listed_units: Sequence[ListedUnit], stored_units: Sequence[UnitState], language: Language
) -> list[UnitChange]:
    """Return the units to create or update. New ones go after the stored ones."""
    listed_units = _remove_unlabelled_repeats(listed_units, language)
    matches = _match_units(listed_units, stored_units, language) if stored_units else {}
    position = max((unit.position for unit in stored_units), default=-1)
    changes = []
    for index, unit in enumerate(listed_units):
        if stored_unit := matches.get(index):
            updated_unit = replace(stored_unit, serial=stored_unit.serial or unit.serial or None)
            if unit.label and create_match_key(unit.label) != create_match_key(stored_unit.label):
                updated_unit = replace(updated_unit, label=unit.label)
            if updated_unit != stored_unit:
                changes.append(UnitChange(ImportAction.UPDATE, updated_unit))
        else:
            position += 1
            label = _get_label(unit, language)
            new_unit = UnitState(uuid4(), position, unit.kind, label, unit.serial or None)
            changes.append(UnitChange(ImportAction.CREATE, new_unit))
    return changes
