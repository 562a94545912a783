"""The periodic tasks. Each runs when a worker starts, and then at its interval."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import func, select

from plantroom.mail.delivery import send_queued_mail
from plantroom.media.cleanup import remove_unreferenced_media
from plantroom.plans.task import create_recurring_jobs
from plantroom.worker.broker import purge_consumed_messages
from plantroom.worker.cleanup import purge_expired_rows
from plantroom.worker.context import WorkerContext

Task = Callable[[WorkerContext], Awaitable[None]]

# A task may be interrupted or run more often than its interval, so it must be safe to repeat.
INTERVAL_BY_TASK: dict[Task, timedelta] = {
    send_queued_mail: timedelta(seconds=5),
    create_recurring_jobs: timedelta(minutes=5),
    purge_consumed_messages: timedelta(minutes=10),
    purge_expired_rows: timedelta(hours=1),
    remove_unreferenced_media: timedelta(days=1),
}


async def run_exclusively(task: Task, context: WorkerContext) -> None:
    """Run `task`, unless any worker is already running it."""
    lock_key = func.hashtext(f"plantroom.task.{task.__name__}")
    async with context.engine.begin() as connection:
        if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await task(context)
