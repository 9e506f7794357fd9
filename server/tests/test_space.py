from tests.support.builders import build_check, build_media
from tests.support.client import get_error, read_status_code
from tests.support.databases import execute_sql
from tests.support.files import MULTIPART_CONTENT, list_files, start_partial_upload


def test_token_list_has_labels_and_marks_the_caller(client, other_client):
    other_client.send_redeem(client.create_code("iPhone"), "Pixel 9")

    tokens = other_client.list_tokens()

    assert [(token["deviceLabel"], token["isCurrent"]) for token in tokens] == [
        ("iPhone", False),
        ("Pixel 9", True),
    ]


def test_request_updates_last_seen_at(client, database_url):
    execute_sql(
        database_url,
        "UPDATE space_token SET last_seen_at = '2020-01-01' WHERE id = %s",
        [client.get_token_id()],
    )

    client.pull_page()

    [token] = client.list_tokens()
    assert token["lastSeenAt"] >= token["linkedAt"]


def test_unlinked_token_gets_a_new_empty_space(client, other_client):
    check = build_check()
    space_id = client.push_records(check)["spaceId"]
    other_client.link_to(client)

    response = client.delete(f"/space/tokens/{other_client.get_token_id()}")

    assert response.status_code == 204
    assert get_error(other_client.send_pull(spaceId=space_id)) == (409, "spaceChanged")
    assert other_client.pull_records() == []
    assert client.pull_records() == [check]


def test_unlinking_the_last_token_deletes_the_space(client, media_directory):
    media = build_media(b"photo")
    client.store_file(media, b"photo")

    client.delete(f"/space/tokens/{client.get_token_id()}")

    assert list_files(media_directory, media) == []


def test_deleting_the_space_removes_its_rows_and_files(
    client, database_url, media_directory
):
    media = build_media(b"photo")
    client.store_file(media, b"photo")
    space_id = client.get_space_id()

    assert client.delete("/space").status_code == 204

    assert list_files(media_directory, media) == []
    for table in ("sync_record", "sync_commit", "stored_file", "space_token"):
        statement = f"SELECT count(*) FROM {table} WHERE space_id = %s"
        assert execute_sql(database_url, statement, [space_id]) == [(0,)]


def test_linked_device_sees_a_conflict_after_the_deletion(client, other_client):
    other_client.link_to(client)
    space_id = client.get_space_id()

    client.delete("/space")

    response = other_client.send_push(build_check(), spaceId=space_id)
    assert get_error(response) == (409, "spaceChanged")


def test_deleting_the_space_is_repeatable(client):
    client.push_records(build_check())

    assert [client.delete("/space").status_code for _ in range(2)] == [204, 204]


def test_upload_that_overlaps_the_deletion_leaves_no_file(client, media_directory):
    media = build_media(MULTIPART_CONTENT)

    with start_partial_upload(client, media, media_directory) as connection:
        client.delete("/space")
        connection.sendall(MULTIPART_CONTENT[-1:])
        status_code = read_status_code(connection)

    assert status_code != 204
    assert list_files(media_directory, media) == []
