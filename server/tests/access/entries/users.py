from tests.access.matrix import ADMINS, Entry, Reference
from tests.access.references import COLLEAGUE_ID, DEPARTMENT_ID
from tests.support.api import PASSWORD, get_body
from tests.support.workspace import create_email


def create_invited_user(dataset):
    body = {"email": create_email(), "fullName": "Mari Tamm", "role": "technician"}
    return get_body(dataset.admin.post("/users", body | {"password": None}))


INVITED_USER_ID = Reference(create_invited_user, hidden_from=())
PATH = {"id": COLLEAGUE_ID}
FIELDS = {
    "email": lambda _dataset: create_email(),
    "fullName": "Mari Tamm",
    "role": "technician",
    "departmentId": DEPARTMENT_ID,
}

ENTRIES = [
    Entry("POST /users", ADMINS, body=FIELDS | {"password": PASSWORD}),
    Entry("PATCH /users/{id}", ADMINS, PATH, body=FIELDS | {"version": 1}),
    Entry("POST /users/{id}/password", ADMINS, PATH, body={"password": "another-password"}),
    Entry("POST /users/{id}/invitation", ADMINS, {"id": INVITED_USER_ID}),
]
