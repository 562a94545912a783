import pytest

from tests.support.api import get_body, get_error
from tests.support.queries import count_queries
from tests.support.visits import create_answer


def get_report(user, month="2026-07-01"):
    return get_body(user.get("/reports/summary", month=month))


def create_times(closed_at):
    return {"startedAt": closed_at, "closedAt": closed_at}


def test_empty_month_has_zero_totals(manager):
    report = get_report(manager)

    assert (report["doneJobCount"], report["onSiteSeconds"], report["approvedActBytes"]) == (
        0,
        0,
        0,
    )
    assert (report["technicians"], report["approvedQuotes"]) == ([], [])


@pytest.mark.parametrize("month", ["2026-13-01", "July", "0001-01-01", "9999-12-01"])
def test_invalid_month_is_refused(manager, month):
    assert get_error(manager.get("/reports/summary", month=month)) == (422, "validation_failed")


def test_any_day_selects_its_month(manager):
    assert get_report(manager, "2026-07-31")["month"] == "2026-07-01"


@pytest.mark.parametrize(
    ("closed_at", "expected_count"),
    [
        ("2026-06-30T20:59:59Z", 0),
        ("2026-06-30T21:00:00Z", 1),
        ("2026-07-31T20:59:59Z", 1),
        ("2026-07-31T21:00:00Z", 0),
    ],
)
def test_month_follows_the_company_time_zone(manager, close_job, closed_at, expected_count):
    close_job(**create_times(closed_at))

    assert get_report(manager)["doneJobCount"] == expected_count


def test_unapproved_visits_add_hours_but_no_done_job(manager, close_job):
    close_job(decision=None)
    close_job(decision="reject")

    report = get_report(manager)

    assert (report["doneJobCount"], report["onSiteSeconds"]) == (0, 7200)
    assert (report["waitingActCount"], report["approvedActCount"]) == (1, 0)


def test_job_with_two_approved_acts_is_done_once(manager, job, close_job):
    close_job(job=job)
    close_job(job=job, **create_times("2026-08-03T09:00:00Z"))

    trend = get_report(manager, "2026-08-01")["trend"]

    assert [item["doneJobCount"] for item in trend] == [0, 0, 0, 0, 1, 0]
    assert [trend[0]["month"], trend[-1]["month"]] == ["2026-03-01", "2026-08-01"]


@pytest.mark.parametrize(
    ("timing", "closed_at", "is_on_time"),
    [
        ({"agreedTime": "2026-10-26T07:00:00Z"}, "2026-10-26T21:59:00Z", True),
        ({"agreedTime": "2026-10-26T07:00:00Z"}, "2026-10-26T22:00:00Z", False),
        ({"agreedTime": "2026-09-30T07:00:00Z"}, "2026-10-01T07:00:00Z", False),
        ({"agreedTime": "2026-11-02T07:00:00Z"}, "2026-10-31T07:00:00Z", True),
        ({"deadline": "2026-10-26"}, "2026-10-26T21:59:00Z", True),
        ({"deadline": "2026-10-26"}, "2026-10-26T22:00:00Z", False),
        ({}, "2026-10-26T22:00:00Z", True),
    ],
)
def test_job_is_on_time_until_its_local_day_ends(
    workspace, manager, technician, close_job, timing, closed_at, is_on_time
):
    job = workspace.create_job(assigneeId=technician.id, **{"agreedTime": None} | timing)
    close_job(job=job, **create_times(closed_at))

    report = get_report(manager, "2026-10-01")

    assert (report["doneJobCount"], report["onTimeJobCount"]) == (1, is_on_time)


def test_technicians_are_listed_by_done_jobs(workspace, manager, technician, close_job):
    colleague = workspace.add_user("technician")
    close_job()
    close_job(user=colleague)
    close_job(user=colleague)

    rows = get_report(manager)["technicians"]

    assert [(row["technicianId"], row["doneJobCount"], row["onSiteSeconds"]) for row in rows] == [
        (colleague.id, 2, 7200),
        (technician.id, 1, 3600),
    ]


def test_fault_counts_in_each_month_that_ends_while_it_is_open(manager, building, close_job):
    close_job(answers=[create_answer(building, result="fault")])
    close_job(answers=[create_answer(building)], **create_times("2026-09-03T09:00:00Z"))

    counts = [get_report(manager, f"2026-0{month}-01")["openFaultCount"] for month in (6, 7, 8, 9)]

    assert counts == [0, 1, 1, 0]


def test_quotes_are_summed_by_currency(admin, approve_quote):
    approve_quote("0.10")
    approve_quote("0.20")
    get_body(admin.patch("/company", {"version": 1, "currency": "USD"}))
    approve_quote("50")

    assert get_report(admin)["approvedQuotes"] == [
        {"currency": "EUR", "amount": "0.3", "quoteCount": 2},
        {"currency": "USD", "amount": "50", "quoteCount": 1},
    ]


def test_quote_of_a_cancelled_job_is_left_out(admin, approve_quote):
    get_body(admin.post(f"/jobs/{approve_quote('100')['id']}/cancel"))

    assert get_report(admin)["approvedQuotes"] == []


def test_other_company_is_not_counted(other_workspace, close_job, approve_quote):
    empty_report = get_report(other_workspace.admin)
    close_job(job=approve_quote("100"))

    assert get_report(other_workspace.admin) == empty_report


def test_query_count_does_not_grow_with_visits(client, manager, close_job):
    close_job()
    expected_count = count_queries(client, lambda: get_report(manager))
    close_job()
    close_job()

    assert count_queries(client, lambda: get_report(manager)) == expected_count
