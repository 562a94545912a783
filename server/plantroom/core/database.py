from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.settings import DatabaseSettings

# With libpq's defaults, a database host that vanishes blocks its connections for up to two hours.
CONNECTION_TIMEOUTS = {
    "connect_timeout": 10,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 60_000,
}


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(settings.database_url),
        connect_args=CONNECTION_TIMEOUTS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Run one transaction outside a request, as the owner of the tables."""
    engine = create_database_engine(settings)
    try:
        async with create_session(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()
