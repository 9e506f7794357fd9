from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.tables import PairingCode, SpaceToken


async def replace_code(session: AsyncSession, code: PairingCode) -> None:
    await session.merge(code)


async def find_space_id(
    session: AsyncSession, code_sha256: bytes, now: datetime
) -> UUID | None:
    """Return the space of an unexpired code."""
    statement = (
        select(SpaceToken.space_id)
        .join(PairingCode)
        .where(PairingCode.code_sha256 == code_sha256, PairingCode.expires_at > now)
    )
    return (await session.exec(statement)).first()


async def delete_code(session: AsyncSession, code_sha256: bytes) -> bool:
    """Return whether the code existed."""
    result = await session.exec(
        delete(PairingCode).where(col(PairingCode.code_sha256) == code_sha256)
    )
    return result.rowcount > 0


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(PairingCode).where(col(PairingCode.expires_at) <= now))
