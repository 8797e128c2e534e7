import pytest

from cumulo.content.service import Origin, import_shipped_banks, save_questions
from tests.support.clients import run_concurrently
from tests.support.fakes import START_TIME
from tests.support.questions import BANK, FREE_ID, build_question

OTHER_QUESTIONS = [question for question in BANK if question.id != FREE_ID]


@pytest.fixture
def import_banks(run_in_transaction):
    """Import the shipped banks with the given questions in place of the question FREE_ID."""
    return lambda *questions: run_in_transaction(
        import_shipped_banks, [*questions, *OTHER_QUESTIONS], START_TIME
    )


@pytest.fixture
def get_stored(connection):
    query = "SELECT version, topic, retired FROM questions WHERE id = %s"
    return lambda question_id=FREE_ID: connection.execute(query, [question_id]).fetchone()


def test_importing_the_same_banks_again_changes_nothing(import_banks, learner):
    expected_bank = learner.get_json("/questions", cert="clf-c02")

    result = import_banks(build_question())

    assert len(result.unchanged_ids) == len(BANK)
    assert learner.get_json("/questions", cert="clf-c02") == expected_bank


def test_each_shipped_correction_raises_the_version(import_banks, get_stored):
    import_banks(build_question(topic="First correction"))

    result = import_banks(build_question(topic="Second correction"))

    assert result.changed_ids == [FREE_ID]
    assert get_stored() == (3, "Second correction", False)


def test_an_import_never_overwrites_an_editors_edit(import_banks, edit_question, get_stored):
    edit_question(FREE_ID, topic="Edited")

    result = import_banks(build_question(topic="Corrected"))

    assert result.skipped_ids == [FREE_ID]
    assert get_stored() == (2, "Edited", False)


def test_an_import_does_not_restore_what_an_editor_retired(import_banks, edit_question, get_stored):
    edit_question(FREE_ID, retired=True)

    import_banks(build_question())

    assert get_stored() == (2, "Storing files", True)


def test_a_reverted_edit_no_longer_blocks_corrections(import_banks, edit_question):
    edit_question(FREE_ID, retired=True)
    edit_question(FREE_ID, retired=False)

    assert import_banks(build_question(topic="Corrected")).changed_ids == [FREE_ID]


def test_an_edit_that_the_banks_adopted_no_longer_blocks_corrections(import_banks, edit_question):
    edit_question(FREE_ID, topic="Edited")
    import_banks(build_question(topic="Edited"))

    assert import_banks(build_question(topic="Corrected")).changed_ids == [FREE_ID]


def test_a_question_dropped_from_the_banks_is_retired(import_banks, get_stored):
    import_banks()

    assert get_stored() == (2, "Storing files", True)


def test_a_question_that_returns_to_the_banks_is_restored(import_banks, get_stored):
    import_banks()

    import_banks(build_question())

    assert get_stored() == (3, "Storing files", False)


def test_an_import_keeps_a_question_that_an_editor_added(import_banks, edit_question, get_stored):
    edit_question("clf-1.1-900")

    import_banks(build_question())

    assert get_stored("clf-1.1-900") == (1, "Storing files", False)


def test_a_stored_question_that_breaks_a_newer_rule_can_be_corrected(import_banks):
    import_banks(build_question().model_copy(update={"keywords": []}))

    assert import_banks(build_question()).changed_ids == [FREE_ID]


def test_line_endings_and_outer_whitespace_are_not_a_change(edit_question):
    edit_question(FREE_ID, stem="A need.\n\nWhich service?")

    result = edit_question(FREE_ID, stem=" A need.\r\n\r\nWhich service?\r\n")

    assert result.unchanged_ids == [FREE_ID]


def test_simultaneous_edits_each_get_a_version(edit_question, get_stored):
    run_concurrently(lambda number: edit_question(FREE_ID, topic=f"Edit {number}"), range(5))

    assert get_stored()[0] == 6


def test_the_query_count_does_not_grow_with_the_question_count(run_in_transaction, count_queries):
    def add_questions(numbers):
        questions = [build_question(f"saa-2.1-{number:03}") for number in numbers]
        run_in_transaction(save_questions, questions, Origin.EDITOR, START_TIME)

    expected_count = count_queries(lambda: add_questions([0]))

    assert count_queries(lambda: add_questions(range(1, 500))) == expected_count
