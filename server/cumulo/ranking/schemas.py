from cumulo.enums import RankId
from cumulo.schemas import ApiModel, Timestamp, Token


class RankingEntry(ApiModel):
    """`position` is null for a user with no XP this week."""

    position: int | None
    display_name: str
    rank_id: RankId
    xp: int


class Ranking(ApiModel):
    entries: list[RankingEntry]
    current_user: RankingEntry
    resets_at: Timestamp


class RankingSubscription(ApiModel):
    """The client's first WebSocket message."""

    session_token: Token
