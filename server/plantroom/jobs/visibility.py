from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.buildings.visibility import select_managed_building_ids
from plantroom.jobs.models import Job, JobAssignment
from plantroom.users.schemas import Role


def select_visible_jobs(actor: Actor) -> SelectOfScalar[Job]:
    statement = select(Job).where(Job.company_id == actor.company_id)
    if actor.role == Role.TECHNICIAN:
        return statement.where(Job.assignee_id == actor.id)
    if actor.is_client:
        return statement.where(col(Job.building_id).in_(select_managed_building_ids(actor)))
    return statement


def select_ever_assigned_jobs(actor: Actor) -> SelectOfScalar[Job]:
    """Select the jobs for which `actor` may submit a visit."""
    return (
        select(Job)
        .join(JobAssignment)
        .where(Job.company_id == actor.company_id, JobAssignment.user_id == actor.id)
    )
