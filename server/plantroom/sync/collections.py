"""The collections of `GET /sync`. A new one takes an entry here and a field in `SyncChanges`."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic

from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.buildings.serializers import serialize_buildings
from plantroom.buildings.visibility import select_visible_buildings
from plantroom.companies.visibility import select_visible_companies
from plantroom.core.records import ModelT
from plantroom.core.schemas import ResponseModel
from plantroom.departments.visibility import select_visible_departments
from plantroom.jobs.serializers import serialize_jobs
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.notices.visibility import select_visible_notices
from plantroom.plans.visibility import select_visible_plans
from plantroom.schedule.serializers import serialize_schedule_requests
from plantroom.schedule.visibility import select_visible_schedule_requests, select_visible_shifts
from plantroom.templates.visibility import select_visible_templates
from plantroom.users.serializers import serialize_users
from plantroom.users.visibility import select_visible_users


@dataclass(frozen=True)
class SyncCollection(Generic[ModelT]):
    # The field of `SyncChanges`, which is also the name of the table
    name: str
    select_visible: Callable[[Actor], SelectOfScalar[ModelT]]
    # Not needed when the schema is the same for every role and reads only the row's attributes
    serialize: (
        Callable[[AsyncSession, Actor, Sequence[ModelT]], Awaitable[Sequence[ResponseModel]]] | None
    ) = None
    # The column behind `windowTime`, for records that age out
    window_column: str | None = None


# A record comes after those that it refers to.
COLLECTIONS: list[SyncCollection[Any]] = [
    SyncCollection("companies", select_visible_companies),
    SyncCollection("departments", select_visible_departments),
    SyncCollection("users", select_visible_users, serialize_users),
    SyncCollection("templates", select_visible_templates),
    SyncCollection("buildings", select_visible_buildings, serialize_buildings),
    SyncCollection("plans", select_visible_plans),
    SyncCollection("jobs", select_visible_jobs, serialize_jobs, window_column="window_time"),
    SyncCollection("shifts", select_visible_shifts, window_column="end"),
    SyncCollection(
        "schedule_requests",
        select_visible_schedule_requests,
        serialize_schedule_requests,
        window_column="window_time",
    ),
    SyncCollection("notices", select_visible_notices, window_column="created_at"),
]
