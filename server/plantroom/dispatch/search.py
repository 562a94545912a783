from pydantic import Field
from sqlalchemy import ARRAY, Integer, Text, Uuid, cast
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.core.pagination import Cursor
from plantroom.core.records import get_record
from plantroom.dispatch.schemas import JobPage, JobSearchQuery
from plantroom.jobs.models import Job
from plantroom.jobs.serializers import JOB_PROJECTION
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.users.visibility import select_visible_users

_MAX_INTEGER = 2**31 - 1


class NumberCursor(Cursor):
    number: int = Field(ge=1, le=_MAX_INTEGER)


async def _find_numbers(session: AsyncSession, query: JobSearchQuery) -> list[int]:
    """Return the matching numbers in descending order, one more than a page holds."""
    upper_bound = NumberCursor.parse(query.cursor).number if query.cursor else _MAX_INTEGER
    numbers = func.search_job_numbers(
        cast(query.text.split(), ARRAY(Text)),
        cast(query.assignee_id, Uuid),
        cast(upper_bound, Integer),
        cast(query.limit + 1, Integer),
    )
    return list(await session.exec(select(numbers)))


def _parse_number(text: str) -> int | None:
    return int(text) if text.isdecimal() and int(text) <= _MAX_INTEGER else None


async def search_jobs(session: AsyncSession, *, actor: Actor, query: JobSearchQuery) -> JobPage:
    """The job whose number is `query.text` leads the first page, in addition to `query.limit`."""
    archived_ids = select(Building.id).where(col(Building.archived))
    statement = select_visible_jobs(actor).where(col(Job.building_id).not_in(archived_ids))
    if query.assignee_id:
        users = select_visible_users(actor)
        await get_record(session, users, query.assignee_id, field="assigneeId")
        statement = statement.where(Job.assignee_id == query.assignee_id)

    numbers = await _find_numbers(session, query)
    has_more = len(numbers) > query.limit
    numbers = numbers[: query.limit]
    next_cursor = NumberCursor(number=numbers[-1]).encode() if has_more else None
    if exact_number := _parse_number(query.text):
        other_numbers = [number for number in numbers if number != exact_number]
        numbers = other_numbers if query.cursor else [exact_number, *other_numbers]

    jobs = await session.exec(statement.where(col(Job.number).in_(numbers)))
    sorted_jobs = sorted(jobs, key=lambda job: numbers.index(job.number))
    items = await JOB_PROJECTION.fetch_responses(session, actor, [job.id for job in sorted_jobs])
    return JobPage.model_validate({"items": items, "next_cursor": next_cursor})
