"""The default Celery broker: two tables in the application's PostgreSQL database."""

from typing import Any

from celery import Celery
from sqlalchemy import NullPool, create_engine, func, select, text

from plantroom.core.database import get_driver_url
from plantroom.worker.context import WorkerContext

# Kombu creates its own tables. Alembic does not look into this schema.
BROKER_SCHEMA = "broker"


def configure_database_broker(app: Celery, database_url: str) -> None:
    url = get_driver_url(database_url)
    app.conf.update(
        broker_url=f"sqla+{url.render_as_string(hide_password=False)}",
        broker_transport_options={
            "pool_pre_ping": True,
            "execution_options": {"schema_translate_map": {None: BROKER_SCHEMA}},
        },
    )
    with create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect() as database:
        # Workers that start together would each create the schema, the tables and the queue.
        database.execute(select(func.pg_advisory_lock(func.hashtext("plantroom.broker"))))
        database.execute(text(f"CREATE SCHEMA IF NOT EXISTS {BROKER_SCHEMA}"))
        with app.connection_for_write() as broker:
            channel: Any = broker.default_channel
            app.amqp.queues[app.conf.task_default_queue].declare(channel=channel)
            # Kombu leaves the transaction of its last query open.
            channel.session.close()


async def purge_consumed_messages(context: WorkerContext) -> None:
    """Kombu hides a consumed message and never deletes it."""
    if not context.settings.broker_url:
        async with context.engine.begin() as connection:
            await connection.execute(
                text(f"DELETE FROM {BROKER_SCHEMA}.kombu_message WHERE NOT visible")
            )
