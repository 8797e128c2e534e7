import pytest

from tests.support.clients import get_error
from tests.support.questions import (
    FREE_ID,
    FREE_IDS,
    MULTI_SELECT_ID,
    PREMIUM_ID,
    PREMIUM_IDS,
    SAA_IDS,
)


def fetch_questions(learner, cert="clf-c02", **params):
    return learner.get_json("/questions", cert=cert, **params)


def get_ids(delta):
    return [question["id"] for question in delta["questions"]]


@pytest.fixture
def cursor(learner):
    return fetch_questions(learner)["cursor"]


def test_certifications_have_their_exam_format(learner):
    fields = ("id", "code", "name", "passMarkPct", "timeLimitMin", "fullLength")

    certifications = learner.get_json("/certifications")

    assert [tuple(item[field] for field in fields) for item in certifications] == [
        ("clf-c02", "CLF-C02", "Cloud Practitioner", 70, 90, 65),
        ("saa-c03", "SAA-C03", "Solutions Architect Associate", 72, 130, 65),
    ]


def test_certifications_have_their_domain_weights(learner):
    certifications = learner.get_json("/certifications")

    weights = [[domain["weightPct"] for domain in item["domains"]] for item in certifications]
    assert weights == [[24, 30, 34, 12], [30, 26, 24, 20]]


def test_question_counts_leave_out_retired_questions(learner, edit_question):
    edit_question(FREE_ID, retired=True)

    certification = learner.get_json("/certifications")[0]

    assert (certification["questionCount"], certification["freeQuestionCount"]) == (90, 25)


def test_a_free_user_gets_only_free_questions(learner):
    assert get_ids(fetch_questions(learner)) == [*FREE_IDS, MULTI_SELECT_ID]


def test_a_premium_user_gets_the_whole_bank(premium_learner):
    assert get_ids(fetch_questions(premium_learner)) == [*FREE_IDS, MULTI_SELECT_ID, *PREMIUM_IDS]


def test_certifications_do_not_share_questions(premium_learner):
    assert get_ids(fetch_questions(premium_learner, "saa-c03")) == SAA_IDS


def test_type_and_required_count_follow_from_the_key(learner):
    questions = fetch_questions(learner)["questions"]

    formats = {item["id"]: (item["type"], item["requiredCount"]) for item in questions}
    assert (formats[FREE_ID], formats[MULTI_SELECT_ID]) == (("single", 1), ("multi", 2))


def test_an_unchanged_bank_gives_an_empty_delta(learner, cursor):
    delta = fetch_questions(learner, since=cursor)

    assert delta == {"questions": [], "removedIds": [], "cursor": cursor, "isSnapshot": False}


def test_a_delta_holds_the_new_version_of_a_changed_question(learner, cursor, edit_question):
    edit_question(FREE_ID, stem="Which service stores objects?")

    [question] = fetch_questions(learner, since=cursor)["questions"]

    assert (question["version"], question["stem"]) == (2, "Which service stores objects?")


@pytest.mark.parametrize("change", [{"retired": True}, {"is_free": False}])
def test_a_delta_removes_a_question_that_cannot_be_drawn(learner, cursor, edit_question, change):
    edit_question(FREE_ID, **change)

    delta = fetch_questions(learner, since=cursor)

    assert (delta["questions"], delta["removedIds"]) == ([], [FREE_ID])


def test_a_free_delta_does_not_hold_a_changed_premium_question(learner, cursor, edit_question):
    edit_question(PREMIUM_ID, stem="Which service stores objects?")

    assert fetch_questions(learner, since=cursor)["questions"] == []


def test_a_snapshot_leaves_out_retired_questions(premium_learner, edit_question):
    edit_question(FREE_ID, retired=True)

    assert FREE_ID not in get_ids(fetch_questions(premium_learner))


def test_a_lapse_of_premium_gives_a_free_snapshot(premium_learner, clock):
    premium_cursor = fetch_questions(premium_learner)["cursor"]
    clock.advance(days=1)

    delta = fetch_questions(premium_learner, since=premium_cursor)

    assert (delta["isSnapshot"], get_ids(delta)) == (True, [*FREE_IDS, MULTI_SELECT_ID])


def test_an_upgrade_to_premium_gives_a_full_snapshot(premium_learner, cursor):
    delta = fetch_questions(premium_learner, since=cursor)

    assert (delta["isSnapshot"], len(delta["questions"])) == (True, 91)


@pytest.mark.parametrize("since", ["", "\0", "saa-c03:free:1", "clf-c02:free:" + "9" * 30])
def test_an_unusable_cursor_gives_a_snapshot(learner, since):
    assert fetch_questions(learner, since=since) == fetch_questions(learner)


def test_an_unknown_certification_is_not_found(learner):
    assert get_error(learner.get("/questions?cert=dva-c02")) == (404, "not_found")


def test_the_bank_is_compressed(learner):
    response = learner.get("/questions?cert=clf-c02", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
