import pytest

from tests.support.attempts import build_answer
from tests.support.clients import get_error
from tests.support.questions import FREE_ID, MULTI_SELECT_ID, PREMIUM_ID, WRONG, build_options


def request_text(learner, question_id=FREE_ID, **fields):
    return learner.request_explanation(question_id, **fields).json()["explanation"]["text"]


def test_the_explanation_holds_the_models_text(learner):
    response = learner.request_explanation(selectedKeys=WRONG)

    assert response.json()["explanation"] == {
        "questionId": FREE_ID,
        "questionVersion": 1,
        "selectedKeys": WRONG,
        "locale": "en",
        "text": "Explanation 1",
    }


def test_the_prompt_holds_the_selection_the_key_and_the_rationales(learner, explanation_client):
    learner.request_explanation(selectedKeys=WRONG)

    content = explanation_client.prompts[0].content
    assert "Wrong option, selected by the learner: Service 1\nRationale: Rationale 1." in content
    assert "Correct option, not selected: Service 2\nRationale: Rationale 2." in content


@pytest.mark.parametrize("field", ["id", "email", "displayName"])
def test_the_prompt_holds_no_personal_data(learner, explanation_client, field):
    learner.request_explanation()

    assert learner.get_json("/profile")[field] not in repr(explanation_client.prompts[0])


@pytest.mark.parametrize(
    ("fields", "expected_language"),
    [({}, "Spanish"), ({"locale": "pt-BR"}, "Brazilian Portuguese")],
)
def test_the_language_is_the_requests_or_else_the_profiles(
    sign_in, explanation_client, fields, expected_language
):
    sign_in(locale="es").request_explanation(**fields)

    assert f"Write in {expected_language}" in explanation_client.prompts[0].instructions


def test_the_order_of_selected_keys_does_not_matter(learner):
    request_text(learner, MULTI_SELECT_ID, selectedKeys=["B", "C"])

    assert request_text(learner, MULTI_SELECT_ID, selectedKeys=["C", "B"]) == "Explanation 1"


@pytest.mark.parametrize("fields", [{"selectedKeys": WRONG}, {"locale": "es"}])
def test_another_selection_or_locale_gets_a_new_explanation(learner, fields):
    request_text(learner)

    assert request_text(learner, **fields) == "Explanation 2"


def test_an_edited_question_gets_a_new_explanation(learner, edit_question):
    request_text(learner)
    edit_question(FREE_ID, correct_keys=["C"])

    assert request_text(learner) == "Explanation 2"


def test_stored_explanations_come_with_the_attempts_questions(learner):
    attempt_id = learner.upload_attempt([build_answer(FREE_ID)])["attempt"]["id"]
    explanation = learner.request_explanation(FREE_ID).json()["explanation"]
    learner.request_explanation(MULTI_SELECT_ID)

    assert learner.get_json(f"/attempts/{attempt_id}/questions")["explanations"] == [explanation]


def test_a_free_user_gets_no_explanation_of_a_premium_question(learner):
    assert get_error(learner.request_explanation(PREMIUM_ID)) == (403, "premium_required")


def test_a_premium_user_gets_an_explanation_of_a_premium_question(premium_learner):
    assert request_text(premium_learner, PREMIUM_ID) == "Explanation 1"


def test_a_lapsed_user_gets_an_explanation_of_a_question_they_answered(premium_learner, clock):
    premium_learner.upload_attempt([build_answer(PREMIUM_ID)])
    clock.advance(days=2)

    assert request_text(premium_learner, PREMIUM_ID) == "Explanation 1"


def test_an_unknown_question_is_not_found(learner):
    assert get_error(learner.request_explanation("clf-1.1-999")) == (404, "not_found")


def test_a_key_that_is_no_option_is_refused(learner):
    assert get_error(learner.request_explanation(selectedKeys=["F"])) == (422, "invalid_option")


def test_the_key_of_a_removed_option_is_accepted(learner, edit_question):
    edit_question(FREE_ID, options=build_options("BCDE"))

    assert request_text(learner, selectedKeys=["A"]) == "Explanation 1"


def test_no_connection_is_held_during_the_model_call(learner, explanation_client, engine):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(engine.pool.checkedout())

    explanation_client.on_call = record_connection_count

    learner.request_explanation()

    assert connection_counts == [0]


def test_deletion_during_the_model_call_is_reported(learner, explanation_client, connection):
    async def delete_users():
        connection.execute("DELETE FROM users")

    explanation_client.on_call = delete_users

    assert get_error(learner.request_explanation()) == (401, "account_deleted")
