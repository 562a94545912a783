from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import httpx2

from tests.faults.environment import create_upload, fetch_rows, read_stored_files
from tests.support.api import get_error
from tests.support.processes import wait_until

WRITER_COUNT = 8
RETRY_DELAY_SECONDS = 0.25


class WriteLoad:
    """Writers that alternate uploads and new records, and retry as the app's outbox does."""

    def __init__(self, user):
        self.user = user
        self.acknowledged_files = {}
        self.acknowledged_names = []
        self.retry_count = 0
        self._should_finish = Event()
        self._should_abort = Event()
        self._writers = []

    def _retry_until_acknowledged(self, send_request, *arguments, **options):
        while True:
            try:
                response = send_request(*arguments, **options)
                if response.is_success:
                    return
                assert get_error(response) == (503, "service_unavailable")
            except httpx2.TransportError:
                pass
            self.retry_count += 1
            assert not self._should_abort.wait(RETRY_DELAY_SECONDS), "the write never succeeded"

    def _write_until_finished(self):
        while not self._should_finish.is_set():
            content, key = create_upload()
            self._retry_until_acknowledged(self.user.upload, content, key)
            self.acknowledged_files[key] = content
            name = str(uuid4())
            body = {"name": name, "address": "Põhja 12"}
            self._retry_until_acknowledged(self.user.post, "/buildings", body, idempotency_key=name)
            self.acknowledged_names.append(name)

    def _wait_for_writers(self, is_satisfied):
        wait_until(lambda: is_satisfied() or any(writer.done() for writer in self._writers))

    def wait_for_more_writes(self):
        expected_count = len(self.acknowledged_names) + 3 * WRITER_COUNT
        self._wait_for_writers(lambda: len(self.acknowledged_names) >= expected_count)

    def wait_for_more_retries(self):
        expected_count = self.retry_count + WRITER_COUNT
        self._wait_for_writers(lambda: self.retry_count >= expected_count)

    @contextmanager
    def run_writers(self):
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            self._writers = [
                executor.submit(self._write_until_finished) for _ in range(WRITER_COUNT)
            ]
            try:
                yield
                self._should_finish.set()
                wait_until(lambda: all(writer.done() for writer in self._writers))
            finally:
                self._should_finish.set()
                self._should_abort.set()
        for writer in self._writers:
            writer.result()

    def assert_stored_exactly_once(self, deployment):
        names = [name for (name,) in fetch_rows(deployment, "SELECT name FROM buildings")]
        assert sorted(names) == sorted(self.acknowledged_names)
        assert read_stored_files(deployment) == self.acknowledged_files
        print(f"\n{2 * len(names)} writes, {self.retry_count} retries")
