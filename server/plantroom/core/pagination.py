"""Keyset paging with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Self

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom import limits
from plantroom.core.records import ModelT
from plantroom.core.schemas import RequestModel
from plantroom.errors import ApiError, ErrorCode


class Cursor(RequestModel):
    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, text: str) -> Self | None:
        """Return None when `text` is damaged."""
        try:
            return cls.model_validate_json(urlsafe_b64decode(text))
        except ValueError:
            return None

    @classmethod
    def parse(cls, text: str) -> Self:
        """Raise a 422 when `text` is damaged."""
        cursor = cls.decode(text)
        if cursor is None:
            raise ApiError(ErrorCode.INVALID_CURSOR, f"cursor is not a {cls.__name__}")
        return cursor


class PageQuery(BaseModel):
    cursor: str | None = None
    limit: int = Field(default=limits.DEFAULT_PAGE_SIZE, ge=1, le=limits.MAX_PAGE_SIZE)


PageParameters = Annotated[PageQuery, Query()]


async def fetch_page(
    session: AsyncSession,
    statement: SelectOfScalar[ModelT],
    *,
    cursor_type: type[Cursor],
    query: PageQuery,
) -> tuple[Sequence[ModelT], str | None]:
    """Return one page and the next cursor, descending by the columns named in `cursor_type`."""
    columns = [statement.selected_columns[name] for name in cursor_type.model_fields]
    if query.cursor:
        cursor = cursor_type.parse(query.cursor)
        statement = statement.where(tuple_(*columns) < tuple(cursor.model_dump().values()))

    statement = statement.order_by(*(column.desc() for column in columns)).limit(query.limit + 1)
    records = (await session.exec(statement)).all()
    if len(records) <= query.limit:
        return records, None
    page = records[: query.limit]
    return page, cursor_type.model_validate(page[-1], from_attributes=True).encode()
