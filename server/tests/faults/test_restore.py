"""Runs the backup and restore commands of docs/deployment.md, as written there."""

import os
import re
import subprocess
from pathlib import Path
from types import SimpleNamespace

import pytest

from tests.faults.environment import create_company, read_stored_files, run_deployment
from tests.support.api import get_body, get_error
from tests.support.cache import create_synced_cache
from tests.support.cluster import find_binary_directory, run_cluster
from tests.support.files import create_pdf
from tests.support.processes import SERVER_DIRECTORY
from tests.support.visits import create_visit_body, submit_visit

GUIDE_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def run_documented_commands(deployment, heading, backup_directory):
    section = GUIDE_PATH.read_text().partition(f"\n### {heading}\n")[2]
    script = re.search(r"```sh\n(.*?)```", section, re.DOTALL)[1]
    directories = [Path(deployment.python).parent, find_binary_directory(), os.environ["PATH"]]
    variables = {
        "PATH": os.pathsep.join(map(str, directories)),
        "PYTHONPATH": str(SERVER_DIRECTORY),
    }
    subprocess.run(
        ["sh", "-e", "-c", script],
        cwd=backup_directory,
        env=deployment.get_environment() | variables,
        check=True,
    )


@pytest.fixture(scope="module")
def restore(cluster, tmp_path_factory):
    """One visit precedes the backup and one follows it. The server then moves to a new cluster."""
    backup_directory = tmp_path_factory.mktemp("backup")
    with (
        run_cluster() as new_cluster,
        run_deployment(cluster, tmp_path_factory.mktemp("old")) as deployment,
    ):
        deployment.start_api()
        workspace = create_company(deployment)
        technician = workspace.add_user("technician")
        early_job, late_job = (workspace.create_job(assigneeId=technician.id) for _ in range(2))
        early_act = submit_visit(technician, early_job)
        run_documented_commands(deployment, "Back up", backup_directory)

        late_visit = create_visit_body(technician, late_job)
        get_body(technician.post("/visits", late_visit, idempotency_key=late_visit["id"]))
        old_page = create_synced_cache(technician).fetch_page()
        deployment.kill_api()

        deployment.database_url = new_cluster.create_database()
        deployment.media_directory = tmp_path_factory.mktemp("new") / "media"
        run_documented_commands(deployment, "Restore", backup_directory)
        deployment.start_api()
        # The revision passes the old cursor's, so only the epoch can reveal the restore.
        for _ in range(3):
            workspace.create_building()
        yield SimpleNamespace(
            deployment=deployment,
            technician=technician,
            early_act=early_act,
            late_visit=late_visit,
            old_page=old_page,
        )


def test_old_cursor_gets_a_full_download_with_a_new_epoch(restore):
    page = get_body(restore.technician.get("/sync", since=restore.old_page["cursor"]))

    assert page["reset"] is True
    assert page["epoch"] != restore.old_page["epoch"]


def test_visit_from_before_the_backup_keeps_its_pdf(restore):
    visit = get_body(restore.technician.get(f"/visits/{restore.early_act['visitId']}"))

    assert visit["act"]["pdfRemoteKey"] in read_stored_files(restore.deployment)


def test_visit_from_after_the_backup_is_accepted_again(restore):
    technician, visit = restore.technician, restore.late_visit

    first_response = technician.post("/visits", visit, idempotency_key=visit["id"])
    get_body(technician.upload(create_pdf(), visit["act"]["pdfRemoteKey"]))
    second_response = technician.post("/visits", visit, idempotency_key=visit["id"])

    assert get_error(first_response) == (422, "media_missing")
    assert get_body(second_response)["job"]["status"] == "submitted"
