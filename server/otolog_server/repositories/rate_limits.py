from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.tables import RateLimitCounter


async def lock_counter(
    session: AsyncSession,
    action: str,
    client_address: str,
    now: datetime,
    window: timedelta,
) -> RateLimitCounter:
    """Return the locked counter. A missing or expired one starts a new window."""
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            action=action,
            client_address=client_address,
            event_count=0,
            expires_at=now + window,
        )
        .on_conflict_do_update(
            index_elements=["action", "client_address"],
            set_={
                "event_count": case(
                    (is_expired, 0), else_=RateLimitCounter.event_count
                ),
                "expires_at": case(
                    (is_expired, now + window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter)
    )
    counter: RateLimitCounter = (await session.exec(statement)).scalar_one()
    return counter


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now)
    )
