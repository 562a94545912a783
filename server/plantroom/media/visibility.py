from sqlalchemy import ColumnElement
from sqlmodel import or_, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.acts.models import Act
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.jobs.models import Job, JobPhoto
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.media.models import MediaFile
from plantroom.visits.models import VisitPhoto


def _is_in_visible_record(actor: Actor) -> ColumnElement[bool]:
    """Every table that refers to a file has a condition here."""
    jobs = select_visible_jobs(actor)
    acts = select_visible_acts(actor)
    return or_(
        jobs.where(JobPhoto.job_id == Job.id, JobPhoto.remote_key == MediaFile.key).exists(),
        acts.where(
            VisitPhoto.visit_id == Act.visit_id, VisitPhoto.remote_key == MediaFile.key
        ).exists(),
        acts.where(Act.pdf_remote_key == MediaFile.key).exists(),
    )


def select_visible_media(actor: Actor) -> SelectOfScalar[MediaFile]:
    return select(MediaFile).where(
        MediaFile.company_id == actor.company_id, _is_in_visible_record(actor)
    )


def select_attachable_media(actor: Actor) -> SelectOfScalar[MediaFile]:
    return select(MediaFile).where(
        MediaFile.company_id == actor.company_id,
        or_(MediaFile.uploader_id == actor.id, _is_in_visible_record(actor)),
    )
