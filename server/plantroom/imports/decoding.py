"""Turns the bytes of a CSV file into text."""

import codecs
import re
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from charset_normalizer import from_bytes

from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.imports.schemas import EncodingOption, TextEncoding
from plantroom.imports.table import shorten_text

_UNICODE_ENCODINGS = [encoding for encoding in TextEncoding if encoding.startswith("utf")]
_LEGACY_ENCODINGS = [encoding for encoding in TextEncoding if encoding not in _UNICODE_ENCODINGS]
_GUESSED_ENCODINGS = [encoding.value for encoding in TextEncoding if encoding[:3] in ("utf", "cp1")]
# Lists of names and codes exceed the default of 0.2, which rejects even a file with a BOM.
_MAX_CHAOS_RATIO = 1.0

_NON_ASCII_WORD = re.compile(rb"\w{0,20}[\x80-\xff][\w\x80-\xff]{0,20}")
_SAMPLE_WORD_COUNT = 6
_SAMPLE_SEARCH_WORD_COUNT = 1_000


@dataclass(frozen=True)
class DecodedText:
    text: str
    encoding: TextEncoding

    @property
    def is_legacy(self) -> bool:
        return self.encoding in _LEGACY_ENCODINGS


def parse_encoding(name: str) -> TextEncoding:
    """Accept any alias of a supported encoding, such as `windows-1257` for `cp1257`."""
    try:
        return TextEncoding(codecs.lookup(name).name)
    except (LookupError, ValueError):
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"encoding {name!r} is not one of {', '.join(TextEncoding)}",
            fields={"encoding": FieldErrorCode.INVALID},
        ) from None


def decode_text(content: bytes, encoding: TextEncoding | None) -> DecodedText:
    """Decode `content` as `encoding`, or as charset-normalizer's guess if that is None."""
    if encoding is None:
        guess = from_bytes(
            content,
            cp_isolation=_GUESSED_ENCODINGS,
            preemptive_behaviour=False,
            threshold=_MAX_CHAOS_RATIO,
        ).best()
        if guess is None:
            raise ApiError(
                ErrorCode.IMPORT_UNREADABLE,
                "file is neither XLSX nor text in a recognized encoding; for CSV, pass encoding",
            )
        return DecodedText(str(guess), parse_encoding(guess.encoding))
    try:
        return DecodedText(content.decode(encoding).removeprefix("\ufeff"), encoding)
    except UnicodeDecodeError as error:
        raise ApiError(
            ErrorCode.IMPORT_UNREADABLE,
            f"byte {error.start} of file is invalid in encoding {encoding}",
            fields={"encoding": FieldErrorCode.INVALID},
        ) from None


def list_encoding_options(content: bytes) -> list[EncodingOption]:
    """Return each encoding that can decode `content`, with the same words in each.

    UTF-8 is among them, since the guess for a short UTF-8 file can be a legacy encoding.
    """
    matches = islice(_NON_ASCII_WORD.finditer(content), _SAMPLE_SEARCH_WORD_COUNT)
    words = list(dict.fromkeys(match[0] for match in matches))[:_SAMPLE_WORD_COUNT]
    options = []
    for encoding in (TextEncoding.UTF_8, *_LEGACY_ENCODINGS):
        with suppress(UnicodeDecodeError):
            content.decode(encoding)
            sample = shorten_text(b", ".join(words).decode(encoding, errors="ignore"))
            options.append(EncodingOption(encoding=encoding, sample=sample))
    return options
