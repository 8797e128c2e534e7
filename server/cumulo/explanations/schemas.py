import datetime

from pydantic import Field

from cumulo.enums import Locale
from cumulo.schemas import ApiModel, ContentId, OptionKeys


class AiExplanationRequest(ApiModel):
    """`locale` defaults to the profile's."""

    question_id: ContentId
    selected_keys: OptionKeys = Field(default_factory=list)
    locale: Locale | None = None


class AiExplanation(ApiModel):
    """`selectedKeys` is sorted."""

    question_id: str
    question_version: int
    selected_keys: list[str]
    locale: Locale
    text: str


class AiUsage(ApiModel):
    """The explanations generated on the UTC day `date`. `limit` is null for premium accounts."""

    date: datetime.date
    count: int
    limit: int | None


class AiExplanationResult(ApiModel):
    explanation: AiExplanation
    usage: AiUsage
