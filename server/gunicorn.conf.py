"""Settings that gunicorn reads when it starts in this directory."""

from typing import Any

from wagdesk.core.config import ConfigurationError, read_thread_count
from wagdesk.core.logs import LOGGING_CONFIG

wsgi_app = "wagdesk:create_app()"
worker_class = "gthread"
logconfig_dict = LOGGING_CONFIG
# Longer than GATEWAY_TIMEOUT, so that a restart lets a running charge finish.
graceful_timeout = 35
# The default path of the control socket is the same for all instances on a host.
control_socket_disable = True

try:
    threads = read_thread_count()
except ConfigurationError as error:
    raise SystemExit(f"Error: {error}") from None


def on_starting(server: Any) -> None:
    """Build and discard one application, so that an invalid setting stops gunicorn before it forks.

    `preload_app` would give all workers one Socket.IO host id, and they would ignore each other's events.
    """
    server.app.load()
