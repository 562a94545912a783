from dataclasses import replace
from uuid import uuid4

from tests.access.matrix import EVERYONE, STAFF, Entry, Reference
from tests.access.references import EQUIPMENT_ID, JOB_ID, UPLOADED_PHOTO, create_approved_act
from tests.support.api import get_body
from tests.support.files import create_pdf, create_signature


def create_pdf_upload(dataset):
    return get_body(dataset.employee.upload(create_pdf()))


PDF_KEY = Reference(create_pdf_upload, ("remoteKey",), hidden_from=EVERYONE, unknown_status=422)
ANSWER = {
    "itemId": str(uuid4()),
    "equipmentId": replace(EQUIPMENT_ID, hidden_from=EVERYONE),
    "equipmentKind": "waterMeter",
    "text": "Seals intact",
    "needsReading": False,
    "result": "ok",
}
VISIT = {
    "id": lambda _dataset: str(uuid4()),
    "jobId": replace(JOB_ID, hidden_from=EVERYONE),
    "startedAt": "2026-07-05T06:00:00Z",
    "closedAt": "2026-07-05T07:00:00Z",
    "answers": [ANSWER],
    "materials": [],
    "photos": [UPLOADED_PHOTO],
    "act": {"signerName": "Mari Tamm", "signaturePng": create_signature(), "pdfRemoteKey": PDF_KEY},
}

ENTRIES = [
    Entry("GET /visits/{id}", EVERYONE, {"id": Reference(create_approved_act, ("visitId",))}),
    # Assignment decides, not the role, so a client gets the 404 of a job that was never theirs.
    Entry(
        "POST /visits",
        STAFF,
        body=VISIT,
        role_status=404,
        new_id_fields=("body.id", "body.answers.itemId"),
    ),
    # Separate, since a replaced photo would fail on the answer's link before its ownership.
    Entry(
        "POST /visits",
        STAFF,
        body=VISIT | {"answers": [ANSWER | {"photoKeys": [UPLOADED_PHOTO["remoteKey"]]}]},
        role_status=404,
    ),
]
