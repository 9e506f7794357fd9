from fastapi import APIRouter

from otolog_server.errors import ErrorCode
from otolog_server.routers.dependencies import CallerDep, ContextDep, TokenDep
from otolog_server.routers.error_responses import (
    AUTHENTICATED_ROUTE_ERRORS,
    JSON_BODY_ERRORS,
    document_errors,
)
from otolog_server.routers.request_body import JsonRoute
from otolog_server.schemas.devices import (
    CreatePairingCodeRequest,
    PairingCodeResponse,
    RedeemPairingCodeRequest,
    RedeemPairingCodeResponse,
)
from otolog_server.services import pairing

router = APIRouter(
    prefix="/pairing-codes",
    tags=["pairing"],
    route_class=JsonRoute,
    responses=document_errors(*AUTHENTICATED_ROUTE_ERRORS, *JSON_BODY_ERRORS),
)


@router.post("", status_code=201, responses=document_errors(ErrorCode.SPACE_CHANGED))
async def create_pairing_code(
    context: ContextDep, token: TokenDep, body: CreatePairingCodeRequest
) -> PairingCodeResponse:
    """Creates a single-use code, valid for 10 minutes. It replaces the previous one."""
    return await pairing.create_pairing_code(context, token, body.device_label)


@router.post("/redeem", responses=document_errors(ErrorCode.INVALID_PAIRING_CODE))
async def redeem_pairing_code(
    context: ContextDep, caller: CallerDep, body: RedeemPairingCodeRequest
) -> RedeemPairingCodeResponse:
    """Links the caller's token to the code's space.

    Deletes the token's previous space if no other token uses it.
    """
    space_id = await pairing.redeem_pairing_code(
        context, caller, body.code, body.device_label
    )
    return RedeemPairingCodeResponse(space_id=space_id)
