"""The log format of every process. It leaves out all text that can quote a request or a database row."""

import logging.config
import re
import traceback
from collections.abc import Iterator
from types import TracebackType

import psycopg
from flask import g, has_app_context

# These library messages continue with a URL, a header, a Socket.IO session id or an exception's text.
UNSAFE_MESSAGE_PREFIX = re.compile(
    r"Error handling request|Invalid request"  # gunicorn
    r"|Invalid session|[\w ]+ for session|'Session [\w ]+'"  # Engine.IO
    r"|Task \S+ (raised \w+|INTERNAL ERROR)"  # Celery
)


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        if safe_prefix := UNSAFE_MESSAGE_PREFIX.match(message):
            message = safe_prefix[0]
        timestamp = self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z")
        lines = [f"{timestamp} {record.levelname} [{get_request_id() or '-'}] {record.name}: {message}"]
        if record.exc_info:
            _, error, error_traceback = record.exc_info
            lines += format_exception_chain(error, error_traceback)
        return "\n".join(lines)


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": LogFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"level": "INFO", "propagate": True},
        "celery.apps": {"level": "INFO"},
        # Access logs print query strings, which hold phone numbers and e-mail addresses.
        "gunicorn.access": {"level": "WARNING"},
        "werkzeug": {"level": "WARNING"},
        # Each of these adds a handler of its own unless it has a level.
        "socketio.server": {"level": "ERROR"},
        "engineio.server": {"level": "ERROR"},
    },
}


def configure_logging(level: str) -> None:
    """Apply `LOGGING_CONFIG` unless the process already has a log handler, and set Wagdesk's own `level`."""
    if not logging.getLogger().hasHandlers():
        logging.config.dictConfig(LOGGING_CONFIG)
    logging.getLogger("wagdesk").setLevel(level.upper())


def get_request_id() -> str | None:
    """Return the id of the current request or Celery task."""
    return g.get("request_id") if has_app_context() else None


def format_exception_chain(
    error: BaseException | None, error_traceback: TracebackType | None
) -> Iterator[str]:
    """Yield the description and the stack frames of `error` and of each of its causes."""
    seen_error_ids: set[int] = set()
    while error is not None and id(error) not in seen_error_ids:
        yield f"{'Caused by' if seen_error_ids else 'Exception'} {describe_exception(error)}"
        yield from (frame.rstrip() for frame in traceback.format_tb(error_traceback))
        seen_error_ids.add(id(error))
        error = error.__cause__ or error.__context__
        error_traceback = error.__traceback__ if error else None


def describe_exception(error: BaseException) -> str:
    """Return the type of `error` and its fixed diagnostics, but not its message, which can quote input."""
    type_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, psycopg.OperationalError):
        # The first line describes the connection or the server. Values follow it, after DETAIL.
        first_line, _, _ = str(error).partition("\n")
        return f"{type_name}: {first_line}"
    if isinstance(error, psycopg.Error):
        object_names = [error.diag.table_name, error.diag.column_name, error.diag.constraint_name]
        return " ".join([type_name, *filter(None, object_names)])
    return type_name
