"""Settings, read from the environment. docs/deployment.md describes each one."""

import os
from collections.abc import Collection, Mapping
from email.utils import parseaddr
from pathlib import Path
from typing import Any

from click import ClickException
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
SECRET_SETTINGS = ("SECRET_KEY", "PIN_HMAC_KEY")
REQUIRED_SETTINGS = ("DATABASE_URL", *SECRET_SETTINGS)
MIN_SECRET_LENGTH = 32
MAX_REQUEST_BYTES = 256 * 1024
POOL_TIMEOUT_SEC = 5
FLAG_VALUES = {"true": True, "yes": True, "1": True, "false": False, "no": False, "0": False}


class ConfigurationError(ClickException, RuntimeError):
    """A missing or invalid setting. The base classes make `flask` and gunicorn print it as one line."""


def load_config(overrides: Mapping[str, Any]) -> dict[str, Any]:
    settings = {**read_environment(), **overrides}
    validate_settings(settings)
    return {
        "SQLALCHEMY_DATABASE_URI": build_engine_url(settings["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings["WEB_THREADS"],
            # An import job reports its progress on a second connection.
            "max_overflow": 1,
            "pool_timeout": POOL_TIMEOUT_SEC,
            "pool_pre_ping": True,
            # The connection used last is the likeliest to have a request's statements prepared.
            "pool_use_lifo": True,
            # Keeps personal data out of the messages of database errors.
            "hide_parameters": True,
        },
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "BACKGROUND_THREADS": 4,
        **settings,
    }


def read_environment() -> dict[str, Any]:
    return {
        **{name: os.getenv(name) for name in REQUIRED_SETTINGS},
        "REDIS_URL": os.getenv("REDIS_URL") or None,
        "PAYMENT_GATEWAY": os.getenv("PAYMENT_GATEWAY"),
        "CORS_ORIGINS": os.getenv("CORS_ORIGINS", "").replace(",", " ").split(),
        "TRUSTED_PROXY_COUNT": read_integer("TRUSTED_PROXY_COUNT", default=0, minimum=0, maximum=10),
        "WEB_THREADS": read_thread_count(),
        "LOG_LEVEL": read_choice("LOG_LEVEL", ("info", "warning", "error"), default="info"),
        "MAIL_SERVER": os.getenv("MAIL_SERVER") or "localhost",
        "MAIL_PORT": read_integer("MAIL_PORT", default=25, minimum=1, maximum=65535),
        "MAIL_USE_TLS": read_flag("MAIL_USE_TLS"),
        "MAIL_USE_SSL": read_flag("MAIL_USE_SSL"),
        "MAIL_USERNAME": os.getenv("MAIL_USERNAME"),
        "MAIL_PASSWORD": os.getenv("MAIL_PASSWORD"),
        # The display name is always the location's, so only the address is kept.
        "MAIL_DEFAULT_SENDER": parseaddr(os.getenv("MAIL_DEFAULT_SENDER") or "wagdesk@localhost")[1],
    }


def read_thread_count() -> int:
    """Return the number of request threads in a gunicorn worker, which is also its database pool size."""
    return read_integer("WEB_THREADS", default=32, minimum=1, maximum=1000)


def read_integer(name: str, *, default: int, minimum: int, maximum: int) -> int:
    value = os.getenv(name) or str(default)
    if not value.isdecimal() or not minimum <= int(value) <= maximum:
        raise ConfigurationError(f"{name} must be an integer from {minimum} to {maximum}, not {value!r}")
    return int(value)


def read_flag(name: str) -> bool:
    return FLAG_VALUES[read_choice(name, FLAG_VALUES, default="false")]


def read_choice(name: str, choices: Collection[str], *, default: str) -> str:
    value = (os.getenv(name) or default).lower()
    if value not in choices:
        raise ConfigurationError(f"{name} must be one of {', '.join(choices)}, not {value!r}")
    return value


def validate_settings(settings: Mapping[str, Any]) -> None:
    if missing_names := [name for name in REQUIRED_SETTINGS if not settings[name]]:
        raise ConfigurationError(f"Required setting is not set: {', '.join(missing_names)}")
    for name in SECRET_SETTINGS:
        if len(settings[name]) < MIN_SECRET_LENGTH:
            raise ConfigurationError(f"{name} must have at least {MIN_SECRET_LENGTH} characters")
    if settings["REDIS_URL"] and not settings["REDIS_URL"].startswith(("redis://", "rediss://")):
        raise ConfigurationError("REDIS_URL must be a redis:// or rediss:// URL")
    if settings["MAIL_USE_TLS"] and settings["MAIL_USE_SSL"]:
        raise ConfigurationError("MAIL_USE_TLS and MAIL_USE_SSL cannot both be true")
    if "@" not in settings["MAIL_DEFAULT_SENDER"]:
        raise ConfigurationError("MAIL_DEFAULT_SENDER must be an e-mail address")


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` URL."""
    invalid_url_error = ConfigurationError("DATABASE_URL must be a postgresql:// URL")
    if not database_url.startswith("postgres"):
        raise invalid_url_error
    try:
        return make_url(database_url).set(drivername="postgresql+psycopg")
    except (ArgumentError, ValueError):
        raise invalid_url_error from None
