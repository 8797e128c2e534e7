import pytest
from hypothesis import given, reject, settings
from hypothesis import strategies as st
from pydantic import ValidationError

from cumulo.admin.transfer.download import dump_questions
from cumulo.content.question_files import QuestionFile, parse_question_files
from tests.support.questions import build_question

QUESTION = build_question(
    version=1,
    topic="Café menus",
    explanation="Object storage keeps any number of files in a bucket, and copies each of them.",
)


def parse_text(text):
    return parse_question_files([QuestionFile("bank.yaml", text.encode())])


def parse_edited_download(old_text, new_text):
    download = dump_questions([QUESTION])
    assert old_text in download
    return parse_text(download.replace(old_text, new_text))


@settings(derandomize=True, deadline=None)
@given(st.text() | st.text(" \t\n\u2028\ufeff#:-|'\"[],a"))
def test_any_valid_text_survives_a_download(text):
    try:
        question = build_question(
            version=1, stem=text, explanation=f"bucket {text}", keywords=["bucket", text]
        )
    except ValidationError:
        reject()

    assert parse_text(dump_questions([question])).questions == [question]


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        pytest.param("medium", "Medium", id="capitalized difficulty"),
        pytest.param("Object storage", "Object\N{NO-BREAK SPACE}storage", id="no-break space"),
        pytest.param("é", "e\N{COMBINING ACUTE ACCENT}", id="decomposed accent"),
        pytest.param("medium", "medium # or hard?", id="comment"),
    ],
)
def test_another_spelling_of_the_same_content_is_no_change(old_text, new_text):
    assert parse_edited_download(old_text, new_text).questions == [QUESTION]


def test_punctuation_typed_into_downloaded_prose_needs_no_quotes():
    [question] = parse_edited_download("of them.", "of them: the #1 benefit.").questions

    assert question.explanation.endswith("of them: the #1 benefit.")


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_cause"),
    [
        ("Café menus", "The #1 menu", '"#" at line 4 would cut off the text'),
        ("Café menus", "Menus: storage", 'put text that contains ": " in quotes'),
        ("- id: ", "- id:\N{NO-BREAK SPACE}", "an ordinary space follows the colon"),
        ("- id:", "```yaml\n- id:", "remove ``` lines"),
        ("[B]", "B", "must be a list"),
        ("  topic:", "  title: Menus\n  topic:", "is not a known field"),
    ],
)
def test_a_typing_mistake_gets_a_message_that_names_the_cause(old_text, new_text, expected_cause):
    [fault] = parse_edited_download(old_text, new_text).faults

    assert expected_cause in fault.message
