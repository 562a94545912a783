from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plantroom import limits


class BodyLimitMiddleware:
    """Stops reading a body at its limit.

    Starlette's own limit answers in plain text, which the app treats as a proxy fault and retries.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_size = limits.MAX_UPLOAD_BYTES if is_upload else limits.MAX_JSON_BODY_BYTES
        declared_size = int(headers.get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if max(declared_size, received_size) > max_size:
                raise HTTPException(413, f"request body exceeds {max_size} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
