import pytest

from tests.support.api import get_body
from tests.support.quotes import post_quote


@pytest.fixture
def building(workspace, property_manager):
    """A building of `property_manager`."""
    return workspace.create_building(managerUserIds=[property_manager.id])


@pytest.fixture
def job(workspace, building, technician):
    """A draft job in `building`, assigned to `technician`."""
    return workspace.create_job(
        buildingId=building["id"], assigneeId=technician.id, agreedTime=None
    )


@pytest.fixture
def quote(manager, job):
    return get_body(post_quote(manager, job))
