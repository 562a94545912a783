import asyncio
from decimal import Decimal
from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from pypdf import PdfReader

from dev.databases import create_database_if_missing, drop_database
from dev.demo.accounts import load_accounts
from dev.demo.seed import seed_empty_database
from plantroom.app import create_app
from plantroom.migrations.runner import migrate_database
from tests.support.api import ApiUser, get_body
from tests.support.cache import download_records

NORTHSIDE = "Northside Property Care"
ACCOUNTS = [*load_accounts(NORTHSIDE).values(), *load_accounts("Baltic Facility Services").values()]


@pytest.fixture(scope="module")
def demo_settings(settings):
    database_url = settings.database_url.replace("_test_", "_demo_")
    demo_settings = settings.model_copy(update={"database_url": database_url})
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        asyncio.run(seed_empty_database(demo_settings))
        yield demo_settings
    finally:
        drop_database(database_url)


@pytest.fixture(scope="module")
def demo_client(demo_settings):
    with TestClient(create_app(demo_settings)) as client:
        yield client


@pytest.fixture
def demo_manager(demo_client):
    account = load_accounts(NORTHSIDE)["manager"]
    return ApiUser(demo_client, account.email, account.password)


@pytest.mark.parametrize("account", ACCOUNTS, ids=lambda account: account.email)
def test_login_has_its_role_and_jobs(demo_client, account):
    user = ApiUser(demo_client, account.email, account.password)

    assert (user.tokens["role"], len(download_records(user)["jobs"]) > 3) == (account.role, True)


def test_jobs_are_in_every_state(demo_manager):
    jobs = download_records(demo_manager)["jobs"].values()

    statuses = {job["status"] for job in jobs}

    assert statuses >= {"draft", "scheduled", "inProgress", "submitted", "approved", "cancelled"}
    assert any(job["conflict"] for job in jobs)
    assert any(job["reworkVisit"] for job in jobs)


def test_pdf_has_the_number_of_its_act(demo_manager):
    [act] = get_body(demo_manager.get("/acts", limit=1))["items"]

    pdf = PdfReader(BytesIO(demo_manager.get(f"/media/{act['pdfRemoteKey']}").content))

    assert act["number"] in pdf.pages[0].extract_text()


def test_water_meter_rises_with_each_visit(demo_manager):
    acts = get_body(demo_manager.get("/acts", limit=200))["items"]

    readings = [
        Decimal(answer["reading"])
        for act in reversed(acts)
        if act["buildingName"] == "Birch Residences"
        for answer in get_body(demo_manager.get(f"/visits/{act['visitId']}"))["answers"]
        if answer["unit"] == "m³"
    ]

    assert len(readings) >= 6
    assert readings == sorted(set(readings))


def test_seeding_again_changes_nothing(demo_settings, demo_manager):
    records = download_records(demo_manager)

    asyncio.run(seed_empty_database(demo_settings))

    assert download_records(demo_manager) == records
