"""`python -m dev`: prepare the development database, or serve the API from it in one process."""

import logging
import os
import threading
import time

import click
import flask_migrate
from flask import Flask

from dev.app import MAIL_LOG_PATH, create_dev_app
from dev.database import DatabaseSetupError, create_database, drop_database, get_database_url
from dev.demo_data import TEST_LOGINS, seed_administrator, seed_demo_salon
from wagdesk.core.jobs import BEAT_SCHEDULE
from wagdesk.core.transactions import commit_transaction

PERIODIC_TASK_INTERVAL_SEC = 30

logger = logging.getLogger(__name__)
cli = click.Group()


@cli.command("prepare")
@click.option("--empty", is_flag=True, help="Recreate the database, with only the administrator.")
def prepare_database(empty: bool) -> None:
    """Create the database if it is missing, migrate it and seed the demo salon."""
    try:
        if empty:
            drop_database(get_database_url())
        create_database(get_database_url())
    except DatabaseSetupError as error:
        raise click.ClickException(str(error)) from None

    with create_dev_app().app_context():
        flask_migrate.upgrade()
        seed_administrator()
        if not empty:
            seed_demo_salon()
        commit_transaction()
    for label, value in {**TEST_LOGINS, "Mail log": MAIL_LOG_PATH}.items():
        click.echo(f"{label:<14}{value}")


@cli.command("serve")
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8082)
def serve_api(host: str, port: int) -> None:
    """Serve the API, and run the periodic tasks that Celery beat runs in production."""
    app = create_dev_app({"LOG_LEVEL": os.getenv("LOG_LEVEL") or "warning"})
    threading.Thread(target=run_periodic_tasks, args=[app], daemon=True).start()
    app.run(host, port)


def run_periodic_tasks(app: Flask) -> None:
    while True:
        for task_name in BEAT_SCHEDULE:
            try:
                app.extensions["celery"].tasks[task_name].apply()
            except Exception:
                logger.exception("Periodic task %s failed", task_name)
        time.sleep(PERIODIC_TASK_INTERVAL_SEC)


if __name__ == "__main__":
    cli()
