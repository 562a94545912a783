"""What a client may read of a building that is linked to them."""

import pytest

from tests.support.api import get_body, get_error
from tests.support.visits import submit_visit, upload_photo


@pytest.fixture(autouse=True)
def _link_client(workspace, property_manager, building):
    workspace.update_building(building, managerUserIds=[property_manager.id], notes="Code 1234")


@pytest.fixture
def photo(technician):
    return upload_photo(technician)


@pytest.fixture
def act(technician, job, photo):
    return submit_visit(technician, job, photos=[photo])


RECORD_PATHS = ["/visits/{visitId}", "/media/{pdfRemoteKey}", "/media/{remoteKey}"]


@pytest.mark.parametrize("path", RECORD_PATHS)
def test_rejected_act_is_not_found(workspace, property_manager, act, photo, path):
    workspace.decide_act(act, "reject", "No reading")

    assert get_error(property_manager.get(path.format(**act, **photo))) == (404, "not_found")


@pytest.mark.parametrize("path", RECORD_PATHS)
def test_approved_act_is_not_found_after_unlinking(
    workspace, property_manager, building, act, photo, path
):
    workspace.decide_act(act, "approve")
    url = path.format(**act, **photo)
    assert property_manager.get(url).status_code == 200

    workspace.update_building(building, managerUserIds=[])

    assert get_error(property_manager.get(url)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/acts", "/buildings/{id}/history"])
def test_undecided_act_is_not_listed(property_manager, building, act, path):
    assert get_body(property_manager.get(path.format(**building)))["items"] == []


def test_job_in_rework_has_no_rejection_reason(workspace, property_manager, job, act):
    workspace.decide_act(act, "reject", "No reading")

    assert "No reading" not in str(get_body(property_manager.get(f"/jobs/{job['id']}")))


def test_building_has_no_internal_notes(property_manager, building):
    assert "notes" not in get_body(property_manager.get(f"/buildings/{building['id']}"))
