"""The WebSocket that tells a phone to sync. It carries no records.

The client sends `{"accessToken": ...}`, and nothing more. The server sends `changed` at once and
after each write in the user's company, and `heartbeat` while there is none.
"""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import Field, SecretStr, ValidationError
from sqlalchemy import exc as database_errors
from sqlalchemy.ext.asyncio import AsyncEngine

from plantroom import limits
from plantroom.auth.actor import authenticate_actor
from plantroom.auth.tokens import AccessClaims
from plantroom.core.clock import get_current_time
from plantroom.core.database import create_session
from plantroom.core.schemas import RequestModel
from plantroom.errors import ApiError
from plantroom.live.listener import RevisionListener

CLOSE_UNAUTHENTICATED = 4401
TOKEN_TIMEOUT_SECONDS = 10
# Writes that follow a signal within this time share the next one.
MIN_SIGNAL_INTERVAL_SECONDS = 0.2


class TokenMessage(RequestModel):
    access_token: str = Field(max_length=limits.MAX_TOKEN_LENGTH)


async def _receive_token(socket: WebSocket) -> str | None:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await socket.receive()
        return TokenMessage.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError):
        return None


async def _wait_for_change(socket: WebSocket, changed: asyncio.Event) -> None:
    await asyncio.sleep(MIN_SIGNAL_INTERVAL_SECONDS)
    while not changed.is_set():
        try:
            async with asyncio.timeout(limits.LIVE_HEARTBEAT_SECONDS):
                await changed.wait()
        except TimeoutError:
            await socket.send_text("heartbeat")
    changed.clear()


async def _send_signals(
    socket: WebSocket,
    *,
    token: str,
    listener: RevisionListener,
    engine: AsyncEngine,
    secret_key: SecretStr,
) -> int:
    """Signal for as long as `token` is valid, and return the close code."""
    claims = AccessClaims.decode(token, secret_key)
    if claims is None:
        return CLOSE_UNAUTHENTICATED
    try:
        with listener.subscribe(claims.company_id) as changed:
            async with asyncio.timeout(claims.exp - get_current_time().timestamp()):
                while True:
                    # Disabling a user is itself a write, so this check follows it at once.
                    async with create_session(engine) as session:
                        await authenticate_actor(session, access_token=token, secret_key=secret_key)
                    await socket.send_text("changed")
                    await _wait_for_change(socket, changed)
    except (ApiError, TimeoutError):
        return CLOSE_UNAUTHENTICATED
    except (database_errors.OperationalError, database_errors.TimeoutError):
        return status.WS_1013_TRY_AGAIN_LATER


async def _wait_for_close_code(socket: WebSocket, signals: asyncio.Task[int]) -> int:
    """Run `signals` until it ends, or the client disconnects or sends a second message."""
    # Only a pending receive notices that the client has gone.
    next_message = asyncio.create_task(socket.receive())
    try:
        await asyncio.wait([signals, next_message], return_when=asyncio.FIRST_COMPLETED)
        return signals.result() if signals.done() else status.WS_1008_POLICY_VIOLATION
    finally:
        signals.cancel()
        next_message.cancel()


async def serve_socket(
    socket: WebSocket, *, listener: RevisionListener, engine: AsyncEngine, secret_key: SecretStr
) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        close_code = status.WS_1008_POLICY_VIOLATION
        if token := await _receive_token(socket):
            signals = _send_signals(
                socket, token=token, listener=listener, engine=engine, secret_key=secret_key
            )
            close_code = await _wait_for_close_code(socket, asyncio.create_task(signals))
        if socket.client_state != WebSocketState.DISCONNECTED:
            await socket.close(close_code)
