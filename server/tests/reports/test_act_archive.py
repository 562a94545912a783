from datetime import date
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import pytest
from sqlalchemy import text

from plantroom.reports.file_names import ActFileNames

DAY = date(2026, 7, 5)


def download_archive(user):
    response = user.get("/reports/acts", month="2026-07-01")
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def create_name(building_name):
    return ActFileNames().create_name(building_name=building_name, day=DAY, act_number="7-7F3A")


def test_archive_has_only_the_approved_acts_of_the_month(manager, close_job):
    act = close_job(closedAt="2026-07-05T22:00:00Z")
    close_job(decision=None)
    close_job(decision="reject")
    close_job(closedAt="2026-08-05T07:00:00Z")

    archive = download_archive(manager)

    assert {name: archive.read(name) for name in archive.namelist()} == {
        f"Põhja 12 - 2026-07-06 - {act['number']}.pdf": manager.get(
            f"/media/{act['pdfRemoteKey']}"
        ).content
    }


def test_other_company_gets_an_empty_archive(other_workspace, close_job):
    close_job()

    assert download_archive(other_workspace.admin).namelist() == []


def test_lost_pdf_is_replaced_by_a_note(manager, close_job, settings, connection):
    lost_act = close_job()
    close_job(closedAt="2026-07-06T07:00:00Z")
    statement = text("SELECT storage_path FROM media_files WHERE key = :key")
    Path(
        settings.media_url, connection.scalar(statement, {"key": lost_act["pdfRemoteKey"]})
    ).unlink()

    names = download_archive(manager).namelist()

    assert [Path(name).suffix for name in names] == [".txt", ".pdf"]


@pytest.mark.parametrize(
    ("building_name", "expected_prefix"),
    [
        ("Łódź, Тепловой узел №2", "Łódź, Тепловой узел №2 - "),
        ("../../etc/passwd", "etc passwd - "),
        ('C:\\Block "A"?', "C Block A - "),
        ("a\r\nb\u202ec", "a b c - "),
        (".hidden", "hidden - "),
        ("///", ""),
    ],
)
def test_file_name_is_safe_and_readable(building_name, expected_prefix):
    assert create_name(building_name) == f"{expected_prefix}2026-07-05 - 7-7F3A"


def test_long_name_fits_a_file_system():
    assert len(create_name("€" * 200).encode()) < 200


def test_repeated_name_is_numbered():
    names = ActFileNames()
    fields = {"building_name": "Oak", "day": DAY, "act_number": "7-7F3A"}
    first_name = names.create_name(**fields)

    assert names.create_name(**fields) == f"{first_name} (2)"
