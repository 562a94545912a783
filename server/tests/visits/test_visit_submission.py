import pytest

from tests.support.api import get_body, get_error, run_concurrently
from tests.support.cache import download_records, get_notice_kinds
from tests.support.files import create_image, encode_png_data_uri
from tests.support.visits import create_answer, create_visit_body, submit_visit, upload_photo


def test_assigned_job_reaches_the_technician(technician, job):
    assert download_records(technician)["jobs"] == {job["id"]: job}


def test_start_puts_the_job_in_progress(technician, job):
    assert get_body(technician.post(f"/jobs/{job['id']}/start"))["status"] == "inProgress"


def test_visit_submits_a_job_that_was_never_started(technician, job):
    receipt = get_body(technician.post("/visits", create_visit_body(technician, job)))

    assert receipt["job"]["status"] == "submitted"


def test_manager_reads_the_visit_as_it_was_sent(manager, technician, building, job):
    rows = {
        "answers": [create_answer(building, result="fault", comment="<b>Leak</b> & rust")],
        "materials": [{"name": "Gasket", "quantity": "2.5", "unit": "m"}],
        "photos": [upload_photo(technician), upload_photo(technician)],
    }
    act = submit_visit(technician, job, **rows)

    visit = get_body(manager.get(f"/visits/{act['visitId']}"))

    assert {name: visit[name] for name in rows} == rows


def test_act_number_combines_the_job_number_and_the_visit_id(technician, job):
    act = submit_visit(technician, job, id="7f3a0000-0000-4000-8000-000000000000")

    assert act["number"] == "1-7F3A"


def test_identical_concurrent_visits_create_one_act_and_notice(admin, technician, job):
    body = create_visit_body(technician, job)

    first, second = run_concurrently(*[lambda: get_body(technician.post("/visits", body))] * 2)

    assert first["act"] == second["act"]
    assert get_notice_kinds(admin) == ["actSubmitted"]


def test_same_visit_id_with_different_content_is_refused(technician, job):
    body = create_visit_body(technician, job)
    get_body(technician.post("/visits", body))

    response = technician.post("/visits", body | {"closedAt": "2026-07-05T08:00:00Z"})

    assert get_error(response) == (409, "visit_content_differs")


def test_missing_reading_is_reported_at_its_answer(technician, building, job):
    body = create_visit_body(technician, job, answers=[create_answer(building, reading=None)])

    assert technician.post("/visits", body).json()["fields"] == {"answers.0.reading": "required"}


def test_blank_signature_is_refused(technician, job):
    act = {"signaturePng": encode_png_data_uri(create_image("PNG", color="white"))}

    response = technician.post("/visits", create_visit_body(technician, job, act=act))

    assert response.json()["fields"] == {"act.signaturePng": "required"}


def test_photo_uploaded_by_someone_else_is_reported_missing(manager, technician, job):
    photo = upload_photo(manager)

    response = technician.post("/visits", create_visit_body(technician, job, photos=[photo]))

    assert get_error(response) == (422, "media_missing")
    assert list(response.json()["fields"]) == [photo["remoteKey"]]


def test_visit_may_refer_to_equipment_removed_meanwhile(workspace, technician, building, job):
    workspace.update_building(building, equipment=[])

    act = submit_visit(technician, job, answers=[create_answer(building)])

    assert act["status"] == "submitted"


def test_visit_of_a_reassigned_job_flags_a_conflict(workspace, manager, technician, job):
    workspace.update_job(job, assigneeId=manager.id)

    submit_visit(technician, job)

    job = get_body(manager.get(f"/jobs/{job['id']}"))
    assert (job["status"], job["conflictReason"]) == ("scheduled", "reassigned")


@pytest.mark.parametrize(
    ("path", "expected_reason"),
    [("/jobs/{id}/cancel", "cancelled"), ("/buildings/{buildingId}/archive", "archived")],
)
def test_visit_is_stored_with_its_conflict_reason(admin, technician, job, path, expected_reason):
    get_body(admin.post(path.format(**job)))

    assert submit_visit(technician, job)["conflictReason"] == expected_reason


def test_visit_from_someone_never_assigned_is_refused(manager, job):
    response = manager.post("/visits", create_visit_body(manager, job))

    assert get_error(response) == (404, "not_found")
