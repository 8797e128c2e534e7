import pytest
from fastapi import WebSocketDisconnect

from cumulo.ranking import live
from tests.support.fakes import NEXT_MONDAY


@pytest.fixture
def websocket(client):
    with client.websocket_connect("/ranking/live") as websocket:
        yield websocket


@pytest.fixture
def first_ranking(learner, websocket):
    websocket.send_json({"sessionToken": learner.session_token})
    return websocket.receive_json()


def receive_close(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code, disconnect.value.reason


def test_the_ranking_is_sent_at_once(learner, first_ranking):
    assert first_ranking == learner.get_json("/ranking/weekly")


def test_the_next_message_follows_another_users_upload(websocket, first_ranking, other_learner):
    other_learner.upload_attempt()

    assert [entry["xp"] for entry in websocket.receive_json()["entries"]] == [96]


def test_the_next_message_follows_the_weekly_reset(websocket, first_ranking, clock):
    clock.time = NEXT_MONDAY

    assert websocket.receive_json()["resetsAt"] == "2027-01-18T00:00:00.000Z"


@pytest.mark.parametrize("message", ['{"sessionToken": "unknown"}', "{}", "not json"])
def test_a_first_message_without_a_valid_token_is_refused(websocket, message):
    websocket.send_text(message)

    assert receive_close(websocket) == (4401, "unauthorized")


def test_a_binary_first_message_is_refused(websocket):
    websocket.send_bytes(b"\xff")

    assert receive_close(websocket) == (4401, "unauthorized")


def test_signing_out_closes_the_socket(websocket, first_ranking, learner):
    learner.post("/auth/signout")

    assert receive_close(websocket) == (4401, "unauthorized")


def test_deleting_the_account_closes_the_socket(websocket, first_ranking, learner):
    learner.delete("/account")

    assert receive_close(websocket) == (4401, "account_deleted")


def test_a_client_that_sends_nothing_is_disconnected(client, monkeypatch):
    monkeypatch.setattr(live, "SUBSCRIPTION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/ranking/live") as websocket:
        assert receive_close(websocket) == (4408, "")
