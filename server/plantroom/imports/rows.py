"""Validates the header and each row of a table."""

import re
import unicodedata
from dataclasses import dataclass

from plantroom import limits
from plantroom.buildings.schemas import EquipmentKind
from plantroom.imports.schemas import ImportColumn, RowError, RowErrorCause
from plantroom.imports.table import REQUIRED_COLUMNS, Cell, Header, Row, Table
from plantroom.imports.vocabulary import find_column, find_kind

_MAX_LENGTH_BY_COLUMN = {
    ImportColumn.NAME: limits.MAX_NAME_LENGTH,
    ImportColumn.ADDRESS: limits.MAX_ADDRESS_LENGTH,
    ImportColumn.NOTES: limits.MAX_LONG_TEXT_LENGTH,
    ImportColumn.KIND: limits.MAX_NAME_LENGTH,
    ImportColumn.LABEL: limits.MAX_NAME_LENGTH,
    ImportColumn.SERIAL: limits.MAX_SERIAL_LENGTH,
}
_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u2060\ufeff]")
_PLAIN_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2011\u2013\u2014", "''\"\"---")
_UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")


@dataclass(frozen=True, slots=True)
class ListedUnit:
    kind: EquipmentKind
    # Each is empty if the file leaves it out.
    label: str
    serial: str


@dataclass(frozen=True, slots=True)
class RowValues:
    name: str
    address: str
    notes: str
    unit: ListedUnit | None


def clean_text(text: str, *, is_multiline: bool = False) -> str:
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", text))
    return "\n".join(text.strip().splitlines()) if is_multiline else " ".join(text.split())


def create_match_key(*texts: str) -> tuple[str, ...]:
    """Return a key that is equal for texts that differ only in case, spacing or typography."""
    return tuple(clean_text(text).translate(_PLAIN_PUNCTUATION).casefold() for text in texts)


def validate_header(header: Header) -> list[RowError]:
    row = header.row
    missing_errors = [
        row.create_error(RowErrorCause.MISSING_COLUMN, column) for column in header.missing_columns
    ]
    return missing_errors + [
        row.create_error(RowErrorCause.DUPLICATE_COLUMN, column, row.cells[index].text)
        for index, column in enumerate(header.columns)
        if column and column in header.columns[:index]
    ]


def is_repeated_header(row: Row, header: Header) -> bool:
    return all(
        index < len(row.cells) and find_column(row.cells[index].text) == column
        for index, column in enumerate(header.columns)
        if column
    )


def _find_cell_problem(cell: Cell, column: ImportColumn, text: str) -> RowErrorCause | None:
    # Outside the notes, a date is the spreadsheet's conversion of something like `12-3`.
    is_date_note = column == ImportColumn.NOTES and cell.problem == RowErrorCause.UNEXPECTED_DATE
    if cell.problem and not is_date_note:
        return cell.problem
    if len(text) > _MAX_LENGTH_BY_COLUMN[column]:
        return RowErrorCause.TOO_LONG
    if _UNSTORABLE_CHARACTERS.search(text):
        return RowErrorCause.INVALID_CHARACTER
    return None


def parse_row(row: Row, table: Table) -> RowValues | list[RowError]:
    """Return the values of `row`, or at most one error for each of its columns."""
    if row.problem:
        return [row.create_error(row.problem)]
    extra_texts = [cell.text for cell in row.cells[len(table.header.row.cells) :] if cell.text]
    if extra_texts and not table.allows_extra_cells:
        return [row.create_error(RowErrorCause.EXTRA_CELLS, value=extra_texts[0])]

    texts = dict.fromkeys(_MAX_LENGTH_BY_COLUMN, "")
    causes = {}
    for column, cell in zip(table.header.columns, row.cells, strict=False):
        if column:
            texts[column] = clean_text(cell.text, is_multiline=column == ImportColumn.NOTES)
            if cause := _find_cell_problem(cell, column, texts[column]):
                causes[column] = cause

    for column in REQUIRED_COLUMNS:
        if not texts[column]:
            causes.setdefault(column, RowErrorCause.REQUIRED)
    label, serial = texts[ImportColumn.LABEL], texts[ImportColumn.SERIAL]
    kind = find_kind(texts[ImportColumn.KIND])
    if texts[ImportColumn.KIND] and not kind:
        causes.setdefault(ImportColumn.KIND, RowErrorCause.UNKNOWN_KIND)
    elif (label or serial) and not kind:
        causes.setdefault(ImportColumn.KIND, RowErrorCause.REQUIRED)

    if causes:
        return [row.create_error(cause, column, texts[column]) for column, cause in causes.items()]
    return RowValues(
        name=texts[ImportColumn.NAME],
        address=texts[ImportColumn.ADDRESS],
        notes=texts[ImportColumn.NOTES],
        unit=ListedUnit(kind, label, serial) if kind else None,
    )
