"""Incremental download of a user's working set.

A pass sends, collection by collection, the visible rows with `since < revision <= until`, where
`until` is the company's revision at the pass's first page. A row that changes between two pages
moves past `until`, so the next pass sends it.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import Field
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ScalarSelect, tuple_
from sqlmodel import and_, col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom import limits
from plantroom.auth.actor import Actor
from plantroom.core.clock import get_current_time
from plantroom.core.pagination import Cursor
from plantroom.core.projection import Projection
from plantroom.core.schemas import RequestModel
from plantroom.sync.change_detection import find_changed_collection_indexes
from plantroom.sync.collections import COLLECTIONS, SyncCollection
from plantroom.sync.models import CompanyRevision, Removal, SyncEpoch
from plantroom.sync.schemas import SyncChanges, SyncPage

WINDOW_LENGTH = timedelta(days=limits.SYNC_WINDOW_DAYS)
_NO_CHANGES = SyncChanges.model_validate({name: [] for name in SyncChanges.model_fields})

Revision = Annotated[int, Field(ge=0, lt=2**63)]
# A JSON array for each collection name
JsonRecords = dict[str, str]


class PassPosition(RequestModel):
    until: Revision
    collection_index: int = Field(default=0, ge=0, lt=len(COLLECTIONS))
    # The revision and ID of the last row sent from that collection
    after: tuple[Revision, UUID] | None = None


class SyncCursor(Cursor):
    epoch: UUID
    user_id: UUID
    access_version: int
    since: Revision = 0
    # Set between the pages of a pass
    position: PassPosition | None = None


def _can_resume(cursor: SyncCursor, *, actor: Actor, epoch: UUID, revision: int) -> bool:
    return (
        cursor.epoch == epoch
        and cursor.user_id == actor.id
        and cursor.access_version == actor.access_version
        and cursor.since <= revision
    )


async def _find_removed_ids(
    session: AsyncSession, *, actor: Actor, since: int
) -> dict[str, list[UUID]]:
    """Return the records that may have left the actor's view and are indeed not visible now."""
    removed_ids = {}
    is_pending = and_(
        Removal.revision > since, or_(col(Removal.user_id).is_(None), Removal.user_id == actor.id)
    )
    table_names = set(await session.exec(select(Removal.table_name).where(is_pending).distinct()))
    for collection in COLLECTIONS:
        if collection.name in table_names:
            visible = collection.select_visible(actor)
            is_visible = visible.where(visible.selected_columns.id == Removal.record_id).exists()
            statement = select(Removal.record_id).where(
                is_pending, Removal.table_name == collection.name, ~is_visible
            )
            if ids := list(await session.exec(statement.distinct())):
                removed_ids[to_camel(collection.name)] = ids
    return removed_ids


def _select_first_revision(statement: SelectOfScalar[Any]) -> ScalarSelect[Any]:
    """Find the start of the window by its own index, so that a page does not scan the history.

    Without OFFSET, PostgreSQL would find the minimum by that same scan.
    """
    rows = statement.with_only_columns(statement.selected_columns.revision).offset(0).subquery()
    return select(func.min(rows.c.revision)).scalar_subquery()


def _select_rows(
    *,
    actor: Actor,
    collection: SyncCollection[Any],
    since: int,
    position: PassPosition,
    window_start: datetime,
    limit: int,
) -> SelectOfScalar[Any]:
    statement = collection.select_visible(actor)
    columns = statement.selected_columns
    statement = statement.where(columns.revision > since, columns.revision <= position.until)
    if position.after:
        statement = statement.where(tuple_(columns.revision, columns.id) > position.after)
    # A later pass ignores the window, or a job that closed long ago would stay open in the cache.
    if since == 0 and collection.window_column:
        window_time = columns[collection.window_column]
        statement = statement.where(or_(window_time.is_(None), window_time >= window_start))
        if position.after is None:
            statement = statement.where(columns.revision >= _select_first_revision(statement))
    return statement.order_by(columns.revision, columns.id).limit(limit)


