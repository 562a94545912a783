import pytest

from tests.support.api import get_body
from tests.support.visits import create_answer, create_visit_body, submit_visit


@pytest.mark.parametrize(
    ("reading", "expected_reading"),
    [
        ("0", "0"),
        ("-0", "0"),
        ("12.50", "12.5"),
        ("1000", "1000"),
        ("1e3", "1000"),
        ("0.000001", "0.000001"),
        ("999999999999.999999", "999999999999.999999"),
    ],
)
def test_reading_is_stored_exactly(technician, building, job, reading, expected_reading):
    act = submit_visit(technician, job, answers=[create_answer(building, reading=reading)])

    [answer] = get_body(technician.get(f"/visits/{act['visitId']}"))["answers"]

    assert answer["reading"] == expected_reading


@pytest.mark.parametrize(
    ("reading", "expected_code"),
    [
        ("-1", "too_small"),
        ("1000000000000", "too_large"),
        ("1e999999999", "too_large"),
        ("0.0000001", "too_many_decimals"),
        ("1e-999999999", "too_many_decimals"),
        ("", "invalid"),
        ("12abc", "invalid"),
        ("1,2,3", "invalid"),
        ("NaN", "invalid"),
        ("Infinity", "invalid"),
    ],
)
def test_invalid_reading_is_refused(technician, building, job, reading, expected_code):
    body = create_visit_body(technician, job, answers=[create_answer(building, reading=reading)])

    response = technician.post("/visits", body)

    assert response.json().get("fields") == {"answers.0.reading": expected_code}


@pytest.mark.parametrize(
    ("quantity", "expected_code"),
    [
        ("0", "too_small"),
        ("-1", "too_small"),
        ("1.2345", "too_many_decimals"),
        ("1e-999999999", "too_many_decimals"),
    ],
)
def test_invalid_quantity_is_refused(technician, job, quantity, expected_code):
    material = {"name": "Glycol", "quantity": quantity, "unit": "l"}

    response = technician.post("/visits", create_visit_body(technician, job, materials=[material]))

    assert response.json().get("fields") == {"materials.0.quantity": expected_code}


def test_reading_of_an_inapplicable_item_is_not_the_last_reading(
    workspace, technician, building, job
):
    act = submit_visit(technician, job, answers=[create_answer(building, result="na")])
    workspace.decide_act(act, "approve")

    [unit] = get_body(technician.get(f"/buildings/{building['id']}"))["equipment"]

    assert unit["lastReadings"] == {}
