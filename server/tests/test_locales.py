import tomllib
from importlib.resources import files
from string import Formatter

import pytest

from plantroom.companies.schemas import Language


def load_placeholders_by_key(package, language):
    document = tomllib.loads((files(package) / "locales" / f"{language}.toml").read_text("utf-8"))
    return {
        f"{section}.{key}": {name for _, name, _, _ in Formatter().parse(text) if name}
        for section, texts in document.items()
        for key, text in texts.items()
        if text
    }


@pytest.mark.parametrize("package", ["plantroom.mail", "plantroom.reports"])
@pytest.mark.parametrize("language", [language for language in Language if language != "en"])
def test_locale_has_the_english_keys_and_placeholders(package, language):
    assert load_placeholders_by_key(package, language) == load_placeholders_by_key(package, "en")
