from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.schemas.records import FileRecord, Record, record_adapter
from otolog_server.tables import SyncRecord

# Each column is one newline-separated string, which is several times faster to bind
# than a list. JSON escapes newlines. `xmax` is 0 in a row that was inserted.
UPSERT_RECORDS = text(r"""
    WITH changed AS (
        INSERT INTO sync_record AS stored (
            space_id, committed_at, is_purged,
            id, updated_at, updated_by, deleted, file_sha256, payload
        )
        SELECT :space_id, :committed_at, false, pushed.*
        FROM unnest(
            CAST(string_to_array(:ids, E'\n') AS uuid[]),
            CAST(string_to_array(:updated_at, E'\n') AS timestamptz[]),
            CAST(string_to_array(:updated_by, E'\n') AS uuid[]),
            CAST(string_to_array(:deleted, E'\n') AS boolean[]),
            string_to_array(:file_sha256, E'\n', ''),
            string_to_array(:payloads, E'\n')
        ) AS pushed
        ON CONFLICT (space_id, id) DO UPDATE SET
            committed_at = excluded.committed_at,
            is_purged = false,
            updated_at = excluded.updated_at,
            updated_by = excluded.updated_by,
            deleted = excluded.deleted,
            file_sha256 = excluded.file_sha256,
            payload = excluded.payload
        WHERE (excluded.updated_at, excluded.updated_by)
            > (stored.updated_at, stored.updated_by)
        RETURNING id, xmax = 0 AS is_inserted
    )
    SELECT count(*), string_agg(CAST(id AS text), ' ') FILTER (WHERE is_inserted)
    FROM changed
""")

# The page extends to the end of the commit that holds its last record.
SELECT_PAGE = text("""
    SELECT '[' || coalesce(string_agg(payload, ','), '') || ']',
        count(*), max(committed_at)
    FROM (
        SELECT payload, committed_at
        FROM sync_record
        WHERE space_id = :space_id AND committed_at > :since
        ORDER BY committed_at
        FETCH FIRST (:page_size) ROWS WITH TIES
    ) AS page
""")

IS_UNPURGED_TOMBSTONE = col(SyncRecord.deleted) & ~col(SyncRecord.is_purged)


class UpsertResult(NamedTuple):
    changed_count: int
    inserted_ids: set[str]


class RecordPage(NamedTuple):
    records_json: str
    record_count: int
    last_committed_at: datetime | None


async def upsert_records(
    session: AsyncSession, space_id: UUID, records: list[Record], committed_at: datetime
) -> UpsertResult:
    """Store each record that is newer than its stored version. Ids must be unique."""
    columns = {
        "ids": [record.id for record in records],
        "updated_at": [record.updated_at for record in records],
        "updated_by": [record.updated_by for record in records],
        "deleted": [str(record.deleted) for record in records],
        "file_sha256": [
            record.file_sha256 if isinstance(record, FileRecord) else ""
            for record in records
        ],
        "payloads": [record.model_dump_json(exclude_none=True) for record in records],
    }
    parameters = {name: "\n".join(values) for name, values in columns.items()}
    connection = await session.connection()
    result = await connection.execute(
        UPSERT_RECORDS,
        {"space_id": space_id, "committed_at": committed_at, **parameters},
    )
    changed_count, inserted_ids = result.one()
    return UpsertResult(changed_count, set((inserted_ids or "").split()))


async def read_page(
    session: AsyncSession, space_id: UUID, since: datetime, page_size: int
) -> RecordPage:
    """Return whole commits after `since`, oldest first."""
    connection = await session.connection()
    result = await connection.execute(
        SELECT_PAGE, {"space_id": space_id, "since": since, "page_size": page_size}
    )
    return RecordPage(*result.one())


async def find_unpurged_record(
    session: AsyncSession, space_id: UUID, record_id: UUID
) -> Record | None:
    statement = select(SyncRecord.payload).where(
        SyncRecord.space_id == space_id,
        SyncRecord.id == record_id,
        ~col(SyncRecord.is_purged),
    )
    payload = (await session.exec(statement)).first()
    return None if payload is None else record_adapter.validate_json(payload)


async def list_spaces_with_tombstones(
    session: AsyncSession, committed_before: datetime
) -> Sequence[UUID]:
    statement = (
        select(SyncRecord.space_id)
        .where(IS_UNPURGED_TOMBSTONE, SyncRecord.committed_at < committed_before)
        .distinct()
    )
    return (await session.exec(statement)).all()


async def list_tombstones(
    session: AsyncSession, space_id: UUID, committed_before: datetime, limit: int
) -> Sequence[SyncRecord]:
    statement = (
        select(SyncRecord)
        .where(
            IS_UNPURGED_TOMBSTONE,
            SyncRecord.space_id == space_id,
            SyncRecord.committed_at < committed_before,
        )
        .limit(limit)
    )
    return (await session.exec(statement)).all()
