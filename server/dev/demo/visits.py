"""Closing a visit as the phone does, with photos and a PDF, and deciding on its act."""

from base64 import b64encode
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import BaseModel

from dev.demo.act_pdf import ActContent, render_act_pdf
from dev.demo.buildings import load_building_sources
from dev.demo.photos import draw_photo
from dev.demo.readings import calculate_reading
from dev.demo.signatures import draw_signature
from dev.demo.workspace import Workspace
from plantroom.acts.schemas import ActDecision, ActDecisionCreate, ActInput, ActSummary
from plantroom.acts.service import decide_act
from plantroom.auth.actor import Actor
from plantroom.buildings.schemas import ClientBuildingRead, EquipmentKind
from plantroom.jobs.models import Job
from plantroom.media.schemas import PhotoInput
from plantroom.visits.rules import format_act_number
from plantroom.visits.schemas import (
    AnswerInput,
    AnswerResult,
    MaterialInput,
    ReadingWarning,
    VisitCreate,
)
from plantroom.visits.service import submit_visit

_DECISION_DELAY = timedelta(hours=3)


class Fault(BaseModel, extra="forbid"):
    kind: EquipmentKind
    item: str
    comment: str


class VisitSource(BaseModel, extra="forbid"):
    summary: str
    minutes: int = 46
    fault: Fault | None = None
    # By item text. The reading becomes the warning's `actual`.
    warnings: dict[str, ReadingWarning] = {}
    materials: list[MaterialInput] = []
    photos: list[EquipmentKind] = [EquipmentKind.WATER_METER]


def _create_answers(
    workspace: Workspace,
    *,
    building: ClientBuildingRead,
    template_id: UUID | None,
    fault: Fault | None,
    time: datetime,
) -> list[AnswerInput]:
    templates = workspace.templates.values()
    items = next((template.items for template in templates if template.id == template_id), [])
    comments = {(fault.kind, fault.item): fault.comment} if fault else {}
    answers = []
    for unit in building.equipment:
        for item in (item for item in items if item.equipment_kind == unit.kind):
            # Only the first unit of the kind has the fault.
            comment = comments.pop((unit.kind, item.text), "")
            meter_name = f"{building.name} {unit.label}"
            reading = (
                calculate_reading(
                    item_text=item.text, meter_name=meter_name, time=time, now=workspace.now
                )
                if item.needs_reading
                else None
            )
            answers.append(
                AnswerInput(
                    **item.model_dump(exclude={"id"}),
                    item_id=item.id,
                    equipment_id=unit.id,
                    equipment_label=unit.label,
                    equipment_serial=unit.serial,
                    result=AnswerResult.FAULT if comment else AnswerResult.OK,
                    reading=reading,
                    comment=comment,
                )
            )
    return answers


def _draw_photos(kinds: list[EquipmentKind], answers: list[AnswerInput]) -> list[bytes]:
    reading = next((answer.reading for answer in answers if answer.unit == "m³"), None)
    return [draw_photo(kind, reading=reading) for kind in kinds]


def _link_fault_photos(body: VisitCreate, *, kinds: list[EquipmentKind]) -> None:
    for answer in body.answers:
        if answer.result == AnswerResult.FAULT and answer.equipment_kind in kinds:
            answer.photo_keys = [body.photos[kinds.index(answer.equipment_kind)].remote_key]


async def upload_photos(
    workspace: Workspace, actor: Actor, *, photos: list[bytes], taken_at: datetime
) -> list[PhotoInput]:
    return [
        PhotoInput(remote_key=await workspace.upload_file(actor, photo), taken_at=taken_at)
        for photo in photos
    ]


async def close_visit(
    workspace: Workspace, *, job: Job, technician: Actor, source: VisitSource, started_at: datetime
) -> ActSummary:
    building = next(item for item in workspace.buildings.values() if item.id == job.building_id)
    signer_name = load_building_sources(workspace)[building.name].client
    visit_id = uuid4()
    closed_at = started_at + timedelta(minutes=source.minutes)
    answers = _create_answers(
        workspace,
        building=building,
        template_id=job.checklist_template_id,
        fault=source.fault,
        time=closed_at,
    )
    for answer in answers:
        if warning := source.warnings.get(answer.text):
            answer.reading, answer.warnings = warning.actual, [warning]
    content = ActContent(
        number=format_act_number(job_number=job.number, visit_id=visit_id),
        company_name=workspace.company.name,
        building_name=building.name,
        address=building.address,
        technician_name=technician.full_name,
        started_at=started_at.astimezone(workspace.time_zone),
        closed_at=closed_at.astimezone(workspace.time_zone),
        work_summary=source.summary,
        answers=answers,
        materials=source.materials,
        photos=_draw_photos(source.photos, answers),
        signer_name=signer_name,
        signature=draw_signature(signer_name),
    )
    with workspace.set_clock(closed_at):
        body = VisitCreate(
            id=visit_id,
            job_id=job.id,
            started_at=started_at,
            closed_at=closed_at,
            answers=answers,
            materials=source.materials,
            photos=await upload_photos(
                workspace, technician, photos=content.photos, taken_at=started_at
            ),
            act=ActInput(
                signer_name=signer_name,
                signature_png=f"data:image/png;base64,{b64encode(content.signature).decode()}",
                pdf_remote_key=await workspace.upload_file(technician, render_act_pdf(content)),
                work_summary=source.summary,
            ),
        )
        _link_fault_photos(body, kinds=source.photos)
        return (await submit_visit(workspace.session, actor=technician, body=body)).act


async def review_act(workspace: Workspace, act: ActSummary, *, reject_reason: str = "") -> None:
    """Approve `act`, or reject it when `reject_reason` is given."""
    decision = ActDecision.REJECT if reject_reason else ActDecision.APPROVE
    body = ActDecisionCreate(decision=decision, reason=reject_reason)
    with workspace.set_clock(act.closed_at + _DECISION_DELAY):
        await decide_act(workspace.session, actor=workspace.manager, act_id=act.id, body=body)
