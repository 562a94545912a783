import logging
import re
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
# A proxy's ID is kept only if it looks like a UUID, so that it cannot carry text into the log.
_REQUEST_ID_PATTERN = re.compile("[0-9a-f-]{32,36}")


def _get_request_id(scope: Scope) -> str:
    received_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return received_id if _REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex


class RequestLogMiddleware:
    """Logs each request by its route template, since a path or query string can hold any text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # A connection's next request inherits the context of its previous one.
        clear_contextvars()
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = _get_request_id(scope)
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            details = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000),
            }
            logger.info("request", extra=details)
