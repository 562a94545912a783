import pytest
from sqlalchemy import text

from tests.support.api import PASSWORD, get_body, get_error, run_concurrently
from tests.support.cache import download_records
from tests.support.workspace import create_email

KEY = "write-1"


@pytest.fixture
def job_body(building):
    return {"title": "Check", "buildingId": building["id"]}


def test_replayed_create_returns_the_first_response(admin, job_body):
    first_job = get_body(admin.post("/jobs", job_body, idempotency_key=KEY))

    assert get_body(admin.post("/jobs", job_body, idempotency_key=KEY)) == first_job


def test_concurrent_requests_with_one_key_write_once(admin, job_body):
    run_concurrently(*[lambda: get_body(admin.post("/jobs", job_body, idempotency_key=KEY))] * 4)

    assert len(download_records(admin)["jobs"]) == 1


def test_replayed_edit_is_not_a_version_conflict(admin, job):
    path, body = f"/jobs/{job['id']}", {"version": 1, "title": "Yearly check"}
    get_body(admin.patch(path, body, idempotency_key=KEY))

    assert get_body(admin.patch(path, body, idempotency_key=KEY))["version"] == 2


def test_key_of_a_refused_write_can_be_used_again(admin, job_body):
    admin.post("/jobs", job_body | {"title": ""}, idempotency_key=KEY)

    assert get_body(admin.post("/jobs", job_body, idempotency_key=KEY))["title"] == "Check"


def test_key_is_scoped_to_its_user(admin, manager, job_body):
    get_body(admin.post("/jobs", job_body, idempotency_key=KEY))

    assert get_body(manager.post("/jobs", job_body, idempotency_key=KEY))["number"] == 2


def test_key_used_for_another_route_is_refused(admin, job_body):
    get_body(admin.post("/jobs", job_body, idempotency_key=KEY))

    response = admin.post("/departments", {"name": "North"}, idempotency_key=KEY)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_stored_response_holds_no_password(admin, connection):
    body = {"email": create_email(), "fullName": "Jaan", "role": "manager", "password": PASSWORD}
    get_body(admin.post("/users", body, idempotency_key=KEY))

    statement = text("SELECT response_body FROM idempotency_records WHERE user_id = :id")

    assert PASSWORD.encode() not in connection.execute(statement, {"id": admin.id}).scalar_one()
