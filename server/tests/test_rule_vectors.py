"""The app's tests run the same vectors, so that its offline rules match these."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from cumulo.attempts import scoring
from cumulo.progress.mistakes import calculate_mistake
from cumulo.progress.ranks import get_rank_id
from cumulo.progress.streaks import calculate_streak, get_active_date
from cumulo.ranking.weeks import get_week_start

VECTORS = json.loads((Path(__file__).parents[2] / "test" / "ruleVectors.json").read_bytes())


def parametrize_vectors(rule):
    return pytest.mark.parametrize("vector", VECTORS[rule], ids=lambda vector: vector["name"])


@parametrize_vectors("correctness")
def test_correctness_matches_the_vector(vector):
    is_correct = scoring.is_correct_answer(vector["selectedKeys"], vector["correctKeys"])

    assert is_correct == vector["expected"]


@parametrize_vectors("score")
def test_score_matches_the_vector(vector):
    score_pct = scoring.calculate_score_pct(vector["correctCount"], vector["length"])

    assert score_pct == vector["expected"]


@parametrize_vectors("xp")
def test_xp_matches_the_vector(vector):
    xp = scoring.calculate_xp(
        mode=vector["mode"],
        state=vector["state"],
        length=vector["length"],
        correct_count=vector["correctCount"],
        attempted_count=vector["attemptedCount"],
        passed=vector["passed"],
    )

    assert xp == vector["expected"]


@parametrize_vectors("rank")
def test_rank_matches_the_vector(vector):
    assert get_rank_id(vector["totalXp"]) == vector["expected"]


@parametrize_vectors("rejection")
def test_rejection_matches_the_vector(vector):
    started_at = datetime.fromisoformat(vector["startedAt"])
    duration = datetime.fromisoformat(vector["submittedAt"]) - started_at

    reason = scoring.get_rejection_reason(duration, vector["length"], vector["xpEarned"])

    assert reason == vector["expected"]


@parametrize_vectors("weekStart")
def test_week_start_matches_the_vector(vector):
    week_start = get_week_start(datetime.fromisoformat(vector["instant"]))

    assert week_start.isoformat() == vector["expected"]


@parametrize_vectors("mistakes")
def test_mistake_matches_the_vector(vector):
    outcomes = [answer["isCorrect"] for answer in vector["answers"]]
    last_seen_at = datetime.fromisoformat(vector["answers"][-1]["submittedAt"])

    mistake = calculate_mistake("question", outcomes, last_seen_at)

    actual = mistake and mistake.model_dump(mode="json", by_alias=True, exclude={"question_id"})
    assert actual == vector["expected"]


@parametrize_vectors("streak")
def test_streak_matches_the_vector(vector):
    day_count, last_date = calculate_streak(
        get_active_date(
            datetime.fromisoformat(attempt["submittedAt"]),
            attempt["utcOffsetMinutes"],
            has_answer=attempt["hasAnswer"],
        )
        for attempt in vector["attempts"]
    )

    actual = {"streakDays": day_count, "lastActiveDate": last_date and last_date.isoformat()}
    assert actual == vector["expected"]
