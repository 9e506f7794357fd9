from typing import Annotated

from fastapi import APIRouter, Query, Response

from otolog_server.errors import ErrorCode
from otolog_server.routers.dependencies import ContextDep, TokenDep
from otolog_server.routers.error_responses import (
    AUTHENTICATED_ROUTE_ERRORS,
    JSON_BODY_ERRORS,
    document_errors,
)
from otolog_server.routers.request_body import JsonRoute
from otolog_server.schemas.sync import (
    PullParameters,
    PullResponse,
    PushRequest,
    PushResponse,
    SyncParameters,
)
from otolog_server.services import sync

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    route_class=JsonRoute,
    responses=document_errors(
        *AUTHENTICATED_ROUTE_ERRORS,
        ErrorCode.SPACE_CHANGED,
        ErrorCode.CHECKPOINT_UNKNOWN,
    ),
)


@router.post(
    "/push", responses=document_errors(*JSON_BODY_ERRORS, ErrorCode.INVALID_RECORD)
)
async def push_records(
    context: ContextDep,
    token: TokenDep,
    parameters: Annotated[SyncParameters, Query()],
    body: PushRequest,
) -> PushResponse:
    """Applies all records in one transaction, or none.

    The greater `(updatedAt, updatedBy)` wins. Losing and repeated records change
    nothing.
    """
    return await sync.push_records(context, token.space_id, parameters, body.records)


@router.post(
    "/pull",
    response_model=PullResponse,
    responses=document_errors(ErrorCode.INVALID_REQUEST),
)
async def pull_records(
    context: ContextDep, token: TokenDep, parameters: Annotated[PullParameters, Query()]
) -> Response:
    """Returns whole commits after `since`, oldest first, tombstones included."""
    result = await sync.pull_records(context, token.space_id, parameters)
    # The records were validated when pushed, so their JSON is not parsed again.
    envelope = PullResponse(
        space_id=token.space_id,
        records=[],
        next_since=result.next_since,
        has_more=result.has_more,
    ).model_dump_json()
    body = envelope.replace('"records":[]', f'"records":{result.records_json}')
    return Response(body, media_type="application/json")
