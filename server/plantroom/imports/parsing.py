"""Turns an uploaded file into buildings and errors, without the database."""

from dataclasses import dataclass, field
from itertools import islice

from plantroom import limits
from plantroom.errors import ApiError, ErrorCode
from plantroom.imports.csv_reader import read_csv_table
from plantroom.imports.decoding import decode_text, list_encoding_options
from plantroom.imports.rows import (
    ListedUnit,
    RowValues,
    create_match_key,
    is_repeated_header,
    parse_row,
    validate_header,
)
from plantroom.imports.schemas import EncodingOption, RowError, TextEncoding
from plantroom.imports.table import Row, Table
from plantroom.imports.xlsx_reader import is_workbook, read_xlsx_tables

# A sheet that names fewer columns is not a list of buildings, and is ignored.
_MIN_KNOWN_COLUMN_COUNT = 2


@dataclass(slots=True)
class ListedBuilding:
    """All rows of the file that have one name and address."""

    first_row: Row
    name: str
    address: str
    # Both are keyed by `create_match_key`, in the order of the file.
    note_by_key: dict[tuple[str, ...], str] = field(default_factory=dict)
    unit_by_key: dict[tuple[str, ...], ListedUnit] = field(default_factory=dict)

    @property
    def notes(self) -> str:
        return "\n".join(self.note_by_key.values())


@dataclass
class ParsedFile:
    encoding: TextEncoding | None = None
    encoding_options: list[EncodingOption] = field(default_factory=list)
    building_by_key: dict[tuple[str, ...], ListedBuilding] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)
    row_count: int = 0
    duplicate_row_count: int = 0
    ignored_columns: list[str] = field(default_factory=list)
    ignored_sheets: list[str] = field(default_factory=list)


def _merge_row(parsed_file: ParsedFile, row: Row, values: RowValues) -> None:
    building = parsed_file.building_by_key.setdefault(
        create_match_key(values.name, values.address),
        ListedBuilding(row, values.name, values.address),
    )
    if values.notes:
        building.note_by_key.setdefault(create_match_key(values.notes), values.notes)
    if unit := values.unit:
        key = create_match_key(unit.kind, unit.label, unit.serial)
        if key in building.unit_by_key:
            parsed_file.duplicate_row_count += 1
        else:
            building.unit_by_key[key] = unit


def _add_table(parsed_file: ParsedFile, table: Table) -> None:
    header = table.header
    if header_errors := validate_header(header):
        parsed_file.errors += header_errors
        return
    parsed_file.ignored_columns += [
        cell.text
        for column, cell in zip(header.columns, header.row.cells, strict=False)
        if cell.text and not column
    ]
    data_rows = (row for row in table.rows if not is_repeated_header(row, header))
    rows = list(islice(data_rows, limits.MAX_IMPORT_ROWS - parsed_file.row_count + 1))
    parsed_file.row_count += len(rows)
    if parsed_file.row_count > limits.MAX_IMPORT_ROWS:
        raise ApiError(
            ErrorCode.IMPORT_TOO_MANY_ROWS, f"file has more than {limits.MAX_IMPORT_ROWS} rows"
        )
    for row in rows:
        result = parse_row(row, table)
        if isinstance(result, RowValues):
            _merge_row(parsed_file, row, result)
        else:
            parsed_file.errors += result


def _add_workbook(parsed_file: ParsedFile, content: bytes) -> None:
    tables, parsed_file.ignored_sheets = read_xlsx_tables(content)
    best_table = max(tables, key=lambda table: table.header.rank, default=None)
    for table in tables:
        if table is best_table or table.header.known_column_count >= _MIN_KNOWN_COLUMN_COUNT:
            _add_table(parsed_file, table)
        elif title := table.header.row.sheet:
            parsed_file.ignored_sheets.append(title)


def _add_csv(parsed_file: ParsedFile, content: bytes, encoding: TextEncoding | None) -> None:
    decoded_text = decode_text(content, encoding)
    parsed_file.encoding = decoded_text.encoding
    if table := read_csv_table(decoded_text.text):
        _add_table(parsed_file, table)
    if decoded_text.is_legacy or encoding == TextEncoding.UTF_8:
        parsed_file.encoding_options = list_encoding_options(content)


def parse_file(content: bytes, encoding: TextEncoding | None = None) -> ParsedFile:
    """Collect the errors that have a row, and raise for those of the file as a whole."""
    if len(content) > limits.MAX_IMPORT_BYTES:
        raise ApiError(ErrorCode.IMPORT_TOO_LARGE, f"file exceeds {limits.MAX_IMPORT_BYTES} bytes")
    parsed_file = ParsedFile()
    if is_workbook(content):
        _add_workbook(parsed_file, content)
    else:
        _add_csv(parsed_file, content, encoding)
    if not parsed_file.row_count and not parsed_file.errors:
        raise ApiError(ErrorCode.IMPORT_EMPTY, "file has no data rows")
    return parsed_file
