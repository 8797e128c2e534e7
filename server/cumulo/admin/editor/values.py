"""A question as the text of each form field, which is the form in which edits are compared."""

import re

from starlette.datastructures import FormData

from cumulo.content.blueprints import get_blueprint_of_question
from cumulo.content.schemas import normalize_text
from cumulo.models import QuestionRow

# Keyed by field name. An absent field is the same as an empty one.
FormValues = dict[str, str]

OPTION_FIELD_NAME = re.compile(r"option-([A-Z])-(?:text|rationale)")
LIST_SEPARATOR = ", "


def extract_stored_values(question: QuestionRow) -> FormValues:
    id_prefix = get_blueprint_of_question(question.id).question_id_prefix
    values = {
        "topic": question.topic,
        "task": f"{id_prefix}-{question.task_id}",
        "difficulty": question.difficulty.value,
        "tier": "free" if question.is_free else "premium",
        "stem": question.stem,
    }
    for option in question.options:
        values[f"option-{option['key']}-text"] = option["text"]
        values[f"option-{option['key']}-rationale"] = option["rationale"]
    return values | {
        "correct_keys": LIST_SEPARATOR.join(question.correct_keys),
        "explanation": question.explanation,
        "keywords": "\n".join(question.keywords),
        "reference_title": question.reference["title"],
        "reference_url": question.reference["url"],
    }


def extract_submitted_values(form_data: FormData) -> FormValues:
    values = {}
    for name in form_data:
        text = LIST_SEPARATOR.join(sorted(map(str, form_data.getlist(name))))
        values[name] = normalize_text(text).strip()
    return values


def list_option_keys(values: FormValues) -> list[str]:
    matches = map(OPTION_FIELD_NAME.fullmatch, values)
    return list(dict.fromkeys(match[1] for match in matches if match))
