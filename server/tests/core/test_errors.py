import pytest

from plantroom import limits
from plantroom.errors import STATUS_BY_CODE, ErrorCode
from tests.support.api import get_error


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_unknown_path_gives_an_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_gives_an_error_body(client):
    assert get_error(client.put("/jobs")) == (405, "method_not_allowed")


def test_oversized_body_gives_an_error_body(admin):
    response = admin.post("/departments", {"name": "x" * limits.MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "payload_too_large")


def test_damaged_page_cursor_is_refused(admin):
    assert get_error(admin.get("/acts", cursor="damaged")) == (422, "invalid_cursor")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "  ", "required"),
        ("title", None, "required"),
        ("title", "a\0b", "invalid"),
        ("title", "x" * (limits.MAX_TITLE_LENGTH + 1), "too_long"),
        ("agreedTime", "0001-01-01T00:00:00+14:00", "date_out_of_range"),
        ("agreedTime", "2027-07-05T09:00:00", "invalid"),
    ],
)
def test_bad_value_is_reported_at_its_field(admin, job, field, value, expected_code):
    response = admin.patch(f"/jobs/{job['id']}", {"version": 1, field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})
