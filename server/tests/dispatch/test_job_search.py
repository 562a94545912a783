from datetime import timedelta

import pytest
import time_machine

from plantroom.core.clock import get_current_time
from tests.support.api import get_body, get_error, get_ids
from tests.support.cache import download_records


def search_ids(user, **query):
    return get_ids(get_body(user.get("/jobs", **query))["items"])


@pytest.mark.parametrize(
    "text", ["pohja", "PÕHJA", "puiestee", "lodz pohj", "тепловой", "50%", "o'neil", "1"]
)
def test_job_is_found(workspace, admin, building, text):
    job = workspace.create_job(buildingId=building["id"], title="Łódź Тепловой 50% O'Neil")
    other_building = workspace.create_building(name="Elm", address="Elm Road")
    workspace.create_job(buildingId=other_building["id"])

    assert search_ids(admin, text=text) == [job["id"]]


@pytest.mark.parametrize("text", ["%", "_", "\\", "\uff05", "pohja boiler", "9" * 30, "²²²"])
def test_text_is_literal_and_every_word_must_match(admin, job, text):
    assert search_ids(admin, text=text) == []


def test_job_older_than_the_cache_is_found(admin, job):
    get_body(admin.post(f"/jobs/{job['id']}/cancel"))

    with time_machine.travel(get_current_time() + timedelta(days=400)):
        admin.log_in()
        assert download_records(admin)["jobs"] == {}
        assert search_ids(admin, text="monthly") == [job["id"]]


def test_search_follows_a_renamed_building_and_job(workspace, admin, building, job):
    workspace.update_job(job, title="Boiler check")
    workspace.update_building(building, name="Linden Court")

    assert search_ids(admin, text="linden boiler") == [job["id"]]


@pytest.mark.parametrize("text", ["", "monthly", "1"])
def test_job_of_an_archived_building_is_not_found(admin, building, job, text):
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    assert search_ids(admin, text=text) == []


def test_assignee_filter_omits_other_jobs(workspace, admin, technician, job):
    workspace.create_job()

    assert search_ids(admin, assigneeId=technician.id) == [job["id"]]


def test_job_of_another_company_does_not_count(workspace, other_workspace, admin):
    workspace.create_job(title="Pump check")
    other_workspace.create_job(title="Boiler check")

    assert search_ids(admin, text="boiler") == []


def test_exact_number_leads_and_appears_once_across_pages(workspace, admin, building):
    # The building's name contains a 1, so every job matches.
    for _ in range(4):
        workspace.create_job(buildingId=building["id"])

    first_page = get_body(admin.get("/jobs", text="1", limit=2))
    second_page = get_body(admin.get("/jobs", text="1", limit=2, cursor=first_page["nextCursor"]))

    assert [job["number"] for job in first_page["items"] + second_page["items"]] == [1, 4, 3, 2]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [({"cursor": "damaged"}, "invalid_cursor"), ({"text": "a\0"}, "validation_failed")],
)
def test_invalid_query_is_refused(admin, query, expected_code):
    assert get_error(admin.get("/jobs", **query)) == (422, expected_code)
