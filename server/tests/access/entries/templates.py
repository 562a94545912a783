from tests.access.matrix import MANAGERS, Entry
from tests.access.references import TEMPLATE_ID

PATH = {"id": TEMPLATE_ID}
FIELDS = {"name": "Valves", "items": [{"equipmentKind": "valve", "text": "Opens fully"}]}
# An item's ID is only a key within the company's own readings.
ITEM_IDS = ("body.items.id",)

ENTRIES = [
    Entry("POST /templates", MANAGERS, body=FIELDS, new_id_fields=ITEM_IDS),
    Entry(
        "PATCH /templates/{id}",
        MANAGERS,
        PATH,
        body=FIELDS | {"version": 1},
        new_id_fields=ITEM_IDS,
    ),
    Entry("DELETE /templates/{id}", MANAGERS, PATH),
]
