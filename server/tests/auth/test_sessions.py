from hashlib import sha256

from tests.support.clients import SessionClient, get_error


def test_an_unknown_token_is_refused(client):
    assert get_error(SessionClient(client, "unknown").get("/profile")) == (401, "unauthorized")


def test_signing_out_ends_the_session(learner):
    learner.post("/auth/signout")

    assert get_error(learner.get("/profile")) == (401, "unauthorized")


def test_signing_out_keeps_the_sessions_of_other_devices(sign_in):
    first_device, second_device = sign_in(), sign_in()

    first_device.post("/auth/signout")

    assert second_device.get("/profile").status_code == 200


def test_a_session_ends_after_30_idle_days(learner, clock):
    clock.advance(days=30)

    assert get_error(learner.get("/profile")) == (401, "unauthorized")


def test_a_request_extends_the_session(learner, clock):
    clock.advance(days=29)
    learner.get("/profile")
    clock.advance(days=29)

    assert learner.get("/profile").status_code == 200


def test_the_token_is_stored_as_a_hash(learner, connection):
    rows = connection.execute("SELECT token_hash FROM sessions").fetchall()

    assert rows == [(sha256(learner.session_token.encode()).digest(),)]
