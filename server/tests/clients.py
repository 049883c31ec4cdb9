"""HTTP clients that carry the tokens of each scope."""

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from tests.factories import AdministratorFactory
from wagdesk.auth.models import SessionKind
from wagdesk.auth.sessions import open_session
from wagdesk.auth.tokens import create_device_token, create_setup_token
from wagdesk.core.database import db
from wagdesk.staff.models import ClockMethod


class ApiClient(FlaskClient):
    """Gives each request its own database session, as in production, and keeps the test's records current."""

    def open(self, *args, **kwargs):
        if not has_app_context():
            return super().open(*args, **kwargs)
        db.session.commit()
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_client(bearer_token, session_token=None):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {bearer_token}"
    if session_token:
        client.environ_base["HTTP_X_SESSION_TOKEN"] = session_token
    return client


def create_setup_client():
    return create_client(create_setup_token(AdministratorFactory()))


def create_device_client(device):
    return create_client(create_device_token(device))


def create_session_client(device, kind, **subject):
    session_token = open_session(device, kind, **subject)
    db.session.commit()
    return create_client(create_device_token(device), session_token)


def create_owner_client(device, owner):
    return create_session_client(device, SessionKind.OWNER, owner_id=owner.id)


def create_staff_client(device, staff):
    return create_session_client(device, SessionKind.STAFF, staff_id=staff.id, staff_method=ClockMethod.PIN)


def create_admin_client(device):
    return create_session_client(device, SessionKind.ADMIN)
