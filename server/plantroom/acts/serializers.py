from sqlmodel import select

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActRead, ActSummary, ClientActRead, ClientActSummary
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.core.projection import FieldValues, Projection, build_value
from plantroom.jobs.models import Job


def _get_act_values(_: Actor) -> FieldValues:
    job = select(Job).where(Job.id == Act.job_id)
    building = select(Building).where(Building.id == Act.building_id)
    return {
        "job_number": build_value(job, Job.number),
        "job_title": build_value(job, Job.title),
        "building_name": build_value(building, Building.name),
    }


ACT_SUMMARY_PROJECTION = Projection(Act, ActSummary, ClientActSummary)
ACT_PROJECTION = Projection(Act, ActRead, ClientActRead, _get_act_values)
