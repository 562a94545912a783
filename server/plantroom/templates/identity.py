"""Readings and faults are keyed by item ID, so a check has the same ID in every template."""

from collections.abc import Sequence
from unicodedata import normalize
from uuid import UUID, uuid4

from plantroom.buildings.schemas import EquipmentKind
from plantroom.templates.schemas import TemplateItemInput, TemplateItemRead

Item = TemplateItemInput | TemplateItemRead


def _normalize_text(text: str | None) -> str:
    """`m3` and `M³` are the same unit."""
    return "".join(normalize("NFKC", text or "").casefold().split())


def _create_text_key(item: Item) -> tuple[str, ...]:
    return (item.equipment_kind, _normalize_text(item.unit), _normalize_text(item.text))


def _create_register_key(item: Item) -> tuple[str, ...] | None:
    """A water meter has one register, whatever an item calls it. Other kinds may have several."""
    if item.equipment_kind == EquipmentKind.WATER_METER and item.cumulative:
        return (item.equipment_kind, _normalize_text(item.unit))
    return None


def assign_item_ids(
    items: Sequence[TemplateItemInput], *, known_items: Sequence[TemplateItemRead]
) -> list[UUID]:
    """Return an ID for each of `items`: its own, that of the same known item, or a new one."""
    ids = [item.id for item in items]
    for create_key in (_create_text_key, _create_register_key):
        known_ids = {create_key(item): item.id for item in reversed(known_items)}
        for index, item in enumerate(items):
            key = create_key(item)
            if ids[index] is None and key and known_ids.get(key) not in ids:
                ids[index] = known_ids.get(key)
    return [item_id or uuid4() for item_id in ids]
