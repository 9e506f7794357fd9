"""Upload and download. No database connection is held while bytes are transferred."""

from collections.abc import AsyncIterator
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.repositories import files, records, spaces
from otolog_server.schemas.records import FileRecord
from otolog_server.services.context import ServiceContext
from otolog_server.settings import Settings
from otolog_server.storage import FileKey
from otolog_server.tables import SyncSpace


class Download(NamedTuple):
    size: int
    chunks: AsyncIterator[memoryview]


async def upload_file(
    context: ServiceContext,
    space_id: UUID,
    record_id: UUID,
    chunks: AsyncIterator[bytes],
    content_length: int | None,
) -> None:
    session, storage = context.session, context.storage
    space = await spaces.find_space(session, space_id)
    record = await records.find_unpurged_record(session, space_id, record_id)
    if space is None or not isinstance(record, FileRecord):
        raise _create_missing_record_error(record_id)

    key = FileKey(space_id, record_id, record.file_sha256)
    is_registered = await files.find_stored_file(session, key) is not None
    await session.commit()

    _validate_sizes(context.settings, record, content_length)
    if not is_registered:
        _validate_quota(context.settings, space, record.file_size)

    verified_chunks = _verify_chunks(chunks, record)
    if is_registered and await storage.has_file(key, record.file_size):
        # A repeated upload is verified, but never replaces the durable file.
        async for _ in verified_chunks:
            pass
        return

    await storage.write_file(key, record.file_size, verified_chunks)
    await _register_file(context, key, record.file_size)


async def open_download(
    context: ServiceContext, space_id: UUID, record_id: UUID
) -> Download:
    session, storage = context.session, context.storage
    record = await records.find_unpurged_record(session, space_id, record_id)
    if not isinstance(record, FileRecord):
        raise _create_missing_record_error(record_id)

    key = FileKey(space_id, record_id, record.file_sha256)
    stored_file = await files.find_stored_file(session, key)
    await session.commit()

    if stored_file is None or not await storage.has_file(key, stored_file.size):
        raise ApiError(ErrorCode.NOT_FOUND, f"record {record_id} has no stored file")
    return Download(stored_file.size, storage.read_file(key, stored_file.size))


async def _register_file(context: ServiceContext, key: FileKey, size: int) -> None:
    """Make a written file available, repeating the checks under the space's lock."""
    session, storage = context.session, context.storage
    space = await spaces.lock_space(session, key.space_id)
    record = await records.find_unpurged_record(session, key.space_id, key.record_id)
    try:
        # A purge can delete the written file before a push restores its record.
        if space is None or record is None or not await storage.has_file(key, size):
            raise _create_missing_record_error(key.record_id)
        if await files.find_stored_file(session, key) is None:
            _validate_quota(context.settings, space, size)
            files.add_stored_file(session, space, key, size)
    except ApiError:
        await storage.delete_file(key)
        raise
    await session.commit()


async def _verify_chunks(
    chunks: AsyncIterator[bytes], record: FileRecord
) -> AsyncIterator[bytes]:
    """Yield `chunks`, and raise instead of ending if they differ from `record`."""
    digest = sha256()
    received_size = 0
    async for chunk in chunks:
        received_size += len(chunk)
        if received_size > record.file_size:
            break
        digest.update(chunk)
        yield chunk

    if received_size != record.file_size:
        raise _create_size_mismatch_error(record)
    if digest.hexdigest() != record.file_sha256:
        raise ApiError(
            ErrorCode.FILE_MISMATCH, "the body's SHA-256 differs from fileSha256"
        )


def _validate_sizes(
    settings: Settings, record: FileRecord, content_length: int | None
) -> None:
    if max(record.file_size, content_length or 0) > settings.max_file_size:
        raise ApiError(
            ErrorCode.FILE_TOO_LARGE,
            f"the file exceeds the limit of {settings.max_file_size} bytes",
        )
    if content_length not in (None, record.file_size):
        raise _create_size_mismatch_error(record)


def _validate_quota(settings: Settings, space: SyncSpace, file_size: int) -> None:
    if space.total_file_size + file_size > settings.max_space_size:
        raise ApiError(
            ErrorCode.STORAGE_FULL,
            f"the space would exceed its limit of {settings.max_space_size} bytes",
        )


def _create_size_mismatch_error(record: FileRecord) -> ApiError:
    return ApiError(
        ErrorCode.FILE_MISMATCH,
        f"the body's size differs from fileSize ({record.file_size} bytes)",
    )


def _create_missing_record_error(record_id: UUID) -> ApiError:
    return ApiError(
        ErrorCode.NOT_FOUND, f"this space has no media or voiceNote record {record_id}"
    )
