import pytest
from psycopg import sql

from cumulo.jobs import CLEANUP_LOCK_ID, create_scheduler
from tests.support.clients import start_sign_in

EXPIRING_TABLES = ["sign_in_requests", "sessions", "passkey_challenges", "rate_limits"]


@pytest.fixture(autouse=True)
def fill_tables(client, learner):
    start_sign_in(client)
    client.post("/auth/passkey/challenge")


@pytest.fixture
def run_scheduled_job(app, client, clock):
    [job] = create_scheduler(app.state.session_factory, clock).get_jobs()
    return lambda: client.portal.call(job.func, *job.args)


def list_nonempty_tables(connection):
    return [
        name
        for name in EXPIRING_TABLES
        if connection.execute(sql.SQL("SELECT 1 FROM {}").format(sql.Identifier(name))).rowcount
    ]


def test_expired_rows_are_deleted(run_scheduled_job, clock, connection):
    clock.advance(days=30)

    run_scheduled_job()

    assert list_nonempty_tables(connection) == []


def test_rows_that_have_not_expired_are_kept(run_scheduled_job, clock, connection):
    clock.advance(minutes=4)

    run_scheduled_job()

    assert list_nonempty_tables(connection) == EXPIRING_TABLES


def test_the_job_is_skipped_while_another_worker_runs_it(run_scheduled_job, clock, connection):
    connection.execute("SELECT pg_advisory_lock(%s)", [CLEANUP_LOCK_ID])
    clock.advance(days=30)

    run_scheduled_job()

    assert list_nonempty_tables(connection) == EXPIRING_TABLES
