from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from plantroom import limits
from plantroom.core.schemas import RequestModel, ResponseModel
from plantroom.users.schemas import LowercaseEmail, NewPassword, Role

Password = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=1, max_length=limits.MAX_PASSWORD_LENGTH),
]


class Credentials(RequestModel):
    email: LowercaseEmail
    password: Password


class RefreshTokenBody(RequestModel):
    refresh_token: str = Field(max_length=limits.MAX_TOKEN_LENGTH)


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class ResetCodeRequest(RequestModel):
    email: LowercaseEmail


class PasswordReset(RequestModel):
    email: LowercaseEmail
    code: str = Field(
        min_length=1,
        max_length=limits.MAX_CODE_INPUT_LENGTH,
        description="From an invitation or a reset mail. Case, spaces and hyphens are ignored.",
    )
    password: NewPassword


class AuthTokens(ResponseModel):
    access_token: str
    refresh_token: str
    user_id: UUID
    company_id: UUID
    role: Role
    department_id: UUID | None
