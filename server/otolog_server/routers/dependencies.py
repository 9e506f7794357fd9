import re
from collections.abc import AsyncIterator
from hashlib import sha256
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.services.context import Caller, ServiceContext
from otolog_server.services.spaces import resolve_token
from otolog_server.tables import SpaceToken

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9._~-]{32,512}")

bearer_scheme = HTTPBearer(
    auto_error=False, description="32 to 512 characters of `A-Z a-z 0-9 . _ ~ -`."
)


async def create_context(request: Request) -> AsyncIterator[ServiceContext]:
    state = request.state
    async with state.session_factory() as session:
        yield ServiceContext(session, state.storage, state.settings)


async def authenticate_caller(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None or not TOKEN_PATTERN.fullmatch(credentials.credentials):
        raise ApiError(
            ErrorCode.UNAUTHORIZED,
            "Authorization must be a Bearer token of 32 to 512 URL-safe characters",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return Caller(
        token_sha256=sha256(credentials.credentials.encode()).digest(),
        client_address=request.client.host if request.client else "",
    )


ContextDep = Annotated[ServiceContext, Depends(create_context, scope="function")]
CallerDep = Annotated[Caller, Depends(authenticate_caller)]


async def get_token(caller: CallerDep, context: ContextDep) -> SpaceToken:
    return await resolve_token(context, caller)


TokenDep = Annotated[SpaceToken, Depends(get_token)]
