from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from pydantic_core import to_json
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

CONNECTION_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=0,
        # Under the app's 15 s timeout, so that an overloaded server still answers 503.
        pool_timeout=10,
        pool_pre_ping=True,
        connect_args={"connect_timeout": 5},
        # Parameters hold addresses and token hashes, which must not reach a logged exception.
        hide_parameters=True,
        json_serializer=to_json,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Open one transaction on its own connection, for commands that run outside the app."""
    engine = create_engine(database_url, pool_size=1)
    try:
        async with create_session_factory(engine).begin() as db:
            yield db
    finally:
        await engine.dispose()


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "cumulo:migrations")
    command.upgrade(config, "head")
