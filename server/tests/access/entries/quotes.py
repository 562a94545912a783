from tests.access.matrix import CLIENTS, MANAGERS, Entry, Reference
from tests.access.references import create_building
from tests.support.api import get_body
from tests.support.quotes import post_quote


def create_draft_job(dataset):
    return dataset.workspace.create_job(
        buildingId=dataset.get_record(create_building)["id"],
        assigneeId=dataset.employee.id,
        agreedTime=None,
    )


def create_quote(dataset):
    return get_body(post_quote(dataset.admin, create_draft_job(dataset)))


PATH = {"id": Reference(create_quote)}
FIELDS = {"amount": "120", "text": "New pump"}

ENTRIES = [
    Entry("POST /quotes", MANAGERS, body=FIELDS | {"jobId": Reference(create_draft_job)}),
    Entry("PATCH /quotes/{id}", MANAGERS, PATH, body=FIELDS | {"version": 1}),
    Entry("POST /quotes/{id}/withdraw", MANAGERS, PATH),
    Entry("POST /quotes/{id}/decision", CLIENTS, PATH, body={"decision": "reject", "version": 1}),
]
