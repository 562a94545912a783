from datetime import date, datetime
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from plantroom.acts.schemas import ActStatus
from plantroom.auth.actor import authenticate_actor
from plantroom.buildings.schemas import EquipmentKind
from plantroom.companies.schemas import Language
from plantroom.core.database import create_session
from plantroom.core.texts import load_texts
from plantroom.jobs.schemas import JobStatus, JobType
from plantroom.quotes.schemas import QuoteStatus
from plantroom.reports import workbook, xlsx_stream
from plantroom.reports.xlsx_stream import CellStyle, Column, XlsxStream
from tests.support.visits import create_answer
from tests.support.workspace import create_workspace

GASKETS = [{"name": "Gasket", "quantity": "2.5", "unit": "pcs"}]


def download_workbook(user):
    response = user.get("/reports/workbook", month="2026-07-01")
    assert response.status_code == 200, response.text
    return load_workbook(BytesIO(response.content))


def read_records(user, sheet_name):
    titles, *rows = download_workbook(user)[sheet_name].values
    return [dict(zip(titles, row, strict=True)) for row in rows]


def write_text_column(texts):
    stream = XlsxStream(ZoneInfo("UTC"))
    start = stream.start_table("Names", [Column("Name", 10, CellStyle.TEXT)])
    return BytesIO(start + stream.write_rows([text] for text in texts) + stream.finish())


def test_visit_has_local_dates_and_numbers(manager, close_job, approve_quote):
    act = close_job(job=approve_quote("2480.50"), closedAt="2026-07-05T07:30:00Z")

    [visit] = read_records(manager, "Visits")

    expected_values = {
        "Act": act["number"],
        "Object": "Põhja 12",
        "Closed": datetime.fromisoformat("2026-07-05T10:30"),
        "Deadline": datetime.fromisoformat("2097-07-05"),
        "Hours": 1.5,
        "Act status": "Approved",
        "Approved quote": 2480.5,
        "Currency": "EUR",
        "On time": "Yes",
    }
    assert {title: visit[title] for title in expected_values} == expected_values


def test_reworked_job_is_invoiced_once(manager, close_job, approve_quote):
    job = approve_quote("100")
    close_job(job=job, materials=GASKETS, decision="reject")
    close_job(job=job, materials=GASKETS, closedAt="2026-07-05T09:00:00Z")

    visits = read_records(manager, "Visits")

    assert [(row["Act status"], row["Approved quote"]) for row in visits] == [
        ("Rejected", None),
        ("Approved", 100),
    ]
    assert [row["Quantity"] for row in read_records(manager, "Materials")] == [2.5]


def test_readings_omit_na_answers_and_plain_checks(manager, building, close_job):
    close_job(
        answers=[
            create_answer(building, reading="0"),
            create_answer(building, itemId=str(uuid4()), result="na"),
            create_answer(building, itemId=str(uuid4()), needsReading=False),
        ]
    )

    readings = read_records(manager, "Readings")

    assert [(row["Reading"], row["Serial number"]) for row in readings] == [(0, "007123")]


def test_quote_has_its_amount_and_decision(manager, approve_quote):
    approve_quote("312.50")

    [quote] = read_records(manager, "Quotes")

    assert (quote["Amount"], quote["Decision"], quote["Job status"]) == (
        312.5,
        "Approved",
        "Scheduled",
    )


def test_rows_keep_their_order_across_batches(manager, close_job, monkeypatch):
    monkeypatch.setattr(workbook, "BATCH_SIZE", 2)
    for hour in (9, 7, 8):
        close_job(closedAt=f"2026-07-05T0{hour}:00:00Z", materials=GASKETS)

    assert [row["Closed"].hour for row in read_records(manager, "Materials")] == [10, 11, 12]


def test_every_sheet_has_a_frozen_header_that_fits(manager):
    for sheet in download_workbook(manager):
        widths = sheet.column_dimensions
        assert sheet.freeze_panes == "A2"
        assert all(widths[cell.column_letter].width > len(cell.value) for cell in sheet[1])


def test_workbook_is_in_the_company_language(client):
    admin = create_workspace(client, language="fr").admin

    assert download_workbook(admin).sheetnames == ["Visites", "Matériel", "Relevés", "Devis"]


def test_other_company_has_no_rows(other_workspace, close_job, approve_quote):
    close_job(job=approve_quote("100"), materials=GASKETS)

    assert [sheet.max_row for sheet in download_workbook(other_workspace.admin)] == [1, 1, 1, 1]


def test_no_connection_is_held_between_chunks(client, settings, manager, close_job):
    close_job(materials=GASKETS)
    engine = client.app.state.engine

    async def count_connections():
        async with create_session(engine) as session:
            actor = await authenticate_actor(
                session, access_token=manager.tokens["accessToken"], secret_key=settings.secret_key
            )
            chunks = await workbook.export_workbook(
                session, engine=engine, actor=actor, first_day=date(2026, 7, 1)
            )
        return {engine.pool.checkedout() async for _ in chunks}

    assert client.portal.call(count_connections) == {0}


@pytest.mark.parametrize(
    "text", ["=1+1", "@SUM(A1)", "007", '<b> & "x"', "Łódź, Тепловой узел №2, m³ °C", "a\n b"]
)
def test_text_stays_text(text):
    cell = load_workbook(write_text_column([text])).active["A2"]

    assert (cell.value, cell.data_type, cell.quotePrefix) == (text, "s", True)


def test_control_characters_become_spaces():
    assert load_workbook(write_text_column(["a\x01b\x0bc\uffff"])).active["A2"].value == "a b c "


def test_text_that_resembles_an_excel_escape_is_escaped():
    strings = ZipFile(write_text_column(["_x0041_"])).read("xl/sharedStrings.xml")

    assert b">_x005F_x0041_<" in strings


def test_full_sheet_continues_on_the_next(monkeypatch):
    monkeypatch.setattr(xlsx_stream, "MAX_SHEET_ROWS", 3)

    sheets = load_workbook(write_text_column("abc"))

    assert {sheet.title: [value for (value,) in sheet.values] for sheet in sheets} == {
        "Names": ["Name", "a", "b"],
        "Names 2": ["Name", "c"],
    }


@pytest.mark.parametrize("language", Language)
def test_language_has_every_text(language):
    texts = load_texts("plantroom.reports", language)
    expected_keys = {
        name: set(section) for name, section in load_texts("plantroom.reports", Language.EN).items()
    } | {
        "act_status": set(ActStatus),
        "equipment_kind": set(EquipmentKind),
        "job_status": set(JobStatus),
        "job_type": set(JobType),
        "quote_status": set(QuoteStatus),
    }

    assert {name: set(section) for name, section in texts.items()} == expected_keys
