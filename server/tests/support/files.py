"""Inspection of `file://` media storage."""

import os

from otolog_server.storage import UPLOAD_PART_SIZE
from tests.support.servers import wait_until

MULTIPART_CONTENT = os.urandom(2 * UPLOAD_PART_SIZE + 1000)


def list_files(media_directory, record):
    """Return the record's files in every space, staging files included."""
    return list(media_directory.glob(f"*/{record['id']}/*"))


def start_partial_upload(client, record, media_directory):
    """Push `record`, and send all but the last byte of `MULTIPART_CONTENT`.

    Returns the open socket once the server has started to write the file.
    """
    client.push_records(record)
    file_count = len(list_files(media_directory, record))
    connection = client.start_upload(record, MULTIPART_CONTENT[:-1])
    wait_until(lambda: len(list_files(media_directory, record)) > file_count)
    return connection
