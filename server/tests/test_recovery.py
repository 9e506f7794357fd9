"""Crashes, outages and restores from backup."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import httpx
import pytest
from psycopg.sql import SQL

from otolog_server.settings import Settings
from tests.support.builders import build_check, build_media, build_tombstone
from tests.support.client import get_error, index_by_id
from tests.support.databases import (
    ADMIN_URL,
    block_commits,
    copy_database,
    count_lock_waits,
    drop_database,
    execute_sql,
    get_database_name,
    reserve_database_url,
    terminate_connections,
)
from tests.support.files import MULTIPART_CONTENT, list_files, start_partial_upload
from tests.support.purge import purge_after_days
from tests.support.servers import run_server_thread, wait_until


def test_server_killed_during_a_push_stores_none_of_it(
    server_process, create_client, database_url
):
    client = create_client(server_process.url)
    surviving_client = create_client(token=client.token)
    initial_page = client.pull_page()
    checks = [build_check() for _ in range(500)]

    with ThreadPoolExecutor() as executor, block_commits(database_url):
        push = executor.submit(client.send_push, *checks)
        wait_until(lambda: count_lock_waits(database_url) == 1)
        server_process.kill()
        with pytest.raises(httpx.TransportError):
            push.result()

    # The empty push waits for the lock of the killed server's transaction.
    assert surviving_client.push_records()["committedAt"] == initial_page["nextSince"]
    assert surviving_client.pull_page() == initial_page
    surviving_client.push_records(*checks)
    assert index_by_id(surviving_client.pull_records()) == index_by_id(checks)


def test_server_killed_during_an_upload_serves_none_of_it(
    server_process, create_client, media_directory, settings
):
    client = create_client(server_process.url)
    surviving_client = create_client(token=client.token)
    media = build_media(MULTIPART_CONTENT)

    with start_partial_upload(client, media, media_directory):
        server_process.kill()
        server_process.wait()

    assert surviving_client.send_download(media).status_code == 404
    assert surviving_client.push_records(media)["missingFileIds"] == [media["id"]]
    surviving_client.store_file(media, MULTIPART_CONTENT)
    assert surviving_client.send_download(media).content == MULTIPART_CONTENT
    surviving_client.push_records(build_tombstone(media))
    purge_after_days(settings, 31)
    assert list_files(media_directory, media) == []


def test_server_restored_from_a_backup_is_refilled(
    settings, unused_database_url, create_client, exit_stack
):
    settings = Settings(**settings.model_dump() | {"database_url": unused_database_url})
    backup_url = exit_stack.enter_context(reserve_database_url())
    check, media = build_check(), build_media(b"photo")
    with run_server_thread(settings) as url:
        client = create_client(url)
        space_id = client.push_records(check)["spaceId"]
    copy_database(unused_database_url, backup_url)
    with run_server_thread(settings) as url:
        client.base_url = url
        client.store_file(media, b"photo")
        cursor = {"spaceId": space_id, "checkpoint": client.pull_page()["nextSince"]}

    copy_database(backup_url, unused_database_url)

    client.base_url = exit_stack.enter_context(run_server_thread(settings))
    newer_check = build_check()
    client.push_records(newer_check)
    assert get_error(client.send_pull(**cursor)) == (409, "checkpointUnknown")
    response = client.push_records(check, media, spaceId=space_id)
    assert response["missingFileIds"] == [media["id"]]
    assert client.pull_records() == [check, newer_check, media]


@pytest.mark.parametrize(
    "damage_file",
    [Path.unlink, lambda path: path.write_bytes(b"pho")],
    ids=["missing", "truncated"],
)
def test_damaged_file_is_requested_again(client, media_directory, damage_file):
    media = build_media(b"photo")
    client.store_file(media, b"photo")
    [path] = list_files(media_directory, media)

    damage_file(path)

    assert client.send_download(media).status_code == 404
    assert client.push_records(media)["missingFileIds"] == [media["id"]]
    assert client.send_upload(media, b"photo").status_code == 204
    assert client.send_download(media).content == b"photo"


def test_empty_server_reports_a_changed_space(
    client, start_server, unused_database_url
):
    response = client.push_records(build_check())

    client.base_url = start_server(database_url=unused_database_url)

    pull = client.send_pull(
        spaceId=response["spaceId"], checkpoint=response["committedAt"]
    )
    assert get_error(pull) == (409, "spaceChanged")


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
