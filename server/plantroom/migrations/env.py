"""Alembic's entry point. To add a migration, run this in server/ with DATABASE_URL set:

.venv/bin/alembic revision --autogenerate --rev-id 0002 -m "add quotes"
"""

from importlib import import_module
from typing import Literal

from alembic import context
from sqlalchemy import Connection, Enum, TypeDecorator, create_engine
from sqlmodel import SQLModel

from plantroom.core.database import get_driver_url
from plantroom.settings import DatabaseSettings


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Write plain SQLAlchemy column types, so that a migration depends on no model."""
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


# The app imports every model, which registers its table in the metadata.
import_module("plantroom.app")

if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(get_driver_url(DatabaseSettings().database_url)).begin() as connection:
        run_migrations(connection)
