import pytest
from fastapi.testclient import TestClient

from plantroom.app import create_app
from tests.support.api import get_body, get_error


@pytest.fixture
def client_without_database(settings):
    database_url = settings.database_url.replace("_test_", "_none_")
    return TestClient(create_app(settings.model_copy(update={"database_url": database_url})))


def test_migrated_server_is_ready(client):
    assert get_body(client.get("/health/ready")) == {"ok": True}


def test_server_without_a_database_is_not_ready(client_without_database):
    assert get_error(client_without_database.get("/health/ready")) == (503, "service_unavailable")


def test_server_without_a_database_is_live(client_without_database):
    assert get_body(client_without_database.get("/health/live")) == {"ok": True}
