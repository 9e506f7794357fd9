from fastapi import APIRouter
from sqlmodel import select

from otolog_server.errors import ErrorCode
from otolog_server.routers.dependencies import ContextDep
from otolog_server.routers.error_responses import document_errors
from otolog_server.schemas.status import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health", responses=document_errors(ErrorCode.UNAVAILABLE))
async def get_health(context: ContextDep) -> HealthResponse:
    """Succeeds if the database answers a query."""
    await context.session.exec(select(1))
    return HealthResponse(status="ok")
