"""Real servers on 127.0.0.1, in a thread or in a process."""

import os
import socket
import subprocess
import sys
import threading
import time
from contextlib import contextmanager
from pathlib import Path

import uvicorn

from otolog_server.application import create_app
from otolog_server.database import create_database_if_missing, migrate_database
from otolog_server.storage import create_media_storage

HOST = "127.0.0.1"
COMMAND_PATH = Path(sys.executable).with_name("otolog-server")
POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


@contextmanager
def run_server_thread(settings):
    """Yield the base URL of a server in this process."""
    create_database_if_missing(settings)
    migrate_database(settings)
    app = create_app(settings, create_media_storage(settings))
    server = uvicorn.Server(
        uvicorn.Config(app, HOST, port=0, log_config=None, access_log=False, ws="none")
    )
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield f"http://{HOST}:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()


class ServerProcess(subprocess.Popen):
    """`otolog-server serve`. Leaving the `with` block kills it."""

    def __init__(self, environment, log_path):
        self.port = find_free_port()
        self.url = f"http://{HOST}:{self.port}"
        self.log_path = log_path
        with log_path.open("w") as log_file:
            super().__init__(
                [COMMAND_PATH, "serve"],
                env=os.environ | environment | {"HOST": HOST, "PORT": str(self.port)},
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_until_ready(self):
        wait_until(lambda: self.poll() is not None or is_listening(self.port))
        if self.poll() is not None:
            raise RuntimeError(f"the server exited: {self.log_path.read_text()}")

    def stop_and_read_log(self):
        self.terminate()
        self.wait()
        return self.log_path.read_text()

    def __exit__(self, *exception_info):
        self.kill()
        super().__exit__(*exception_info)


def run_command(name, environment):
    return subprocess.run(
        [COMMAND_PATH, name], env=environment, capture_output=True, text=True
    )
