"""How commands reach the database and report a failure."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import psycopg
import typer
from psycopg.errors import InsufficientPrivilege, UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.database import open_standalone_transaction
from cumulo.settings import DatabaseSettings, SettingsError, load_settings

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def report_setup_errors() -> Iterator[None]:
    """Replace the traceback of a settings or database problem with what to do about it."""
    try:
        yield
    except SettingsError as error:
        exit_with_error(str(error))
    except (OperationalError, psycopg.OperationalError, InsufficientPrivilege) as error:
        cause = str(error).partition("\n")[0]
        exit_with_error(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL "
            f"(postgresql://user:password@host/database) in the environment or .env. Cause: {cause}"
        )
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        exit_with_error("The database schema is out of date. Run `cumulo migrate`.")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_operation(database_url: str) -> Result:
        async with open_standalone_transaction(database_url) as db:
            return await operation(db)

    with report_setup_errors():
        return asyncio.run(run_operation(load_settings(DatabaseSettings).database_url))
