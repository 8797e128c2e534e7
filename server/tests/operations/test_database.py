from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from cumulo.models import Base


def test_the_migrations_match_the_models(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_health_runs_one_query(client, count_queries):
    assert count_queries(lambda: client.get("/health").raise_for_status()) == 1


def test_the_server_recovers_from_dropped_connections(learner, connection):
    connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )

    assert learner.upload_attempt()["progress"]["totalXp"] == 96
