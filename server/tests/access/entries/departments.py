from tests.access.matrix import MANAGERS, Entry
from tests.access.references import DEPARTMENT_ID, create_unique_name

PATH = {"id": DEPARTMENT_ID}
FIELDS = {"name": create_unique_name}

ENTRIES = [
    Entry("POST /departments", MANAGERS, body=FIELDS),
    Entry("PATCH /departments/{id}", MANAGERS, PATH, body=FIELDS | {"version": 1}),
    Entry("DELETE /departments/{id}", MANAGERS, PATH),
]
