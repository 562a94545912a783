import pytest

from tests.support.api import get_body, get_error
from tests.support.cache import download_records, get_notice_kinds
from tests.support.visits import upload_photo


@pytest.fixture
def building(workspace, property_manager):
    return workspace.create_building(managerUserIds=[property_manager.id])


def post_request(user, building, **fields):
    body = {"buildingId": building["id"], "title": "No hot water", "description": "Since Monday"}
    return user.post("/client-requests", body | fields)


def test_request_reaches_managers_as_a_draft(manager, property_manager, building):
    request = get_body(post_request(property_manager, building))

    job = download_records(manager)["jobs"][request["id"]]
    assert (job["type"], job["status"], job["reporterId"]) == (
        "request",
        "draft",
        property_manager.id,
    )
    assert get_notice_kinds(manager) == ["requestReported"]


def test_manager_can_open_the_photo(manager, property_manager, building):
    photo = upload_photo(property_manager)

    request = get_body(post_request(property_manager, building, photos=[photo]))

    assert request["photos"] == [photo]
    assert manager.get(f"/media/{photo['remoteKey']}").status_code == 200


def test_client_cannot_plan_the_request(property_manager, technician, building):
    fields = {"assigneeId": technician.id, "season": "summer"}

    request = get_body(post_request(property_manager, building, **fields))

    assert (request["assigneeId"], request["season"]) == (None, None)


def test_photo_of_another_user_stores_nothing(manager, property_manager, building):
    response = post_request(property_manager, building, photos=[upload_photo(manager)])

    assert get_error(response) == (422, "media_missing")
    assert download_records(manager)["jobs"] == {}


def test_building_must_be_the_client_s_own(workspace, other_workspace, property_manager):
    for company in (workspace, other_workspace):
        assert post_request(property_manager, company.create_building()).status_code == 404


def test_archived_building_takes_no_request(workspace, property_manager, building):
    get_body(workspace.admin.post(f"/buildings/{building['id']}/archive"))

    assert get_error(post_request(property_manager, building)) == (409, "building_archived")


def test_staff_cannot_report_as_a_client(manager, technician, building):
    for user in (manager, technician):
        assert post_request(user, building).status_code == 403
