"""The question format. Every question is validated by it before it is saved."""

import hashlib
import re
import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)

from cumulo.content.blueprints import get_blueprint_of_question
from cumulo.enums import Difficulty
from cumulo.schemas import MAX_OPTION_COUNT, ContentId, VersionNumber, require_unique_keys

MIN_OPTION_COUNT = 4

CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")
OPTION_REFERENCE = re.compile(
    r"\b(?i:options?|answers?|choices?) \(?[A-F]\b"
    r"|\b(?i:of the above|(first|second|third|last|previous) (option|answer|choice))\b"
)


def normalize_text(text: str) -> str:
    """Remove invisible differences, which would count as a change or hide a keyword."""
    text = text.replace("\r\n", "\n").replace("\N{NO-BREAK SPACE}", " ")
    return unicodedata.normalize("NFC", text)


def lowercase_text(value: object) -> object:
    return value.lower() if isinstance(value, str) else value


def refuse_control_characters(text: str) -> str:
    if CONTROL_CHARACTER.search(text):
        raise ValueError("must not contain control characters")
    return text


def refuse_option_reference(text: str) -> str:
    if match := OPTION_REFERENCE.search(text):
        raise ValueError(f'"{match[0]}" refers to a letter or position, but options are shuffled')
    return text


def compile_keyword_pattern(keywords: list[str]) -> re.Pattern[str]:
    """Match any of `keywords` as whole words, in one group. The longest wins an overlap."""
    alternatives = "|".join(map(re.escape, sorted(keywords, key=len, reverse=True)))
    return re.compile(rf"(?<!\w)({alternatives})(?!\w)", re.IGNORECASE)


def require_https_url(url: str) -> str:
    if not re.fullmatch(r"https://[^\s/]+\S*", url):
        raise ValueError("must be an https:// URL")
    return url


Normalized = AfterValidator(normalize_text)
Printable = AfterValidator(refuse_control_characters)
Text = Annotated[str, Field(min_length=1, max_length=4000), Normalized, Printable]
Prose = Annotated[Text, AfterValidator(refuse_option_reference)]
Topic = Annotated[str, Field(min_length=1, max_length=45), Normalized, Printable]
Key = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]$", to_upper=True)]


class ContentModel(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


class OptionContent(ContentModel):
    key: Key
    text: Prose
    rationale: Prose


class ReferenceContent(ContentModel):
    title: Text
    url: Annotated[Text, AfterValidator(require_https_url)]


class QuestionContent(ContentModel):
    """The prefix of `id` gives the certification, and `task_id` gives the domain.

    A validator that compares two fields is skipped when the earlier field is itself invalid.
    """

    id: Annotated[ContentId, AfterValidator(str.lower)]
    task_id: str
    topic: Topic
    difficulty: Annotated[Difficulty, BeforeValidator(lowercase_text)]
    is_free: bool
    stem: Prose
    options: list[OptionContent] = Field(min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT)
    correct_keys: list[Key] = Field(min_length=1, max_length=MAX_OPTION_COUNT)
    explanation: Prose
    keywords: list[Text] = Field(min_length=2, max_length=5)
    reference: ReferenceContent
    retired: bool = False
    # Set in a download, so that its upload can detect a later edit. It is not content.
    version: VersionNumber | None = Field(default=None, exclude=True)

    @field_validator("id")
    @classmethod
    def require_known_prefix(cls, question_id: str) -> str:
        get_blueprint_of_question(question_id)
        return question_id

    @field_validator("task_id")
    @classmethod
    def require_known_task(cls, task_id: str, info: ValidationInfo) -> str:
        if "id" in info.data:
            blueprint = get_blueprint_of_question(info.data["id"])
            task_ids = blueprint.domain_id_by_task_id.keys()
            if task_id not in task_ids:
                raise ValueError(f"must be a task of {blueprint.code}: {', '.join(task_ids)}")
        return task_id

    @field_validator("options")
    @classmethod
    def require_distinct_options(cls, options: list[OptionContent]) -> list[OptionContent]:
        require_unique_keys([option.key for option in options])
        if len({option.text for option in options}) != len(options):
            raise ValueError("must not repeat a text")
        return options

    @field_validator("correct_keys")
    @classmethod
    def require_option_subset(cls, keys: list[str], info: ValidationInfo) -> list[str]:
        if "options" in info.data:
            option_keys = [option.key for option in info.data["options"]]
            if not set(keys) < set(option_keys):
                raise ValueError(f"must be some, but not all, of {', '.join(option_keys)}")
        return sorted(require_unique_keys(keys))

    @field_validator("keywords")
    @classmethod
    def require_keywords_in_explanation(
        cls, keywords: list[str], info: ValidationInfo
    ) -> list[str]:
        if "explanation" in info.data:
            for keyword in keywords:
                if not compile_keyword_pattern([keyword]).search(info.data["explanation"]):
                    raise ValueError(f'"{keyword}" is not in the explanation as whole words')
        return keywords

    @property
    def certification_id(self) -> str:
        return get_blueprint_of_question(self.id).id

    @property
    def domain_id(self) -> str:
        return get_blueprint_of_question(self.id).domain_id_by_task_id[self.task_id]

    def calculate_digest(self) -> str:
        # Without defaults, a new optional field leaves the digests of stored questions valid.
        return hashlib.sha256(self.model_dump_json(exclude_defaults=True).encode()).hexdigest()
