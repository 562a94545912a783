from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.records import apply_changes, get_record, has_rows, require_version
from plantroom.errors import ApiError, ErrorCode
from plantroom.jobs.models import Job
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.plans.models import RecurringJobPlan
from plantroom.plans.visibility import select_visible_plans
from plantroom.sync.removals import add_removal
from plantroom.templates.identity import assign_item_ids
from plantroom.templates.models import Template
from plantroom.templates.schemas import (
    TemplateCreate,
    TemplateItemInput,
    TemplateItemRead,
    TemplateUpdate,
)
from plantroom.templates.visibility import select_visible_templates


def create_stored_items(
    items: Sequence[TemplateItemInput], *, known_items: Sequence[TemplateItemRead] = ()
) -> list[dict[str, Any]]:
    ids = assign_item_ids(items, known_items=known_items)
    return [
        item.model_dump(mode="json") | {"id": str(item_id)}
        for item, item_id in zip(items, ids, strict=True)
    ]


async def _list_known_items(session: AsyncSession, *, actor: Actor) -> list[TemplateItemRead]:
    """Deleted templates count, last, since their readings and faults remain."""
    statement = (
        select(Template)
        .where(Template.company_id == actor.company_id)
        .order_by(col(Template.deleted), col(Template.revision), col(Template.id))
    )
    templates = await session.exec(statement)
    return [
        TemplateItemRead.model_validate(item) for template in templates for item in template.items
    ]


async def create_template(session: AsyncSession, *, actor: Actor, body: TemplateCreate) -> Template:
    known_items = await _list_known_items(session, actor=actor)
    items = create_stored_items(body.items, known_items=known_items)
    template = Template(company_id=actor.company_id, name=body.name, items=items)
    session.add(template)
    return template


async def update_template(
    session: AsyncSession, *, actor: Actor, template_id: UUID, body: TemplateUpdate
) -> Template:
    template = await get_record(session, select_visible_templates(actor), template_id)
    require_version(template, body.version)
    changes = body.get_changes()
    if "items" in changes:
        known_items = await _list_known_items(session, actor=actor)
        changes["items"] = create_stored_items(body.items, known_items=known_items)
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
