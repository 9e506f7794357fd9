"""Requests whose preconditions change while they wait for the space's lock."""

import pytest

from tests.support.builders import build_check, build_media
from tests.support.client import get_error
from tests.support.databases import count_lock_waits, hold_space_lock
from tests.support.files import list_files
from tests.support.servers import wait_until


@pytest.fixture
def submit_blocked(executor, database_url):
    """Start a request, and return its future once it waits for a lock."""

    def submit(send_request, *arguments):
        expected_count = count_lock_waits(database_url) + 1
        future = executor.submit(send_request, *arguments)
        wait_until(lambda: count_lock_waits(database_url) == expected_count)
        return future

    return submit


@pytest.mark.parametrize("path", ["/space", "/space/tokens/{token_id}"])
def test_token_unlinked_while_it_waits_cannot_delete_the_space(
    client, other_client, database_url, submit_blocked, path
):
    check = build_check()
    space_id = client.push_records(check)["spaceId"]
    other_client.link_to(client)
    token_id, other_token_id = client.get_token_id(), other_client.get_token_id()

    with hold_space_lock(database_url, space_id):
        unlink = submit_blocked(client.delete, f"/space/tokens/{other_token_id}")
        deletion = submit_blocked(other_client.delete, path.format(token_id=token_id))
    deletion.result()

    assert unlink.result().status_code == 204
    assert client.pull_records() == [check]


def test_upload_fails_if_its_file_is_deleted_while_it_waits(
    client, database_url, media_directory, submit_blocked
):
    media = build_media(b"photo")
    space_id = client.push_records(media)["spaceId"]

    with hold_space_lock(database_url, space_id):
        upload = submit_blocked(client.send_upload, media, b"photo")
        # As a purge does that holds the lock, just before the record is restored.
        [path] = list_files(media_directory, media)
        path.unlink()

    assert upload.result().status_code == 404


def test_push_releases_its_connection_after_the_lock_timeout(
    start_server, create_client, database_url
):
    client = create_client(start_server(database_lock_timeout_seconds=0.05))

    with hold_space_lock(database_url, client.get_space_id()):
        response = client.send_push(build_check())

    assert get_error(response) == (503, "unavailable")
