"""Permanent removal of deleted content."""

from datetime import datetime, timedelta
from uuid import UUID

from otolog_server.repositories import (
    files,
    pairing_codes,
    rate_limits,
    records,
    spaces,
)
from otolog_server.schemas.records import FileRecord, record_adapter
from otolog_server.services.context import ServiceContext

RETENTION_PERIOD = timedelta(days=30)
# Bounds the time for which a purge blocks the pushes of a space.
BATCH_SIZE = 50


async def purge_deleted_records(context: ServiceContext, now: datetime) -> int:
    """Remove the files and text of old tombstones, and return their count."""
    session = context.session
    cutoff = now - RETENTION_PERIOD
    purged_count = 0
    for space_id in await records.list_spaces_with_tombstones(session, cutoff):
        while batch_count := await _purge_batch(context, space_id, cutoff):
            purged_count += batch_count

    deleted_space_ids = await spaces.list_deleted_spaces(session)
    await pairing_codes.delete_expired_codes(session, now)
    await rate_limits.delete_expired_counters(session, now)
    await session.commit()

    for space_id in deleted_space_ids:
        await context.storage.delete_space_files(space_id)
        await spaces.dequeue_deleted_space(session, space_id)
        await session.commit()
    return purged_count


async def _purge_batch(
    context: ServiceContext, space_id: UUID, cutoff: datetime
) -> int:
    session = context.session
    space = await spaces.lock_space(session, space_id)
    if space is None:
        return 0

    rows = await records.list_tombstones(session, space_id, cutoff, BATCH_SIZE)
    for row in rows:
        record = record_adapter.validate_json(row.payload)
        if isinstance(record, FileRecord):
            await context.storage.delete_record_files(space_id, row.id)
        purged_record = record.model_copy(update=record.PURGED_VALUES)
        row.payload = purged_record.model_dump_json(exclude_none=True)
        row.is_purged = True
    await files.delete_stored_files(session, space, [row.id for row in rows])
    await session.commit()
    return len(rows)
