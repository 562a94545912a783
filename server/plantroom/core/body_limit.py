"""Stops reading a request body at its limit.

Starlette's own limit answers in plain text, which the app treats as a proxy fault and retries.
"""

from functools import cache, partial

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.exceptions import HTTPException
from starlette.types import Message

from plantroom import limits
from plantroom.auth.tokens import AccessClaims

_MAX_DISCARDED_BYTES = 2 * limits.MAX_UPLOAD_BYTES


def _has_valid_token(request: Request) -> bool:
    """Check only the signature and expiry, so that a slow sender holds no database connection."""
    _, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return AccessClaims.decode(token, request.app.state.settings.secret_key) is not None


def _is_last_request_of_connection(request: Request) -> bool:
    return request.scope["http_version"] == "1.0" or request.headers.get("connection") == "close"


async def _discard_body(request: Request) -> None:
    discarded_size = 0
    while discarded_size < _MAX_DISCARDED_BYTES:
        message = await request.receive()
        if not message.get("more_body"):
            return
        discarded_size += len(message["body"])


def limit_request_body(request: Request, *, max_size: int) -> Request:
    """Return `request` with a body that raises once its declared or received size is too large."""
    declared_size = int(request.headers.get("content-length", 0))
    received_size = 0
    has_valid_token = cache(partial(_has_valid_token, request))

    async def check_size(size: int, *, has_more_body: bool) -> None:
        # FastAPI turns any other exception from its body parser into a 400.
        if size > limits.MAX_ANONYMOUS_BODY_BYTES and not has_valid_token():
            # Not a 413, since the app must refresh its token and send the body again.
            error = HTTPException(
                401, f"a body over {limits.MAX_ANONYMOUS_BODY_BYTES} bytes needs an access token"
            )
        elif size > max_size:
            error = HTTPException(413, f"request body exceeds {max_size} bytes")
        else:
            return
        # Closing a socket with unread data resets it, and a proxy then answers 502 in our place.
        if has_more_body and _is_last_request_of_connection(request):
            await _discard_body(request)
        raise error

    async def receive_within_limit() -> Message:
        nonlocal received_size
        await check_size(declared_size, has_more_body=True)
        message = await request.receive()
        received_size += len(message.get("body", b""))
        await check_size(received_size, has_more_body=message.get("more_body", False))
        return message

    return Request(request.scope, receive_within_limit)
