from dataclasses import replace

from tests.access.matrix import CLIENTS, Entry
from tests.access.references import BUILDING_ID, UPLOADED_PHOTO
from tests.support.visits import upload_photo

CLIENT_PHOTO_KEY = replace(
    UPLOADED_PHOTO["remoteKey"], create_record=lambda dataset: upload_photo(dataset.client)
)
REQUEST = {
    "buildingId": BUILDING_ID,
    "title": "Cold radiator",
    "photos": [UPLOADED_PHOTO | {"remoteKey": CLIENT_PHOTO_KEY}],
}

ENTRIES = [Entry("POST /client-requests", CLIENTS, body=REQUEST)]
