from tests.access.matrix import STAFF, Entry
from tests.access.references import JOB_ID

ENTRIES = [
    Entry("GET /jobs/{id}/events", STAFF, {"id": JOB_ID}),
    Entry("POST /jobs/{id}/comments", STAFF, {"id": JOB_ID}, body={"text": "Bring a ladder"}),
]
