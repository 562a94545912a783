import json
from collections import Counter
from contextlib import ExitStack, closing

import pytest

from tests.faults.environment import (
    create_company,
    create_upload,
    encode_upload,
    fetch_rows,
    start_request,
)
from tests.support.api import get_body
from tests.support.visits import create_visit_body

CONNECTION_COUNT = 200
JSON_TYPE = "application/json"


def test_200_simultaneous_writes_all_complete(deployment, admin):
    with ExitStack() as stack:
        bodies = {}
        for index in range(CONNECTION_COUNT):
            if index % 2:
                body = encode_upload(create_upload()[0])
                connection = start_request(deployment, "/media", user=admin, size=len(body))
            else:
                body = json.dumps({"name": f"Department {index}"}).encode()
                connection = start_request(
                    deployment, "/departments", user=admin, content_type=JSON_TYPE, size=len(body)
                )
            bodies[stack.enter_context(closing(connection))] = body
        for connection, body in bodies.items():
            connection.send(body)
        status_counts = Counter(connection.getresponse().status for connection in bodies)

    assert status_counts == {200: CONNECTION_COUNT}
    statement = "SELECT (SELECT count(*) FROM media_files) + (SELECT count(*) FROM departments)"
    assert fetch_rows(deployment, statement) == [(CONNECTION_COUNT,)]


class TestSlowClient:
    """With one pooled connection, a request that held it or the company lock would block all."""

    @pytest.fixture
    def workspace(self, stopped_deployment):
        stopped_deployment.start_api(DATABASE_POOL_SIZE="1")
        return create_company(stopped_deployment)

    def test_stalled_request_body_blocks_no_write(self, stopped_deployment, admin):
        connection = start_request(
            stopped_deployment, "/departments", user=admin, content_type=JSON_TYPE, size=10_000_000
        )
        with closing(connection):
            connection.send(b" " * 9_000_000)

            assert admin.post("/departments", {"name": "Heating"}).status_code == 200

    def test_stalled_download_blocks_no_write(self, admin, technician, job):
        key = get_body(technician.upload(*create_upload(30_000_000)))["remoteKey"]
        visit = create_visit_body(technician, job, act={"pdfRemoteKey": key})
        get_body(technician.post("/visits", visit))
        headers = {"Authorization": f"Bearer {admin.tokens['accessToken']}"}

        with admin.client.stream("GET", f"/media/{key}", headers=headers) as download:
            assert download.status_code == 200
            assert admin.post("/departments", {"name": "Heating"}).status_code == 200
