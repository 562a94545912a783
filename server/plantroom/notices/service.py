from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, not_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.jobs.models import Job
from plantroom.notices.models import Notice
from plantroom.notices.schemas import NoticeKind, NoticeSelection


def add_notices(
    session: AsyncSession,
    *,
    kind: NoticeKind,
    actor: Actor,
    recipient_ids: Iterable[UUID | None],
    ref_id: UUID,
    **details: Any,
) -> None:
    """Notify each recipient, except `actor`. `details` are further columns of `Notice`."""
    session.add_all(
        Notice(
            company_id=actor.company_id,
            user_id=user_id,
            kind=kind,
            ref_id=ref_id,
            actor_name=actor.full_name,
            **details,
        )
        for user_id in set(recipient_ids)
        if user_id and user_id != actor.id
    )


async def create_notices(
    session: AsyncSession,
    *,
    kind: NoticeKind,
    actor: Actor,
    recipient_ids: Iterable[UUID | None],
    job: Job,
    act: Act | None = None,
    job_count: int = 1,
    comment: str | None = None,
) -> None:
    """Notify each recipient, except `actor`, of something that `actor` did to `job`."""
    building = await session.get_one(Building, (job.company_id, job.building_id))
    add_notices(
        session,
        kind=kind,
        actor=actor,
        recipient_ids=recipient_ids,
        ref_id=act.id if act else job.id,
        job_id=job.id,
        job_number=job.number,
        job_count=job_count,
        job_title=job.title,
        building_name=building.name,
        visit_id=act.visit_id if act else None,
        reason=act.reject_reason if act else comment,
    )


async def mark_notices_read(
    session: AsyncSession, *, actor: Actor, selection: NoticeSelection
) -> None:
    statement = update(Notice).where(col(Notice.user_id) == actor.id, not_(Notice.read))
    if not selection.all:
        statement = statement.where(col(Notice.id).in_(selection.ids))
    await session.exec(statement.values(read=True))


async def delete_notices(session: AsyncSession, *, user_id: UUID) -> None:
    """Records no removal, so the caller must raise the user's `access_version`."""
    await session.exec(delete(Notice).where(col(Notice.user_id) == user_id))
