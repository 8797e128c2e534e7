from datetime import timedelta

import pytest

from tests.support.attempts import build_answers
from tests.support.authenticator import SoftwareAuthenticator, register_passkey
from tests.support.clients import EMAIL, get_error
from tests.support.fakes import START_TIME


@pytest.fixture
def attempt(learner):
    return learner.upload_attempt()["attempt"]


@pytest.mark.parametrize(
    "path", ["/profile", "/attempts", "/progress", "/passkeys", "/entitlement", "/ai/usage"]
)
def test_one_users_activity_does_not_show_to_another(sign_in, other_learner, path):
    expected_body = other_learner.get_json(path)

    learner = sign_in(premium_until=START_TIME + timedelta(days=1))
    learner.upload_attempt()
    learner.request_explanation().raise_for_status()
    learner.patch("/profile", json={"displayName": "coldstart"}).raise_for_status()
    register_passkey(learner, SoftwareAuthenticator()).raise_for_status()

    assert other_learner.get_json(path) == expected_body


def test_another_users_attempt_is_not_found(other_learner, attempt):
    response = other_learner.get(f"/attempts/{attempt['id']}/questions")

    assert get_error(response) == (404, "not_found")


def test_reusing_another_users_attempt_id_makes_a_separate_attempt(learner, other_learner, attempt):
    result = other_learner.upload_attempt(build_answers(1), id=attempt["id"])

    assert result["attempt"]["length"] == 1
    assert learner.get_json("/attempts")["attempts"] == [attempt]


def test_another_users_explanations_are_not_listed(learner, other_learner, attempt):
    other_learner.request_explanation().raise_for_status()

    assert learner.get_json(f"/attempts/{attempt['id']}/questions")["explanations"] == []


def test_another_users_passkey_cannot_be_removed(learner, other_learner):
    passkey = register_passkey(learner, SoftwareAuthenticator()).json()

    assert get_error(other_learner.delete(f"/passkeys/{passkey['id']}")) == (404, "not_found")
    assert learner.get_json("/passkeys") == [passkey]


def test_a_profile_update_cannot_set_other_columns(learner, connection):
    learner.patch("/profile", json={"email": "new@example.com", "isEditor": True, "totalXp": 9})

    rows = connection.execute("SELECT email, is_editor, total_xp FROM users").fetchall()
    assert rows == [(EMAIL, False, 0)]
