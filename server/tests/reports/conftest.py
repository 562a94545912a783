import pytest
from sqlalchemy import text

from tests.support.api import get_body
from tests.support.quotes import post_decision, post_quote
from tests.support.visits import submit_visit


@pytest.fixture
def close_job(workspace, building, technician):
    """Return a function that closes a visit, on 5 July 2026 by default, and decides on its act."""

    def submit_and_decide(*, job=None, decision="approve", user=technician, **fields):
        job = job or workspace.create_job(buildingId=building["id"], assigneeId=user.id)
        act = submit_visit(user, job, **fields)
        if decision:
            workspace.decide_act(act, decision, "Not complete")
        return act

    return submit_and_decide


@pytest.fixture
def approve_quote(workspace, building, technician, property_manager, engine):
    """Return a function that has the client approve a quote in July 2026, and returns its job."""
    workspace.update_building(building, managerUserIds=[property_manager.id])

    def create_approved_quote(amount):
        job = workspace.create_job(
            buildingId=building["id"], assigneeId=technician.id, agreedTime=None
        )
        quote = get_body(post_quote(workspace.admin, job, amount=amount))
        slot = {"agreedTime": "2097-07-05T06:00:00Z", "deadline": "2097-07-05"}
        get_body(post_decision(property_manager, quote, **slot))
        with engine.begin() as connection:
            statement = text("UPDATE quotes SET decided_at = '2026-07-02T09:00Z' WHERE id = :id")
            connection.execute(statement, {"id": quote["id"]})
        return job

    return create_approved_quote
