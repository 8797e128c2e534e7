import pytest

from cumulo.models import QuestionRow
from tests.admin.browser import EDITOR_EMAIL, Browser
from tests.support.questions import FREE_ID


@pytest.fixture
def browser(client, sign_in):
    """Signed out. The account of EDITOR_EMAIL has the editor role."""
    sign_in(EDITOR_EMAIL, is_editor=True)
    return Browser(client)


@pytest.fixture
def editor(browser, mail_sender):
    browser.sign_in(mail_sender).raise_for_status()
    return browser


@pytest.fixture
def get_stored(run_in_transaction):
    return lambda question_id=FREE_ID: run_in_transaction(
        lambda db: db.get(QuestionRow, question_id)
    )


@pytest.fixture
def report_question(learner):
    def post_report(question_id=FREE_ID, **fields):
        body = {"questionVersion": 1, "reason": "typo", **fields}
        learner.post(f"/questions/{question_id}/reports", json=body).raise_for_status()

    return post_report
