from datetime import timedelta
from uuid import uuid4

from tests.support.attempts import build_answer
from tests.support.clients import get_error
from tests.support.fakes import START_TIME
from tests.support.questions import FREE_ID, FREE_IDS, PREMIUM_ID, WRONG


def fetch_questions(learner, upload_result):
    return learner.get_json(f"/attempts/{upload_result['attempt']['id']}/questions")["questions"]


def test_a_second_device_gets_the_uploaded_attempt(learner, sign_in):
    attempt = learner.upload_attempt()["attempt"]

    page = sign_in().get_json("/attempts")

    assert page == {"attempts": [attempt], "cursor": 1, "hasMore": False}


def test_a_stored_answer_has_every_uploaded_field_and_its_verdict(learner):
    answer = build_answer(FREE_ID, WRONG, flagged=True, answeredAt="2027-01-06T11:30:00.123Z")
    learner.upload_attempt([answer])

    [attempt] = learner.get_json("/attempts")["attempts"]

    assert attempt["answers"] == [{**answer, "domainId": "clf-1", "isCorrect": False}]


def test_history_is_paged_by_50(sign_in):
    learner = sign_in(attempt_count=51)

    first_page = learner.get_json("/attempts")
    second_page = learner.get_json("/attempts", since=first_page["cursor"])

    assert (len(first_page["attempts"]), first_page["hasMore"]) == (50, True)
    assert (len(second_page["attempts"]), second_page["hasMore"]) == (1, False)


def test_an_empty_page_keeps_the_cursor(learner):
    learner.upload_attempt()

    assert learner.get_json("/attempts", since=1) == {"attempts": [], "cursor": 1, "hasMore": False}


def test_a_cursor_ahead_of_the_database_restarts_the_history(learner):
    learner.upload_attempt()

    assert learner.get_json("/attempts", since=2) == learner.get_json("/attempts")


def test_a_late_upload_of_an_old_attempt_follows_the_cursor(learner):
    learner.upload_attempt()
    cursor = learner.get_json("/attempts")["cursor"]

    late_attempt = learner.upload_attempt(submitted_at=START_TIME - timedelta(days=9))["attempt"]

    assert learner.get_json("/attempts", since=cursor)["attempts"] == [late_attempt]


def test_the_questions_of_an_attempt_come_in_its_order(learner):
    question_ids = [FREE_IDS[2], FREE_IDS[0], FREE_IDS[1]]
    result = learner.upload_attempt([build_answer(question_id) for question_id in question_ids])

    assert [question["id"] for question in fetch_questions(learner, result)] == question_ids


def test_a_retired_question_stays_readable_with_its_current_text(learner, edit_question):
    result = learner.upload_attempt([build_answer(FREE_ID)])
    edit_question(FREE_ID, stem="Which service stores objects?", retired=True)

    [question] = fetch_questions(learner, result)

    assert (question["stem"], question["retired"]) == ("Which service stores objects?", True)


def test_premium_questions_of_an_attempt_stay_readable_after_a_lapse(premium_learner, clock):
    result = premium_learner.upload_attempt([build_answer(PREMIUM_ID)])
    clock.advance(days=2)

    assert fetch_questions(premium_learner, result)[0]["id"] == PREMIUM_ID


def test_an_unknown_attempt_is_not_found(learner):
    assert get_error(learner.get(f"/attempts/{uuid4()}/questions")) == (404, "not_found")
