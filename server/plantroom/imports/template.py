from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from plantroom import limits
from plantroom.buildings.schemas import EquipmentKind
from plantroom.companies.schemas import Language
from plantroom.imports.schemas import ImportColumn
from plantroom.imports.vocabulary import VOCABULARIES, get_kind_name

_COLUMN_WIDTH = 28


def create_template(language: Language) -> bytes:
    """Return an XLSX file with only the header, so that no example row is imported by mistake."""
    vocabulary = VOCABULARIES[language]
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = vocabulary.sheet_title
    sheet.freeze_panes = "A2"
    for number, column in enumerate(ImportColumn, start=1):
        letter = get_column_letter(number)
        sheet.cell(1, number, vocabulary.columns[column][0]).font = Font(bold=True)
        sheet.column_dimensions[letter].width = _COLUMN_WIDTH
        # Keeps a spreadsheet from turning `007123` into a number or `12-3` into a date.
        sheet.column_dimensions[letter].number_format = FORMAT_TEXT
        if column == ImportColumn.KIND:
            names = ",".join(get_kind_name(kind, language) for kind in EquipmentKind)
            dropdown = DataValidation(type="list", formula1=f'"{names}"', allow_blank=True)
            dropdown.add(f"{letter}2:{letter}{limits.MAX_IMPORT_ROWS + 1}")
            sheet.add_data_validation(dropdown)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
