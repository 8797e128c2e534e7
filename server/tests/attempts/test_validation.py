import pytest

from tests.support.attempts import build_answer, build_answers, build_attempt
from tests.support.clients import get_error
from tests.support.questions import FREE_ID, FREE_IDS, PREMIUM_ID, PREMIUM_IDS, SAA_IDS


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("questionId", "clf-1.1-999", (422, "unknown_question")),
        ("questionVersion", 2, (422, "unknown_question")),
        ("questionId", FREE_ID, (422, "duplicate_question")),
        ("questionId", SAA_IDS[0], (422, "certification_mismatch")),
        ("questionId", PREMIUM_ID, (403, "premium_required")),
        ("selectedKeys", ["E"], (422, "invalid_option")),
        ("selectedKeys", ["A", "B"], (422, "invalid_option")),
        ("selectedKeys", ["B", "B"], (422, "validation_error")),
        ("optionOrder", ["A", "B", "C"], (422, "invalid_option")),
        ("questionVersion", 2**31, (422, "validation_error")),
    ],
)
def test_an_invalid_answer_is_refused_by_field_name(learner, field, value, expected_error):
    answers = [build_answer(FREE_ID), build_answer(FREE_IDS[1], **{field: value})]

    response = learner.post("/attempts", json=build_attempt(answers))

    assert get_error(response) == expected_error
    assert response.json()["message"].startswith("answers.1.")
    assert field in response.json()["message"]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("certificationId", "dva-c02", "unknown_certification"),
        ("id", "1", "validation_error"),
        ("state", "in_progress", "validation_error"),
        ("answers", [], "validation_error"),
        ("answers", [build_answer()] * 66, "validation_error"),
        ("submittedAt", "9999-12-31T23:59:59-12:00", "validation_error"),
        ("startedAt", "0001-01-01T00:00:00+12:00", "validation_error"),
        ("startedAt", "2027-01-06T11:00:00", "validation_error"),
        ("utcOffsetMinutes", 1440, "validation_error"),
        ("xpEarned", 10**30, "validation_error"),
    ],
)
def test_an_invalid_attempt_is_refused_by_field_name(learner, field, value, expected_code):
    response = learner.post("/attempts", json=build_attempt(**{field: value}))

    assert get_error(response) == (422, expected_code)
    assert response.json()["message"].startswith(f"{field}: ")


def test_a_refused_attempt_changes_nothing(learner):
    expected_progress = learner.get_json("/progress")

    learner.post("/attempts", json=build_attempt([*build_answers(7, 3), build_answer(PREMIUM_ID)]))

    assert learner.get_json("/progress") == expected_progress
    assert learner.get_json("/attempts")["attempts"] == []


@pytest.mark.parametrize(("length", "expected_status"), [(20, 200), (21, 403)])
def test_a_free_attempt_holds_at_most_20_questions(learner, length, expected_status):
    response = learner.post("/attempts", json=build_attempt(build_answers(length)))

    assert response.status_code == expected_status


def test_a_full_simulation_uploads_after_premium_lapsed(premium_learner, clock):
    clock.advance(days=2)

    result = premium_learner.upload_attempt(build_answers(65, 0, PREMIUM_IDS), mode="simulation")

    assert result["progress"]["totalXp"] == 720


def test_a_version_published_after_the_lapse_is_refused(premium_learner, clock, edit_question):
    clock.advance(days=2)
    edit_question(PREMIUM_ID, topic="Storing objects")
    attempt = build_attempt([build_answer(PREMIUM_ID, questionVersion=2)])

    assert get_error(premium_learner.post("/attempts", json=attempt)) == (403, "premium_required")
