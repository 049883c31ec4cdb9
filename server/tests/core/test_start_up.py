import subprocess
import sys

import pytest

from tests.clients import create_device_client
from tests.support import SECRETS, SERVER_DIRECTORY, build_registration, wait_until
from wagdesk.core.config import ConfigurationError, load_config
from wagdesk.core.database import db

COMMANDS = {
    "flask": ["flask", "--app", "wagdesk", "db", "upgrade"],
    "gunicorn": ["gunicorn", "--bind", "127.0.0.1:0"],
    "celery": ["celery", "--app", "wagdesk.worker", "worker"],
}


@pytest.fixture
def environment(monkeypatch, tmp_path):
    """The required settings, with a database socket that does not exist."""
    settings = {"DATABASE_URL": f"postgresql:///wagdesk?host={tmp_path}", **SECRETS}
    for name, value in settings.items():
        monkeypatch.setenv(name, value)
    return settings


def get_failure_lines(program, environment):
    command = [sys.executable, "-m", *COMMANDS[program]]
    process = subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=120
    )
    assert process.returncode == 1
    return [line for line in process.stderr.splitlines() if line and " INFO " not in line]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///wagdesk.db"),
        ("DATABASE_URL", "postgresql://localhost:port/wagdesk"),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "s" * 31),
        ("PIN_HMAC_KEY", ""),
        ("PIN_HMAC_KEY", "p" * 31),
        ("REDIS_URL", "localhost:6379"),
        ("TRUSTED_PROXY_COUNT", "yes"),
        ("WEB_THREADS", "0"),
        ("LOG_LEVEL", "verbose"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_USE_TLS", "ture"),
        ("MAIL_DEFAULT_SENDER", "Wagdesk"),
    ],
)
def test_missing_or_invalid_setting_is_named(environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name):
        load_config({})


@pytest.mark.parametrize("program", COMMANDS)
def test_missing_secret_stops_the_program_with_one_line(environment, program):
    del environment["PIN_HMAC_KEY"]

    assert get_failure_lines(program, environment) == ["Error: Required setting is not set: PIN_HMAC_KEY"]


def test_worker_requires_redis(environment):
    assert get_failure_lines("celery", environment) == ["Error: Required setting is not set: REDIS_URL"]


def test_pool_has_one_connection_per_request_thread(create_production_app, monkeypatch):
    monkeypatch.setenv("WEB_THREADS", "7")

    with create_production_app().app_context():
        assert db.engine.pool.size() == 7


def test_no_network_broker_is_configured_without_redis(create_production_app):
    celery = create_production_app().extensions["celery"]

    assert celery.connection_for_write().transport_cls == "memory"


def test_tasks_run_in_the_server_process_without_redis(create_production_app, device, mailer):
    with create_production_app().app_context():
        create_device_client(device).post("/owners", json=build_registration())

    [message] = wait_until(lambda: mailer.messages, "the welcome mail")
    assert message.recipients == ["ada0@example.com"]
