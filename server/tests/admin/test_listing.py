import pytest

from cumulo.admin.listing.search import PAGE_SIZE
from tests.admin.browser import extract_question_ids, extract_text
from tests.support.questions import (
    BANK,
    FREE_ID,
    MULTI_SELECT_ID,
    PREMIUM_IDS,
    SAA_IDS,
)


@pytest.fixture
def list_ids(editor):
    return lambda **params: extract_question_ids(
        editor.get("/questions", **params).raise_for_status()
    )


def test_the_pages_list_every_question_once(list_ids):
    listed_ids = [question_id for page in range(1, 6) for question_id in list_ids(page=page)]

    assert listed_ids == sorted(question.id for question in BANK)


def test_a_page_beyond_the_end_gives_the_last_page(list_ids):
    assert list_ids(page=10**30) == SAA_IDS[-1:]


def test_page_links_keep_the_filters(editor):
    assert 'href="?tier=premium&amp;page=2"' in editor.get("/questions", tier="premium").text


@pytest.mark.parametrize(
    ("params", "expected_ids"),
    [
        ({"certification": "saa-c03"}, SAA_IDS),
        ({"domain": "clf-2"}, [MULTI_SELECT_ID]),
        ({"tier": "premium"}, PREMIUM_IDS[:PAGE_SIZE]),
        ({"tier": "free", "domain": "clf-3"}, []),
        ({"search": MULTI_SELECT_ID}, [MULTI_SELECT_ID]),
        ({"search": "%"}, []),
        ({"search": "text"}, []),
    ],
)
def test_a_filter_lists_only_its_matches(list_ids, params, expected_ids):
    assert list_ids(**params) == expected_ids


def test_search_matches_every_word_in_any_field_and_case(list_ids, edit_question):
    edit_question(FREE_ID, topic="Café menus")

    assert list_ids(search="RATIONALE café bucket") == [FREE_ID]


def test_the_status_filter_separates_retired_from_live_questions(list_ids, edit_question):
    edit_question(FREE_ID, retired=True)

    assert list_ids(status="retired") == [FREE_ID]
    assert FREE_ID not in list_ids(status="live")


def test_the_reported_filter_lists_a_question_once(list_ids, report_question):
    report_question()
    report_question(reason="unclear")

    assert list_ids(reported="true") == [FREE_ID]


def test_no_match_offers_to_clear_the_filters(editor):
    page = editor.get("/questions", search="mainframe")

    assert "remove a filter. Clear filters" in extract_text(page)


def test_coverage_compares_live_questions_with_the_exam_weight(editor, edit_question):
    edit_question(FREE_ID, retired=True)

    assert "Cloud Concepts 27% 24 questions Exam weight 24%" in extract_text(editor.get("/"))


def test_coverage_marks_a_domain_that_is_below_its_weight(editor):
    assert "Support Needs more 0% 0 questions Exam weight 12%" in extract_text(editor.get("/"))


@pytest.mark.parametrize(
    ("path", "expected_text"), [("/", "0 live · 0 free"), ("/questions", "No questions yet")]
)
def test_an_empty_database_has_an_empty_state(editor, connection, path, expected_text):
    connection.execute("TRUNCATE questions CASCADE")

    assert expected_text in extract_text(editor.get(path))
