from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from plantroom import limits
from plantroom.errors import ApiError
from plantroom.imports.parsing import parse_file
from tests.support.imports import (
    HEADER,
    create_workbook,
    read_buildings,
    read_errors,
    save_workbook,
)

SHEET_PATH = "xl/worksheets/sheet1.xml"


def create_serial_file(value, number_format=None):
    workbook = create_workbook(["Oak", "1 High St", None, "Pump", "P-1", value])
    if number_format:
        workbook.active["F2"].number_format = number_format
    return save_workbook(workbook)


def read_serial(content):
    [(_, _, _, [(_, _, serial)])] = read_buildings(content)
    return serial


def replace_sheet_xml(content, old, new):
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        assert old in source.read(SHEET_PATH)
        for name in source.namelist():
            data = source.read(name)
            target.writestr(name, data.replace(old, new) if name == SHEET_PATH else data)
    return output.getvalue()


def get_refusal_code(content):
    with pytest.raises(ApiError) as error:
        parse_file(content)
    return error.value.code


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        ("007123", "@", "007123"),
        (7123.0, "General", "7123"),
        (0, "General", "0"),
        (7123, "000000", "007123"),
        (12345678, "000000", "12345678"),
        (7123, '"SN-"00\\-0000', "SN-00-7123"),
        (7123, "#,##0.00", "7123"),
        (123456789012345, "0.00E+00", "123456789012345"),
        (12.3, "General", "12.3"),
    ],
)
def test_serial_is_read_as_typed(value, number_format, expected):
    assert read_serial(create_serial_file(value, number_format)) == expected


@pytest.mark.parametrize(
    ("value", "cause"),
    [
        (12345678901234567, "rounded_number"),
        (date(2027, 3, 12), "unexpected_date"),
        ("#REF!", "formula_error"),
        ("=1+1", "formula_error"),
    ],
)
def test_serial_that_the_spreadsheet_lost_is_an_error(value, cause):
    assert read_errors(create_serial_file(value)) == [(2, "serial", cause)]


@pytest.mark.parametrize(
    ("cell_xml", "expected"),
    [(b'<c r="F2"><f>A1</f><v>42</v>', "42"), (b'<c r="F2" t="str"><f>A1</f><v></v>', "")],
)
def test_formula_gives_its_stored_result(cell_xml, expected):
    content = replace_sheet_xml(create_serial_file("=A1"), b'<c r="F2"><f>A1</f><v />', cell_xml)

    assert read_serial(content) == expected


def test_date_in_the_notes_is_kept():
    content = save_workbook(create_workbook(["Oak", "1 High St", date(2027, 3, 12)]))

    assert read_buildings(content) == [("Oak", "1 High St", "2027-03-12", [])]


def test_wrong_declared_dimension_cuts_nothing_off():
    content = replace_sheet_xml(create_serial_file("7"), b'ref="A1:F2"', b'ref="A1:A1"')

    assert read_serial(content) == "7"


def test_every_visible_sheet_with_a_header_is_imported():
    workbook = create_workbook(["Oak", "1 High St"])
    workbook.create_sheet("Cover", 0).append(["Prepared by Anna"])
    for title, state in [("South", "visible"), ("Old", "hidden")]:
        sheet = workbook.create_sheet(title)
        sheet.sheet_state = state
        sheet.append(HEADER)
        sheet.append([title, "2 High St"])
    content = save_workbook(workbook)

    assert [building[0] for building in read_buildings(content)] == ["Oak", "South"]
    assert sorted(parse_file(content).ignored_sheets) == ["Cover", "Old"]


def test_error_names_its_sheet_and_counts_empty_rows():
    workbook = create_workbook([], [], ["Oak"])
    workbook.active.title = "North"
    workbook.create_sheet("Empty")

    [error] = parse_file(save_workbook(workbook)).errors

    assert (error.sheet, error.row, error.column) == ("North", 4, "address")


def test_zip_bomb_is_refused():
    padding = b" " * limits.MAX_IMPORT_UNPACKED_BYTES
    content = replace_sheet_xml(create_serial_file("7"), b"<sheetData>", b"<sheetData>" + padding)

    assert get_refusal_code(content) == "import_too_large"


def test_old_excel_format_is_named():
    content = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(504)

    assert get_refusal_code(content) == "import_old_format"


def test_truncated_workbook_is_unreadable():
    assert get_refusal_code(create_serial_file("7")[:900]) == "import_unreadable"


def test_damaged_sheet_is_unreadable():
    content = replace_sheet_xml(create_serial_file("7"), b"</sheetData>", b"<")

    assert get_refusal_code(content) == "import_unreadable"
