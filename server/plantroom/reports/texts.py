import tomllib
from functools import cache
from importlib.resources import files

from plantroom.companies.schemas import Language

Texts = dict[str, dict[str, str]]


@cache
def load_texts(language: Language) -> Texts:
    path = files("plantroom.reports") / "locales" / f"{language}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))
