from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
import structlog
from hypothesis import settings as hypothesis_settings

from otolog_server.settings import Settings
from tests.support.client import ApiClient
from tests.support.databases import reserve_database_url
from tests.support.servers import ServerProcess, run_server_thread

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, max_examples=30
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def route_logs_to_pytest():
    """Server threads log between tests too, when stdout is not captured."""
    structlog.configure(logger_factory=structlog.stdlib.LoggerFactory())


@pytest.fixture(scope="session")
def database_url():
    with reserve_database_url() as url:
        yield url


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media files")


@pytest.fixture(scope="session")
def settings(database_url, media_directory):
    return Settings(
        database_url=database_url,
        media_storage_url=media_directory.as_uri(),
        database_lock_timeout_seconds=60,
        max_new_spaces_per_hour=100_000,
        max_pairing_failures_per_hour=100_000,
    )


@pytest.fixture(scope="session")
def environment(settings):
    """`settings` as the environment variables of a command."""
    values = settings.model_dump(mode="json")
    return {name.upper(): str(value) for name, value in values.items()}


@pytest.fixture(scope="session")
def server_url(settings):
    with run_server_thread(settings) as url:
        yield url


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def executor(exit_stack):
    return exit_stack.enter_context(ThreadPoolExecutor(8))


@pytest.fixture
def unused_database_url(exit_stack):
    return exit_stack.enter_context(reserve_database_url())


@pytest.fixture
def create_client(server_url, exit_stack):
    def create(base_url=server_url, **options):
        return exit_stack.enter_context(ApiClient(base_url, **options))

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def other_client(create_client):
    """A client with a different token, and so a different space."""
    return create_client()


@pytest.fixture
def start_server(settings, exit_stack):
    """Start a server thread with changed settings, and return its URL."""

    def start(**overrides):
        changed_settings = Settings(**settings.model_dump() | overrides)
        return exit_stack.enter_context(run_server_thread(changed_settings))

    return start


@pytest.fixture
def server_process(environment, tmp_path):
    with ServerProcess(environment, tmp_path / "server.log") as process:
        process.wait_until_ready()
        yield process
