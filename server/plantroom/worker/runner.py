"""Runs the periodic tasks through Celery. Any number of workers can run at once."""

import asyncio
from datetime import timedelta
from threading import Thread

from celery import Celery
from celery.beat import Scheduler, Service

from plantroom.core.clock import get_current_time
from plantroom.core.database import create_database_engine
from plantroom.mail.mailer import Mailer
from plantroom.media.storage import MediaStorage
from plantroom.settings import Settings
from plantroom.worker.broker import configure_database_broker
from plantroom.worker.context import WorkerContext
from plantroom.worker.tasks import INTERVAL_BY_TASK, Task, run_exclusively

# One connection holds the task's lock while the task uses others.
_TASK_POOL_SIZE = 4


async def run_task(task: Task, *, settings: Settings, mailer: Mailer) -> None:
    # An engine belongs to one event loop, and each run has a loop of its own.
    engine = create_database_engine(
        settings.model_copy(update={"database_pool_size": _TASK_POOL_SIZE})
    )
    context = WorkerContext(settings, engine, MediaStorage(settings.media_url), mailer)
    try:
        await run_exclusively(task, context)
    finally:
        await engine.dispose()


def _register_task(
    app: Celery, task: Task, interval: timedelta, *, settings: Settings, mailer: Mailer
) -> None:
    @app.task(name=task.__name__, shared=False)
    def run_periodic_task() -> None:
        asyncio.run(run_task(task, settings=settings, mailer=mailer))

    app.add_periodic_task(
        interval.total_seconds(),
        run_periodic_task.s(),
        name=task.__name__,
        expires=interval.total_seconds(),
    )
    # Due at once, so that frequent restarts cannot postpone a task with a long interval.
    app.conf.beat_schedule[task.__name__]["last_run_at"] = get_current_time() - interval


def run_worker(settings: Settings, mailer: Mailer) -> None:
    app = Celery("plantroom")
    app.conf.update(
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    if settings.broker_url:
        app.conf.update(broker_url=settings.broker_url.get_secret_value())
    else:
        configure_database_broker(app, settings.database_url)
    for task, interval in INTERVAL_BY_TASK.items():
        _register_task(app, task, interval, settings=settings, mailer=mailer)

    # The default scheduler would persist its state in the working directory.
    beat = Service(app, scheduler_cls=Scheduler)
    # Threads, since a forked process would share the broker's open database connections.
    Thread(target=beat.start, name="beat", daemon=True).start()
    app.Worker(
        pool_cls="threads",
        concurrency=len(INTERVAL_BY_TASK),
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    ).start()
