from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response, params
from fastapi.routing import APIRoute

from plantroom import limits
from plantroom.core.body_limit import limit_request_body
from plantroom.core.database import create_session
from plantroom.core.idempotency import AlreadyProcessedError
from plantroom.core.schemas import ErrorBody


class TransactionalRoute(APIRoute):
    """Runs a request in one transaction, and commits it before the response is sent.

    A GET reads from one snapshot. A write stores its response under its idempotency key in the
    same transaction. The transaction starts only after the whole body has arrived.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        is_upload = self.body_field and isinstance(self.body_field.field_info, params.Form)
        max_body_size = limits.MAX_UPLOAD_BYTES if is_upload else limits.MAX_JSON_BODY_BYTES

        async def handle_in_transaction(request: Request) -> Response:
            state = request.app.state
            engine = state.snapshot_engine if request.method == "GET" else state.engine
            async with create_session(engine) as session:
                request.state.session = session
                request.state.idempotency_record = None
                try:
                    response = await handle_request(
                        limit_request_body(request, max_size=max_body_size)
                    )
                except AlreadyProcessedError as replay:
                    return Response(replay.response_body, media_type="application/json")
                if request.state.idempotency_record:
                    request.state.idempotency_record.response_body = bytes(response.body)
                await session.commit()
                return response

        return handle_in_transaction


def create_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=TransactionalRoute,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
