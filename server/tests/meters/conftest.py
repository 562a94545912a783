import pytest

from tests.support.checks import Checks


@pytest.fixture
def checks(workspace, technician, building):
    return Checks(workspace, technician, building)
