import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


@contextmanager
def run_command(settings, *arguments, **variables):
    """Run `python -m plantroom` in a process of its own, on the test database."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_URL": settings.media_url,
        "BROKER_URL": "",
    }
    command = [sys.executable, "-m", "plantroom", *arguments]
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=os.environ | environment | variables
    )
    try:
        yield process
    finally:
        process.kill()
        process.wait()
