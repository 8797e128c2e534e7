import asyncio
from collections import Counter

import pytest

from tests.support.clients import get_error, run_concurrently
from tests.support.questions import FREE_ID, FREE_IDS


def test_an_explanation_counts_toward_the_free_limit(learner):
    usage = learner.request_explanation().json()["usage"]

    assert usage == learner.get_json("/ai/usage") == {"date": "2027-01-06", "count": 1, "limit": 3}


def test_the_model_is_not_called_at_the_limit(sign_in, explanation_client):
    response = sign_in(ai_usage_count=3).request_explanation()

    assert get_error(response) == (429, "ai_quota_exceeded")
    assert explanation_client.prompts == []


def test_exactly_3_of_20_simultaneous_requests_succeed(learner):
    responses = run_concurrently(learner.request_explanation, FREE_IDS[:20])

    assert Counter(map(get_error, responses)) == {(200, None): 3, (429, "ai_quota_exceeded"): 17}


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 429), (0, 200)])
def test_the_quota_resets_at_midnight_utc(sign_in, clock, offset_seconds, expected_status):
    learner = sign_in(ai_usage_count=3)

    clock.advance(hours=12, seconds=offset_seconds)

    assert learner.request_explanation().status_code == expected_status


def test_premium_has_no_daily_limit(premium_learner):
    run_concurrently(premium_learner.request_explanation, FREE_IDS[:5])

    usage = premium_learner.get_json("/ai/usage")
    assert (usage["count"], usage["limit"]) == (5, None)


def test_a_failed_call_is_not_counted(learner, explanation_client):
    explanation_client.is_failing = True

    assert get_error(learner.request_explanation()) == (502, "ai_failed")
    assert learner.get_json("/ai/usage")["count"] == 0


def test_failing_calls_are_rate_limited(learner, explanation_client):
    explanation_client.is_failing = True
    for _ in range(30):
        learner.request_explanation()

    assert get_error(learner.request_explanation()) == (429, "rate_limited")


def test_a_stored_explanation_is_free_even_at_the_limit(sign_in):
    learner = sign_in(ai_usage_count=2)
    expected_result = learner.request_explanation().raise_for_status().json()

    assert learner.request_explanation().json() == expected_result


def test_two_simultaneous_copies_of_a_request_count_once(learner, explanation_client):
    explanation_client.on_call = asyncio.Barrier(2).wait

    first, second = run_concurrently(learner.request_explanation, [FREE_ID, FREE_ID])

    assert first.json()["explanation"] == second.json()["explanation"]
    assert learner.get_json("/ai/usage")["count"] == 1
