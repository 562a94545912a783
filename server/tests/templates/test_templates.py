from uuid import uuid4

import pytest

from plantroom import limits
from tests.support.api import get_body, get_error, get_ids
from tests.support.cache import create_synced_cache, download_records
from tests.support.visits import create_answer, submit_visit

ITEM = {"equipmentKind": "pump", "text": "No leaks"}


@pytest.fixture
def template(admin):
    return get_body(admin.post("/templates", {"name": "Pumps", "items": [ITEM]}))


def update_template(user, template, **fields):
    return user.patch(f"/templates/{template['id']}", {"version": 1} | fields)


def test_new_template_reaches_a_technician(technician, template):
    assert download_records(technician)["templates"][template["id"]] == template


@pytest.mark.parametrize(
    ("items", "expected_fields"),
    [
        pytest.param([], {"items": "required"}, id="empty"),
        pytest.param(
            [ITEM] * (limits.MAX_TEMPLATE_ITEMS + 1), {"items": "too_many_items"}, id="too many"
        ),
        pytest.param([ITEM | {"id": str(uuid4())}] * 2, {"items": "duplicate"}, id="repeated ID"),
        pytest.param([ITEM | {"needsReading": True}], {"items.0.unit": "required"}, id="no unit"),
    ],
)
def test_invalid_items_are_refused(admin, items, expected_fields):
    response = admin.post("/templates", {"name": "Pumps", "items": items})

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


def test_item_without_a_reading_has_no_unit(admin, template):
    response = update_template(admin, template, items=[ITEM | {"unit": "kPa"}])

    assert get_body(response)["items"][0]["unit"] is None


def test_edit_keeps_the_id_of_a_moved_item(admin, template):
    response = update_template(admin, template, items=[ITEM, *template["items"]])

    assert get_ids(get_body(response)["items"])[1:] == get_ids(template["items"])


def test_saving_the_same_items_keeps_the_version(admin, template):
    assert get_body(update_template(admin, template, items=template["items"])) == template


def test_stale_edit_is_refused(admin, template):
    get_body(update_template(admin, template, name="Boosters"))

    assert get_error(update_template(admin, template, name="Fans")) == (409, "version_conflict")


def test_visit_keeps_an_item_that_was_removed_meanwhile(
    workspace, admin, technician, building, job, template
):
    workspace.update_job(job, checklistTemplateId=template["id"])
    answer = create_answer(building, itemId=template["items"][0]["id"])
    get_body(update_template(admin, template, items=[ITEM | {"text": "Runs quietly"}]))

    act = submit_visit(technician, job, answers=[answer])

    assert get_body(admin.get(f"/visits/{act['visitId']}"))["answers"] == [answer]


def test_deleted_template_leaves_the_cache(admin, technician, template):
    cache = create_synced_cache(technician)

    get_body(admin.delete(f"/templates/{template['id']}"))

    assert template["id"] not in cache.fetch_all_pages()["templates"]


def test_template_of_an_open_job_cannot_be_deleted(workspace, admin, template):
    workspace.create_job(checklistTemplateId=template["id"])

    assert get_error(admin.delete(f"/templates/{template['id']}")) == (409, "template_in_use")


def test_template_of_a_closed_job_can_be_deleted(workspace, admin, template):
    job = workspace.create_job(checklistTemplateId=template["id"])
    get_body(admin.post(f"/jobs/{job['id']}/cancel"))

    assert get_body(admin.delete(f"/templates/{template['id']}")) == {"ok": True}


def test_deleted_template_cannot_be_given_to_a_job(admin, job, template):
    get_body(admin.delete(f"/templates/{template['id']}"))

    response = admin.patch(
        f"/jobs/{job['id']}", {"version": 1, "checklistTemplateId": template["id"]}
    )

    assert response.json()["fields"] == {"checklistTemplateId": "not_found"}
