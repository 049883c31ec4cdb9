"""Utilities shared by the tests."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import event, func, select

from wagdesk.core.database import db

DEFAULT_DAY = "2027-01-11"
DEFAULT_TIMEZONE = "America/New_York"


def parse_local_time(clock_time, day=DEFAULT_DAY, timezone=DEFAULT_TIMEZONE):
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=ZoneInfo(timezone)).astimezone(UTC)


def get_error(response):
    """Return the status and error code of a refusal."""
    return response.status_code, response.json["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return set(response.json["details"]["fields"])


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def run_concurrently(send_request, request_count=20):
    """Call `send_request(index)` in that many threads at once. It must use plain ids, not ORM records."""
    db.session.commit()
    barrier = threading.Barrier(request_count)

    def send_after_barrier(index):
        barrier.wait()
        return send_request(index)

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_after_barrier, range(request_count)))


@contextmanager
def record_queries():
    statements = []

    def append_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)


class RecordingMailer:
    """Keeps sent mail in `messages`, or raises `error` when one is set."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.error = None

    def send(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)
