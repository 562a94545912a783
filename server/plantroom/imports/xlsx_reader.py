from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook

from plantroom import limits
from plantroom.errors import ApiError, ErrorCode
from plantroom.imports.schemas import RowErrorCause
from plantroom.imports.table import Cell, Row, Table, find_table
from plantroom.imports.xlsx_cells import format_cell_value

_ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files, and of XLSX files that have a password
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
_LAST_SHEET_ROW = 1_048_576


def is_workbook(content: bytes) -> bool:
    return content.startswith((_ZIP_SIGNATURE, _COMPOUND_FILE_SIGNATURE))


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    # openpyxl has no exception class of its own for damaged input.
    try:
        yield
    except ApiError:
        raise
    except Exception as error:
        raise ApiError(
            ErrorCode.IMPORT_UNREADABLE, f"file is not a valid XLSX workbook: {error!r:.200}"
        ) from error


def _check_container(content: bytes) -> None:
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        raise ApiError(
            ErrorCode.IMPORT_OLD_FORMAT,
            "file is an Excel 97-2003 (.xls) or password-protected workbook;"
            " save it as .xlsx without a password, or as CSV",
        )
    # zipfile never reads past a member's declared size, so the sum is an upper bound.
    with ZipFile(BytesIO(content)) as archive:
        size = sum(member.file_size for member in archive.infolist())
    if size > limits.MAX_IMPORT_UNPACKED_BYTES:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE,
            f"workbook unpacks to {size} bytes, over {limits.MAX_IMPORT_UNPACKED_BYTES}",
        )


def _iterate_cells(workbook: Workbook, title: str) -> Iterator[tuple[Any, ...]]:
    sheet: Any = workbook[title]
    # Some exporters declare a wrong size, which would silently cut off rows and columns.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows(max_row=_LAST_SHEET_ROW):
        yield cells[: limits.MAX_IMPORT_COLUMNS]


def _read_cell(result: Any, source: Any) -> Cell:
    if result.data_type == "e":
        return Cell(str(result.value), RowErrorCause.FORMULA_ERROR)
    # A formula whose result is empty text has the type "str"; one never calculated does not.
    if source.data_type == "f" and result.value is None and result.data_type != "str":
        formula = source.value if isinstance(source.value, str) else ""
        return Cell(formula, RowErrorCause.FORMULA_ERROR)
    return format_cell_value(result.value, result.number_format)


def _read_rows(results: Workbook, sources: Workbook, title: str) -> Iterator[Row]:
    sheet_name = title if len(results.sheetnames) > 1 else None
    with _refuse_damaged_workbook():
        rows = zip(_iterate_cells(results, title), _iterate_cells(sources, title), strict=True)
        for number, (result_cells, source_cells) in enumerate(rows, start=1):
            if result_cells:
                yield Row(sheet_name, number, list(map(_read_cell, result_cells, source_cells)))


def read_xlsx_tables(content: bytes) -> tuple[list[Table], list[str]]:
    """Return the table of each visible sheet that is not empty, and the hidden sheets' titles."""
    with _refuse_damaged_workbook():
        _check_container(content)
        # openpyxl exposes either formulas or their stored results, never both.
        results, sources = (
            load_workbook(BytesIO(content), read_only=True, data_only=data_only, keep_links=False)
            for data_only in (True, False)
        )
    tables = []
    hidden_titles = []
    for sheet in results.worksheets:
        if sheet.sheet_state != "visible":
            hidden_titles.append(sheet.title)
        elif table := find_table(
            _read_rows(results, sources, sheet.title), allows_extra_cells=True
        ):
            tables.append(table)
    return tables, hidden_titles
