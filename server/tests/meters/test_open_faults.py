from itertools import permutations

import pytest

from tests.support.api import get_body, get_error
from tests.support.cache import create_synced_cache
from tests.support.visits import create_answer, create_visit_body, upload_photo


@pytest.fixture
def photo(technician):
    return upload_photo(technician)


@pytest.fixture
def fault(checks, photo):
    checks.approve_answer("05-01", result="fault", comment="Glass is cracked", photos=[photo])
    return checks.get_open_faults()[0]


def create_follow_up(user, fault, **body):
    return user.post(f"/faults/{fault['id']}/follow-up", body)


def test_fault_has_the_comment_and_photo_of_its_answer(fault, photo):
    assert (fault["comment"], fault["photoKeys"]) == ("Glass is cracked", [photo["remoteKey"]])


def test_answer_photo_must_be_a_photo_of_the_visit(technician, building, job, photo):
    answer = create_answer(building, photoKeys=[photo["remoteKey"]])

    response = technician.post("/visits", create_visit_body(technician, job, answers=[answer]))

    assert response.json()["fields"] == {"photos": "invalid"}


def test_unapproved_act_opens_no_fault(checks):
    checks.submit_answer("05-01", result="fault")

    assert checks.get_open_faults() == []


def test_unapproved_ok_keeps_the_fault_open(checks, fault):
    checks.submit_answer("06-01", result="ok")

    assert checks.get_open_faults() == [fault]


def test_not_applicable_keeps_the_fault_open(checks, fault):
    checks.approve_answer("06-01", result="na")

    assert checks.get_open_faults() == [fault]


def test_item_with_no_unit_has_a_fault_of_its_own(checks):
    checks.approve_answer("05-01", result="fault", equipmentId=None)

    checks.approve_answer("06-01", result="ok")

    assert [fault["equipmentId"] for fault in checks.get_open_faults()] == [None]


@pytest.mark.parametrize("order", list(permutations(range(3))))
@pytest.mark.parametrize(
    ("results", "expected_comments"),
    [
        (["fault", "ok", "fault"], ["07-01"]),
        (["ok", "fault", "ok"], []),
        (["ok", "fault", "fault"], ["07-01"]),
    ],
)
def test_latest_visit_decides_in_any_approval_order(
    workspace, checks, results, expected_comments, order
):
    days = ["05-01", "06-01", "07-01"]
    acts = [
        checks.submit_answer(day, result=result, comment=day)
        for day, result in zip(days, results, strict=True)
    ]

    for index in order:
        workspace.decide_act(acts[index], "approve")

    assert [fault["comment"] for fault in checks.get_open_faults()] == expected_comments


def test_repeated_report_without_details_keeps_the_earlier_ones(checks, fault):
    act = checks.approve_answer("06-01", result="fault")

    assert checks.get_open_faults() == [fault | {"visitId": act["visitId"]}]


def test_closing_reaches_the_cache_of_a_technician(manager, technician, building, fault):
    cache = create_synced_cache(technician)

    get_body(manager.post(f"/faults/{fault['id']}/close"))

    assert cache.fetch_all_pages()["buildings"][building["id"]]["openFaults"] == []


def test_report_received_before_the_closing_does_not_reopen(workspace, manager, checks, fault):
    act = checks.submit_answer("06-01", result="fault")
    get_body(manager.post(f"/faults/{fault['id']}/close"))

    workspace.decide_act(act, "approve")

    assert checks.get_open_faults() == []


def test_report_received_after_the_closing_opens_a_new_fault(manager, checks, fault):
    get_body(manager.post(f"/faults/{fault['id']}/close"))

    checks.approve_answer("06-01", result="fault", comment="Cracked again")

    assert [fault["comment"] for fault in checks.get_open_faults()] == ["Cracked again"]


def test_follow_up_has_the_comment_and_photo(manager, fault, photo):
    job = get_body(create_follow_up(manager, fault))

    assert job["title"] == "Main meter: Glass is cracked"
    assert [item["remoteKey"] for item in job["photos"]] == [photo["remoteKey"]]


def test_follow_up_title_of_a_long_comment_is_shortened(manager, checks):
    checks.approve_answer("05-01", result="fault", comment="x" * 2000)

    job = get_body(create_follow_up(manager, checks.get_open_faults()[0]))

    assert job["title"].endswith("x…")


def test_follow_up_has_the_checklist_that_found_the_fault(manager, checks):
    template_id = next(iter(create_synced_cache(manager).records["templates"]))
    checks.approve_answer("05-01", result="fault", template_id=template_id)

    job = get_body(create_follow_up(manager, checks.get_open_faults()[0]))

    assert job["checklistTemplateId"] == template_id


def test_fault_names_its_follow_up(manager, checks, fault):
    job = get_body(create_follow_up(manager, fault))

    assert checks.get_open_faults() == [
        fault | {"followUpJobId": job["id"], "followUpJobNumber": job["number"]}
    ]


def test_follow_up_with_a_quote_is_quoted(manager, fault):
    job = get_body(create_follow_up(manager, fault, quote={"amount": "120", "text": "New glass"}))

    assert (job["status"], job["quotes"][0]["amount"]) == ("quoted", "120")


def test_second_follow_up_is_refused(manager, fault):
    get_body(create_follow_up(manager, fault))

    assert get_error(create_follow_up(manager, fault)) == (409, "fault_has_follow_up")


def test_cancelled_follow_up_can_be_replaced(manager, fault):
    job = get_body(create_follow_up(manager, fault))
    get_body(manager.post(f"/jobs/{job['id']}/cancel"))

    assert get_body(create_follow_up(manager, fault))["id"] != job["id"]


def test_closed_fault_gets_no_follow_up(manager, fault):
    get_body(manager.post(f"/faults/{fault['id']}/close"))

    assert get_error(create_follow_up(manager, fault)) == (409, "fault_closed")
