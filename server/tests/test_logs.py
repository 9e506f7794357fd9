import json

import pytest

from tests.support.builders import build_check, build_profile
from tests.support.client import get_error
from tests.support.databases import execute_sql

PRIVATE_TEXT = "PrivateText"


@pytest.fixture
def client(server_process, create_client):
    return create_client(server_process.url)


def test_each_request_logs_one_json_line(client, server_process):
    client.pull_page()
    client.get("/unknown")

    entries = map(json.loads, server_process.stop_and_read_log().splitlines())

    assert [
        (entry["route"], entry["status_code"])
        for entry in entries
        if entry["event"] == "request"
    ] == [("pull_records", 200), (None, 404)]


def test_log_has_no_token_code_or_user_text(client, server_process):
    client.push_records(build_profile(name=PRIVATE_TEXT))
    client.send_push(build_check(title=PRIVATE_TEXT * 10))
    client.get(f"/{PRIVATE_TEXT}")
    code = client.create_code(PRIVATE_TEXT)

    log_text = server_process.stop_and_read_log()

    for secret in (PRIVATE_TEXT, client.token, code):
        assert secret not in log_text


def test_unhandled_exception_is_logged_without_its_message(
    client, server_process, database_url, exit_stack
):
    # PostgreSQL's message for a violated constraint quotes the row.
    execute_sql(
        database_url,
        "ALTER TABLE sync_record ADD CONSTRAINT fault"
        f" CHECK (payload NOT LIKE '%{PRIVATE_TEXT}%') NOT VALID",
    )
    exit_stack.callback(
        execute_sql, database_url, "ALTER TABLE sync_record DROP CONSTRAINT fault"
    )

    record = build_check(notes=PRIVATE_TEXT)
    response = client.send_push(record)

    log_text = server_process.stop_and_read_log()
    assert get_error(response) == (500, "internalError")
    assert "IntegrityError" in log_text
    assert record["id"] not in log_text
    assert PRIVATE_TEXT not in log_text
