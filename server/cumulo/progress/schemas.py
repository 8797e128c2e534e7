from datetime import date

from cumulo.enums import RankId
from cumulo.schemas import ApiModel, Timestamp


class Mistake(ApiModel):
    question_id: str
    wrong_count: int
    consecutive_correct: int
    cleared: bool
    last_seen_at: Timestamp


class Progress(ApiModel):
    """`streakDays` is the run that ends at `lastActiveDate`. Cleared mistakes are left out."""

    total_xp: int
    rank_id: RankId
    week_start: date
    weekly_xp: int
    streak_days: int
    last_active_date: date | None
    mistakes: list[Mistake]
