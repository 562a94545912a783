from datetime import datetime

import pytest

from tests.support.api import get_body, get_error, run_concurrently
from tests.support.cache import get_notice_kinds
from tests.support.quotes import get_quoted_job, post_decision, post_quote

# 00:30 on 5 July in Tallinn
SLOT = {"agreedTime": "2097-07-04T21:30:00Z", "deadline": "2097-07-05"}


@pytest.fixture
def set_clock(time_machine, property_manager, quote):
    def move_clock(time):
        time_machine.move_to(datetime.fromisoformat(time).timestamp())
        property_manager.log_in()

    return move_clock


@pytest.mark.parametrize(
    ("now", "season", "expected_deadline"),
    [
        ("2027-03-10T10:00+02:00", "summer", "2027-08-31"),
        ("2027-03-01T00:30+02:00", "winter", "2028-02-29"),
        ("2027-05-31T23:30+03:00", "spring", "2027-05-31"),
        ("2027-06-01T00:30+03:00", "spring", "2028-05-31"),
    ],
)
def test_season_schedules_the_job_by_the_company_date(
    set_clock, property_manager, quote, now, season, expected_deadline
):
    set_clock(now)

    get_body(post_decision(property_manager, quote, season=season, deadline=expected_deadline))

    job = get_quoted_job(property_manager, quote)
    assert (job["status"], job["season"]) == ("scheduled", season)
    assert (job["deadline"], job["agreedTime"]) == (expected_deadline, None)


def test_approval_that_arrives_after_its_season_is_refused(set_clock, property_manager, quote):
    set_clock("2027-06-01T00:30+03:00")

    response = post_decision(property_manager, quote, season="spring", deadline="2027-05-31")

    assert get_error(response) == (409, "quote_deadline_changed")


def test_slot_sets_the_agreed_time_and_its_day_in_the_company_time_zone(property_manager, quote):
    get_body(post_decision(property_manager, quote, **SLOT))

    assert get_quoted_job(property_manager, quote).items() >= SLOT.items()


def test_slot_with_another_day_is_refused(property_manager, quote):
    response = post_decision(property_manager, quote, **SLOT | {"deadline": "2097-07-04"})

    assert get_error(response) == (409, "quote_deadline_changed")


def test_slot_in_the_past_is_refused(property_manager, quote):
    slot = {"agreedTime": "2020-07-05T06:00:00Z", "deadline": "2020-07-05"}

    assert get_error(post_decision(property_manager, quote, **slot)) == (422, "slot_in_past")


@pytest.mark.parametrize(
    "fields",
    [{}, {"season": "summer"}, SLOT | {"season": "summer"}, SLOT | {"decision": "reject"}],
)
def test_decision_needs_a_matching_work_time(property_manager, quote, fields):
    assert get_error(post_decision(property_manager, quote, **fields)) == (422, "validation_failed")


def test_quote_revised_while_its_approval_is_queued_is_not_approved(
    manager, property_manager, quote
):
    get_body(manager.patch(f"/quotes/{quote['id']}", {"version": 1, "amount": "9000"}))

    response = post_decision(property_manager, quote, **SLOT)

    assert get_error(response) == (409, "quote_revised")
    assert get_quoted_job(manager, quote)["status"] == "quoted"


def test_rejection_returns_the_job_to_draft_with_the_reason(manager, property_manager, quote):
    get_body(post_decision(property_manager, quote, "reject", reason="Too expensive"))

    job = get_quoted_job(manager, quote)
    assert (job["status"], job["quotes"][0]["rejectReason"]) == ("draft", "Too expensive")


def test_job_can_be_quoted_again_after_a_rejection(manager, property_manager, job, quote):
    get_body(post_decision(property_manager, quote, "reject"))

    get_body(post_quote(manager, job))

    quotes = get_quoted_job(manager, quote)["quotes"]
    assert [item["status"] for item in quotes] == ["rejected", "pending"]


def test_first_of_two_concurrent_decisions_wins(property_manager, quote):
    responses = run_concurrently(
        lambda: post_decision(property_manager, quote, **SLOT),
        lambda: post_decision(property_manager, quote, "reject"),
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "quote_already_decided")]


def test_later_approval_with_another_time_is_refused(property_manager, quote):
    get_body(post_decision(property_manager, quote, **SLOT))

    response = post_decision(
        property_manager, quote, **SLOT | {"agreedTime": "2097-07-05T09:00:00Z"}
    )

    assert get_error(response) == (409, "quote_already_decided")


def test_repeated_approval_notifies_once(manager, technician, property_manager, quote):
    get_body(post_decision(property_manager, quote, **SLOT))
    get_body(post_decision(property_manager, quote, **SLOT))

    assert get_notice_kinds(manager) == ["quoteDecided"]
    assert get_notice_kinds(technician) == ["newJob", "jobChanged"]


def test_edit_that_started_before_the_approval_is_refused(manager, property_manager, job, quote):
    get_body(post_decision(property_manager, quote, **SLOT))

    response = manager.patch(f"/jobs/{job['id']}", {"version": job["version"], "deadline": None})

    assert get_error(response) == (409, "version_conflict")


def test_quote_of_an_archived_building_cannot_be_decided(
    workspace, property_manager, building, quote
):
    get_body(workspace.admin.post(f"/buildings/{building['id']}/archive"))

    assert get_error(post_decision(property_manager, quote, **SLOT)) == (409, "building_archived")


def test_staff_cannot_decide(manager, technician, quote):
    for user in (manager, technician):
        assert post_decision(user, quote, **SLOT).status_code == 403


def test_other_clients_find_no_quote(workspace, other_workspace, quote):
    for company in (workspace, other_workspace):
        assert post_decision(company.add_user("propertyManager"), quote, **SLOT).status_code == 404
