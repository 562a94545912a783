from functools import partial

import pytest
import time_machine

from tests.support.api import get_body, get_error, run_concurrently
from tests.support.visits import submit_visit


def update_job(user, job, **fields):
    return user.patch(f"/jobs/{job['id']}", {"version": 1} | fields)


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"agreedTime": None}, "draft"),
        ({"agreedTime": None, "deadline": "2027-08-31"}, "draft"),
        ({"agreedTime": None, "season": "summer"}, "scheduled"),
        ({"agreedTime": "2027-07-05T06:00:00Z"}, "scheduled"),
    ],
)
def test_time_or_season_schedules_a_new_job(workspace, fields, expected_status):
    assert workspace.create_job(**fields)["status"] == expected_status


def test_season_deadline_uses_the_date_in_the_company_time_zone(workspace, admin, building):
    # Already 1 June in Tallinn
    with time_machine.travel("2027-05-31T21:30:00+00:00"):
        admin.log_in()
        job = workspace.create_job(buildingId=building["id"], season="spring")

    assert job["deadline"] == "2028-05-31"


def test_agreed_time_keeps_the_season_deadline(workspace):
    job = workspace.create_job(agreedTime=None, season="summer")

    updated_job = workspace.update_job(job, agreedTime="2027-07-05T06:00:00Z")

    assert updated_job["deadline"] == job["deadline"]


def test_removing_the_time_returns_the_job_to_draft(admin, job):
    assert get_body(update_job(admin, job, agreedTime=None))["status"] == "draft"


def test_concurrent_jobs_get_consecutive_numbers(workspace, building):
    jobs = run_concurrently(*[partial(workspace.create_job, buildingId=building["id"])] * 8)

    assert sorted(job["number"] for job in jobs) == list(range(1, 9))


def test_each_company_counts_its_own_numbers(other_workspace, job):
    assert other_workspace.create_job()["number"] == 1


def test_second_of_two_concurrent_edits_is_refused(admin, manager, job):
    responses = run_concurrently(
        partial(update_job, admin, job, title="Pumps"),
        partial(update_job, manager, job, title="Valves"),
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "version_conflict")]


def test_stale_edit_changes_nothing(admin, job):
    saved_job = get_body(update_job(admin, job, title="Pumps"))

    update_job(admin, job, title="Valves")

    assert get_body(admin.get(f"/jobs/{job['id']}")) == saved_job


def test_start_does_not_make_an_edit_stale(admin, technician, job):
    get_body(technician.post(f"/jobs/{job['id']}/start"))

    assert get_body(update_job(admin, job, title="Pumps"))["status"] == "inProgress"


def test_edit_without_a_change_keeps_the_version(admin, job):
    assert get_body(update_job(admin, job, title=job["title"])) == job


def test_client_cannot_be_the_assignee(admin, property_manager, job):
    response = update_job(admin, job, assigneeId=property_manager.id)

    assert response.json()["fields"] == {"assigneeId": "not_assignable"}


def test_disabled_user_cannot_be_the_assignee(admin, manager, job):
    get_body(admin.patch(f"/users/{manager.id}", {"version": 1, "active": False}))

    response = update_job(admin, job, assigneeId=manager.id)

    assert response.json()["fields"] == {"assigneeId": "not_assignable"}


def test_building_stays_fixed_after_the_assignee_is_removed(workspace, admin, job):
    workspace.update_job(job, assigneeId=None)

    response = update_job(admin, job, version=2, buildingId=workspace.create_building()["id"])

    assert get_error(response) == (409, "job_building_locked")


def test_submitted_job_cannot_be_edited(admin, technician, job):
    submit_visit(technician, job)

    assert get_error(update_job(admin, job, title="Pumps")) == (409, "job_already_submitted")


def test_new_season_keeps_the_stored_deadline_that_is_sent_with_it(workspace):
    job = workspace.create_job(deadline="2031-06-15")

    updated_job = workspace.update_job(job, season="summer", deadline="2031-06-15")

    assert updated_job["deadline"] == "2031-06-15"
