import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask

from dev.database import get_database_url
from dev.mailer import LogMailer
from dev.payment_gateway import FakePaymentGateway
from wagdesk import create_app
from wagdesk.notifications.mailer import Mailer

MAIL_LOG_PATH = Path(os.getenv("MAIL_LOG_PATH") or Path(__file__).parents[1] / "instance" / "mail.log")


def create_dev_app(config: Mapping[str, Any] | None = None, mailer: Mailer | None = None) -> Flask:
    """Build the application with fixed secrets, eager Celery and the development stand-ins."""
    dev_config: dict[str, Any] = {
        "DATABASE_URL": get_database_url(),
        "SECRET_KEY": "development-secret-key-not-for-production",
        "PIN_HMAC_KEY": "development-pin-hmac-key-not-for-production",
        "REDIS_URL": None,
        "CORS_ORIGINS": "*",
        "BACKGROUND_THREADS": 0,
        "CELERY": {"task_eager_propagates": True},
        **(config or {}),
    }
    payment_gateway = FakePaymentGateway(dev_config["DATABASE_URL"])
    return create_app(dev_config, payment_gateway, mailer or LogMailer(MAIL_LOG_PATH))
