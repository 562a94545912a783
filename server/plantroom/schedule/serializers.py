from plantroom.auth.actor import Actor
from plantroom.core.records import create_response
from plantroom.schedule.models import ScheduleRequest
from plantroom.schedule.schemas import ScheduleRequestRead
from plantroom.users.schemas import MANAGER_ROLES


def serialize_schedule_request(actor: Actor, request: ScheduleRequest) -> ScheduleRequestRead:
    can_read_note = actor.role in MANAGER_ROLES or request.user_id == actor.id
    note = request.note if can_read_note else None
    return create_response(ScheduleRequestRead, request, note=note)
