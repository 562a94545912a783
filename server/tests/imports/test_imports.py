from io import BytesIO

import pytest
from openpyxl import load_workbook

from plantroom import limits
from tests.support.api import get_body, get_error, run_concurrently
from tests.support.imports import create_csv, read_buildings, save_workbook, send_import
from tests.support.queries import count_queries

FILE = create_csv("Oak,1 High St,Key,Water meter,Main,007123", "Oak,1 High St,,Pump,P-1,")
LITHUANIAN_FILE = create_csv("Žalgirio namas,Ąžuolų g. 5,Raktas pas budėtoją", encoding="cp1257")
# The name and address of the `building` fixture
EXISTING = 'põhja 12,"Põhja puiestee 12, Tallinn"'


def list_buildings(user, **params):
    return get_body(user.get("/sync", **params))["changes"].get("buildings", [])


def list_units(building):
    return [(unit["kind"], unit["label"], unit["serial"]) for unit in building["equipment"]]


def test_import_creates_a_building_with_its_equipment(manager):
    get_body(send_import(manager, FILE))

    [building] = list_buildings(manager)
    assert (building["name"], building["address"], building["notes"]) == ("Oak", "1 High St", "Key")
    assert list_units(building) == [("waterMeter", "Main", "007123"), ("pump", "P-1", None)]


@pytest.mark.parametrize("options", [{"dryRun": "true"}, {"data": {"dryRun": "true"}}])
def test_dry_run_saves_nothing(admin, options):
    preview = get_body(send_import(admin, FILE, **options))

    assert preview["buildingCounts"] == {"created": 1, "updated": 0, "unchanged": 0}
    assert list_buildings(admin) == []


def test_preview_equals_the_result(admin, building):
    content = FILE + f"\n{EXISTING},Dog,Valve,V-1".encode()

    preview = get_body(send_import(admin, content, dryRun=True))

    assert [change["action"] for change in preview["buildings"]] == ["update", "create"]
    assert get_body(send_import(admin, content)) == preview | {"dryRun": False}


def test_same_file_twice_changes_nothing(admin):
    get_body(send_import(admin, FILE))
    cursor = get_body(admin.get("/sync"))["cursor"]

    result = get_body(send_import(admin, FILE))

    assert result["equipmentCounts"] == {"created": 0, "updated": 0, "unchanged": 2}
    assert list_buildings(admin, since=cursor) == []


def test_concurrent_imports_create_one_building(admin):
    responses = run_concurrently(*[lambda: send_import(admin, FILE)] * 3)

    assert sorted(get_body(item)["buildingCounts"]["created"] for item in responses) == [0, 0, 1]


def test_one_error_refuses_the_whole_file(admin):
    response = send_import(admin, FILE + b"\nElm,")

    assert get_error(response) == (422, "import_rows_invalid")
    assert response.json()["fields"] == {"rows.4.address": "required"}
    assert list_buildings(admin) == []


def test_update_keeps_equipment_and_notes_and_reaches_sync(workspace, admin):
    building = workspace.create_building(notes="Key")
    cursor = get_body(admin.get("/sync"))["cursor"]

    get_body(send_import(admin, create_csv(f"{EXISTING},,Pump,P-1")))

    [updated] = list_buildings(admin, since=cursor)
    assert list_units(updated) == [*list_units(building), ("pump", "P-1", None)]
    assert (updated["name"], updated["notes"], updated["version"]) == ("Põhja 12", "Key", 2)


def test_renamed_unit_keeps_its_id(admin, building):
    get_body(send_import(admin, create_csv(f"{EXISTING},,Water meter,Cold,007123")))

    assert list_buildings(admin)[0]["equipment"] == [building["equipment"][0] | {"label": "Cold"}]


def test_preview_shows_the_notes_that_are_replaced(workspace, admin):
    workspace.create_building(notes="Key")

    [change] = get_body(send_import(admin, create_csv(f"{EXISTING},Dog"), dryRun=True))["buildings"]

    assert (change["notes"], change["replacedNotes"]) == ("Dog", "Key")


