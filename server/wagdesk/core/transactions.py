"""Transaction boundaries. Operations flush; the request, task or command around them commits."""

import logging
from collections.abc import Callable

from flask import Response, request

from wagdesk.core.database import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction has committed; a rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The write is durable, so an unreachable broker must not be reported as a failed write.
            logger.exception("After-commit callback failed")


def rollback_transaction() -> None:
    db.session.rollback()
    db.session.info.pop(CALLBACKS_KEY, None)


def finish_request_transaction(response: Response) -> Response:
    """Commit a successful write request. Refused requests and GET requests change nothing."""
    if response.status_code < 400 and request.method != "GET":
        commit_transaction()
    else:
        rollback_transaction()
    return response
