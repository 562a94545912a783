import tomllib
from functools import cache
from importlib.resources import files

Texts = dict[str, dict[str, str]]


@cache
def load_texts(package: str, language: str) -> Texts:
    """Return the sections of locales/`language`.toml in `package`."""
    path = files(package) / "locales" / f"{language}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))
