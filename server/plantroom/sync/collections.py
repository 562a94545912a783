"""The collections of `GET /sync`. A new one takes an entry here and a field in `SyncChanges`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic

from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.buildings.serializers import BUILDING_PROJECTION
from plantroom.buildings.visibility import select_visible_buildings
from plantroom.companies.models import Company
from plantroom.companies.schemas import CompanyRead
from plantroom.companies.visibility import select_visible_companies
from plantroom.core.projection import Projection
from plantroom.core.records import ModelT
from plantroom.core.schemas import ResponseModel
from plantroom.departments.models import Department
from plantroom.departments.schemas import DepartmentRead
from plantroom.departments.visibility import select_visible_departments
from plantroom.jobs.serializers import JOB_PROJECTION
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.notices.models import Notice
from plantroom.notices.schemas import NoticeRead
from plantroom.notices.visibility import select_visible_notices
from plantroom.plans.models import RecurringJobPlan
from plantroom.plans.schemas import PlanRead
from plantroom.plans.visibility import select_visible_plans
from plantroom.schedule.models import Shift
from plantroom.schedule.schemas import ShiftRead
from plantroom.schedule.serializers import serialize_schedule_request
from plantroom.schedule.visibility import select_visible_schedule_requests, select_visible_shifts
from plantroom.templates.schemas import TemplateRead
from plantroom.templates.visibility import select_visible_templates
from plantroom.users.serializers import serialize_user
from plantroom.users.visibility import select_visible_users


@dataclass(frozen=True)
class SyncCollection(Generic[ModelT]):
    # The field of `SyncChanges`, which is also the name of the table
    name: str
    select_visible: Callable[[Actor], SelectOfScalar[ModelT]]
    # A function takes about ten times as long for each row, so it suits only a small collection.
    serializer: Projection[Any] | Callable[[Actor, ModelT], ResponseModel]
    # The column behind `windowTime`, for records that age out
    window_column: str | None = None


# A record comes after those that it refers to.
COLLECTIONS: list[SyncCollection[Any]] = [
    SyncCollection("companies", select_visible_companies, Projection(Company, CompanyRead)),
    SyncCollection(
        "departments", select_visible_departments, Projection(Department, DepartmentRead)
    ),
    SyncCollection("users", select_visible_users, serialize_user),
    SyncCollection(
        "templates", select_visible_templates, lambda _, row: TemplateRead.model_validate(row)
    ),
    SyncCollection("buildings", select_visible_buildings, BUILDING_PROJECTION),
    SyncCollection("plans", select_visible_plans, Projection(RecurringJobPlan, PlanRead)),
    SyncCollection("jobs", select_visible_jobs, JOB_PROJECTION, window_column="window_time"),
    SyncCollection(
        "shifts",
        select_visible_shifts,
        Projection(Shift, ShiftRead, get_values=lambda _: {"window_time": Shift.end}),
        window_column="end",
    ),
    SyncCollection(
        "schedule_requests",
        select_visible_schedule_requests,
        serialize_schedule_request,
        window_column="window_time",
    ),
    SyncCollection(
        "notices",
        select_visible_notices,
        Projection(Notice, NoticeRead, get_values=lambda _: {"window_time": Notice.created_at}),
        window_column="created_at",
    ),
]
