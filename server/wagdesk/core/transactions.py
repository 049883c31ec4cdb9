"""Transaction boundaries. Operations flush; the request, task or command around them commits."""

from collections.abc import Callable

from flask import Response
from sqlalchemy.exc import OperationalError

from wagdesk.core.background import run_in_background
from wagdesk.core.database import db
from wagdesk.core.error_handlers import render_database_error

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction has committed; a rollback discards it.

    It runs in another thread, so it must capture plain values and no ORM records.
    """
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        run_in_background(callback)


def rollback_transaction() -> None:
    db.session.info.pop(CALLBACKS_KEY, None)
    db.session.rollback()


def finish_request_transaction(response: Response) -> Response:
    """Commit a successful request, and roll back a refused one.

    A GET request commits too, because psycopg discards a connection's prepared statements on rollback.
    """
    try:
        if response.status_code < 400:
            commit_transaction()
        else:
            rollback_transaction()
    except OperationalError as error:
        # Flask turns any exception of an after-request hook into a 500, whatever handlers are registered.
        return render_database_error(error)
    return response
