"""The rows that the CSV and XLSX readers produce, and the search for their header."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from plantroom import limits
from plantroom.imports.schemas import ImportColumn, RowError, RowErrorCause
from plantroom.imports.vocabulary import find_column, get_header_priority

REQUIRED_COLUMNS = (ImportColumn.NAME, ImportColumn.ADDRESS)


class Cell(NamedTuple):
    text: str
    # Why `text` may differ from what the user typed. It matters only in an imported column.
    problem: RowErrorCause | None = None


@dataclass(frozen=True, slots=True)
class Row:
    sheet: str | None
    number: int
    cells: list[Cell]
    # Why the row could not be split into cells
    problem: RowErrorCause | None = None

    @property
    def is_empty(self) -> bool:
        return not self.problem and not any(cell.text or cell.problem for cell in self.cells)

    def create_error(
        self, cause: RowErrorCause, column: ImportColumn | None = None, value: str = ""
    ) -> RowError:
        return RowError(
            sheet=self.sheet, row=self.number, column=column, cause=cause, value=shorten_text(value)
        )


@dataclass(frozen=True)
class Header:
    row: Row
    # The column of each cell, or None for an unknown one
    columns: list[ImportColumn | None]

    @property
    def missing_columns(self) -> list[ImportColumn]:
        return [column for column in REQUIRED_COLUMNS if column not in self.columns]

    @property
    def known_column_count(self) -> int:
        return len(set(self.columns) - {None})

    @property
    def rank(self) -> tuple[bool, int]:
        """Sort higher the more likely the row is the header."""
        return not self.missing_columns, self.known_column_count


@dataclass(frozen=True)
class Table:
    header: Header
    # The non-empty rows below the header
    rows: Iterator[Row]
    # In CSV, a cell past the header means that an unquoted delimiter shifted the others.
    allows_extra_cells: bool


def shorten_text(text: str) -> str:
    """Return the start of `text` for a preview, without characters that JSON cannot encode."""
    is_long = len(text) > limits.IMPORT_PREVIEW_TEXT_LENGTH
    start = text[: limits.IMPORT_PREVIEW_TEXT_LENGTH].encode(errors="replace").decode()
    return f"{start}…" if is_long else start


def _create_header(row: Row) -> Header:
    texts = [cell.text for cell in row.cells[: limits.MAX_IMPORT_COLUMNS]]
    columns = [find_column(text) for text in texts]
    for column in set(columns) - {None, *REQUIRED_COLUMNS}:
        priority_by_index = {
            index: get_header_priority(text)
            for index, text in enumerate(texts)
            if columns[index] == column
        }
        for index, priority in priority_by_index.items():
            if priority > min(priority_by_index.values()):
                columns[index] = None
    return Header(row, columns)


def find_table(rows: Iterator[Row], *, allows_extra_cells: bool) -> Table | None:
    """Skip to the first row that names the required columns, or else to the closest match.

    Return None if every row is empty.
    """
    filled_rows = (row for row in rows if not row.is_empty)
    best_header = None
    for row in islice(filled_rows, limits.IMPORT_HEADER_SEARCH_ROWS):
        header = _create_header(row)
        if best_header is None or header.rank > best_header.rank:
            best_header = header
        if not header.missing_columns:
            break
    return Table(best_header, filled_rows, allows_extra_cells) if best_header else None
