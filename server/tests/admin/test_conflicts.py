import pytest

from tests.admin.browser import extract_fields, extract_text
from tests.support.clients import run_concurrently
from tests.support.questions import FREE_ID


@pytest.fixture
def outdated_page(editor):
    """A form that was opened before another editor changed the topic and the correct key."""
    page = editor.open_question(FREE_ID)
    editor.save_question(FREE_ID, {"topic": "Storing photos", "correct_keys": ["C"]})
    return page


def test_the_second_editor_is_told_and_overwrites_nothing(editor, outdated_page, get_stored):
    page = editor.submit_form(outdated_page, {"topic": "Storing videos"})

    assert page.status_code == 409
    assert "Someone else changed this question" in extract_text(page)
    assert get_stored().topic == "Storing photos"


def test_a_field_that_both_changed_shows_both_changes(editor, outdated_page):
    page = editor.submit_form(outdated_page, {"topic": "Storing videos"})

    assert "Storing <del>files</del> <ins>photos</ins>" in page.text
    assert "Storing <del>files</del> <ins>videos</ins>" in page.text


def test_saving_again_keeps_both_editors_changes(editor, outdated_page, get_stored):
    conflict_page = editor.submit_form(outdated_page, {"stem": "Which one?"})

    editor.submit_form(conflict_page)

    stored = get_stored()
    assert (stored.topic, stored.correct_keys, stored.stem) == (
        "Storing photos",
        ["C"],
        "Which one?",
    )


def test_two_choices_of_correct_key_do_not_merge_into_a_multi_select(editor, outdated_page):
    page = editor.submit_form(outdated_page, {"correct_keys": ["D"]})

    assert extract_fields(page)["correct_keys"] == ["D"]


def test_a_further_change_during_a_conflict_is_another_conflict(editor, outdated_page):
    conflict_page = editor.submit_form(outdated_page, {"stem": "Which one?"})
    editor.save_question(FREE_ID, {"difficulty": "hard"})

    assert editor.submit_form(conflict_page).status_code == 409


def test_submitting_one_edit_twice_is_no_conflict(editor):
    page = editor.open_question(FREE_ID)
    editor.submit_form(page, {"topic": "Edited"})

    assert editor.submit_form(page, {"topic": "Edited"}).status_code == 200


def test_an_edit_does_not_restore_a_question_retired_meanwhile(editor, get_stored):
    page = editor.open_question(FREE_ID)
    editor.post(f"/questions/{FREE_ID}/retire")

    editor.submit_form(page, {"topic": "Edited"})

    assert (get_stored().topic, get_stored().retired) == ("Edited", True)


def test_of_simultaneous_edits_exactly_one_is_saved(editor):
    page = editor.open_question(FREE_ID)

    responses = run_concurrently(
        lambda number: editor.submit_form(page, {"topic": f"Edit {number}"}), range(5)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
