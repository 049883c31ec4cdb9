"""Refusals of a whole file and of one row. Their messages are worded for the person who imports."""

from http import HTTPStatus

from wagdesk.core.errors import ApiError

MAX_QUOTED_LENGTH = 60


class ImportFileError(ApiError):
    """Nothing can be imported until the file is corrected or an option is given."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidRowError(ValueError):
    """One row is skipped, with this error's message as the reason."""


def quote_value(text: str) -> str:
    """Return a cell's `text` in quotation marks, shortened and without control characters."""
    visible_text = "".join(char if char.isprintable() else " " for char in text[:MAX_QUOTED_LENGTH])
    return f"“{visible_text}…”" if len(text) > MAX_QUOTED_LENGTH else f"“{visible_text}”"
