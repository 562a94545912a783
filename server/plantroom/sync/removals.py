from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.core.models import Record
from plantroom.sync.models import Removal


def add_removal(session: AsyncSession, record: Record, *, user_id: UUID | None = None) -> None:
    """Remove `record` from the cache of `user_id`, or of every user, unless they still see it."""
    session.add(
        Removal(
            company_id=record.company_id,
            table_name=str(record.__tablename__),
            record_id=record.id,
            user_id=user_id,
        )
    )
