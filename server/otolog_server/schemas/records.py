"""The record types that devices synchronize. Lengths count Unicode code points."""

from typing import Annotated, ClassVar, Literal, Self

from pydantic import Field, StrictBool, TypeAdapter, field_validator, model_validator

from otolog_server.schemas.base import ApiModel, Text, TimestampText, UuidText

MAX_SAFE_INTEGER = 2**53 - 1
MAX_VOICE_NOTE_DURATION_MS = 300_000

FieldValues = dict[str, str | None]
UnsignedInteger = Annotated[int, Field(strict=True, ge=0, le=MAX_SAFE_INTEGER)]
Coordinate = Annotated[float, Field(strict=True, ge=0, le=1, allow_inf_nan=False)]


class BaseRecord(ApiModel):
    # The field values that replace the user's text when a tombstone is purged.
    PURGED_VALUES: ClassVar[FieldValues] = {}

    id: UuidText
    updated_at: TimestampText
    updated_by: UuidText
    """The installation that wrote this version."""
    deleted: StrictBool
    deletion_id: UuidText | None = None
    """Shared by all tombstones that one action created."""

    def get_version(self) -> tuple[str, str]:
        """Of two records with one id, the one with the greater version wins."""
        return self.updated_at, self.updated_by


class FileRecord(BaseRecord):
    file_size: UnsignedInteger
    """In bytes."""
    file_sha256: str = Field(pattern=r"^[0-9a-f]{64}$")


class ProfileRecord(BaseRecord):
    PURGED_VALUES: ClassVar[FieldValues] = {"name": ""}

    record_type: Literal["profile"]
    name: Text = Field(max_length=40)
    """Empty only in a tombstone."""
    created_at: TimestampText

    @model_validator(mode="after")
    def validate_name(self) -> Self:
        if not self.name and not self.deleted:
            raise ValueError("name must not be empty unless deleted is true")
        return self


class CheckRecord(BaseRecord):
    PURGED_VALUES: ClassVar[FieldValues] = {"title": "", "notes": "", "details": ""}

    record_type: Literal["check"]
    profile_id: UuidText
    title: Text = Field(max_length=60)
    checked_at: TimestampText
    notes: Text = Field(max_length=2000)
    details: Text = Field(max_length=2000)


class MediaRecord(FileRecord):
    record_type: Literal["media"]
    check_id: UuidText
    side: Literal["left", "right", "other"]
    type: Literal["photo", "video"]
    width: UnsignedInteger
    height: UnsignedInteger
    duration_ms: UnsignedInteger | None = None
    captured_at: TimestampText
    source: Literal["live", "import"]
    is_mirrored: StrictBool


class AnnotationRecord(BaseRecord):
    PURGED_VALUES: ClassVar[FieldValues] = {"text": None}

    record_type: Literal["annotation"]
    media_id: UuidText
    kind: Literal["arrow", "rect", "ellipse", "label", "note"]
    points: list[Coordinate] = Field(min_length=2, max_length=4)
    """`[x, y]` or `[x1, y1, x2, y2]`, as fractions of the image size."""
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    text: Annotated[Text, Field(max_length=500)] | None = None
    order: UnsignedInteger

    @field_validator("points")
    @classmethod
    def validate_points(cls, points: list[float]) -> list[float]:
        if len(points) % 2 != 0:
            raise ValueError(f"points must have 2 or 4 values, got {len(points)}")
        return points


class VoiceNoteRecord(FileRecord):
    """Has exactly one of `mediaId` and `checkId`."""

    record_type: Literal["voiceNote"]
    media_id: UuidText | None = None
    check_id: UuidText | None = None
    duration_ms: int = Field(strict=True, ge=0, le=MAX_VOICE_NOTE_DURATION_MS)
    created_at: TimestampText

    @model_validator(mode="after")
    def validate_parent(self) -> Self:
        if (self.media_id is None) == (self.check_id is None):
            raise ValueError("exactly one of mediaId and checkId must be set")
        return self


Record = Annotated[
    ProfileRecord | CheckRecord | MediaRecord | AnnotationRecord | VoiceNoteRecord,
    Field(discriminator="record_type"),
]

record_adapter: TypeAdapter[Record] = TypeAdapter(Record)
