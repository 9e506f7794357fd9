import json

import httpx
import pytest

from tests.support.builders import build_check, build_media, build_profile
from tests.support.client import get_error
from tests.support.databases import execute_sql

PRIVATE_TEXT = "PrivateText"


def test_logs_are_json_without_tokens_codes_names_or_notes(
    server_process, create_client, database_url, exit_stack
):
    client = create_client(server_process.url)
    # PostgreSQL's message for a violated constraint quotes the row.
    execute_sql(
        database_url,
        "ALTER TABLE sync_record ADD CONSTRAINT fault"
        f" CHECK (payload NOT LIKE '%{PRIVATE_TEXT} fault%')",
    )
    exit_stack.callback(
        execute_sql, database_url, "ALTER TABLE sync_record DROP CONSTRAINT fault"
    )

    client.push_records(build_profile(name=PRIVATE_TEXT))
    client.send_push(build_check(title=PRIVATE_TEXT * 10))
    client.get(f"/{PRIVATE_TEXT}")
    code = client.create_code(PRIVATE_TEXT)
    failure = client.send_push(build_check(notes=f"{PRIVATE_TEXT} fault"))

    log_text = server_process.stop_and_read_log()
    entries = [json.loads(line) for line in log_text.splitlines()]
    statuses = [
        entry["status_code"] for entry in entries if entry["event"] == "request"
    ]
    assert statuses == [200, 422, 404, 201, 500]
    assert get_error(failure) == (500, "internalError")
    assert "IntegrityError" in log_text
    for secret in (PRIVATE_TEXT, client.token, code, "Mia"):
        assert secret not in log_text


@pytest.fixture
def open_download(server_process, create_client):
    """Yield a client and the response to a download that the server is sending."""
    content = bytes(64 * 2**20)  # More than the socket buffers hold.
    client, media = create_client(server_process.url), build_media(content)
    client.store_file(media, content)
    with client.stream("GET", f"/media/{media['id']}") as response:
        yield client, response


def test_abandoned_download_logs_no_exception(server_process, open_download):
    _, response = open_download

    response.close()

    assert "unhandled_exception" not in server_process.stop_and_read_log()


def test_file_deleted_during_its_download_ends_the_response_early(
    server_process, open_download
):
    client, response = open_download

    client.delete("/space")

    with pytest.raises(httpx.RemoteProtocolError):
        response.read()
    assert "unhandled_exception" not in server_process.stop_and_read_log()
