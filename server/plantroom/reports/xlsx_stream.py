"""Writes an XLSX file as a stream.

openpyxl and XlsxWriter emit nothing until the last row is written, and the phone abandons a
download that is silent for 30 seconds.
"""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from enum import IntEnum
from typing import IO
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined
from openpyxl.utils import get_column_letter
from openpyxl.utils.datetime import WINDOWS_EPOCH

from plantroom.reports.zip_stream import ZipStream

MAX_SHEET_ROWS = 1_048_576

_TEMPLATE_BY_PART = {
    "xl/sharedStrings.xml": "shared_strings.xml",
    "xl/styles.xml": "styles.xml",
    "xl/workbook.xml": "workbook.xml",
    "xl/_rels/workbook.xml.rels": "workbook_relationships.xml",
    "_rels/.rels": "package_relationships.xml",
    "[Content_Types].xml": "content_types.xml",
}
_INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# Excel reads `_x0041_` as "A" unless its first underscore is itself escaped.
_ESCAPE_SEQUENCE_START = re.compile("_(?=x[0-9A-Fa-f]{4}_)")

_templates = Environment(
    loader=PackageLoader("plantroom.reports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)

CellValue = str | int | Decimal | date | None


class CellStyle(IntEnum):
    """An index into `cellXfs` in templates/styles.xml."""

    NUMBER = 0
    TWO_DECIMALS = 1
    DATE = 2
    DATE_TIME = 3
    TEXT = 4
    HEADER = 5


@dataclass(frozen=True)
class Column:
    title: str
    # In characters
    width: int
    style: CellStyle


@dataclass
class _Sheet:
    title: str
    letters: list[str]
    entry: IO[bytes]
    row_count: int = 0


def _encode_text(text: str) -> str:
    return _ESCAPE_SEQUENCE_START.sub("_x005F_", _INVALID_XML_CHARACTERS.sub(" ", text))


class XlsxStream:
    """Its methods block, and return the file's next bytes. Times are written in `time_zone`."""

    def __init__(self, time_zone: ZoneInfo) -> None:
        self._time_zone = time_zone
        self._created_at = datetime.now(time_zone)
        self._archive = ZipStream()
        self._sheets: list[_Sheet] = []
        self._string_indexes: dict[str, int] = {}
        self._title = ""
        self._columns: Sequence[Column] = []
        self._part_count = 0

    def start_table(self, title: str, columns: Sequence[Column]) -> bytes:
        self._title, self._columns, self._part_count = title, columns, 0
        self._start_sheet()
        return self._archive.drain()

    def write_rows(self, rows: Iterable[Sequence[CellValue]]) -> bytes:
        """Append to the latest table, which continues on a new sheet when one is full."""
        styles = [column.style for column in self._columns]
        for values in rows:
            if self._sheets[-1].row_count == MAX_SHEET_ROWS:
                self._start_sheet()
            self._write_row(values, styles)
        return self._archive.drain()

    def finish(self) -> bytes:
        self._end_sheet()
        for part_name, template_name in _TEMPLATE_BY_PART.items():
            fragments = _templates.get_template(template_name).generate(
                sheets=self._sheets, strings=map(_encode_text, self._string_indexes)
            )
            with self._archive.open_entry(part_name, modified_at=self._created_at) as entry:
                entry.writelines(fragment.encode() for fragment in fragments)
        self._archive.close()
        return self._archive.drain()

    def discard(self) -> None:
        """Release an unfinished file. `ZipFile` cannot be closed while an entry is open."""
        for sheet in self._sheets:
            sheet.entry.close()

    def _start_sheet(self) -> None:
        if self._sheets:
            self._end_sheet()
        self._part_count += 1
        sheet = _Sheet(
            title=self._title if self._part_count == 1 else f"{self._title} {self._part_count}",
            letters=[get_column_letter(index + 1) for index in range(len(self._columns))],
            entry=self._archive.open_entry(
                f"xl/worksheets/sheet{len(self._sheets) + 1}.xml", modified_at=self._created_at
            ),
        )
        self._sheets.append(sheet)
        template = _templates.get_template("sheet_start.xml")
        sheet.entry.write(template.render(columns=self._columns).encode())
        titles = [column.title for column in self._columns]
        self._write_row(titles, [CellStyle.HEADER] * len(titles))

    def _end_sheet(self) -> None:
        sheet = self._sheets[-1]
        cell_range = f"A1:{sheet.letters[-1]}{sheet.row_count}"
        sheet.entry.write(f'</sheetData><autoFilter ref="{cell_range}"/></worksheet>'.encode())
        sheet.entry.close()

    def _write_row(self, values: Sequence[CellValue], styles: Sequence[CellStyle]) -> None:
        sheet = self._sheets[-1]
        sheet.row_count += 1
        cells = "".join(
            self._format_cell(f"{letter}{sheet.row_count}", value, style)
            for letter, value, style in zip(sheet.letters, values, styles, strict=True)
            if value is not None and value != ""
        )
        sheet.entry.write(f'<row r="{sheet.row_count}">{cells}</row>'.encode())

    def _format_cell(self, reference: str, value: CellValue, style: CellStyle) -> str:
        if isinstance(value, str):
            index = self._string_indexes.setdefault(value, len(self._string_indexes))
            return f'<c r="{reference}" s="{style}" t="s"><v>{index}</v></c>'
        number = self._count_days(value) if isinstance(value, date) else value
        return f'<c r="{reference}" s="{style}"><v>{number}</v></c>'

    def _count_days(self, value: date) -> float:
        if isinstance(value, datetime):
            local_time = value.astimezone(self._time_zone).replace(tzinfo=None, microsecond=0)
        else:
            local_time = datetime.combine(value, time.min)
        return (local_time - WINDOWS_EPOCH) / timedelta(days=1)
