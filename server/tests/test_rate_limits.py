"""The test client acts as a trusted proxy, and reports addresses in a header."""

from itertools import count

import pytest

from otolog_server.services.rate_limits import normalize_client_address
from otolog_server.settings import Settings
from tests.support.client import get_error
from tests.support.databases import execute_sql
from tests.support.servers import run_server_thread

address_indexes = count(1)


def create_address_header():
    return {"X-Forwarded-For": f"127.2.0.{next(address_indexes)}"}


@pytest.fixture(scope="module")
def server_url(settings):
    limits = {
        "max_new_spaces_per_hour": 2,
        "max_pairing_failures_per_hour": 2,
    }
    with run_server_thread(Settings(**settings.model_dump() | limits)) as url:
        yield url


@pytest.fixture
def client(create_client):
    return create_client(headers=create_address_header())


def test_new_spaces_are_limited_per_address(create_client, client):
    headers = create_address_header()
    first, second, third = (create_client(headers=headers) for _ in range(3))
    first.pull_page()
    second.pull_page()

    response = third.send_pull()

    assert get_error(response) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600
    assert first.send_pull().status_code == 200
    assert client.send_pull().status_code == 200


def test_rate_limit_resets_after_its_window(create_client, database_url):
    headers = create_address_header()
    for _ in range(2):
        create_client(headers=headers).pull_page()
    execute_sql(database_url, "UPDATE rate_limit_counter SET expires_at = '2020-01-01'")

    assert create_client(headers=headers).send_pull().status_code == 200


def test_wrong_codes_block_further_redemptions_from_the_address(create_client, client):
    code = client.create_code()
    headers = create_address_header()
    for _ in range(2):
        create_client(headers=headers).send_redeem("WRONG234")

    response = create_client(headers=headers).send_redeem(code)

    assert get_error(response) == (429, "rateLimited")


def test_successful_redemptions_are_not_limited(create_client, client):
    headers = create_address_header()

    for _ in range(3):
        create_client(headers=headers).link_to(client)

    assert len(client.list_tokens()) == 4


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("::ffff:127.0.0.1", "127.0.0.1"),
        ("not an address", "unknown"),
    ],
)
def test_client_address_is_normalized(address, expected):
    assert normalize_client_address(address) == expected
