import asyncio
import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import InsufficientPrivilege
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import OperationalError, ProgrammingError

from plantroom.app import create_openapi_document
from plantroom.companies import service as companies
from plantroom.companies.schemas import CompanyCreate, Language
from plantroom.core.database import open_transaction
from plantroom.errors import ApiError
from plantroom.mail.mailer import SmtpMailer
from plantroom.migrations.runner import migrate_database
from plantroom.operations.logs import configure_logging
from plantroom.operations.server import run_api
from plantroom.operations.startup import check_resources
from plantroom.settings import DatabaseSettings, Settings, SmtpSettings
from plantroom.sync import service as sync
from plantroom.worker.runner import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def _get_option_name(field: str) -> str:
    return "--" + to_snake(field).replace("_", "-")


@contextmanager
def report_errors(get_input_name: Callable[[str], str] = str.upper) -> Iterator[None]:
    """Exit with one line for each bad setting or option, refusal or connection failure."""
    try:
        yield
    except ValidationError as error:
        lines = (f"{get_input_name(str(item['loc'][0]))}: {item['msg']}" for item in error.errors())
        raise SystemExit("\n".join(lines)) from error
    except ApiError as error:
        raise SystemExit(error.message) from error
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Start PostgreSQL, create the role or correct DATABASE_URL: {cause}"
        ) from error
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Give the role in DATABASE_URL the CREATEDB and CREATEROLE attributes: {cause}"
        ) from error


@cli.command()
@report_errors()
def migrate() -> None:
    """Bring the database in DATABASE_URL up to date."""
    migrate_database(DatabaseSettings().database_url)


@cli.command()
@report_errors()
def serve(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the API."""
    settings = Settings()
    check_resources(settings)
    configure_logging()
    run_api(settings, host=host, port=port)


@cli.command()
@report_errors()
def worker() -> None:
    """Send mail and run the other periodic tasks."""
    settings = Settings()
    mailer = SmtpMailer(SmtpSettings())
    check_resources(settings)
    configure_logging()
    run_worker(settings, mailer)


@cli.command()
@report_errors()
def create_company(
    name: Annotated[str, typer.Option(prompt="Company name")],
    time_zone: Annotated[str, typer.Option(prompt="Time zone (such as Europe/Tallinn)")],
    currency: Annotated[str, typer.Option(prompt="Currency (such as EUR)")],
    language: Annotated[Language, typer.Option(prompt=True)],
    admin_name: Annotated[str, typer.Option(prompt=True)],
    admin_email: Annotated[str, typer.Option(prompt=True)],
    admin_password: Annotated[
        str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)
    ],
) -> None:
    """Create a company with its first admin and the starter checklist templates."""
    with report_errors(_get_option_name):
        body = CompanyCreate(
            name=name,
            time_zone=time_zone,
            currency=currency,
            language=language,
            admin_name=admin_name,
            admin_email=admin_email,
            admin_password=admin_password,
        )

    async def insert_company() -> None:
        async with open_transaction(DatabaseSettings()) as session:
            await companies.create_company(session, body=body)

    asyncio.run(insert_company())
    typer.echo(f"Created {body.name}. Sign in as {body.admin_email}.")


@cli.command()
def export_openapi(output: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document from which the app's types are generated."""
    output.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")


@cli.command()
@report_errors()
def reset_epoch() -> None:
    """After a restore, make every phone download afresh and resend its recent visits."""

    async def update_epoch() -> None:
        async with open_transaction(DatabaseSettings()) as session:
            await sync.reset_epoch(session)

    asyncio.run(update_epoch())
