import pytest

from tests.support.api import get_body, get_error, get_ids, run_concurrently
from tests.support.cache import create_synced_cache, download_records
from tests.support.queries import count_queries
from tests.support.schedule import NIGHT_HOURS, create_holiday, create_shift, post_shift


def copy_week(manager, week_start):
    return get_body(manager.post("/schedule/copy", {"weekStart": week_start}))


def get_week(user, week_start):
    return get_body(user.get("/schedule", weekStart=week_start))


def test_night_shift_ends_on_the_next_day_in_the_company_time_zone(admin, technician):
    shift = create_shift(admin, technician, "2027-07-01", **NIGHT_HOURS)

    assert (shift["start"], shift["end"]) == ("2027-07-01T14:00:00Z", "2027-07-02T05:00:00Z")


def test_shift_that_starts_in_the_skipped_hour_keeps_its_length(admin, technician):
    shift = create_shift(admin, technician, "2027-03-28", startTime="03:30", endTime="04:00")

    assert (shift["start"], shift["end"]) == ("2027-03-28T01:30:00Z", "2027-03-28T02:00:00Z")


def test_shift_cannot_overlap_the_previous_night(admin, technician):
    create_shift(admin, technician, "2097-07-01", **NIGHT_HOURS)

    response = post_shift(admin, technician, "2097-07-02", startTime="07:00")

    assert get_error(response) == (409, "shift_overlap")


def test_shift_may_start_when_another_ends(admin, technician):
    create_shift(admin, technician)

    assert post_shift(admin, technician, **NIGHT_HOURS).status_code == 200


def test_only_one_of_two_concurrent_overlapping_shifts_is_created(admin, manager, technician):
    responses = run_concurrently(
        lambda: post_shift(admin, technician), lambda: post_shift(manager, technician)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("date", "hours"), [("2097-07-01", {}), ("2097-07-05", {}), ("2097-06-30", NIGHT_HOURS)]
)
def test_holiday_blocks_a_shift_on_any_of_its_dates(admin, technician, date, hours):
    create_holiday(admin, technician)

    assert get_error(post_shift(admin, technician, date, **hours)) == (409, "holiday_overlap")


def test_shift_may_end_at_the_midnight_when_a_holiday_starts(admin, technician):
    create_holiday(admin, technician)

    assert post_shift(admin, technician, "2097-06-30", endTime="00:00").status_code == 200


def test_property_manager_cannot_have_a_shift(admin, property_manager):
    assert post_shift(admin, property_manager).json()["fields"] == {"userId": "not_assignable"}


def test_user_of_another_company_cannot_have_a_shift(admin, other_workspace):
    assert get_error(post_shift(admin, other_workspace.admin)) == (404, "not_found")


def test_technician_cannot_create_a_shift(technician):
    assert get_error(post_shift(technician, technician)) == (403, "forbidden")


def test_edit_keeps_the_omitted_fields(admin, technician):
    shift = create_shift(admin, technician, "2027-07-01")

    edited = get_body(admin.patch(f"/shifts/{shift['id']}", {"version": 1, "endTime": "12:00"}))

    assert edited == shift | {
        "end": "2027-07-01T09:00:00Z",
        "windowTime": "2027-07-01T09:00:00Z",
        "version": 2,
    }


def test_edit_cannot_move_a_shift_onto_another(admin, technician):
    create_shift(admin, technician, "2097-07-02")
    shift = create_shift(admin, technician)

    response = admin.patch(f"/shifts/{shift['id']}", {"version": 1, "date": "2097-07-02"})

    assert get_error(response) == (409, "shift_overlap")


def test_edit_of_a_stale_version_is_refused(admin, technician):
    path = f"/shifts/{create_shift(admin, technician)['id']}"
    admin.patch(path, {"version": 1, "endTime": "12:00"})

    response = admin.patch(path, {"version": 1, "endTime": "13:00"})

    assert get_error(response) == (409, "version_conflict")


def test_deleted_shift_leaves_the_cache(admin, technician):
    shift = create_shift(admin, technician)
    cache = create_synced_cache(technician)
    assert list(cache.records["shifts"]) == [shift["id"]]

    get_body(admin.delete(f"/shifts/{shift['id']}"))

    assert cache.fetch_all_pages()["shifts"] == {}


def test_shift_outlives_its_department(workspace, admin):
    department = get_body(admin.post("/departments", {"name": "Heating"}))
    user = workspace.add_user("technician", departmentId=department["id"])
    shift = create_shift(admin, user)
    assert shift["departmentId"] == department["id"]
    get_body(admin.patch(f"/users/{user.id}", {"version": 1, "departmentId": None}))

    get_body(admin.delete(f"/departments/{department['id']}"))

    assert download_records(admin)["shifts"][shift["id"]]["departmentId"] is None


def test_week_before_the_sync_window_is_served_by_rest(admin, technician):
    night_shift = create_shift(admin, technician, "2020-01-05", **NIGHT_HOURS)
    create_shift(admin, technician, "2020-01-13")

    assert download_records(technician)["shifts"] == {}
    assert get_ids(get_week(technician, "2020-01-06")["shifts"]) == [night_shift["id"]]


def test_week_in_an_unsupported_year_is_refused(admin):
    assert get_error(admin.get("/schedule", weekStart="9999-12-31")) == (422, "validation_failed")


def test_copy_keeps_local_times_across_daylight_saving(admin, technician):
    create_shift(admin, technician, "2027-03-22", startTime="09:00")

    copy_week(admin, "2027-03-29")

    [shift] = get_week(admin, "2027-03-29")["shifts"]
    assert shift["start"] == "2027-03-29T06:00:00Z"


def test_copy_reports_the_shifts_that_it_skips(admin, technician):
    for date in ("2097-07-01", "2097-07-02", "2097-07-03", "2097-07-09"):
        create_shift(admin, technician, date)
    create_holiday(admin, technician, "2097-07-08", "2097-07-08")

    assert copy_week(admin, "2097-07-08") == {
        "createdCount": 1,
        "skipped": [
            {"userId": technician.id, "date": "2097-07-08", "reason": "holiday"},
            {"userId": technician.id, "date": "2097-07-09", "reason": "overlap"},
        ],
    }


def test_copy_skips_a_disabled_user(admin, technician):
    create_shift(admin, technician)
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "active": False}))

    assert copy_week(admin, "2097-07-08")["skipped"][0]["reason"] == "inactive"


def test_copy_of_an_empty_week_creates_nothing(admin):
    assert copy_week(admin, "2097-07-08") == {"createdCount": 0, "skipped": []}


def test_copy_query_count_does_not_grow_with_the_shift_count(client, admin, technician):
    for date in ("2097-07-01", "2097-07-02", *(f"2097-08-0{day}" for day in range(1, 8))):
        create_shift(admin, technician, date)

    small_count = count_queries(client, lambda: copy_week(admin, "2097-07-08"))

    assert count_queries(client, lambda: copy_week(admin, "2097-08-08")) == small_count
