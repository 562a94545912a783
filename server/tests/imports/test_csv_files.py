import pytest

from plantroom import limits
from plantroom.errors import ApiError
from plantroom.imports.parsing import parse_file
from tests.support.imports import create_csv, read_buildings, read_errors

TEXT = "Name,Address,Notes,Kind,Label,Serial\nPõhja 12,Tallinn,Key,Water meter,Main,007123\n"
BUILDINGS = [("Põhja 12", "Tallinn", "Key", [("waterMeter", "Main", "007123")])]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"])
def test_unicode_needs_no_choice_of_encoding(encoding):
    content = TEXT.encode(encoding)

    assert read_buildings(content) == BUILDINGS
    assert parse_file(content).encoding_options == []


@pytest.mark.parametrize(
    "text",
    [
        TEXT.replace(",", ";"),
        TEXT.replace(",", "\t"),
        TEXT.replace(",", " , "),
        TEXT.replace("\n", "\r\n"),
        TEXT.replace("\n", "\r"),
        TEXT.replace("\n", "\n\n,,,\n"),
        TEXT.replace("007123", '="007123"'),
        "sep=;\n" + TEXT.replace(",", ";"),
        "Our buildings, March, 2027\n\n" + TEXT.replace(",", ";"),
        TEXT + TEXT,
        "SERIAL NO.,label,equipment_kind,Notes (optional),ADDRESS*,name\n"
        "007123,Main,waterMeter,Key,Tallinn,Põhja 12",
        "Nombre;Dirección;Notas;Tipo;Etiqueta;Nº de serie\n"
        "Põhja 12;Tallinn;Key;Contador de agua;Main;007123",
        "Bâtiment;Adresse;Remarques;Type d\u2019équipement;Repère;N° de série\n"
        "Põhja 12;Tallinn;Key;Compteur d'eau;Main;007123",
    ],
)
def test_layout_does_not_change_the_result(text):
    assert read_buildings(text.encode()) == BUILDINGS


def test_rows_with_one_name_and_address_are_one_building():
    content = create_csv(
        "Oak's,1 High St,Key,Pump,P-1,",
        "Elm,2 High St",
        "OAK\u2019S,1  high st,Dog,Valve,V-1,",
        "Oak's,1 High St,Key,Pump,P-1,",
    )

    assert read_buildings(content) == [
        ("Oak's", "1 High St", "Key\nDog", [("pump", "P-1", ""), ("valve", "V-1", "")]),
        ("Elm", "2 High St", "", []),
    ]


def test_unknown_columns_and_weaker_synonyms_are_reported():
    content = b"Name,Address,Remarks,Notes,Floors\nOak,1 High St,Old,Key,4"

    assert read_buildings(content) == [("Oak", "1 High St", "Key", [])]
    assert parse_file(content).ignored_columns == ["Remarks", "Floors"]


@pytest.mark.parametrize(
    ("line", "column", "cause"),
    [
        (",1 High St", "name", "required"),
        ("Oak", "address", "required"),
        ("Oak,1 High St,,,P-1", "kind", "required"),
        ("Oak,1 High St,,Lift,L-1", "kind", "unknown_kind"),
        (f"{'Oak ' * 60},1 High St", "name", "too_long"),
        ("Oak,1 High St,a\0b", "notes", "invalid_character"),
        ("Oak,1 High St,,Pump,P-1,1.23457E+11", "serial", "rounded_number"),
        ("Oak,1 High St, Leeds,,Pump,P-1,7", None, "extra_cells"),
        ('Oak,"1 High St\nElm,2 High St', None, "malformed_quotes"),
    ],
)
def test_error_names_the_spreadsheet_row_and_the_cause(line, column, cause):
    content = b"Title\n\n" + create_csv('Ash,3 High St,"two\nlines"', line)

    assert read_errors(content) == [(5, column, cause)]


def test_missing_column_is_reported_at_the_header():
    assert read_errors(b"Title\nName;Notes\nOak;Key") == [(2, "address", "missing_column")]


def test_two_name_columns_are_an_error():
    assert read_errors(b"Building,Address,Name\nOak,1 High St,P-1") == [
        (1, "name", "duplicate_column")
    ]


@pytest.mark.parametrize("content", [b"", b" \n\n", create_csv()])
def test_file_without_rows_is_refused(content):
    with pytest.raises(ApiError, match="no data rows"):
        parse_file(content)


def test_row_limit_excludes_empty_rows():
    content = create_csv(*["Oak,1 High St\n"] * limits.MAX_IMPORT_ROWS)

    assert parse_file(content).row_count == limits.MAX_IMPORT_ROWS


def test_one_row_past_the_limit_is_refused():
    with pytest.raises(ApiError, match="more than 20000 rows"):
        parse_file(create_csv(*["Oak,1 High St"] * (limits.MAX_IMPORT_ROWS + 1)))


def test_bom_decides_the_encoding_of_unusual_text():
    content = create_csv("ÄÖÜ,€5", encoding="utf-8-sig")

    assert read_buildings(content) == [("ÄÖÜ", "€5", "", [])]


def test_utf_8_is_an_option_if_it_decodes_the_file():
    option = parse_file(TEXT.encode(), encoding="cp1250").encoding_options[0]

    assert (option.encoding, option.sample) == ("utf-8", "Põhja")
