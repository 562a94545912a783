from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.records import apply_changes, get_records
from plantroom.dispatch.schemas import JobReassignment, JobReassignmentResult
from plantroom.jobs.assignments import record_assignments
from plantroom.jobs.events import add_edit_event
from plantroom.jobs.planning import validate_references
from plantroom.jobs.rules import EDITABLE_STATUSES
from plantroom.jobs.visibility import select_visible_jobs


async def reassign_jobs(
    session: AsyncSession, *, actor: Actor, body: JobReassignment
) -> JobReassignmentResult:
    """A job that was finished since it was selected is skipped, and does not fail the others."""
    changes = {"assignee_id": body.assignee_id}
    await validate_references(session, actor=actor, values=changes)
    jobs = await get_records(session, select_visible_jobs(actor), body.job_ids, field="jobIds")

    assignments = []
    skipped_job_ids = []
    for job in jobs:
        if job.status not in EDITABLE_STATUSES:
            skipped_job_ids.append(job.id)
        elif previous_values := apply_changes(job, changes):
            add_edit_event(session, actor=actor, job=job, previous_values=previous_values)
            assignments.append((job, previous_values["assignee_id"]))
    await record_assignments(session, actor=actor, assignments=assignments)
    return JobReassignmentResult(skipped_job_ids=skipped_job_ids)
