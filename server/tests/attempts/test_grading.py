from datetime import UTC, datetime, timedelta

import pytest

from tests.support.attempts import build_answer, build_answers
from tests.support.fakes import START_TIME
from tests.support.questions import FREE_ID, MULTI_SELECT_ID, PREMIUM_IDS, SAA_IDS, WRONG


def test_7_of_10_passes_cloud_practitioner_with_96_xp(learner):
    attempt = learner.upload_attempt(build_answers(7, 3))["attempt"]

    assert (attempt["scorePct"], attempt["passed"], attempt["xpEarned"]) == (70, True, 96)


def test_7_of_10_fails_solutions_architect(learner):
    result = learner.upload_attempt(build_answers(7, 3, SAA_IDS), certificationId="saa-c03")

    assert (result["attempt"]["passed"], result["attempt"]["xpEarned"]) == (False, 76)


def test_the_claimed_xp_is_not_credited(learner):
    assert learner.upload_attempt(xpEarned=2000)["progress"]["totalXp"] == 96


@pytest.mark.parametrize(
    ("selected_keys", "expected"), [(["D", "B"], True), (["B", "C"], False), (["B"], False)]
)
def test_a_multi_select_answer_needs_the_exact_set(learner, selected_keys, expected):
    attempt = learner.upload_attempt([build_answer(MULTI_SELECT_ID, selected_keys)])["attempt"]

    assert attempt["answers"][0]["isCorrect"] is expected


def test_an_unanswered_question_earns_no_xp(learner):
    assert learner.upload_attempt([build_answer(FREE_ID, [])])["attempt"]["xpEarned"] == 0


@pytest.mark.parametrize(("state", "expected_xp"), [("submitted", 720), ("expired", 670)])
def test_only_a_submitted_full_simulation_earns_its_bonus(premium_learner, state, expected_xp):
    answers = build_answers(65, 0, PREMIUM_IDS)

    result = premium_learner.upload_attempt(answers, mode="simulation", state=state)

    assert result["attempt"]["xpEarned"] == expected_xp


@pytest.mark.parametrize("change", [{"correct_keys": WRONG}, {"retired": True}, {"is_free": False}])
def test_an_answer_is_scored_against_the_version_that_was_shown(learner, edit_question, change):
    edit_question(FREE_ID, **change)

    result = learner.upload_attempt([build_answer(questionVersion=1)])

    assert result["attempt"]["scorePct"] == 100


def test_an_answer_to_an_edited_version_is_scored_against_the_new_key(learner, edit_question):
    edit_question(FREE_ID, correct_keys=["C"])

    result = learner.upload_attempt([build_answer(FREE_ID, ["C"], questionVersion=2)])

    assert result["attempt"]["scorePct"] == 100


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"duration": timedelta(seconds=49)}, "too_fast"),
        ({"duration": timedelta(hours=-1)}, "too_fast"),
        ({"xpEarned": 2001}, "xp_limit"),
    ],
)
def test_a_rejected_attempt_keeps_its_xp_but_credits_none(learner, fields, expected_reason):
    result = learner.upload_attempt(**fields)

    attempt, progress = result["attempt"], result["progress"]
    assert (attempt["rejectionReason"], attempt["xpEarned"]) == (expected_reason, 96)
    assert (progress["totalXp"], progress["weeklyXp"]) == (0, 0)


@pytest.mark.parametrize("year", [1970, 2026, 2028, 2570])
def test_an_attempt_from_a_wrong_clock_earns_its_xp(learner, year):
    result = learner.upload_attempt(submitted_at=datetime(year, 1, 1, tzinfo=UTC))

    assert result["progress"]["totalXp"] == 96


def test_an_attempt_survives_a_clock_that_jumps_across_the_whole_range(learner):
    result = learner.upload_attempt(
        startedAt="1900-01-01T00:00:00Z", submittedAt="3000-01-01T00:00:00+23:59"
    )

    assert learner.get_json("/attempts")["attempts"] == [result["attempt"]]


def test_an_attempt_from_the_far_future_is_moved_to_the_present(learner):
    attempt = learner.upload_attempt(submitted_at=START_TIME + timedelta(days=400))["attempt"]

    assert attempt["startedAt"] == "2027-01-06T11:00:00.000Z"
    assert attempt["submittedAt"] == "2027-01-06T12:00:00.000Z"


def test_an_attempt_from_a_slightly_fast_clock_keeps_its_time(learner):
    attempt = learner.upload_attempt(submitted_at=START_TIME + timedelta(minutes=5))["attempt"]

    assert attempt["submittedAt"] == "2027-01-06T12:05:00.000Z"
