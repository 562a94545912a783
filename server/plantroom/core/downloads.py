"""Responses that are files."""

from collections.abc import AsyncIterator, Iterator
from typing import Any

from fastapi.responses import StreamingResponse

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
ZIP_CONTENT_TYPE = "application/zip"


def describe_download(*content_types: str) -> dict[str, Any]:
    """Return the arguments of a route's decorator that declare a binary response."""
    content = {name: {"schema": {"type": "string", "format": "binary"}} for name in content_types}
    return {"response_class": StreamingResponse, "responses": {200: {"content": content}}}


def create_download(
    chunks: Iterator[bytes] | AsyncIterator[bytes], *, content_type: str, file_name: str
) -> StreamingResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
        # nginx would otherwise copy the whole export to its disk.
        "X-Accel-Buffering": "no",
    }
    return StreamingResponse(chunks, media_type=content_type, headers=headers)
