from tests.access.matrix import EVERYONE, Entry, Reference
from tests.access.references import create_job
from tests.support.cache import download_records


def create_notice(dataset):
    job = create_job(dataset)
    notices = download_records(dataset.employee)["notices"].values()
    return next(notice for notice in notices if notice["refId"] == job["id"])


# The route ignores an ID that is not a notice of the caller.
NOTICE_ID = Reference(create_notice, hidden_from=EVERYONE, unknown_status=200)

ENTRIES = [Entry("POST /notices/read", EVERYONE, body={"ids": [NOTICE_ID]})]
