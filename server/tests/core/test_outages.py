"""Failures of PostgreSQL and Redis, simulated in one process. integration_tests/ stops the real servers."""

import socket
import time

from sqlalchemy import func, select

from tests.clients import create_device_client
from tests.support import build_registration, count_rows, get_error
from wagdesk.core import background, config
from wagdesk.core.database import db
from wagdesk.core.jobs import BROKER_TIMEOUT_SEC
from wagdesk.owners.models import Owner

UNAVAILABLE_ERROR = (503, "service_unavailable")


def terminate_session_connection(response):
    backend_pid = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        timeout_ms = 30_000
        connection.execute(select(func.pg_terminate_backend(backend_pid, timeout_ms)))
    return response


def test_unreachable_database_gives_503(create_production_app, tmp_path):
    app = create_production_app(DATABASE_URL=f"postgresql:///wagdesk?host={tmp_path}")

    assert get_error(app.test_client().get("/health")) == UNAVAILABLE_ERROR


def test_pool_timeout_gives_503(create_production_app, monkeypatch):
    monkeypatch.setattr(config, "POOL_TIMEOUT_SEC", 0)
    app = create_production_app(WEB_THREADS=1)

    with app.app_context(), db.engine.connect(), db.engine.connect():
        assert get_error(app.test_client().get("/health")) == UNAVAILABLE_ERROR


def test_connection_lost_at_commit_gives_503(create_production_app, device):
    app = create_production_app()
    app.after_request(terminate_session_connection)

    with app.app_context():
        response = create_device_client(device).post("/owners", json=build_registration())

    assert (get_error(response), count_rows(Owner)) == (UNAVAILABLE_ERROR, 0)


def test_write_does_not_wait_for_an_unresponsive_redis(create_production_app, device):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        app = create_production_app(REDIS_URL=f"redis://127.0.0.1:{listener.getsockname()[1]}")
        start_time = time.monotonic()
        with app.app_context():
            response = create_device_client(device).post("/owners", json=build_registration())
        duration_sec = time.monotonic() - start_time

    assert response.status_code == 201
    assert duration_sec < BROKER_TIMEOUT_SEC


def test_overdue_background_callback_is_dropped(database, monkeypatch):
    monkeypatch.setattr(background, "MAX_QUEUE_TIME_SEC", -1)
    calls = []

    background.run_in_background(lambda: calls.append("called"))

    assert calls == []
