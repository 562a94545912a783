"""The checklist templates of a new company, in its language."""

import tomllib
from importlib.resources import files
from uuid import UUID

from plantroom.companies.schemas import Language
from plantroom.templates.models import Template
from plantroom.templates.schemas import TemplateItemInput
from plantroom.templates.service import create_stored_items


def create_starter_templates(*, company_id: UUID, language: Language) -> list[Template]:
    """Return one template for each equipment kind, and one that combines them.

    The combined template shares their item IDs, so a meter has one series of readings.
    """
    source = tomllib.loads(files(__package__).joinpath("starter.toml").read_text("utf-8"))
    templates = [
        Template(
            company_id=company_id,
            name=group["name"][language],
            items=create_stored_items(
                [
                    TemplateItemInput(
                        equipment_kind=kind,
                        text=item[language],
                        needs_reading="unit" in item,
                        unit=item.get("unit"),
                        cumulative=item.get("cumulative", False),
                        expected_min=item.get("min"),
                        expected_max=item.get("max"),
                    )
                    for item in group["items"]
                ]
            ),
        )
        for kind, group in source["kinds"].items()
    ]
    combined_template = Template(
        company_id=company_id,
        name=source["combined_name"][language],
        items=[item for template in templates for item in template.items],
    )
    return [*templates, combined_template]