async def _fetch_records(
    session: AsyncSession,
    statement: SelectOfScalar[Any],
    *,
    actor: Actor,
    collection: SyncCollection[Any],
) -> tuple[Sequence[Any], str]:
    """Return the rows of `statement`, with at least `revision` and `id`, and their JSON."""
    serializer = collection.serializer
    if isinstance(serializer, Projection):
        columns = statement.selected_columns
        connection = await session.connection()
        keys = (
            await connection.execute(statement.with_only_columns(columns.revision, columns.id))
        ).all()
        return keys, await serializer.fetch_json(session, actor, [id for _, id in keys])
    rows = (await session.exec(statement)).all()
    return rows, to_json([serializer(actor, row) for row in rows], by_alias=True).decode()


async def _fetch_changes(
    session: AsyncSession,
    *,
    actor: Actor,
    since: int,
    position: PassPosition,
    window_start: datetime,
) -> tuple[JsonRecords, PassPosition | None]:
    """Return one page of records, and where the pass continues, or None at its end."""
    changes: JsonRecords = {}
    remaining_count = limits.SYNC_PAGE_SIZE
    indexes: Sequence[int] = range(position.collection_index, len(COLLECTIONS))
    if since > 0 and position.after is None:
        indexes = await find_changed_collection_indexes(session, actor=actor, since=since)
    for index in indexes:
        collection = COLLECTIONS[index]
        statement = _select_rows(
            actor=actor,
            collection=collection,
            since=since,
            position=position,
            window_start=window_start,
            limit=remaining_count,
        )
        rows, changes[collection.name] = await _fetch_records(
            session, statement, actor=actor, collection=collection
        )
        remaining_count -= len(rows)
        if remaining_count == 0:
            last_key = (rows[-1].revision, rows[-1].id)
            return changes, PassPosition(
                until=position.until, collection_index=index, after=last_key
            )
        position = PassPosition(until=position.until)
    return changes, None


def _encode_page(page: SyncPage, changes: JsonRecords) -> str:
    """Add `changes` to `page` without parsing them, which would take longer than their queries."""
    collections = ",".join(
        f'"{field.alias}":{changes.get(name, "[]")}'
        for name, field in SyncChanges.model_fields.items()
    )
    other_fields = page.model_dump_json(by_alias=True, exclude={"changes"})
    return f'{other_fields.removesuffix("}")},"changes":{{{collections}}}}}'


async def fetch_sync_page_json(session: AsyncSession, *, actor: Actor, since: str | None) -> str:
    """Return the `SyncPage` after the cursor `since`. An unusable cursor starts a full download."""
    statement = select(CompanyRevision.revision, select(SyncEpoch.epoch).scalar_subquery()).where(
        CompanyRevision.company_id == actor.company_id
    )
    revision, epoch = (await session.exec(statement)).one()
    window_start = get_current_time() - WINDOW_LENGTH

    cursor = SyncCursor.decode(since) if since else None
    reset = False
    if cursor is None or not _can_resume(cursor, actor=actor, epoch=epoch, revision=revision):
        cursor = SyncCursor(epoch=epoch, user_id=actor.id, access_version=actor.access_version)
        reset = True

    changes: JsonRecords = {}
    removed_ids: dict[str, list[UUID]] = {}
    if cursor.since < revision:
        if cursor.position is None and not reset:
            removed_ids = await _find_removed_ids(session, actor=actor, since=cursor.since)
        position = cursor.position or PassPosition(until=revision)
        changes, cursor.position = await _fetch_changes(
            session, actor=actor, since=cursor.since, position=position, window_start=window_start
        )
        if cursor.position is None:
            cursor.since = position.until

    page = SyncPage(
        cursor=cursor.encode(),
        has_more=cursor.since < revision,
        reset=reset,
        epoch=str(epoch),
        window_start=window_start,
        changes=_NO_CHANGES,
        removed_ids=removed_ids,
    )
    return _encode_page(page, changes)


async def reset_epoch(session: AsyncSession) -> None:
    await session.exec(update(SyncEpoch).values(epoch=uuid4()))
