from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.tables import DeletedSpace, SyncCommit, SyncRecord, SyncSpace

INSERT_COMMIT = text("""
    WITH updated_space AS (
        UPDATE sync_space SET last_committed_at = :committed_at WHERE id = :space_id
    )
    INSERT INTO sync_commit (space_id, committed_at) VALUES (:space_id, :committed_at)
""")


async def create_space(session: AsyncSession, created_at: datetime) -> SyncSpace:
    space = SyncSpace(last_committed_at=created_at)
    session.add(space)
    await session.flush()
    await add_commit(session, space.id, created_at)
    return space


async def find_space(session: AsyncSession, space_id: UUID) -> SyncSpace | None:
    return await session.get(SyncSpace, space_id, populate_existing=True)


async def lock_space(session: AsyncSession, space_id: UUID) -> SyncSpace | None:
    """Return the current row, locked until the transaction ends."""
    return await session.get(
        SyncSpace, space_id, populate_existing=True, with_for_update=True
    )


async def add_commit(
    session: AsyncSession, space_id: UUID, committed_at: datetime
) -> None:
    connection = await session.connection()
    await connection.execute(
        INSERT_COMMIT, {"space_id": space_id, "committed_at": committed_at}
    )


async def has_commit(
    session: AsyncSession, space_id: UUID, committed_at: datetime
) -> bool:
    return await session.get(SyncCommit, (space_id, committed_at)) is not None


async def delete_space(session: AsyncSession, space_id: UUID) -> None:
    """Delete a locked space with all its rows, and queue the deletion of its files."""
    await session.exec(delete(SyncRecord).where(col(SyncRecord.space_id) == space_id))
    await session.exec(delete(SyncSpace).where(col(SyncSpace.id) == space_id))
    session.add(DeletedSpace(id=space_id))


async def list_deleted_spaces(session: AsyncSession) -> Sequence[UUID]:
    return (await session.exec(select(DeletedSpace.id))).all()


async def dequeue_deleted_space(session: AsyncSession, space_id: UUID) -> None:
    await session.exec(delete(DeletedSpace).where(col(DeletedSpace.id) == space_id))
