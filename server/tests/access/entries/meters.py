from tests.access.matrix import EVERYONE, MANAGERS, Entry, Reference
from tests.access.references import create_building
from tests.support.checks import Checks
from tests.support.visits import READING_ITEM_ID


def create_meter(dataset):
    building = create_building(dataset)
    Checks(dataset.workspace, dataset.employee, building).approve_answer("05-01")
    return building["equipment"][0]


PATH = {"id": Reference(create_meter)}

ENTRIES = [
    Entry("GET /equipment/{id}/history", EVERYONE, PATH),
    # The item is looked up within the equipment, so it names no record by itself.
    Entry(
        "POST /equipment/{id}/meter-replacements",
        MANAGERS,
        PATH,
        body={"itemId": READING_ITEM_ID, "replacedAt": "2026-06-15T09:00:00Z"},
        new_id_fields=("body.itemId",),
    ),
]
