from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.settings import Settings
from otolog_server.storage import MediaStorage


@dataclass(frozen=True)
class ServiceContext:
    """The resources of one request or command."""

    session: AsyncSession
    storage: MediaStorage
    settings: Settings


@dataclass(frozen=True)
class Caller:
    token_sha256: bytes
    client_address: str
