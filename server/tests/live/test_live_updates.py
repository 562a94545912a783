"""The sockets connect to one API process, and the writes go through another."""

import json
from contextlib import ExitStack, suppress
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from plantroom.auth.tokens import AccessClaims
from plantroom.live.service import CLOSE_UNAUTHENTICATED
from tests.support.api import ApiUser, get_body
from tests.support.processes import TIMEOUT_SECONDS, find_free_port, run_command, wait_until

SILENCE_SECONDS = 0.7


def is_ready(address):
    with suppress(httpx2.TransportError):
        return httpx2.get(f"http://{address}/health/ready", trust_env=False).is_success


@pytest.fixture(scope="module")
def addresses(settings):
    ports = [find_free_port(), find_free_port()]
    with ExitStack() as processes:
        for port in ports:
            processes.enter_context(run_command(settings, "serve", f"--port={port}"))
        addresses = [f"127.0.0.1:{port}" for port in ports]
        wait_until(lambda: all(map(is_ready, addresses)))
        yield addresses


@pytest.fixture
def remote_admin(addresses, admin):
    """The admin, signed in to the second process."""
    base_url = f"http://{addresses[1]}"
    with httpx2.Client(base_url=base_url, trust_env=False, timeout=TIMEOUT_SECONDS) as client:
        yield ApiUser(client, admin.email)


@pytest.fixture
def open_socket(addresses):
    with ExitStack() as sockets:

        def send_first_message(message):
            socket = sockets.enter_context(connect(f"ws://{addresses[0]}/live", proxy=None))
            socket.send(message)
            return socket

        yield send_first_message


@pytest.fixture
def socket(open_socket, technician, remote_admin):
    """The technician's socket, after the signal that follows its connection."""
    socket = open_socket(json.dumps({"accessToken": technician.tokens["accessToken"]}))
    assert socket.recv(TIMEOUT_SECONDS) == "changed"
    return socket


def receive_close_code(socket):
    with suppress(ConnectionClosed):
        while True:
            socket.recv(TIMEOUT_SECONDS)
    return socket.close_code


def test_write_in_another_process_is_signalled(socket, remote_admin):
    get_body(remote_admin.post("/departments", {"name": "Heating"}))

    assert socket.recv(TIMEOUT_SECONDS) == "changed"


def test_write_of_another_company_signals_nothing(socket, other_workspace):
    other_workspace.create_building()

    with pytest.raises(TimeoutError):
        socket.recv(SILENCE_SECONDS)


def test_company_id_in_the_first_message_is_ignored(open_socket, technician, other_workspace):
    message = {
        "accessToken": technician.tokens["accessToken"],
        "companyId": other_workspace.company_id,
    }
    socket = open_socket(json.dumps(message))
    socket.recv(TIMEOUT_SECONDS)

    other_workspace.create_building()

    with pytest.raises(TimeoutError):
        socket.recv(SILENCE_SECONDS)


def test_signal_to_a_client_names_no_record(open_socket, workspace, property_manager):
    socket = open_socket(json.dumps({"accessToken": property_manager.tokens["accessToken"]}))
    socket.recv(TIMEOUT_SECONDS)

    workspace.create_building()

    assert socket.recv(TIMEOUT_SECONDS) == "changed"


def test_refused_write_signals_nothing(socket, remote_admin, technician):
    assert remote_admin.patch(f"/users/{technician.id}", {"version": 9}).status_code == 409

    with pytest.raises(TimeoutError):
        socket.recv(SILENCE_SECONDS)


def test_signals_resume_after_the_database_ends_every_connection(engine, socket, remote_admin):
    with engine.begin() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = user"
                " AND datname = current_database() AND pid <> pg_backend_pid()"
            )
        )
    engine.dispose()
    # This signal covers the writes that the listener may have missed.
    assert socket.recv(TIMEOUT_SECONDS) == "changed"

    get_body(remote_admin.post("/departments", {"name": "Heating"}))

    assert socket.recv(TIMEOUT_SECONDS) == "changed"


def test_disabling_the_user_closes_the_socket(socket, remote_admin, technician):
    get_body(remote_admin.patch(f"/users/{technician.id}", {"version": 1, "active": False}))

    assert receive_close_code(socket) == CLOSE_UNAUTHENTICATED


def test_socket_closes_when_its_token_expires(monkeypatch, open_socket, technician):
    monkeypatch.setattr(AccessClaims, "lifetime", timedelta(seconds=3))
    technician.log_in()

    socket = open_socket(json.dumps({"accessToken": technician.tokens["accessToken"]}))

    assert socket.recv(TIMEOUT_SECONDS) == "changed"
    assert receive_close_code(socket) == CLOSE_UNAUTHENTICATED


def test_refresh_token_is_refused(open_socket, technician):
    socket = open_socket(json.dumps({"accessToken": technician.tokens["refreshToken"]}))

    assert receive_close_code(socket) == CLOSE_UNAUTHENTICATED


@pytest.mark.parametrize("message", ["hello", "{}", b"binary"])
def test_malformed_first_message_closes_the_socket(open_socket, message):
    assert receive_close_code(open_socket(message)) == 1008
