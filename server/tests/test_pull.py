from hypothesis import given
from hypothesis import strategies as st

from tests.support.builders import (
    INSTALLATION_A,
    INSTALLATION_B,
    build_check,
    build_edit,
)
from tests.support.client import ApiClient, index_by_id


def push_checks(client, count):
    checks = [build_check() for _ in range(count)]
    client.push_records(*checks)
    return checks


def test_first_pull_returns_an_empty_page_with_a_valid_checkpoint(client):
    page = client.pull_page()

    assert (page["records"], page["hasMore"]) == ([], False)
    assert client.send_pull(checkpoint=page["nextSince"]).status_code == 200


def test_record_created_offline_before_the_last_pull_still_arrives(client):
    client.push_records(build_check())
    cursor = client.pull_page()["nextSince"]
    offline_check = build_check(updatedAt="2020-01-01T09:00:00.000Z")

    client.push_records(offline_check)

    assert client.pull_records(since=cursor) == [offline_check]


def test_pull_without_changes_keeps_the_cursor(client):
    committed_at = client.push_records(build_check())["committedAt"]

    page = client.pull_page(since=committed_at)

    assert (page["records"], page["nextSince"]) == ([], committed_at)


def test_records_are_ordered_by_their_latest_commit(client):
    first, second = build_check(), build_check()
    edit = build_edit(first)
    for record in (first, second, edit):
        client.push_records(record)

    assert client.pull_records() == [second, edit]


def test_page_ends_at_a_commit_boundary(client):
    commits = [push_checks(client, 400) for _ in range(4)]

    first_page = client.pull_page()
    last_page = client.pull_page(since=first_page["nextSince"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (1200, True)
    assert index_by_id(last_page["records"]) == index_by_id(commits[3])
    assert last_page["hasMore"] is False


def test_full_last_page_has_no_more(client):
    for _ in range(2):
        push_checks(client, 500)

    assert client.pull_page()["hasMore"] is False


versions = st.tuples(
    st.sampled_from([f"0000000{index}{INSTALLATION_A[8:]}" for index in range(3)]),
    st.sampled_from([f"2027-01-10T09:00:00.00{index}Z" for index in range(3)]),
    st.sampled_from([INSTALLATION_A, INSTALLATION_B]),
)


@given(pushes=st.lists(st.lists(versions, max_size=4), max_size=5))
def test_incremental_pulls_converge_on_the_greatest_versions(server_url, pushes):
    template = build_check()
    pulled, cursor = {}, {}

    with ApiClient(server_url) as client:
        for push in pushes:
            client.push_records(
                *(
                    template | {"id": record_id, "updatedAt": time, "updatedBy": author}
                    for record_id, time, author in push
                )
            )
            page = client.pull_page(**cursor)
            cursor = {"since": page["nextSince"]}
            for record in page["records"]:
                pulled[record["id"]] = (record["updatedAt"], record["updatedBy"])

    ascending_versions = sorted(version for push in pushes for version in push)
    assert pulled == {version[0]: version[1:] for version in ascending_versions}
