from functools import partial

import pytest

from plantroom import limits
from tests.support.api import PASSWORD, ApiUser, get_body, get_error, log_in, run_concurrently
from tests.support.cache import create_synced_cache, download_records
from tests.support.workspace import create_email


def create_user(admin, **fields):
    body = {"email": create_email(), "fullName": "Mari Tamm", "role": "technician"}
    return admin.post("/users", body | {"password": PASSWORD} | fields)


def update_user(admin, user, **fields):
    return admin.patch(f"/users/{user.id}", {"version": 1} | fields)


def test_email_is_stored_trimmed_and_in_lower_case(admin):
    email = create_email()

    assert get_body(create_user(admin, email=f" {email.upper()} "))["email"] == email


def test_password_keeps_its_outer_spaces(client, admin):
    user = get_body(create_user(admin, password=f" {PASSWORD} "))

    assert ApiUser(client, user["email"], f" {PASSWORD} ").id == user["id"]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "mari.example.com", "invalid_email"),
        ("fullName", " ", "required"),
        ("role", "owner", "invalid"),
        ("password", "x" * (limits.MIN_PASSWORD_LENGTH - 1), "too_short"),
    ],
)
def test_invalid_field_is_refused(admin, field, value, expected_code):
    response = create_user(admin, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


def test_email_in_another_company_is_taken(admin, other_workspace):
    response = create_user(admin, email=other_workspace.admin.email.upper())

    assert get_error(response) == (409, "email_taken")


def test_edit_to_a_taken_email_is_refused(admin, technician):
    assert get_error(update_user(admin, technician, email=admin.email)) == (409, "email_taken")


def test_edit_of_a_member_to_a_taken_email_is_refused(workspace, admin):
    department = get_body(admin.post("/departments", {"name": "Heating"}))
    member = workspace.add_user("technician", departmentId=department["id"])

    assert get_error(update_user(admin, member, email=admin.email)) == (409, "email_taken")


def test_one_of_two_concurrent_users_with_one_email_is_created(admin, other_workspace):
    email = create_email()

    responses = run_concurrently(
        *(partial(create_user, user, email=email) for user in (admin, other_workspace.admin))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_stale_edit_is_refused(admin, technician):
    get_body(update_user(admin, technician, fullName="Mari Kask"))

    assert get_error(update_user(admin, technician, role="manager")) == (409, "version_conflict")


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "manager"}])
def test_last_admin_stays_an_active_admin(admin, changes):
    assert get_error(update_user(admin, admin, **changes)) == (409, "last_admin")


def test_disabled_admin_does_not_replace_the_last_one(workspace, admin):
    get_body(update_user(admin, workspace.add_user("admin"), active=False))

    assert get_error(update_user(admin, admin, role="manager")) == (409, "last_admin")


def test_one_of_two_admins_who_resign_concurrently_stays(workspace, admin):
    admins = [admin, workspace.add_user("admin")]

    responses = run_concurrently(
        *(partial(update_user, user, user, role="manager") for user in admins)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_disabled_user_cannot_sign_in(client, admin, technician):
    get_body(update_user(admin, technician, active=False))

    assert get_error(log_in(client, technician.email)) == (403, "disabled")


def test_wrong_password_does_not_reveal_a_disabled_account(client, admin, technician):
    get_body(update_user(admin, technician, active=False))

    assert get_error(log_in(client, technician.email, "wrong")) == (401, "bad_credentials")


def test_enabling_a_user_does_not_restore_their_sessions(admin, technician):
    get_body(update_user(admin, technician, active=False))

    get_body(update_user(admin, technician, version=2, active=True))

    assert get_error(technician.get("/sync")) == (401, "unauthenticated")


def test_user_who_becomes_a_client_leaves_their_department(workspace, admin):
    department = get_body(admin.post("/departments", {"name": "Heating"}))
    member = workspace.add_user("technician", departmentId=department["id"])

    assert get_body(update_user(admin, member, role="propertyManager"))["departmentId"] is None


def test_user_who_becomes_a_client_leaves_the_cache_of_another(admin, technician, property_manager):
    cache = create_synced_cache(property_manager)

    get_body(update_user(admin, technician, role="propertyManager"))

    assert technician.id not in cache.fetch_all_pages()["users"]


def test_client_receives_no_email_of_staff(admin, property_manager):
    assert "email" not in download_records(property_manager)["users"][admin.id]


def test_set_password_replaces_the_old_one(client, admin, technician):
    get_body(admin.post(f"/users/{technician.id}/password", {"password": "new-password"}))

    responses = [
        log_in(client, technician.email, password) for password in (PASSWORD, "new-password")
    ]

    assert [response.status_code for response in responses] == [401, 200]


def test_set_password_signs_the_user_out(admin, technician):
    get_body(admin.post(f"/users/{technician.id}/password", {"password": "new-password"}))

    assert get_error(technician.get("/sync")) == (401, "unauthenticated")


def test_password_change_needs_the_current_password(admin):
    response = admin.post("/auth/password", {"currentPassword": "wrong", "newPassword": "x" * 8})

    assert response.json()["fields"] == {"currentPassword": "wrong_password"}
