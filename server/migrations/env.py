"""Runs on the connection of `migrate_database`, or on DATABASE_URL under `alembic`."""

from alembic import context
from sqlalchemy import Connection

from otolog_server.database import create_migration_engine
from otolog_server.settings import DatabaseSettings
from otolog_server.tables import SyncSpace


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SyncSpace.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_migration_engine(DatabaseSettings()).begin() as new_connection:
        run_migrations(new_connection)
