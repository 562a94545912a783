from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal

from pydantic import EmailStr, Field, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

_MIN_SECRET_LENGTH = 32
_MIN_SECRET_DISTINCT_CHARACTERS = 8


class DatabaseSettings(BaseSettings):
    """What the commands that only use the database read from the environment."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern="^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        try:
            make_url(url)
        # The parser's own message can quote the password.
        except (ArgumentError, ValueError):
            raise ValueError(
                "must have the form postgresql://user:password@host:port/name"
            ) from None
        return url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_url: str
    # A redis:// or amqp:// URL. Without one, the worker's broker is the database.
    broker_url: SecretStr | None = None
    # The peers whose X-Forwarded-For header gives the client address for sign-in throttling
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = [
        ip_network("127.0.0.1"),
        ip_network("::1"),
    ]

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < _MIN_SECRET_LENGTH or len(set(value)) < _MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {_MIN_SECRET_LENGTH} random characters;"
                " generate them with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("media_url")
    @classmethod
    def validate_media_url(cls, url: str) -> str:
        if not (url.startswith("s3://") or Path(url).is_absolute()):
            raise ValueError("must be an absolute directory path or s3://bucket/prefix")
        return url

    @field_validator("broker_url")
    @classmethod
    def validate_broker_url(cls, url: SecretStr | None) -> SecretStr | None:
        schemes = ("redis://", "rediss://", "amqp://", "amqps://")
        if url and not url.get_secret_value().startswith(schemes):
            raise ValueError(f"must start with one of {', '.join(schemes)}")
        return url

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_trusted_proxies(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


class SmtpSettings(BaseSettings):
    """The company's own mail server. Only the worker reads these."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr
