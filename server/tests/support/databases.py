"""Temporary databases on the PostgreSQL server at TEST_DATABASE_URL."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

ADMIN_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1:5432")


def execute_sql(database_url, statement, parameters=None):
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else None


def get_database_name(database_url):
    return Identifier(make_url(database_url).database)


def drop_database(database_url):
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    execute_sql(ADMIN_URL, statement.format(get_database_name(database_url)))


def copy_database(source_url, target_url):
    """Replace the target with a copy of the source, which must have no connections."""
    drop_database(target_url)
    statement = SQL("CREATE DATABASE {} TEMPLATE {}").format(
        get_database_name(target_url), get_database_name(source_url)
    )
    execute_sql(ADMIN_URL, statement)


@contextmanager
def reserve_database_url():
    """Yield the URL of a database that does not exist yet, and drop it afterwards."""
    url = make_url(ADMIN_URL).set(database=f"otolog_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def count_lock_waits(database_url):
    statement = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    return execute_sql(database_url, statement)[0][0]


@contextmanager
def block_commits(database_url):
    """Suspend every push after it has written its records, before it commits."""
    with psycopg.connect(database_url) as connection:
        connection.execute("LOCK TABLE sync_commit IN SHARE MODE")
        yield


@contextmanager
def hold_space_lock(database_url, space_id):
    """Suspend every writer of the space. They resume in their order of arrival."""
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT FROM sync_space WHERE id = %s FOR UPDATE", [space_id]
        )
        yield


def terminate_connections(database_url):
    statement = """
        SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
            AND backend_type = 'client backend'
    """
    execute_sql(database_url, statement)
