import pytest

from tests.support.api import get_body, get_error, get_ids
from tests.support.cache import create_synced_cache
from tests.support.visits import create_answer, submit_visit

PUMP = {"kind": "pump", "label": "P-1"}


def update_building(user, building, **fields):
    return user.patch(f"/buildings/{building['id']}", {"version": 1} | fields)


def get_building(user, building):
    return get_body(user.get(f"/buildings/{building['id']}"))


@pytest.mark.parametrize("field", ["name", "address"])
def test_blank_field_is_refused(admin, field):
    response = admin.post("/buildings", {"name": "Birch", "address": "31 Mill Road", field: " "})

    assert (response.status_code, response.json()["fields"]) == (422, {field: "required"})


def test_technician_reads_an_unlinked_building(technician, building):
    assert get_building(technician, building) == building


def test_edit_keeps_the_omitted_lists(workspace, admin, technician):
    building = workspace.create_building(technicianUserIds=[technician.id])

    response = update_building(admin, building, notes="Door B")

    assert get_body(response) == building | {"notes": "Door B", "version": 2}


def test_edit_after_an_equipment_change_is_stale(admin, building):
    get_body(update_building(admin, building, equipment=[PUMP]))

    assert get_error(update_building(admin, building, name="Elm")) == (409, "version_conflict")


def test_saving_the_same_equipment_keeps_the_version(admin, building):
    assert get_body(update_building(admin, building, equipment=building["equipment"])) == building


def test_approved_visit_does_not_make_an_edit_stale(workspace, admin, technician, building, job):
    act = submit_visit(technician, job, answers=[create_answer(building)])
    workspace.decide_act(act, "approve")

    assert get_body(update_building(admin, building, name="Elm"))["name"] == "Elm"


def test_moved_equipment_keeps_its_id(admin, building):
    response = update_building(admin, building, equipment=[PUMP, *building["equipment"]])

    assert get_ids(get_body(response)["equipment"])[1:] == get_ids(building["equipment"])


def test_equipment_left_out_is_removed(admin, building):
    assert get_body(update_building(admin, building, equipment=[]))["equipment"] == []


def test_renamed_equipment_reaches_a_synced_phone(admin, technician, building):
    cache = create_synced_cache(technician)
    equipment = [building["equipment"][0] | {"label": "Cold water"}]

    get_body(update_building(admin, building, equipment=equipment))

    assert cache.fetch_all_pages()["buildings"][building["id"]]["equipment"] == equipment


def test_equipment_of_another_building_is_refused(workspace, admin, building):
    response = update_building(admin, building, equipment=workspace.create_building()["equipment"])

    assert response.json()["fields"] == {"equipment.0.id": "not_found"}


def test_new_building_cannot_take_existing_equipment(admin, building):
    body = {"name": "Elm", "address": "8 Station Road", "equipment": building["equipment"]}

    assert admin.post("/buildings", body).json()["fields"] == {"equipment.0.id": "not_found"}


def test_repeated_equipment_id_is_refused(admin, building):
    response = update_building(admin, building, equipment=building["equipment"] * 2)

    assert response.json()["fields"] == {"equipment": "duplicate"}


def test_repeated_user_id_is_linked_once(admin, technician, building):
    response = update_building(admin, building, technicianUserIds=[technician.id] * 2)

    assert get_body(response)["technicianUserIds"] == [technician.id]


def test_technician_link_gives_a_client_no_access(admin, property_manager, building):
    update_building(admin, building, technicianUserIds=[property_manager.id])

    assert get_error(property_manager.get(f"/buildings/{building['id']}")) == (404, "not_found")


def test_archiving_reaches_a_synced_phone(admin, technician, building):
    cache = create_synced_cache(technician)

    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    assert cache.fetch_all_pages()["buildings"][building["id"]]["archived"] is True


def test_archived_building_gets_no_new_job(admin, building):
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    response = admin.post("/jobs", {"title": "Check", "buildingId": building["id"]})

    assert get_error(response) == (409, "building_archived")


def test_archived_building_keeps_its_history(admin, technician, building, job):
    act = submit_visit(technician, job)

    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    page = get_body(technician.get(f"/buildings/{building['id']}/history"))
    assert get_ids(page["items"]) == [act["id"]]


def test_restore_returns_the_building_as_it_was(admin, building):
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    assert get_body(admin.post(f"/buildings/{building['id']}/restore")) == building
