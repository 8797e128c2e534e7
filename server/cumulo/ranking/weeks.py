from datetime import UTC, date, datetime, time, timedelta


def get_week_start(instant: datetime) -> date:
    """Return the Monday of the UTC week that contains `instant`."""
    utc_date = instant.astimezone(UTC).date()
    return utc_date - timedelta(days=utc_date.weekday())


def get_reset_time(week_start: date) -> datetime:
    return datetime.combine(week_start + timedelta(weeks=1), time.min, UTC)
