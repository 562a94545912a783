from tests.access.matrix import EVERYONE, MANAGERS, Entry
from tests.access.references import BUILDING_ID

PATH = {"id": BUILDING_ID}

ENTRIES = [
    Entry("GET /buildings/{id}/book", EVERYONE, PATH),
    Entry("POST /buildings/{id}/book", MANAGERS, PATH, body={"date": "2026-07-05", "text": "Note"}),
]
