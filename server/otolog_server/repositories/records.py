from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.schemas.records import Record, record_adapter, record_list_adapter
from otolog_server.tables import SyncRecord

# One JSON parameter is several times faster to bind than a parameter per value.
UPSERT_RECORDS = text("""
    INSERT INTO sync_record AS stored (
        space_id, id, updated_at, updated_by, committed_at,
        deleted, is_purged, file_sha256, payload
    )
    SELECT :space_id, pushed.id, pushed."updatedAt", pushed."updatedBy", :committed_at,
        pushed.deleted, false, pushed."fileSha256", payload
    FROM json_array_elements(CAST(:records_json AS json)) AS payload,
        json_to_record(payload) AS pushed (
            id uuid, "updatedAt" timestamptz, "updatedBy" uuid,
            deleted boolean, "fileSha256" text
        )
    ON CONFLICT (space_id, id) DO UPDATE SET
        updated_at = excluded.updated_at,
        updated_by = excluded.updated_by,
        committed_at = excluded.committed_at,
        deleted = excluded.deleted,
        is_purged = false,
        file_sha256 = excluded.file_sha256,
        payload = excluded.payload
    WHERE (excluded.updated_at, excluded.updated_by)
        > (stored.updated_at, stored.updated_by)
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


class RecordPage(NamedTuple):
    records_json: str
    record_count: int
    last_committed_at: datetime | None


async def upsert_records(
    session: AsyncSession, space_id: UUID, records: list[Record], committed_at: datetime
) -> int:
    """Store each record that is newer than its stored version; return their count.

    The ids in `records` must be unique.
    """
    records_json = record_list_adapter.dump_json(records, exclude_none=True).decode()
    connection = await session.connection()
    result = await connection.execute(
        UPSERT_RECORDS,
        {
            "space_id": space_id,
            "committed_at": committed_at,
            "records_json": records_json,
        },
    )
    return result.rowcount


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
