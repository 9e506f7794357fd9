from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.tables import SpaceToken


async def find_token(session: AsyncSession, token_sha256: bytes) -> SpaceToken | None:
    statement = select(SpaceToken).where(SpaceToken.token_sha256 == token_sha256)
    return (await session.exec(statement)).first()


async def lock_token(session: AsyncSession, token_sha256: bytes) -> SpaceToken | None:
    """Like `find_token`, with an advisory lock that also covers a missing row."""
    lock_key = int.from_bytes(token_sha256[:8], signed=True)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    return await find_token(session, token_sha256)


def add_token(
    session: AsyncSession,
    token_sha256: bytes,
    space_id: UUID,
    linked_at: datetime,
    device_label: str | None = None,
) -> SpaceToken:
    token = SpaceToken(
        token_sha256=token_sha256,
        space_id=space_id,
        device_label=device_label,
        linked_at=linked_at,
        last_seen_at=linked_at,
    )
    session.add(token)
    return token


async def list_tokens(session: AsyncSession, space_id: UUID) -> Sequence[SpaceToken]:
    statement = (
        select(SpaceToken)
        .where(SpaceToken.space_id == space_id)
        .order_by(col(SpaceToken.linked_at))
    )
    return (await session.exec(statement)).all()


async def set_last_seen_at(
    session: AsyncSession, token_id: UUID, last_seen_at: datetime
) -> None:
    await session.exec(
        update(SpaceToken)
        .where(col(SpaceToken.id) == token_id)
        .values(last_seen_at=last_seen_at)
    )


async def set_device_label(
    session: AsyncSession, token_id: UUID, device_label: str
) -> bool:
    """Return whether the token exists."""
    result = await session.exec(
        update(SpaceToken)
        .where(col(SpaceToken.id) == token_id)
        .values(device_label=device_label)
    )
    return result.rowcount > 0


async def delete_token(session: AsyncSession, space_id: UUID, token_id: UUID) -> bool:
    """Return whether the space had this token."""
    result = await session.exec(
        delete(SpaceToken).where(
            col(SpaceToken.space_id) == space_id, col(SpaceToken.id) == token_id
        )
    )
    return result.rowcount > 0
