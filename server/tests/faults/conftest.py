"""These tests start their own API process and PostgreSQL cluster, and touch no other."""

import pytest

from tests.faults.environment import create_company, run_deployment
from tests.support.cluster import run_cluster


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture
def stopped_deployment(cluster, tmp_path):
    """A migrated database, whose API has not been started."""
    with run_deployment(cluster, tmp_path) as deployment:
        yield deployment


@pytest.fixture
def deployment(stopped_deployment):
    stopped_deployment.start_api()
    return stopped_deployment


@pytest.fixture
def workspace(deployment):
    return create_company(deployment)
