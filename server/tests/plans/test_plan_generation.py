import asyncio
from functools import partial

import pytest

from plantroom.core.database import create_database_engine
from plantroom.plans.task import create_recurring_jobs
from plantroom.worker.context import WorkerContext
from tests.support.api import get_body, get_error, run_concurrently
from tests.support.cache import download_records
from tests.support.plans import create_plan, download_jobs, post_plans
from tests.support.queries import count_queries


def download_deadlines(user):
    return [job["deadline"] for job in download_jobs(user)]


def test_saving_a_plan_creates_30_days_of_jobs_at_the_local_time(admin, building):
    create_plan(admin, building)

    assert [job["agreedTime"] for job in download_jobs(admin)] == [
        "2027-03-22T07:00:00Z",
        "2027-03-29T06:00:00Z",
        "2027-04-05T06:00:00Z",
        "2027-04-12T06:00:00Z",
        "2027-04-19T06:00:00Z",
    ]


def test_monthly_plan_from_january_31_follows_the_last_day(admin, building, run_worker_at):
    run_worker_at("2027-01-31T06:00:00+00:00")
    create_plan(admin, building, startDate="2027-01-31", intervalUnit="month")

    run_worker_at("2027-03-31T06:00:00+00:00")

    assert download_deadlines(admin) == ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]


def test_start_date_in_the_past_creates_no_past_job(admin, building):
    create_plan(admin, building, startDate="2020-01-05", intervalUnit="month")

    assert download_deadlines(admin) == ["2027-04-05"]


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2027-05-01T20:59:00+00:00", 0), ("2027-05-01T21:00:00+00:00", 1)]
)
def test_horizon_moves_at_local_midnight(admin, building, run_worker_at, time, expected_count):
    create_plan(admin, building, startDate="2027-06-01")

    run_worker_at(time)

    assert len(download_jobs(admin)) == expected_count


def test_concurrent_workers_create_each_job_once(admin, building, settings, clock):
    create_plan(admin, building, startDate="2027-06-01")
    clock.move_to("2027-05-10T10:00:00+00:00")
    admin.log_in()

    async def run_without_the_task_lock():
        engine = create_database_engine(settings)
        await create_recurring_jobs(WorkerContext(settings, engine, storage=None, mailer=None))
        await engine.dispose()

    run_concurrently(*[lambda: asyncio.run(run_without_the_task_lock())] * 3)

    assert download_deadlines(admin) == ["2027-06-01", "2027-06-08"]


def test_job_that_a_manager_cancelled_is_not_created_again(admin, building, run_worker_at):
    create_plan(admin, building)
    get_body(admin.post(f"/jobs/{download_jobs(admin)[1]['id']}/cancel"))

    run_worker_at("2027-03-27T10:00:00+00:00")

    assert download_deadlines(admin).count("2027-03-29") == 1


def test_archived_building_gets_no_job_until_it_is_restored(admin, building, run_worker_at):
    create_plan(admin, building, startDate="2027-06-01", intervalUnit="month")
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    run_worker_at("2027-05-20T10:00:00+00:00")
    assert download_deadlines(admin) == []

    get_body(admin.post(f"/buildings/{building['id']}/restore"))
    run_worker_at("2027-06-10T10:00:00+00:00")
    assert download_deadlines(admin) == ["2027-07-01"]


def test_plans_are_refused_if_one_building_is_archived(workspace, admin, building):
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    response = post_plans(admin, [workspace.create_building(), building])

    assert get_error(response) == (409, "building_archived")


def test_job_of_a_disabled_assignee_is_unassigned(admin, building, technician, run_worker_at):
    create_plan(admin, building, startDate="2027-06-01", assigneeId=technician.id)
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "active": False}))

    run_worker_at("2027-05-02T10:00:00+00:00")

    assert [job["assigneeId"] for job in download_jobs(admin)] == [None]


def test_template_of_a_plan_cannot_be_deleted(admin, building):
    template_id = next(iter(download_records(admin)["templates"]))
    create_plan(admin, building, startDate="2030-01-01", checklistTemplateId=template_id)

    assert get_error(admin.delete(f"/templates/{template_id}")) == (409, "template_in_use")


def test_many_jobs_give_the_assignee_one_notice_and_one_mail(workspace, admin, technician, mailbox):
    buildings = [workspace.create_building() for _ in range(3)]

    get_body(post_plans(admin, buildings, assigneeId=technician.id))

    notices = download_records(technician)["notices"].values()
    assert [(notice["kind"], notice["jobCount"]) for notice in notices] == [("newJob", 15)]
    assert len(mailbox.receive_mails(technician.email)) == 1


def test_worker_notifies_nobody(admin, building, technician, run_worker_at):
    create_plan(admin, building, startDate="2027-06-01", assigneeId=technician.id)

    run_worker_at("2027-05-02T10:00:00+00:00")

    technician.log_in()
    records = download_records(technician)
    assert (len(records["jobs"]), len(records["notices"])) == (1, 0)


def test_query_count_does_not_grow_with_buildings(client, workspace, admin, technician):
    buildings = [workspace.create_building() for _ in range(8)]

    query_counts = {
        count_queries(client, partial(post_plans, admin, group, assigneeId=technician.id))
        for group in (buildings[:2], buildings[2:])
    }

    assert len(query_counts) == 1


def test_technician_receives_the_interval_but_not_the_plan(admin, building, technician):
    create_plan(admin, building, assigneeId=technician.id, intervalCount=2)

    job = download_jobs(technician)[0]

    assert (job["intervalCount"], job["intervalUnit"]) == (2, "week")
    assert download_records(technician)["plans"] == {}


@pytest.mark.parametrize(
    "fields",
    [{"intervalCount": 0}, {"intervalCount": 100}, {"localTime": "09:00Z"}, {"buildingIds": []}],
)
def test_invalid_field_is_refused(admin, building, fields):
    response = post_plans(admin, [building], **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(fields))
