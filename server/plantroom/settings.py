from typing import Literal

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What the commands that only use the database read from the environment."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern="^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    # A directory, or any fsspec URL such as s3://bucket/prefix
    media_url: str = Field(min_length=1)
    # A redis:// or amqp:// URL. Without one, the worker's broker is the database.
    broker_url: SecretStr | None = None


class SmtpSettings(BaseSettings):
    """The company's own mail server. Only the worker reads these."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr
