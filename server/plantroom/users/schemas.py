from enum import StrEnum
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from plantroom import limits
from plantroom.core.schemas import (
    OMITTED,
    Name,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
)
from plantroom.errors import FieldErrorCode


class Role(StrEnum):
    TECHNICIAN = "technician"
    MANAGER = "manager"
    PROPERTY_MANAGER = "propertyManager"
    ADMIN = "admin"


MANAGER_ROLES = (Role.MANAGER, Role.ADMIN)
STAFF_ROLES = (Role.TECHNICIAN, *MANAGER_ROLES)


def _validate_email_syntax(email: str) -> str:
    try:
        validate_email(email, check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise create_field_error(FieldErrorCode.INVALID_EMAIL, str(error)) from error
    return email


LowercaseEmail = Annotated[
    str, StringConstraints(to_lower=True, min_length=1, max_length=limits.MAX_EMAIL_LENGTH)
]
Email = Annotated[LowercaseEmail, AfterValidator(_validate_email_syntax)]
NewPassword = Annotated[
    str,
    StringConstraints(
        strip_whitespace=False,
        min_length=limits.MIN_PASSWORD_LENGTH,
        max_length=limits.MAX_PASSWORD_LENGTH,
    ),
]


class UserCreate(RequestModel):
    email: Email
    full_name: Name
    role: Role
    department_id: UUID | None = None
    password: NewPassword | None = Field(description="Null invites the user by mail.")


class UserUpdate(UpdateModel):
    email: Email = OMITTED
    full_name: Name = OMITTED
    role: Role = OMITTED
    department_id: UUID | None = OMITTED
    active: bool = OMITTED


class PasswordSet(RequestModel):
    password: NewPassword


class ClientUserRead(ResponseModel):
    """A member of staff as a property manager sees them. A user's own record is a `UserRead`."""

    id: UUID
    full_name: str
    role: Role


class UserRead(ClientUserRead):
    email: str
    department_id: UUID | None
    active: bool
    has_password: bool = Field(description="False until an invitation is accepted.")
    version: int
