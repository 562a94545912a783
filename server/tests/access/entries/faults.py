from tests.access.matrix import MANAGERS, Entry, Reference
from tests.access.references import create_building
from tests.support.checks import Checks


def create_fault(dataset):
    checks = Checks(dataset.workspace, dataset.employee, create_building(dataset))
    checks.approve_answer("05-01", result="fault")
    return checks.get_open_faults()[0]


PATH = {"id": Reference(create_fault)}

ENTRIES = [
    Entry("POST /faults/{id}/close", MANAGERS, PATH),
    Entry("POST /faults/{id}/follow-up", MANAGERS, PATH, body={}),
]
