from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from cumulo.admin.app import create_admin_app
from cumulo.api import create_api
from cumulo.cache_control import NoStoreMiddleware
from cumulo.database import create_engine, create_session_factory
from cumulo.error_handlers import register_error_handlers
from cumulo.integrations import Integrations
from cumulo.jobs import create_scheduler
from cumulo.pages import account_deletion, association_files, information
from cumulo.settings import Settings


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    engine = create_engine(settings.database_url, settings.database_pool_size)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(session_factory, integrations.clock)
        scheduler.start()
        yield
        scheduler.shutdown()
        await engine.dispose()

    app = create_api(run_lifespan)
    app.state.settings = settings
    app.state.integrations = integrations
    app.state.session_factory = session_factory

    for router in (information.router, account_deletion.router, association_files.router):
        app.include_router(router, include_in_schema=False)
    app.mount("/admin", create_admin_app(app.state), name="admin")
    app.mount("/static", StaticFiles(packages=[("cumulo", "static")]), name="static")
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.add_middleware(NoStoreMiddleware, cacheable_prefix="/static/")
    register_error_handlers(app)
    return app
