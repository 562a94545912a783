"""Each pytest process migrates its own database. Each test works in a company of its own."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import create_engine, text

from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_name,
    get_database_url,
)
from plantroom.app import create_app
from plantroom.auth import passwords
from plantroom.core.database import get_driver_url
from plantroom.migrations.runner import migrate_database
from plantroom.settings import Settings
from tests.support.mail import Mailbox
from tests.support.workspace import create_workspace


@pytest.fixture(scope="session", autouse=True)
def _use_cheap_password_hashing():
    hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(passwords, "password_hasher", hasher)
        yield


@pytest.fixture(scope="session")
def database_url():
    base_url = get_database_url()
    name = f"{get_database_name(base_url)[:40]}_test_{uuid4().hex[:12]}"
    url = get_driver_url(base_url).set(drivername="postgresql", database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key=uuid4().hex,
        media_url=str(tmp_path_factory.mktemp("media")),
    )


@pytest.fixture(scope="session")
def client(settings):
    """An HTTP client that is not signed in."""
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(get_driver_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def connection(engine):
    """SQL as the owner of the tables, for what the API does not expose. It is rolled back."""
    with engine.connect() as connection:
        yield connection


@pytest.fixture
def mailbox(settings, engine, workspace):
    """Runs worker tasks and receives their mail. Other companies' queued mail is discarded."""
    with engine.begin() as connection:
        statement = text("DELETE FROM queued_mails WHERE company_id <> :id")
        connection.execute(statement, {"id": workspace.company_id})
    return Mailbox(settings)


@pytest.fixture
def workspace(client):
    return create_workspace(client)


@pytest.fixture
def other_workspace(client):
    return create_workspace(client)


@pytest.fixture
def admin(workspace):
    return workspace.admin


@pytest.fixture
def manager(workspace):
    return workspace.add_user("manager")


@pytest.fixture
def technician(workspace):
    return workspace.add_user("technician")


@pytest.fixture
def property_manager(workspace):
    """A client who is linked to no building."""
    return workspace.add_user("propertyManager")


@pytest.fixture
def building(workspace):
    """A building with one water meter."""
    return workspace.create_building()


@pytest.fixture
def job(workspace, building, technician):
    """A scheduled job in `building`, assigned to `technician`."""
    return workspace.create_job(buildingId=building["id"], assigneeId=technician.id)
