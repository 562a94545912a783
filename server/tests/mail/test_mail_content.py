import pytest
from sqlalchemy import text

from plantroom.companies.schemas import Language
from plantroom.core.texts import load_texts
from tests.support.api import get_body
from tests.support.quotes import post_decision, post_quote
from tests.support.visits import submit_visit
from tests.support.workspace import create_workspace


@pytest.fixture
def linked_client(workspace, building):
    user = workspace.add_user("propertyManager")
    workspace.update_building(building, managerUserIds=[user.id])
    return user


@pytest.mark.parametrize(
    ("language", "expected_time"),
    [
        ("en", "5 July 2027, 00:30"),
        ("es", "lunes, 5 de julio de 2027, 0:30"),
        ("fr", "lundi 5 juillet 2027, 00:30"),
    ],
)
def test_new_job_has_the_company_language_and_time_zone(client, mailbox, language, expected_time):
    workspace = create_workspace(client, language=language)
    technician = workspace.add_user("technician")
    workspace.create_job(assigneeId=technician.id, agreedTime="2027-07-04T21:30:00Z")

    [mail] = mailbox.receive_mails(technician.email)

    assert expected_time in mail.text
    assert expected_time in mail.html


@pytest.mark.parametrize("language", Language)
def test_language_has_every_text(language):
    def get_keys(texts):
        return {section: set(entries) for section, entries in texts.items()}

    assert get_keys(load_texts("plantroom.mail", language)) == get_keys(
        load_texts("plantroom.mail", Language.EN)
    )


def test_user_text_is_literal(workspace, technician, mailbox):
    title = "<b>Pump</b> & {name} {{ 1 + 1 }}"
    workspace.create_job(assigneeId=technician.id, title=title)

    [mail] = mailbox.receive_mails(technician.email)

    assert title in mail.subject
    assert title in mail.text
    assert "&lt;b&gt;Pump&lt;/b&gt; &amp; {name} {{ 1 + 1 }}" in mail.html
    assert "<b>" not in mail.html


def test_self_assigned_job_sends_no_mail(workspace, admin, mailbox):
    workspace.create_job(assigneeId=admin.id)

    assert mailbox.receive_mails(admin.email) == []


def test_job_reassigned_before_sending_reaches_only_its_new_assignee(
    workspace, job, technician, manager, mailbox
):
    workspace.update_job(job, assigneeId=manager.id)

    assert mailbox.receive_mails(technician.email) == []
    assert len(mailbox.receive_mails(manager.email)) == 1


def test_approved_act_is_attached(workspace, job, technician, linked_client, mailbox):
    act = submit_visit(technician, job)
    workspace.decide_act(act, "approve")

    [mail] = mailbox.receive_mails(linked_client.email)

    pdf = technician.get(f"/media/{act['pdfRemoteKey']}").content
    assert [attachment.content for attachment in mail.attachments] == [pdf]


def test_rejected_act_is_not_mailed(workspace, job, technician, linked_client, mailbox):
    workspace.decide_act(submit_visit(technician, job), "reject", "Wrong meter")

    assert mailbox.receive_mails(linked_client.email) == []


def test_client_unlinked_before_sending_receives_no_act(
    workspace, building, job, technician, linked_client, mailbox
):
    workspace.decide_act(submit_visit(technician, job), "approve")
    workspace.update_building(building, managerUserIds=[])

    assert mailbox.receive_mails(linked_client.email) == []


def test_assignee_who_became_a_client_before_sending_receives_no_job(
    workspace, job, technician, mailbox
):
    workspace.change_role(technician, "propertyManager")

    assert mailbox.receive_mails(technician.email) == []


def test_user_disabled_before_sending_receives_nothing(admin, job, technician, mailbox):
    get_body(admin.patch(f"/users/{technician.id}", {"version": 1, "active": False}))

    assert mailbox.receive_mails(technician.email) == []


@pytest.fixture
def quote(workspace, admin, building, linked_client):
    job = workspace.create_job(buildingId=building["id"], agreedTime=None)
    return get_body(post_quote(admin, job))


def test_quote_revised_before_sending_is_mailed_with_its_last_price(
    admin, linked_client, quote, mailbox
):
    body = {"version": quote["version"], "amount": "1250.5"}
    get_body(admin.patch(f"/quotes/{quote['id']}", body))

    [mail] = mailbox.receive_mails(linked_client.email)

    assert "€1,250.50" in mail.text


def test_quote_revised_during_a_failed_attempt_is_not_mailed_with_its_old_price(
    connection, admin, linked_client, quote, mailbox
):
    # The worker holds this lock while it waits for the SMTP server.
    connection.execute(text("SELECT FROM queued_mails FOR UPDATE"))
    get_body(admin.patch(f"/quotes/{quote['id']}", {"version": 1, "amount": "1250.5"}))
    connection.rollback()

    mails = mailbox.receive_mails(linked_client.email)

    assert ["€1,250.50" in mail.text for mail in mails] == [True]


def test_quote_decided_before_sending_is_not_mailed(linked_client, quote, mailbox):
    get_body(post_decision(linked_client, quote, "reject"))

    assert mailbox.receive_mails(linked_client.email) == []
