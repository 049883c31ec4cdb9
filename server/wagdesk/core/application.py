"""What every request passes through: forwarded headers, a request id, common headers and one log line."""

import logging
import time
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, request
from werkzeug.middleware.proxy_fix import ProxyFix

REQUEST_ID_HEADER = "X-Request-Id"

logger = logging.getLogger("wagdesk.requests")


class Application(Flask):
    def log_exception(self, exc_info: Any) -> None:
        """Log the route in place of Flask's path, which can hold a card page's token."""
        logger.error("Exception on %s", describe_route(), exc_info=exc_info)


def register_request_hooks(app: Flask) -> None:
    """Call before other hooks are registered, so that these run first and see the final response."""
    app.before_request(start_request)
    app.after_request(log_request)
    app.after_request(set_common_headers)


def trust_forwarded_headers(app: Flask) -> None:
    """Take the scheme and host from the X-Forwarded headers of TRUSTED_PROXY_COUNT proxies."""
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        middleware = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count)
        app.wsgi_app = middleware  # type: ignore[method-assign]  # Flask's documented way to add middleware.


def start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def set_common_headers(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info("%s %d %.0fms", describe_route(), response.status_code, duration_ms)
    return response


def describe_route() -> str:
    return f"{request.method} {request.url_rule or '(no route)'}"
