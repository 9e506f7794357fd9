"""Media files in a directory or an S3-compatible bucket."""

import asyncio
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from typing import NamedTuple
from urllib.parse import unquote
from uuid import UUID

from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store

from otolog_server.settings import Settings

UPLOAD_PART_SIZE = 5 * 2**20  # The minimum that S3 accepts.
UPLOAD_PART_CONCURRENCY = 2
DOWNLOAD_CHUNK_SIZE = 2**20
# Less than the client's request timeout, so that it receives the 503.
S3_RETRY_TIMEOUT = timedelta(seconds=10)
S3_READ_TIMEOUT = timedelta(seconds=60)
# A download lasts as long as the phone takes to receive it; the default is 30 s.
S3_REQUEST_TIMEOUT = timedelta(hours=6)


class StorageError(Exception):
    """Media storage is unreachable, or refused an operation."""


class FileKey(NamedTuple):
    space_id: UUID
    record_id: UUID
    sha256: str

    @property
    def path(self) -> str:
        return f"{self.space_id}/{self.record_id}/{self.sha256}"


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        raise StorageError(str(error)) from error


class MediaStorage:
    def __init__(self, store: LocalStore | S3Store) -> None:
        self._store = store

    async def write_file(
        self, key: FileKey, size: int, chunks: AsyncIterator[bytes]
    ) -> None:
        """Store a file durably. If `chunks` raises, nothing is stored."""
        with translate_storage_errors():
            await self._store.put_async(
                key.path,
                chunks,
                use_multipart=size > UPLOAD_PART_SIZE,
                chunk_size=UPLOAD_PART_SIZE,
                max_concurrency=UPLOAD_PART_CONCURRENCY,
            )

    async def has_file(self, key: FileKey, size: int) -> bool:
        """A file of another size, such as an interrupted copy, counts as missing."""
        with translate_storage_errors(), suppress(FileNotFoundError):
            return (await self._store.head_async(key.path))["size"] == size
        return False

    async def read_file(self, key: FileKey, size: int) -> AsyncIterator[memoryview]:
        with translate_storage_errors():
            result = await self._store.get_async(key.path)
            async for chunk in result.stream(DOWNLOAD_CHUNK_SIZE):
                yield memoryview(chunk)

    async def delete_file(self, key: FileKey) -> None:
        with translate_storage_errors(), suppress(FileNotFoundError):
            await self._store.delete_async(key.path)

    async def delete_record_files(self, space_id: UUID, record_id: UUID) -> None:
        with translate_storage_errors():
            await self._delete_prefix(f"{space_id}/{record_id}")

    async def delete_space_files(self, space_id: UUID) -> None:
        with translate_storage_errors():
            await self._delete_prefix(str(space_id))

    async def _delete_prefix(self, prefix: str) -> None:
        async for objects in self._store.list(prefix, chunk_size=1000):
            await self._store.delete_async([item["path"] for item in objects])


class DirectoryMediaStorage(MediaStorage):
    """Adds what `LocalStore` lacks: fsync, and deletion of its staging files."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        super().__init__(LocalStore(directory))
        self._directory = directory

    async def write_file(
        self, key: FileKey, size: int, chunks: AsyncIterator[bytes]
    ) -> None:
        await super().write_file(key, size, chunks)
        with translate_storage_errors():
            await asyncio.to_thread(self._fsync_with_parents, Path(key.path))

    async def read_file(self, key: FileKey, size: int) -> AsyncIterator[memoryview]:
        """Several times faster than `LocalStore`'s stream, which has small reads."""
        with translate_storage_errors():
            for start in range(0, size, DOWNLOAD_CHUNK_SIZE):
                end = min(start + DOWNLOAD_CHUNK_SIZE, size)
                yield memoryview(
                    await self._store.get_range_async(key.path, start=start, end=end)
                )

    def _fsync_with_parents(self, relative_path: Path) -> None:
        for path in (relative_path, *relative_path.parents):
            descriptor = os.open(self._directory / path, os.O_RDONLY)
            try:
                os.fsync(descriptor)
            finally:
                os.close(descriptor)

    async def _delete_prefix(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / prefix)


def create_media_storage(settings: Settings) -> MediaStorage:
    """S3 credentials and the endpoint come from the `AWS_*` environment variables."""
    url = settings.media_storage_url
    with translate_storage_errors():
        if url.scheme == "file":
            return DirectoryMediaStorage(Path(unquote(url.path or "")))
        return MediaStorage(
            S3Store.from_url(
                str(url),
                client_options={
                    "allow_http": settings.aws_allow_http,
                    "read_timeout": S3_READ_TIMEOUT,
                    "timeout": S3_REQUEST_TIMEOUT,
                },
                retry_config={"retry_timeout": S3_RETRY_TIMEOUT},
            )
        )
