import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import IntegrityError, ProgrammingError

from plantroom.core.tenancy import COMPANY_SETTING, TENANT_ROLE
from tests.support.api import get_body
from tests.support.cache import download_records
from tests.support.files import create_image

GLOBAL_TABLES = {"alembic_version", "attempt_counters", "sync_epoch"}


@pytest.fixture
def tenant_connection(connection, workspace):
    """SQL with the rights of a request in `workspace`."""
    connection.execute(
        select(
            func.set_config("role", TENANT_ROLE, True),
            func.set_config(COMPANY_SETTING, workspace.company_id, True),
        )
    )
    return connection


def test_only_global_tables_lack_row_level_security(connection):
    statement = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"

    assert set(connection.scalars(text(statement))) == GLOBAL_TABLES


def test_query_without_a_filter_reads_only_its_company(
    tenant_connection, other_workspace, building
):
    other_workspace.create_building()

    ids = tenant_connection.scalars(text("SELECT id::text FROM buildings")).all()

    assert ids == [building["id"]]


def test_row_cannot_be_moved_to_another_company(tenant_connection, other_workspace, building):
    statement = text("UPDATE buildings SET company_id = :id")

    with pytest.raises(ProgrammingError, match="row-level security"):
        tenant_connection.execute(statement, {"id": other_workspace.company_id})


def test_row_cannot_refer_to_another_company(tenant_connection, other_workspace, job):
    statement = text("UPDATE jobs SET assignee_id = :id")
    tenant_connection.execute(statement, {"id": other_workspace.admin.id})

    with pytest.raises(IntegrityError, match="foreign key"):
        tenant_connection.commit()


def test_sync_sends_no_building_of_another_company(other_workspace, technician, building):
    other_workspace.create_building()

    assert list(download_records(technician)["buildings"]) == [building["id"]]


def test_assignee_of_another_company_is_reported_at_its_field(admin, other_workspace, building):
    body = {"title": "Check", "buildingId": building["id"], "assigneeId": other_workspace.admin.id}

    response = admin.post("/jobs", body)

    assert (response.status_code, response.json()["fields"]) == (404, {"assigneeId": "not_found"})


def test_two_companies_can_use_the_same_media_key(admin, other_workspace):
    key = get_body(admin.upload(create_image(color="red")))["remoteKey"]

    response = other_workspace.admin.upload(create_image(color="blue"), key)

    assert get_body(response) == {"remoteKey": key}
