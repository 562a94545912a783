"""Base classes and field types of every request and response body."""

from collections.abc import Hashable, Iterable, Sequence
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any, Generic, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from plantroom import limits
from plantroom.errors import ErrorCode, FieldErrorCode

ItemT = TypeVar("ItemT")

# Default of a PATCH field that may be left out. The field's type decides whether null is accepted.
OMITTED: Any = None


def create_field_error(code: FieldErrorCode, message: str) -> PydanticCustomError:
    """Return the error that a validator raises to report `code` at its field."""
    return PydanticCustomError(code.value, message)


def require_unique(values: Iterable[Hashable], *, name: str) -> None:
    value_list = list(values)
    if len(set(value_list)) != len(value_list):
        raise create_field_error(FieldErrorCode.DUPLICATE, f"{name} must be unique")


def _remove_defaults(schema: dict[str, Any]) -> None:
    # openapi-typescript types a property that has a default as required.
    for property_schema in schema["properties"].values():
        property_schema.pop("default", None)


class RequestModel(BaseModel):
    """Trims strings, and refuses the NUL characters and dates that PostgreSQL cannot store."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        json_schema_extra=_remove_defaults,
    )

    @field_validator("*")
    @classmethod
    def validate_storable(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise create_field_error(FieldErrorCode.INVALID, "text must not contain NUL")
        if isinstance(value, date) and not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
            raise create_field_error(
                FieldErrorCode.DATE_OUT_OF_RANGE,
                f"year {value.year} is outside {limits.MIN_YEAR}..{limits.MAX_YEAR}",
            )
        return value.astimezone(UTC) if isinstance(value, datetime) else value


class UpdateModel(RequestModel):
    """A PATCH body: the changed fields, and the `version` that the edit started from."""

    version: int

    def get_changes(self, *, exclude: Iterable[str] = ()) -> dict[str, Any]:
        return self.model_dump(include=self.model_fields_set - {"version", *exclude})


class ResponseModel(BaseModel):
    """Fields have no defaults, so that each is required in the OpenAPI document."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class Page(ResponseModel, Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


class Acknowledgement(ResponseModel):
    ok: Literal[True]


class ErrorBody(ResponseModel):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] = Field(
        default_factory=dict, description="Keyed by dotted path, such as `answers.3.reading`."
    )


def format_decimal(value: Decimal) -> str:
    """Format `value` with no exponent, trailing zero or negative zero."""
    return format(value.normalize(), "f") if value else "0"


def _normalize_decimal(value: Decimal) -> Decimal:
    return Decimal(format_decimal(value))


_DECIMAL_SERIALIZER = PlainSerializer(format_decimal, when_used="json")
_DECIMAL_SCHEMA = WithJsonSchema({"type": "string", "format": "decimal", "examples": ["12.5"]})
_DECIMAL_UPPER_BOUND = 10**limits.MAX_INTEGER_DIGITS

DecimalString = Annotated[Decimal, _DECIMAL_SERIALIZER, _DECIMAL_SCHEMA]
Reading = Annotated[
    Decimal,
    Field(ge=0, lt=_DECIMAL_UPPER_BOUND, decimal_places=limits.MAX_READING_DECIMAL_PLACES),
    AfterValidator(_normalize_decimal),
    _DECIMAL_SERIALIZER,
    _DECIMAL_SCHEMA,
]
Quantity = Annotated[
    Decimal,
    Field(gt=0, lt=_DECIMAL_UPPER_BOUND, decimal_places=limits.MAX_QUANTITY_DECIMAL_PLACES),
    AfterValidator(_normalize_decimal),
    _DECIMAL_SERIALIZER,
    _DECIMAL_SCHEMA,
]
Amount = Annotated[
    Decimal,
    Field(gt=0, lt=_DECIMAL_UPPER_BOUND, decimal_places=limits.MAX_AMOUNT_DECIMAL_PLACES),
    AfterValidator(_normalize_decimal),
    _DECIMAL_SERIALIZER,
    _DECIMAL_SCHEMA,
]

_EMPTY_TO_NONE = AfterValidator(lambda text: text or None)

Name = Annotated[str, StringConstraints(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
LongText = Annotated[str, StringConstraints(max_length=limits.MAX_LONG_TEXT_LENGTH)]
ItemText = Annotated[str, StringConstraints(min_length=1, max_length=limits.MAX_ITEM_TEXT_LENGTH)]
Unit = Annotated[str, StringConstraints(max_length=limits.MAX_UNIT_LENGTH)]
OptionalUnit = Annotated[Unit | None, _EMPTY_TO_NONE]
Serial = Annotated[str, StringConstraints(max_length=limits.MAX_SERIAL_LENGTH)]
OptionalSerial = Annotated[Serial | None, _EMPTY_TO_NONE]
