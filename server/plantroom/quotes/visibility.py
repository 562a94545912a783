from sqlmodel import false, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.jobs.models import Job
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.quotes.models import Quote
from plantroom.users.schemas import Role


def select_visible_quotes(actor: Actor) -> SelectOfScalar[Quote]:
    """Prices are between the managers and the building's clients, so technicians see none."""
    statement = select(Quote).where(Quote.company_id == actor.company_id)
    if actor.role == Role.TECHNICIAN:
        return statement.where(false())
    if actor.is_client:
        return statement.where(select_visible_jobs(actor).where(Job.id == Quote.job_id).exists())
    return statement
