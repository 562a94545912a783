import pytest

from tests.support.api import get_body, get_error, run_concurrently
from tests.support.cache import create_synced_cache, download_records, get_notice_kinds
from tests.support.schedule import (
    DAY_HOURS,
    NIGHT_HOURS,
    create_holiday,
    create_request,
    create_shift,
    post_decision,
    post_request,
    post_shift,
)


@pytest.fixture
def colleague(workspace):
    return workspace.add_user("technician")


def get_shift_dates(user):
    return sorted(shift["start"][:10] for shift in download_records(user)["shifts"].values())


@pytest.mark.parametrize("days", [("2097-07-04", "2097-07-08"), ("2097-07-05", "2097-07-05")])
def test_request_cannot_overlap_an_approved_holiday(admin, technician, days):
    create_holiday(admin, technician)

    response = post_request(technician, *days)

    assert get_error(response) == (409, "holiday_overlap")
    assert response.json()["fields"] == {"to": "holiday_overlap"}


def test_request_may_overlap_the_holiday_of_a_colleague(admin, technician, colleague):
    create_holiday(admin, colleague)

    assert post_request(technician).status_code == 200


@pytest.mark.parametrize(
    ("kind", "last_day", "expected_code"),
    [
        ("holiday", "2097-06-30", "before_start"),
        ("holiday", "2098-07-02", "too_many_days"),
        ("shift", "2097-08-01", "too_many_days"),
    ],
)
def test_invalid_date_range_is_refused(technician, kind, last_day, expected_code):
    response = post_request(technician, "2097-07-01", last_day, kind=kind)

    assert response.json()["fields"] == {"to": expected_code}


def test_only_one_of_two_overlapping_holidays_is_approved_concurrently(admin, manager, technician):
    first = create_request(technician)
    second = create_request(technician, "2097-07-04", "2097-07-08")

    responses = run_concurrently(
        lambda: post_decision(admin, first), lambda: post_decision(manager, second)
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "holiday_overlap")]


def test_shift_created_during_a_holiday_approval_does_not_survive(admin, manager, technician):
    request = create_request(technician)

    run_concurrently(lambda: post_decision(admin, request), lambda: post_shift(manager, technician))

    assert get_shift_dates(admin) == []


def test_first_decision_wins(admin, technician):
    request = create_holiday(admin, technician)

    assert get_error(post_decision(admin, request, "decline")) == (409, "schedule_request_decided")


def test_technician_cannot_decide(technician):
    assert get_error(post_decision(technician, create_request(technician))) == (403, "forbidden")


def test_another_company_cannot_decide(technician, other_workspace):
    response = post_decision(other_workspace.admin, create_request(technician))

    assert get_error(response) == (404, "not_found")


def test_approved_holiday_removes_only_the_shifts_that_overlap_it(admin, technician, colleague):
    create_shift(admin, technician, "2097-06-30", **NIGHT_HOURS)
    create_shift(admin, technician, "2097-07-05")
    kept = [create_shift(admin, technician, "2097-07-06"), create_shift(admin, colleague)]
    cache = create_synced_cache(technician)

    create_holiday(admin, technician)

    assert set(cache.fetch_all_pages()["shifts"]) == {shift["id"] for shift in kept}


def test_approved_shift_request_creates_a_shift_on_each_free_day(admin, technician):
    request = create_request(technician, "2097-07-01", "2097-07-03", kind="shift")
    create_holiday(admin, technician, "2097-07-02", "2097-07-02")

    get_body(post_decision(admin, request, hours=DAY_HOURS))

    assert get_shift_dates(technician) == ["2097-07-01", "2097-07-03"]


def test_shift_request_with_no_free_day_is_not_approved(admin, technician):
    request = create_request(technician, "2097-07-01", "2097-07-01", kind="shift")
    create_shift(admin, technician)

    assert get_error(post_decision(admin, request, hours=DAY_HOURS)) == (409, "no_free_days")


def test_shift_request_needs_hours_for_approval(admin, technician):
    response = post_decision(admin, create_request(technician, kind="shift"))

    assert response.json()["fields"] == {"hours": "required"}


def test_declined_holiday_blocks_nothing(admin, technician):
    get_body(post_decision(admin, create_request(technician), "decline"))

    assert post_shift(admin, technician).status_code == 200


def test_withdrawn_request_leaves_the_cache_of_a_manager(admin, technician):
    request = create_request(technician)
    cache = create_synced_cache(admin)

    get_body(technician.delete(f"/schedule-requests/{request['id']}"))

    assert cache.fetch_all_pages()["scheduleRequests"] == {}


def test_only_the_author_withdraws_a_request(admin, technician):
    response = admin.delete(f"/schedule-requests/{create_request(technician)['id']}")

    assert get_error(response) == (403, "forbidden")


def test_decided_request_cannot_be_withdrawn(admin, technician):
    response = technician.delete(f"/schedule-requests/{create_holiday(admin, technician)['id']}")

    assert get_error(response) == (409, "schedule_request_decided")


def test_cancelled_holiday_leaves_only_the_cache_of_a_colleague(admin, technician, colleague):
    holiday = create_holiday(admin, technician)
    own_cache, colleague_cache = create_synced_cache(technician), create_synced_cache(colleague)

    get_body(admin.post(f"/schedule-requests/{holiday['id']}/cancel"))

    assert colleague_cache.fetch_all_pages()["scheduleRequests"] == {}
    assert own_cache.fetch_all_pages()["scheduleRequests"][holiday["id"]]["status"] == "declined"


def test_pending_request_cannot_be_cancelled(admin, technician):
    response = admin.post(f"/schedule-requests/{create_request(technician)['id']}/cancel")

    assert get_error(response) == (404, "not_found")


def test_colleague_receives_an_approved_holiday_without_its_note(admin, technician, colleague):
    create_request(technician, "2097-08-01", "2097-08-02")
    holiday = create_holiday(admin, technician, note="Surgery")
    expected = [holiday | {"note": None}]

    assert list(download_records(colleague)["scheduleRequests"].values()) == expected
    assert get_body(colleague.get("/schedule", weekStart="2097-07-01"))["holidays"] == expected


def test_author_and_manager_receive_the_note(admin, technician):
    holiday = create_holiday(admin, technician, note="Surgery")

    for user in (admin, technician):
        assert download_records(user)["scheduleRequests"][holiday["id"]]["note"] == "Surgery"


def test_property_manager_has_no_access_to_the_schedule(admin, technician, property_manager):
    create_holiday(admin, technician)
    create_shift(admin, technician, "2097-08-01")

    records = download_records(property_manager)

    assert (records["shifts"], records["scheduleRequests"]) == ({}, {})
    assert property_manager.get("/schedule", weekStart="2097-07-01").status_code == 403
    assert post_request(property_manager).status_code == 403


def test_request_and_decision_notify_the_other_side(admin, technician):
    create_holiday(admin, technician)

    assert get_notice_kinds(admin) == ["scheduleRequestFiled"]
    assert get_notice_kinds(technician) == ["scheduleRequestDecided"]
