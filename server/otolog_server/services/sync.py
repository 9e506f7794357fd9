"""Push and pull."""

import asyncio
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.repositories import files, spaces
from otolog_server.repositories import records as record_repository
from otolog_server.repositories.files import FileStatus
from otolog_server.schemas.records import FileRecord, Record
from otolog_server.schemas.sync import PullParameters, PushResponse, SyncParameters
from otolog_server.services.context import ServiceContext
from otolog_server.storage import MediaStorage
from otolog_server.tables import SyncSpace
from otolog_server.timestamps import get_current_time

PULL_PAGE_SIZE = 1000
MIN_COMMIT_INTERVAL = timedelta(milliseconds=1)
MIN_TIMESTAMP = datetime.min.replace(tzinfo=UTC)
FILE_CHECK_CONCURRENCY = 16


class PullResult(NamedTuple):
    records_json: str
    next_since: datetime
    has_more: bool


async def push_records(
    context: ServiceContext,
    space_id: UUID,
    parameters: SyncParameters,
    records: list[Record],
) -> PushResponse:
    """Apply `records` in one transaction.

    The space's lock makes the order of commit timestamps equal to the order in
    which transactions commit, so a pull's cursor never skips a slow push.
    """
    session = context.session
    space = await _validate_space(
        session, await spaces.lock_space(session, space_id), parameters
    )
    committed_at = max(
        get_current_time(), space.last_committed_at + MIN_COMMIT_INTERVAL
    )
    records = _select_latest_versions(records)
    result = await record_repository.upsert_records(
        session, space_id, records, committed_at
    )
    if result.changed_count > 0:
        await spaces.add_commit(session, space_id, committed_at)
    else:
        committed_at = space.last_committed_at

    # A record that this push inserted cannot have a file yet, and needs no lookup.
    missing_file_ids, existing_ids = [], []
    for record in records:
        if record.id not in result.inserted_ids:
            existing_ids.append(record.id)
        elif isinstance(record, FileRecord) and not record.deleted:
            missing_file_ids.append(record.id)
    file_statuses = await files.list_live_files(session, space_id, existing_ids)
    await session.commit()

    missing_file_ids += await _find_missing_file_ids(context.storage, file_statuses)
    return PushResponse(
        space_id=space_id,
        committed_at=committed_at,
        missing_file_ids=missing_file_ids,
    )


async def pull_records(
    context: ServiceContext, space_id: UUID, parameters: PullParameters
) -> PullResult:
    session = context.session
    space = await _validate_space(
        session, await spaces.find_space(session, space_id), parameters
    )
    since = (
        datetime.fromisoformat(parameters.since) if parameters.since else MIN_TIMESTAMP
    )
    page = await record_repository.read_page(session, space_id, since, PULL_PAGE_SIZE)
    await session.commit()

    # `space` was read before `page`, so an empty page proves that no record lies
    # between `since` and this `last_committed_at`.
    next_since = page.last_committed_at or space.last_committed_at
    is_page_full = page.record_count >= PULL_PAGE_SIZE
    has_more = is_page_full and next_since != space.last_committed_at
    return PullResult(page.records_json, next_since, has_more)


async def _validate_space(
    session: AsyncSession, space: SyncSpace | None, parameters: SyncParameters
) -> SyncSpace:
    """Return `space` if it is the space, with the history, that the client expects."""
    if space is None or parameters.space_id not in (None, space.id):
        raise ApiError(ErrorCode.SPACE_CHANGED, "spaceId is not the token's space")
    if parameters.checkpoint is None:
        return space

    checkpoint = datetime.fromisoformat(parameters.checkpoint)
    is_latest_commit = checkpoint == space.last_committed_at
    if is_latest_commit or await spaces.has_commit(session, space.id, checkpoint):
        return space
    raise ApiError(
        ErrorCode.CHECKPOINT_UNKNOWN,
        f"checkpoint {parameters.checkpoint} is not a commit of this space",
    )


def _select_latest_versions(records: list[Record]) -> list[Record]:
    latest_by_id: dict[str, Record] = {}
    for record in records:
        latest = latest_by_id.get(record.id)
        if latest is None or record.get_version() > latest.get_version():
            latest_by_id[record.id] = record
    return list(latest_by_id.values())


async def _find_missing_file_ids(
    storage: MediaStorage, file_statuses: list[FileStatus]
) -> list[str]:
    """Also asks `storage`, which can lack a file after a restore from backup."""
    semaphore = asyncio.Semaphore(FILE_CHECK_CONCURRENCY)

    async def is_available(status: FileStatus) -> bool:
        if status.stored_size is None:
            return False
        async with semaphore:
            return await storage.has_file(status.key, status.stored_size)

    results = await asyncio.gather(*map(is_available, file_statuses))
    return [
        str(status.key.record_id)
        for status, is_file_available in zip(file_statuses, results, strict=True)
        if not is_file_available
    ]
