from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from plantroom.acts.models import Act
from plantroom.acts.serializers import ACT_PROJECTION
from plantroom.auth.actor import Actor
from plantroom.core.projection import FieldValues, Projection, build_list, build_object
from plantroom.core.schemas import ResponseModel
from plantroom.media.schemas import PhotoRead
from plantroom.visits.models import Answer, Material, VisitPhoto, VisitRow
from plantroom.visits.schemas import (
    AnswerRead,
    ClientAnswerRead,
    ClientVisitRead,
    MaterialRead,
    VisitRead,
)


def _build_rows(schema: type[ResponseModel], model: type[VisitRow]) -> ColumnElement[Any]:
    rows = select(model).where(model.visit_id == Act.visit_id).order_by(col(model.position))
    return build_list(rows, build_object(schema, model))


def _get_visit_values(actor: Actor) -> FieldValues:
    return {
        "id": Act.visit_id,
        "answers": _build_rows(ClientAnswerRead if actor.is_client else AnswerRead, Answer),
        "materials": _build_rows(MaterialRead, Material),
        "photos": _build_rows(PhotoRead, VisitPhoto),
        "act": ACT_PROJECTION.build_object(actor),
    }


# A visit is read through its act, which holds a copy of its columns.
VISIT_PROJECTION = Projection(Act, VisitRead, ClientVisitRead, _get_visit_values)
