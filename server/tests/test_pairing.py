import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

from tests.support.builders import build_check, build_media
from tests.support.client import get_error
from tests.support.databases import execute_sql
from tests.support.files import list_files

INVALID_CODE_ERROR = (404, "invalidPairingCode")


def test_code_has_8_characters_and_expires_in_10_minutes(client):
    start_time = datetime.now(UTC) - timedelta(milliseconds=1)

    body = client.post("/pairing-codes", json={"deviceLabel": "iPhone"}).json()

    created_at = datetime.fromisoformat(body["expiresAt"]) - timedelta(minutes=10)
    assert re.fullmatch(r"[2-9A-Z]{8}", body["code"])
    assert start_time <= created_at <= datetime.now(UTC)


def test_redeeming_a_code_links_the_token_to_its_space(client, other_client):
    check = build_check()
    space_id = client.push_records(check)["spaceId"]

    response = other_client.send_redeem(client.create_code())

    assert response.json() == {"spaceId": space_id}
    assert other_client.pull_records() == [check]


def test_code_ignores_case_whitespace_and_hyphens(client, other_client):
    code = client.create_code().lower()

    assert other_client.send_redeem(f" {code[:4]}-{code[4:]}\n").status_code == 200


def test_code_is_single_use_under_concurrent_redemptions(client, create_client):
    code = client.create_code()
    clients = [
        create_client(headers={"X-Forwarded-For": f"127.1.0.{index}"})
        for index in range(5)
    ]

    with ThreadPoolExecutor(len(clients)) as executor:
        statuses = executor.map(
            lambda item: item.send_redeem(code).status_code, clients
        )

    assert sorted(statuses) == [200, 404, 404, 404, 404]


def test_expired_code_is_refused(client, other_client, database_url):
    code = client.create_code()
    execute_sql(
        database_url,
        "UPDATE pairing_code SET expires_at = now() - interval '1 second'",
    )

    assert get_error(other_client.send_redeem(code)) == INVALID_CODE_ERROR


def test_new_code_revokes_the_previous_one(client, other_client):
    previous_code = client.create_code()

    client.create_code()

    assert get_error(other_client.send_redeem(previous_code)) == INVALID_CODE_ERROR


def test_unlinking_a_token_revokes_its_code(client, other_client):
    other_client.link_to(client)
    code = other_client.create_code()

    client.delete(f"/space/tokens/{other_client.get_token_id()}")

    assert get_error(other_client.send_redeem(code)) == INVALID_CODE_ERROR


def test_wrong_code_keeps_the_current_space(client):
    check = build_check()
    client.push_records(check)

    assert get_error(client.send_redeem("WRONG234")) == INVALID_CODE_ERROR
    assert client.pull_records() == [check]


def test_redeeming_a_code_of_the_same_space_keeps_its_records(client):
    check = build_check()
    client.push_records(check)

    client.link_to(client)

    assert client.pull_records() == [check]


def test_linking_deletes_a_previous_space_without_other_tokens(
    client, other_client, database_url, media_directory
):
    media = build_media(b"photo")
    other_client.store_file(media, b"photo")

    other_client.link_to(client)

    statement = "SELECT id FROM sync_record WHERE id = %s"
    assert execute_sql(database_url, statement, [media["id"]]) == []
    assert list_files(media_directory, media) == []


def test_linking_keeps_a_previous_space_that_another_token_uses(
    client, other_client, create_client
):
    media = build_media(b"photo")
    client.store_file(media, b"photo")
    other_client.link_to(client)

    other_client.link_to(create_client())

    assert client.send_download(media).content == b"photo"
    assert other_client.pull_records() == []
