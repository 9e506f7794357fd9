from datetime import datetime, timedelta

import pytest

from tests.support.builders import (
    INSTALLATION_A,
    INSTALLATION_B,
    build_annotation,
    build_check,
    build_edit,
    build_media,
    build_profile,
    build_tombstone,
    build_voice_note,
)
from tests.support.client import get_error, index_by_id
from tests.support.databases import execute_sql


def test_every_record_type_is_pulled_as_it_was_pushed(client):
    records = [
        build_profile(),
        build_check(),
        build_media(type="video", durationMs=1500),
        build_annotation(),
        build_voice_note(),
        build_tombstone(build_check()),
    ]

    client.push_records(*records)

    assert index_by_id(client.pull_records()) == index_by_id(records)


def test_later_updated_at_replaces_the_stored_record(client):
    check = build_check(updatedBy=INSTALLATION_B)
    edit = build_edit(check, title="Edited", updatedBy=INSTALLATION_A)
    client.push_records(check)

    client.push_records(edit)

    assert client.pull_records() == [edit]


@pytest.mark.parametrize("step", [1, -1], ids=["winner last", "winner first"])
def test_greater_updated_by_wins_at_equal_updated_at(client, step):
    loser = build_check(updatedBy=INSTALLATION_A)
    winner = loser | {"updatedBy": INSTALLATION_B, "title": "Winner"}

    for record in [loser, winner][::step]:
        client.push_records(record)

    assert client.pull_records() == [winner]


def test_latest_of_several_versions_in_one_push_wins(client):
    check = build_check()
    edit = build_edit(check, title="Edited")

    client.push_records(check, edit, check)

    assert client.pull_records() == [edit]


def test_retry_after_a_lost_response_changes_nothing(client):
    media = build_media()
    first_response = client.push_records(media)

    second_response = client.push_records(media)

    assert second_response == first_response
    assert client.pull_records(since=first_response["committedAt"]) == []


def test_push_that_changes_nothing_returns_the_latest_commit(client):
    check = build_check()
    client.push_records(build_edit(check))
    latest_commit = client.push_records(build_profile())["committedAt"]

    assert client.push_records(check)["committedAt"] == latest_commit


def test_edit_older_than_the_delete_leaves_the_record_deleted(client):
    check = build_check()
    tombstone = build_tombstone(check, "2027-02-01T00:00:00.000Z")
    client.push_records(tombstone)

    client.push_records(build_edit(check, "2027-01-20T00:00:00.000Z", title="Stale"))

    assert client.pull_records() == [tombstone]


def test_clock_a_year_ahead_does_not_block_a_later_edit(client):
    check = build_check(updatedAt="2999-01-10T09:00:00.000Z", updatedBy=INSTALLATION_B)
    edit = build_edit(check, "2999-01-10T09:00:00.001Z", updatedBy=INSTALLATION_A)
    cursor = client.push_records(check)["committedAt"]

    client.push_records(edit)

    assert cursor < check["updatedAt"]
    assert client.pull_records(since=cursor) == [edit]


def test_child_is_stored_before_its_parent(client):
    annotation = build_annotation()

    client.push_records(annotation)

    assert client.pull_records() == [annotation]


def test_deleting_a_check_keeps_a_photo_that_another_device_added(client):
    check = build_check()
    tombstone = build_tombstone(check)
    photo = build_media(checkId=check["id"], updatedBy=INSTALLATION_B)
    client.push_records(check, photo)

    client.push_records(tombstone)

    assert index_by_id(client.pull_records()) == index_by_id([tombstone, photo])


def test_commit_advances_by_1_ms_when_the_server_clock_is_behind(client, database_url):
    previous_commit = datetime.fromisoformat("2999-01-01T00:00:00Z")
    execute_sql(
        database_url,
        "UPDATE sync_space SET last_committed_at = %s WHERE id = %s",
        [previous_commit, client.get_space_id()],
    )

    committed_at = client.push_records(build_check())["committedAt"]

    elapsed = datetime.fromisoformat(committed_at) - previous_commit
    assert elapsed == timedelta(milliseconds=1)


def test_missing_file_ids_lists_only_live_records_without_a_file(client):
    uploaded, photo, voice_note = build_media(b"1"), build_media(), build_voice_note()
    client.store_file(uploaded, b"1")

    response = client.push_records(
        uploaded, photo, voice_note, build_tombstone(build_media()), build_check()
    )

    assert sorted(response["missingFileIds"]) == sorted([photo["id"], voice_note["id"]])


def test_push_of_501_records_is_refused(client):
    response = client.send_push(*(build_check() for _ in range(501)))

    assert get_error(response) == (422, "invalidRequest")
