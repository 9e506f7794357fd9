import json
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import OperationalError

from otolog_server.services.purge import BATCH_SIZE
from otolog_server.storage import MediaStorage
from tests.support.builders import (
    build_annotation,
    build_check,
    build_edit,
    build_media,
    build_profile,
    build_tombstone,
    build_voice_note,
)
from tests.support.databases import execute_sql, terminate_connections
from tests.support.files import list_files
from tests.support.purge import purge_after_days
from tests.support.servers import run_command

RESTORE_TIME = "2027-03-01T00:00:00.000Z"


def store_deleted_file(client, build_record=build_media):
    record = build_record(b"content")
    client.store_file(record, b"content")
    client.push_records(build_tombstone(record))
    return record


def test_purge_blanks_text_and_keeps_the_tombstones(client, settings):
    profile, check, annotation = (
        build_tombstone(build())
        for build in (build_profile, build_check, build_annotation)
    )
    for tombstone in (profile, check, annotation):
        client.push_records(tombstone)

    purge_after_days(settings, 31)

    del annotation["text"]
    assert client.pull_records() == [
        profile | {"name": ""},
        check | {"title": "", "notes": "", "details": ""},
        annotation,
    ]


@pytest.mark.parametrize("build_record", [build_media, build_voice_note])
def test_purge_deletes_the_file(client, settings, media_directory, build_record):
    record = store_deleted_file(client, build_record)

    purge_after_days(settings, 31)

    assert list_files(media_directory, record) == []
    assert client.send_download(record).status_code == 404
    assert client.send_upload(record, b"content").status_code == 404


def test_retention_starts_when_the_tombstone_arrives(client, settings):
    tombstone = build_tombstone(build_profile(), "2020-01-01T00:00:00.000Z")
    client.push_records(tombstone)

    purge_after_days(settings, 29)

    assert client.pull_records() == [tombstone]


def test_purge_keeps_live_and_restored_records(client, settings):
    profile = build_profile()
    client.push_records(profile)
    restored_media = build_edit(store_deleted_file(client), RESTORE_TIME)
    client.push_records(restored_media)

    purge_after_days(settings, 31)

    assert client.pull_records() == [profile, restored_media]
    assert client.send_download(restored_media).content == b"content"


def test_item_restored_after_the_purge_is_uploaded_again(client, settings):
    media = store_deleted_file(client)
    purge_after_days(settings, 31)

    response = client.push_records(build_edit(media, RESTORE_TIME))

    assert response["missingFileIds"] == [media["id"]]
    assert client.send_upload(media, b"content").status_code == 204
    assert client.send_download(media).content == b"content"


def test_stale_push_after_the_purge_restores_no_text(client, settings):
    profile = build_profile()
    tombstone = build_tombstone(profile)
    client.push_records(tombstone)
    purge_after_days(settings, 90)

    client.push_records(profile)
    client.push_records(tombstone)

    assert client.pull_records() == [tombstone | {"name": ""}]


def test_purge_deletes_the_file_of_a_record_that_changed_its_type(
    client, settings, media_directory
):
    media = build_media(b"photo")
    client.store_file(media, b"photo")
    client.push_records(build_tombstone(build_check(id=media["id"])))

    purge_after_days(settings, 31)

    assert list_files(media_directory, media) == []


def test_purge_stops_deleting_files_once_it_loses_the_lock(
    client, settings, database_url, monkeypatch
):
    purge_after_days(settings, 31)
    for _ in range(2):
        store_deleted_file(client)
    delete_files = AsyncMock(side_effect=lambda *_: terminate_connections(database_url))
    monkeypatch.setattr(MediaStorage, "delete_record_files", delete_files)

    with pytest.raises(OperationalError):
        purge_after_days(settings, 31)

    assert delete_files.await_count == 1


def test_purge_releases_the_space_quota(start_server, create_client, settings):
    client = create_client(start_server(max_space_size=len(b"content")))
    store_deleted_file(client)
    media = build_media(b"content")
    client.push_records(media)

    purge_after_days(settings, 31)

    assert client.send_upload(media, b"content").status_code == 204


def test_purge_deletes_files_that_a_space_deletion_left(
    client, settings, media_directory
):
    space_directory = media_directory / client.get_space_id()
    client.delete("/space")
    space_directory.mkdir()
    (space_directory / "remaining-file").touch()

    purge_after_days(settings, 0)

    assert not space_directory.exists()


def test_command_purges_several_batches(client, database_url, environment):
    tombstones = [build_tombstone(build_profile()) for _ in range(BATCH_SIZE + 1)]
    execute_sql(
        database_url,
        "UPDATE sync_record SET committed_at = '2020-01-01' WHERE space_id = %s",
        [client.push_records(*tombstones)["spaceId"]],
    )

    result = run_command("purge-deleted-records", environment)

    assert json.loads(result.stdout)["purged_count"] == len(tombstones)
    assert {record["name"] for record in client.pull_records()} == {""}
