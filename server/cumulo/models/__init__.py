"""SQLAlchemy tables. The `Row` suffix sets them apart from the API schemas of the same name."""

from cumulo.models.accounts import (
    EntitlementRow,
    PasskeyChallengeRow,
    PasskeyRow,
    RateLimitRow,
    SessionRow,
    SignInRequestRow,
    UserRow,
)
from cumulo.models.activity import (
    AiExplanationRow,
    AiUsageRow,
    AnswerRow,
    AttemptRow,
    MistakeRow,
    WeeklyScoreRow,
)
from cumulo.models.base import Base
from cumulo.models.content import (
    CertificationRow,
    ContentRevisionRow,
    DomainRow,
    QuestionReportRow,
    QuestionRow,
    QuestionVersionRow,
)

__all__ = [
    "AiExplanationRow",
    "AiUsageRow",
    "AnswerRow",
    "AttemptRow",
    "Base",
    "CertificationRow",
    "ContentRevisionRow",
    "DomainRow",
    "EntitlementRow",
    "MistakeRow",
    "PasskeyChallengeRow",
    "PasskeyRow",
    "QuestionReportRow",
    "QuestionRow",
    "QuestionVersionRow",
    "RateLimitRow",
    "SessionRow",
    "SignInRequestRow",
    "UserRow",
    "WeeklyScoreRow",
]
