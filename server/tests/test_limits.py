"""The test client acts as a trusted proxy, and reports addresses in a header."""

from itertools import count

import pytest

from otolog_server.services.rate_limits import normalize_client_address
from otolog_server.settings import Settings
from tests.support.builders import (
    build_check,
    build_edit,
    build_file_fields,
    build_media,
)
from tests.support.client import JSON_HEADERS, get_error, read_status_code
from tests.support.databases import execute_sql
from tests.support.files import MULTIPART_CONTENT, list_files, start_partial_upload
from tests.support.servers import run_server_thread

address_indexes = count(1)


def create_address_header():
    return {"X-Forwarded-For": f"127.2.0.{next(address_indexes)}"}


@pytest.fixture(scope="module")
def server_url(settings):
    limits = {
        "max_json_body_size": 2000,
        "max_file_size": 10,
        "max_space_size": 15,
        "max_new_spaces_per_hour": 2,
        "max_pairing_failures_per_hour": 2,
    }
    with run_server_thread(Settings(**settings.model_dump() | limits)) as url:
        yield url


@pytest.fixture
def client(create_client):
    return create_client(headers=create_address_header())


@pytest.mark.parametrize("path", ["/sync/push", "/pairing-codes/redeem"])
@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_over_the_limit_is_refused(client, path, is_chunked):
    body = b" " * 2001
    content = iter([body]) if is_chunked else body

    response = client.post(path, content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "bodyTooLarge")


def test_file_over_the_limit_is_refused(client):
    media = build_media(b"x" * 11)
    client.push_records(media)

    assert get_error(client.send_upload(media, b"x" * 11)) == (413, "fileTooLarge")


def test_file_over_the_limit_is_refused_before_its_body_arrives(client):
    media = build_media(fileSize=2**40)
    client.push_records(media)

    with client.start_upload(media, b"") as connection:
        assert read_status_code(connection) == 413


def test_full_space_refuses_new_files_only(client):
    stored, extra = build_media(b"x" * 10), build_media(b"x")
    client.store_file(stored, b"x" * 10)
    client.store_file(build_media(b"x" * 5), b"x" * 5)
    client.push_records(extra)

    assert get_error(client.send_upload(extra, b"x")) == (413, "storageFull")
    assert client.send_upload(stored, b"x" * 10).status_code == 204
    assert client.send_push(build_check()).status_code == 200


def test_overlapping_uploads_cannot_exceed_the_space_limit(
    start_server, create_client, media_directory
):
    client = create_client(start_server(max_space_size=len(MULTIPART_CONTENT)))
    slow_media = build_media(MULTIPART_CONTENT)

    with start_partial_upload(client, slow_media, media_directory) as connection:
        client.store_file(build_media(b"photo"), b"photo")
        connection.sendall(MULTIPART_CONTENT[-1:])
        assert read_status_code(connection) == 413

    assert list_files(media_directory, slow_media) == []


def test_refused_upload_keeps_the_file_of_another_version(
    start_server, create_client, media_directory
):
    client = create_client(start_server(max_space_size=len(MULTIPART_CONTENT) + 5))
    media = build_media(b"first")
    edit = build_edit(media, **build_file_fields(MULTIPART_CONTENT))
    client.store_file(media, b"first")

    with start_partial_upload(client, edit, media_directory) as connection:
        client.store_file(build_media(b"photo"), b"photo")
        client.push_records(build_edit(media, "2027-01-11T00:00:00.000Z"))
        connection.sendall(MULTIPART_CONTENT[-1:])
        assert read_status_code(connection) == 413

    assert client.send_download(media).content == b"first"


def test_stalled_json_body_times_out(start_server, create_client):
    client = create_client(start_server(upload_idle_timeout_seconds=0.05))

    with client.start_request("POST", "/sync/push", 100, b"{") as connection:
        assert read_status_code(connection) == 408


def test_new_spaces_are_limited_per_address(create_client, client):
    headers = create_address_header()
    first, second, third = (create_client(headers=headers) for _ in range(3))
    first.pull_page()
    second.pull_page()

    response = third.send_pull()

    assert get_error(response) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600
    assert first.send_pull().status_code == 200
    assert client.send_pull().status_code == 200


def test_rate_limit_resets_after_its_window(create_client, database_url):
    headers = create_address_header()
    for _ in range(2):
        create_client(headers=headers).pull_page()
    execute_sql(database_url, "UPDATE rate_limit_counter SET expires_at = '2020-01-01'")

    assert create_client(headers=headers).send_pull().status_code == 200


def test_wrong_codes_block_further_redemptions_from_the_address(create_client, client):
    code = client.create_code()
    headers = create_address_header()
    for _ in range(2):
        create_client(headers=headers).send_redeem("WRONG234")

    response = create_client(headers=headers).send_redeem(code)

    assert get_error(response) == (429, "rateLimited")


def test_successful_redemptions_are_not_limited(create_client, client):
    headers = create_address_header()

    for _ in range(3):
        create_client(headers=headers).link_to(client)

    assert len(client.list_tokens()) == 4


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("::ffff:127.0.0.1", "127.0.0.1"),
        ("not an address", "unknown"),
    ],
)
def test_client_address_is_normalized(address, expected):
    assert normalize_client_address(address) == expected
