from psycopg.sql import SQL

from tests.support.builders import build_check
from tests.support.client import get_error
from tests.support.databases import (
    ADMIN_URL,
    drop_database,
    execute_sql,
    get_database_name,
    terminate_connections,
)


def test_health_follows_the_database(start_server, create_client, unused_database_url):
    client = create_client(start_server(database_url=unused_database_url))
    del client.headers["Authorization"]
    assert client.get("/health").json() == {"status": "ok"}

    drop_database(unused_database_url)

    assert get_error(client.get("/health")) == (503, "unavailable")


def test_server_reconnects_after_its_connections_are_terminated(client, database_url):
    client.pull_page()

    terminate_connections(database_url)

    assert client.send_pull().status_code == 200


def test_read_only_database_is_reported_as_unavailable(
    start_server, create_client, unused_database_url
):
    client = create_client(start_server(database_url=unused_database_url))
    statement = SQL("ALTER DATABASE {} SET default_transaction_read_only = on")
    execute_sql(ADMIN_URL, statement.format(get_database_name(unused_database_url)))

    assert get_error(client.send_push(build_check())) == (503, "unavailable")
