"""Utilities shared by the tests."""

import base64
import io
import socket
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import zxingcpp
from PIL import Image
from sqlalchemy import event, func, select

from wagdesk.core.database import Base, db

SERVER_DIRECTORY = Path(__file__).parents[1]
SECRETS = {"SECRET_KEY": "s" * 32, "PIN_HMAC_KEY": "p" * 32}
DEFAULT_DAY = "2027-01-11"
DEFAULT_TIMEZONE = "America/New_York"


def parse_local_time(clock_time, day=DEFAULT_DAY, timezone=DEFAULT_TIMEZONE):
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=ZoneInfo(timezone)).astimezone(UTC)


def build_registration(index=0):
    """Return a body for `POST /owners`. Each `index` from 0 to 99 has its own phone and e-mail."""
    return {
        "firstName": "Ada",
        "lastName": "Park",
        "phone": f"+120255501{index:02}",
        "email": f"ada{index}@example.com",
        "emergencyContact": "Jo, 201-555-0188",
        "waiverAccepted": True,
    }


def get_error(response):
    """Return the status and error code of a refusal."""
    return response.status_code, response.json["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return set(response.json["details"]["fields"])


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def delete_all_rows():
    db.session.rollback()
    for table in reversed(Base.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()


def decode_qr_png(png):
    [barcode] = zxingcpp.read_barcodes(Image.open(io.BytesIO(png)).convert("L"))
    return barcode.text


def decode_qr_data_uri(data_uri):
    return decode_qr_png(base64.b64decode(data_uri.removeprefix("data:image/png;base64,")))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_result, description, timeout_sec=120):
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_sec
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_sec} s for {description}")
        time.sleep(0.1)
    return result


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
