"""The names of columns and equipment kinds. A file may mix every supported language."""

import re
import tomllib
import unicodedata
from importlib.resources import files

from pydantic import BaseModel

from plantroom.buildings.schemas import EquipmentKind
from plantroom.companies.schemas import Language
from plantroom.imports.schemas import ImportColumn


class Vocabulary(BaseModel):
    sheet_title: str
    columns: dict[ImportColumn, list[str]]
    kinds: dict[EquipmentKind, list[str]]


_MAX_TERM_LENGTH = 100
_INSIGNIFICANT_TEXT = re.compile(r"\(.*?\)|\[.*?\]|[\W_]")

_document = tomllib.loads(files("plantroom.imports").joinpath("vocabulary.toml").read_text("utf-8"))
VOCABULARIES = {language: Vocabulary.model_validate(_document[language]) for language in Language}


def _normalize_term(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text[:_MAX_TERM_LENGTH])
    return _INSIGNIFICANT_TEXT.sub("", decomposed_text).casefold()


_COLUMN_BY_TERM = {
    _normalize_term(term): column
    for vocabulary in VOCABULARIES.values()
    for column, terms in vocabulary.columns.items()
    for term in terms
}
_PRIORITY_BY_TERM = {
    _normalize_term(term): index
    for vocabulary in VOCABULARIES.values()
    for terms in vocabulary.columns.values()
    for index, term in enumerate(terms)
}
_KIND_BY_TERM = {
    _normalize_term(term): kind
    for vocabulary in VOCABULARIES.values()
    for kind, terms in vocabulary.kinds.items()
    for term in terms
}


def find_column(header_text: str) -> ImportColumn | None:
    return _COLUMN_BY_TERM.get(_normalize_term(header_text))


def get_header_priority(header_text: str) -> int:
    """Return the index of a known `header_text` among its column's synonyms."""
    return _PRIORITY_BY_TERM[_normalize_term(header_text)]


def find_kind(text: str) -> EquipmentKind | None:
    return _KIND_BY_TERM.get(_normalize_term(text))


def get_kind_name(kind: EquipmentKind, language: Language) -> str:
    return VOCABULARIES[language].kinds[kind][0]
