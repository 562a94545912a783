from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from celery import Celery
from sqlalchemy import text

from plantroom.media.cleanup import remove_unreferenced_media
from plantroom.worker.broker import configure_database_broker, purge_consumed_messages
from plantroom.worker.cleanup import purge_expired_rows
from plantroom.worker.tasks import run_exclusively
from tests.support.api import get_body
from tests.support.processes import wait_until
from tests.support.visits import submit_visit, upload_photo


@pytest.fixture
def execute_sql(engine, workspace):
    """Commit a statement in which `:id` is the workspace's company, and return its row count."""

    def execute_statement(statement):
        with engine.begin() as connection:
            return connection.execute(text(statement), {"id": workspace.company_id}).rowcount

    return execute_statement


@pytest.fixture
def age_media(mailbox, execute_sql):
    """Run the cleanup, and move the times that it recorded `day_count` days back."""

    def move_times_back(day_count):
        mailbox.run_task(remove_unreferenced_media)
        execute_sql(
            "UPDATE media_files"
            f" SET unreferenced_since = unreferenced_since - interval '{day_count} days'"
            " WHERE company_id = :id"
        )

    return move_times_back


def count_stored_files(settings, workspace):
    return len(list(Path(settings.media_url, workspace.company_id).glob("*/*")))


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(89, 1), (91, 0)])
def test_unreferenced_upload_is_kept_for_90_days(
    settings, workspace, technician, mailbox, age_media, day_count, expected_file_count
):
    upload_photo(technician)
    age_media(day_count)

    mailbox.run_task(remove_unreferenced_media)

    assert count_stored_files(settings, workspace) == expected_file_count


def test_upload_attached_after_90_days_is_kept(technician, job, mailbox, age_media):
    photo = upload_photo(technician)
    age_media(91)
    submit_visit(technician, job, photos=[photo])

    mailbox.run_task(remove_unreferenced_media)

    assert technician.get(f"/media/{photo['remoteKey']}").status_code == 200


def test_upload_attached_during_the_cleanup_is_kept(
    connection, execute_sql, workspace, technician, job, mailbox, age_media
):
    key = upload_photo(technician)["remoteKey"]
    age_media(91)
    values = {"id": workspace.company_id, "job_id": job["id"], "key": key}
    for statement in (
        "SELECT FROM company_revisions WHERE company_id = :id FOR NO KEY UPDATE",
        "INSERT INTO job_photos (company_id, job_id, remote_key, position, taken_at)"
        " VALUES (:id, :job_id, :key, 0, now())",
    ):
        connection.execute(text(statement), values)
    blocked_sessions = (
        "SELECT FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    with ThreadPoolExecutor() as executor:
        cleanup = executor.submit(mailbox.run_task, remove_unreferenced_media)
        wait_until(lambda: execute_sql(blocked_sessions) or cleanup.done())
        connection.commit()
        cleanup.result()

    assert technician.get(f"/media/{key}").status_code == 200


@pytest.mark.parametrize(
    ("table", "column", "day_count"),
    [
        ("device_sessions", "last_used_at", 61),
        ("idempotency_records", "created_at", 91),
        ("password_codes", "expires_at", 1),
    ],
)
def test_row_is_purged_only_once_expired(
    client, admin, mailbox, execute_sql, table, column, day_count
):
    get_body(admin.post("/departments", {"name": "Heating"}, idempotency_key="first"))
    get_body(client.post("/auth/reset-code", json={"email": admin.email}))
    mailbox.receive_mails(admin.email)
    age_rows = f"UPDATE {table} SET {column} = now() - interval '{day_count} days'"

    mailbox.run_task(purge_expired_rows)
    assert execute_sql(f"{age_rows} WHERE company_id = :id") == 1

    mailbox.run_task(purge_expired_rows)
    assert execute_sql(f"SELECT FROM {table} WHERE company_id = :id") == 0


@pytest.mark.parametrize(("day_count", "expected_count"), [(34, 1), (36, 0)])
def test_notice_is_purged_once_it_leaves_the_sync_window(
    job, mailbox, execute_sql, day_count, expected_count
):
    created_at = f"now() - interval '{day_count} days'"
    execute_sql(f"UPDATE notices SET created_at = {created_at} WHERE company_id = :id")

    mailbox.run_task(purge_expired_rows)

    assert execute_sql("SELECT FROM notices WHERE company_id = :id") == expected_count


def test_only_expired_attempt_counters_are_purged(mailbox, execute_sql):
    execute_sql(
        "INSERT INTO attempt_counters VALUES"
        " ('expired', 1, now() - interval '1 minute'), ('current', 1, now() + interval '1 hour')"
    )

    mailbox.run_task(purge_expired_rows)

    assert execute_sql("SELECT FROM attempt_counters WHERE key = 'expired'") == 0
    assert execute_sql("SELECT FROM attempt_counters WHERE key = 'current'") == 1


def test_only_consumed_broker_messages_are_purged(settings, mailbox, execute_sql):
    app = Celery(set_as_current=False)
    configure_database_broker(app, settings.database_url)
    with app.connection_for_write() as broker, broker.SimpleQueue("purge") as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

        mailbox.run_task(purge_consumed_messages)

        assert execute_sql("SELECT FROM broker.kombu_message WHERE NOT visible") == 0
        assert queue.get_nowait().payload == "waiting"


def test_task_does_not_run_while_it_is_running(mailbox):
    runs = []

    async def start_second_run(context):
        runs.append(context)
        await run_exclusively(start_second_run, context)

    mailbox.run_task(start_second_run)

    assert len(runs) == 1
