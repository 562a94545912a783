"""The matrix covers every route and every ID field of the OpenAPI document."""

import pytest
from sqlalchemy import text

from plantroom.app import create_openapi_document
from tests.access.matrix import PUBLIC, load_entries

ENTRIES = load_entries()
DOCUMENT = create_openapi_document()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def find_id_fields(schema, name):
    """Yield the dotted name of each UUID and media key in `schema`."""
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if schema.get("format") == "uuid" or "[0-9a-f]{12}" in schema.get("pattern", ""):
        yield name
    for variant in (*schema.get("anyOf", []), *schema.get("oneOf", [])):
        yield from find_id_fields(variant, name)
    if "items" in schema:
        yield from find_id_fields(schema["items"], name)
    for key, property_schema in schema.get("properties", {}).items():
        yield from find_id_fields(property_schema, f"{name}.{key}")


def find_operation_id_fields(operation):
    for parameter in operation.get("parameters", []):
        yield from find_id_fields(parameter["schema"], f"{parameter['in']}.{parameter['name']}")
    for content in operation.get("requestBody", {}).get("content", {}).values():
        yield from find_id_fields(content["schema"], "body")


def test_every_route_has_an_entry():
    assert {entry.route for entry in ENTRIES} == set(OPERATIONS)


def test_only_routes_declared_public_lack_authentication():
    routes = {route for route, operation in OPERATIONS.items() if "security" not in operation}

    assert routes == {entry.route for entry in ENTRIES if entry.roles == PUBLIC}


@pytest.mark.parametrize("route", sorted({entry.route for entry in ENTRIES}))
def test_every_id_field_has_a_reference(route):
    declared_fields = {
        name
        for entry in ENTRIES
        if entry.route == route
        for name in (*entry.find_references(), *entry.new_id_fields)
    }

    assert declared_fields == set(find_operation_id_fields(OPERATIONS[route]))


def test_every_company_table_has_only_the_tenant_policy(connection):
    statement = text("""
        SELECT table_name, rowsecurity, array_agg(qual)
        FROM information_schema.columns
        JOIN pg_tables ON (schemaname, tablename) = (table_schema, table_name)
        LEFT JOIN pg_policies USING (schemaname, tablename)
        WHERE table_schema = 'public' AND column_name = 'company_id'
        GROUP BY table_name, rowsecurity
    """)
    condition = "(company_id = (current_setting('plantroom.company_id'::text))::uuid)"

    policies = {name: tuple(policy) for name, *policy in connection.execute(statement)}

    assert "jobs" in policies
    assert policies == dict.fromkeys(policies, (True, [condition]))
