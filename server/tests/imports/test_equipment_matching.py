from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from plantroom.imports.matching import UnitState, plan_unit_changes
from plantroom.imports.rows import ListedUnit


def create_stored_units(units):
    return [UnitState(uuid4(), index, "pump", *unit) for index, unit in enumerate(units)]


def plan_changes(listed_units, stored_units):
    return plan_unit_changes(
        [ListedUnit("pump", *unit) for unit in listed_units], stored_units, "en"
    )


@pytest.mark.parametrize(
    ("stored", "listed", "expected"),
    [
        ([("P-1", "7")], [("p-1", "7")], []),
        ([("P-1", "7")], [("P-1", "")], []),
        ([("P-1", "7")], [("", "7")], []),
        ([("P-1", "7")], [("Main", "7")], [("update", "Main", "7")]),
        ([("P-1", None)], [("P-1", "7")], [("update", "P-1", "7")]),
        ([("P-1", "7")], [("P-1", "8")], [("create", "P-1", "8")]),
        ([("P-1", "n/a")], [("P-2", "n/a")], [("create", "P-2", "n/a")]),
        ([("P-1", "7")], [("P-1", ""), ("P-1", "7")], [("create", "P-1", None)]),
        ([("P-1", "7")], [("", "7"), ("Pump", "7")], [("update", "Pump", "7")]),
        ([], [("", "")], [("create", "Pump", None)]),
    ],
)
def test_listed_units_match_by_serial_or_label(stored, listed, expected):
    changes = plan_changes(listed, create_stored_units(stored))

    assert [
        (change.action, change.unit.label, change.unit.serial) for change in changes
    ] == expected


LABELS = st.sampled_from(["Pump", "P-1", "P-2"])
SERIALS = st.sampled_from(["", "7", "8", "n/a"])


@given(
    stored=st.lists(st.tuples(LABELS, SERIALS.map(lambda serial: serial or None)), max_size=5),
    listed=st.lists(st.tuples(LABELS | st.just(""), SERIALS), max_size=5, unique=True),
)
def test_second_import_of_a_list_changes_nothing(stored, listed):
    unit_by_id = {unit.id: unit for unit in create_stored_units(stored)}
    for change in plan_changes(listed, list(unit_by_id.values())):
        unit_by_id[change.unit.id] = change.unit

    assert plan_changes(listed, list(unit_by_id.values())) == []
