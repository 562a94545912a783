from uuid import uuid4

from plantroom import limits
from tests.support.api import get_body, get_error
from tests.support.cache import download_records
from tests.support.visits import submit_visit, upload_photo


def start_job(user, job):
    return user.post(f"/jobs/{job['id']}/start")


def cancel_job(user, job):
    return user.post(f"/jobs/{job['id']}/cancel")


def add_photos(user, job, photos):
    return user.post(f"/jobs/{job['id']}/photos", {"photos": photos})


def test_technician_receives_only_their_own_jobs(workspace, manager, technician, job):
    workspace.create_job(assigneeId=manager.id)

    assert list(download_records(technician)["jobs"]) == [job["id"]]


def test_only_the_assignee_starts_a_job(manager, job):
    assert get_error(start_job(manager, job)) == (403, "forbidden")


def test_second_start_changes_nothing(technician, job):
    started_job = get_body(start_job(technician, job))

    assert get_body(start_job(technician, job)) == started_job


def test_draft_cannot_be_started(workspace, technician, job):
    workspace.update_job(job, agreedTime=None)

    assert get_error(start_job(technician, job)) == (409, "job_not_scheduled")


def test_cancelled_job_cannot_be_started(admin, technician, job):
    get_body(cancel_job(admin, job))

    assert get_error(start_job(technician, job)) == (409, "job_cancelled")


def test_job_in_an_archived_building_cannot_be_started(admin, technician, building, job):
    get_body(admin.post(f"/buildings/{building['id']}/archive"))

    assert get_error(start_job(technician, job)) == (409, "building_archived")


def test_second_cancellation_changes_nothing(admin, job):
    cancelled_job = get_body(cancel_job(admin, job))

    assert get_body(cancel_job(admin, job)) == cancelled_job


def test_approved_job_cannot_be_cancelled(workspace, admin, technician, job):
    workspace.decide_act(submit_visit(technician, job), "approve")

    assert get_error(cancel_job(admin, job)) == (409, "job_already_approved")


def test_cancelling_a_submitted_job_flags_a_conflict(admin, technician, job):
    submit_visit(technician, job)

    assert get_body(cancel_job(admin, job))["conflictReason"] == "cancelled"


def test_photo_sent_again_is_attached_once(technician, job):
    photos = [upload_photo(technician), upload_photo(technician)]
    get_body(add_photos(technician, job, photos[:1]))

    assert get_body(add_photos(technician, job, photos))["photos"] == photos


def test_photo_that_was_never_uploaded_is_named_in_the_refusal(technician, job):
    key = f"{uuid4()}.jpg"

    response = add_photos(technician, job, [{"remoteKey": key, "takenAt": "2026-07-05T06:00:00Z"}])

    assert response.json()["fields"] == {key: "media_missing"}


def test_photo_past_the_job_limit_is_refused(technician, job):
    *photos, extra_photo = [upload_photo(technician) for _ in range(limits.MAX_JOB_PHOTOS + 1)]
    get_body(add_photos(technician, job, photos))

    assert get_error(add_photos(technician, job, [extra_photo])) == (422, "too_many_photos")
