"""The `otolog-server` command."""

import asyncio
import gc
import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import structlog
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from otolog_server.application import create_app, generate_openapi
from otolog_server.database import (
    SERVER_DIRECTORY,
    create_database_if_missing,
    migrate_database,
)
from otolog_server.logs import configure_logging
from otolog_server.services import purge
from otolog_server.settings import Settings
from otolog_server.storage import StorageError, create_media_storage
from otolog_server.timestamps import get_current_time

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
GC_ALLOCATION_THRESHOLD = 20_000
SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the idle timeout of common proxies, which then close first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75

app = typer.Typer(
    help="The Otolog sync server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
logger = structlog.get_logger()


@app.command()
def serve() -> None:
    """Create the database if it is missing, migrate it, and serve the API."""
    configure_logging()
    settings = _load_settings()
    with _exit_if_unavailable():
        create_database_if_missing(settings)
        migrate_database(settings)
        storage = create_media_storage(settings)
    api = create_app(settings, storage)
    # A push allocates thousands of short-lived objects. With the defaults, the
    # garbage collector would rescan every imported module during most pushes.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        api,
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        access_log=False,
        log_config=None,
        server_header=False,
        ws="none",
    )


@app.command()
def export_openapi() -> None:
    """Write openapi.json. Needs no database."""
    OPENAPI_PATH.write_text(json.dumps(generate_openapi(), indent=2) + "\n")


@app.command()
def purge_deleted_records() -> None:
    """Remove the files and text of records deleted more than 30 days ago."""
    configure_logging()
    settings = _load_settings()
    with _exit_if_unavailable():
        purged_count = asyncio.run(purge.run_purge(settings, get_current_time()))
    logger.info("purge_completed", purged_count=purged_count)


def _load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = "; ".join(
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        )
        sys.exit(f"Invalid environment variables: {problems}")


@contextmanager
def _exit_if_unavailable() -> Iterator[None]:
    try:
        yield
    except (psycopg.Error, OperationalError) as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {reason}")
    except StorageError as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use media storage at MEDIA_STORAGE_URL: {reason}")
