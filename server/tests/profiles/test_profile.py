import json

import pytest

from tests.support.clients import get_error


def patch_profile(learner, **changes):
    # `json.dumps` escapes a lone surrogate, which the client's own encoder refuses.
    headers = {"Content-Type": "application/json"}
    return learner.patch("/profile", content=json.dumps(changes), headers=headers)


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"displayName": "coldstart"},
        {"certificationId": "saa-c03"},
        {"reminderTime": "07:30"},
        {"locale": "pt-BR"},
    ],
)
def test_an_update_changes_only_the_given_fields(learner, changes):
    original_profile = learner.get_json("/profile")

    patch_profile(learner, **changes)

    assert learner.get_json("/profile") == original_profile | changes


def test_a_null_reminder_time_turns_the_reminder_off(learner):
    patch_profile(learner, reminderTime="07:30")

    assert patch_profile(learner, reminderTime=None).json()["reminderTime"] is None


@pytest.mark.parametrize("name", ["ação", "<b>bold</b>", "'; DROP--", "👩\u200d💻 dev", "🚀" * 20])
def test_accents_emoji_and_markup_are_kept_as_text(learner, name):
    assert patch_profile(learner, displayName=name).json()["displayName"] == name


def test_a_name_is_trimmed_and_composed(learner):
    assert patch_profile(learner, displayName=" cafe\u0301 ").json()["displayName"] == "caf\u00e9"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "ab"),
        ("displayName", "a" * 21),
        ("displayName", "     "),
        ("displayName", "\u200b" * 3),
        ("displayName", "two\nlines"),
        ("displayName", "nul\0"),
        ("displayName", "abc\u202e"),
        ("displayName", "abc\ud800"),
        ("displayName", None),
        ("reminderTime", "24:00"),
        ("reminderTime", "7:30"),
        ("locale", "fr"),
        ("locale", None),
    ],
    ids=ascii,
)
def test_an_invalid_value_is_refused_by_field_name(learner, field, value):
    response = patch_profile(learner, **{field: value})

    assert get_error(response) == (422, "validation_error")
    assert response.json()["message"].startswith(f"{field}: ")


def test_an_unknown_certification_changes_nothing(learner):
    response = patch_profile(learner, certificationId="dva-c02", locale="es")

    assert get_error(response) == (422, "unknown_certification")
    assert learner.get_json("/profile")["locale"] == "en"
