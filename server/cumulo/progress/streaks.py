from collections.abc import Iterable
from datetime import date, datetime, timedelta, timezone
from typing import NamedTuple


class Streak(NamedTuple):
    day_count: int
    last_active_date: date | None


def get_active_date(
    submitted_at: datetime, utc_offset_minutes: int, *, has_answer: bool
) -> date | None:
    """Return the local date for which an attempt counts toward the streak, if it counts."""
    if not has_answer:
        return None
    return submitted_at.astimezone(timezone(timedelta(minutes=utc_offset_minutes))).date()


def calculate_streak(active_dates: Iterable[date | None]) -> Streak:
    """Measure the run of consecutive dates that ends at the latest of `active_dates`."""
    dates = {active_date for active_date in active_dates if active_date is not None}
    if not dates:
        return Streak(0, None)
    last_active_date = max(dates)
    day_count = 1
    while last_active_date - timedelta(days=day_count) in dates:
        day_count += 1
    return Streak(day_count, last_active_date)
