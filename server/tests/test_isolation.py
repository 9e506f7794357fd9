from tests.support.builders import (
    build_check,
    build_file_fields,
    build_media,
    build_tombstone,
)
from tests.support.client import get_error


def test_pull_returns_no_record_of_another_space(client, other_client):
    client.push_records(build_check())

    assert other_client.pull_records() == []


def test_newer_tombstone_with_the_same_id_stays_in_its_space(client, other_client):
    check = build_check()
    tombstone = build_tombstone(check)
    client.push_records(check)

    other_client.push_records(tombstone)

    assert client.pull_records() == [check]
    assert other_client.pull_records() == [tombstone]


def test_space_id_parameter_gives_no_access(client, other_client):
    space_id = client.push_records(build_check())["spaceId"]

    assert get_error(other_client.send_pull(spaceId=space_id)) == (409, "spaceChanged")


def test_file_of_another_space_is_not_found(client, other_client):
    media = build_media(b"private")
    client.store_file(media, b"private")

    assert get_error(other_client.send_download(media)) == (404, "notFound")
    assert get_error(other_client.send_upload(media, b"private")) == (404, "notFound")


def test_identical_record_gives_no_access_to_another_spaces_file(client, other_client):
    media = build_media(b"private")
    client.store_file(media, b"private")
    other_client.push_records(media)

    assert other_client.push_records(media)["missingFileIds"] == [media["id"]]
    assert other_client.send_download(media).status_code == 404


def test_files_with_the_same_id_stay_in_their_spaces(client, other_client):
    media = build_media(b"first")
    client.store_file(media, b"first")

    other_client.store_file(media | build_file_fields(b"second"), b"second")

    assert client.send_download(media).content == b"first"
    assert other_client.send_download(media).content == b"second"


def test_deleting_a_space_keeps_the_same_ids_in_another(client, other_client):
    media = build_media(b"photo")
    client.store_file(media, b"photo")
    other_client.store_file(media, b"photo")

    other_client.delete("/space")

    assert client.pull_records() == [media]
    assert client.send_download(media).content == b"photo"


def test_token_of_another_space_cannot_be_unlinked(client, other_client):
    token_id = client.get_token_id()

    response = other_client.delete(f"/space/tokens/{token_id}")

    assert get_error(response) == (404, "notFound")
    assert client.get_token_id() == token_id
