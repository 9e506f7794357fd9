"""Hourly limits per client address, shared by all replicas."""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from math import ceil

from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.repositories import rate_limits
from otolog_server.tables import RateLimitCounter
from otolog_server.timestamps import get_current_time

WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_client_address(client_address: str) -> str:
    """Map an IPv6 address to its /64 network, which one subscriber controls."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return "unknown"
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), False))


async def enforce_rate_limit(
    session: AsyncSession, action: str, client_address: str, limit: int
) -> RateLimitCounter:
    """Return the locked counter for the caller to increment, or raise at `limit`."""
    now = get_current_time()
    counter = await rate_limits.lock_counter(
        session, action, normalize_client_address(client_address), now, WINDOW
    )
    if counter.event_count >= limit:
        retry_after_seconds = ceil((counter.expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{action} is limited to {limit} per hour per client address",
            headers={"Retry-After": str(retry_after_seconds)},
        )
    return counter
