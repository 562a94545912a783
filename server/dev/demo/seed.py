"""Fills an empty database with the demo companies, through the server's own services."""

import tomllib
from pathlib import Path

from sqlmodel import select, text

from dev.demo.book import seed_book_entries
from dev.demo.buildings import archive_buildings, seed_buildings
from dev.demo.comments import seed_comments
from dev.demo.companies import create_workspace
from dev.demo.equipment import seed_equipment_events
from dev.demo.history import seed_history
from dev.demo.jobs import seed_jobs
from dev.demo.mail import discard_queued_mail
from dev.demo.notices import mark_old_notices_read
from dev.demo.plans import seed_plans
from dev.demo.quotes import seed_quotes
from dev.demo.repairs import seed_repairs
from dev.demo.schedule import seed_schedule
from dev.demo.templates import seed_templates
from dev.demo.users import seed_users
from plantroom.companies.models import Company
from plantroom.core.database import open_transaction
from plantroom.core.records import has_rows
from plantroom.media.storage import MediaStorage
from plantroom.settings import Settings

_DATA_DIRECTORY = Path(__file__).parent / "data"

# Each step runs once for each company, in this order.
_STEPS = [
    seed_users,
    seed_templates,
    seed_buildings,
    seed_history,
    seed_repairs,
    seed_book_entries,
    seed_jobs,
    seed_quotes,
    seed_comments,
    seed_plans,
    seed_schedule,
    seed_equipment_events,
    archive_buildings,
    mark_old_notices_read,
    discard_queued_mail,
]


async def seed_empty_database(settings: Settings) -> None:
    """Do nothing if a company exists. One transaction, so a failure leaves the database empty."""
    storage = MediaStorage(settings.media_url)
    async with open_transaction(settings) as session:
        if await has_rows(session, select(Company)):
            return
        for path in sorted(_DATA_DIRECTORY.glob("*.toml")):
            source = tomllib.loads(path.read_text("utf-8"))
            workspace = await create_workspace(session, storage=storage, source=source)
            for run_step in _STEPS:
                await run_step(workspace)
                await session.flush()
            # Only the owner of the tables can create the next company.
            await (await session.connection()).execute(text("RESET ROLE"))
