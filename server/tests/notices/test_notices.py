import pytest

from tests.support.api import get_body
from tests.support.cache import download_records, get_notice_kinds
from tests.support.quotes import post_quote
from tests.support.visits import submit_visit


def get_notices(user):
    notices = download_records(user)["notices"].values()
    return sorted(notices, key=lambda notice: notice["createdAt"])


def test_new_job_notice_names_its_job(technician, building, job):
    [notice] = get_notices(technician)

    assert (notice["kind"], notice["refId"], notice["jobTitle"], notice["buildingName"]) == (
        "newJob",
        job["id"],
        job["title"],
        building["name"],
    )


def test_own_action_gives_no_notice(workspace, admin):
    workspace.create_job(assigneeId=admin.id)

    assert get_notices(admin) == []


def test_edit_notifies_the_assignee(workspace, technician, job):
    workspace.update_job(job, title="Pumps")

    assert get_notice_kinds(technician) == ["newJob", "jobChanged"]


def test_reassignment_notifies_both_assignees(workspace, manager, technician, job):
    workspace.update_job(job, assigneeId=manager.id)

    assert [get_notice_kinds(user)[-1] for user in (technician, manager)] == [
        "jobReassigned",
        "newJob",
    ]


def test_cancellation_notifies_the_assignee(admin, technician, job):
    get_body(admin.post(f"/jobs/{job['id']}/cancel"))

    assert get_notice_kinds(technician) == ["newJob", "jobCancelled"]


def test_submitted_act_notifies_no_manager_of_another_company(other_workspace, technician, job):
    submit_visit(technician, job)

    assert get_notices(other_workspace.admin) == []


def test_rejection_notice_carries_the_reason(workspace, technician, job):
    workspace.decide_act(submit_visit(technician, job), "reject", "No photos")

    notice = get_notices(technician)[-1]

    assert (notice["kind"], notice["reason"]) == ("actRejected", "No photos")


def test_only_the_listed_notice_is_marked_read(workspace, technician, job):
    workspace.update_job(job, title="Pumps")

    get_body(technician.post("/notices/read", {"ids": [get_notices(technician)[0]["id"]]}))

    assert [notice["read"] for notice in get_notices(technician)] == [True, False]


def test_marking_all_read_affects_only_the_caller(workspace, manager, technician, job):
    workspace.create_job(assigneeId=manager.id)

    get_body(technician.post("/notices/read", {"all": True}))

    assert [get_notices(user)[0]["read"] for user in (technician, manager)] == [True, False]


def test_assignee_who_became_a_client_gets_no_rejection_reason(workspace, technician, job):
    act = submit_visit(technician, job)
    workspace.change_role(technician, "propertyManager")

    workspace.decide_act(act, "reject", "No reading")

    assert get_notices(technician) == []


def test_unlinked_client_loses_the_notices_of_that_building(workspace, admin, property_manager):
    building = workspace.create_building(managerUserIds=[property_manager.id])
    get_body(post_quote(admin, workspace.create_job(buildingId=building["id"], agreedTime=None)))

    workspace.update_building(building, managerUserIds=[])

    assert get_notices(property_manager) == []


@pytest.mark.parametrize(
    ("role", "expected_kinds"), [("technician", []), ("admin", ["jobCommented"])]
)
def test_manager_keeps_the_notices_of_others_jobs_only_in_a_manager_role(
    workspace, manager, technician, job, role, expected_kinds
):
    get_body(technician.post(f"/jobs/{job['id']}/comments", {"text": "The key is missing"}))

    workspace.change_role(manager, role)

    assert get_notice_kinds(manager) == expected_kinds
