from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from otolog_server.errors import ErrorCode
from otolog_server.logs import describe_exception
from otolog_server.routers.error_responses import create_error_response
from otolog_server.storage import StorageError

PRIVACY_HEADERS = [
    (b"cache-control", b"no-store"),
    (b"x-content-type-options", b"nosniff"),
]

logger = structlog.get_logger()


def _log_exception(error: Exception) -> None:
    # Once a response has started, Starlette wraps the errors that have a handler.
    if isinstance(error.__cause__, StorageError):
        logger.warning("download_interrupted", error=str(error.__cause__))
    else:
        logger.error("unhandled_exception", **describe_exception(error))


class PrivacyHeadersMiddleware:
    """Keeps responses out of proxy caches and the phone's HTTP cache."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], *PRIVACY_HEADERS]
            await send(message)

        await self.app(scope, receive, send_with_headers)


class RequestLogMiddleware:
    """Logs each request, and each unhandled exception without its message."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            _log_exception(error)
            if status_code is None:
                response = create_error_response(
                    ErrorCode.INTERNAL_ERROR, "internal server error"
                )
                await response(scope, receive, send_and_record_status)

        logger.info(
            "request",
            method=scope["method"],
            # The route's name, because the client controls the text of the path.
            route=getattr(scope.get("route"), "name", None),
            status_code=status_code,
            duration_ms=round((perf_counter() - start_time) * 1000, 1),
        )
