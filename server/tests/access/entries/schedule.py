from tests.access.matrix import CLIENTS, MANAGERS, STAFF, Entry, Reference
from tests.access.references import COLLEAGUE_ID
from tests.support.schedule import DAY_HOURS, create_holiday, create_request, create_shift


def create_colleague_shift(dataset):
    return create_shift(dataset.admin, dataset.workspace.add_user("technician"), "2097-07-01")


def create_colleague_holiday(dataset):
    return create_holiday(dataset.admin, dataset.workspace.add_user("technician"))


def create_own_request(dataset):
    return create_request(dataset.employee)


HOLIDAY = {"kind": "holiday", "from": "2097-08-01", "to": "2097-08-05"}
HOLIDAY_PATH = {"id": Reference(create_colleague_holiday)}
SHIFT_PATH = {"id": Reference(create_colleague_shift)}
REQUEST_PATH = {"id": Reference(create_own_request, hidden_from=("technician", *CLIENTS))}
SHIFT = DAY_HOURS | {"userId": COLLEAGUE_ID, "date": "2097-07-02"}

ENTRIES = [
    Entry("GET /schedule", STAFF, query={"weekStart": "2097-07-01"}),
    Entry("POST /schedule/copy", MANAGERS, body={"weekStart": "2097-07-08"}),
    Entry("POST /shifts", MANAGERS, body=SHIFT),
    Entry("PATCH /shifts/{id}", MANAGERS, SHIFT_PATH, body=SHIFT | {"version": 1}),
    Entry("DELETE /shifts/{id}", MANAGERS, SHIFT_PATH),
    Entry("POST /schedule-requests", STAFF, body=HOLIDAY),
    Entry("DELETE /schedule-requests/{id}", STAFF, REQUEST_PATH),
    Entry(
        "POST /schedule-requests/{id}/decision",
        MANAGERS,
        REQUEST_PATH,
        body={"decision": "decline"},
    ),
    Entry("POST /schedule-requests/{id}/cancel", MANAGERS, HOLIDAY_PATH),
]
