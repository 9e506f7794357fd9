import httpx
import pytest

from tests.support.builders import build_media


@pytest.fixture
def open_download(server_process, create_client):
    """Yield a client and the response to a download that the server is sending."""
    content = bytes(64 * 2**20)  # More than the socket buffers hold.
    client, media = create_client(server_process.url), build_media(content)
    client.store_file(media, content)
    with client.stream("GET", f"/media/{media['id']}") as response:
        yield client, response


def test_abandoned_download_logs_no_exception(server_process, open_download):
    _, response = open_download

    response.close()

    assert "unhandled_exception" not in server_process.stop_and_read_log()


def test_file_deleted_during_its_download_ends_the_response_early(
    server_process, open_download
):
    client, response = open_download

    client.delete("/space")

    with pytest.raises(httpx.RemoteProtocolError):
        response.read()
    assert "unhandled_exception" not in server_process.stop_and_read_log()
