"""A response to an unfinished body shows, without timing, that the server did not wait for it."""

import json
import struct
import zlib
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing
from functools import partial
from http.client import HTTPConnection

import psutil
import pytest

from plantroom import limits
from tests.faults.environment import (
    FILE_PART_HEADER,
    MULTIPART_TYPE,
    create_company,
    run_deployment,
    start_request,
)
from tests.support.api import get_error
from tests.support.files import create_image

JSON_TYPE = "application/json"
MEBIBYTE = 1024 * 1024
TOO_LARGE = (413, "payload_too_large")
UNAUTHENTICATED = (401, "unauthenticated")


@pytest.fixture(scope="module")
def deployment(cluster, tmp_path_factory):
    with run_deployment(cluster, tmp_path_factory.mktemp("limits")) as deployment:
        deployment.start_api()
        yield deployment


@pytest.fixture(scope="module")
def admin(deployment):
    return create_company(deployment).admin


def read_error(connection):
    with closing(connection):
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


def send_chunk(connection, chunk):
    connection.send(b"%x\r\n%b\r\n" % (len(chunk), chunk))


def send_endless_body(deployment, path, *, user, content_type, size):
    connection = start_request(deployment, path, user=user, content_type=content_type)
    send_chunk(connection, FILE_PART_HEADER)
    for _ in range(size // MEBIBYTE + 1):
        send_chunk(connection, b"x" * MEBIBYTE)
    return read_error(connection)


def create_png_header(width, height):
    """Return a PNG that claims a size, but has too little data for it to be decoded."""
    png = create_image("PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + png[33:]


@pytest.mark.parametrize(
    ("path", "content_type", "max_size"),
    [
        ("/media", MULTIPART_TYPE, limits.MAX_UPLOAD_BYTES),
        ("/jobs", JSON_TYPE, limits.MAX_JSON_BODY_BYTES),
        ("/jobs", MULTIPART_TYPE, limits.MAX_JSON_BODY_BYTES),
    ],
)
class TestBodyOverItsLimit:
    def test_declared_size_is_refused_at_once(
        self, deployment, admin, path, content_type, max_size
    ):
        connection = start_request(
            deployment, path, user=admin, content_type=content_type, size=max_size + 1
        )

        assert read_error(connection) == TOO_LARGE

    def test_chunked_body_is_refused_at_the_limit(
        self, deployment, admin, path, content_type, max_size
    ):
        error = send_endless_body(
            deployment, path, user=admin, content_type=content_type, size=max_size
        )

        assert error == TOO_LARGE


@pytest.mark.parametrize("path", ["/media", "/visits", "/auth/login"])
def test_large_body_without_a_token_is_not_read(deployment, path):
    connection = start_request(deployment, path, size=limits.MAX_ANONYMOUS_BODY_BYTES + 1)

    assert read_error(connection) == UNAUTHENTICATED


def test_refusal_reaches_a_proxy_that_sends_the_whole_body_first(deployment):
    connection = HTTPConnection("127.0.0.1", deployment.port)
    headers = {"Connection": "close", "Content-Type": MULTIPART_TYPE}

    connection.request("POST", "/media", body=b"x" * 20 * MEBIBYTE, headers=headers)

    assert read_error(connection) == UNAUTHENTICATED


def test_chunked_body_without_a_token_is_refused_early(deployment):
    error = send_endless_body(deployment, "/media", user=None, content_type=MULTIPART_TYPE, size=0)

    assert error == UNAUTHENTICATED


@pytest.mark.parametrize(
    "parts",
    [
        (FILE_PART_HEADER + b"x\r\n") * 2,
        b'--boundary\r\nContent-Disposition: form-data; name="key"\r\n\r\nx\r\n' * 100,
        b'--boundary\r\nContent-Disposition: form-data; name="key"\r\n\r\n' + b"x" * 100_000,
        b"--boundary\r\nContent-Disposition: " + b"x" * 100_000,
        b"--boundary\r\n" + b"Header: x\r\n" * 1000,
    ],
    ids=["file count", "field count", "field size", "header size", "header count"],
)
def test_form_over_a_limit_is_refused_early(deployment, admin, parts):
    connection = start_request(deployment, "/media", user=admin)
    send_chunk(connection, parts)

    assert read_error(connection) == (422, "validation_failed")


@pytest.mark.parametrize("side", [5001, 100_000])
def test_decompression_bomb_is_refused_before_decoding(admin, side):
    assert get_error(admin.upload(create_png_header(side, side))) == (422, "image_too_large")


def test_compressed_request_body_is_not_inflated(admin):
    headers = {"Content-Encoding": "deflate", "Content-Type": JSON_TYPE}
    credentials = json.dumps({"email": admin.email, "password": "wrong"}).encode()

    response = admin.client.post("/auth/login", content=zlib.compress(credentials), headers=headers)

    assert get_error(response) == (422, "validation_failed")


def measure_memory_growth(deployment, send_request, *, request_count):
    """Send the requests at once, and return the growth of the API's peak resident memory in MiB."""
    process = psutil.Process(deployment.process.pid)
    initial_size = peak_size = process.memory_info().rss
    with ThreadPoolExecutor(request_count) as executor:
        requests = [executor.submit(send_request) for _ in range(request_count)]
        while wait(requests, timeout=0.01).not_done:
            peak_size = max(peak_size, process.memory_info().rss)
    growth = (peak_size - initial_size) // MEBIBYTE
    print(f"\nresident memory grew by {growth} MiB")
    return growth, [request.result() for request in requests]


def test_oversized_uploads_are_not_held_in_memory(deployment, admin):
    send_request = partial(
        send_endless_body,
        deployment,
        "/media",
        user=admin,
        content_type=MULTIPART_TYPE,
        size=limits.MAX_UPLOAD_BYTES,
    )

    growth, errors = measure_memory_growth(deployment, send_request, request_count=8)

    assert errors == [TOO_LARGE] * 8
    assert growth < 100


def test_largest_images_are_not_all_decoded_at_once(deployment, admin):
    # Each takes 95 MiB when decoded.
    send_request = partial(admin.upload, create_image(size=(5000, 5000)))

    growth, responses = measure_memory_growth(deployment, send_request, request_count=8)

    assert [response.status_code for response in responses] == [200] * 8
    assert growth < 400
