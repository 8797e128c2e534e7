import pytest

from tests.support.clients import get_error
from tests.support.questions import FREE_ID


def post_report(learner, **fields):
    body = {"questionVersion": 1, "reason": "outdated", **fields}
    return learner.post(f"/questions/{FREE_ID}/reports", json=body)


def test_a_report_is_stored_with_the_version_that_was_shown(learner, edit_question, connection):
    edit_question(FREE_ID, topic="Storing objects")

    post_report(learner, comment=" The <b>limit</b> changed. ").raise_for_status()

    rows = connection.execute(
        "SELECT question_id, question_version, reason, comment, resolved_at FROM question_reports"
    )
    assert rows.fetchall() == [(FREE_ID, 1, "outdated", "The <b>limit</b> changed.", None)]


def test_a_report_on_an_unknown_version_is_not_found(learner):
    assert get_error(post_report(learner, questionVersion=2)) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"comment": "a" * 501}, {"comment": "\0"}, {"reason": "hard"}])
def test_an_invalid_report_is_refused(learner, fields):
    assert get_error(post_report(learner, **fields)) == (422, "validation_error")


def test_reports_are_rate_limited(learner):
    for _ in range(30):
        post_report(learner).raise_for_status()

    assert get_error(post_report(learner)) == (429, "rate_limited")
