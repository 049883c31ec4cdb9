from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal


def count_minutes(start: datetime, end: datetime) -> int:
    """Return the minutes from `start` to `end`, ignoring seconds, so that it matches the times shown."""
    return (truncate_to_minute(end) - truncate_to_minute(start)) // timedelta(minutes=1)


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def convert_to_hours(minutes: int) -> Decimal:
    return (Decimal(minutes) / 60).quantize(Decimal("0.01"), rounding=ROUND_HALF_UP)
