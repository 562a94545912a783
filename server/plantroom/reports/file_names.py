import re
import unicodedata
from datetime import date

# With the date, number and extension, this stays below the usual limit of 255 bytes.
_MAX_BUILDING_NAME_BYTES = 120
_RESERVED_CHARACTERS = '/\\:*?"<>|'


def _clean_name(name: str) -> str:
    """Replace path separators, control and direction characters, and what Windows refuses."""
    characters = (
        character if character.isprintable() and character not in _RESERVED_CHARACTERS else " "
        for character in unicodedata.normalize("NFC", name)
    )
    words = re.sub(r"\.{2,}", " ", "".join(characters)).split()
    return " ".join(words).encode()[:_MAX_BUILDING_NAME_BYTES].decode(errors="ignore").strip(" .")


class ActFileNames:
    """Names such as `Põhja 12 - 2027-03-10 - 1042-7F3A`, which sort by building and then date."""

    def __init__(self) -> None:
        self._use_counts: dict[str, int] = {}

    def create_name(self, *, building_name: str, day: date, act_number: str) -> str:
        name = " - ".join(filter(None, [_clean_name(building_name), day.isoformat(), act_number]))
        # Two visits of a job share an act number when their IDs start alike.
        use_count = self._use_counts[name] = self._use_counts.get(name, 0) + 1
        return name if use_count == 1 else f"{name} ({use_count})"
