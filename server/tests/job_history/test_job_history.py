import pytest

from tests.support.api import get_body, get_error
from tests.support.cache import download_records, get_notice_kinds
from tests.support.quotes import post_quote
from tests.support.visits import submit_visit


def list_events(user, job, **query):
    return get_body(user.get(f"/jobs/{job['id']}/events", **query))["items"]


def post_comment(user, job, text="Bring a ladder", **options):
    return user.post(f"/jobs/{job['id']}/comments", {"text": text}, **options)


def test_edit_has_its_author_and_the_old_and_new_values(workspace, admin, manager, job):
    workspace.update_job(job, assigneeId=manager.id, agreedTime=None, description="Door B")

    event = list_events(admin, job)[0]

    assert (event["kind"], event["actorId"]) == ("edited", admin.id)
    assert [tuple(change.values()) for change in event["changes"]] == [
        ("assignee", "Test technician", "Test manager"),
        ("agreedTime", "2027-07-05T06:00:00Z", None),
        ("description", None, "Door B"),
    ]


def test_deleted_template_keeps_its_name(workspace, admin, job):
    template = next(iter(download_records(admin)["templates"].values()))
    workspace.update_job(job, checklistTemplateId=template["id"])
    workspace.update_job(job, checklistTemplateId=None)
    get_body(admin.delete(f"/templates/{template['id']}"))

    assert list_events(admin, job)[0]["changes"][0]["previousValue"] == template["name"]


def test_rejection_has_its_reason(workspace, technician, job):
    workspace.decide_act(submit_visit(technician, job), "reject", "No reading")

    assert [(event["kind"], event["text"]) for event in list_events(technician, job)] == [
        ("rejected", "No reading"),
        ("submitted", None),
        ("created", None),
    ]


def test_technician_receives_no_quote_amount(workspace, admin, technician):
    job = workspace.create_job(assigneeId=technician.id, agreedTime=None)
    get_body(post_quote(admin, job, amount="480"))

    assert [list_events(user, job)[0]["amount"] for user in (admin, technician)] == ["480", None]


def test_next_page_continues_the_history(admin, job):
    get_body(post_comment(admin, job))
    page = get_body(admin.get(f"/jobs/{job['id']}/events", limit=1))

    events = [*page["items"], *list_events(admin, job, cursor=page["nextCursor"])]

    assert [event["kind"] for event in events] == ["commented", "created"]


def test_replayed_comment_is_stored_once(technician, job):
    for _ in range(2):
        get_body(post_comment(technician, job, idempotency_key="comment"))

    assert [event["text"] for event in list_events(technician, job)] == ["Bring a ladder", None]


@pytest.mark.parametrize("text", ["  ", "x" * 2001], ids=["blank", "too long"])
def test_invalid_comment_is_refused(technician, job, text):
    assert get_error(post_comment(technician, job, text)) == (422, "validation_failed")


def test_comment_of_a_technician_notifies_the_managers(manager, technician, job):
    get_body(post_comment(technician, job))

    assert get_notice_kinds(manager) == ["jobCommented"]


def test_comment_of_a_manager_notifies_only_the_assignee(admin, manager, technician, job):
    get_body(post_comment(admin, job))

    assert (get_notice_kinds(technician)[-1], get_notice_kinds(manager)) == ("jobCommented", [])


def test_comment_notifies_a_manager_who_commented_earlier(admin, manager, job):
    get_body(post_comment(manager, job))

    get_body(post_comment(admin, job))

    assert get_notice_kinds(manager) == ["jobCommented"]


def test_queued_comment_arrives_after_a_reassignment(workspace, admin, technician, job):
    workspace.update_job(job, assigneeId=admin.id)

    get_body(post_comment(technician, job))

    assert list_events(admin, job)[0]["text"] == "Bring a ladder"


def test_client_receives_no_comment(workspace, admin, property_manager, building, job):
    workspace.update_building(building, managerUserIds=[property_manager.id])

    get_body(post_comment(admin, job))

    assert "ladder" not in str(download_records(property_manager))


def test_assignee_who_became_a_client_receives_no_comment(admin, technician, job):
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "role": "propertyManager"}))

    get_body(post_comment(admin, job))

    technician.log_in()
    assert "ladder" not in str(download_records(technician))
