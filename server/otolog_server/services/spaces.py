"""The mapping from tokens to spaces, and the life cycle of a space."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.repositories import spaces, tokens
from otolog_server.schemas.devices import LinkedToken
from otolog_server.services.context import Caller, ServiceContext
from otolog_server.services.rate_limits import enforce_rate_limit
from otolog_server.storage import StorageError
from otolog_server.tables import SpaceToken
from otolog_server.timestamps import get_current_time

LAST_SEEN_RESOLUTION = timedelta(minutes=1)

logger = structlog.get_logger()


async def resolve_token(context: ServiceContext, caller: Caller) -> SpaceToken:
    """Return the caller's token row. A token's first use creates its space."""
    token = await tokens.find_token(context.session, caller.token_sha256)
    if token is None:
        return await _create_space(context, caller)

    now = get_current_time()
    if now - token.last_seen_at >= LAST_SEEN_RESOLUTION:
        await tokens.set_last_seen_at(context.session, token.id, now)
        await context.session.commit()
    return token


async def _create_space(context: ServiceContext, caller: Caller) -> SpaceToken:
    session = context.session
    token = await tokens.lock_token(session, caller.token_sha256)
    if token is None:
        counter = await enforce_rate_limit(
            session,
            "space creation",
            caller.client_address,
            context.settings.max_new_spaces_per_hour,
        )
        counter.event_count += 1
        now = get_current_time()
        space = await spaces.create_space(session, now)
        token = tokens.add_token(session, caller.token_sha256, space.id, now)
    await session.commit()
    return token


async def list_linked_tokens(
    context: ServiceContext, current_token: SpaceToken
) -> list[LinkedToken]:
    return [
        LinkedToken(
            id=token.id,
            device_label=token.device_label,
            linked_at=token.linked_at,
            last_seen_at=token.last_seen_at,
            is_current=token.id == current_token.id,
        )
        for token in await tokens.list_tokens(context.session, current_token.space_id)
    ]


async def unlink_token(
    context: ServiceContext, current_token: SpaceToken, token_id: UUID
) -> None:
    session, space_id = context.session, current_token.space_id
    is_linked = await _lock_space_of_token(session, current_token)
    if not is_linked or not await tokens.delete_token(session, space_id, token_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"this space has no token {token_id}")
    await commit_token_removal(context, space_id)


async def commit_token_removal(context: ServiceContext, locked_space_id: UUID) -> None:
    """Commit, and delete the space if no token can reach it any more."""
    if await tokens.list_tokens(context.session, locked_space_id):
        await context.session.commit()
    else:
        await _delete_space(context, locked_space_id)


async def delete_caller_space(context: ServiceContext, caller: Caller) -> None:
    token = await tokens.find_token(context.session, caller.token_sha256)
    if token is not None and await _lock_space_of_token(context.session, token):
        await _delete_space(context, token.space_id)


async def _lock_space_of_token(session: AsyncSession, token: SpaceToken) -> bool:
    """Lock the space, and return whether `token` is still linked to it."""
    await spaces.lock_space(session, token.space_id)
    current_token = await tokens.find_token(session, token.token_sha256)
    return current_token is not None and current_token.space_id == token.space_id


async def _delete_space(context: ServiceContext, space_id: UUID) -> None:
    if await spaces.lock_space(context.session, space_id) is not None:
        await spaces.delete_space(context.session, space_id)
    await context.session.commit()
    try:
        await context.storage.delete_space_files(space_id)
    except StorageError as error:
        # The files are already unreachable, and the next purge deletes them.
        logger.warning("file_deletion_deferred", space_id=space_id, error=str(error))
