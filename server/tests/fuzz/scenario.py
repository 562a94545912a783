"""A company with a record of each kind, and the encoding of a generated request to it."""

import json
import re
from urllib.parse import quote, urlencode
from uuid import uuid4

from tests.fuzz.strategies import RawJson, Reference
from tests.support.api import get_body
from tests.support.cache import create_synced_cache
from tests.support.files import create_pdf
from tests.support.quotes import post_quote
from tests.support.schedule import create_request, create_shift
from tests.support.visits import READING_ITEM_ID, create_answer, submit_visit, upload_photo

_COLLECTION_BY_WORD = {"assignee": "users", "technician": "users", "userid": "users"}
_PLAN_FIELDS = {
    "title": "Monthly check",
    "startDate": "2097-07-01",
    "localTime": "09:00",
    "intervalCount": 1,
    "intervalUnit": "month",
}


def _encode_json(value):
    if isinstance(value, RawJson):
        return value.text
    if isinstance(value, dict):
        members = (f"{json.dumps(key)}:{_encode_json(item)}" for key, item in value.items())
        return "{" + ",".join(members) + "}"
    if isinstance(value, list):
        return "[" + ",".join(map(_encode_json, value)) + "]"
    return json.dumps(value)


def _encode_text(value):
    text = value if isinstance(value, str) else _encode_json(value)
    return text.encode(errors="surrogatepass")


class Scenario:
    def __init__(self, workspace):
        admin = workspace.admin
        technician = workspace.add_user("technician")
        client = workspace.add_user("propertyManager")
        self.users = [admin, technician, client]

        building = workspace.create_building(managerUserIds=[client.id])
        _, visited_job, quoted_job = (
            workspace.create_job(buildingId=building["id"], assigneeId=technician.id, **fields)
            for fields in ({}, {}, {"agreedTime": None})
        )
        photo = upload_photo(technician)
        answer = create_answer(building, result="fault")
        act = submit_visit(technician, visited_job, answers=[answer], photos=[photo])
        self.image_key = photo["remoteKey"]
        self.pdf_key = get_body(technician.upload(create_pdf()))["remoteKey"]
        create_shift(admin, technician)
        create_request(technician, "2097-08-01", "2097-08-05")
        get_body(admin.post("/departments", {"name": "Heating"}))
        get_body(admin.post("/plans", _PLAN_FIELDS | {"buildingIds": [building["id"]]}))
        # These travel in sync inside their parents.
        self.child_records = {
            "acts": [act],
            "visits": [{"id": act["visitId"]}],
            "equipment": building["equipment"],
            "items": [{"id": READING_ITEM_ID}],
            "faults": get_body(admin.get(f"/buildings/{building['id']}"))["openFaults"],
            "quotes": [get_body(post_quote(admin, quoted_job))],
        }
        self.cache = create_synced_cache(admin)

    def refresh_versions(self):
        # A generated request may have demoted or disabled the admin.
        if self.cache.user.get("/sync", since=self.cache.cursor).is_success:
            self.cache.fetch_all_pages()

    def _find_records(self, name):
        """Return the records that a field or path segment such as `buildingId` is named after."""
        collections = {
            collection: list(records.values()) for collection, records in self.cache.records.items()
        } | self.child_records
        name = name.replace("-", "").lower()
        if name == "anyid":
            return [record for records in collections.values() for record in records]
        aliases = [alias for word, alias in _COLLECTION_BY_WORD.items() if word in name]
        for collection, records in collections.items():
            if records and (collection in aliases or collection.lower().removesuffix("s") in name):
                return records
        return []

    def _pick_record(self, name, index):
        records = self._find_records(name) or [{"id": str(uuid4())}]
        return records[index % len(records)]

    def _resolve(self, value, path_record):
        if isinstance(value, dict):
            return {key: self._resolve(item, path_record) for key, item in value.items()}
        if isinstance(value, list):
            return [self._resolve(item, path_record) for item in value]
        if not isinstance(value, Reference):
            return value
        if value.name == "version":
            return path_record.get("version", 1)
        if value.name.lower().endswith("key"):
            return self.pdf_key if value.name.startswith("pdf") else self.image_key
        return self._pick_record(value.name, value.index)["id"]

    def encode_request(self, path, request):
        """Return the URL and the HTTP client's options, with each `Reference` resolved."""
        path_id = request["path"].get("id")
        is_reference = isinstance(path_id, Reference) and path_id.name == "id"
        path_record = self._pick_record(path.split("/")[1], path_id.index) if is_reference else {}
        request = self._resolve(request, path_record)
        if is_reference:
            request["path"]["id"] = path_record["id"]

        url = re.sub(
            r"\{(\w+)\}", lambda match: quote(_encode_text(request["path"][match[1]]), ""), path
        )
        query = urlencode({name: _encode_text(value) for name, value in request["query"].items()})
        options = {"headers": {"Idempotency-Key": str(uuid4())}}
        if "json" in request:
            options["content"] = _encode_json(request["json"])
            options["headers"]["Content-Type"] = "application/json"
        elif isinstance(request.get("form"), dict):
            options["files"] = {
                name.encode(errors="replace").decode(): (
                    ("upload", value) if isinstance(value, bytes) else (None, _encode_text(value))
                )
                for name, value in request["form"].items()
            }
        return f"{url}?{query}", options
