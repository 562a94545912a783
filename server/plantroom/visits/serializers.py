from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.serializers import serialize_acts
from plantroom.auth.actor import Actor
from plantroom.core.records import create_response, load_children
from plantroom.visits.models import Answer, Material, VisitPhoto
from plantroom.visits.schemas import ClientVisitRead, VisitRead


async def serialize_visits(
    session: AsyncSession, actor: Actor, acts: Sequence[Act]
) -> list[VisitRead | ClientVisitRead]:
    """Return the visit of each act, in full."""
    ids = [act.visit_id for act in acts]
    answers, materials, photos = [
        await load_children(
            session,
            select(model).order_by(col(model.position)),
            parent_column="visit_id",
            parent_ids=ids,
        )
        for model in (Answer, Material, VisitPhoto)
    ]
    return [
        create_response(
            ClientVisitRead if actor.is_client else VisitRead,
            act,
            id=act.visit_id,
            answers=answers[act.visit_id],
            materials=materials[act.visit_id],
            photos=photos[act.visit_id],
            act=act_response,
        )
        for act, act_response in zip(acts, await serialize_acts(session, actor, acts), strict=True)
    ]
