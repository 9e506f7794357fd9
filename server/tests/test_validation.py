import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.support.builders import (
    build_annotation,
    build_check,
    build_media,
    build_profile,
    build_voice_note,
    create_id,
)
from tests.support.client import JSON_HEADERS, ApiClient, get_error

TEXT_LIMITS = [
    (build_profile, "name", 40),
    (build_check, "title", 60),
    (build_check, "notes", 2000),
    (build_check, "details", 2000),
    (build_annotation, "text", 500),
]
INVALID_FIELDS = [
    *((build, field, "x" * (limit + 1)) for build, field, limit in TEXT_LIMITS),
    *((build, field, "a\x00b") for build, field, _ in TEXT_LIMITS),
    *((build, field, "a\ud83d") for build, field, _ in TEXT_LIMITS),
    (build_profile, "name", ""),
    (build_check, "recordType", "device"),
    (build_check, "recordType", "\ud83d"),
    (build_check, "id", "../other"),
    (build_check, "id", "00000000-0000-4000-8000-000000000000\n"),
    (build_check, "deleted", "false"),
    (build_check, "updatedAt", 1799571600000),
    (build_check, "updatedAt", "2027-01-10T09:00:00.000"),
    (build_check, "updatedAt", "2027-02-30T09:00:00.000Z"),
    (build_check, "updatedAt", "0000-01-01T00:00:00.000Z"),
    (build_check, "updatedAt", "9999-12-31T23:59:59.999-01:00"),
    (build_media, "side", "both"),
    (build_media, "fileSize", -1),
    (build_media, "fileSize", 2**63),
    (build_media, "fileSha256", "../" + "0" * 61),
    (build_annotation, "points", [0.5, 0.5, 0.5]),
    (build_annotation, "points", [0.5, 1.01]),
    (build_annotation, "points", [0.5, float("nan")]),
    (build_annotation, "color", "red"),
    (build_annotation, "order", -1),
    (build_voice_note, "durationMs", 300_001),
    (build_voice_note, "checkId", None),
    (build_voice_note, "mediaId", "00000000-0000-4000-8000-000000000000"),
]


@pytest.mark.parametrize(
    ("build", "field", "value"),
    INVALID_FIELDS,
    ids=[f"{field}={ascii(value)[:32]}" for _, field, value in INVALID_FIELDS],
)
def test_invalid_record_is_refused_with_its_index(client, build, field, value):
    response = client.send_push(build_check(), build(**{field: value}))

    assert get_error(response) == (422, "invalidRecord")
    assert response.json()["recordIndexes"] == [1]


def test_refused_push_lists_every_invalid_record_and_applies_nothing(client):
    response = client.send_push(build_profile(name=""), build_check(), {}, None)

    assert response.json()["recordIndexes"] == [0, 2, 3]
    assert client.pull_records() == []


@pytest.mark.parametrize(("build", "field", "limit"), TEXT_LIMITS)
def test_text_limit_counts_code_points(client, build, field, limit):
    assert client.send_push(build(**{field: "👂" * limit})).status_code == 200


def test_tombstone_may_have_an_empty_name(client):
    assert client.send_push(build_profile(name="", deleted=True)).status_code == 200


def test_null_optional_fields_are_equivalent_to_absent_ones(client):
    media = build_media()

    client.push_records(media | {"durationMs": None, "deletionId": None})

    assert client.pull_records() == [media]


def test_device_only_fields_are_not_stored(client):
    media = build_media()

    client.push_records(media | {"filePath": "photos/1.jpg", "syncState": "pending"})

    assert client.pull_records() == [media]


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-10T09:00:00Z", "2027-01-10T09:00:00.000Z"),
        ("2027-01-10T10:00:00.123456+01:00", "2027-01-10T09:00:00.123Z"),
        ("0001-01-01T00:00:00.000Z", "0001-01-01T00:00:00.000Z"),
    ],
)
def test_timestamps_are_normalized_to_utc_milliseconds(client, timestamp, expected):
    client.push_records(build_check(updatedAt=timestamp))

    assert client.pull_records()[0]["updatedAt"] == expected


def test_ids_are_normalized_to_lowercase(client):
    record_id = create_id()

    client.push_records(build_check(id=record_id.upper()))

    assert client.pull_records()[0]["id"] == record_id


@given(st.text(st.characters(codec="utf-8", exclude_characters="\x00")))
@example("'); DROP TABLE sync_record; --\r\n\\n %s :ids \\u0000 \u2028")
@example('"records":[]')
def test_any_text_is_pulled_unchanged(server_url, text):
    check = build_check(notes=text)

    with ApiClient(server_url) as client:
        client.push_records(check)

        assert client.pull_records() == [check]


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfa", b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "truncated", "array", "binary", "deeply nested", "long integer"],
)
def test_malformed_body_is_refused(client, body):
    response = client.post("/sync/push", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalidRequest")


@pytest.mark.parametrize("name", ["since", "checkpoint", "spaceId"])
def test_malformed_query_parameter_is_refused(client, name):
    assert get_error(client.send_pull(**{name: "yesterday"})) == (422, "invalidRequest")


def test_unknown_path_and_method_have_error_bodies(client):
    assert get_error(client.get("/unknown")) == (404, "notFound")
    assert get_error(client.get("/sync/push")) == (405, "methodNotAllowed")
