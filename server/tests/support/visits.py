from uuid import uuid4

from tests.support.api import get_body
from tests.support.files import create_image, create_pdf, create_signature

READING_ITEM_ID = str(uuid4())


def upload_photo(user, content=None):
    remote_key = get_body(user.upload(content or create_image()))["remoteKey"]
    return {"remoteKey": remote_key, "takenAt": "2026-07-05T06:10:00Z"}


def create_answer(building, **fields):
    """Return a reading of the building's first unit of equipment."""
    unit = building["equipment"][0]
    return {
        "itemId": READING_ITEM_ID,
        "equipmentId": unit["id"],
        "equipmentKind": unit["kind"],
        "equipmentLabel": unit["label"],
        "equipmentSerial": unit["serial"],
        "text": "Reading",
        "needsReading": True,
        "unit": "m³",
        "result": "ok",
        "reading": "4266.9",
        "comment": "",
        "cumulative": False,
        "meterReplaced": False,
        "warnings": [],
        "photoKeys": [],
    } | fields


def create_visit_body(technician, job, *, act=None, **fields):
    """Upload a PDF, and return a valid body of `POST /visits`. `act` is merged into its act."""
    act_fields = {
        "signerName": "Mari Tamm",
        "signaturePng": create_signature(),
        "pdfRemoteKey": get_body(technician.upload(create_pdf()))["remoteKey"],
        "workSummary": "Checked the meter.",
    }
    return {
        "id": str(uuid4()),
        "jobId": job["id"],
        "startedAt": "2026-07-05T06:00:00Z",
        "closedAt": "2026-07-05T07:00:00Z",
        "answers": [],
        "materials": [],
        "photos": [],
        "act": act_fields | (act or {}),
    } | fields


def submit_visit(technician, job, **fields):
    """Return the summary of the visit's act."""
    return get_body(technician.post("/visits", create_visit_body(technician, job, **fields)))["act"]
