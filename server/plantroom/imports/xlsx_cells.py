"""Turns a typed XLSX cell into the text that the user meant."""

import re
from datetime import date, datetime, time, timedelta
from decimal import Decimal

from openpyxl.utils.escape import unescape

from plantroom.core.schemas import format_decimal
from plantroom.imports.schemas import RowErrorCause
from plantroom.imports.table import Cell

# Excel keeps 15 significant digits and replaces the rest with zeros.
_SIGNIFICANT_DIGITS = 15
_FORMAT_TOKEN = re.compile(r'"[^"]*"|\\.|[0#\- ]')


def _apply_digit_format(number: int, number_format: str) -> str:
    """Apply a format of digits and literals, such as `000000` or `"SN-"00\\-000`.

    Any other format, such as grouping or decimals, is only presentation and is ignored.
    """
    positive_format = number_format.partition(";")[0]
    tokens = _FORMAT_TOKEN.findall(positive_format)
    digit_indexes = [index for index, token in enumerate(tokens) if token in ("0", "#")]
    if number < 0 or not digit_indexes or "".join(tokens) != positive_format:
        return str(number)

    parts = [token.strip('"').removeprefix("\\") for token in tokens]
    digits = str(number)
    for index in reversed(digit_indexes):
        parts[index] = digits[-1:] or tokens[index].replace("#", "")
        digits = digits[:-1]
    parts[digit_indexes[0]] = digits + parts[digit_indexes[0]]
    return "".join(parts).strip()


def _format_number(number: float, number_format: str) -> Cell:
    if abs(number) >= 10**_SIGNIFICANT_DIGITS:
        return Cell(str(number), RowErrorCause.ROUNDED_NUMBER)
    if number == int(number):
        return Cell(_apply_digit_format(int(number), number_format))
    return Cell(format_decimal(Decimal(f"{number:.{_SIGNIFICANT_DIGITS}g}")))


def format_cell_value(value: object, number_format: str) -> Cell:
    match value:
        case None:
            return Cell("")
        case bool():
            return Cell(str(value).upper())
        case int() | float():
            return _format_number(value, number_format)
        case datetime() if value.time() == time.min:
            return Cell(str(value.date()), RowErrorCause.UNEXPECTED_DATE)
        case date() | time() | timedelta():
            return Cell(str(value), RowErrorCause.UNEXPECTED_DATE)
        case _:
            return Cell(unescape(str(value)).strip())
