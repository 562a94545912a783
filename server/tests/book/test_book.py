import pytest

from plantroom import limits
from tests.support.api import get_body, get_error
from tests.support.visits import submit_visit


@pytest.fixture
def book_path(building):
    return f"/buildings/{building['id']}/book"


def test_manual_entry_names_its_author(manager, technician, book_path):
    get_body(manager.post(book_path, {"date": "2026-08-31", "text": "New lock"}))

    [entry] = get_body(technician.get(book_path))["items"]

    assert (entry["date"], entry["text"], entry["authorId"]) == (
        "2026-08-31",
        "New lock",
        manager.id,
    )


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [("text", "  ", "required"), ("date", "2027-02-30", "invalid")],
)
def test_invalid_entry_is_refused(admin, book_path, field, value, expected_code):
    response = admin.post(book_path, {"date": "2026-08-31", "text": "New lock", field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


def test_pages_list_entries_by_date_and_then_newest_first(admin, book_path):
    for day, text in [("02", "second"), ("01", "first"), ("02", "third")]:
        get_body(admin.post(book_path, {"date": f"2026-08-{day}", "text": text}))

    pages = [get_body(admin.get(book_path, limit=1))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_body(admin.get(book_path, limit=1, cursor=cursor)))

    assert [page["items"][0]["text"] for page in pages] == ["third", "second", "first"]


def test_book_omits_the_entries_of_another_building(workspace, admin, book_path):
    other_path = f"/buildings/{workspace.create_building()['id']}/book"
    get_body(admin.post(other_path, {"date": "2026-08-31", "text": "New lock"}))

    assert get_body(admin.get(book_path))["items"] == []


def test_rejected_act_writes_no_entry(workspace, admin, technician, job, book_path):
    workspace.decide_act(submit_visit(technician, job), "reject", "No photos")

    assert get_body(admin.get(book_path))["items"] == []


def test_page_size_over_the_limit_is_refused(admin, book_path):
    response = admin.get(book_path, limit=limits.MAX_PAGE_SIZE + 1)

    assert get_error(response) == (422, "validation_failed")
