import pytest

from cumulo.api import create_api
from dev.app import create_dev_app
from dev.demo_data import seed_demo_data
from dev.settings import DevSettings
from tests.support.authenticator import SoftwareAuthenticator, register_passkey
from tests.support.clients import EMAIL, SessionClient, start_sign_in, verify_sign_in
from tests.support.fakes import START_TIME
from tests.support.questions import WRONG


@pytest.fixture
def app(database_url):
    return create_dev_app(DevSettings(database_url=database_url))


def seed_account(client, **fields):
    response = client.post("/dev/accounts", json={"email": EMAIL, **fields}).raise_for_status()
    return SessionClient(client, response.json()["sessionToken"])


def set_clock(client, now):
    client.put("/dev/clock", json={"now": now}).raise_for_status()


def test_the_fixed_code_signs_in(client):
    assert verify_sign_in(client, start_sign_in(client), code="000000").status_code == 200


def test_the_clock_can_be_set(client):
    set_clock(client, "2001-05-09T08:00:00Z")

    assert seed_account(client).get_json("/progress")["weekStart"] == "2001-05-07"


def test_null_restores_the_real_time(client):
    set_clock(client, "2001-05-09T08:00:00Z")

    set_clock(client, None)

    assert seed_account(client).get_json("/progress")["weekStart"] > "2020"


def test_an_account_is_updated_with_only_the_given_values(client):
    seed_account(client, totalXp=990, weeklyXp=10)

    progress = seed_account(client, weeklyXp=40).get_json("/progress")

    assert (progress["totalXp"], progress["weeklyXp"]) == (990, 40)


def test_seeded_history_has_improving_scores(client):
    attempts = seed_account(client, attemptCount=8).get_json("/attempts")["attempts"]

    assert len(attempts) == 8
    assert attempts[0]["scorePct"] < attempts[-1]["scorePct"]


def test_seeded_history_leaves_a_streak(client):
    set_clock(client, START_TIME.isoformat())

    progress = seed_account(client, attemptCount=8).get_json("/progress")

    assert progress["streakDays"] == 6


def test_seeded_history_leaves_mistakes(client):
    assert seed_account(client, attemptCount=8).get_json("/progress")["mistakes"] != []


def test_seeding_the_demo_data_twice_adds_nothing(run_in_transaction, connection):
    query = (
        "SELECT count(*), sum(total_xp), sum(attempt_count), (SELECT sum(xp) FROM weekly_scores)"
        " FROM users"
    )
    run_in_transaction(seed_demo_data, START_TIME)
    expected_totals = connection.execute(query).fetchone()

    run_in_transaction(seed_demo_data, START_TIME)

    assert connection.execute(query).fetchone() == expected_totals


def test_the_fake_explanation_says_that_it_is_a_sample(client):
    response = seed_account(client).request_explanation()

    assert response.json()["explanation"]["text"].startswith("This is a sample explanation")


def test_the_fake_explanation_names_the_selection(client):
    response = seed_account(client).request_explanation(selectedKeys=WRONG)

    assert "You chose: Service 1" in response.json()["explanation"]["text"]


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://localhost:5173", 200),
        ("http://127.0.0.1:49152", 200),
        ("http://localhost.example.com", 400),
    ],
)
def test_cors_allows_only_loopback_origins(client, origin, expected_status):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    assert client.options("/dev/accounts", headers=headers).status_code == expected_status


def test_a_passkey_can_be_added_from_the_preview(client):
    authenticator = SoftwareAuthenticator()
    authenticator.origin = "http://localhost:5173"

    assert register_passkey(seed_account(client), authenticator).status_code == 200


def test_the_development_routes_are_not_in_the_openapi_document(app):
    assert app.openapi() == create_api().openapi()
