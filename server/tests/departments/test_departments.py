import pytest

from tests.support.api import get_body, get_error
from tests.support.cache import download_records


@pytest.fixture
def department(admin):
    return get_body(admin.post("/departments", {"name": "Heating"}))


def rename_department(user, department, name):
    return user.patch(f"/departments/{department['id']}", {"version": 1, "name": name})


def test_new_department_reaches_staff(technician, department):
    assert download_records(technician)["departments"] == {department["id"]: department}


def test_name_that_differs_only_in_case_is_taken(admin, department):
    assert get_error(admin.post("/departments", {"name": " HEATING "})) == (409, "name_taken")


def test_another_company_can_use_the_same_name(other_workspace, department):
    response = other_workspace.admin.post("/departments", {"name": "Heating"})

    assert get_body(response)["name"] == "Heating"


def test_rename_raises_the_version(admin, department):
    response = rename_department(admin, department, "heating")

    assert get_body(response) == department | {"name": "heating", "version": 2}


def test_rename_to_a_taken_name_is_refused(admin, department):
    get_body(admin.post("/departments", {"name": "Plumbing"}))

    assert get_error(rename_department(admin, department, "Plumbing")) == (409, "name_taken")


def test_stale_rename_is_refused(admin, department):
    get_body(rename_department(admin, department, "Boilers"))

    assert get_error(rename_department(admin, department, "Pipes")) == (409, "version_conflict")


def test_department_with_a_member_cannot_be_deleted(workspace, admin, department):
    workspace.add_user("technician", departmentId=department["id"])

    assert get_error(admin.delete(f"/departments/{department['id']}")) == (409, "department_in_use")
