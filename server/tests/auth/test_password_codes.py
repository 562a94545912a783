from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import text

from plantroom import limits
from tests.support.api import PASSWORD, ApiUser, get_body, get_error, run_concurrently
from tests.support.cache import download_records
from tests.support.workspace import create_email

NEW_PASSWORD = "another-password"
INVALID_CODE = {"code": "invalid_code"}


def request_code(client, email):
    return client.post("/auth/reset-code", json={"email": email})


def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


@pytest.fixture
def code(client, mailbox, technician):
    """A reset code of `technician`."""
    get_body(request_code(client, technician.email))
    return mailbox.receive_code(technician.email)


@pytest.fixture
def invited_user(admin):
    body = {"email": create_email(), "fullName": "Marta", "role": "technician", "password": None}
    return get_body(admin.post("/users", body))


def test_code_signs_the_user_in(client, technician, code):
    technician.tokens = get_body(reset_password(client, technician.email, code))

    assert technician.get("/sync").status_code == 200


def test_code_sets_the_password(client, technician, code):
    get_body(reset_password(client, technician.email, code))

    assert ApiUser(client, technician.email, NEW_PASSWORD).id == technician.id


def test_reset_ends_other_sessions(client, technician, code):
    get_body(reset_password(client, technician.email, code))

    assert get_error(technician.get("/sync")) == (401, "unauthenticated")


def test_code_ignores_case_and_separators(client, technician, code):
    response = reset_password(client, technician.email, code.lower().replace("-", " "))

    assert response.status_code == 200


def test_code_works_once_under_concurrent_requests(client, technician, code):
    responses = run_concurrently(*[lambda: reset_password(client, technician.email, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_reset_code_expires(client, technician, code):
    with time_machine.travel(timedelta(minutes=limits.RESET_CODE_LIFETIME_MINUTES)):
        response = reset_password(client, technician.email, code)

    assert response.json()["fields"] == INVALID_CODE


def test_code_of_another_user_is_refused(client, manager, code):
    assert reset_password(client, manager.email, code).json()["fields"] == INVALID_CODE


def test_disabled_user_cannot_use_a_code(client, admin, technician, code):
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "active": False}))

    assert reset_password(client, technician.email, code).json()["fields"] == INVALID_CODE


def test_changing_the_email_voids_a_code(client, admin, technician, code):
    email = create_email()
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "email": email}))

    assert reset_password(client, email, code).json()["fields"] == INVALID_CODE


def test_right_code_is_refused_after_too_many_wrong_ones(client, technician, code):
    for _ in range(limits.MAX_CODE_ATTEMPTS_PER_ACCOUNT):
        reset_password(client, technician.email, "AAAA-AAAA")

    assert get_error(reset_password(client, technician.email, code)) == (429, "too_many_attempts")


def test_code_requests_are_limited(client, mailbox, technician):
    for _ in range(limits.MAX_CODE_REQUESTS_PER_ACCOUNT + 1):
        request_code(client, technician.email)

    assert len(mailbox.receive_mails(technician.email)) == limits.MAX_CODE_REQUESTS_PER_ACCOUNT


def test_unknown_address_gets_the_same_answers(client, technician):
    def get_answers(email):
        request_count = limits.MAX_CODE_REQUESTS_PER_ACCOUNT + 1
        responses = [request_code(client, email) for _ in range(request_count)]
        responses.append(reset_password(client, email, "AAAA-AAAA"))
        return [(response.status_code, response.json()) for response in responses]

    assert get_answers(create_email()) == get_answers(technician.email)


def test_database_holds_no_readable_code(connection, code):
    statement = "SELECT c::text FROM password_codes c UNION SELECT m::text FROM queued_mails m"

    rows = " ".join(connection.scalars(text(statement)))

    assert code not in rows
    assert code.replace("-", "") not in rows


def test_invited_user_cannot_sign_in_with_a_password(client, invited_user):
    credentials = {"email": invited_user["email"], "password": PASSWORD}

    assert get_error(client.post("/auth/login", json=credentials)) == (401, "bad_credentials")


def test_accepted_invitation_reaches_the_admin(client, admin, mailbox, invited_user):
    email = invited_user["email"]

    get_body(reset_password(client, email, mailbox.receive_code(email)))

    assert not invited_user["hasPassword"]
    assert download_records(admin)["users"][invited_user["id"]]["hasPassword"]


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (7, 422)])
def test_invitation_lasts_7_days(client, mailbox, invited_user, day_count, expected_status):
    code = mailbox.receive_code(invited_user["email"])

    with time_machine.travel(timedelta(days=day_count)):
        response = reset_password(client, invited_user["email"], code)

    assert response.status_code == expected_status


def test_invitation_can_be_sent_again(admin, mailbox, invited_user):
    get_body(admin.post(f"/users/{invited_user['id']}/invitation"))

    assert len(mailbox.receive_mails(invited_user["email"])) == 2


def test_corrected_email_receives_an_invitation(admin, mailbox, invited_user):
    mailbox.receive_mails(invited_user["email"])
    email = create_email()

    get_body(admin.patch(f"/users/{invited_user['id']}", {"version": 1, "email": email}))

    assert len(mailbox.receive_mails(email)) == 1


def test_user_with_a_password_cannot_be_invited(admin, technician):
    response = admin.post(f"/users/{technician.id}/invitation")

    assert get_error(response) == (409, "invitation_accepted")


def test_disabled_user_cannot_be_invited(admin, invited_user):
    path = f"/users/{invited_user['id']}"
    get_body(admin.patch(path, {"version": 1, "active": False}))

    assert get_error(admin.post(f"{path}/invitation")) == (409, "user_disabled")


def test_only_an_admin_of_the_company_can_invite(manager, other_workspace, invited_user):
    path = f"/users/{invited_user['id']}/invitation"

    assert get_error(manager.post(path)) == (403, "forbidden")
    assert get_error(other_workspace.admin.post(path)) == (404, "not_found")
