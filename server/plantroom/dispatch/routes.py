from typing import Annotated

from fastapi import Query

from plantroom.core.routing import create_router
from plantroom.dependencies import ManagerActor, ReadSession, WriteSession
from plantroom.dispatch import reassignment, search
from plantroom.dispatch.schemas import (
    JobPage,
    JobReassignment,
    JobReassignmentResult,
    JobSearchQuery,
)

router = create_router("dispatch")


@router.get("/jobs")
async def search_jobs(
    actor: ManagerActor, session: ReadSession, query: Annotated[JobSearchQuery, Query()]
) -> JobPage:
    """Jobs of any age, newest first.

    Every word of `text` must occur in the job's number or title, or in its building's name or
    address. Case and accents are ignored.
    """
    return await search.search_jobs(session, actor=actor, query=query)


@router.post("/job-reassignments")
async def reassign_jobs(
    actor: ManagerActor, session: WriteSession, body: JobReassignment
) -> JobReassignmentResult:
    return await reassignment.reassign_jobs(session, actor=actor, body=body)
