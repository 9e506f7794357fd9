"""A database or media storage that has lost data."""

from pathlib import Path

import pytest

from otolog_server.settings import Settings
from tests.support.builders import build_check, build_media
from tests.support.client import get_error
from tests.support.databases import (
    copy_database,
    reserve_database_url,
)
from tests.support.files import list_files
from tests.support.servers import run_server_thread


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
