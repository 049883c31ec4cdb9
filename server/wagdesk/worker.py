"""Entry point of the Celery worker and beat: `celery --app wagdesk.worker worker`."""

import sys
from typing import Any, cast

from celery import Celery, signals

from wagdesk import create_app
from wagdesk.core.config import ConfigurationError


@signals.setup_logging.connect
def keep_logging_config(**kwargs: Any) -> None:
    """Celery leaves the logging of `create_app` alone when this signal has a receiver."""


def create_celery() -> Celery:
    flask_app = create_app()
    if not flask_app.config["REDIS_URL"]:
        raise ConfigurationError("Required setting is not set: REDIS_URL")
    return cast(Celery, flask_app.extensions["celery"])


try:
    celery = create_celery()
except ConfigurationError as error:
    # Celery's command line would print a traceback.
    sys.exit(f"Error: {error}")
