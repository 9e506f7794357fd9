"""An HTTP client for one token."""

import json
import secrets
import socket

import httpx

JSON_HEADERS = {"Content-Type": "application/json"}


class ApiClient(httpx.Client):
    """`send_*` methods return the response; the others require success."""

    def __init__(self, base_url, token=None, headers=None):
        self.token = token or secrets.token_urlsafe(32)
        super().__init__(
            base_url=base_url,
            headers={"Authorization": f"Bearer {self.token}", **(headers or {})},
            timeout=60,
            trust_env=False,
            # Plain HTTP only; loading the CA bundle for each client is slow.
            verify=False,
        )

    def send_push(self, *records, **parameters):
        # `json.dumps` can escape lone surrogates, which httpx's encoder refuses.
        body = json.dumps({"records": records})
        return self.post(
            "/sync/push", params=parameters, content=body, headers=JSON_HEADERS
        )

    def push_records(self, *records, **parameters):
        return self.send_push(*records, **parameters).raise_for_status().json()

    def send_pull(self, **parameters):
        return self.post("/sync/pull", params=parameters)

    def pull_page(self, **parameters):
        return self.send_pull(**parameters).raise_for_status().json()

    def pull_records(self, **parameters):
        page = self.pull_page(**parameters)
        records = page["records"]
        while page["hasMore"]:
            page = self.pull_page(since=page["nextSince"])
            records += page["records"]
        return records

    def get_space_id(self):
        return self.push_records()["spaceId"]

    def send_upload(self, record, content):
        return self.put(f"/media/{record['id']}", content=content)

    def store_file(self, record, content):
        self.push_records(record)
        self.send_upload(record, content).raise_for_status()

    def send_download(self, record):
        return self.get(f"/media/{record['id']}")

    def start_upload(self, record, first_bytes):
        path = f"/media/{record['id']}"
        return self.start_request("PUT", path, record["fileSize"], first_bytes)

    def start_request(self, method, path, content_length, first_bytes):
        """Send the headers and `first_bytes` of the body; return the open socket."""
        connection = socket.create_connection((self.base_url.host, self.base_url.port))
        connection.settimeout(60)
        head = (
            f"{method} {path} HTTP/1.1\r\n"
            f"Host: {self.base_url.host}\r\n"
            f"Authorization: Bearer {self.token}\r\n"
            f"Content-Length: {content_length}\r\n\r\n"
        )
        connection.sendall(head.encode() + first_bytes)
        return connection

    def create_code(self, device_label="iPhone"):
        response = self.post("/pairing-codes", json={"deviceLabel": device_label})
        return response.raise_for_status().json()["code"]

    def send_redeem(self, code, device_label="Pixel"):
        body = {"code": code, "deviceLabel": device_label}
        return self.post("/pairing-codes/redeem", json=body)

    def link_to(self, other_client):
        self.send_redeem(other_client.create_code()).raise_for_status()

    def list_tokens(self):
        return self.get("/space/tokens").raise_for_status().json()["tokens"]

    def get_token_id(self):
        return next(token["id"] for token in self.list_tokens() if token["isCurrent"])


def get_error(response):
    return response.status_code, response.json()["code"]


def read_status_code(connection):
    with connection.makefile("rb") as stream:
        return int(stream.readline().split()[1])


def index_by_id(records):
    return {record["id"]: record for record in records}
