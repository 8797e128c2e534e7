from typing import Annotated

from pydantic import StringConstraints

from cumulo.enums import Difficulty, QuestionType, ReportReason
from cumulo.schemas import WITHOUT_NUL, ApiModel, Timestamp, VersionNumber

ReportComment = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=500, pattern=WITHOUT_NUL)
]


class Domain(ApiModel):
    id: str
    name: str
    weight_pct: int


class Certification(ApiModel):
    id: str
    code: str
    name: str
    pass_mark_pct: int
    time_limit_min: int
    full_length: int
    question_count: int
    free_question_count: int
    domains: list[Domain]


class QuestionOption(ApiModel):
    key: str
    text: str
    rationale: str


class QuestionReference(ApiModel):
    title: str
    url: str


class Question(ApiModel):
    id: str
    certification_id: str
    domain_id: str
    type: QuestionType
    required_count: int
    topic: str
    difficulty: Difficulty
    stem: str
    options: list[QuestionOption]
    correct_keys: list[str]
    explanation: str
    keywords: list[str]
    reference: QuestionReference
    is_free: bool
    version: int
    retired: bool
    updated_at: Timestamp


class QuestionDelta(ApiModel):
    """With `isSnapshot`, `questions` replaces the cached bank. Otherwise it is merged into it."""

    questions: list[Question]
    removed_ids: list[str]
    cursor: str
    is_snapshot: bool


class QuestionReportCreate(ApiModel):
    question_version: VersionNumber
    reason: ReportReason
    comment: ReportComment | None = None
