from tests.access.matrix import EVERYONE, MANAGERS, STAFF, Entry, Reference
from tests.access.references import BUILDING_ID, COLLEAGUE_ID, JOB_ID, TEMPLATE_ID, UPLOADED_PHOTO

# Only a job that was never assigned can move to another building.
UNASSIGNED_JOB_ID = Reference(lambda dataset: dataset.workspace.create_job())
PATH = {"id": JOB_ID}
FIELDS = {
    "title": "Pump check",
    "buildingId": BUILDING_ID,
    "assigneeId": COLLEAGUE_ID,
    "checklistTemplateId": TEMPLATE_ID,
}

ENTRIES = [
    Entry("GET /jobs/{id}", EVERYONE, PATH),
    Entry("POST /jobs", MANAGERS, body=FIELDS),
    Entry("PATCH /jobs/{id}", MANAGERS, {"id": UNASSIGNED_JOB_ID}, body=FIELDS | {"version": 1}),
    Entry("POST /jobs/{id}/start", STAFF, PATH),
    Entry("POST /jobs/{id}/cancel", MANAGERS, PATH),
    Entry("POST /jobs/{id}/photos", STAFF, PATH, body={"photos": [UPLOADED_PHOTO]}),
]
