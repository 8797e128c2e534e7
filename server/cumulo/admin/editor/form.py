"""The question form. It has no content rules of its own: `QuestionContent` validates it."""

from collections.abc import Sequence, Set
from string import ascii_uppercase

from pydantic import ValidationError
from starlette.datastructures import MultiDict
from wtforms import Field, Form, RadioField, SelectChoice, SelectField, StringField, TextAreaField
from wtforms.validators import InputRequired

from cumulo.admin.editor.values import LIST_SEPARATOR, FormValues, list_option_keys
from cumulo.content.blueprints import Blueprint
from cumulo.content.error_messages import describe_content_error
from cumulo.content.schemas import MIN_OPTION_COUNT, QuestionContent
from cumulo.enums import Difficulty
from cumulo.schemas import MAX_OPTION_COUNT

FIELD_NAME_BY_SCHEMA_PATH = {
    "id": "task",
    "task_id": "task",
    "is_free": "tier",
    "reference.title": "reference_title",
    "reference.url": "reference_url",
}


def build_choices(*values: str) -> list[SelectChoice]:
    return [SelectChoice(value, value.capitalize()) for value in values]


class OptionForm(Form):
    text = TextAreaField("Text", default="")
    rationale = TextAreaField("Rationale", default="")

    def __init__(self, key: str, values: FormValues) -> None:
        super().__init__(MultiDict(values), prefix=f"option-{key}")
        self.key = key
        self.is_correct = key in values.get("correct_keys", "").split(LIST_SEPARATOR)
        self.is_used = bool(self.text.data or self.rationale.data)


def build_option_forms(values: FormValues, published_keys: Set[str]) -> list[OptionForm]:
    """Return the options of `values`, followed by empty ones up to MAX_OPTION_COUNT.

    An empty one never gets one of `published_keys`, since past answers refer to those.
    """
    keys = list_option_keys(values)
    new_keys = [key for key in ascii_uppercase if key not in {*keys, *published_keys}]
    keys += new_keys[: max(MAX_OPTION_COUNT - len(keys), 0)]
    options = [OptionForm(key, values) for key in keys]

    empty_options = [option for option in options if not option.is_used]
    missing_count = max(MIN_OPTION_COUNT - (len(options) - len(empty_options)), 0)
    for option in empty_options[:missing_count]:
        option.is_used = True
    return options


class QuestionForm(Form):
    topic = StringField("Topic", description="Names the question in lists, without the answer.")
    task = SelectField("Domain and task", [InputRequired("choose a task")])
    difficulty = RadioField("Difficulty", choices=build_choices(*Difficulty))
    tier = RadioField("Tier", choices=build_choices("free", "premium"))
    stem = TextAreaField(
        "Stem", description="The scenario, an empty line, and then the question itself."
    )
    correct_keys = StringField("Correct options")
    explanation = TextAreaField(
        "Explanation", description="Teach the concept behind the answer in 40 to 100 words."
    )
    keywords = TextAreaField(
        "Keywords", description="Two to five phrases to highlight in the explanation, one per line."
    )
    reference_title = StringField("Documentation title")
    reference_url = StringField("Documentation link")

    def __init__(
        self, values: FormValues, blueprints: Sequence[Blueprint], published_keys: Set[str]
    ) -> None:
        super().__init__(MultiDict(values))
        self.domain_name_by_task: dict[str, str] = {}
        self.set_task_choices(blueprints)
        self.options = build_option_forms(values, published_keys)

    def set_task_choices(self, blueprints: Sequence[Blueprint]) -> None:
        choices = [SelectChoice("", "Choose a task")]
        for blueprint in blueprints:
            for domain in blueprint.domains:
                for task_id, task_name in domain.task_name_by_id.items():
                    task = f"{blueprint.question_id_prefix}-{task_id}"
                    label = f"{domain.name} · {task_id} {task_name}"
                    choices.append(SelectChoice(task, label, optgroup=blueprint.name))
                    self.domain_name_by_task[task] = domain.name
        self.task.choices = choices

    @property
    def used_options(self) -> list[OptionForm]:
        return [option for option in self.options if option.is_used]

    @property
    def keyword_list(self) -> list[str]:
        return [line.strip() for line in (self.keywords.data or "").splitlines() if line.strip()]

    @property
    def invalid_fields(self) -> list[Field]:
        """In the order of the page, where the options follow `correct_keys`."""
        fields = list(self)
        index = fields.index(self.correct_keys) + 1
        fields[index:index] = [field for option in self.options for field in option]
        return [field for field in fields if field.errors]

    def get_field_label(self, field_name: str) -> str:
        if field_name in self:
            return str(self[field_name].label.text)
        return field_name.replace("option-", "Option ").replace("-", " ")

    def get_field_at(self, schema_path: str) -> Field:
        match schema_path.split("."):
            case ["options", index, name]:
                return self.used_options[int(index)][name]
            case ["options"]:
                return self.correct_keys
            case names:
                return self[FIELD_NAME_BY_SCHEMA_PATH.get(schema_path, names[0])]

    def parse_question(self, question_id: str, *, retired: bool) -> QuestionContent | None:
        """Return the question, or None after setting the errors of the invalid fields."""
        self.validate()
        try:
            question = QuestionContent.model_validate(
                {
                    "id": question_id,
                    "task_id": (self.task.data or "").partition("-")[2],
                    "topic": self.topic.data,
                    "difficulty": self.difficulty.data,
                    "is_free": self.tier.data == "free",
                    "stem": self.stem.data,
                    "options": [{"key": option.key, **option.data} for option in self.used_options],
                    "correct_keys": [
                        option.key for option in self.used_options if option.is_correct
                    ],
                    "explanation": self.explanation.data,
                    "keywords": self.keyword_list,
                    "reference": {
                        "title": self.reference_title.data,
                        "url": self.reference_url.data,
                    },
                    "retired": retired,
                }
            )
        except ValidationError as error:
            for schema_path, message in map(describe_content_error, error.errors()):
                field = self.get_field_at(schema_path)
                field.errors = field.errors or [message]
            return None
        return None if self.errors else question
