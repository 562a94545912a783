from tests.access.matrix import MANAGERS, Entry

FILES = {"file": ("buildings.csv", b"name,address\nImported Court,8 Quay Street\n")}

ENTRIES = [
    Entry("POST /imports/buildings", MANAGERS, files=FILES),
    Entry("POST /imports/buildings", MANAGERS, query={"dryRun": "true"}, files=FILES),
    Entry("GET /imports/buildings/template", MANAGERS),
]
