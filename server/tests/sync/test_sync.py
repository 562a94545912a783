from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import text
from typer.testing import CliRunner

from plantroom import limits
from plantroom.cli import cli
from plantroom.sync.collections import COLLECTIONS
from plantroom.sync.schemas import SyncChanges
from plantroom.sync.service import WINDOW_LENGTH
from tests.support.api import get_body, get_ids, run_concurrently
from tests.support.cache import SyncCache, create_synced_cache, download_records
from tests.support.processes import wait_until
from tests.support.queries import count_queries
from tests.support.visits import submit_visit, upload_photo


@pytest.fixture
def _small_pages(monkeypatch):
    monkeypatch.setattr(limits, "SYNC_PAGE_SIZE", 2)


def _wait_for_blocked_transactions(connection, *, expected_count):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    def are_blocked():
        connection.execute(text("SELECT pg_stat_clear_snapshot()"))
        return connection.scalar(statement) == expected_count

    wait_until(are_blocked)


def test_every_field_of_sync_changes_has_a_collection():
    assert {collection.name for collection in COLLECTIONS} == set(SyncChanges.model_fields)


def test_sync_without_a_cursor_is_a_reset(admin):
    assert SyncCache(admin).fetch_page()["reset"]


def test_damaged_cursor_starts_a_full_download(admin):
    assert get_body(admin.get("/sync", since="damaged"))["reset"]


def test_new_epoch_starts_a_full_download(admin, database_url):
    cache = create_synced_cache(admin)

    CliRunner().invoke(cli, ["reset-epoch"], env={"DATABASE_URL": database_url})

    assert cache.fetch_page()["reset"]


def test_later_sync_sends_only_the_changed_record(workspace, admin, job):
    cache = create_synced_cache(admin)
    job = workspace.update_job(job, title="Yearly check")

    changes = cache.fetch_page()["changes"]

    assert {name: records for name, records in changes.items() if records} == {"jobs": [job]}


def test_sync_without_changes_takes_three_queries(client, admin):
    assert count_queries(client, create_synced_cache(admin).fetch_page) == 3


def test_query_count_does_not_grow_with_the_record_count(client, workspace, admin, technician):
    def create_rework_job():
        job = workspace.create_job(assigneeId=technician.id)
        workspace.decide_act(submit_visit(technician, job), "reject", "No photo")

    create_rework_job()
    expected_count = count_queries(client, SyncCache(admin).fetch_page)
    create_rework_job()
    create_rework_job()

    assert count_queries(client, SyncCache(admin).fetch_page) == expected_count


def test_new_photo_sends_its_job_again(manager, technician, job):
    cache = create_synced_cache(technician)
    photo = upload_photo(manager)
    get_body(manager.post(f"/jobs/{job['id']}/photos", {"photos": [photo]}))

    assert cache.fetch_all_pages()["jobs"][job["id"]]["photos"] == [photo]


def test_read_notice_is_sent_again(technician, job):
    cache = create_synced_cache(technician)
    get_body(technician.post("/notices/read", {"all": True}))

    assert [notice["read"] for notice in cache.fetch_page()["changes"]["notices"]] == [True]


def test_renamed_building_reaches_a_rework_visit(workspace, technician, building, job):
    workspace.decide_act(submit_visit(technician, job), "reject", "No photo")
    cache = create_synced_cache(technician)

    workspace.update_building(building, name="Põhja 14")

    assert cache.fetch_all_pages() == download_records(technician)


def test_reassigned_job_is_removed_for_its_previous_assignee(workspace, technician, job):
    cache = create_synced_cache(technician)
    workspace.update_job(job, assigneeId=None)

    assert cache.fetch_page()["removedIds"] == {"jobs": [job["id"]]}


def test_job_reassigned_away_and_back_stays_in_the_cache(workspace, technician, job):
    cache = create_synced_cache(technician)
    workspace.update_job(job, assigneeId=None)
    workspace.update_job(job, assigneeId=technician.id)

    assert list(cache.fetch_all_pages()["jobs"]) == [job["id"]]


def test_deleted_department_is_removed(admin):
    department = get_body(admin.post("/departments", {"name": "North"}))
    cache = create_synced_cache(admin)
    get_body(admin.delete(f"/departments/{department['id']}"))

    assert cache.fetch_all_pages()["departments"] == {}


