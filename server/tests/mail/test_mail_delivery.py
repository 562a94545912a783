import asyncio
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from sqlalchemy import text

from plantroom.core.database import create_database_engine
from plantroom.mail import delivery
from plantroom.mail.mailer import SmtpMailer
from plantroom.media.storage import MediaStorage
from plantroom.settings import SmtpSettings
from plantroom.worker.context import WorkerContext
from plantroom.worker.runner import run_task
from tests.support.api import run_concurrently
from tests.support.processes import find_free_port, run_command, wait_until
from tests.support.visits import submit_visit
from tests.support.workspace import create_workspace


class SmtpListener:
    def __init__(self):
        self.port = find_free_port()
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def get_messages(self, email):
        return [
            message_from_bytes(envelope.content, policy=policy.default)
            for envelope in self.envelopes
            if envelope.rcpt_tos == [email]
        ]


@pytest.fixture
def smtp_listener():
    listener = SmtpListener()
    controller = Controller(listener, hostname="127.0.0.1", port=listener.port, ready_timeout=60)
    controller.start()
    yield listener
    controller.stop()


@pytest.fixture
def send_through_smtp(settings, smtp_listener):
    smtp_settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_listener.port,
        smtp_security="none",
        smtp_username="",
        mail_from="plantroom@example.com",
    )
    mailer = SmtpMailer(smtp_settings)
    return lambda: asyncio.run(
        run_task(delivery.send_queued_mail, settings=settings, mailer=mailer)
    )


def test_worker_process_sends_through_smtp(settings, smtp_listener, technician, job):
    variables = {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_listener.port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "MAIL_FROM": "plantroom@example.com",
    }

    with run_command(settings, "worker", **variables):
        wait_until(lambda: smtp_listener.get_messages(technician.email))

    [message] = smtp_listener.get_messages(technician.email)
    assert message["Subject"] == "New job: Monthly check, Põhja 12"


def test_act_has_text_html_and_pdf_parts(
    workspace, building, job, technician, property_manager, smtp_listener, send_through_smtp
):
    workspace.update_building(building, managerUserIds=[property_manager.id])
    workspace.decide_act(submit_visit(technician, job), "approve")

    send_through_smtp()

    [message] = smtp_listener.get_messages(property_manager.email)
    assert [(part.get_content_type(), part.defects) for part in message.walk()] == [
        ("multipart/mixed", []),
        ("multipart/alternative", []),
        ("text/plain", []),
        ("text/html", []),
        ("application/pdf", []),
    ]


@pytest.mark.parametrize(
    "name",
    ['A "B" <c@example.com>, D', "A\r\nBcc: b@example.com", "=?utf-8?q?A?=", "Тепловой узел №2"],
)
def test_user_text_is_literal_in_headers(client, smtp_listener, send_through_smtp, name):
    workspace = create_workspace(client, name=name)
    technician = workspace.add_user("technician")
    workspace.create_job(assigneeId=technician.id, title=name * 5)

    send_through_smtp()

    [message] = smtp_listener.get_messages(technician.email)
    [sender] = message["From"].addresses
    expected_name = name.replace("\r\n", " ")
    assert (sender.display_name, sender.addr_spec) == (expected_name, "plantroom@example.com")
    assert message["Subject"] == f"New job: {expected_name * 5}, Põhja 12"


def test_failed_mail_waits_for_its_retry_delay(mailbox, technician, job):
    mailbox.is_available = False
    mailbox.receive_mails(technician.email)
    mailbox.is_available = True

    assert mailbox.receive_mails(technician.email) == []
    with time_machine.travel(timedelta(seconds=31)):
        assert len(mailbox.receive_mails(technician.email)) == 1


def test_retry_delay_grows_to_30_minutes():
    delays = [delivery.get_retry_delay(count).total_seconds() for count in range(1, 6)]

    assert delays == [30, 120, 600, 1800, 1800]


def test_mail_is_discarded_after_its_last_attempt(
    monkeypatch, connection, mailbox, technician, job
):
    monkeypatch.setattr(delivery, "MAX_ATTEMPT_COUNT", 1)
    mailbox.is_available = False

    mailbox.receive_mails(technician.email)

    statement = text("SELECT count(*) FROM queued_mails WHERE user_id = :id")
    assert connection.scalar(statement, {"id": technician.id}) == 0


def test_concurrent_senders_send_each_mail_once(settings, workspace, technician, mailbox):
    for _ in range(6):
        workspace.create_job(assigneeId=technician.id)

    async def send_mail():
        engine = create_database_engine(settings)
        storage = MediaStorage(settings.media_url)
        await delivery.send_queued_mail(WorkerContext(settings, engine, storage, mailbox))
        await engine.dispose()

    run_concurrently(*[lambda: asyncio.run(send_mail())] * 3)

    assert len(mailbox.receive_mails(technician.email)) == 6
