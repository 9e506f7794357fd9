"""Database tables. Every change here needs a migration."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, Text, text
from sqlmodel import Field, SQLModel


class SyncSpace(SQLModel, table=True):
    """The records and files that linked tokens share. Writers lock this row."""

    __tablename__ = "sync_space"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    last_committed_at: datetime
    total_file_size: int = Field(default=0, sa_type=BigInteger)


class SyncCommit(SQLModel, table=True):
    """The creation of a space, or a push that changed it."""

    __tablename__ = "sync_commit"

    space_id: UUID = Field(
        primary_key=True, foreign_key="sync_space.id", ondelete="CASCADE"
    )
    committed_at: datetime = Field(primary_key=True)


class SyncRecord(SQLModel, table=True):
    """The winning version of a record. `payload` is its validated API JSON."""

    __tablename__ = "sync_record"
    __table_args__ = (
        Index("ix_sync_record_commit", "space_id", "committed_at"),
        Index(
            "ix_sync_record_unpurged_tombstone",
            "space_id",
            "committed_at",
            postgresql_where=text("deleted AND NOT is_purged"),
        ),
    )

    # No foreign key: its check per row is a quarter of an upsert's cost, and every
    # writer holds the lock on the space's row.
    space_id: UUID = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    updated_at: datetime
    updated_by: UUID
    committed_at: datetime
    deleted: bool
    is_purged: bool
    file_sha256: str | None = Field(sa_type=Text)
    payload: str = Field(sa_type=Text)


class StoredFile(SQLModel, table=True):
    """A file that is complete, verified and durable in media storage."""

    __tablename__ = "stored_file"

    space_id: UUID = Field(
        primary_key=True, foreign_key="sync_space.id", ondelete="CASCADE"
    )
    record_id: UUID = Field(primary_key=True)
    sha256: str = Field(primary_key=True, sa_type=Text)
    size: int = Field(sa_type=BigInteger)


class SpaceToken(SQLModel, table=True):
    __tablename__ = "space_token"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    token_sha256: bytes = Field(unique=True)
    space_id: UUID = Field(foreign_key="sync_space.id", ondelete="CASCADE", index=True)
    device_label: str | None = Field(default=None, sa_type=Text)
    linked_at: datetime
    last_seen_at: datetime


class PairingCode(SQLModel, table=True):
    """A token's current pairing code. Unlinking the token revokes it."""

    __tablename__ = "pairing_code"

    token_id: UUID = Field(
        primary_key=True, foreign_key="space_token.id", ondelete="CASCADE"
    )
    code_sha256: bytes = Field(unique=True)
    expires_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    action: str = Field(primary_key=True, sa_type=Text)
    client_address: str = Field(primary_key=True, sa_type=Text)
    event_count: int
    expires_at: datetime


class DeletedSpace(SQLModel, table=True):
    """A deleted space whose files the next purge deletes again, in case of a crash."""

    __tablename__ = "deleted_space"

    id: UUID = Field(primary_key=True)
