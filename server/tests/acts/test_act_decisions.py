import pytest

from tests.support.api import get_body, get_ids, run_concurrently
from tests.support.cache import get_notice_kinds
from tests.support.visits import READING_ITEM_ID, create_answer, submit_visit


@pytest.fixture
def act(technician, building, job):
    return submit_visit(technician, job, answers=[create_answer(building)])


def get_book_entries(user, building):
    return get_body(user.get(f"/buildings/{building['id']}/book"))["items"]


def get_last_reading(user, building):
    unit = get_body(user.get(f"/buildings/{building['id']}"))["equipment"][0]
    return unit["lastReadings"][READING_ITEM_ID]["reading"]


def test_submitted_act_is_listed_for_approval(manager, act):
    assert get_ids(get_body(manager.get("/acts", status="submitted"))["items"]) == [act["id"]]


def test_approval_approves_the_job(workspace, act):
    assert workspace.decide_act(act, "approve")["status"] == "approved"


def test_approval_notifies_the_technician(workspace, technician, act):
    workspace.decide_act(act, "approve")

    assert get_notice_kinds(technician) == ["newJob", "actApproved"]


def test_book_entry_has_the_visit_date_in_the_company_time_zone(
    workspace, technician, building, job
):
    workspace.decide_act(submit_visit(technician, job, closedAt="2026-07-04T21:30:00Z"), "approve")

    assert [entry["date"] for entry in get_book_entries(technician, building)] == ["2026-07-05"]


def test_approving_twice_writes_one_book_entry(workspace, admin, building, act):
    run_concurrently(*[lambda: workspace.decide_act(act, "approve")] * 2)

    assert len(get_book_entries(admin, building)) == 1


def test_one_of_two_opposite_concurrent_decisions_wins(admin, manager, act):
    path = f"/acts/{act['id']}/decision"

    responses = run_concurrently(
        lambda: admin.post(path, {"decision": "approve"}),
        lambda: manager.post(path, {"decision": "reject", "reason": "No photo"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_approval_records_the_last_reading(workspace, admin, building, act):
    workspace.decide_act(act, "approve")

    assert get_last_reading(admin, building) == "4266.9"


def test_approving_an_older_visit_keeps_the_newer_reading(workspace, technician, building, act):
    older_act = submit_visit(
        technician,
        workspace.create_job(buildingId=building["id"], assigneeId=technician.id),
        closedAt="2026-06-05T07:00:00Z",
        answers=[create_answer(building, reading="4000")],
    )
    workspace.decide_act(act, "approve")

    workspace.decide_act(older_act, "approve")

    assert get_last_reading(technician, building) == "4266.9"


def test_rejection_with_a_reason_of_spaces_is_refused(manager, act):
    response = manager.post(f"/acts/{act['id']}/decision", {"decision": "reject", "reason": "  "})

    assert response.json()["fields"] == {"reason": "required"}


def test_rejection_returns_the_job_for_rework_with_its_visit(workspace, act):
    job = workspace.decide_act(act, "reject", "No photo")

    assert (job["status"], job["reworkVisit"]["id"]) == ("inProgress", act["visitId"])


def test_dismissal_clears_the_conflict(workspace, technician, job):
    workspace.update_job(job, assigneeId=None)

    job = workspace.decide_act(submit_visit(technician, job), "dismiss", "Done twice")

    assert (job["status"], job["conflict"]) == ("scheduled", False)


def test_history_pages_list_each_act_once_newest_first(technician, building, job):
    acts = [submit_visit(technician, job, closedAt=f"2026-07-0{day}T07:00:00Z") for day in "321"]
    path = f"/buildings/{building['id']}/history"

    first_page = get_body(technician.get(path, limit=2))
    last_page = get_body(technician.get(path, limit=2, cursor=first_page["nextCursor"]))

    assert get_ids(first_page["items"] + last_page["items"]) == get_ids(acts)
    assert last_page["nextCursor"] is None
