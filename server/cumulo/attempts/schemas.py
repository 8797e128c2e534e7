from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from cumulo.attempts.scoring import FULL_LENGTH
from cumulo.enums import AttemptMode, AttemptState, RejectionReason
from cumulo.explanations.schemas import AiExplanation
from cumulo.progress.schemas import Progress
from cumulo.questions.schemas import Question
from cumulo.schemas import MAX_INT32, ApiModel, ContentId, OptionKeys, Timestamp, VersionNumber

MAX_UTC_OFFSET_MINUTES = 18 * 60

# Wide enough for any wrong device clock, and narrow enough that date arithmetic cannot overflow.
DeviceTimestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]


class AnswerUpload(ApiModel):
    question_id: ContentId
    question_version: VersionNumber
    option_order: OptionKeys
    selected_keys: OptionKeys
    flagged: bool
    answered_at: DeviceTimestamp | None


class AttemptUpload(ApiModel):
    id: UUID
    certification_id: ContentId
    mode: AttemptMode
    timed: bool
    state: AttemptState
    started_at: DeviceTimestamp
    submitted_at: DeviceTimestamp
    utc_offset_minutes: int = Field(
        ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES, description="Positive east of UTC."
    )
    xp_earned: int = Field(ge=0, le=MAX_INT32)
    answers: list[AnswerUpload] = Field(min_length=1, max_length=FULL_LENGTH)


class AttemptAnswer(ApiModel):
    question_id: str
    question_version: int
    domain_id: str
    option_order: list[str]
    selected_keys: list[str]
    flagged: bool
    is_correct: bool
    answered_at: Timestamp | None


class Attempt(ApiModel):
    """`xpEarned` is the computed XP. It was credited only if `rejectionReason` is null."""

    id: UUID
    certification_id: str
    mode: AttemptMode
    length: int
    timed: bool
    state: AttemptState
    started_at: Timestamp
    submitted_at: Timestamp
    utc_offset_minutes: int
    score_pct: int
    passed: bool
    xp_earned: int
    rejection_reason: RejectionReason | None
    answers: list[AttemptAnswer]


class AttemptUploadResult(ApiModel):
    attempt: Attempt
    progress: Progress


class AttemptPage(ApiModel):
    attempts: list[Attempt]
    cursor: int
    has_more: bool


class AttemptQuestions(ApiModel):
    questions: list[Question]
    explanations: list[AiExplanation]
