from tests.access.matrix import MANAGERS, Entry

MONTH = {"month": "2026-07-01"}

ENTRIES = [
    Entry("GET /reports/summary", MANAGERS, query=MONTH),
    Entry("GET /reports/workbook", MANAGERS, query=MONTH),
    Entry("GET /reports/acts", MANAGERS, query=MONTH),
]
