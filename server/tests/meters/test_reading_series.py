import pytest

from tests.support.api import get_body, get_error
from tests.support.queries import count_queries
from tests.support.visits import READING_ITEM_ID

WARNING = {"kind": "decreased", "actual": "12.5", "expected": "4266.9"}


@pytest.fixture
def may_readings(checks):
    checks.approve_answer("05-01", reading="100")
    checks.approve_answer("06-01", reading="162")


def replace_meter(user, checks, **fields):
    body = {"itemId": READING_ITEM_ID, "replacedAt": "2026-06-15T09:00:00Z"} | fields
    return user.post(f"{checks.equipment_path}/meter-replacements", body)


def test_use_is_the_same_when_acts_are_approved_out_of_order(checks):
    for day, reading in [("07-01", "222"), ("05-01", "100"), ("06-01", "162")]:
        checks.approve_answer(day, reading=reading)

    series = checks.get_series()

    assert series["usualDailyUse"] == "2"
    assert series["monthlyUse"] == [
        {"month": "2026-05-01", "use": "62"},
        {"month": "2026-06-01", "use": "60"},
    ]


def test_not_applicable_reading_stays_out(technician, checks, may_readings):
    checks.approve_answer("07-01", reading="0", result="na")

    assert checks.get_series()["reading"] == "162"
    assert len(get_body(technician.get(f"{checks.equipment_path}/history"))["items"]) == 2


def test_gauge_has_no_use(checks):
    checks.approve_answer("05-01", reading="60", cumulative=False)
    checks.approve_answer("06-01", reading="70", cumulative=False)

    assert checks.get_series()["monthlyUse"] == []


def test_reading_in_another_unit_is_not_compared(checks, may_readings):
    checks.approve_answer("07-01", reading="222000", unit="l")

    assert checks.get_series()["usualDailyUse"] is None


def test_reading_of_a_new_meter_starts_a_series(checks, may_readings):
    checks.approve_answer("07-01", reading="500", meterReplaced=True)
    checks.approve_answer("08-01", reading="531")

    assert checks.get_series()["monthlyUse"] == [{"month": "2026-07-01", "use": "31"}]


def test_replacement_ends_the_series_and_sets_the_serial(manager, checks, may_readings):
    unit = get_body(replace_meter(manager, checks, serial="990011"))["equipment"][0]

    series = unit["lastReadings"][READING_ITEM_ID]
    assert (unit["serial"], series["replaced"], series["usualDailyUse"]) == ("990011", True, None)


def test_late_reading_of_the_old_meter_stays_out_of_the_new_series(manager, checks, may_readings):
    get_body(replace_meter(manager, checks))
    checks.approve_answer("07-01", reading="500")

    checks.approve_answer("06-10", reading="180")

    assert checks.get_series()["monthlyUse"] == []


def test_corrected_serial_keeps_the_series(workspace, building, checks, may_readings):
    series = checks.get_series()

    workspace.update_building(building, equipment=[building["equipment"][0] | {"serial": "007124"}])

    assert checks.get_series() == series


def test_meter_with_no_reading_cannot_be_replaced(manager, checks):
    assert get_error(replace_meter(manager, checks)) == (404, "not_found")


def test_reviewer_receives_the_warning(manager, checks):
    act = checks.submit_answer("05-01", reading="12.5", warnings=[WARNING])

    visit = get_body(manager.get(f"/visits/{act['visitId']}"))

    assert (visit["act"]["warningCount"], visit["answers"][0]["warnings"]) == (1, [WARNING])


def test_warning_of_a_not_applicable_answer_is_dropped(checks):
    assert checks.submit_answer("05-01", result="na", warnings=[WARNING])["warningCount"] == 0


def test_property_manager_receives_no_warning(workspace, property_manager, building, checks):
    workspace.update_building(building, managerUserIds=[property_manager.id])
    act = checks.approve_answer("05-01", reading="12.5", warnings=[WARNING])

    for path in (f"/visits/{act['visitId']}", f"{checks.equipment_path}/history"):
        assert "warning" not in str(get_body(property_manager.get(path)))


def test_history_pages_list_approved_checks_newest_first(technician, checks, may_readings):
    checks.submit_answer("07-01", reading="222")
    path = f"{checks.equipment_path}/history"

    first_page = get_body(technician.get(path, limit=1))
    last_page = get_body(technician.get(path, limit=1, cursor=first_page["nextCursor"]))

    items = first_page["items"] + last_page["items"]
    assert [item["answers"][0]["reading"] for item in items] == ["162", "100"]
    assert last_page["nextCursor"] is None


def test_history_query_count_does_not_grow(client, technician, checks, may_readings):
    path = f"{checks.equipment_path}/history"

    query_counts = {
        count_queries(client, lambda limit=limit: technician.get(path, limit=limit))
        for limit in (1, 2)
    }

    assert len(query_counts) == 1
