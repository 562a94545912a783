from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import text

from plantroom import limits
from tests.support.api import PASSWORD, get_body, get_error, log_in, run_concurrently
from tests.support.workspace import create_email

MAX_ATTEMPTS = limits.MAX_LOGIN_ATTEMPTS_PER_ACCOUNT


@pytest.fixture(autouse=True)
def _clear_attempt_counters(engine):
    """Every test of a process signs in from the same address."""
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM attempt_counters"))


def fail_logins(client, email, attempt_count=MAX_ATTEMPTS):
    for _ in range(attempt_count):
        assert get_error(log_in(client, email, "wrong")) == (401, "bad_credentials")


def test_unknown_email_is_blocked_like_an_account(client):
    email = create_email()
    fail_logins(client, email)

    assert get_error(log_in(client, email)) == (429, "too_many_attempts")


def test_blocked_account_does_not_block_a_colleague(client, admin, technician):
    fail_logins(client, admin.email)

    assert log_in(client, technician.email).status_code == 200


def test_block_ends_with_its_window(client, admin):
    fail_logins(client, admin.email)
    window = timedelta(minutes=limits.LOGIN_ATTEMPT_WINDOW_MINUTES)

    with time_machine.travel(datetime.now(UTC) + window):
        assert log_in(client, admin.email).status_code == 200


def test_password_set_by_an_admin_ends_the_block(client, admin, technician):
    fail_logins(client, technician.email)

    get_body(admin.post(f"/users/{technician.id}/password", {"password": "new-password"}))

    assert log_in(client, technician.email, "new-password").status_code == 200


def test_successful_login_resets_the_account_count(client, admin):
    fail_logins(client, admin.email, MAX_ATTEMPTS - 1)
    admin.log_in()
    fail_logins(client, admin.email, MAX_ATTEMPTS - 1)

    assert log_in(client, admin.email).status_code == 200


def test_concurrent_attempts_cannot_exceed_the_limit(client, admin):
    responses = run_concurrently(
        *[partial(log_in, client, admin.email, "wrong")] * MAX_ATTEMPTS * 2
    )

    assert [response.status_code for response in responses].count(401) == MAX_ATTEMPTS


def test_failures_across_accounts_block_the_address(client, admin, monkeypatch):
    monkeypatch.setattr(limits, "MAX_LOGIN_ATTEMPTS_PER_ADDRESS", 3)
    for _ in range(3):
        fail_logins(client, create_email(), 1)

    assert get_error(log_in(client, admin.email)) == (429, "too_many_attempts")


def test_successful_logins_do_not_count_against_the_address(client, admin, monkeypatch):
    monkeypatch.setattr(limits, "MAX_LOGIN_ATTEMPTS_PER_ADDRESS", 3)

    assert [log_in(client, admin.email).status_code for _ in range(5)] == [200] * 5


def test_wrong_current_passwords_block_the_password_change(admin):
    def change_password(current_password):
        body = {"currentPassword": current_password, "newPassword": "another-password"}
        return admin.post("/auth/password", body, idempotency_key="change")

    for _ in range(MAX_ATTEMPTS):
        assert change_password("wrong").json()["fields"] == {"currentPassword": "wrong_password"}

    assert get_error(change_password(PASSWORD)) == (429, "too_many_attempts")
