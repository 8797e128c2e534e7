import re
from uuid import uuid4

import pytest

from cumulo.enums import ReportReason
from tests.admin.browser import extract_question_ids, extract_text
from tests.support.questions import FREE_ID, MULTI_SELECT_ID


def resolve_first_report(editor):
    return editor.post(re.search(r"/reports/.+?/resolve", editor.open_question(FREE_ID).text)[0])


@pytest.mark.parametrize("reason", ReportReason)
def test_a_report_appears_beside_its_question_only(editor, report_question, reason):
    report_question(reason=reason, comment="Please check this.")

    assert "Please check this." in editor.open_question(FREE_ID).text
    assert "Please check this." not in editor.open_question(MULTI_SELECT_ID).text


def test_the_overview_lists_the_newest_report_first(editor, report_question, clock):
    report_question(FREE_ID)
    clock.advance(minutes=1)
    report_question(MULTI_SELECT_ID)

    assert extract_question_ids(editor.get("/")) == [MULTI_SELECT_ID, FREE_ID]


def test_resolving_a_report_leaves_the_others_open(editor, report_question):
    report_question()
    report_question(reason="unclear")

    assert "Reports 1 open" in extract_text(resolve_first_report(editor))


def test_a_question_with_only_resolved_reports_is_not_listed_as_reported(editor, report_question):
    report_question()

    resolve_first_report(editor)

    assert "No questions match" in editor.get("/questions", reported="true").text


def test_resolving_an_unknown_report_gives_404(editor):
    assert editor.post(f"/reports/{uuid4()}/resolve").status_code == 404
