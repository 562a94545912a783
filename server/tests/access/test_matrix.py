"""Every entry, for every role, with no token and with IDs that belong to someone else."""

from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from tests.access.matrix import CLIENTS, EVERYONE, PUBLIC, STAFF, Dataset, load_entries
from tests.support.api import get_error
from tests.support.workspace import create_workspace

ENTRIES = [entry for entry in load_entries() if entry.roles != PUBLIC]
REFERENCES = list(
    dict.fromkeys(reference for entry in ENTRIES for reference in entry.find_references().values())
)
UUID_LENGTH = 36


def create_cases(cases):
    return [pytest.param(entry, *rest, id=" ".join([entry.route, *rest])) for entry, *rest in cases]


ALLOWED_CASES = [(entry, role) for entry in ENTRIES for role in entry.roles]
REFUSED_CASES = [(entry, role) for entry in ENTRIES for role in EVERYONE if role not in entry.roles]
OTHER_COMPANY_CASES = [
    (entry, role, name) for entry, role in ALLOWED_CASES for name in entry.find_references()
]
UNLINKED_CASES = [
    (entry, role, name)
    for entry, role, name in OTHER_COMPANY_CASES
    if role in entry.find_references()[name].hidden_from
]


@pytest.fixture(scope="module")
def shared_workspace(client):
    return create_workspace(client)


@pytest.fixture(scope="module")
def users(shared_workspace):
    return {role: shared_workspace.add_user(role) for role in EVERYONE}


def create_own_dataset(workspace, users, role):
    employee = users[role if role in STAFF else "technician"]
    return Dataset(workspace, employee=employee, client=users["propertyManager"])


def create_complete_dataset(workspace):
    """Create every referenced record, for a new technician and a new client."""
    dataset = Dataset(
        workspace,
        employee=workspace.add_user("technician"),
        client=workspace.add_user("propertyManager"),
    )
    for reference in REFERENCES:
        reference(dataset)
    return dataset


@pytest.fixture(scope="module")
def own_datasets(shared_workspace, users):
    """Shared by the tests whose requests change nothing."""
    return {role: create_own_dataset(shared_workspace, users, role) for role in EVERYONE}


@pytest.fixture(scope="module")
def unlinked_dataset(shared_workspace):
    return create_complete_dataset(shared_workspace)


@pytest.fixture(scope="module")
def other_company_dataset(client):
    return create_complete_dataset(create_workspace(client))


@pytest.fixture
def expect_no_change(connection, shared_workspace, other_company_dataset):
    """A context that fails if a row of either company changes. The revision counter may."""
    statement = text(
        " UNION ALL ".join(
            f"SELECT '{name}', sum(hashtext(t::text)) FROM {name} t"
            f" WHERE {'id' if name == 'companies' else 'company_id'} IN (:own_id, :other_id)"
            for name, table in SQLModel.metadata.tables.items()
            if name == "companies" or ("company_id" in table.c and name != "company_revisions")
        )
    )
    ids = {
        "own_id": shared_workspace.company_id,
        "other_id": other_company_dataset.workspace.company_id,
    }

    @contextmanager
    def compare_checksums():
        checksums = set(connection.execute(statement, ids))
        yield
        assert set(connection.execute(statement, ids)) == checksums

    return compare_checksums


def send_request(user, request):
    method, url, options = request
    return user.send_request(method, url, **options)


@pytest.fixture
def assert_id_is_unknown(users, own_datasets, expect_no_change):
    """The ID of `dataset` must get the response of an ID that does not exist, byte for byte."""

    def compare_responses(entry, role, name, dataset):
        reference = entry.find_references()[name]
        hidden_id = reference(dataset)
        # A media key keeps its extension.
        unknown_id = f"{uuid4()}{hidden_id[UUID_LENGTH:]}"
        hidden_request = entry.create_request(own_datasets[role], {name: hidden_id})
        unknown_request = entry.create_request(own_datasets[role], {name: unknown_id})

        with expect_no_change():
            response = send_request(users[role], hidden_request)
        expected_text = send_request(users[role], unknown_request).text

        assert (response.status_code, response.text) == (
            reference.unknown_status,
            expected_text.replace(unknown_id, hidden_id),
        )

    return compare_responses


@pytest.mark.parametrize("entry", ENTRIES, ids=lambda entry: entry.route)
def test_request_without_a_token_is_refused(client, own_datasets, expect_no_change, entry):
    method, url, options = entry.create_request(own_datasets["admin"])

    with expect_no_change():
        response = client.request(method, url, **options)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("entry", "role"), create_cases(REFUSED_CASES))
def test_unlisted_role_is_refused(users, own_datasets, expect_no_change, entry, role):
    request = entry.create_request(own_datasets[role])

    with expect_no_change():
        response = send_request(users[role], request)

    assert response.status_code == entry.role_status, response.text


@pytest.mark.parametrize(("entry", "role", "name"), create_cases(OTHER_COMPANY_CASES))
def test_id_of_another_company_is_unknown(
    assert_id_is_unknown, other_company_dataset, entry, role, name
):
    assert_id_is_unknown(entry, role, name, other_company_dataset)


@pytest.mark.parametrize(("entry", "role", "name"), create_cases(UNLINKED_CASES))
def test_id_of_an_unlinked_record_is_unknown(
    assert_id_is_unknown, unlinked_dataset, entry, role, name
):
    assert_id_is_unknown(entry, role, name, unlinked_dataset)


@pytest.mark.parametrize(("entry", "role"), create_cases(ALLOWED_CASES))
def test_listed_role_gets_a_response_without_hidden_ids(
    shared_workspace, users, unlinked_dataset, other_company_dataset, entry, role
):
    hidden_ids = [reference(other_company_dataset) for reference in REFERENCES]
    if role in CLIENTS:
        hidden_ids += [
            reference(unlinked_dataset) for reference in REFERENCES if role in reference.hidden_from
        ]
    request = entry.create_request(create_own_dataset(shared_workspace, users, role))

    response = send_request(users[role], request)

    assert response.status_code == 200, response.text
    assert [hidden_id for hidden_id in hidden_ids if hidden_id in response.text] == []
