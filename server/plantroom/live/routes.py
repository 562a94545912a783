from fastapi import APIRouter, WebSocket

from plantroom.live import service

router = APIRouter()


@router.websocket("/live")
async def stream_changes(socket: WebSocket) -> None:
    state = socket.app.state
    await service.serve_socket(
        socket,
        listener=state.revision_listener,
        engine=state.engine,
        secret_key=state.settings.secret_key,
    )
