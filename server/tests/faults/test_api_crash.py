from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import psycopg

from tests.faults.environment import (
    create_upload,
    encode_upload,
    read_stored_files,
    start_request,
)
from tests.faults.load import WriteLoad
from tests.support.api import get_body
from tests.support.processes import wait_until


def test_kill_under_load_loses_and_repeats_no_write(deployment, admin):
    load = WriteLoad(admin)

    with load.run_writers():
        load.wait_for_more_writes()
        deployment.kill_api()
        deployment.start_api()
        load.wait_for_more_writes()

    load.assert_stored_exactly_once(deployment)


def test_kill_halfway_through_a_body_stores_nothing(deployment, admin):
    body = encode_upload(create_upload(20_000_000)[0])

    with closing(start_request(deployment, "/media", user=admin, size=len(body))) as connection:
        # More than the socket buffers hold, so the server is reading when this returns.
        connection.send(body[:15_000_000])
        deployment.kill_api()

    assert read_stored_files(deployment) == {}
    assert list(deployment.media_directory.iterdir()) == []


def test_upload_killed_between_file_and_commit_can_be_repeated(deployment, admin):
    content, key = create_upload()
    with psycopg.connect(deployment.database_url) as blocker, ThreadPoolExecutor(1) as executor:
        # The upload's commit checks its foreign key to the uploader, and waits for this lock.
        blocker.execute("SELECT FROM users FOR UPDATE")
        executor.submit(admin.upload, content, key)
        wait_until(lambda: any(deployment.media_directory.rglob("*.pdf")))
        deployment.kill_api()

    deployment.start_api()
    get_body(admin.upload(content, key))

    assert read_stored_files(deployment) == {key: content}
