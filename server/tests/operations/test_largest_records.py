from uuid import uuid4

from plantroom import limits
from tests.support.api import get_body
from tests.support.visits import create_answer, submit_visit


def test_template_with_the_most_items_is_accepted(admin):
    item = {
        "text": "x" * limits.MAX_ITEM_TEXT_LENGTH,
        "equipmentKind": "waterMeter",
        "needsReading": False,
    }
    body = {"name": "Annual inspection", "items": [item] * limits.MAX_TEMPLATE_ITEMS}

    assert len(get_body(admin.post("/templates", body))["items"]) == limits.MAX_TEMPLATE_ITEMS


def test_visit_with_the_most_answers_is_accepted(technician, building, job):
    answers = [
        create_answer(building, itemId=str(uuid4())) for _ in range(limits.MAX_VISIT_ANSWERS)
    ]

    act = submit_visit(technician, job, answers=answers)

    visit = get_body(technician.get(f"/visits/{act['visitId']}"))
    assert len(visit["answers"]) == limits.MAX_VISIT_ANSWERS