def test_linking_a_client_brings_the_existing_jobs(workspace, property_manager, building, job):
    cache = create_synced_cache(property_manager)
    workspace.update_building(building, managerUserIds=[property_manager.id])

    assert list(cache.fetch_all_pages()["jobs"]) == [job["id"]]


def test_unlinking_a_client_removes_the_jobs(workspace, property_manager, building, job):
    workspace.update_building(building, managerUserIds=[property_manager.id])
    cache = create_synced_cache(property_manager)
    workspace.update_building(building, managerUserIds=[])

    assert cache.fetch_all_pages()["jobs"] == {}


def test_client_receives_no_internal_building_field(workspace, property_manager):
    workspace.create_building(notes="Door code 1234", managerUserIds=[property_manager.id])

    (building,) = download_records(property_manager)["buildings"].values()

    assert set(building) == {"id", "name", "address", "archived", "equipment", "openFaults"}


def test_client_receives_no_unapproved_act(workspace, property_manager, technician, building, job):
    workspace.update_building(building, managerUserIds=[property_manager.id])
    submit_visit(technician, job)

    assert download_records(property_manager)["jobs"][job["id"]]["acts"] == []


def test_client_receives_no_other_client(workspace, admin, property_manager):
    workspace.add_user("propertyManager")

    assert set(download_records(property_manager)["users"]) == {admin.id, property_manager.id}


def test_job_closed_before_the_window_is_omitted(workspace, admin, job):
    closed_job = workspace.create_job()
    get_body(admin.post(f"/jobs/{closed_job['id']}/cancel"))

    with time_machine.travel(datetime.now(UTC) + WINDOW_LENGTH + timedelta(days=1)):
        admin.log_in()
        page = SyncCache(admin).fetch_page()

    assert get_ids(page["changes"]["jobs"]) == [job["id"]]


def test_job_closed_during_a_long_absence_leaves_the_cache(admin, technician, job):
    cache = create_synced_cache(technician)
    get_body(admin.post(f"/jobs/{job['id']}/cancel"))

    with time_machine.travel(datetime.now(UTC) + WINDOW_LENGTH + timedelta(days=1)):
        technician.log_in()
        records = cache.fetch_all_pages()

    assert records["jobs"] == {}


def test_paged_download_equals_a_single_page(monkeypatch, admin, job):
    expected_records = download_records(admin)
    monkeypatch.setattr(limits, "SYNC_PAGE_SIZE", 2)

    assert download_records(admin) == expected_records


@pytest.mark.usefixtures("_small_pages")
def test_record_changed_between_pages_arrives(workspace, admin):
    cache = SyncCache(admin)
    cache.fetch_page()
    get_body(admin.patch("/company", {"version": 1, "name": "Renamed"}))

    assert cache.fetch_all_pages()["companies"][workspace.company_id]["name"] == "Renamed"


@pytest.mark.usefixtures("_small_pages")
def test_slow_transaction_and_a_later_one_both_arrive_across_pages(
    workspace, admin, building, connection
):
    cache = SyncCache(admin)
    # Holding the building's row stalls its edit after it has taken a revision.
    connection.execute(
        text("SELECT 1 FROM buildings WHERE id = :id FOR UPDATE"), {"id": building["id"]}
    )
    with ThreadPoolExecutor() as executor:
        slow_write = executor.submit(
            admin.patch,
            f"/buildings/{building['id']}",
            {"version": building["version"], "name": "Slow"},
        )
        _wait_for_blocked_transactions(connection, expected_count=1)
        later_write = executor.submit(admin.patch, "/company", {"version": 1, "name": "Later"})
        _wait_for_blocked_transactions(connection, expected_count=2)
        cache.fetch_page()
        connection.rollback()
    get_body(slow_write.result())
    get_body(later_write.result())

    records = cache.fetch_all_pages()

    assert records["buildings"][building["id"]]["name"] == "Slow"
    assert records["companies"][workspace.company_id]["name"] == "Later"


@pytest.mark.usefixtures("_small_pages")
def test_sync_during_concurrent_writes_misses_nothing(workspace, admin, building):
    cache = create_synced_cache(admin)

    def create_jobs():
        for _ in range(5):
            workspace.create_job(buildingId=building["id"])

    def sync_repeatedly():
        for _ in range(20):
            cache.fetch_page()

    run_concurrently(sync_repeatedly, *[create_jobs] * 4)

    numbers = [job["number"] for job in cache.fetch_all_pages()["jobs"].values()]
    assert sorted(numbers) == list(range(1, 21))
