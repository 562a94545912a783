import pytest

from tests.faults.load import WriteLoad


@pytest.mark.parametrize("stop_mode", ["fast", "immediate"])
def test_restart_under_load_loses_and_repeats_no_write(cluster, deployment, admin, stop_mode):
    load = WriteLoad(admin)

    with load.run_writers():
        load.wait_for_more_writes()
        cluster.stop(stop_mode)
        try:
            load.wait_for_more_retries()
        finally:
            cluster.start()
        load.wait_for_more_writes()

    load.assert_stored_exactly_once(deployment)


def test_first_request_after_a_restart_succeeds(cluster, admin):
    cluster.stop()
    cluster.start()

    assert admin.get("/sync").status_code == 200
