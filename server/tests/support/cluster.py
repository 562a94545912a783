"""A throwaway PostgreSQL cluster on loopback, which a test may crash and restart."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg

from tests.support.processes import find_free_port

OWNER_ROLE = "plantroom"


def find_binary_directory():
    """Return the directory of initdb, which Debian keeps off PATH."""
    directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    if shutil.which("pg_config"):
        directories.insert(0, subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    search_path = os.pathsep.join([*map(str, directories), os.environ["PATH"]])
    initdb_path = shutil.which("initdb", path=search_path)
    assert initdb_path, f"initdb is not in {search_path}; install the PostgreSQL server package"
    return Path(initdb_path).parent


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        # PostgreSQL refuses to run as root.
        self._os_user = "postgres" if os.geteuid() == 0 else None
        if self._os_user:
            shutil.chown(directory, self._os_user)

    def run_program(self, name, *arguments, check=True):
        command = [find_binary_directory() / name, "--pgdata=data", *arguments]
        subprocess.run(
            command, cwd=self.directory, user=self._os_user, stdout=subprocess.DEVNULL, check=check
        )

    def start(self):
        # A crash of the processes keeps the kernel's page cache, so fsync would only cost time.
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        self.run_program("pg_ctl", "start", "--wait", "--log=log", f"--options={options}")

    def stop(self, mode="immediate"):
        self.run_program("pg_ctl", "stop", "--wait", f"--mode={mode}")

    def get_url(self, *, role, database):
        return f"postgresql://{role}@127.0.0.1:{self.port}/{database}"

    def execute_as_superuser(self, statement):
        url = self.get_url(role="postgres", database="postgres")
        with psycopg.connect(url, autocommit=True) as connection:
            connection.execute(statement)

    def create_database(self):
        """Return the URL of an empty database, whose owner is not a superuser."""
        name = f"plantroom_{uuid4().hex}"
        self.execute_as_superuser(f"CREATE DATABASE {name} OWNER {OWNER_ROLE}")
        return self.get_url(role=OWNER_ROLE, database=name)


@contextmanager
def run_cluster():
    # pytest's own temporary directories are closed to the postgres user.
    with tempfile.TemporaryDirectory(prefix="plantroom-cluster-") as directory:
        cluster = Cluster(directory)
        cluster.run_program(
            "initdb",
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )
        try:
            cluster.start()
            cluster.execute_as_superuser(f"CREATE ROLE {OWNER_ROLE} LOGIN CREATEROLE")
            yield cluster
        finally:
            cluster.run_program("pg_ctl", "stop", "--wait", "--mode=immediate", check=False)
