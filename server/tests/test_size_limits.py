import pytest

from otolog_server.settings import Settings
from tests.support.builders import (
    build_check,
    build_edit,
    build_file_fields,
    build_media,
)
from tests.support.client import JSON_HEADERS, get_error, read_status_code
from tests.support.files import MULTIPART_CONTENT, list_files, start_partial_upload
from tests.support.servers import run_server_thread


@pytest.fixture(scope="module")
def server_url(settings):
    limits = {"max_json_body_size": 2000, "max_file_size": 10, "max_space_size": 15}
    with run_server_thread(Settings(**settings.model_dump() | limits)) as url:
        yield url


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
