"""Dates as spreadsheets and other salon software spell them."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache

from babel.dates import get_month_names

from wagdesk.imports.options import DateOrder

MAX_DATE_LENGTH = 60
MONTHS_BY_NAME = {
    name.lower()[:length]: month
    for month, name in get_month_names("wide", locale="en").items()
    for length in (3, 4, len(name))
}
WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*")
TIME_SUFFIX = re.compile(
    r"(t|\s+)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(z|utc|gmt)?([-+]\d\d(:?\d\d)?)?$"
)
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b( of\b)?")
COMPACT_DATE = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)")

SPREADSHEET_EPOCH = date(1899, 12, 30)
# The day numbers of the years 1982 to 2064.
SPREADSHEET_SERIAL = re.compile(r"([3-5]\d{4})([.,]0+)?")
# As in POSIX strptime, the two-digit years 69 to 99 are in the twentieth century.
CENTURY_PIVOT = 69


@lru_cache(maxsize=16_384)
def find_date_readings(text: str) -> dict[DateOrder, date]:
    """Return the date that `text` names under each order in which it is a valid date."""
    parts = split_date(text)
    if len(parts) != 3:
        return {}
    first, second, third = parts
    readings = {
        DateOrder.MDY: build_date(third, first, second),
        DateOrder.DMY: build_date(third, second, first),
    }
    # "14-Mar-22" is a spreadsheet format that always starts with the day.
    if second.isdecimal() or len(first) == 4:
        readings[DateOrder.YMD] = build_date(first, second, third)
    return {order: reading for order, reading in readings.items() if reading}


def split_date(text: str) -> list[str]:
    """Return the numbers and words of a date, without its weekday and time of day."""
    if len(text) > MAX_DATE_LENGTH:
        return []
    date_text = text.lower()
    for pattern in (WEEKDAY_PREFIX, TIME_SUFFIX, ORDINAL_SUFFIX):
        date_text = pattern.sub("", date_text)
    if match := COMPACT_DATE.fullmatch(date_text):
        return list(match.groups())
    return re.findall(r"\d+|[a-z]+", date_text)


def build_date(year_text: str, month_text: str, day_text: str) -> date | None:
    if len(year_text) not in {2, 4}:
        return None
    try:
        year = int(year_text)
        if len(year_text) == 2:
            year += 2000 if year < CENTURY_PIVOT else 1900
        return date(year, MONTHS_BY_NAME.get(month_text) or int(month_text), int(day_text))
    except (ValueError, OverflowError):
        return None


@lru_cache(maxsize=16_384)
def depends_on_order(text: str) -> bool:
    """Return whether `text` has neither a month name nor a leading four-digit year to fix its order."""
    parts = split_date(text)
    return len(parts) == 3 and len(parts[0]) <= 2 and all(part.isdecimal() for part in parts)


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that dates such as 03/14/2022 prove, or None if none does or they disagree."""
    proven_orders: set[DateOrder] = set()
    for text in texts:
        if depends_on_order(text) and len(readings := find_date_readings(text)) == 1:
            proven_orders.update(readings)
    return proven_orders.pop() if len(proven_orders) == 1 else None


def parse_spreadsheet_serial(text: str) -> date | None:
    """Return the date of a day number, which a spreadsheet writes for a cell that lost its date format."""
    match = SPREADSHEET_SERIAL.fullmatch(text)
    return SPREADSHEET_EPOCH + timedelta(days=int(match[1])) if match else None
