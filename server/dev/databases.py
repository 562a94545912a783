"""Creating and dropping the databases of development and tests."""

import os

from sqlalchemy import Connection, NullPool, create_engine, text

from plantroom.core.database import get_driver_url

DEFAULT_DATABASE_URL = "postgresql:///plantroom"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    name = get_driver_url(database_url).database
    if not name:
        raise SystemExit(f"DATABASE_URL must name a database, as in {DEFAULT_DATABASE_URL}")
    return name


def _connect_to_cluster(database_url: str) -> Connection:
    url = get_driver_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with _connect_to_cluster(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": name}):
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"
            )


def drop_database(database_url: str) -> None:
    with _connect_to_cluster(database_url) as connection:
        identifier = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")
