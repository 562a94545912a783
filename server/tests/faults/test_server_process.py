"""What `python -m plantroom serve` adds to the application: checks, logs and proxy trust."""

from hashlib import sha256

import psycopg
import pytest

from tests.faults.environment import fetch_rows
from tests.support.api import PASSWORD
from tests.support.processes import wait_until

PERSONAL_TEXT = "Mari-Tamm"


def get_start_error(deployment, **variables):
    result = deployment.run_python(
        "-m", "plantroom", "serve", f"--port={deployment.port}", **variables
    )
    assert result.returncode == 1
    [line] = result.stderr.splitlines()
    return line


def execute_statement(deployment, statement):
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute(statement)


def test_unmigrated_database_stops_the_start(stopped_deployment, cluster):
    error = get_start_error(stopped_deployment, DATABASE_URL=cluster.create_database())

    assert "plantroom migrate" in error


def test_database_without_its_grants_stops_the_start(stopped_deployment):
    execute_statement(stopped_deployment, "REVOKE ALL ON sync_epoch FROM plantroom_tenant")

    assert "plantroom migrate" in get_start_error(stopped_deployment)


def test_unwritable_media_directory_stops_the_start(stopped_deployment):
    stopped_deployment.media_directory.touch()

    assert get_start_error(stopped_deployment).startswith("MEDIA_URL: cannot write")


def test_failed_request_is_logged_by_its_id_without_tokens_or_text(deployment, admin):
    # PostgreSQL quotes the refused row in its error.
    execute_statement(deployment, "ALTER TABLE departments ADD CONSTRAINT refuse CHECK (false)")
    admin.get(f"/{PERSONAL_TEXT}", search=PERSONAL_TEXT)

    response = admin.post(f"/departments?search={PERSONAL_TEXT}", {"name": PERSONAL_TEXT})

    wait_until(lambda: any("exception" in event for event in deployment.read_log_events()))
    request_event, error_event = (
        event
        for event in deployment.read_log_events()
        if event.get("request_id") == response.headers["X-Request-ID"]
    )
    assert (request_event["route"], request_event["status"]) == ("/departments", 500)
    assert "CheckViolation" in error_event["exception"]
    secrets = [PERSONAL_TEXT, PASSWORD, admin.email, admin.tokens["accessToken"]]
    assert [secret for secret in secrets if secret in deployment.log_path.read_text()] == []


@pytest.mark.parametrize(
    ("variables", "expected_address"),
    [({}, "203.0.113.7"), ({"TRUSTED_PROXIES": "10.0.0.0/8, 10.1.0.1"}, "127.0.0.1")],
    ids=["trusted peer", "untrusted peer"],
)
def test_failed_login_counts_against_the_client_address(
    stopped_deployment, variables, expected_address
):
    stopped_deployment.start_api(**variables)

    # The client sent the first address itself, and the proxy appended the second.
    stopped_deployment.client.post(
        "/auth/login",
        json={"email": "nobody@example.com", "password": PASSWORD},
        headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"},
    )

    expected_key = sha256(f"login address {expected_address}".encode()).hexdigest()
    assert (expected_key,) in fetch_rows(stopped_deployment, "SELECT key FROM attempt_counters")
