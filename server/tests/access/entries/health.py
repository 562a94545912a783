from tests.access.matrix import PUBLIC, Entry

ENTRIES = [Entry("GET /health/live", PUBLIC), Entry("GET /health/ready", PUBLIC)]
