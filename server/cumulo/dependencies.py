"""Request dependencies. They are async, since FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.database import SessionFactory
from cumulo.integrations import Integrations
from cumulo.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_integrations(connection: HTTPConnection) -> Integrations:
    return cast(Integrations, connection.app.state.integrations)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return cast(SessionFactory, connection.app.state.session_factory)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppIntegrations = Annotated[Integrations, Depends(get_integrations)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_current_time(integrations: AppIntegrations) -> datetime:
    return integrations.clock.now()


async def open_transaction(session_factory: AppSessionFactory) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with session_factory() as db:
        yield db
        await db.commit()


Now = Annotated[datetime, Depends(get_current_time)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
