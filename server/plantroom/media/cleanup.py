"""Removes the uploads that no record refers to."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import SQLModel, and_, col, delete, or_, select, update

from plantroom.core.clock import get_current_time
from plantroom.core.database import create_session
from plantroom.core.tenancy import enter_company, lock_company
from plantroom.media.models import MediaFile
from plantroom.worker.context import WorkerContext

UNREFERENCED_MEDIA_RETENTION = timedelta(days=90)


def _is_referenced() -> ColumnElement[bool]:
    """Read the foreign keys, so that a new table's files are kept without a change here."""
    return or_(
        *(
            exists().where(*(key.parent == key.column for key in constraint.elements))
            for table in SQLModel.metadata.tables.values()
            for constraint in table.foreign_key_constraints
            if constraint.referred_table.name == MediaFile.__tablename__
        )
    )


def _is_expired() -> ColumnElement[bool]:
    cutoff = get_current_time() - UNREFERENCED_MEDIA_RETENTION
    return and_(col(MediaFile.unreferenced_since) < cutoff, ~_is_referenced())


async def _mark_unreferenced_media(context: WorkerContext) -> None:
    is_marked = col(MediaFile.unreferenced_since).is_not(None)
    async with context.engine.begin() as connection:
        await connection.execute(
            update(MediaFile).where(is_marked, _is_referenced()).values(unreferenced_since=None)
        )
        await connection.execute(
            update(MediaFile)
            .where(~is_marked, ~_is_referenced())
            .values(unreferenced_since=get_current_time())
        )


async def _remove_expired_media(context: WorkerContext, company_id: UUID) -> None:
    async with create_session(context.engine) as session, session.begin():
        await enter_company(session, company_id)
        # A request attaches a file under this lock, so it has either committed its reference or
        # will be told `media_missing`, upon which the phone uploads the file again.
        await lock_company(session, company_id)
        statement = delete(MediaFile).where(_is_expired()).returning(col(MediaFile.storage_path))
        connection = await session.connection()
        paths = (await connection.scalars(statement)).all()
    # After the commit, so that no failure leaves a row without its file.
    for path in paths:
        await asyncio.to_thread(context.storage.delete_file, path)


async def remove_unreferenced_media(context: WorkerContext) -> None:
    await _mark_unreferenced_media(context)
    async with create_session(context.engine) as session:
        statement = select(MediaFile.company_id).where(_is_expired()).distinct()
        company_ids = (await session.exec(statement)).all()
    for company_id in company_ids:
        await _remove_expired_media(context, company_id)
