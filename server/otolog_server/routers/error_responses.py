"""Gives every failure an `ErrorResponse` body, and documents it in OpenAPI."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from otolog_server.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from otolog_server.logs import describe_exception
from otolog_server.schemas.status import ErrorResponse
from otolog_server.storage import StorageError

MAX_DESCRIBED_ERROR_COUNT = 5
MAX_MESSAGE_LENGTH = 1000
ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}
AUTHENTICATED_ROUTE_ERRORS = (
    ErrorCode.UNAUTHORIZED,
    ErrorCode.RATE_LIMITED,
    ErrorCode.UNAVAILABLE,
)
JSON_BODY_ERRORS = (
    ErrorCode.UPLOAD_INTERRUPTED,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST,
)
DATABASE_OUTAGE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    # A read-only standby during a failover, or an idle transaction timeout.
    sqlalchemy_errors.InternalError,
    # No free connection in the pool.
    sqlalchemy_errors.TimeoutError,
)

logger = structlog.get_logger()


def document_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can fail with `codes`."""
    names_by_status: dict[int, list[str]] = {}
    for code in codes:
        names_by_status.setdefault(STATUS_BY_ERROR_CODE[code], []).append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": " or ".join(names)}
        for status, names in sorted(names_by_status.items())
    }


def create_error_response(
    code: ErrorCode,
    message: str,
    headers: Mapping[str, str] | None = None,
    record_indexes: list[int] | None = None,
) -> JSONResponse:
    body = ErrorResponse(
        code=code, message=message[:MAX_MESSAGE_LENGTH], record_indexes=record_indexes
    )
    return JSONResponse(
        body.model_dump(exclude_none=True), STATUS_BY_ERROR_CODE[code], headers
    )


async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    code = (
        error.code
        if isinstance(error, ApiError)
        else ERROR_CODE_BY_FRAMEWORK_STATUS.get(
            error.status_code, ErrorCode.INVALID_REQUEST
        )
    )
    return create_error_response(code, error.detail, error.headers)


async def handle_validation_error(
    _: Request, error: RequestValidationError
) -> JSONResponse:
    details = error.errors()
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in details[:MAX_DESCRIBED_ERROR_COUNT]
    )
    record_indexes = set()
    for detail in details:
        match detail["loc"]:
            case ("body", "records", int(index), *_):
                record_indexes.add(index)

    if not record_indexes:
        return create_error_response(ErrorCode.INVALID_REQUEST, message)
    return create_error_response(
        ErrorCode.INVALID_RECORD, message, record_indexes=sorted(record_indexes)
    )


async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", **describe_exception(error))
    return create_error_response(ErrorCode.UNAVAILABLE, "the database is unavailable")


async def handle_storage_error(_: Request, error: Exception) -> JSONResponse:
    logger.error("storage_unavailable", error=str(error))
    return create_error_response(ErrorCode.UNAVAILABLE, "media storage is unavailable")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
    app.exception_handler(StorageError)(handle_storage_error)
