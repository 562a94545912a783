import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO

from fsspec.core import url_to_fs

_CHUNK_SIZE = 256 * 1024
_S3_OPTIONS = {
    # s3fs buffers one block for each open file, and its default is the size of the largest upload.
    "default_block_size": 5 * 1024 * 1024,
    # Other processes write to the same bucket.
    "use_listings_cache": False,
    # An upload holds a database connection while it waits, and the phone retries anyway.
    "config_kwargs": {"retries": {"total_max_attempts": 1}},
}


def _iterate_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(_CHUNK_SIZE):
            yield chunk


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@contextmanager
def _convert_to_os_error() -> Iterator[None]:
    """s3fs lets the connection and credential errors of botocore and aiohttp through."""
    try:
        yield
    except OSError:
        raise
    except Exception as error:
        raise OSError(str(error)) from error


class MediaStorage:
    """Files under a directory or an s3:// URL.

    Every method blocks, so call it in a thread, and raises OSError when the storage fails.
    """

    def __init__(self, url: str) -> None:
        self._is_local = not url.startswith("s3://")
        self._filesystem, self._root = url_to_fs(url, **({} if self._is_local else _S3_OPTIONS))

    @_convert_to_os_error()
    def write_file(self, path: str, source: BinaryIO) -> None:
        """Return only when the file is durable, because the phone then deletes its copy."""
        source.seek(0)
        if self._is_local:
            self._write_local_file(path, source)
        else:
            with self._filesystem.open(f"{self._root}/{path}", "wb") as target:
                shutil.copyfileobj(source, target, _CHUNK_SIZE)

    def _write_local_file(self, path: str, source: BinaryIO) -> None:
        full_path = Path(self._root, path)
        full_path.parent.mkdir(parents=True, exist_ok=True)
        try:
            with full_path.open("wb") as target:
                shutil.copyfileobj(source, target, _CHUNK_SIZE)
                target.flush()
                os.fsync(target.fileno())
            # A power cut loses a synced file whose directory entries were not synced too.
            for directory in Path(path).parents:
                _sync_directory(self._root / directory)
        except OSError:
            with suppress(OSError):
                full_path.unlink()
            raise

    @_convert_to_os_error()
    def read_chunks(self, path: str) -> Iterator[bytes]:
        """Open the file at once, so that a failure precedes the response's headers."""
        return _iterate_chunks(self._filesystem.open(f"{self._root}/{path}", "rb"))

    @_convert_to_os_error()
    def delete_file(self, path: str) -> None:
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(f"{self._root}/{path}")
