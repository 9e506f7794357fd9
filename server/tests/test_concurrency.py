"""Requests that overlap in real PostgreSQL transactions."""

from concurrent.futures import wait

import psycopg

from tests.support.builders import build_check, build_edit, build_media
from tests.support.client import index_by_id
from tests.support.databases import block_commits, count_lock_waits, execute_sql
from tests.support.servers import wait_until


def test_pull_during_two_overlapping_pushes_skips_no_record(
    client, database_url, executor
):
    check, fast_check = build_check(), build_check()
    slow_edit = build_edit(check)
    client.push_records(check)

    with psycopg.connect(database_url) as connection:
        # Suspends only the push that edits `check`, after it takes its timestamp.
        connection.execute(
            "SELECT FROM sync_record WHERE id = %s FOR UPDATE", [check["id"]]
        )
        slow_push = executor.submit(client.push_records, slow_edit)
        wait_until(lambda: count_lock_waits(database_url) == 1)
        fast_push = executor.submit(client.push_records, fast_check)
        wait_until(lambda: fast_push.done() or count_lock_waits(database_url) == 2)
        cursor = client.pull_page()["nextSince"]

    wait([slow_push, fast_push])
    assert client.pull_records(since=cursor) == [slow_edit, fast_check]


def test_continuous_pull_receives_every_record_of_concurrent_pushes(client, executor):
    # Unequal sizes make later transactions finish sooner.
    batches = [[build_check() for _ in range(size)] for size in [300, 1, 1] * 8]
    page = client.pull_page()
    pulled = {}

    pushes = [executor.submit(client.push_records, *batch) for batch in batches]
    is_complete = False
    while not is_complete:
        are_pushes_done = all(push.done() for push in pushes)
        page = client.pull_page(since=page["nextSince"])
        pulled |= index_by_id(page["records"])
        is_complete = are_pushes_done and not page["hasMore"]

    assert len({push.result()["committedAt"] for push in pushes}) == len(batches)
    assert pulled == index_by_id(record for batch in batches for record in batch)


def test_concurrent_edits_converge_on_the_latest(client, executor):
    check = build_check()
    edits = [build_edit(check, f"2027-01-1{day}T09:00:00.000Z") for day in range(8)]

    list(executor.map(client.push_records, reversed(edits)))

    assert client.pull_records() == [edits[-1]]


def test_concurrent_first_requests_create_one_space(client, executor):
    requests = [executor.submit(client.get_space_id) for _ in range(8)]

    assert len({request.result() for request in requests}) == 1


def test_concurrent_uploads_of_one_file_count_it_once(client, database_url, executor):
    media = build_media(b"photo")
    space_id = client.push_records(media)["spaceId"]

    uploads = [executor.submit(client.send_upload, media, b"photo") for _ in range(8)]

    assert {upload.result().status_code for upload in uploads} == {204}
    statement = "SELECT total_file_size FROM sync_space WHERE id = %s"
    assert execute_sql(database_url, statement, [space_id]) == [(5,)]


def test_push_that_overlaps_the_deletion_leaves_no_record(
    client, database_url, executor
):
    space_id = client.get_space_id()

    with block_commits(database_url):
        push = executor.submit(client.push_records, build_check())
        wait_until(lambda: count_lock_waits(database_url) == 1)
        deletion = executor.submit(client.delete, "/space")
        wait_until(lambda: count_lock_waits(database_url) == 2)

    assert (push.result()["spaceId"], deletion.result().status_code) == (space_id, 204)
    statement = "SELECT id FROM sync_record WHERE space_id = %s"
    assert execute_sql(database_url, statement, [space_id]) == []
