import csv
import re
from collections.abc import Iterator
from io import StringIO

from plantroom.imports.schemas import RowErrorCause
from plantroom.imports.table import Cell, Row, Table, find_table

_DELIMITERS = ",;\t|"
# Exporters write ="007123", so that Excel keeps the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
# Excel saves a number of 12 or more digits as 1.23457E+11, which loses the other digits.
_SCIENTIFIC_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d\d")


def _parse_cell(value: str) -> Cell:
    text = value.strip()
    if match := _TEXT_FORMULA.fullmatch(text):
        return Cell(match[1])
    return Cell(text, RowErrorCause.ROUNDED_NUMBER if _SCIENTIFIC_NUMBER.fullmatch(text) else None)


def _read_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without `strict`, an unclosed quote would swallow the following rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    while True:
        number += 1
        try:
            values = next(reader)
        except StopIteration:
            return
        except csv.Error:
            yield Row(None, number, [], RowErrorCause.MALFORMED_QUOTES)
        else:
            if any(values):
                yield Row(None, number, [_parse_cell(value) for value in values])


def read_csv_table(text: str) -> Table | None:
    """Split `text` at the delimiter that yields the best header. Return None if it is blank."""
    tables = [
        table
        for delimiter in _DELIMITERS
        if (table := find_table(_read_rows(text, delimiter), allows_extra_cells=False))
    ]
    return max(tables, key=lambda table: table.header.rank, default=None)
