"""The references that the entries of several domains use."""

from uuid import uuid4

from tests.access.matrix import CLIENTS, EVERYONE, Reference
from tests.support.api import get_body
from tests.support.visits import submit_visit, upload_photo


def create_unique_name(_dataset):
    return uuid4().hex


def create_department(dataset):
    return get_body(dataset.admin.post("/departments", {"name": create_unique_name(dataset)}))


def create_template(dataset):
    body = {"name": "Pumps", "items": [{"equipmentKind": "pump", "text": "No leaks"}]}
    return get_body(dataset.admin.post("/templates", body))


def create_colleague(dataset):
    return {"id": dataset.workspace.add_user("technician").id}


def create_building(dataset):
    return dataset.workspace.create_building(managerUserIds=[dataset.client.id])


def create_job(dataset):
    building = dataset.get_record(create_building)
    return dataset.workspace.create_job(buildingId=building["id"], assigneeId=dataset.employee.id)


def create_photo_upload(dataset):
    return upload_photo(dataset.employee)


def create_act(dataset):
    """Return an undecided act of a job of its own, with the key of its visit's photo."""
    photo = upload_photo(dataset.employee)
    act = submit_visit(dataset.employee, create_job(dataset), photos=[photo])
    return act | {"photoKey": photo["remoteKey"]}


def create_approved_act(dataset):
    act = create_act(dataset)
    dataset.workspace.decide_act(act, "approve")
    return act


BUILDING_ID = Reference(create_building)
CLIENT_ID = Reference(lambda dataset: {"id": dataset.client.id})
COLLEAGUE_ID = Reference(create_colleague, hidden_from=())
DEPARTMENT_ID = Reference(create_department)
EQUIPMENT_ID = Reference(create_building, ("equipment", 0, "id"))
JOB_ID = Reference(create_job, hidden_from=("technician", *CLIENTS))
TEMPLATE_ID = Reference(create_template)
UPLOADED_PHOTO = {
    "remoteKey": Reference(
        create_photo_upload, ("remoteKey",), hidden_from=EVERYONE, unknown_status=422
    ),
    "takenAt": "2026-07-05T06:10:00Z",
}
