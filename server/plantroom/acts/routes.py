from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field

from plantroom.acts import service
from plantroom.acts.schemas import ActDecisionCreate, ActPage, ActStatus
from plantroom.core.pagination import PageParameters, PageQuery
from plantroom.core.routing import create_router
from plantroom.core.schemas import ResponseModel
from plantroom.dependencies import AnyActor, ManagerActor, ReadSession, WriteSession
from plantroom.jobs.schemas import JobRead
from plantroom.jobs.serializers import serialize_job

router = create_router("acts")


class ActQuery(PageQuery):
    status: ActStatus | None = None
    decided: bool = Field(default=False, description="Leave out the acts that await a decision.")


@router.get("/acts")
async def list_acts(
    actor: AnyActor, session: ReadSession, query: Annotated[ActQuery, Query()]
) -> ActPage:
    """Acts, the most recently closed first."""
    return await service.list_acts(
        session, actor=actor, status=query.status, is_decided_only=query.decided, query=query
    )


@router.get("/buildings/{id}/history")
async def list_building_history(
    actor: AnyActor, session: ReadSession, id: UUID, query: PageParameters
) -> ActPage:
    """The act of each closed visit, the most recently closed first."""
    return await service.list_building_acts(session, actor=actor, building_id=id, query=query)


@router.post("/acts/{id}/decision", response_model=JobRead)
async def decide_act(
    actor: ManagerActor, session: WriteSession, id: UUID, body: ActDecisionCreate
) -> ResponseModel:
    job = await service.decide_act(session, actor=actor, act_id=id, body=body)
    return await serialize_job(session, actor, job)
