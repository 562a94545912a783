"""Builds a plausible request from an OpenAPI operation, then replaces a few of its values."""

import json
from base64 import urlsafe_b64encode
from dataclasses import dataclass
from uuid import UUID

from hypothesis import strategies as st

from tests.support.api import PASSWORD
from tests.support.files import create_image, create_pdf, create_signature


@dataclass(frozen=True)
class Reference:
    """Stands for a value from the test's company, such as the ID of one of its buildings."""

    name: str
    index: int


@dataclass(frozen=True)
class RawJson:
    """A token that `json.dumps` cannot produce."""

    text: str


_SAMPLE_BY_NAME = {
    "currency": "EUR",
    "currentPassword": PASSWORD,
    "encoding": "cp1257",
    "email": "fuzz@example.com",
    "signaturePng": create_signature(),
    "timeZone": "Pacific/Kiritimati",
}
_SAMPLES_BY_FORMAT = {
    "date": ["2097-07-01", "2097-07-08", "1970-01-01", "2199-12-30", "2199-12-31"],
    "date-time": ["2097-07-01T06:00:00Z", "1970-01-01T00:00:00+14:00", "2199-12-31T23:59:59-12:00"],
    "decimal": ["12.5", "0.01", "999999999999.99"],
    "time": ["08:00", "17:00", "00:00", "23:59"],
}
_EXTREMES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "9999-12-27", "0000-00-00", "2027-02-30", 10**12],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", -(10**10), 10**20],
    "decimal": ["1e999999999", "1e-999999999", "0e-999999999", "NaN", "sNaN", "Infinity", "-0"],
    "time": ["24:00", "23:59:60", "08:00+14:00", "08:00:00.000001", 86_399],
    "uuid": [str(UUID(int=0)), Reference("anyId", 0), Reference("anyId", 7)],
}
_EXTREME_TEXTS = ["", " ", "\0", "a\0b", "\ud800", "a\udfffb", "%_\\'\"", "../..", "a\r\nb", "İß"]
_EXTREME_NUMBERS = [0, -1, 2**31, 2**63, -(10**30), 1e308, float("nan"), RawJson("9" * 5000)]
_WRONG_TYPES = [None, True, [], {}, [None], {"\ud800": 1}, RawJson("[" * 2000 + "]" * 2000)]
_FILES = [create_image(), create_image("PNG"), create_pdf(), b"name,address\nOak,1 High St\n"]


def _resolve_schema(schema, document):
    if "$ref" in schema:
        return document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return _resolve_schema(schema["anyOf"][0], document)
    return schema


def _is_file(schema):
    return "contentMediaType" in schema or schema.get("format") == "binary"


@st.composite
def _damage_file(draw):
    exif = b"Exif\0\0II*\0\x08\0\0\0\x02\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0" + b"\x01" * 16
    images = [create_image(image_format, exif=exif) for image_format in ("JPEG", "PNG")]
    content = draw(st.sampled_from(images + _FILES))
    offset = draw(st.integers(0, 100))
    patch = draw(st.binary(min_size=1, max_size=8))
    return (
        content[:offset] + patch + content[offset + len(patch) : draw(st.sampled_from([None, -9]))]
    )


def _create_damaged_cursors():
    names = ["id", "epoch", "userId", "closedAt", "createdAt", "date", "since", "position"]
    extremes = [*_EXTREME_TEXTS, 2**63, -1, "9999-12-31T23:59:59-12:00", str(UUID(int=0))]
    return st.dictionaries(st.sampled_from(names), st.sampled_from(extremes)).map(
        lambda fields: urlsafe_b64encode(json.dumps(fields).encode()).decode()
    )


def _create_extreme_values(name, schema):
    if _is_file(schema):
        return _damage_file()
    if name in ("cursor", "since"):
        return _create_damaged_cursors() | st.text()
    if schema.get("format") in _EXTREMES_BY_FORMAT:
        extremes = _EXTREMES_BY_FORMAT[schema["format"]]
    elif schema.get("type") in ("integer", "number"):
        extremes = _EXTREME_NUMBERS
    else:
        # Distinct four-byte characters, which PostgreSQL cannot compress into an index entry
        length = min(schema.get("maxLength", 2_000), 4_000)
        extremes = [*_EXTREME_TEXTS, "".join(chr(0x20000 + index) for index in range(length))]
    others = st.sampled_from(_EXTREME_TEXTS + _EXTREME_NUMBERS + _WRONG_TYPES) | st.text()
    return st.booleans().flatmap(lambda is_other: others if is_other else st.sampled_from(extremes))


def _create_plausible_values(name, schema):
    if name in _SAMPLE_BY_NAME:
        return st.just(_SAMPLE_BY_NAME[name])
    if _is_file(schema):
        return st.sampled_from(_FILES)
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    if schema.get("format") == "uuid" or name == "version" or name.lower().endswith("key"):
        return st.builds(Reference, st.just(name), st.integers(0, 3))
    if schema.get("format") in _SAMPLES_BY_FORMAT:
        return st.sampled_from(_SAMPLES_BY_FORMAT[schema["format"]])
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    if schema.get("type") == "boolean":
        return st.booleans()
    if schema.get("type") in ("integer", "number"):
        return st.integers(1, 3)
    return st.sampled_from(["Boiler room", "Põhja 12 °C"])


def _draw_into(container, key, *, draw, name, schema, document, slots):
    """Set `container[key]` to a plausible value, and record in `slots` where each value is."""
    schema = _resolve_schema(schema, document)
    slots.append((container, key, name, schema))
    context = {"draw": draw, "document": document, "slots": slots}
    if schema.get("type") == "object":
        container[key] = {}
        for child_name, child_schema in schema.get("properties", {}).items():
            if child_name in schema.get("required", []) or draw(st.booleans()):
                _draw_into(
                    container[key], child_name, name=child_name, schema=child_schema, **context
                )
    elif schema.get("type") == "array":
        min_count = schema.get("minItems", 0)
        container[key] = [None] * draw(st.integers(min_count, min_count + 2))
        for index in range(len(container[key])):
            _draw_into(container[key], index, name=name, schema=schema.get("items", {}), **context)
    else:
        container[key] = draw(_create_plausible_values(name, schema))


@st.composite
def create_requests(draw, operation, document):
    request = {"path": {}, "query": {}, "header": {}}
    slots = []
    context = {"draw": draw, "document": document, "slots": slots}
    for parameter in operation.get("parameters", []):
        if parameter.get("required") or (parameter["in"] == "query" and draw(st.booleans())):
            name = parameter["name"]
            _draw_into(
                request[parameter["in"]], name, name=name, schema=parameter["schema"], **context
            )
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        key = "json" if media_type == "application/json" else "form"
        _draw_into(request, key, name=key, schema=content["schema"], **context)

    if slots:
        # A request with one bad value gets further than one with many.
        for _ in range(draw(st.sampled_from([0, 1, 1, 1, 2]))):
            container, key, name, schema = slots[draw(st.sampled_from(range(len(slots))))]
            container[key] = draw(_create_extreme_values(name, schema))
    return request
