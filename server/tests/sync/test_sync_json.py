"""PostgreSQL writes most of a sync page, so no response model checks it on its way out."""

import pytest

from plantroom.sync.schemas import SyncPage
from tests.support.api import get_body
from tests.support.quotes import post_quote
from tests.support.schedule import create_shift
from tests.support.visits import READING_ITEM_ID, create_answer, submit_visit, upload_photo

WARNING = {"kind": "highUse", "actual": "12.50", "expected": "3"}


@pytest.fixture
def _populate_company(workspace, admin, manager, technician, property_manager):
    building = workspace.create_building(managerUserIds=[property_manager.id])
    for decision, closed_at, reading in [
        ("approve", "2026-05-05T07:00:00Z", "4000.50"),
        ("approve", "2026-07-05T07:00:00.120000Z", "4200"),
        ("reject", "2026-07-06T07:00:00Z", "4300"),
    ]:
        answer = create_answer(
            building, reading=reading, cumulative=True, result="fault", warnings=[WARNING]
        )
        act = submit_visit(
            technician,
            workspace.create_job(buildingId=building["id"], assigneeId=technician.id),
            closedAt=closed_at,
            answers=[answer],
            materials=[{"name": "Gasket", "quantity": "2.500", "unit": "pcs"}],
            photos=[upload_photo(technician)],
        )
        workspace.decide_act(act, decision, "Read the meter again.")

    replacement = {"itemId": READING_ITEM_ID, "replacedAt": "2026-01-01T00:00:00Z"}
    unit_id = building["equipment"][0]["id"]
    get_body(admin.post(f"/equipment/{unit_id}/meter-replacements", replacement))
    get_body(post_quote(admin, workspace.create_job(buildingId=building["id"], agreedTime=None)))
    create_shift(admin, technician)


@pytest.mark.usefixtures("_populate_company")
@pytest.mark.parametrize("user_fixture", ["manager", "technician", "property_manager"])
def test_page_equals_what_its_response_model_would_write(request, user_fixture):
    page = get_body(request.getfixturevalue(user_fixture).get("/sync"))

    assert page == SyncPage.model_validate(page).model_dump(mode="json", by_alias=True)
