"""How many bookings overlap at once."""

from collections.abc import Iterable
from datetime import datetime


def find_capacity_overflow(intervals: Iterable[tuple[datetime, datetime]], capacity: int) -> datetime | None:
    """Return the first instant at which more than `capacity` of the `[start, end)` intervals overlap."""
    changes = [change for start, end in intervals for change in ((start, 1), (end, -1))]
    occupancy = 0
    # At equal instants an end (-1) sorts before a start (+1), so back-to-back intervals do not overlap.
    for instant, occupancy_change in sorted(changes):
        occupancy += occupancy_change
        if occupancy > capacity:
            return instant
    return None