def test_archived_building_is_updated_and_stays_archived(admin, building):
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    get_body(send_import(admin, create_csv(f"{EXISTING},Dog")))

    assert [(item["archived"], item["notes"]) for item in list_buildings(admin)] == [(True, "Dog")]


def test_row_that_matches_two_buildings_refuses_the_whole_file(workspace, admin, building):
    workspace.create_building()

    response = send_import(admin, FILE + f"\n{EXISTING}".encode())

    assert "rows.4: ambiguous_building" in response.json()["message"]
    assert len(list_buildings(admin)) == 2


def test_equipment_limit_includes_stored_units(admin, building):
    lines = [f"{EXISTING},,Pump,P-{index}" for index in range(limits.MAX_BUILDING_EQUIPMENT)]

    assert send_import(admin, create_csv(*lines)).json()["fields"] == {"rows.2": "too_many_items"}


def test_another_company_has_no_match(other_workspace, admin, building):
    result = get_body(send_import(other_workspace.admin, create_csv(f"{EXISTING},Dog")))

    assert result["buildingCounts"]["created"] == 1
    assert list_buildings(admin) == [building]


def test_legacy_encoding_is_not_imported_under_a_guess(admin):
    response = send_import(admin, LITHUANIAN_FILE)

    assert get_error(response) == (422, "import_encoding_required")
    assert "encoding query parameter" in response.json()["message"]


def test_preview_shows_a_sample_in_each_legacy_encoding(admin):
    preview = get_body(send_import(admin, LITHUANIAN_FILE, dryRun=True))

    samples = {option["encoding"]: option["sample"] for option in preview["encodingOptions"]}
    assert samples["cp1257"] == "Žalgirio, Ąžuolų, budėtoją"
    assert preview["buildings"][0]["name"].split()[0] in samples[preview["encoding"]]


@pytest.mark.parametrize("encoding", ["cp1257", "Windows-1257"])
def test_chosen_encoding_decodes_the_file(admin, encoding):
    get_body(send_import(admin, LITHUANIAN_FILE, encoding=encoding))

    assert list_buildings(admin)[0]["address"] == "Ąžuolų g. 5"


@pytest.mark.parametrize("encoding", ["utf-8", "rot13", "unknown", "a\0"])
def test_unusable_encoding_is_refused(admin, encoding):
    response = send_import(admin, LITHUANIAN_FILE, encoding=encoding)

    assert (response.status_code, response.json()["fields"]) == (422, {"encoding": "invalid"})


def test_dry_run_is_not_replayed_for_the_import(admin):
    get_body(send_import(admin, FILE, idempotency_key="key", dryRun=True))

    response = send_import(admin, FILE, idempotency_key="key")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_preview_lists_are_bounded(admin):
    lines = [line for index in range(300) for line in (f"Oak {index},1 High St", "Elm")]

    preview = get_body(send_import(admin, create_csv(*lines), dryRun=True))

    assert (preview["errorCount"], preview["buildingCounts"]["created"]) == (300, 300)
    assert len(preview["errors"]) == len(preview["buildings"]) == limits.IMPORT_PREVIEW_ITEMS


def test_query_count_does_not_grow_with_the_rows(client, admin):
    large_file = create_csv(*(f"Elm {index},1 High St,,Pump,P-1" for index in range(1_500)))

    small_count = count_queries(client, lambda: get_body(send_import(admin, FILE)))

    assert count_queries(client, lambda: get_body(send_import(admin, large_file))) == small_count


@pytest.mark.parametrize("language", ["en", "es", "fr"])
def test_filled_template_is_readable(admin, language):
    response = admin.get("/imports/buildings/template", language=language)
    workbook = load_workbook(BytesIO(response.content))
    workbook.active.append(["Oak", "1 High St", "Key", "Pump", "P-1", "007123"])

    assert read_buildings(save_workbook(workbook)) == [
        ("Oak", "1 High St", "Key", [("pump", "P-1", "007123")])
    ]
