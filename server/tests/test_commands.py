import json

import pytest
from alembic import command
from alembic.config import Config
from pydantic import ValidationError

from otolog_server.application import generate_openapi
from otolog_server.cli import OPENAPI_PATH
from otolog_server.database import (
    SERVER_DIRECTORY,
    create_database_if_missing,
    migrate_database,
)
from otolog_server.settings import DatabaseSettings, Settings
from tests.support.databases import execute_sql
from tests.support.servers import find_free_port, run_command


def test_serve_exits_with_one_line_if_postgresql_is_unreachable(environment):
    url = f"postgresql://otolog:db-password@127.0.0.1:{find_free_port()}/otolog"

    result = run_command("serve", environment | {"DATABASE_URL": url})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("Cannot use PostgreSQL at DATABASE_URL")
    assert "db-password" not in line


def test_serve_names_the_missing_settings():
    result = run_command("serve", {})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
    assert "MEDIA_STORAGE_URL" in line


def test_relative_media_directory_is_refused(database_url):
    with pytest.raises(ValidationError, match="file:///absolute/path"):
        Settings(database_url=database_url, media_storage_url="file://data/media")


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == generate_openapi()


def test_migrations_match_the_models_and_are_reversible(
    unused_database_url, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", unused_database_url)
    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")
    create_database_if_missing(DatabaseSettings())
    migrate_database(DatabaseSettings())

    command.check(config)
    command.downgrade(config, "base")

    statement = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    assert execute_sql(unused_database_url, statement) == [("alembic_version",)]
