from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.api import get_body, get_error
from tests.support.files import create_image, create_pdf
from tests.support.visits import submit_visit, upload_photo


@pytest.fixture
def key():
    return f"{uuid4()}.jpg"


def download_visit_photo(manager, technician, job, content):
    photo = upload_photo(technician, content)
    submit_visit(technician, job, photos=[photo])
    return manager.get(f"/media/{photo['remoteKey']}").content


def test_photo_without_metadata_is_stored_unchanged(manager, technician, job):
    content = create_image()

    assert download_visit_photo(manager, technician, job, content) == content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_with_exif_is_stored_upright_without_it(manager, technician, job, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = create_image(image_format, size=(64, 48), exif=exif)

    image = Image.open(BytesIO(download_visit_photo(manager, technician, job, content)))

    assert (image.size, dict(image.getexif())) == ((48, 64), {})


def test_replayed_upload_succeeds(technician, key):
    get_body(technician.upload(create_image(), key))

    assert get_body(technician.upload(create_image(), key)) == {"remoteKey": key}


def test_same_key_with_different_bytes_is_refused(technician, key):
    get_body(technician.upload(create_image(color="red"), key))

    response = technician.upload(create_image(color="blue"), key)

    assert get_error(response) == (409, "media_content_differs")


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "media_empty", id="empty"),
        pytest.param(b"<html></html>", "media_unsupported", id="html"),
        pytest.param(create_image()[:-20], "media_unsupported", id="truncated"),
        pytest.param(create_pdf(), "media_unsupported", id="pdf"),
    ],
)
def test_content_that_is_not_a_jpeg_is_refused(technician, key, content, expected_code):
    assert get_error(technician.upload(content, key)) == (422, expected_code)


def test_file_that_no_record_refers_to_is_not_found(technician):
    remote_key = upload_photo(technician)["remoteKey"]

    assert get_error(technician.get(f"/media/{remote_key}")) == (404, "not_found")


def test_client_reads_a_pdf_only_after_approval(
    workspace, property_manager, technician, building, job
):
    workspace.update_building(building, managerUserIds=[property_manager.id])
    act = submit_visit(technician, job)
    path = f"/media/{act['pdfRemoteKey']}"

    status_before_approval = property_manager.get(path).status_code
    workspace.decide_act(act, "approve")

    assert (status_before_approval, property_manager.get(path).status_code) == (404, 200)


def test_visible_act_gives_no_access_to_the_photos_of_another(
    workspace, property_manager, technician, building, job
):
    workspace.update_building(building, managerUserIds=[property_manager.id])
    workspace.decide_act(
        submit_visit(technician, job, photos=[upload_photo(technician)]), "approve"
    )
    photo = upload_photo(technician)
    submit_visit(technician, workspace.create_job(assigneeId=technician.id), photos=[photo])

    assert get_error(property_manager.get(f"/media/{photo['remoteKey']}")) == (404, "not_found")
