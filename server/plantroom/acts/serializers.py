from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActRead, ClientActRead
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.core.records import create_response
from plantroom.jobs.models import Job


async def serialize_acts(
    session: AsyncSession, actor: Actor, acts: Sequence[Act]
) -> list[ActRead | ClientActRead]:
    if not acts:
        return []
    statement = (
        select(Job.id, Job.number, Job.title, Building.name)
        .join(Building)
        .where(col(Job.id).in_({act.job_id for act in acts}))
    )
    job_values = {
        job_id: {"job_number": number, "job_title": title, "building_name": building_name}
        for job_id, number, title, building_name in await session.exec(statement)
    }
    schema = ClientActRead if actor.is_client else ActRead
    return [create_response(schema, act, **job_values[act.job_id]) for act in acts]
