from tests.access.matrix import MANAGERS, Entry
from tests.access.references import COLLEAGUE_ID, JOB_ID

ENTRIES = [
    Entry("GET /jobs", MANAGERS, query={"text": "check"}),
    Entry("GET /jobs", MANAGERS, query={"assigneeId": COLLEAGUE_ID}),
    Entry(
        "POST /job-reassignments", MANAGERS, body={"jobIds": [JOB_ID], "assigneeId": COLLEAGUE_ID}
    ),
]
