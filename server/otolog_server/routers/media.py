from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request
from fastapi.responses import StreamingResponse

from otolog_server.errors import ErrorCode
from otolog_server.routers.dependencies import ContextDep, TokenDep
from otolog_server.routers.error_responses import (
    AUTHENTICATED_ROUTE_ERRORS,
    document_errors,
)
from otolog_server.routers.request_body import get_content_length, stream_body
from otolog_server.services import media

BINARY_MEDIA_TYPE = "application/octet-stream"
BINARY_CONTENT = {BINARY_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}

RecordId = Annotated[
    UUID, Path(alias="id", description="The id of a `media` or `voiceNote` record.")
]

router = APIRouter(
    prefix="/media",
    tags=["media"],
    responses=document_errors(*AUTHENTICATED_ROUTE_ERRORS, ErrorCode.NOT_FOUND),
)


@router.put(
    "/{id}",
    status_code=204,
    responses=document_errors(
        ErrorCode.UPLOAD_INTERRUPTED,
        ErrorCode.FILE_TOO_LARGE,
        ErrorCode.STORAGE_FULL,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.FILE_MISMATCH,
    ),
    openapi_extra={"requestBody": {"required": True, "content": BINARY_CONTENT}},
)
async def upload_file(
    context: ContextDep, token: TokenDep, record_id: RecordId, request: Request
) -> None:
    """Succeeds once the body matches the pushed record and is durable. Repeatable."""
    await media.upload_file(
        context,
        token.space_id,
        record_id,
        stream_body(request),
        get_content_length(request),
    )


@router.get(
    "/{id}",
    response_class=StreamingResponse,
    responses={
        200: {"content": BINARY_CONTENT},
        **document_errors(ErrorCode.INVALID_REQUEST),
    },
)
async def download_file(
    context: ContextDep, token: TokenDep, record_id: RecordId
) -> StreamingResponse:
    """Streams the file. Answers 404 until its upload is complete."""
    download = await media.open_download(context, token.space_id, record_id)
    return StreamingResponse(
        download.chunks,
        media_type=BINARY_MEDIA_TYPE,
        headers={"Content-Length": str(download.size)},
    )
