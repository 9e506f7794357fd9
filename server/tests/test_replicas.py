"""Two server processes that share PostgreSQL and an S3-compatible server."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.builders import build_check, build_media, build_tombstone
from tests.support.client import get_error, index_by_id
from tests.support.databases import execute_sql, reserve_database_url
from tests.support.files import MULTIPART_CONTENT
from tests.support.seaweedfs import BUCKET, create_bucket_store, run_seaweedfs
from tests.support.servers import ServerProcess, run_command


@pytest.fixture(scope="module")
def s3_environment(tmp_path_factory):
    with run_seaweedfs(tmp_path_factory.mktemp("seaweedfs")) as environment:
        yield environment


@pytest.fixture(scope="module")
def replica_environment(s3_environment):
    with reserve_database_url() as database_url:
        yield s3_environment | {
            "DATABASE_URL": database_url,
            "MEDIA_STORAGE_URL": f"s3://{BUCKET}/media",
        }


@pytest.fixture(scope="module")
def replicas(replica_environment, tmp_path_factory):
    """Both start at once, and race to create and migrate the database."""
    directory = tmp_path_factory.mktemp("replicas")
    with (
        ServerProcess(replica_environment, directory / "first.log") as first,
        ServerProcess(replica_environment, directory / "second.log") as second,
    ):
        first.wait_until_ready()
        second.wait_until_ready()
        yield first, second


@pytest.fixture
def clients(replicas, create_client):
    """Two linked devices, each connected to its own replica."""
    first, second = (create_client(replica.url) for replica in replicas)
    second.link_to(first)
    return first, second


def list_objects(s3_environment, record):
    objects = create_bucket_store(s3_environment).list().collect()
    return [item["path"] for item in objects if record["id"] in item["path"]]


def test_concurrent_pushes_to_both_replicas_all_arrive(clients):
    checks = [build_check() for _ in range(20)]

    with ThreadPoolExecutor(8) as executor:
        pushes = [
            executor.submit(clients[index % 2].push_records, check)
            for index, check in enumerate(checks)
        ]

    assert len({push.result()["committedAt"] for push in pushes}) == len(checks)
    for client in clients:
        assert index_by_id(client.pull_records()) == index_by_id(checks)


@pytest.mark.parametrize(
    "content", [b"", b"photo", MULTIPART_CONTENT], ids=["empty", "small", "multipart"]
)
def test_file_uploaded_to_one_replica_is_served_by_the_other(
    clients, s3_environment, content
):
    media = build_media(content)

    clients[0].store_file(media, content)

    assert clients[1].push_records(media)["missingFileIds"] == []
    assert clients[1].send_download(media).content == content
    assert len(list_objects(s3_environment, media)) == 1


def test_corrupt_upload_creates_no_object(clients, s3_environment):
    media = build_media(MULTIPART_CONTENT)
    clients[0].push_records(media)

    response = clients[0].send_upload(media, MULTIPART_CONTENT[::-1])

    assert get_error(response) == (422, "fileMismatch")
    assert list_objects(s3_environment, media) == []


def test_missing_object_is_requested_again(clients, s3_environment):
    media = build_media(b"photo")
    clients[0].store_file(media, b"photo")

    create_bucket_store(s3_environment).delete(list_objects(s3_environment, media))

    assert clients[1].send_download(media).status_code == 404
    assert clients[1].push_records(media)["missingFileIds"] == [media["id"]]


def test_truncated_object_is_requested_again(clients, s3_environment):
    media = build_media(b"photo")
    clients[0].store_file(media, b"photo")
    [path] = list_objects(s3_environment, media)

    create_bucket_store(s3_environment).put(path, b"pho")

    assert clients[1].send_download(media).status_code == 404
    assert clients[1].push_records(media)["missingFileIds"] == [media["id"]]


def test_deleting_the_space_deletes_its_objects(clients, s3_environment):
    media = build_media(b"photo")
    clients[0].store_file(media, b"photo")

    clients[1].delete("/space")

    assert list_objects(s3_environment, media) == []


def test_purge_deletes_only_the_objects_of_tombstones(
    clients, replica_environment, s3_environment
):
    deleted, live = build_media(b"photo"), build_media(b"photo")
    for media in (deleted, live):
        clients[0].store_file(media, b"photo")
    clients[0].push_records(build_tombstone(deleted), build_tombstone(build_media()))
    execute_sql(
        replica_environment["DATABASE_URL"],
        "UPDATE sync_record SET committed_at = '2020-01-01'",
    )

    run_command("purge-deleted-records", replica_environment).check_returncode()

    assert list_objects(s3_environment, deleted) == []
    assert clients[1].send_download(live).content == b"photo"
