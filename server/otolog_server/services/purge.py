"""Permanent removal of deleted content."""

from datetime import datetime, timedelta
from uuid import UUID

from otolog_server.database import open_database
from otolog_server.repositories import (
    files,
    pairing_codes,
    rate_limits,
    records,
    spaces,
)
from otolog_server.schemas.records import record_adapter
from otolog_server.services.context import ServiceContext
from otolog_server.settings import Settings
from otolog_server.storage import create_media_storage

RETENTION_PERIOD = timedelta(days=30)
# Bounds the time for which a purge blocks the pushes of a space.
BATCH_SIZE = 50


async def run_purge(settings: Settings, now: datetime) -> int:
    """Remove the files and text of old tombstones, and return their count."""
    storage = create_media_storage(settings)
    async with open_database(settings) as session_factory, session_factory() as session:
        context = ServiceContext(session, storage, settings)
        purged_count = await _purge_tombstones(context, now - RETENTION_PERIOD)
        await _purge_deleted_spaces(context)
        await pairing_codes.delete_expired_codes(session, now)
        await rate_limits.delete_expired_counters(session, now)
        await session.commit()
    return purged_count


async def _purge_tombstones(context: ServiceContext, cutoff: datetime) -> int:
    purged_count = 0
    for space_id in await records.list_spaces_with_tombstones(context.session, cutoff):
        while batch_count := await _purge_batch(context, space_id, cutoff):
            purged_count += batch_count
    return purged_count


async def _purge_deleted_spaces(context: ServiceContext) -> None:
    session = context.session
    space_ids = await spaces.list_deleted_spaces(session)
    await session.commit()
    for space_id in space_ids:
        await context.storage.delete_space_files(space_id)
        await spaces.dequeue_deleted_space(session, space_id)
        await session.commit()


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
        purged_record = record.model_copy(update=record.PURGED_VALUES)
        row.payload = purged_record.model_dump_json(exclude_none=True)
        row.is_purged = True
        # Restarts the idle transaction timeout, and raises if the lock was lost.
        await session.flush()
        # For every record type, since an earlier version may have had a file.
        await context.storage.delete_record_files(space_id, row.id)
    await files.delete_stored_files(session, space, [row.id for row in rows])
    await session.commit()
    return len(rows)
