import pytest

from tests.support.api import get_body
from tests.support.cache import download_records

METER = {
    "equipmentKind": "waterMeter",
    "text": "Total",
    "needsReading": True,
    "unit": "m3",
    "cumulative": True,
}


@pytest.fixture
def starter_items(admin):
    templates = download_records(admin)["templates"].values()
    return {item["text"]: item for template in templates for item in template["items"]}


def create_items(user, *items):
    return get_body(user.post("/templates", {"name": "Round", "items": items}))["items"]


def test_starter_items_have_ranges_and_cumulative_flags(starter_items):
    assert {text for text, item in starter_items.items() if item["cumulative"]} == {
        "Reading",
        "Heat meter",
    }
    assert starter_items["Hot water"]["expectedMin"] == "50"


def test_item_with_the_same_wording_takes_the_existing_id(admin, starter_items):
    [item] = create_items(admin, {"equipmentKind": "waterMeter", "text": "seals  INTACT"})

    assert item["id"] == starter_items["Seals intact"]["id"]


def test_water_meter_register_takes_the_existing_id_under_any_wording(admin, starter_items):
    assert create_items(admin, METER)[0]["id"] == starter_items["Reading"]["id"]


def test_second_meter_of_a_heating_unit_gets_a_new_id(admin, starter_items):
    [item] = create_items(admin, METER | {"equipmentKind": "heatingUnit", "unit": "MWh"})

    assert item["id"] != starter_items["Heat meter"]["id"]


def test_equal_items_of_one_template_get_different_ids(admin):
    first, second = create_items(admin, METER, METER)

    assert first["id"] != second["id"]


def test_maximum_below_the_minimum_is_refused(admin):
    items = [METER | {"expectedMin": "5", "expectedMax": "4"}]

    response = admin.post("/templates", {"name": "Round", "items": items})

    assert response.json()["fields"] == {"items.0.expectedMax": "too_small"}
