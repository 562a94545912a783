"""Stops reading a request body at its limit.

Starlette's own limit answers in plain text, which the app treats as a proxy fault and retries.
"""

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.exceptions import HTTPException
from starlette.types import Message

from plantroom import limits
from plantroom.auth.tokens import AccessClaims


def _has_valid_token(request: Request) -> bool:
    """Check only the signature and expiry, so that a slow sender holds no database connection."""
    _, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return AccessClaims.decode(token, request.app.state.settings.secret_key) is not None


def limit_request_body(request: Request, *, max_size: int) -> Request:
    """Return `request` with a body that raises once its declared or received size is too large."""
    declared_size = int(request.headers.get("content-length", 0))
    received_size = 0
    is_token_verified = False

    # FastAPI turns any other exception from its body parser into a 400.
    def check_size(size: int) -> None:
        nonlocal is_token_verified
        if size > limits.MAX_ANONYMOUS_BODY_BYTES and not is_token_verified:
            # Not a 413, since the app must refresh its token and send the body again.
            if not _has_valid_token(request):
                raise HTTPException(
                    401,
                    f"a body over {limits.MAX_ANONYMOUS_BODY_BYTES} bytes needs an access token",
                )
            is_token_verified = True
        if size > max_size:
            raise HTTPException(413, f"request body exceeds {max_size} bytes")

    async def receive_within_limit() -> Message:
        nonlocal received_size
        check_size(declared_size)
        message = await request.receive()
        received_size += len(message.get("body", b""))
        check_size(received_size)
        return message

    return Request(request.scope, receive_within_limit)
