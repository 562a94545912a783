"""Turns every failure into an `ErrorBody`."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from structlog.contextvars import bind_contextvars, get_contextvars

from plantroom.core.schemas import ErrorBody
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.operations.request_log import REQUEST_ID_HEADER

logger = logging.getLogger(__name__)

_CODE_BY_HTTP_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
_FIELD_CODE_BY_ERROR_TYPE = {code.value: code for code in FieldErrorCode} | {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_MANY_ITEMS,
    "greater_than": FieldErrorCode.TOO_SMALL,
    "greater_than_equal": FieldErrorCode.TOO_SMALL,
    "less_than": FieldErrorCode.TOO_LARGE,
    "less_than_equal": FieldErrorCode.TOO_LARGE,
    "decimal_max_places": FieldErrorCode.TOO_MANY_DECIMALS,
}
_MAX_FIELDS_IN_MESSAGE = 5


def _get_field_code(detail: Mapping[str, Any]) -> FieldErrorCode:
    is_empty = detail.get("ctx", {}).get("min_length") == 1
    if is_empty or detail["input"] is None:
        return FieldErrorCode.REQUIRED
    return _FIELD_CODE_BY_ERROR_TYPE.get(detail["type"], FieldErrorCode.INVALID)


def _get_field_path(detail: Mapping[str, Any]) -> str:
    source, *path = detail["loc"]
    if not path or detail["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


def _create_response(error: ApiError) -> JSONResponse:
    bind_contextvars(error_code=error.code)
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields or {})
    return JSONResponse(body.model_dump(exclude_defaults=True), status_code=error.status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _create_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()
        message = "; ".join(
            f"{_get_field_path(detail)}: {detail['msg']}"
            for detail in details[:_MAX_FIELDS_IN_MESSAGE]
        )
        fields = {_get_field_path(detail): _get_field_code(detail) for detail in details}
        return _create_response(ApiError(ErrorCode.VALIDATION_FAILED, message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a full temporary directory as a malformed body, which is never retried.
        if isinstance(error.__cause__, OSError):
            return await handle_unavailable_resource(request, error.__cause__)
        code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return _create_response(ApiError(code, error.detail))

    # A lost connection, a lock timeout, an exhausted pool or a full disk: the client retries.
    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    @app.exception_handler(OSError)
    async def handle_unavailable_resource(_: Request, error: Exception) -> JSONResponse:
        logger.warning("database or media storage is unavailable: %s", error)
        return _create_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database or media storage is unavailable")
        )

    # Starlette raises the exception again after this response, so the server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        response = _create_response(ApiError(ErrorCode.INTERNAL_ERROR, "unhandled server error"))
        # This handler runs outside the middleware that adds the header to other responses.
        response.headers[REQUEST_ID_HEADER] = get_contextvars()["request_id"]
        return response
