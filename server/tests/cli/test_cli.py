import json

import pytest
from typer.testing import CliRunner

from plantroom.app import create_openapi_document
from plantroom.cli import cli
from tests.support.api import PASSWORD, ApiUser
from tests.support.cache import create_synced_cache
from tests.support.workspace import create_email

COMPANY_OPTIONS = [
    *("--name", "Northside", "--time-zone", "Europe/Tallinn", "--currency", "EUR"),
    *("--language", "en", "--admin-name", "Mari Tamm"),
]


@pytest.fixture
def run_cli(database_url):
    def invoke_cli(*arguments, stdin=None, **variables):
        environment = {"DATABASE_URL": database_url} | variables
        return CliRunner().invoke(cli, arguments, stdin, environment, catch_exceptions=False)

    return invoke_cli


@pytest.fixture
def create_company(run_cli):
    return lambda email, *options: run_cli(
        "create-company",
        *(*COMPANY_OPTIONS, "--admin-email", email, *options),
        stdin=f"{PASSWORD}\n{PASSWORD}\n",
    )


def test_admin_of_a_new_company_can_sign_in(client, create_company):
    email = create_email()

    create_company(email)

    assert ApiUser(client, email).tokens["role"] == "admin"


def test_prompted_password_is_not_printed(create_company):
    result = create_company(create_email())

    assert (result.exit_code, PASSWORD in result.output) == (0, False)


def test_taken_email_is_reported(create_company, admin):
    result = create_company(admin.email)

    assert result.exit_code == 1
    assert f"email {admin.email} already has an account" in result.output


def test_invalid_option_is_reported_by_name(create_company):
    result = create_company(create_email(), "--time-zone", "Tallinn")

    assert result.exit_code == 1
    assert "--time-zone: expected an IANA time zone name" in result.output


def test_missing_database_url_is_reported(run_cli):
    result = run_cli("migrate", DATABASE_URL=None)

    assert (result.exit_code, result.output) == (1, "DATABASE_URL: Field required\n")


def test_missing_database_is_reported_in_one_line(run_cli, database_url):
    result = run_cli("migrate", DATABASE_URL=database_url.replace("_test_", "_none_"))

    [line] = result.output.splitlines()
    assert (result.exit_code, "correct DATABASE_URL" in line) == (1, True)


def test_server_does_not_start_without_a_secret_key(run_cli, tmp_path):
    result = run_cli("serve", SECRET_KEY=None, MEDIA_URL=str(tmp_path))

    assert result.exit_code == 1
    assert "SECRET_KEY: Field required" in result.output


def test_reset_epoch_starts_a_full_download(run_cli, admin):
    cache = create_synced_cache(admin)

    run_cli("reset-epoch")

    assert cache.fetch_page()["reset"] is True


def test_export_writes_the_openapi_document(run_cli, tmp_path):
    path = tmp_path / "openapi.json"

    run_cli("export-openapi", "--output", str(path))

    assert json.loads(path.read_text()) == create_openapi_document()
