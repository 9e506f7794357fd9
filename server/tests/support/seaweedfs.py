"""A real S3-compatible server. Needs SeaweedFS's `weed` on PATH."""

import json
import secrets
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
from obstore.exceptions import BaseError
from obstore.store import S3Store

from tests.support.servers import HOST, find_free_port, is_listening, wait_until

BUCKET = "otolog"
SERVICES = ("master", "volume", "filer", "s3")


def create_bucket_store(environment):
    config = {name.lower(): value for name, value in environment.items()}
    del config["aws_allow_http"]
    return S3Store(BUCKET, config=config, client_options={"allow_http": True})


def try_write(store):
    with suppress(BaseError, OSError):
        store.put("probe", b"probe")
        store.delete("probe")
        return True
    return False


@contextmanager
def run_seaweedfs(directory):
    """Yield the `AWS_*` environment variables of a server with one empty bucket."""
    ports = {service: find_free_port() for service in SERVICES}
    grpc_ports = {service: find_free_port() for service in SERVICES}
    credentials = {"accessKey": "otolog", "secretKey": secrets.token_hex()}
    identity = {"name": "otolog", "credentials": [credentials], "actions": ["Admin"]}
    config_path = directory / "s3.json"
    config_path.write_text(json.dumps({"identities": [identity]}))
    arguments = [
        *("weed", "server", "-s3", f"-dir={directory}", f"-s3.config={config_path}"),
        *(f"-ip={HOST}", f"-ip.bind={HOST}", f"-s3.ip.bind={HOST}"),
        *("-master.telemetry=false", "-master.peers=none", "-s3.port.iceberg=0"),
        *("-master.volumeSizeLimitMB=64", "-volume.max=20"),
        *(f"-{service}.port={port}" for service, port in ports.items()),
        *(f"-{service}.port.grpc={port}" for service, port in grpc_ports.items()),
    ]
    environment = {
        "AWS_ENDPOINT": f"http://{HOST}:{ports['s3']}",
        "AWS_REGION": "us-east-1",
        "AWS_ACCESS_KEY_ID": credentials["accessKey"],
        "AWS_SECRET_ACCESS_KEY": credentials["secretKey"],
        "AWS_ALLOW_HTTP": "true",
    }
    with (
        (directory / "weed.log").open("w") as log_file,
        subprocess.Popen(
            arguments, cwd=directory, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            wait_until(lambda: is_listening(ports["s3"]))
            bucket_url = f"http://{HOST}:{ports['filer']}/buckets/{BUCKET}/"
            httpx.post(bucket_url, trust_env=False).raise_for_status()
            wait_until(lambda: try_write(create_bucket_store(environment)))
            yield environment
        finally:
            process.kill()
            for port in (*ports.values(), *grpc_ports.values()):
                for socket_path in Path("/tmp").glob(f"seaweedfs-*-{port}.sock"):
                    socket_path.unlink()
