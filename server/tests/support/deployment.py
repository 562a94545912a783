"""The server as an operator runs it: a process of its own, reached over TCP."""

import json
import os
import secrets
import subprocess
import sys

import httpx2

from tests.support.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS, find_free_port, wait_until


class Deployment:
    def __init__(
        self, *, database_url, directory, python=sys.executable, working_directory=SERVER_DIRECTORY
    ):
        self.database_url = database_url
        self.media_directory = directory / "media"
        self.log_path = directory / "api.log"
        self.python = python
        self.working_directory = working_directory
        self.secret_key = secrets.token_hex(32)
        self.port = find_free_port()
        self.process = None
        self.client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
            trust_env=False,
        )

    def __enter__(self):
        return self

    def __exit__(self, *exception_details):
        self.client.close()
        if self.process:
            self.kill_api()

    def get_environment(self):
        return {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": self.database_url,
            "SECRET_KEY": self.secret_key,
            "MEDIA_URL": str(self.media_directory),
        }

    def run_python(self, *arguments, **variables):
        return subprocess.run(
            [self.python, *arguments],
            cwd=self.working_directory,
            env=self.get_environment() | variables,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )

    def start_api(self, module="plantroom", **variables):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [self.python, "-m", module, "serve", f"--port={self.port}"],
                cwd=self.working_directory,
                env=self.get_environment() | variables,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        wait_until(self.is_ready)

    def kill_api(self):
        self.process.kill()
        self.process.wait()

    def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return self.client.get("/health/ready").is_success
        except httpx2.TransportError:
            return False

    def read_log_events(self):
        complete_lines = self.log_path.read_text().split("\n")[:-1]
        return [json.loads(line) for line in complete_lines]
