from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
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

_NumberedCells = tuple[int, tuple[Any, ...]]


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


def _iterate_rows(sheet: Any) -> Iterator[_NumberedCells]:
    # Some exporters declare a wrong size, which would silently cut off rows and columns.
    sheet.reset_dimensions()
    for number, cells in enumerate(sheet.iter_rows(max_row=_LAST_SHEET_ROW), start=1):
        if cells:
            yield number, cells[: limits.MAX_IMPORT_COLUMNS]


def _read_cell(result: Any, source: Any) -> Cell:
    if result.data_type == "e":
        return Cell(str(result.value), RowErrorCause.FORMULA_ERROR)
    # A formula whose result is empty text has the type "str"; one never calculated does not.
    if source.data_type == "f" and result.value is None and result.data_type != "str":
        formula = source.value if isinstance(source.value, str) else ""
        return Cell(formula, RowErrorCause.FORMULA_ERROR)
    return format_cell_value(result.value, result.number_format)


class _WorkbookReader:
    """openpyxl exposes either formulas or their stored results, so a formula needs both views."""

    def __init__(self, content: bytes) -> None:
        self._content = content
        self.workbook = self._load_workbook(data_only=False)

    def _load_workbook(self, *, data_only: bool) -> Workbook:
        file = BytesIO(self._content)
        return load_workbook(file, read_only=True, data_only=data_only, keep_links=False)

    @cached_property
    def _result_workbook(self) -> Workbook:
        return self._load_workbook(data_only=True)

    def _iterate_result_rows(self, title: str) -> Iterator[_NumberedCells]:
        """Parse the sheet a second time only once a formula asks for a row."""
        yield from _iterate_rows(self._result_workbook[title])

    def read_rows(self, title: str) -> Iterator[Row]:
        sheet_name = title if len(self.workbook.sheetnames) > 1 else None
        result_rows = self._iterate_result_rows(title)
        with _refuse_damaged_workbook():
            for number, cells in _iterate_rows(self.workbook[title]):
                results = cells
                if any(cell.data_type == "f" for cell in cells):
                    results = next(row[1] for row in result_rows if row[0] == number)
                yield Row(sheet_name, number, list(map(_read_cell, results, cells)))


def read_xlsx_tables(content: bytes) -> tuple[list[Table], list[str]]:
    """Return the table of each visible sheet that is not empty, and the hidden sheets' titles."""
    with _refuse_damaged_workbook():
        _check_container(content)
        reader = _WorkbookReader(content)
    tables = []
    hidden_titles = []
    for sheet in reader.workbook.worksheets:
        if sheet.sheet_state != "visible":
            hidden_titles.append(sheet.title)
        elif table := find_table(reader.read_rows(sheet.title), allows_extra_cells=True):
            tables.append(table)
    return tables, hidden_titles
