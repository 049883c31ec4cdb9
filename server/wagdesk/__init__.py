"""Application factory of the Wagdesk API."""

from collections.abc import Mapping
from importlib import import_module
from types import ModuleType
from typing import Any

from flask import Flask
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.utils import find_modules

from wagdesk.core.api import create_api
from wagdesk.core.application import (
    REQUEST_ID_HEADER,
    Application,
    register_request_hooks,
    trust_forwarded_headers,
)
from wagdesk.core.background import init_background_threads
from wagdesk.core.config import MIGRATIONS_DIRECTORY, load_config
from wagdesk.core.database import db
from wagdesk.core.error_handlers import register_error_handlers
from wagdesk.core.jobs import init_celery
from wagdesk.core.logs import configure_logging
from wagdesk.core.transactions import finish_request_transaction
from wagdesk.front_desk.live_updates import init_live_updates
from wagdesk.notifications.mailer import Mailer, init_mailer
from wagdesk.payments.gateway import PaymentGateway
from wagdesk.payments.gateway_access import init_payment_gateway


def create_app(
    config: Mapping[str, Any] | None = None,
    payment_gateway: PaymentGateway | None = None,
    mailer: Mailer | None = None,
) -> Flask:
    """Build the application from the environment; `config` overrides single settings."""
    app = Application(__name__, static_folder=None)
    app.config.update(load_config(config or {}))
    configure_logging(app.config["LOG_LEVEL"])
    register_request_hooks(app)

    import_feature_modules("models")
    import_feature_modules("tasks")
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    JWTManager(app)
    CORS(app, origins=app.config["CORS_ORIGINS"], expose_headers=[REQUEST_ID_HEADER], max_age=600)
    init_background_threads(app)
    init_celery(app)
    init_payment_gateway(app, payment_gateway)
    init_mailer(app, mailer)
    init_live_updates(app)
    # Wraps the Socket.IO middleware, whose origin check needs the forwarded host.
    trust_forwarded_headers(app)

    api = create_api(app)
    for module in import_feature_modules("routes"):
        api.register_blueprint(module.blueprint)
    for module in import_feature_modules("commands"):
        app.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.after_request(finish_request_transaction)
    return app


def import_feature_modules(suffix: str) -> list[ModuleType]:
    """Import every module of the package whose name ends with `suffix`."""
    module_names = sorted(find_modules(__name__, recursive=True))
    return [import_module(name) for name in module_names if name.endswith(suffix)]
