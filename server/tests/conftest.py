from datetime import timedelta

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from cumulo.app import create_app
from cumulo.auth.sessions import create_session
from cumulo.content.service import Origin, import_shipped_banks, save_questions
from cumulo.integrations import Integrations
from cumulo.models import Base, ContentRevisionRow
from cumulo.rate_limits import RateLimits
from cumulo.settings import ProductionSettings, Settings
from cumulo.tokens import generate_email_code
from dev.accounts import AccountSeed, seed_account
from dev.databases import create_temporary_database
from dev.production import PUBLIC_URL
from dev.stand_ins import FakePurchaseVerifier
from tests.support.clients import EMAIL, OTHER_EMAIL, SessionClient
from tests.support.fakes import (
    START_TIME,
    FakeClock,
    RecordingExplanationClient,
    RecordingMailSender,
)
from tests.support.questions import BANK, build_question


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database("test") as url:
            yield url
    except psycopg.OperationalError:
        pytest.exit("Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.", returncode=1)


@pytest.fixture(autouse=True)
def isolate_settings(monkeypatch, tmp_path):
    """Hide the developer's environment variables and `.env` file."""
    monkeypatch.chdir(tmp_path)
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def explanation_client():
    return RecordingExplanationClient()


@pytest.fixture
def integrations(clock, mail_sender, explanation_client):
    return Integrations(
        clock=clock,
        mail_sender=mail_sender,
        generate_email_code=generate_email_code,
        rate_limits=RateLimits(),
        explanation_client=explanation_client,
        purchase_verifier=FakePurchaseVerifier(),
    )


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        public_url=PUBLIC_URL,
        support_email="support@example.com",
        apple_app_id="ABCDE12345.app.cumulo",
        android_cert_fingerprints=":".join(["FB"] * 32),
        ranking_poll_seconds=0.01,
    )


@pytest.fixture
def app(settings, integrations):
    return create_app(settings, integrations)


async def reset_database(db):
    for table in reversed(Base.metadata.sorted_tables):
        if table is not ContentRevisionRow.__table__:
            await db.execute(table.delete())
    await import_shipped_banks(db, BANK, START_TIME - timedelta(days=100))


async def run_operation(app, operation, *args):
    async with app.state.session_factory.begin() as db:
        return await operation(db, *args)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        client.portal.call(run_operation, app, reset_database)
        yield client


@pytest.fixture
def run_in_transaction(app, client):
    """Call a service function with a database session and the given arguments."""
    return lambda operation, *args: client.portal.call(run_operation, app, operation, *args)


@pytest.fixture
def sign_in(client, run_in_transaction, clock):
    def create_session_client(email=EMAIL, **seed):
        user = run_in_transaction(seed_account, AccountSeed(email=email, **seed), clock.now())
        session = run_in_transaction(create_session, user, clock.now())
        return SessionClient(client, session.session_token)

    return create_session_client


@pytest.fixture
def learner(sign_in):
    return sign_in()


@pytest.fixture
def other_learner(sign_in):
    return sign_in(OTHER_EMAIL)


@pytest.fixture
def premium_learner(sign_in):
    """Their premium ends one day after the start time."""
    return sign_in("subscriber@example.com", premium_until=START_TIME + timedelta(days=1))


@pytest.fixture
def edit_question(run_in_transaction, clock):
    def save_edit(question_id, **changes):
        question = build_question(question_id, **changes)
        return run_in_transaction(save_questions, [question], Origin.EDITOR, clock.now())

    return save_edit


@pytest.fixture
def engine(app):
    return app.state.session_factory.kw["bind"].sync_engine


@pytest.fixture
def count_queries(engine):
    statements = []
    event.listen(engine, "before_cursor_execute", lambda *args: statements.append(args))

    def count_queries_of(action):
        statements.clear()
        action()
        return len(statements)

    return count_queries_of
