from tests.access.matrix import EVERYONE, MANAGERS, Entry
from tests.access.references import BUILDING_ID, CLIENT_ID, COLLEAGUE_ID, EQUIPMENT_ID

PATH = {"id": BUILDING_ID}
FIELDS = {
    "name": "Birch Residences",
    "address": "31 Mill Road",
    "managerUserIds": [CLIENT_ID],
    "technicianUserIds": [COLLEAGUE_ID],
}
EQUIPMENT = [{"id": EQUIPMENT_ID, "kind": "pump", "label": "P-1"}]

ENTRIES = [
    Entry("GET /buildings/{id}", EVERYONE, PATH),
    # A new building has no equipment yet, so it refuses every equipment ID.
    Entry("POST /buildings", MANAGERS, body=FIELDS, new_id_fields=("body.equipment.id",)),
    Entry(
        "PATCH /buildings/{id}",
        MANAGERS,
        PATH,
        body=FIELDS | {"version": 1, "equipment": EQUIPMENT},
    ),
    Entry("POST /buildings/{id}/archive", MANAGERS, PATH),
    Entry("POST /buildings/{id}/restore", MANAGERS, PATH),
]
