"""The server's clock, and conversions between UTC and a location's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def combine_local_time(day: date, clock_time: str, timezone: str) -> datetime:
    """Return the UTC instant of `clock_time` (`HH:MM`, up to `24:00`) on `day` in `timezone`."""
    hours, minutes = map(int, clock_time.split(":"))
    midnight = datetime.combine(day, time.min, ZoneInfo(timezone))
    # Addition to a zoned datetime moves the wall clock, so 09:00 stays 09:00 on the day of a clock change.
    return (midnight + timedelta(hours=hours, minutes=minutes)).astimezone(UTC)


def get_day_bounds(day: date, timezone: str) -> tuple[datetime, datetime]:
    """Return the UTC interval `[start, end)` of `day` in `timezone`."""
    return combine_local_time(day, "00:00", timezone), combine_local_time(day, "24:00", timezone)


def format_time(instant: datetime, timezone: str) -> str:
    """Format `instant` as in "2:30 PM"."""
    return instant.astimezone(ZoneInfo(timezone)).strftime("%I:%M %p").lstrip("0")


def format_date(day: date) -> str:
    """Format `day` as in "Mar 4, 2027"."""
    return f"{day:%b} {day.day}, {day.year}"
