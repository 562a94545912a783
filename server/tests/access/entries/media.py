from tests.access.matrix import CLIENTS, EVERYONE, Entry, Reference
from tests.access.references import create_approved_act, create_job
from tests.support.api import get_body
from tests.support.files import create_image
from tests.support.visits import upload_photo


def create_job_photo(dataset):
    photo = upload_photo(dataset.admin)
    job = dataset.get_record(create_job)
    get_body(dataset.admin.post(f"/jobs/{job['id']}/photos", {"photos": [photo]}))
    return photo


KEYS = [
    Reference(create_approved_act, ("pdfRemoteKey",)),
    Reference(create_approved_act, ("photoKey",)),
    Reference(create_job_photo, ("remoteKey",), hidden_from=("technician", *CLIENTS)),
]

ENTRIES = [
    Entry("POST /media", EVERYONE, files={"file": create_image()}, new_id_fields=("body.key",)),
    *(Entry("GET /media/{key}", EVERYONE, {"key": key}) for key in KEYS),
]
