from tests.access.matrix import ADMINS, Entry

ENTRIES = [Entry("PATCH /company", ADMINS, body={"version": 1, "name": "Renamed"})]
