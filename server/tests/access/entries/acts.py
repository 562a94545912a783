from tests.access.matrix import EVERYONE, MANAGERS, Entry, Reference
from tests.access.references import BUILDING_ID, create_act

ACT_ID = Reference(create_act)

ENTRIES = [
    Entry("GET /acts", EVERYONE),
    Entry("GET /buildings/{id}/history", EVERYONE, {"id": BUILDING_ID}),
    Entry("POST /acts/{id}/decision", MANAGERS, {"id": ACT_ID}, body={"decision": "approve"}),
]
