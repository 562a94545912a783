import signal

import pytest

from tests.faults.environment import create_upload, read_stored_files
from tests.faults.limited_server import MAX_FILE_BYTES
from tests.support.api import get_error
from tests.support.processes import wait_until


@pytest.fixture
def deployment(stopped_deployment):
    stopped_deployment.start_api("tests.faults.limited_server")
    return stopped_deployment


# An upload of more than 1 MiB is first spooled to the temporary directory.
@pytest.mark.parametrize("size", [2 * MAX_FILE_BYTES, 3_000_000], ids=["media", "temporary"])
def test_upload_to_a_full_directory_is_retryable_and_leaves_nothing(deployment, admin, size):
    response = admin.upload(*create_upload(size))

    assert get_error(response) == (503, "service_unavailable")
    assert read_stored_files(deployment) == {}
    assert list(deployment.media_directory.rglob("*.pdf")) == []


def test_upload_succeeds_once_space_is_freed(deployment, admin):
    content, key = create_upload(2 * MAX_FILE_BYTES)
    assert admin.upload(content, key).status_code == 503

    deployment.process.send_signal(signal.SIGUSR1)
    wait_until(lambda: admin.upload(content, key).is_success)

    assert read_stored_files(deployment) == {key: content}
