from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints

from plantroom.core.schemas import (
    OMITTED,
    Name,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
)
from plantroom.errors import FieldErrorCode
from plantroom.users.schemas import Email, NewPassword

_TIME_ZONE_NAMES = available_timezones()


class Language(StrEnum):
    EN = "en"
    ES = "es"
    FR = "fr"


def _validate_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise create_field_error(FieldErrorCode.INVALID, "expected an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
CurrencyCode = Annotated[str, StringConstraints(pattern="^[A-Za-z]{3}$", to_upper=True)]


class CompanyCreate(RequestModel):
    name: Name
    time_zone: TimeZoneName
    currency: CurrencyCode
    language: Language
    admin_name: Name
    admin_email: Email
    admin_password: NewPassword


class CompanyUpdate(UpdateModel):
    name: Name = OMITTED
    time_zone: TimeZoneName = OMITTED
    currency: CurrencyCode = OMITTED
    language: Language = OMITTED


class CompanyRead(ResponseModel):
    id: UUID
    name: str
    time_zone: str
    currency: str
    language: Language
    created_at: datetime
    version: int
