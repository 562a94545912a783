import errno
import json
import logging
from uuid import uuid4

import pytest

from plantroom.operations.logs import create_log_formatter

PERSONAL_TEXT = "mari@example.com"


@pytest.fixture
def log(caplog, monkeypatch):
    caplog.set_level(logging.INFO, logger="plantroom")
    monkeypatch.setattr(caplog.handler, "formatter", create_log_formatter())
    return caplog


def test_exception_argument_is_logged_by_type_and_errno(log):
    logging.getLogger("plantroom.mail").warning("failed: %s", OSError(errno.ENOSPC, PERSONAL_TEXT))

    assert json.loads(log.text)["event"] == "failed: builtins.OSError No space left on device"


def test_exception_is_logged_with_its_stack_and_cause_but_no_message(log):
    try:
        raise ValueError(PERSONAL_TEXT) from KeyError(PERSONAL_TEXT)
    except ValueError:
        logging.getLogger("plantroom.mail").exception("failed")

    event = json.loads(log.text)
    assert event["exception"] == "builtins.ValueError <- builtins.KeyError"
    assert __file__ in event["stack"][0]
    assert PERSONAL_TEXT not in log.text


def test_arguments_of_a_library_are_left_out(log):
    logging.getLogger("celery").error(
        "Task raised %s", PERSONAL_TEXT, extra={"data": PERSONAL_TEXT}
    )

    assert json.loads(log.text)["event"] == "Task raised %s"
    assert PERSONAL_TEXT not in log.text


def test_request_is_logged_by_route_user_and_error_code(admin, log):
    response = admin.get(f"/jobs/{uuid4()}")

    event = json.loads(log.text.splitlines()[-1])
    assert event["request_id"] == response.headers["X-Request-ID"]
    assert (event["route"], event["user_id"], event["error_code"]) == (
        "/jobs/{id}",
        admin.id,
        "not_found",
    )


def test_request_id_of_a_proxy_is_kept(client):
    request_id = uuid4().hex

    response = client.get("/health/live", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_request_id_that_holds_text_is_replaced(client):
    response = client.get("/health/live", headers={"X-Request-ID": PERSONAL_TEXT})

    assert response.headers["X-Request-ID"] != PERSONAL_TEXT
