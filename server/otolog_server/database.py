"""Connections, database creation and migrations."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.errors import DuplicateDatabase, UniqueViolation
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL, Engine, NullPool, create_engine, func, make_url, select
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from otolog_server.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIGRATION_LOCK_KEY = 0x6F746F6C6F67
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# Releases a space's row lock if the replica that holds it stops responding.
IDLE_TRANSACTION_TIMEOUT = "60s"

SessionFactory = async_sessionmaker[AsyncSession]


def get_driver_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        get_driver_url(settings),
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": (
                "-c TimeZone=UTC "
                f"-c lock_timeout={settings.database_lock_timeout_seconds}s "
                f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT}"
            ),
        },
        hide_parameters=True,
        max_overflow=0,
        pool_pre_ping=True,
        pool_size=settings.database_pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


def create_database_if_missing(settings: DatabaseSettings) -> None:
    """Raise `psycopg.Error` if the database can be neither opened nor created."""
    url = str(settings.database_url)
    with suppress(psycopg.OperationalError):
        psycopg.connect(url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
        return

    database_name = Identifier(get_driver_url(settings).database or "")
    with (
        psycopg.connect(
            url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection,
        # Another replica may create the database first.
        suppress(DuplicateDatabase, UniqueViolation),
    ):
        connection.execute(
            SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(
                database_name
            )
        )


def create_migration_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(get_driver_url(settings), poolclass=NullPool)


def migrate_database(settings: DatabaseSettings) -> None:
    """Apply pending migrations in one transaction, one replica at a time."""
    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")
    with create_migration_engine(settings).begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
