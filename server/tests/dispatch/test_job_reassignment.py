from functools import partial

import pytest

from tests.support.api import get_body, get_ids
from tests.support.cache import create_synced_cache, download_records
from tests.support.queries import count_queries
from tests.support.visits import submit_visit


@pytest.fixture
def colleague(workspace):
    return workspace.add_user("technician", fullName="Jonas Ojala")


@pytest.fixture
def jobs(workspace, building, technician):
    return [
        workspace.create_job(buildingId=building["id"], assigneeId=technician.id) for _ in range(5)
    ]


def reassign_jobs(user, jobs, assignee):
    return user.post("/job-reassignments", {"jobIds": get_ids(jobs), "assigneeId": assignee.id})


def test_jobs_move_between_the_caches(admin, technician, colleague, jobs):
    caches = [create_synced_cache(technician), create_synced_cache(colleague)]

    get_body(reassign_jobs(admin, jobs[:3], colleague))

    assert [len(cache.fetch_all_pages()["jobs"]) for cache in caches] == [2, 3]


def test_new_assignee_gets_one_notice_and_one_mail(admin, colleague, jobs, mailbox):
    get_body(reassign_jobs(admin, jobs, colleague))

    notices = download_records(colleague)["notices"].values()
    assert [(notice["kind"], notice["jobCount"]) for notice in notices] == [("newJob", 5)]
    assert len(mailbox.receive_mails(colleague.email)) == 1


def test_reassignment_is_in_the_history(admin, colleague, jobs):
    get_body(reassign_jobs(admin, jobs, colleague))

    event = get_body(admin.get(f"/jobs/{jobs[0]['id']}/events"))["items"][0]
    assert event["changes"][0]["newValue"] == "Jonas Ojala"


def test_submitted_job_is_skipped(admin, technician, colleague, jobs):
    submit_visit(technician, jobs[0])

    result = get_body(reassign_jobs(admin, jobs, colleague))

    assert result["skippedJobIds"] == [jobs[0]["id"]]
    assert set(download_records(colleague)["jobs"]) == set(get_ids(jobs[1:]))


def test_client_cannot_be_the_assignee(admin, property_manager, jobs):
    response = reassign_jobs(admin, jobs, property_manager)

    assert response.json()["fields"] == {"assigneeId": "not_assignable"}


def test_query_count_does_not_grow_with_jobs(client, admin, colleague, jobs):
    query_counts = {
        count_queries(client, partial(reassign_jobs, admin, group, colleague))
        for group in (jobs[:2], jobs[2:])
    }

    assert len(query_counts) == 1
