"""Reading and editing records, for the services of every domain."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import SQLModel, select, text
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.core.models import Versioned
from plantroom.core.schemas import ResponseModel
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode

ModelT = TypeVar("ModelT", bound=SQLModel)
SchemaT = TypeVar("SchemaT", bound=ResponseModel)


async def get_record(
    session: AsyncSession,
    statement: SelectOfScalar[ModelT],
    record_id: UUID,
    *,
    field: str | None = None,
) -> ModelT:
    """Return the row of `statement` with `record_id`, or raise a 404.

    `field` names the body field that held the ID, so that a form can show the error there.
    """
    record = await session.scalar(statement.where(statement.selected_columns.id == record_id))
    if record is None:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"{statement.column_descriptions[0]['name']} {record_id} was not found",
            fields={field: FieldErrorCode.NOT_FOUND} if field else None,
        )
    return record


async def get_records(
    session: AsyncSession,
    statement: SelectOfScalar[ModelT],
    record_ids: Collection[UUID],
    *,
    field: str,
) -> Sequence[ModelT]:
    """Return one row of `statement` for each distinct ID, or raise a 404 at `field`."""
    condition = statement.selected_columns.id.in_(record_ids)
    records = (await session.exec(statement.where(condition))).all()
    if len(records) != len(set(record_ids)):
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"{field} names a {statement.column_descriptions[0]['name']} that was not found",
            fields={field: FieldErrorCode.NOT_FOUND},
        )
    return records


async def insert_rows(
    session: AsyncSession, model: type[SQLModel], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows`, which give every column, in a tenth of the time that the ORM takes."""
    if rows:
        table = model.__tablename__
        statement = text(
            f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, :rows)"
        )
        connection = await session.connection()
        await connection.execute(statement, {"rows": to_json(rows, by_alias=False).decode()})


async def has_rows(session: AsyncSession, statement: SelectOfScalar[Any]) -> bool:
    return bool(await session.scalar(select(statement.exists())))


async def load_children(
    session: AsyncSession,
    statement: SelectOfScalar[ModelT],
    *,
    parent_column: str,
    parent_ids: Collection[UUID],
) -> defaultdict[UUID, list[ModelT]]:
    """Load the rows of `statement` for all `parent_ids` in one query, grouped by parent."""
    children: defaultdict[UUID, list[ModelT]] = defaultdict(list)
    if parent_ids:
        condition = statement.selected_columns[parent_column].in_(parent_ids)
        for child in await session.exec(statement.where(condition)):
            children[getattr(child, parent_column)].append(child)
    return children


def require_version(record: Versioned, version: int) -> None:
    if record.version != version:
        raise ApiError(
            ErrorCode.VERSION_CONFLICT,
            f"{type(record).__name__} has version {record.version}, not {version}",
        )


def filter_changes(record: Versioned, values: Mapping[str, Any]) -> dict[str, Any]:
    """Return the `values` that differ from the attributes of `record`."""
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def apply_changes(
    record: Versioned, changes: Mapping[str, Any], *, children_changed: bool = False
) -> dict[str, Any]:
    """Set the attributes that differ, raise the version, and return their previous values."""
    previous_values = {name: getattr(record, name) for name in filter_changes(record, changes)}
    for name in previous_values:
        setattr(record, name, changes[name])
    if previous_values or children_changed:
        record.version += 1
    return previous_values


def create_response(schema: type[SchemaT], record: SQLModel, /, **extra_values: Any) -> SchemaT:
    """Build `schema` from a row's columns and `extra_values`, omitting what it does not declare."""
    return schema.model_validate(vars(record) | extra_values)
