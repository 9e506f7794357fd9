"""Bounded reading of request bodies."""

import asyncio
from collections.abc import AsyncGenerator, AsyncIterator, Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.requests import ClientDisconnect

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.routers.dependencies import authenticate_caller, bearer_scheme


def get_content_length(request: Request) -> int | None:
    """The HTTP parser has already rejected a malformed header."""
    header = request.headers.get("content-length")
    return None if header is None else int(header)


async def stream_body(request: Request) -> AsyncIterator[bytes]:
    """Yield the body, and raise if the client disconnects or stalls."""
    timeout_seconds = request.state.settings.upload_idle_timeout_seconds
    chunks = request.stream()
    try:
        while chunk := await asyncio.wait_for(anext(chunks, b""), timeout_seconds):
            yield chunk
    except (ClientDisconnect, TimeoutError):
        raise ApiError(
            ErrorCode.UPLOAD_INTERRUPTED,
            f"the client disconnected or sent nothing for {timeout_seconds} s",
            headers={"Connection": "close"},
        ) from None


class JsonRequest(Request):
    """Enforces the idle timeout, and `max_json_body_size` with the API's error body.

    FastAPI's own `max_body_size` answers in plain text.
    """

    async def stream(self) -> AsyncGenerator[bytes, None]:
        self._validate_size(get_content_length(self) or 0)
        received_size = 0
        async for chunk in stream_body(Request(self.scope, self.receive)):
            received_size += len(chunk)
            self._validate_size(received_size)
            yield chunk

    def _validate_size(self, size: int) -> None:
        max_size = self.state.settings.max_json_body_size
        if size > max_size:
            raise ApiError(
                ErrorCode.BODY_TOO_LARGE,
                f"the body exceeds the limit of {max_size} bytes",
            )


class JsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_json_request(request: Request) -> Response:
            # FastAPI parses the body before it resolves the route's dependencies.
            await authenticate_caller(request, await bearer_scheme(request))
            return await handle_request(JsonRequest(request.scope, request.receive))

        return handle_json_request
