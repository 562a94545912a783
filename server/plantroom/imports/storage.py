"""Reads and writes an import's rows in a fixed number of statements, without ORM objects."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json
from sqlalchemy import JSON, Text, cast, column, func, inspect, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import SQLModel, col, not_
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, Equipment
from plantroom.buildings.visibility import select_visible_buildings
from plantroom.imports.matching import UnitState
from plantroom.imports.planning import BuildingChange, BuildingState

_BUILDING_COLUMNS = ("id", "name", "address", "notes", "archived", "version")
_UNIT_COLUMNS = ("id", "position", "kind", "label", "serial")


def _group_rows(building_rows: Sequence[Any], unit_rows: Sequence[Any]) -> list[BuildingState]:
    building_by_id = {row.id: BuildingState(*row) for row in building_rows}
    for building_id, *values in unit_rows:
        # A preview holds no lock, so a building may be committed between the two queries.
        if building := building_by_id.get(building_id):
            building.units.append(UnitState(*values))
    return list(building_by_id.values())


async def load_buildings(session: AsyncSession, *, actor: Actor) -> list[BuildingState]:
    connection = await session.connection()
    building_rows = await connection.execute(
        select_visible_buildings(actor).with_only_columns(
            *(getattr(Building, name) for name in _BUILDING_COLUMNS)
        )
    )
    unit_rows = await connection.execute(
        select(*(getattr(Equipment, name) for name in ("building_id", *_UNIT_COLUMNS)))
        .where(col(Equipment.company_id) == actor.company_id, not_(Equipment.removed))
        .order_by(col(Equipment.position))
    )
    return await run_in_threadpool(lambda: _group_rows(building_rows.all(), unit_rows.all()))


def _create_upsert(
    model: type[SQLModel], rows: list[dict[str, Any]], *, updated_columns: Sequence[str]
) -> Insert:
    """Send `rows` as one JSON parameter, since row-level security rules out COPY."""
    table = inspect(model).local_table
    names = list(rows[0])
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode(), Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(names, select(records))
    return statement.on_conflict_do_update(
        index_elements=["company_id", "id"],
        set_={name: statement.excluded[name] for name in updated_columns},
    )


def _create_statements(company_id: UUID, changes: Sequence[BuildingChange]) -> list[Insert]:
    building_rows = [
        {name: getattr(change.building, name) for name in _BUILDING_COLUMNS}
        | {"company_id": company_id}
        for change in changes
    ]
    unit_rows = [
        {name: getattr(unit_change.unit, name) for name in _UNIT_COLUMNS}
        | {"company_id": company_id, "building_id": change.building.id}
        for change in changes
        for unit_change in change.unit_changes
    ]
    upserts: list[tuple[type[SQLModel], list[dict[str, Any]], Sequence[str]]] = [
        (Building, building_rows, ("notes", "version", "revision")),
        (Equipment, unit_rows, ("label", "serial")),
    ]
    return [
        _create_upsert(model, rows, updated_columns=columns)
        for model, rows, columns in upserts
        if rows
    ]


async def save_changes(
    session: AsyncSession, *, company_id: UUID, changes: Sequence[BuildingChange]
) -> None:
    for statement in await run_in_threadpool(_create_statements, company_id, changes):
        await session.exec(statement)
