"""The ZIP of a month's approved acts. The database is read before the first byte is sent."""

import logging
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.companies.models import Company
from plantroom.core.texts import load_texts
from plantroom.media.models import MediaFile
from plantroom.media.storage import MediaStorage
from plantroom.reports.file_names import ActFileNames
from plantroom.reports.queries import fetch_rows, get_company_month, select_approved_act_files
from plantroom.reports.zip_stream import ZipStream

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _ActFile:
    building_name: str
    number: str
    closed_at: datetime
    storage_path: str


def _stream_archive(
    acts: Iterable[_ActFile], *, storage: MediaStorage, time_zone: ZoneInfo, missing_text: str
) -> Iterator[bytes]:
    archive = ZipStream()
    file_names = ActFileNames()
    for act in acts:
        closed_at = act.closed_at.astimezone(time_zone)
        name = file_names.create_name(
            building_name=act.building_name, day=closed_at.date(), act_number=act.number
        )
        try:
            extension, content = "pdf", b"".join(storage.read_chunks(act.storage_path))
        except FileNotFoundError:
            # A note takes its place, so that one lost file does not block the whole month.
            logger.error("act PDF is not in storage", extra={"storage_path": act.storage_path})
            extension, content = "txt", missing_text.encode()
        # A PDF is compressed already, and trying again takes most of the export's time.
        archive.write_uncompressed_entry(f"{name}.{extension}", content, modified_at=closed_at)
        yield archive.drain()
    archive.close()
    yield archive.drain()


async def export_acts(
    session: AsyncSession, *, storage: MediaStorage, actor: Actor, first_day: date
) -> Iterator[bytes]:
    """The returned iterator blocks, so consume it in a thread."""
    company = await session.get_one(Company, actor.company_id)
    month = get_company_month(company, first_day)
    rows = await fetch_rows(
        session,
        select_approved_act_files(actor, month)
        .join(Building, col(Building.id) == Act.building_id)
        .order_by(col(Act.closed_at), col(Act.id)),
        Building.name,
        Act.number,
        Act.closed_at,
        MediaFile.storage_path,
    )
    return _stream_archive(
        (_ActFile(*row) for row in rows),
        storage=storage,
        time_zone=month.time_zone,
        missing_text=load_texts("plantroom.reports", company.language)["archive"]["missing_pdf"],
    )
