"""Single-use codes that link a token to another token's space."""

import re
import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.errors import ApiError, ErrorCode
from otolog_server.repositories import pairing_codes, spaces, tokens
from otolog_server.schemas.devices import PairingCodeResponse
from otolog_server.services.context import Caller, ServiceContext
from otolog_server.services.rate_limits import enforce_rate_limit
from otolog_server.services.spaces import commit_token_removal
from otolog_server.tables import PairingCode, SpaceToken
from otolog_server.timestamps import get_current_time

# Omits the characters that are easily misread: 0, 1, I, L, O and U.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)


def hash_code(code: str) -> bytes:
    return sha256(re.sub(r"[\s-]", "", code).upper().encode()).digest()


async def create_pairing_code(
    context: ServiceContext, token: SpaceToken, device_label: str
) -> PairingCodeResponse:
    """Create a code that replaces the token's previous one."""
    session = context.session
    if not await tokens.set_device_label(session, token.id, device_label):
        raise ApiError(ErrorCode.SPACE_CHANGED, "the token was unlinked")

    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = get_current_time() + CODE_LIFETIME
    await pairing_codes.replace_code(
        session,
        PairingCode(
            token_id=token.id, code_sha256=hash_code(code), expires_at=expires_at
        ),
    )
    await session.commit()
    return PairingCodeResponse(code=code, expires_at=expires_at)


async def redeem_pairing_code(
    context: ServiceContext, caller: Caller, code: str, device_label: str
) -> UUID:
    """Move the caller's token to the code's space, and return that space's id."""
    session = context.session
    previous_token = await tokens.lock_token(session, caller.token_sha256)
    failure_counter = await enforce_rate_limit(
        session,
        "pairing failure",
        caller.client_address,
        context.settings.max_pairing_failures_per_hour,
    )
    space_id = await _consume_code(session, code, previous_token)
    if space_id is None:
        failure_counter.event_count += 1
        await session.commit()
        raise ApiError(
            ErrorCode.INVALID_PAIRING_CODE, "code is unknown, expired or already used"
        )

    if previous_token is not None:
        await tokens.delete_token(session, previous_token.space_id, previous_token.id)
    tokens.add_token(
        session, caller.token_sha256, space_id, get_current_time(), device_label
    )
    if previous_token is None:
        await session.commit()
    else:
        await commit_token_removal(context, previous_token.space_id)
    return space_id


async def _consume_code(
    session: AsyncSession, code: str, previous_token: SpaceToken | None
) -> UUID | None:
    """Delete a valid code and return its space, with both affected spaces locked."""
    code_sha256 = hash_code(code)
    space_id = await pairing_codes.find_space_id(
        session, code_sha256, get_current_time()
    )
    if space_id is None:
        return None

    affected_space_ids = {space_id}
    if previous_token is not None:
        affected_space_ids.add(previous_token.space_id)
    # A fixed lock order prevents deadlocks between opposite redemptions.
    for affected_space_id in sorted(affected_space_ids):
        await spaces.lock_space(session, affected_space_id)

    return space_id if await pairing_codes.delete_code(session, code_sha256) else None
