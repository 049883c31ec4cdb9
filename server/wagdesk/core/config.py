"""Settings, read from the environment."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
REQUIRED_SETTINGS = ("DATABASE_URL", "SECRET_KEY", "PIN_HMAC_KEY")
MAX_REQUEST_BYTES = 256 * 1024


class ConfigurationError(RuntimeError):
    """A setting is missing or invalid."""


def load_config(overrides: Mapping[str, Any]) -> dict[str, Any]:
    settings = {**read_environment(), **overrides}
    missing_names = [name for name in REQUIRED_SETTINGS if not settings[name]]
    if missing_names:
        raise ConfigurationError(f"Required setting is not set: {', '.join(missing_names)}")
    return {
        "SQLALCHEMY_DATABASE_URI": build_engine_url(settings["DATABASE_URL"]),
        # hide_parameters keeps personal data out of the messages of logged database errors.
        "SQLALCHEMY_ENGINE_OPTIONS": {"pool_pre_ping": True, "hide_parameters": True},
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        **settings,
    }


def read_environment() -> dict[str, Any]:
    return {
        **{name: os.getenv(name) for name in REQUIRED_SETTINGS},
        "REDIS_URL": os.getenv("REDIS_URL"),
        "PAYMENT_GATEWAY": os.getenv("PAYMENT_GATEWAY"),
        "CORS_ORIGINS": os.getenv("CORS_ORIGINS", "").replace(",", " ").split(),
        "MAIL_SERVER": os.getenv("MAIL_SERVER", "localhost"),
        "MAIL_PORT": int(os.getenv("MAIL_PORT", "25")),
        "MAIL_USE_TLS": read_flag("MAIL_USE_TLS"),
        "MAIL_USE_SSL": read_flag("MAIL_USE_SSL"),
        "MAIL_USERNAME": os.getenv("MAIL_USERNAME"),
        "MAIL_PASSWORD": os.getenv("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": os.getenv("MAIL_DEFAULT_SENDER", "wagdesk@localhost"),
    }


def read_flag(name: str) -> bool:
    return os.getenv(name, "").lower() in {"1", "true", "yes"}


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
