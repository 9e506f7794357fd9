from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from otolog_server.database import open_database
from otolog_server.middleware import PrivacyHeadersMiddleware, RequestLogMiddleware
from otolog_server.routers import health, media, pairing, space, sync
from otolog_server.routers.error_responses import register_error_handlers
from otolog_server.settings import Settings
from otolog_server.storage import MediaStorage


def create_app(settings: Settings, storage: MediaStorage) -> FastAPI:
    @asynccontextmanager
    async def open_resources(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with open_database(settings) as session_factory:
            yield {
                "session_factory": session_factory,
                "settings": settings,
                "storage": storage,
            }

    return _create_api(lifespan=open_resources)


def generate_openapi() -> dict[str, Any]:
    return _create_api(lifespan=None).openapi()


def _create_api(lifespan: Lifespan[FastAPI] | None) -> FastAPI:
    app = FastAPI(
        title="Otolog sync API",
        version=version("otolog-server"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        redirect_slashes=False,
        # Also disables the documentation pages, which load third-party scripts.
        openapi_url=None,
    )
    for module in (health, sync, media, pairing, space):
        app.include_router(module.router)
    register_error_handlers(app)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(PrivacyHeadersMiddleware)
    return app
