from uuid import UUID

from pydantic import Field

from otolog_server.schemas.base import ApiModel, Timestamp, TimestampText, UuidText
from otolog_server.schemas.records import Record

MAX_PUSH_RECORD_COUNT = 500


class SyncParameters(ApiModel):
    space_id: UUID | None = None
    """The space that the client last synchronized with."""
    checkpoint: TimestampText | None = None
    """The greatest `committedAt` or `nextSince` that the client has received."""


class PullParameters(SyncParameters):
    since: TimestampText | None = None
    """`nextSince` of the previous pull."""


class PushRequest(ApiModel):
    records: list[Record] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class PushResponse(ApiModel):
    space_id: UUID
    committed_at: Timestamp
    """This push's commit, or the space's latest commit if nothing changed."""
    missing_file_ids: list[UuidText]
    """The pushed records that are live on the server and have no stored file."""


class PullResponse(ApiModel):
    space_id: UUID
    records: list[Record]
    next_since: Timestamp
    has_more: bool
