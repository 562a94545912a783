from collections.abc import Iterable
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.records import apply_changes, get_record, has_rows, require_version
from plantroom.errors import ApiError, ErrorCode
from plantroom.jobs.models import Job
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.plans.models import RecurringJobPlan
from plantroom.plans.visibility import select_visible_plans
from plantroom.sync.removals import add_removal
from plantroom.templates.models import Template
from plantroom.templates.schemas import TemplateCreate, TemplateItemInput, TemplateUpdate
from plantroom.templates.visibility import select_visible_templates


def create_stored_items(items: Iterable[TemplateItemInput]) -> list[dict[str, Any]]:
    return [item.model_dump(mode="json") | {"id": str(item.id or uuid4())} for item in items]


def create_template(session: AsyncSession, *, actor: Actor, body: TemplateCreate) -> Template:
    template = Template(
        company_id=actor.company_id, name=body.name, items=create_stored_items(body.items)
    )
    session.add(template)
    return template


async def update_template(
    session: AsyncSession, *, actor: Actor, template_id: UUID, body: TemplateUpdate
) -> Template:
    template = await get_record(session, select_visible_templates(actor), template_id)
    require_version(template, body.version)
    changes = body.get_changes()
    if "items" in changes:
        changes["items"] = create_stored_items(body.items)
    apply_changes(template, changes)
    return template


async def delete_template(session: AsyncSession, *, actor: Actor, template_id: UUID) -> None:
    template = await get_record(session, select_visible_templates(actor), template_id)
    open_jobs = select_visible_jobs(actor).where(
        Job.checklist_template_id == template.id, col(Job.window_time).is_(None)
    )
    if await has_rows(session, open_jobs):
        raise ApiError(ErrorCode.TEMPLATE_IN_USE, f"template {template.id} has open jobs")
    plans = select_visible_plans(actor).where(RecurringJobPlan.checklist_template_id == template.id)
    if await has_rows(session, plans):
        raise ApiError(ErrorCode.TEMPLATE_IN_USE, f"template {template.id} has recurring plans")
    template.deleted = True
    add_removal(session, template)
