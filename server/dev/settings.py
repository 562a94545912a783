import os
from pathlib import Path

from pydantic import SecretStr

from dev.databases import get_database_name, get_database_url
from plantroom.settings import Settings

_DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
_SECRET_KEY = "development-only-secret-key-never-deploy-it"


def get_data_directory() -> Path:
    """Return the directory for the files that belong to the database in DATABASE_URL."""
    return _DATA_DIRECTORY / get_database_name(get_database_url())


def get_mail_directory() -> Path:
    return Path(os.environ.get("MAIL_DIRECTORY", get_data_directory() / "mail"))


def load_dev_settings() -> Settings:
    """Read the environment, with a development default for each required setting."""
    return Settings(
        database_url=get_database_url(),
        secret_key=SecretStr(os.environ.get("SECRET_KEY", _SECRET_KEY)),
        media_url=os.environ.get("MEDIA_URL", str(get_data_directory() / "media")),
    )
