"""Threads for the work that follows a commit, so that no response waits for Redis."""

import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from flask import Flask, current_app, g

from wagdesk.core.logs import get_request_id

logger = logging.getLogger(__name__)

# Bounds the backlog while Redis hangs. The periodic tasks find the work of a dropped callback.
MAX_QUEUE_TIME_SEC = 30


def init_background_threads(app: Flask) -> None:
    """With BACKGROUND_THREADS set to 0, callbacks run in the calling thread."""
    thread_count = app.config["BACKGROUND_THREADS"]
    app.extensions["background_executor"] = ThreadPoolExecutor(thread_count) if thread_count else None


def run_in_background(callback: Callable[[], object]) -> None:
    """Call `callback` in an application context of its own. An exception is logged, never raised."""
    app_context, request_id = current_app.app_context(), get_request_id()
    deadline = time.monotonic() + MAX_QUEUE_TIME_SEC

    def run_in_app_context() -> None:
        with app_context:
            g.request_id = request_id
            run_callback(callback, deadline)

    if executor := current_app.extensions["background_executor"]:
        executor.submit(run_in_app_context)
    else:
        run_in_app_context()


def run_callback(callback: Callable[[], object], deadline: float) -> None:
    if time.monotonic() > deadline:
        logger.warning("Dropped a background callback that was queued for over %d s", MAX_QUEUE_TIME_SEC)
        return
    try:
        callback()
    except Exception:
        logger.exception("Background callback failed")
