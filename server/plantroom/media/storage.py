import os
import shutil
from collections.abc import Iterator
from posixpath import dirname
from typing import BinaryIO

from fsspec.core import url_to_fs
from fsspec.implementations.local import LocalFileSystem

_CHUNK_SIZE = 256 * 1024


def _iterate_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(_CHUNK_SIZE):
            yield chunk


class MediaStorage:
    """Files under a directory or fsspec URL. Every method blocks, so call it in a thread."""

    def __init__(self, url: str) -> None:
        self._filesystem, self._root = url_to_fs(url)

    def write_file(self, path: str, source: BinaryIO) -> None:
        """Return only when the file is durable, because the phone then deletes its copy."""
        full_path = f"{self._root}/{path}"
        self._filesystem.makedirs(dirname(full_path), exist_ok=True)
        source.seek(0)
        try:
            with self._filesystem.open(full_path, "wb") as target:
                shutil.copyfileobj(source, target, _CHUNK_SIZE)
                if isinstance(self._filesystem, LocalFileSystem):
                    target.flush()
                    os.fsync(target.fileno())
        except OSError:
            self.delete_file(path)
            raise

    def read_chunks(self, path: str) -> Iterator[bytes]:
        """Open the file at once, so that a failure precedes the response's headers."""
        return _iterate_chunks(self._filesystem.open(f"{self._root}/{path}", "rb"))

    def delete_file(self, path: str) -> None:
        full_path = f"{self._root}/{path}"
        if self._filesystem.exists(full_path):
            self._filesystem.rm_file(full_path)
