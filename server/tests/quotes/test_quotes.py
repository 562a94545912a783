import pytest
from sqlalchemy import text

from tests.support.api import get_body, get_error, run_concurrently
from tests.support.cache import create_synced_cache, download_records, get_notice_kinds
from tests.support.quotes import get_quoted_job, post_decision, post_quote


def revise_quote(manager, quote, **fields):
    return manager.patch(f"/quotes/{quote['id']}", {"version": quote["version"]} | fields)


def withdraw_quote(manager, quote):
    return manager.post(f"/quotes/{quote['id']}/withdraw")


def test_quote_reaches_the_client_with_its_job(manager, property_manager, job):
    cache = create_synced_cache(property_manager)

    quote = get_body(post_quote(manager, job))

    synced_job = cache.fetch_all_pages()["jobs"][job["id"]]
    assert (synced_job["status"], synced_job["quotes"]) == ("quoted", [quote])
    assert (quote["amount"], quote["currency"]) == ("2480.5", "EUR")


def test_technician_receives_no_price(technician, quote):
    assert download_records(technician)["jobs"][quote["jobId"]]["quotes"] == []


def test_client_is_notified_of_a_quote_and_of_its_revision(manager, property_manager, quote):
    get_body(revise_quote(manager, quote, amount="2600"))

    assert get_notice_kinds(property_manager) == ["quoteWaiting", "quoteWaiting"]


def test_quote_queues_mail_to_the_client(connection, property_manager, quote):
    statement = text("SELECT kind FROM queued_mails WHERE user_id = :id AND job_id IS NOT NULL")

    assert connection.scalars(statement, {"id": property_manager.id}).all() == ["quote_waiting"]


@pytest.mark.parametrize("amount", ["1,234", "1.234", "0", "-1", "", "NaN", "1000000000000"])
def test_invalid_amount_is_refused_at_its_field(manager, job, amount):
    response = post_quote(manager, job, amount=amount)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["amount"])


def test_quote_needs_a_description(manager, job):
    assert list(post_quote(manager, job, text="  ").json()["fields"]) == ["text"]


def test_only_one_of_two_concurrent_quotes_is_attached(manager, job):
    responses = run_concurrently(lambda: post_quote(manager, job), lambda: post_quote(manager, job))

    assert sorted(map(get_error, responses)) == [(200, None), (409, "quote_pending")]


def test_scheduled_job_cannot_be_quoted(workspace, manager):
    response = post_quote(manager, workspace.create_job())

    assert get_error(response) == (409, "job_already_scheduled")


def test_job_of_an_archived_building_cannot_be_quoted(workspace, manager, building, job):
    get_body(workspace.admin.post(f"/buildings/{building['id']}/archive"))

    assert get_error(post_quote(manager, job)) == (409, "building_archived")


@pytest.mark.parametrize("fields", [{"season": "summer"}, {"agreedTime": "2097-07-05T06:00:00Z"}])
def test_job_cannot_be_scheduled_around_a_pending_quote(manager, job, quote, fields):
    response = manager.patch(f"/jobs/{job['id']}", {"version": job["version"]} | fields)

    assert get_error(response) == (409, "quote_pending")


def test_quoted_job_stays_quoted_after_an_edit(workspace, job, quote):
    assert workspace.update_job(job, title="Replace the exchanger")["status"] == "quoted"


def test_quote_locks_the_building(workspace, manager):
    quote = get_body(post_quote(manager, workspace.create_job(agreedTime=None)))

    assert get_quoted_job(manager, quote)["buildingLocked"]


def test_revision_reaches_a_synced_client(manager, property_manager, quote):
    cache = create_synced_cache(property_manager)

    get_body(revise_quote(manager, quote, amount="2600"))

    [synced_quote] = cache.fetch_all_pages()["jobs"][quote["jobId"]]["quotes"]
    assert (synced_quote["amount"], synced_quote["version"]) == ("2600", 2)


def test_revision_that_changes_nothing_keeps_the_version(manager, quote):
    assert get_body(revise_quote(manager, quote, amount="2480.50"))["version"] == 1


def test_stale_revision_is_refused(manager, quote):
    get_body(revise_quote(manager, quote, amount="2600"))

    assert get_error(revise_quote(manager, quote, amount="2700")) == (409, "version_conflict")


def test_decided_quote_cannot_be_revised_or_withdrawn(manager, property_manager, quote):
    get_body(post_decision(property_manager, quote, "reject"))

    assert get_error(revise_quote(manager, quote, amount="1")) == (409, "quote_already_decided")
    assert get_error(withdraw_quote(manager, quote)) == (409, "quote_already_decided")


def test_withdrawal_returns_the_job_to_draft(manager, property_manager, quote):
    get_body(withdraw_quote(manager, quote))

    job = get_quoted_job(property_manager, quote)
    assert (job["status"], job["quotes"]) == ("draft", [])


def test_repeated_withdrawal_keeps_the_next_quote(manager, job, quote):
    get_body(withdraw_quote(manager, quote))
    next_quote = get_body(post_quote(manager, job))

    get_body(withdraw_quote(manager, quote))

    assert get_quoted_job(manager, quote)["quotes"] == [next_quote]


def test_cancelling_the_job_withdraws_its_quote(manager, property_manager, job, quote):
    get_body(manager.post(f"/jobs/{job['id']}/cancel"))

    assert get_error(post_decision(property_manager, quote, "reject")) == (409, "quote_withdrawn")


def test_history_records_each_step(connection, manager, property_manager, job, quote):
    revised_quote = get_body(revise_quote(manager, quote, amount="2600"))
    get_body(post_decision(property_manager, revised_quote, "reject"))

    statement = text("SELECT kind FROM job_events WHERE job_id = :id ORDER BY created_at")
    kinds = connection.scalars(statement, {"id": job["id"]}).all()
    assert kinds == ["created", "quoteAttached", "quoteRevised", "quoteRejected"]


def test_only_managers_write_quotes(technician, property_manager, job, quote):
    for user in (technician, property_manager):
        assert post_quote(user, job).status_code == 403
        assert revise_quote(user, quote, amount="1").status_code == 403
        assert withdraw_quote(user, quote).status_code == 403


def test_another_company_finds_no_quote(other_workspace, job, quote):
    assert post_quote(other_workspace.admin, job).status_code == 404
    assert revise_quote(other_workspace.admin, quote, amount="1").status_code == 404
    assert withdraw_quote(other_workspace.admin, quote).status_code == 404
