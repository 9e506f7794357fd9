from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from otolog_server.errors import ErrorCode
from otolog_server.routers.dependencies import CallerDep, ContextDep, TokenDep
from otolog_server.routers.error_responses import (
    AUTHENTICATED_ROUTE_ERRORS,
    document_errors,
)
from otolog_server.schemas.devices import LinkedTokenList
from otolog_server.services import spaces

router = APIRouter(
    prefix="/space",
    tags=["space"],
    responses=document_errors(*AUTHENTICATED_ROUTE_ERRORS),
)


@router.delete("", status_code=204)
async def delete_space(context: ContextDep, caller: CallerDep) -> None:
    """Deletes the space's records and files, and unlinks all its tokens."""
    await spaces.delete_caller_space(context, caller)


@router.get("/tokens")
async def list_linked_tokens(context: ContextDep, token: TokenDep) -> LinkedTokenList:
    """Lists the tokens of the caller's space, oldest first."""
    return LinkedTokenList(tokens=await spaces.list_linked_tokens(context, token))


@router.delete(
    "/tokens/{id}",
    status_code=204,
    responses=document_errors(ErrorCode.NOT_FOUND, ErrorCode.INVALID_REQUEST),
)
async def unlink_token(
    context: ContextDep, token: TokenDep, token_id: Annotated[UUID, Path(alias="id")]
) -> None:
    """Unlinks a token, whose next call creates an empty space.

    Unlinking the last token deletes the space.
    """
    await spaces.unlink_token(context, token, token_id)
