from datetime import UTC, datetime, timedelta

import pytest

from tests.support.attempts import build_answer, build_answers
from tests.support.fakes import START_TIME
from tests.support.questions import CORRECT, FREE_ID, SAA_IDS, UNANSWERED, WRONG


def upload_selection(learner, selected_keys, days_ago=0, **fields):
    answers = [build_answer(FREE_ID, selected_keys)]
    submitted_at = START_TIME - timedelta(days=days_ago)
    return learner.upload_attempt(answers, submitted_at, **fields)["progress"]


def get_streak(progress):
    return progress["streakDays"], progress["lastActiveDate"]


def test_a_new_user_starts_at_bronze_with_nothing(learner):
    assert learner.get_json("/progress") == {
        "totalXp": 0,
        "rankId": "bronze",
        "weekStart": "2027-01-04",
        "weeklyXp": 0,
        "streakDays": 0,
        "lastActiveDate": None,
        "mistakes": [],
    }


def test_20_xp_on_top_of_990_reaches_silver(sign_in):
    progress = sign_in(total_xp=990).upload_attempt(build_answers(0, 10))["progress"]

    assert (progress["totalXp"], progress["rankId"]) == (1010, "silver")


def test_a_second_device_gets_the_progress_that_an_upload_returned(learner, sign_in):
    expected_progress = learner.upload_attempt()["progress"]

    assert sign_in().get_json("/progress") == expected_progress


def test_xp_spans_both_certifications(learner):
    learner.upload_attempt(build_answers(1))

    result = learner.upload_attempt(build_answers(1, 0, SAA_IDS), certificationId="saa-c03")

    assert result["progress"]["totalXp"] == 60


@pytest.mark.parametrize("selected_keys", [WRONG, UNANSWERED])
def test_a_wrong_or_missing_answer_is_a_mistake(learner, selected_keys):
    assert upload_selection(learner, selected_keys)["mistakes"] == [
        {
            "questionId": FREE_ID,
            "wrongCount": 1,
            "consecutiveCorrect": 0,
            "cleared": False,
            "lastSeenAt": "2027-01-06T12:00:00.000Z",
        }
    ]


@pytest.mark.parametrize("seconds", [60, 2], ids=["credited", "rejected"])
def test_two_correct_redos_clear_a_mistake(learner, seconds):
    redo = {"mode": "review", "duration": timedelta(seconds=seconds)}
    upload_selection(learner, WRONG, days_ago=2)
    upload_selection(learner, CORRECT, days_ago=1, **redo)

    assert upload_selection(learner, CORRECT, **redo)["mistakes"] == []


def test_a_wrong_answer_reopens_a_cleared_mistake(learner):
    upload_selection(learner, WRONG, days_ago=3)
    upload_selection(learner, CORRECT, days_ago=2)
    upload_selection(learner, CORRECT, days_ago=1)

    [mistake] = upload_selection(learner, WRONG)["mistakes"]

    assert (mistake["wrongCount"], mistake["consecutiveCorrect"]) == (2, 0)


def test_a_late_wrong_answer_counts_before_newer_correct_ones(learner):
    upload_selection(learner, CORRECT)

    [mistake] = upload_selection(learner, WRONG, days_ago=1)["mistakes"]

    assert mistake["consecutiveCorrect"] == 1


@pytest.mark.parametrize(
    ("utc_offset_minutes", "expected_streak"),
    [(-480, (2, "2027-01-05")), (0, (1, "2027-01-05")), (780, (2, "2027-01-06"))],
)
def test_the_streak_counts_local_dates(learner, utc_offset_minutes, expected_streak):
    for hour in (6, 12):
        submitted_at = datetime(2027, 1, 5, hour, tzinfo=UTC)
        learner.upload_attempt(submitted_at=submitted_at, utcOffsetMinutes=utc_offset_minutes)

    assert get_streak(learner.get_json("/progress")) == expected_streak


def test_a_late_upload_fills_a_gap_in_the_streak(learner):
    upload_selection(learner, CORRECT, days_ago=2)
    upload_selection(learner, CORRECT)

    assert get_streak(upload_selection(learner, CORRECT, days_ago=1)) == (3, "2027-01-06")


def test_an_attempt_with_no_answer_starts_no_streak(learner):
    assert get_streak(upload_selection(learner, UNANSWERED)) == (0, None)


def test_an_attempt_dated_in_the_future_does_not_freeze_the_streak(learner, clock):
    learner.upload_attempt(submitted_at=START_TIME + timedelta(days=400))
    clock.advance(days=1)

    progress = learner.upload_attempt(submitted_at=clock.now())["progress"]

    assert get_streak(progress) == (2, "2027-01-07")
