import pytest

from cumulo.content.service import import_shipped_banks
from tests.admin.browser import extract_field_errors, extract_fields, extract_text
from tests.support.questions import BANK, FREE_ID, MULTI_SELECT_ID

MARKUP = '</textarea>"><script>alert(1)</script>'
NEW_ID = "clf-1.1-e001"


def list_drawable_ids(learner):
    return [
        question["id"] for question in learner.get_json("/questions", cert="clf-c02")["questions"]
    ]


def build_option_fields(key, text):
    return {f"option-{key}-text": text, f"option-{key}-rationale": text}


@pytest.fixture
def valid_fields(editor):
    return extract_fields(editor.open_question(FREE_ID))


def test_an_edit_reaches_learners_as_a_new_version(editor, learner):
    cursor = learner.get_json("/questions", cert="clf-c02")["cursor"]

    editor.save_question(FREE_ID, {"stem": "A need.\r\n\r\nWhich service?"})

    [question] = learner.get_json("/questions", cert="clf-c02", since=cursor)["questions"]
    assert (question["version"], question["stem"]) == (2, "A need.\n\nWhich service?")


def test_saving_an_unchanged_form_keeps_the_version(editor, get_stored):
    editor.save_question(MULTI_SELECT_ID, {"stem": "A need.\n\nWhich <two> services?"})

    page = editor.save_question(MULTI_SELECT_ID)

    assert "nothing new to save" in extract_text(page)
    assert get_stored(MULTI_SELECT_ID).version == 2


def test_the_task_sets_the_domain(editor, get_stored):
    editor.save_question(FREE_ID, {"task": "clf-4.2"})

    assert get_stored().domain_id == "clf-4"


def test_importing_the_shipped_banks_keeps_an_edit(editor, get_stored, run_in_transaction, clock):
    editor.save_question(FREE_ID, {"topic": "Edited"})

    run_in_transaction(import_shipped_banks, BANK, clock.now())

    assert get_stored().topic == "Edited"


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("topic", "a" * 46, "Must have at most 45 characters."),
        ("task", "", "Choose a task."),
        ("task", "saa-1.1", "Not a valid choice."),
        ("tier", "gold", "Not a valid choice."),
        ("stem", " ", "Must not be empty."),
        ("stem", "nul\0", "Must not contain control characters."),
        ("option-C-rationale", "", "Must not be empty."),
        ("correct_keys", [], "At least one option must be correct."),
        ("keywords", "bucket", "Must have at least 2, but has 1."),
        ("keywords", "bucket\r\nqueue", '"queue" is not in the explanation as whole words.'),
        ("reference_url", "javascript:alert(1)", "Must be an https:// URL."),
    ],
)
def test_an_error_appears_at_its_field(editor, name, value, expected_message):
    page = editor.save_question(FREE_ID, {name: value})

    assert (page.status_code, extract_field_errors(page)) == (422, {name: expected_message})


def test_an_invalid_form_keeps_what_was_typed(editor, valid_fields):
    changes = {"topic": "", "stem": MARKUP, "tier": "premium", "correct_keys": ["A", "E"]}
    changes |= build_option_fields("E", "Added")

    assert extract_fields(editor.save_question(FREE_ID, changes)) == valid_fields | changes


def test_one_of_four_options_cannot_be_removed(editor):
    page = editor.save_question(FREE_ID, build_option_fields("C", ""))

    assert list(extract_field_errors(page)) == ["option-C-text", "option-C-rationale"]


def test_removing_an_option_keeps_the_keys_of_the_others(editor, get_stored):
    editor.save_question(MULTI_SELECT_ID, build_option_fields("A", ""))

    assert [option["key"] for option in get_stored(MULTI_SELECT_ID).options] == list("BCDE")


def test_the_key_of_a_removed_option_is_not_offered_again(editor):
    fields = extract_fields(editor.save_question(MULTI_SELECT_ID, build_option_fields("E", "")))

    assert [key for key in "EFGH" if f"option-{key}-text" in fields] == ["F", "G"]


def test_a_new_question_can_be_drawn(editor, valid_fields, learner):
    editor.save_question("new", valid_fields)

    assert NEW_ID in list_drawable_ids(learner)


def test_each_new_question_gets_the_next_id(editor, valid_fields):
    editor.save_question("new", valid_fields)

    page = editor.save_question("new", valid_fields | {"stem": "Which other service?"})

    assert page.url.path == "/admin/questions/clf-1.1-e002"


def test_submitting_a_new_question_twice_adds_it_once(editor, valid_fields):
    editor.save_question("new", valid_fields)

    assert editor.save_question("new", valid_fields).url.path == f"/admin/questions/{NEW_ID}"


def test_a_new_question_needs_a_task(editor, valid_fields):
    page = editor.save_question("new", valid_fields | {"task": ""})

    assert extract_field_errors(page) == {"task": "Choose a task."}


@pytest.mark.parametrize("question_id", ["new", FREE_ID])
def test_a_request_without_fields_is_refused(editor, question_id):
    assert editor.post(f"/questions/{question_id}").status_code == 422


def test_a_retired_question_cannot_be_drawn(editor, learner):
    editor.post(f"/questions/{FREE_ID}/retire")

    assert FREE_ID not in list_drawable_ids(learner)


def test_a_restored_question_can_be_drawn_again(editor, learner, edit_question):
    edit_question(FREE_ID, retired=True)

    editor.post(f"/questions/{FREE_ID}/restore")

    assert FREE_ID in list_drawable_ids(learner)


def test_the_preview_highlights_the_longest_keyword_as_whole_words(editor, valid_fields):
    changes = {"explanation": "An S3 bucket, not S3s.", "keywords": "s3\r\ns3 bucket"}

    page = editor.post("/questions/preview", valid_fields | changes)

    assert "An <mark>S3 bucket</mark>, not S3s." in page.text


def test_the_preview_links_only_to_https(editor, valid_fields):
    page = editor.post(
        "/questions/preview", valid_fields | {"reference_url": "javascript:alert(1)"}
    )

    assert "javascript:" not in page.raise_for_status().text


@pytest.mark.parametrize("path", ["/", "/questions", f"/questions/{FREE_ID}"])
def test_markup_in_a_question_or_a_report_stays_text(editor, report_question, path):
    changes = dict.fromkeys(["topic", "stem", "option-A-text", "reference_title"], MARKUP)
    changes |= {"explanation": f"A bucket {MARKUP}", "keywords": f"bucket\n{MARKUP}"}
    editor.save_question(FREE_ID, changes).raise_for_status()
    report_question(comment=MARKUP)

    page = editor.get(path)

    assert MARKUP in extract_text(page)
    assert "<script>" not in page.text
