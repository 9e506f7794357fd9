from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.storage import FileKey
from otolog_server.tables import StoredFile, SyncSpace

# LIMIT keeps each subquery a primary key lookup. As a join, the planner scans the
# whole space while its statistics lag behind a first sync.
SELECT_LIVE_FILES = text("""
    SELECT pushed.id, record.file_sha256, stored.size
    FROM unnest(CAST(:record_ids AS uuid[])) AS pushed (id)
    CROSS JOIN LATERAL (
        SELECT file_sha256, deleted FROM sync_record
        WHERE space_id = :space_id AND id = pushed.id
        LIMIT 1
    ) AS record
    LEFT JOIN LATERAL (
        SELECT size FROM stored_file
        WHERE space_id = :space_id AND record_id = pushed.id
            AND sha256 = record.file_sha256
        LIMIT 1
    ) AS stored ON true
    WHERE record.file_sha256 IS NOT NULL AND NOT record.deleted
""")


class FileStatus(NamedTuple):
    key: FileKey
    stored_size: int | None


async def list_live_files(
    session: AsyncSession, space_id: UUID, record_ids: list[str]
) -> list[FileStatus]:
    """Return the file status of each of `record_ids` that is not a tombstone."""
    if not record_ids:
        return []
    connection = await session.connection()
    result = await connection.execute(
        SELECT_LIVE_FILES, {"space_id": space_id, "record_ids": record_ids}
    )
    return [
        FileStatus(FileKey(space_id, record_id, sha256), stored_size)
        for record_id, sha256, stored_size in result.all()
    ]


async def find_stored_file(session: AsyncSession, key: FileKey) -> StoredFile | None:
    return await session.get(StoredFile, key._asdict(), populate_existing=True)


def add_stored_file(
    session: AsyncSession, locked_space: SyncSpace, key: FileKey, size: int
) -> None:
    session.add(StoredFile(**key._asdict(), size=size))
    locked_space.total_file_size += size


async def delete_stored_files(
    session: AsyncSession, locked_space: SyncSpace, record_ids: Sequence[UUID]
) -> None:
    result = await session.exec(
        delete(StoredFile)
        .where(
            col(StoredFile.space_id) == locked_space.id,
            col(StoredFile.record_id).in_(record_ids),
        )
        .returning(col(StoredFile.size))
    )
    locked_space.total_file_size -= sum(result.scalars())
