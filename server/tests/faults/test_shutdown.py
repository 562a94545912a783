import socket
from contextlib import closing

from tests.faults.environment import (
    create_upload,
    encode_upload,
    read_stored_files,
    start_request,
)
from tests.support.processes import TIMEOUT_SECONDS, wait_until


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def test_sigterm_lets_an_upload_finish(deployment, admin):
    content, _ = create_upload(20_000_000)
    body = encode_upload(content)

    with closing(start_request(deployment, "/media", user=admin, size=len(body))) as connection:
        connection.send(body[:15_000_000])
        deployment.process.terminate()
        wait_until(lambda: not is_listening(deployment.port))
        connection.send(body[15_000_000:])
        status = connection.getresponse().status
    deployment.process.wait(TIMEOUT_SECONDS)

    assert status == 200
    assert list(read_stored_files(deployment).values()) == [content]
