"""Every write makes the company's open apps sync, and most of them have nothing to download."""

from functools import cache
from typing import Any

from sqlalchemy import ScalarSelect, Select, bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor, create_parameter_actor
from plantroom.sync.collections import COLLECTIONS
from plantroom.users.schemas import Role


def _select_next_revision(visible: SelectOfScalar[Any]) -> ScalarSelect[Any]:
    """ORDER BY keeps a prepared plan on the revision index. With EXISTS it may scan the table."""
    revision = visible.selected_columns.revision
    changed = visible.with_only_columns(revision).where(revision > bindparam("since"))
    return changed.order_by(revision).limit(1).scalar_subquery()


@cache
def _create_statement(role: Role) -> Select[*tuple[Any, ...]]:
    actor = create_parameter_actor(role)
    return select(*(_select_next_revision(item.select_visible(actor)) for item in COLLECTIONS))


async def find_changed_collection_indexes(
    session: AsyncSession, *, actor: Actor, since: int
) -> list[int]:
    """Return the indexes in `COLLECTIONS` that have a visible row with a revision after `since`."""
    connection = await session.connection()
    result = await connection.execute(_create_statement(actor.role), vars(actor) | {"since": since})
    return [index for index, revision in enumerate(result.one()) if revision is not None]
