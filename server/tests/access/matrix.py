"""The terms in which the modules in entries/ declare who may call each route, and with what."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import reduce
from importlib import import_module
from operator import getitem
from pathlib import Path

ADMINS = ("admin",)
MANAGERS = ("manager", *ADMINS)
STAFF = ("technician", *MANAGERS)
CLIENTS = ("propertyManager",)
EVERYONE = (*STAFF, *CLIENTS)
# Needs no token
PUBLIC = ()


class Dataset:
    """Records of `workspace` that belong to `employee` and `client`, each created on first use."""

    def __init__(self, workspace, *, employee, client):
        self.workspace = workspace
        self.admin = workspace.admin
        self.employee = employee
        self.client = client
        self._records = {}

    def get_record(self, create_record):
        if create_record not in self._records:
            self._records[create_record] = create_record(self)
        return self._records[create_record]


@dataclass(frozen=True)
class Reference:
    """An ID or media key in a request. The matrix replaces each in turn with someone else's."""

    create_record: Callable
    # Where the ID is in the record
    keys: tuple = ("id",)
    # The roles that may not use the record of another employee and client in their own company
    hidden_from: tuple = CLIENTS
    # The status for an ID that does not exist
    unknown_status: int = 404

    def __call__(self, dataset):
        return reduce(getitem, self.keys, dataset.get_record(self.create_record))


@dataclass(frozen=True)
class Entry:
    """A request that succeeds for `roles`. Any value may be a function of the caller's dataset."""

    # The method and path, as in the OpenAPI document
    route: str
    roles: tuple
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    files: dict | None = None
    # The status for the other roles
    role_status: int = 403
    # ID fields that name no existing record, such as "body.id" when the phone generates it
    new_id_fields: tuple = ()

    @property
    def inputs(self):
        return {"path": self.path, "query": self.query, "body": self.body}

    def find_references(self):
        """Return the references by dotted field name, such as "body.photos.remoteKey"."""
        references = {}

        def collect_reference(name, value):
            if isinstance(value, Reference):
                references[name] = value

        _map_values(self.inputs, collect_reference)
        return references

    def create_request(self, dataset, replacements=None):
        """Return the method, URL and options. `replacements` is keyed by dotted field name."""

        def resolve_value(name, value):
            if replacements and name in replacements:
                return replacements[name]
            return value(dataset) if callable(value) else value

        inputs = _map_values(self.inputs, resolve_value)
        method, path = self.route.split()
        options = {"params": inputs["query"], "json": inputs["body"], "files": self.files}
        return method, path.format(**inputs["path"]), options


def _map_values(value, map_value, path=()):
    if isinstance(value, dict):
        return {key: _map_values(item, map_value, (*path, key)) for key, item in value.items()}
    if isinstance(value, list):
        return [_map_values(item, map_value, path) for item in value]
    return map_value(".".join(path), value)


def load_entries():
    paths = sorted((Path(__file__).parent / "entries").glob("*.py"))
    modules = [import_module(f"tests.access.entries.{path.stem}") for path in paths]
    return [entry for module in modules for entry in module.ENTRIES]
