from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.core.records import create_response
from plantroom.job_history.schemas import JobEventRead, JobField, JobFieldChange
from plantroom.jobs.models import JobEvent
from plantroom.templates.models import Template
from plantroom.users.models import User
from plantroom.users.schemas import MANAGER_ROLES

# In the order of display. A change to any other column is not shown.
_FIELD_BY_COLUMN = {
    "title": JobField.TITLE,
    "building_id": JobField.BUILDING,
    "type": JobField.TYPE,
    "assignee_id": JobField.ASSIGNEE,
    "agreed_time": JobField.AGREED_TIME,
    "season": JobField.SEASON,
    "deadline": JobField.DEADLINE,
    "checklist_template_id": JobField.TEMPLATE,
    "description": JobField.DESCRIPTION,
}
_ID_AND_NAME_COLUMNS = {
    JobField.BUILDING: (col(Building.id), col(Building.name)),
    JobField.ASSIGNEE: (col(User.id), col(User.full_name)),
    JobField.TEMPLATE: (col(Template.id), col(Template.name)),
}


def _list_changes(event: JobEvent) -> list[JobFieldChange]:
    """An event other than an edit holds the values that it set at the top of its details."""
    previous_values = event.details.get("previous_values", {})
    new_values = event.details.get("new_values", event.details)
    return [
        JobFieldChange(
            field=field,
            previous_value=previous_values.get(column) or None,
            new_value=new_values[column] or None,
        )
        for column, field in _FIELD_BY_COLUMN.items()
        if column in new_values and (previous_values.get(column) or new_values[column])
    ]


async def _replace_ids_with_names(session: AsyncSession, changes: Sequence[JobFieldChange]) -> None:
    """The phone cannot do this, since its cache lacks deleted templates."""
    for field, (id_column, name_column) in _ID_AND_NAME_COLUMNS.items():
        field_changes = [change for change in changes if change.field == field]
        ids = {id for change in field_changes for id in (change.previous_value, change.new_value)}
        statement = select(id_column, name_column).where(id_column.in_(ids - {None}))
        names = {str(id): name for id, name in await session.exec(statement)} if ids else {}
        for change in field_changes:
            change.previous_value = change.previous_value and names[change.previous_value]
            change.new_value = change.new_value and names[change.new_value]


async def serialize_events(
    session: AsyncSession, actor: Actor, events: Sequence[JobEvent]
) -> list[JobEventRead]:
    responses = [
        create_response(
            JobEventRead,
            event,
            by_plan="plan_id" in event.details,
            changes=_list_changes(event),
            text=event.details.get("text") or event.details.get("reason"),
            photo_count=len(event.details.get("remote_keys", [])),
            conflict_reason=event.details.get("conflict_reason"),
            amount=event.details.get("amount") if actor.role in MANAGER_ROLES else None,
            currency=event.details.get("currency"),
        )
        for event in events
    ]
    await _replace_ids_with_names(
        session, [change for response in responses for change in response.changes]
    )
    return responses
