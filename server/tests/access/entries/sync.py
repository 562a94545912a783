from tests.access.matrix import EVERYONE, Entry

ENTRIES = [Entry("GET /sync", EVERYONE)]
