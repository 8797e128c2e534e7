from datetime import timedelta
from uuid import uuid4

import psycopg
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.attempts import build_answer, build_answers, build_attempt
from tests.support.clients import get_error, run_concurrently
from tests.support.fakes import START_TIME
from tests.support.questions import CORRECT, FREE_IDS, PREMIUM_IDS, UNANSWERED, WRONG


def test_a_retry_after_a_lost_response_gets_the_same_result(learner):
    attempt = build_attempt()
    expected_result = learner.post_json("/attempts", attempt)

    assert learner.post_json("/attempts", attempt) == expected_result


def test_a_repeated_id_cannot_change_the_stored_attempt(learner):
    expected_result = learner.upload_attempt(build_answers(0, 10))

    result = learner.upload_attempt(build_answers(10), id=expected_result["attempt"]["id"])

    assert result == expected_result


def test_20_simultaneous_copies_are_credited_once(learner):
    copies = [build_attempt()] * 20

    results = run_concurrently(lambda attempt: learner.post_json("/attempts", attempt), copies)

    assert all(result == results[0] for result in results)
    progress = learner.get_json("/progress")
    assert (progress["totalXp"], progress["weeklyXp"]) == (96, 96)


def test_20_simultaneous_attempts_are_all_credited(learner):
    run_concurrently(lambda _: learner.upload_attempt(), range(20))

    progress = learner.get_json("/progress")
    assert (progress["totalXp"], progress["weeklyXp"]) == (1920, 1920)
    assert [mistake["wrongCount"] for mistake in progress["mistakes"]] == [20, 20, 20]


def test_a_failed_commit_is_not_reported_as_success(learner, engine):
    def fail_commit(connection):
        raise psycopg.OperationalError("connection lost")

    engine.dialect.do_commit = fail_commit

    response = learner.post("/attempts", json=build_attempt())

    assert get_error(response) == (503, "database_unavailable")


def test_the_query_count_does_not_grow_with_the_length(learner, premium_learner, count_queries):
    short_answers = build_answers(1, 1)
    long_answers = build_answers(30, 35, PREMIUM_IDS)

    short_count = count_queries(lambda: learner.upload_attempt(short_answers))
    long_count = count_queries(lambda: premium_learner.upload_attempt(long_answers))

    assert long_count == short_count > 0


@st.composite
def generate_attempt(draw):
    selection = st.sampled_from([CORRECT, WRONG, UNANSWERED])
    selections = draw(st.dictionaries(st.sampled_from(FREE_IDS[:3]), selection, min_size=1))
    return build_attempt(
        [build_answer(question_id, keys) for question_id, keys in selections.items()],
        # Few distinct times, so that ties occur.
        submitted_at=START_TIME - timedelta(hours=12 * draw(st.integers(0, 7))),
        duration=timedelta(seconds=draw(st.sampled_from([2, 600]))),
        utcOffsetMinutes=draw(st.sampled_from([-480, 0, 780])),
        id=str(draw(st.uuids())),
    )


@st.composite
def generate_upload_orders(draw):
    attempts = draw(st.lists(generate_attempt(), min_size=2, max_size=6))
    repeats = draw(st.lists(st.sampled_from(attempts), max_size=3))
    chronological_order = sorted(attempts, key=lambda attempt: attempt["submittedAt"])
    return chronological_order, draw(st.permutations(attempts + repeats))


@settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    # Each example uses new accounts, so examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(upload_orders=generate_upload_orders())
def test_any_order_and_repetition_of_uploads_gives_the_same_progress(sign_in, upload_orders):
    def get_progress_after(attempts):
        learner = sign_in(f"{uuid4().hex}@example.com")
        for attempt in attempts:
            learner.post_json("/attempts", attempt)
        return learner.get_json("/progress")

    chronological_order, shuffled_order = upload_orders

    assert get_progress_after(shuffled_order) == get_progress_after(chronological_order)
