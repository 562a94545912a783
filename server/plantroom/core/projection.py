"""Responses that PostgreSQL writes as JSON, for the records that a sync sends by the thousand.

The response schema decides the fields, so a column that it does not declare is never sent.
"""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor, create_parameter_actor
from plantroom.core.records import SchemaT
from plantroom.core.schemas import ResponseModel
from plantroom.users.schemas import Role

# The SQL expression of each field that is not the model's column of the same name
FieldValues = Mapping[str, Any]

_TIME_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""", Text)


def _format_value(value: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Write times and decimals as `ResponseModel` and `DecimalString` do."""
    column: ColumnElement[Any] = value.label(None).element
    sql_type = column.type.impl if isinstance(column.type, TypeDecorator) else column.type
    if isinstance(sql_type, DateTime):
        text = func.to_char(func.timezone(literal_column("'UTC'"), column), _TIME_FORMAT)
        return func.replace(text, literal_column("'.000000'"), literal_column("''"))
    if isinstance(sql_type, Numeric):
        return cast(func.trim_scale(column), Text)
    if isinstance(sql_type, ARRAY):
        item = func.unnest(column, type_=sql_type.item_type).column_valued()
        return func.array(select(_format_value(item)).scalar_subquery())
    return column


def build_object(
    schema: type[ResponseModel], model: type[SQLModel], /, **values: Any
) -> ColumnElement[Any]:
    """Return `schema` for the row of `model` in an enclosing statement. See `FieldValues`."""
    columns = [
        _format_value(values[name] if name in values else getattr(model, name)).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    # A row type gives compact JSON, and is faster than `json_build_object`.
    row = select(*columns).correlate_except(None).subquery()
    return select(row.table_valued()).scalar_subquery()


def build_value(children: Select[Any], value: Any) -> ColumnElement[Any]:
    """Return `value` for the single row of `children`, which may refer to enclosing rows."""
    model = children.column_descriptions[0]["entity"]
    statement = children.with_only_columns(value, maintain_column_froms=True)
    return statement.correlate_except(model).scalar_subquery()


def build_list(children: Select[Any], item: Any) -> ColumnElement[Any]:
    """Return `item` for each row of `children`, which may refer to enclosing rows."""
    return func.array(build_value(children, item))


@dataclass(frozen=True)
class Projection(Generic[SchemaT]):
    """How a row of `model`, with its children, becomes a response.

    `get_values` runs once for each role, with the result of `create_parameter_actor`.
    """

    model: type[SQLModel]
    schema: type[SchemaT]
    # For property managers, if they receive fewer fields
    client_schema: type[SchemaT] | None = None
    get_values: Callable[[Actor], FieldValues] = lambda _: {}

    def _get_schema(self, actor: Actor) -> type[SchemaT]:
        return self.client_schema if actor.is_client and self.client_schema else self.schema

    def build_object(self, actor: Actor) -> ColumnElement[Any]:
        return build_object(self._get_schema(actor), self.model, **self.get_values(actor))

    async def fetch_json(self, session: AsyncSession, actor: Actor, ids: Sequence[UUID]) -> str:
        """Return a JSON array of the responses for `ids`, which the caller has found visible."""
        if not ids:
            return "[]"
        await session.flush()
        connection = await session.connection()
        # psycopg takes five times as long to adapt a list.
        parameters = vars(actor) | {"ids": ",".join(id.hex for id in ids)}
        result = await connection.execute(_create_statement(self, actor.role), parameters)
        return result.scalar_one()

    async def fetch_responses(
        self, session: AsyncSession, actor: Actor, ids: Sequence[UUID]
    ) -> list[SchemaT]:
        items = from_json(await self.fetch_json(session, actor, ids))
        return list(map(self._get_schema(actor).model_validate, items))


@cache
def _create_statement(projection: Projection[Any], role: Role) -> Select[str]:
    """Building the statement takes longer than running it for one record."""
    actor = create_parameter_actor(role)
    ids = func.string_to_array(bindparam("ids", type_=Text), literal_column("','"))
    requested = (
        func.unnest(cast(ids, ARRAY(Uuid)))
        .table_valued("id", with_ordinality="position")
        .render_derived()
    )
    # With a join instead of this subquery, PostgreSQL may scan the whole table for each page.
    rows = select(projection.model)
    row = rows.where(rows.selected_columns.id == requested.c.id)
    response = build_value(row, projection.build_object(actor))
    responses = select(response).select_from(requested).order_by(requested.c.position)
    return select(cast(func.to_json(func.array(responses.scalar_subquery())), Text))
