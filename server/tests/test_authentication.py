from hashlib import sha256

import pytest

from otolog_server.application import generate_openapi
from tests.support.builders import create_id
from tests.support.client import JSON_HEADERS, get_error
from tests.support.databases import execute_sql

AUTHENTICATED_OPERATIONS = [
    (method, path)
    for path, operations in generate_openapi()["paths"].items()
    for method in operations
    if path != "/health"
]


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_OPERATIONS)
def test_request_without_a_token_is_unauthorized(client, method, path):
    del client.headers["Authorization"]

    response = client.request(method, path.format(id=create_id()))

    assert get_error(response) == (401, "unauthorized")


def test_token_is_checked_before_the_body_is_parsed(client):
    del client.headers["Authorization"]

    response = client.post("/sync/push", content=b"{", headers=JSON_HEADERS)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("path", ["/openapi.json", "/docs"])
def test_api_description_is_not_served(client, path):
    assert client.get(path).status_code == 404


@pytest.mark.parametrize(
    "header",
    [
        b"Bearer",
        b"Bearer " + b"a" * 31,
        b"Bearer " + b"a" * 513,
        b"Bearer " + b"a/" * 20,
        b"Bearer " + b"\xe9" * 40,
        b"Basic " + b"a" * 40,
    ],
    ids=["empty", "short", "long", "not URL-safe", "not ASCII", "other scheme"],
)
def test_malformed_token_is_unauthorized(client, header):
    response = client.post("/sync/pull", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("length", [32, 512])
def test_devices_with_one_token_share_a_space(create_client, length):
    phone, tablet = (create_client(token="a" * length) for _ in range(2))

    assert phone.get_space_id() == tablet.get_space_id()


def test_only_the_sha256_of_a_token_is_stored(client, database_url):
    [(token_sha256, row_text)] = execute_sql(
        database_url,
        "SELECT token_sha256, space_token::text FROM space_token WHERE space_id = %s",
        [client.get_space_id()],
    )

    assert token_sha256 == sha256(client.token.encode()).digest()
    assert client.token not in row_text
