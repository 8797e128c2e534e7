"""Creates and drops the databases that development, the tests and the benchmarks use."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from cumulo.database import migrate_database
from cumulo.settings import load_settings
from dev.settings import DevSettings


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(statement.format(sql.Identifier(name)))


def vacuum_database(database_url: str) -> None:
    """Do after seeding what autovacuum would otherwise do during a measurement."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("VACUUM ANALYZE")


def terminate_connections(database_url: str) -> None:
    """Signal all of this role's connections to the database to close."""
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [get_database_name(database_url)],
        )


def drop_database(database_url: str) -> None:
    # WITH (FORCE) fails for a role that is no superuser while autovacuum is running.
    terminate_connections(database_url)
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))


@contextmanager
def create_temporary_database(label: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    base_url = load_settings(DevSettings).database_url
    database_url = replace_database_name(base_url, f"cumulo_{label}_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
