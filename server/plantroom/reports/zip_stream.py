from datetime import datetime
from io import BytesIO
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

# ZIP stores a year as seven bits.
_MIN_ZIP_YEAR = 1980
_MAX_ZIP_YEAR = 2107


class _Pipe:
    """Has no `seek`, so `ZipFile` never returns to bytes that were already sent."""

    def __init__(self) -> None:
        self.buffer = BytesIO()

    def write(self, content: bytes, /) -> int:
        return self.buffer.write(content)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass


def _create_info(name: str, modified_at: datetime) -> ZipInfo:
    year = min(max(modified_at.year, _MIN_ZIP_YEAR), _MAX_ZIP_YEAR)
    info = ZipInfo(name, (year, *modified_at.timetuple()[1:6]))
    # Sequential readers cannot find the end of a stored entry whose size follows its content.
    info.compress_type = ZIP_DEFLATED
    return info


class ZipStream:
    """A ZIP archive that is sent while it is written. Call `drain` after each write."""

    def __init__(self) -> None:
        self._pipe = _Pipe()
        self._archive = ZipFile(self._pipe, "w")

    def open_entry(self, name: str, *, modified_at: datetime) -> IO[bytes]:
        return self._archive.open(_create_info(name, modified_at), "w")

    def write_uncompressed_entry(self, name: str, content: bytes, *, modified_at: datetime) -> None:
        """`ZipFile.open` takes no compression level, so this needs the whole `content`."""
        self._archive.writestr(_create_info(name, modified_at), content, compresslevel=0)

    def drain(self) -> bytes:
        content = self._pipe.buffer.getvalue()
        self._pipe.buffer = BytesIO()
        return content

    def close(self) -> None:
        self._archive.close()
