"""A server process that is killed during a request."""

from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from tests.support.builders import build_check, build_media, build_tombstone
from tests.support.client import index_by_id
from tests.support.databases import (
    block_commits,
    count_lock_waits,
)
from tests.support.files import MULTIPART_CONTENT, list_files, start_partial_upload
from tests.support.purge import purge_after_days
from tests.support.servers import wait_until


def kill_during_upload(server_process, client, record, media_directory):
    with start_partial_upload(client, record, media_directory):
        server_process.kill()
        server_process.wait()


def test_server_killed_during_a_push_stores_none_of_it(
    server_process, create_client, database_url
):
    client = create_client(server_process.url)
    replica_client = create_client(token=client.token)
    initial_page = client.pull_page()
    checks = [build_check() for _ in range(500)]

    with ThreadPoolExecutor() as executor, block_commits(database_url):
        push = executor.submit(client.send_push, *checks)
        wait_until(lambda: count_lock_waits(database_url) == 1)
        server_process.kill()
        with pytest.raises(httpx.TransportError):
            push.result()

    # The empty push waits for the lock of the killed server's transaction.
    assert replica_client.push_records()["committedAt"] == initial_page["nextSince"]
    assert replica_client.pull_page() == initial_page
    replica_client.push_records(*checks)
    assert index_by_id(replica_client.pull_records()) == index_by_id(checks)


def test_server_killed_during_an_upload_serves_none_of_it(
    server_process, create_client, media_directory
):
    client = create_client(server_process.url)
    replica_client = create_client(token=client.token)
    media = build_media(MULTIPART_CONTENT)

    kill_during_upload(server_process, client, media, media_directory)

    assert replica_client.send_download(media).status_code == 404
    assert replica_client.push_records(media)["missingFileIds"] == [media["id"]]
    replica_client.store_file(media, MULTIPART_CONTENT)
    assert replica_client.send_download(media).content == MULTIPART_CONTENT


def test_purge_deletes_the_staging_file_of_a_killed_server(
    server_process, create_client, media_directory, settings
):
    client = create_client(server_process.url)
    media = build_media(MULTIPART_CONTENT)
    kill_during_upload(server_process, client, media, media_directory)
    create_client(token=client.token).push_records(build_tombstone(media))

    purge_after_days(settings, 31)

    assert list_files(media_directory, media) == []
