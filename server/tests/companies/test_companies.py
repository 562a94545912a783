import pytest

from tests.support.api import get_body, get_error
from tests.support.cache import create_synced_cache, download_records
from tests.support.workspace import create_workspace


def update_company(admin, **fields):
    return admin.patch("/company", {"version": 1} | fields)


def test_edit_reaches_a_synced_phone(admin, technician):
    cache = create_synced_cache(technician)

    company = get_body(update_company(admin, timeZone="Europe/Madrid"))

    assert cache.fetch_all_pages()["companies"] == {company["id"]: company}


def test_currency_is_stored_in_upper_case(admin):
    assert get_body(update_company(admin, currency="sek"))["currency"] == "SEK"


@pytest.mark.parametrize(
    ("field", "value"), [("timeZone", "Europe/Nowhere"), ("currency", "EURO"), ("language", "xx")]
)
def test_invalid_setting_is_refused(admin, field, value):
    response = update_company(admin, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: "invalid"})


def test_stale_edit_is_refused(admin):
    get_body(update_company(admin, name="Northside"))

    assert get_error(update_company(admin, name="Southside")) == (409, "version_conflict")


def test_starter_templates_are_in_the_company_language(client):
    admin = create_workspace(client, language="fr").admin

    names = {template["name"] for template in download_records(admin)["templates"].values()}

    assert "Inspection complète" in names


def test_combined_starter_template_shares_the_item_ids_of_the_others(admin):
    item_ids = {
        template["name"]: {item["id"] for item in template["items"]}
        for template in download_records(admin)["templates"].values()
    }

    assert item_ids.pop("Full inspection") == set().union(*item_ids.values())
