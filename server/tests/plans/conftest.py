import pytest
import time_machine

from plantroom.plans.task import create_recurring_jobs


@pytest.fixture(autouse=True)
def clock():
    """Starts two days before the first date of `PLAN_FIELDS`."""
    with time_machine.travel("2027-03-20T10:00:00+00:00") as traveller:
        yield traveller


@pytest.fixture
def run_worker_at(clock, mailbox, admin):
    def run_worker(time):
        clock.move_to(time)
        admin.log_in()
        mailbox.run_task(create_recurring_jobs)

    return run_worker
