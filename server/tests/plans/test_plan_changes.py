import pytest

from tests.support.api import get_body, get_error, get_ids
from tests.support.cache import create_synced_cache
from tests.support.plans import create_plan, download_jobs
from tests.support.visits import submit_visit


@pytest.fixture
def plan(admin, building, technician):
    """Has five weekly jobs, from 22 March."""
    return create_plan(admin, building, assigneeId=technician.id)


@pytest.fixture
def jobs(admin, plan):
    return download_jobs(admin)


def update_plan(user, plan, **fields):
    return user.patch(f"/plans/{plan['id']}", {"version": plan["version"]} | fields)


def test_edit_changes_only_jobs_that_have_not_started(admin, technician, plan, jobs):
    get_body(technician.post(f"/jobs/{jobs[0]['id']}/start"))

    get_body(update_plan(admin, plan, title="Pump round", localTime="11:00"))

    assert [(job["title"], job["agreedTime"]) for job in download_jobs(admin)[:2]] == [
        ("Meter round", "2027-03-22T07:00:00Z"),
        ("Pump round", "2027-03-29T08:00:00Z"),
    ]


def test_edit_keeps_other_changes_of_a_job(workspace, admin, manager, plan, jobs):
    workspace.update_job(jobs[0], assigneeId=manager.id, agreedTime="2027-03-23T12:00:00Z")

    get_body(update_plan(admin, plan, title="Pump round"))

    job = download_jobs(admin)[0]
    assert (job["assigneeId"], job["agreedTime"]) == (manager.id, "2027-03-23T12:00:00Z")


def test_longer_interval_cancels_the_surplus_jobs(admin, plan, jobs):
    get_body(update_plan(admin, plan, intervalCount=2))

    assert get_ids(download_jobs(admin, "scheduled")) == get_ids(jobs[::2])


def test_new_start_date_moves_the_same_jobs(admin, plan, jobs):
    get_body(update_plan(admin, plan, startDate="2027-03-21"))

    moved_jobs = download_jobs(admin)
    assert get_ids(moved_jobs) == get_ids(jobs)
    assert moved_jobs[0]["agreedTime"] == "2027-03-21T07:00:00Z"


def test_stale_edit_is_refused(admin, plan):
    get_body(update_plan(admin, plan, title="Pump round"))

    assert get_error(update_plan(admin, plan, title="Valve round")) == (409, "version_conflict")


def test_new_assignee_takes_the_jobs_out_of_the_previous_cache(admin, manager, technician, plan):
    cache = create_synced_cache(technician)

    get_body(update_plan(admin, plan, assigneeId=manager.id))

    assert cache.fetch_all_pages()["jobs"] == {}


def test_pause_cancels_only_jobs_that_have_not_started(admin, technician, plan, jobs):
    get_body(technician.post(f"/jobs/{jobs[0]['id']}/start"))

    get_body(admin.post(f"/plans/{plan['id']}/pause"))

    assert [job["status"] for job in download_jobs(admin)] == ["inProgress", *["cancelled"] * 4]


def test_pause_keeps_an_overdue_job(admin, plan, jobs, run_worker_at):
    run_worker_at("2027-03-23T10:00:00+00:00")

    get_body(admin.post(f"/plans/{plan['id']}/pause"))

    assert get_ids(download_jobs(admin, "scheduled")) == [jobs[0]["id"]]


def test_paused_plan_gets_no_jobs(admin, plan, run_worker_at):
    get_body(admin.post(f"/plans/{plan['id']}/pause"))

    run_worker_at("2027-04-10T10:00:00+00:00")

    assert download_jobs(admin, "scheduled") == []


def test_resume_creates_jobs_for_the_dates_without_a_started_one(admin, technician, plan, jobs):
    get_body(technician.post(f"/jobs/{jobs[0]['id']}/start"))
    get_body(admin.post(f"/plans/{plan['id']}/pause"))

    get_body(admin.post(f"/plans/{plan['id']}/resume"))

    deadlines = [job["deadline"] for job in download_jobs(admin, "scheduled")]
    assert deadlines == [job["deadline"] for job in jobs[1:]]


def test_offline_visit_of_a_paused_plan_is_stored_as_a_conflict(admin, technician, plan, jobs):
    get_body(admin.post(f"/plans/{plan['id']}/pause"))

    assert submit_visit(technician, jobs[0])["conflictReason"] == "cancelled"


def test_offline_visit_of_a_moved_job_has_no_conflict(admin, technician, plan, jobs):
    get_body(update_plan(admin, plan, startDate="2027-03-24"))

    assert submit_visit(technician, jobs[0])["conflictReason"] is None


def test_deleted_plan_leaves_the_cache_and_no_upcoming_job(admin, plan):
    cache = create_synced_cache(admin)

    get_body(admin.delete(f"/plans/{plan['id']}"))

    assert (cache.fetch_all_pages()["plans"], download_jobs(admin, "scheduled")) == ({}, [])
