"""Installs the server outside the checkout. The git install uses the last commit."""

import subprocess
import sys
import zipfile

import pytest

from tests.support.api import PASSWORD, ApiUser, get_body
from tests.support.cluster import run_cluster
from tests.support.deployment import Deployment
from tests.support.processes import SERVER_DIRECTORY
from tests.support.visits import submit_visit
from tests.support.workspace import Workspace, create_email


def run_pip(python, *arguments):
    subprocess.run([python, "-m", "pip", *arguments, "--quiet", "--retries=1"], check=True)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    run_pip(sys.executable, "wheel", "--no-deps", f"--wheel-dir={directory}", SERVER_DIRECTORY)
    [path] = directory.glob("*.whl")
    return path


@pytest.fixture(scope="module", params=["wheel", "git"])
def installed_python(request, wheel_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("venv")
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    subprocess.run([sys.executable, "-m", "venv", directory], check=True)
    python = directory / "bin" / "python"
    requirement = wheel_path if request.param == "wheel" else git_url
    run_pip(
        python, "install", f"--constraint={SERVER_DIRECTORY / 'requirements.lock'}", requirement
    )
    return python


def test_wheel_holds_every_file_of_the_package_and_no_other(wheel_path):
    expected_paths = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "plantroom").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    with zipfile.ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_paths


def test_backends_chosen_by_a_setting_need_no_dev_dependency(installed_python):
    modules = "s3fs, kombu.transport.pyamqp, kombu.transport.redis, kombu.transport.sqlalchemy"

    assert subprocess.run([installed_python, "-c", f"import {modules}"]).returncode == 0


def test_installed_server_migrates_creates_a_company_and_serves_it(installed_python, tmp_path):
    email = create_email()
    company_options = [
        "--name=Test Maintenance",
        "--time-zone=Europe/Tallinn",
        "--currency=EUR",
        "--language=en",
        "--admin-name=Test admin",
        f"--admin-email={email}",
        f"--admin-password={PASSWORD}",
    ]
    with (
        run_cluster() as cluster,
        Deployment(
            database_url=cluster.create_database(),
            directory=tmp_path,
            python=installed_python,
            working_directory=tmp_path,
        ) as deployment,
    ):
        for arguments in (["migrate"], ["create-company", *company_options]):
            result = deployment.run_python("-m", "plantroom", *arguments)
            assert result.returncode == 0, result.stderr
        deployment.start_api()

        workspace = Workspace(ApiUser(deployment.client, email))
        technician = workspace.add_user("technician")
        act = submit_visit(technician, workspace.create_job(assigneeId=technician.id))

        assert get_body(workspace.admin.get("/sync"))["changes"]["templates"]
        assert workspace.decide_act(act, "approve")["status"] == "approved"
