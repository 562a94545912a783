"""No request runs more queries because it has more rows."""

from uuid import uuid4

import pytest

from tests.support.api import get_body
from tests.support.queries import count_queries
from tests.support.visits import create_answer, create_visit_body, submit_visit, upload_photo


def create_visit_rows(technician, building, row_count):
    return {
        "answers": [create_answer(building, itemId=str(uuid4())) for _ in range(row_count)],
        "materials": [{"name": "Gasket", "quantity": "1", "unit": "pcs"}] * row_count,
        "photos": [upload_photo(technician) for _ in range(row_count)],
    }


@pytest.fixture
def create_job(workspace, technician, building):
    return lambda: workspace.create_job(buildingId=building["id"], assigneeId=technician.id)


@pytest.mark.parametrize(
    "path", ["/acts", "/buildings/{id}", "/buildings/{id}/history", "/buildings/{id}/book"]
)
def test_read_queries_do_not_grow_with_the_history(
    client, workspace, admin, technician, building, create_job, path
):
    def count_after_visits(visit_count):
        for _ in range(visit_count):
            rows = create_visit_rows(technician, building, 1)
            workspace.decide_act(submit_visit(technician, create_job(), **rows), "approve")
        return count_queries(client, lambda: get_body(admin.get(path.format(**building))))

    assert count_after_visits(1) == count_after_visits(3)


def test_submission_queries_do_not_grow_with_the_visit(client, technician, building, create_job):
    def count_with_rows(row_count):
        rows = create_visit_rows(technician, building, row_count)
        body = create_visit_body(technician, create_job(), **rows)
        return count_queries(client, lambda: get_body(technician.post("/visits", body)))

    assert count_with_rows(1) == count_with_rows(6)


def test_read_queries_do_not_grow_with_the_visit(client, technician, building, create_job):
    def count_with_rows(row_count):
        rows = create_visit_rows(technician, building, row_count)
        act = submit_visit(technician, create_job(), **rows)
        return count_queries(client, lambda: get_body(technician.get(f"/visits/{act['visitId']}")))

    assert count_with_rows(1) == count_with_rows(6)


def test_approval_queries_do_not_grow_with_the_equipment(client, workspace, technician):
    def count_with_units(unit_count):
        building = workspace.create_building(
            equipment=[{"kind": "pump", "label": "P"}] * unit_count
        )
        job = workspace.create_job(buildingId=building["id"], assigneeId=technician.id)
        answers = [
            create_answer(building, equipmentId=unit["id"]) for unit in building["equipment"]
        ]
        act = submit_visit(technician, job, answers=answers)
        return count_queries(client, lambda: workspace.decide_act(act, "approve"))

    assert count_with_units(1) == count_with_units(6)


def test_edit_queries_do_not_grow_with_the_equipment(client, workspace):
    def count_with_units(unit_count):
        building = workspace.create_building(
            equipment=[{"kind": "pump", "label": "P"}] * unit_count
        )
        equipment = [
            unit | ({"label": "Renamed"} if index % 2 else {"serial": "123"})
            for index, unit in enumerate(building["equipment"])
        ]
        return count_queries(
            client, lambda: workspace.update_building(building, equipment=equipment)
        )

    assert count_with_units(2) == count_with_units(8)


def test_rename_queries_do_not_grow_with_the_started_jobs(
    client, workspace, technician, building, create_job
):
    def count_after_starts(job_count):
        for _ in range(job_count):
            get_body(technician.post(f"/jobs/{create_job()['id']}/start"))
        return count_queries(client, lambda: workspace.update_building(building, name=uuid4().hex))

    assert count_after_starts(1) == count_after_starts(3)
