import itertools
import signal
from tempfile import TemporaryDirectory

import pytest
import socketio

from integration_tests.api import ADMIN_EMAIL, Purchase, Salon
from integration_tests.assertions import wait_until_mail_is_sent
from integration_tests.stack import Stack
from tests.factories import ADMIN_PASSWORD
from tests.support import build_registration

OWNER_INDEXES = itertools.count()


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    # Makes SIGTERM run the teardown below, as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    # pytest's own directory is closed to the user that PostgreSQL runs as under root.
    with TemporaryDirectory(prefix="wagdesk-postgresql-") as data_directory:
        stack = Stack(tmp_path_factory.mktemp("stack"), data_directory)
        try:
            stack.postgresql.start()
            stack.run_flask_command("db", "upgrade")
            stack.run_flask_command("create-admin", "--email", ADMIN_EMAIL, "--password", ADMIN_PASSWORD)
            stack.start()
            yield stack
        finally:
            stack.stop()


@pytest.fixture
def salon(stack):
    """A new location on the first gunicorn instance, after restarting what an earlier test stopped."""
    stack.start()
    return Salon(stack.server_urls[0])


@pytest.fixture
def purchase(stack, salon):
    purchase = Purchase(salon, build_registration(next(OWNER_INDEXES)))
    wait_until_mail_is_sent(stack)
    return purchase


@pytest.fixture
def socket_events(stack, salon):
    """The events that an admin's socket receives from the second gunicorn instance."""
    events = []
    client = socketio.Client(
        handle_sigint=False, request_timeout=60, websocket_extra_options={"http_no_proxy": ["*"]}
    )
    client.on("changed", events.append)
    auth = {"deviceToken": salon.admin_client.bearer_token, "sessionToken": salon.admin_client.session_token}
    client.connect(stack.server_urls[1], auth=auth, transports=["websocket"], wait_timeout=60)
    yield events
    client.shutdown()
