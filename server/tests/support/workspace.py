"""Factories that go through the API. Keyword arguments replace fields of the JSON body."""

from uuid import uuid4

from plantroom.companies.schemas import CompanyCreate
from plantroom.companies.service import create_company
from plantroom.core.database import create_session
from tests.support.api import PASSWORD, ApiUser, get_body


def create_email():
    return f"{uuid4().hex}@example.com"


class Workspace:
    """A company, whose admin creates and edits its records."""

    def __init__(self, admin):
        self.admin = admin
        self.company_id = admin.tokens["companyId"]

    def add_user(self, role, **fields):
        body = {"email": create_email(), "fullName": f"Test {role}", "password": PASSWORD}
        user = get_body(self.admin.post("/users", body | {"role": role} | fields))
        return ApiUser(self.admin.client, user["email"])

    def create_building(self, **fields):
        body = {
            "name": "Põhja 12",
            "address": "Põhja puiestee 12, Tallinn",
            "equipment": [{"kind": "waterMeter", "label": "Main meter", "serial": "007123"}],
        }
        return get_body(self.admin.post("/buildings", body | fields))

    def create_job(self, **fields):
        body = {"title": "Monthly check", "agreedTime": "2027-07-05T06:00:00Z"} | fields
        if "buildingId" not in body:
            body["buildingId"] = self.create_building()["id"]
        return get_body(self.admin.post("/jobs", body))

    def update_building(self, building, **fields):
        return self._update_record(f"/buildings/{building['id']}", fields)

    def update_job(self, job, **fields):
        return self._update_record(f"/jobs/{job['id']}", fields)

    def change_role(self, user, role):
        """Change the role of a user who was never edited, and sign them in again."""
        get_body(self.admin.patch(f"/users/{user.id}", {"version": 1, "role": role}))
        user.log_in()

    def decide_act(self, act, decision, reason=""):
        """Return the act's job."""
        body = {"decision": decision, "reason": reason}
        return get_body(self.admin.post(f"/acts/{act['id']}/decision", body))

    def _update_record(self, path, fields):
        version = get_body(self.admin.get(path))["version"]
        return get_body(self.admin.patch(path, {"version": version} | fields))


def create_company_body(**fields):
    values = {
        "name": "Test Maintenance",
        "timeZone": "Europe/Tallinn",
        "currency": "EUR",
        "language": "en",
        "adminName": "Test admin",
        "adminEmail": create_email(),
        "adminPassword": PASSWORD,
    }
    return CompanyCreate.model_validate(values | fields)


def create_workspace(client, **fields):
    """Create a company as `create-company` does, since the API has no route for it."""
    body = create_company_body(**fields)

    async def insert_company():
        async with create_session(client.app.state.engine) as session, session.begin():
            await create_company(session, body=body)

    client.portal.call(insert_company)
    return Workspace(ApiUser(client, body.admin_email))
