import codecs

import pytest
import yaml

from cumulo.admin.transfer.router import MAX_UPLOAD_BYTES
from cumulo.api import MAX_BODY_BYTES
from cumulo.content.question_files import parse_question_files, read_shipped_files
from cumulo.content.service import import_shipped_banks
from tests.admin.browser import extract_text
from tests.support.questions import BANK, FREE_ID, FREE_IDS, SAA_IDS, build_question_data

NEW_ID = "clf-4.1-001"


@pytest.fixture
def outdated_entry(editor):
    """The download of a question that another editor has changed since."""
    [entry] = yaml.safe_load(editor.get("/files/download", search=FREE_ID).content)
    editor.save_question(FREE_ID, {"topic": "Edited meanwhile"})
    return entry


def test_a_download_holds_the_filtered_questions(editor):
    response = editor.get("/files/download", certification="saa-c03")

    assert [entry["id"] for entry in yaml.safe_load(response.content)] == SAA_IDS


def test_a_download_is_named_after_its_certification_and_date(editor):
    headers = editor.get("/files/download", domain="saa-1").headers

    assert headers["Content-Disposition"] == 'attachment; filename="cumulo-saa-c03-2027-01-06.yaml"'


def test_uploading_a_download_of_the_shipped_banks_changes_nothing(
    editor, run_in_transaction, clock
):
    shipped_questions = parse_question_files(read_shipped_files()).questions
    run_in_transaction(import_shipped_banks, shipped_questions, clock.now())
    editor.post(f"/questions/{FREE_ID}/retire")

    page = editor.upload_files(editor.get("/files/download").content)

    assert "Added 0 Changed 0" in extract_text(page)


def test_a_download_saved_on_windows_changes_nothing(editor, edit_question):
    edit_question(FREE_ID, stem="A café.\n\nWhich service?")
    data = codecs.BOM_UTF8 + editor.get("/files/download").content.replace(b"\n", b"\r\n")

    assert f"Unchanged {len(BANK)}" in extract_text(editor.upload_files(data))


def test_an_upload_says_what_it_added_and_changed(editor):
    page = editor.upload_entries(
        build_question_data(NEW_ID),
        build_question_data(FREE_ID, topic="Edited"),
        build_question_data(FREE_IDS[1]),
    )

    assert f"Added 1 {NEW_ID} Changed 1 {FREE_ID} Unchanged 1" in extract_text(page)


def test_importing_the_shipped_banks_keeps_an_upload(editor, get_stored, run_in_transaction, clock):
    editor.upload_entries(build_question_data(topic="Edited"))

    run_in_transaction(import_shipped_banks, BANK, clock.now())

    assert get_stored().topic == "Edited"


def test_one_invalid_file_keeps_the_others_from_being_saved(editor, get_stored):
    page = editor.upload_files(yaml.safe_dump([build_question_data(NEW_ID)]), "- id: clf-1.1-001")

    assert (page.status_code, get_stored(NEW_ID)) == (422, None)


def test_every_invalid_question_is_reported_with_its_id_and_field(editor):
    page = editor.upload_entries(
        build_question_data(FREE_ID, topic=""), build_question_data(NEW_ID, correct_keys=["A", "2"])
    )

    assert f"{FREE_ID} bank-0.yaml topic must not be empty" in extract_text(page)
    assert f"{NEW_ID} bank-0.yaml correct_keys no. 2 must be one letter" in extract_text(page)


def test_an_outdated_download_does_not_overwrite_a_later_edit(editor, outdated_entry, get_stored):
    page = editor.upload_entries(outdated_entry)

    assert "version is 1, but the question has changed since" in extract_text(page)
    assert get_stored().topic == "Edited meanwhile"


def test_writing_the_current_version_replaces_a_later_edit(editor, outdated_entry, get_stored):
    editor.upload_entries(outdated_entry | {"version": 2})

    assert get_stored().topic == outdated_entry["topic"]


def test_uploading_one_edited_download_twice_is_no_conflict(editor):
    entry = build_question_data(topic="Edited", version=1)
    editor.upload_entries(entry)

    assert "Nothing to change" in extract_text(editor.upload_entries(entry))


def test_an_upload_without_a_file_asks_for_one(editor):
    assert "Choose a file first." in extract_text(editor.upload_files())


def test_an_upload_may_exceed_the_body_limit_of_the_api(editor, get_stored):
    editor.upload_files(yaml.safe_dump([build_question_data(NEW_ID)]) + "\n" * MAX_BODY_BYTES)

    assert get_stored(NEW_ID).version == 1


def test_an_upload_over_20_mb_gets_an_error_page(editor):
    page = editor.upload_files(b"\n" * (MAX_UPLOAD_BYTES + 1))

    assert page.status_code == 413
    assert "up to 20 MB" in extract_text(page)


def test_an_upload_of_undeclared_length_is_refused(editor):
    page = editor.post("/files", content=iter([b"files"]))

    assert "That didn't work" in extract_text(page)


def test_other_forms_keep_the_body_limit_of_the_api(editor):
    assert editor.post("/questions/preview", {"stem": "a" * MAX_BODY_BYTES}).status_code == 413
