from tests.support.api import get_body, get_ids
from tests.support.visits import submit_visit


def test_decided_list_leaves_out_the_waiting_act(workspace, manager, technician, job):
    rejected_act = submit_visit(technician, job)
    workspace.decide_act(rejected_act, "reject", reason="No photo")
    submit_visit(technician, job)

    acts = get_body(manager.get("/acts", decided=True))["items"]

    assert get_ids(acts) == [rejected_act["id"]]
