from typing import Annotated
from uuid import UUID

from pydantic import Field

from otolog_server.schemas.base import ApiModel, Text, Timestamp

DeviceLabel = Annotated[Text, Field(min_length=1, max_length=60, examples=["iPhone"])]


class CreatePairingCodeRequest(ApiModel):
    device_label: DeviceLabel
    """The caller's label in the list of linked tokens."""


class PairingCodeResponse(ApiModel):
    code: str = Field(examples=["7KQ2M9XD"])
    expires_at: Timestamp


class RedeemPairingCodeRequest(ApiModel):
    code: Text = Field(min_length=1, max_length=32)
    """Case, whitespace and hyphens are ignored."""
    device_label: DeviceLabel
    """The caller's label in the list of linked tokens."""


class RedeemPairingCodeResponse(ApiModel):
    space_id: UUID


class LinkedToken(ApiModel):
    id: UUID
    device_label: str | None
    """Null until the token creates or redeems a pairing code."""
    linked_at: Timestamp
    last_seen_at: Timestamp
    """Accurate to one minute."""
    is_current: bool
    """Whether this is the caller's token."""


class LinkedTokenList(ApiModel):
    tokens: list[LinkedToken]
