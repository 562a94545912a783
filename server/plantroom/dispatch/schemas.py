from uuid import UUID

from pydantic import Field

from plantroom import limits
from plantroom.core.pagination import PageQuery
from plantroom.core.schemas import Page, RequestModel, ResponseModel
from plantroom.jobs.schemas import JobRead


class JobSearchQuery(PageQuery, RequestModel):
    text: str = Field(default="", max_length=limits.MAX_SEARCH_LENGTH)
    assignee_id: UUID | None = None


class JobPage(Page[JobRead]):
    pass


class JobReassignment(RequestModel):
    job_ids: list[UUID] = Field(min_length=1, max_length=limits.MAX_REASSIGNED_JOBS)
    assignee_id: UUID


class JobReassignmentResult(ResponseModel):
    skipped_job_ids: list[UUID] = Field(
        description="Submitted, approved or cancelled jobs, which kept their assignee."
    )
