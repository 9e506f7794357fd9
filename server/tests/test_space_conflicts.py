"""The `spaceId` and `checkpoint` parameters."""

from tests.support.builders import (
    build_check,
    build_edit,
    create_id,
)
from tests.support.client import get_error


def test_pull_with_another_space_id_is_a_conflict(client):
    assert get_error(client.send_pull(spaceId=create_id())) == (409, "spaceChanged")


def test_push_after_a_token_change_applies_nothing(client, other_client):
    response = other_client.send_push(build_check(), spaceId=client.get_space_id())

    assert get_error(response) == (409, "spaceChanged")
    assert other_client.pull_records() == []


def test_push_with_an_unknown_checkpoint_applies_nothing(client):
    response = client.send_push(build_check(), checkpoint="2020-01-01T00:00:00.000Z")

    assert get_error(response) == (409, "checkpointUnknown")
    assert client.pull_records() == []


def test_checkpoint_stays_valid_after_its_records_are_replaced(client):
    check = build_check()
    checkpoint = client.push_records(check)["committedAt"]
    client.push_records(build_edit(check))

    assert client.send_pull(checkpoint=checkpoint).status_code == 200
