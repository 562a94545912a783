from enum import StrEnum, auto

from pydantic import Field

from plantroom.buildings.schemas import EquipmentKind
from plantroom.core.schemas import ResponseModel


class ImportColumn(StrEnum):
    NAME = auto()
    ADDRESS = auto()
    NOTES = auto()
    KIND = auto()
    LABEL = auto()
    SERIAL = auto()


class TextEncoding(StrEnum):
    """The values are canonical names in Python's codec registry."""

    UTF_8 = "utf-8"
    UTF_16 = "utf-16"
    UTF_16_LE = "utf-16-le"
    UTF_16_BE = "utf-16-be"
    UTF_32 = "utf-32"
    CP1252 = "cp1252"
    CP1250 = "cp1250"
    CP1257 = "cp1257"
    CP1251 = "cp1251"
    CP1253 = "cp1253"
    CP1254 = "cp1254"
    CP1255 = "cp1255"
    CP1256 = "cp1256"
    MAC_ROMAN = "mac-roman"
    CP850 = "cp850"
    ISO8859_1 = "iso8859-1"
    ISO8859_2 = "iso8859-2"
    ISO8859_13 = "iso8859-13"
    ISO8859_15 = "iso8859-15"


class RowErrorCause(StrEnum):
    MISSING_COLUMN = auto()
    DUPLICATE_COLUMN = auto()
    MALFORMED_QUOTES = auto()
    EXTRA_CELLS = auto()
    REQUIRED = auto()
    TOO_LONG = auto()
    INVALID_CHARACTER = auto()
    UNKNOWN_KIND = auto()
    FORMULA_ERROR = auto()
    ROUNDED_NUMBER = auto()
    UNEXPECTED_DATE = auto()
    TOO_MUCH_EQUIPMENT = auto()
    AMBIGUOUS_BUILDING = auto()


class RowError(ResponseModel):
    sheet: str | None = Field(description="Null unless the workbook has several sheets.")
    row: int = Field(description="As a spreadsheet numbers it, from 1.")
    column: ImportColumn | None
    cause: RowErrorCause
    value: str = Field(description="The start of the cell's text.")


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()


class EquipmentChangeRead(ResponseModel):
    action: ImportAction
    kind: EquipmentKind
    label: str
    serial: str | None


class BuildingChangeRead(ResponseModel):
    action: ImportAction
    name: str
    address: str
    archived: bool
    notes: str | None = Field(description="The start of the new notes, or null if they stay.")
    replaced_notes: str | None = Field(description="The start of the notes that are overwritten.")
    equipment: list[EquipmentChangeRead] = Field(description="The first units that change.")
    equipment_count: int


class ImportCounts(ResponseModel):
    created: int
    updated: int
    unchanged: int


class EncodingOption(ResponseModel):
    encoding: TextEncoding
    sample: str = Field(description="The file's first non-ASCII words in this encoding.")


class ImportResult(ResponseModel):
    """The lists are truncated. The counts cover the whole file."""

    dry_run: bool
    encoding: TextEncoding | None = Field(description="Null for XLSX.")
    encoding_options: list[EncodingOption] = Field(
        description="If there are any, the import must pass one of them as `encoding`."
    )
    row_count: int
    duplicate_row_count: int = Field(description="Rows that repeat an earlier row's equipment.")
    ignored_columns: list[str]
    ignored_sheets: list[str]
    building_counts: ImportCounts
    equipment_counts: ImportCounts
    buildings: list[BuildingChangeRead] = Field(description="The first buildings that change.")
    error_count: int
    errors: list[RowError]
