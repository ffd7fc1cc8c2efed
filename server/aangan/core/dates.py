"""Current time, the date in India and age."""

import calendar
from datetime import UTC, date, datetime, timedelta, timezone

INDIA_TIME_ZONE = timezone(timedelta(hours=5, minutes=30))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_date_in_india() -> date:
    return datetime.now(INDIA_TIME_ZONE).date()


def calculate_age(dob: date) -> int:
    """Return whole years. In a common year, a 29 February birthday falls on 1 March."""
    today = get_date_in_india()
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - int(is_before_birthday)


def get_end_of_day_in_india(timestamp: datetime) -> datetime:
    return (
        timestamp.astimezone(INDIA_TIME_ZONE)
        .replace(hour=23, minute=59, second=59, microsecond=0)
        .astimezone(UTC)
    )


def get_latest_dob(age: int) -> date:
    """Return the last date of birth for which `calculate_age` is at least `age`."""
    today = get_date_in_india()
    year = today.year - age
    return date(year, today.month, min(today.day, calendar.monthrange(year, today.month)[1]))
