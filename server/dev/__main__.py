"""The development entry point: `python -m dev`."""

import asyncio
import shutil

import time_machine
import typer
import uvicorn

from dev.databases import create_database_if_missing, drop_database
from dev.demo.seed import seed_empty_database
from dev.mailer import FileMailer
from dev.settings import get_data_directory, get_mail_directory, load_dev_settings
from plantroom.app import create_app
from plantroom.cli import report_errors
from plantroom.migrations.runner import migrate_database
from plantroom.worker.runner import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
@report_errors()
def prepare(demo_data: bool = True) -> None:
    """Create the database in DATABASE_URL if it is missing, migrate it, and seed an empty one."""
    settings = load_dev_settings()
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    if demo_data:
        asyncio.run(seed_empty_database(settings))


@cli.command()
@report_errors()
def serve(host: str = "127.0.0.1", port: int = 8000, start_time: float | None = None) -> None:
    """Run the API with development settings. Its clock runs on from a Unix `start_time`."""
    if start_time is not None:
        time_machine.travel(start_time).start()
    uvicorn.run(create_app(load_dev_settings()), host=host, port=port, access_log=False)


@cli.command()
@report_errors()
def worker() -> None:
    """Run the worker with development settings. It writes mail to files."""
    run_worker(load_dev_settings(), FileMailer(get_mail_directory()))


@cli.command()
@report_errors()
def drop() -> None:
    """Remove the database in DATABASE_URL and its files."""
    drop_database(load_dev_settings().database_url)
    shutil.rmtree(get_data_directory(), ignore_errors=True)


cli(prog_name="python -m dev")
