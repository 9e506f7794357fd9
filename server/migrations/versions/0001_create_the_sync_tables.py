"""Create the sync tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_space",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("action", "client_address"),
    )
    op.create_table(
        "sync_space",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("last_committed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("total_file_size", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "space_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_sha256", sa.LargeBinary(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("device_label", sa.Text(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["space_id"], ["sync_space.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_sha256"),
    )
    op.create_index(
        op.f("ix_space_token_space_id"), "space_token", ["space_id"], unique=False
    )
    op.create_table(
        "stored_file",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["space_id"], ["sync_space.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("space_id", "record_id", "sha256"),
    )
    op.create_table(
        "sync_commit",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("committed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["space_id"], ["sync_space.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("space_id", "committed_at"),
    )
    op.create_table(
        "sync_record",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("committed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.Column("file_sha256", sa.Text(), nullable=True),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("space_id", "id"),
    )
    op.create_index(
        "ix_sync_record_commit",
        "sync_record",
        ["space_id", "committed_at"],
        unique=False,
    )
    op.create_index(
        "ix_sync_record_unpurged_tombstone",
        "sync_record",
        ["space_id", "committed_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT is_purged"),
    )
    op.create_table(
        "pairing_code",
        sa.Column("token_id", sa.Uuid(), nullable=False),
        sa.Column("code_sha256", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["token_id"], ["space_token.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_id"),
        sa.UniqueConstraint("code_sha256"),
    )


def downgrade() -> None:
    op.drop_table("pairing_code")
    op.drop_index(
        "ix_sync_record_unpurged_tombstone",
        table_name="sync_record",
        postgresql_where=sa.text("deleted AND NOT is_purged"),
    )
    op.drop_index("ix_sync_record_commit", table_name="sync_record")
    op.drop_table("sync_record")
    op.drop_table("sync_commit")
    op.drop_table("stored_file")
    op.drop_index(op.f("ix_space_token_space_id"), table_name="space_token")
    op.drop_table("space_token")
    op.drop_table("sync_space")
    op.drop_table("rate_limit_counter")
    op.drop_table("deleted_space")
