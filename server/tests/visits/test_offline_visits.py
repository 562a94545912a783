"""What the server owes a phone that was offline."""

from datetime import UTC, datetime, timedelta

import time_machine
from sqlalchemy import text

from plantroom import limits
from tests.support.api import get_body, get_error, get_ids
from tests.support.files import create_image
from tests.support.visits import create_answer, create_visit_body, submit_visit, upload_photo


def test_visit_sent_again_after_its_approval_gets_the_same_act(workspace, technician, job):
    body = create_visit_body(technician, job)
    act = get_body(technician.post("/visits", body))["act"]
    workspace.decide_act(act, "approve")

    receipt = get_body(technician.post("/visits", body))

    assert get_ids(receipt["job"]["acts"]) == [act["id"]]


def test_refused_visit_can_be_corrected_under_the_same_id(technician, job):
    body = create_visit_body(technician, job)
    refusal = technician.post("/visits", body | {"act": body["act"] | {"signerName": "  "}})

    response = technician.post("/visits", body)

    assert [refusal.status_code, response.status_code] == [422, 200]


def test_visit_arrives_after_both_tokens_expired_and_a_new_sign_in(client, technician, job):
    body = create_visit_body(technician, job)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=61)):
        refresh_body = {"refreshToken": technician.tokens["refreshToken"]}
        assert get_error(technician.post("/visits", body)) == (401, "unauthenticated")
        assert get_error(client.post("/auth/refresh", json=refresh_body)) == (
            401,
            "session_expired",
        )
        technician.log_in()

        assert get_body(technician.post("/visits", body))["job"]["status"] == "submitted"


def test_lost_refresh_can_be_repeated_30_minutes_later(client, technician):
    body = {"refreshToken": technician.tokens["refreshToken"]}
    get_body(client.post("/auth/refresh", json=body))

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=30)):
        assert get_body(client.post("/auth/refresh", json=body))["userId"] == technician.id


def test_visit_arrives_although_its_start_was_refused(workspace, manager, technician, job):
    workspace.update_job(job, assigneeId=manager.id)
    assert get_error(technician.post(f"/jobs/{job['id']}/start")) == (404, "not_found")

    assert submit_visit(technician, job)["conflictReason"] == "reassigned"


def test_removed_photo_can_be_uploaded_again(connection, technician, job):
    photo = upload_photo(technician)
    body = create_visit_body(technician, job, photos=[photo])
    connection.execute(text("DELETE FROM media_files WHERE key = :remoteKey"), photo)
    connection.commit()
    assert technician.post("/visits", body).json()["fields"] == {
        photo["remoteKey"]: "media_missing"
    }

    get_body(technician.upload(create_image(), photo["remoteKey"]))

    assert get_body(technician.post("/visits", body))["act"]["photoCount"] == 1


def test_reading_from_a_clock_two_days_ahead_does_not_hide_a_later_one(
    workspace, technician, building, job
):
    later_job = workspace.create_job(buildingId=building["id"], assigneeId=technician.id)
    for visited_job, reading, clock_error in [(job, "1", 2), (later_job, "2", 0)]:
        closed_at = (datetime.now(UTC) + timedelta(days=clock_error)).isoformat()
        answers = [create_answer(building, reading=reading)]
        act = submit_visit(technician, visited_job, answers=answers, closedAt=closed_at)
        workspace.decide_act(act, "approve")

    [unit] = get_body(technician.get(f"/buildings/{building['id']}"))["equipment"]

    assert [row["reading"] for row in unit["lastReadings"].values()] == ["2"]


def test_visit_with_a_21st_photo_is_refused(technician, job):
    photos = [upload_photo(technician) for _ in range(limits.MAX_VISIT_PHOTOS + 1)]

    response = technician.post("/visits", create_visit_body(technician, job, photos=photos))

    assert (response.status_code, response.json()["fields"]) == (422, {"photos": "too_many_items"})
