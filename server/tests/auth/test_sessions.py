from sqlalchemy import text

from plantroom import limits
from plantroom.auth.passwords import verify_password
from tests.support.api import PASSWORD, ApiUser, get_body, get_error, log_in


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def test_email_is_trimmed_and_case_insensitive(client, admin):
    assert get_body(log_in(client, f" {admin.email.upper()} "))["userId"] == admin.id


def test_wrong_password_is_refused(client, admin):
    assert get_error(log_in(client, admin.email, "wrong")) == (401, "bad_credentials")


def test_failed_attempts_block_the_account(client, admin):
    for _ in range(limits.MAX_LOGIN_ATTEMPTS_PER_ACCOUNT):
        log_in(client, admin.email, "wrong")

    assert get_error(log_in(client, admin.email)) == (429, "too_many_attempts")


def test_refresh_can_be_repeated_after_a_lost_response(client, admin):
    get_body(refresh_tokens(client, admin.tokens))

    assert get_body(refresh_tokens(client, admin.tokens))["userId"] == admin.id


def test_superseded_refresh_token_revokes_the_session(client, admin):
    next_tokens = get_body(refresh_tokens(client, admin.tokens))
    latest_tokens = get_body(refresh_tokens(client, next_tokens))

    refresh_tokens(client, admin.tokens)

    assert get_error(refresh_tokens(client, latest_tokens)) == (401, "session_expired")


def test_refresh_of_a_disabled_account_says_so(client, admin, technician):
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "active": False}))

    assert get_error(refresh_tokens(client, technician.tokens)) == (403, "disabled")


def test_role_change_invalidates_the_access_token(admin, manager):
    get_body(admin.patch(f"/users/{manager.id}", {"version": 1, "role": "technician"}))

    assert get_error(manager.get("/sync")) == (401, "unauthenticated")


def test_logout_invalidates_the_access_token(client, admin):
    get_body(client.post("/auth/logout", json={"refreshToken": admin.tokens["refreshToken"]}))

    assert get_error(admin.get("/sync")) == (401, "unauthenticated")


def test_password_change_ends_only_the_other_sessions(client, admin):
    other_device = ApiUser(client, admin.email)

    get_body(admin.post("/auth/password", {"currentPassword": PASSWORD, "newPassword": "x" * 8}))

    assert [user.get("/sync").status_code for user in (admin, other_device)] == [200, 401]


def test_password_replaced_during_its_verification_starts_no_session(
    client, engine, technician, monkeypatch
):
    async def verify_and_replace_password(password, password_hash):
        statement = text("UPDATE users SET password_hash = 'replaced' WHERE id = :id")
        with engine.begin() as connection:
            connection.execute(statement, {"id": technician.id})
        return await verify_password(password, password_hash)

    monkeypatch.setattr("plantroom.auth.service.verify_password", verify_and_replace_password)

    assert get_error(log_in(client, technician.email)) == (401, "bad_credentials")
