from datetime import timedelta
from functools import cache
from typing import ClassVar, Self
from uuid import UUID

import jwt
from pydantic import BaseModel, Field, SecretStr

from plantroom.core.clock import get_current_time
from plantroom.users.schemas import Role

_ALGORITHM = "HS256"


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)


class Claims(BaseModel):
    audience: ClassVar[str]
    lifetime: ClassVar[timedelta]

    user_id: UUID
    company_id: UUID
    session_id: UUID
    # The expiry of a decoded token, as a Unix time
    exp: float = Field(default=0, exclude=True)

    def encode(self, secret_key: SecretStr) -> str:
        payload = self.model_dump(mode="json")
        payload |= {"aud": self.audience, "exp": get_current_time() + self.lifetime}
        return jwt.encode(payload, _load_key(secret_key), algorithm=_ALGORITHM)

    @classmethod
    def decode(cls, token: str, secret_key: SecretStr) -> Self | None:
        """Return None when `token` is damaged, expired or of another kind."""
        try:
            payload = jwt.decode(
                token, _load_key(secret_key), algorithms=[_ALGORITHM], audience=cls.audience
            )
        except jwt.InvalidTokenError:
            return None
        return cls.model_validate(payload)


class AccessClaims(Claims):
    audience = "access"
    lifetime = timedelta(minutes=15)

    role: Role


class RefreshClaims(Claims):
    audience = "refresh"
    lifetime = timedelta(days=60)

    generation: int
