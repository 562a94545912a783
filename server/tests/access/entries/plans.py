from tests.access.matrix import CLIENTS, MANAGERS, Entry, Reference
from tests.access.references import BUILDING_ID, COLLEAGUE_ID, TEMPLATE_ID, create_building
from tests.support.plans import PLAN_FIELDS, create_plan


def create_building_plan(dataset):
    return create_plan(dataset.admin, dataset.get_record(create_building), startDate="2097-07-01")


PATH = {"id": Reference(create_building_plan, hidden_from=("technician", *CLIENTS))}
FIELDS = PLAN_FIELDS | {"assigneeId": COLLEAGUE_ID, "checklistTemplateId": TEMPLATE_ID}

ENTRIES = [
    Entry("POST /plans", MANAGERS, body=FIELDS | {"buildingIds": [BUILDING_ID]}),
    Entry("PATCH /plans/{id}", MANAGERS, PATH, body=FIELDS | {"version": 1}),
    Entry("POST /plans/{id}/pause", MANAGERS, PATH),
    Entry("POST /plans/{id}/resume", MANAGERS, PATH),
    Entry("DELETE /plans/{id}", MANAGERS, PATH),
]
