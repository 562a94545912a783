from datetime import datetime
from uuid import UUID

from pydantic import Field

from plantroom.buildings.schemas import BuildingRead, ClientBuildingRead
from plantroom.companies.schemas import CompanyRead
from plantroom.core.schemas import ResponseModel
from plantroom.departments.schemas import DepartmentRead
from plantroom.jobs.schemas import ClientJobRead, JobRead
from plantroom.notices.schemas import NoticeRead
from plantroom.plans.schemas import PlanRead
from plantroom.schedule.schemas import ScheduleRequestRead, ShiftRead
from plantroom.templates.schemas import TemplateRead
from plantroom.users.schemas import ClientUserRead, UserRead


class SyncChanges(ResponseModel):
    companies: list[CompanyRead]
    users: list[UserRead | ClientUserRead]
    departments: list[DepartmentRead]
    templates: list[TemplateRead]
    buildings: list[BuildingRead | ClientBuildingRead]
    plans: list[PlanRead]
    jobs: list[JobRead | ClientJobRead]
    shifts: list[ShiftRead]
    schedule_requests: list[ScheduleRequestRead]
    notices: list[NoticeRead]


class SyncPage(ResponseModel):
    cursor: str
    has_more: bool
    reset: bool = Field(description="True on the first page of a full download.")
    epoch: str = Field(description="Changes when the database is restored from a backup.")
    window_start: datetime = Field(description="Drop records whose `windowTime` is earlier.")
    changes: SyncChanges
    removed_ids: dict[str, list[UUID]] = Field(
        description="Keyed by collection. A collection with no removal is absent."
    )
