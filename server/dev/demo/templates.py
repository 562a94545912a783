from dev.demo.workspace import Workspace
from plantroom.templates.schemas import TemplateCreate, TemplateItemInput, TemplateRead
from plantroom.templates.service import create_template
from plantroom.templates.visibility import select_visible_templates

MONTHLY_TEMPLATE_NAME = "Monthly round"

_MONTHLY_ITEM_TEXTS = {
    "No leaks",
    "Primary supply",
    "Heating pressure",
    "Heat meter",
    "Strainers clean",
    "Seals intact",
    "Reading",
    "Runs without alarms",
    "No unusual noise or vibration",
    "No leaks or corrosion",
    "Opens and closes fully",
}


async def seed_templates(workspace: Workspace) -> None:
    """Add a short template that shares the starter item IDs, and so their series of readings."""
    for template in await workspace.session.exec(select_visible_templates(workspace.manager)):
        workspace.templates[template.name] = TemplateRead.model_validate(template)

    body = TemplateCreate(
        name=MONTHLY_TEMPLATE_NAME,
        items=[
            TemplateItemInput(**item.model_dump())
            for item in workspace.templates["Full inspection"].items
            if item.text in _MONTHLY_ITEM_TEXTS
        ],
    )
    template = await create_template(workspace.session, actor=workspace.manager, body=body)
    workspace.templates[template.name] = TemplateRead.model_validate(template)
