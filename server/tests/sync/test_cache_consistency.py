"""Every write of the access matrix raises the revisions and records the removals that it must."""

import pytest

from tests.access.matrix import Dataset, load_entries
from tests.support.api import get_body
from tests.support.cache import create_synced_cache, download_records

WRITE_ENTRIES = [
    entry for entry in load_entries() if entry.roles and not entry.route.startswith("GET")
]


@pytest.mark.parametrize("entry", WRITE_ENTRIES, ids=lambda entry: entry.route)
def test_synced_caches_equal_a_fresh_download_after_the_write(
    workspace, admin, manager, technician, property_manager, entry
):
    users = {
        "technician": technician,
        "manager": manager,
        "admin": admin,
        "propertyManager": property_manager,
    }
    dataset = Dataset(workspace, employee=technician, client=property_manager)
    method, url, options = entry.create_request(dataset)
    caches = {role: create_synced_cache(user) for role, user in users.items()}

    get_body(users[entry.roles[0]].send_request(method, url, **options))

    for role, user in users.items():
        assert caches[role].fetch_all_pages() == download_records(user), role
