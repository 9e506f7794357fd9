import os

import pytest

from tests.support.builders import (
    build_check,
    build_edit,
    build_file_fields,
    build_media,
    build_tombstone,
    build_voice_note,
)
from tests.support.client import get_error, read_status_code
from tests.support.files import (
    MULTIPART_CONTENT,
    list_files,
    start_partial_upload,
)
from tests.support.servers import wait_until


@pytest.mark.parametrize("build_record", [build_media, build_voice_note])
@pytest.mark.parametrize("size", [0, 1000, 11 * 2**20])
def test_download_returns_the_uploaded_bytes(client, build_record, size):
    content = os.urandom(size)
    record = build_record(content)
    client.push_records(record)

    upload = client.send_upload(record, content)
    download = client.send_download(record)

    assert upload.status_code == 204
    assert download.content == content
    assert download.headers["Content-Length"] == str(size)


def test_download_is_not_cacheable(client):
    media = build_media(b"photo")
    client.store_file(media, b"photo")

    assert client.send_download(media).headers["Cache-Control"] == "no-store"


def test_upload_is_repeatable(client):
    media = build_media(b"photo")
    client.store_file(media, b"photo")

    assert client.send_upload(media, b"photo").status_code == 204
    assert client.send_download(media).content == b"photo"


def test_upload_without_a_record_is_not_found(client):
    assert get_error(client.send_upload(build_media(), b"photo")) == (404, "notFound")


def test_upload_for_a_record_type_without_a_file_is_not_found(client):
    check = build_check()
    client.push_records(check)

    assert get_error(client.send_upload(check, b"photo")) == (404, "notFound")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("content", [b"phot0", b"phot", b"photos", b""])
def test_mismatching_upload_is_refused_and_not_stored(
    client, media_directory, content, is_chunked
):
    media = build_media(b"photo")
    client.push_records(media)

    response = client.send_upload(media, iter([content]) if is_chunked else content)

    assert get_error(response) == (422, "fileMismatch")
    assert client.send_download(media).status_code == 404
    assert list_files(media_directory, media) == []


def test_corrupt_repeated_upload_keeps_the_stored_file(client):
    media = build_media(b"photo")
    client.store_file(media, b"photo")

    response = client.send_upload(media, b"phot0")

    assert get_error(response) == (422, "fileMismatch")
    assert client.send_download(media).content == b"photo"


def test_download_is_not_found_during_the_upload(client, media_directory):
    media = build_media(MULTIPART_CONTENT)

    with start_partial_upload(client, media, media_directory):
        response = client.send_download(media)

    assert get_error(response) == (404, "notFound")


def test_interrupted_upload_leaves_no_file_and_can_be_retried(client, media_directory):
    media = build_media(MULTIPART_CONTENT)

    start_partial_upload(client, media, media_directory).close()

    wait_until(lambda: list_files(media_directory, media) == [])
    assert client.push_records(media)["missingFileIds"] == [media["id"]]
    assert client.send_upload(media, MULTIPART_CONTENT).status_code == 204


def test_stalled_upload_times_out(start_server, create_client):
    client = create_client(start_server(upload_idle_timeout_seconds=0.05))
    media = build_media(b"photo")
    client.push_records(media)

    with client.start_upload(media, b"ph") as connection:
        assert read_status_code(connection) == 408


def test_file_of_a_tombstone_stays_available_for_a_restore(client):
    media = build_media(b"photo")
    client.store_file(media, b"photo")
    client.push_records(build_tombstone(media))

    response = client.push_records(build_edit(media, "2027-01-11T00:00:00.000Z"))

    assert response["missingFileIds"] == []
    assert client.send_download(media).content == b"photo"


def test_file_is_missing_after_the_record_changes_its_sha256(client):
    media = build_media(b"first")
    client.store_file(media, b"first")

    response = client.push_records(build_edit(media, **build_file_fields(b"other")))

    assert response["missingFileIds"] == [media["id"]]
    assert client.send_download(media).status_code == 404


def test_storage_failure_is_reported_as_unavailable(client, media_directory):
    media = build_media(b"photo")
    client.push_records(media)
    # A regular file prevents the creation of the space's directory.
    (media_directory / client.get_space_id()).touch()

    assert get_error(client.send_upload(media, b"photo")) == (503, "unavailable")
