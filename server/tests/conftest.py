"""Each pytest process has its own database, built by the migrations and emptied after every test."""

from uuid import uuid4

import flask_migrate
import pytest
import time_machine
from hypothesis import settings

from dev.app import create_dev_app
from dev.database import DatabaseSetupError, create_database, drop_database, get_database_url
from tests.clients import (
    ApiClient,
    create_admin_client,
    create_device_client,
    create_owner_client,
    create_setup_client,
    create_staff_client,
)
from tests.factories import DeviceFactory, LocationFactory, OwnerFactory, PetFactory, StaffFactory
from tests.support import SECRETS, RecordingMailer, delete_all_rows, parse_local_time
from wagdesk import create_app
from wagdesk.auth.models import DeviceRole
from wagdesk.core.database import db

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"wagdesk_test_{uuid4().hex[:12]}")
    try:
        create_database(url)
    except DatabaseSetupError as error:
        pytest.exit(str(error))
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def app(database_url):
    # The pools of three pytest processes must fit PostgreSQL's default max_connections of 100.
    config = {"DATABASE_URL": database_url, "TESTING": True, "WEB_THREADS": 20}
    app = create_dev_app(config, mailer=RecordingMailer())
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def restore_celery(app):
    """Undo a side effect of creating an application: its Celery instance becomes the current one."""
    yield
    app.extensions["celery"].set_current()
    app.extensions["celery"].set_default()


@pytest.fixture
def create_production_app(database, database_url, mailer, restore_celery):
    """Return a function that calls `create_app` on the test database, with further settings as keywords."""
    apps = []

    def create_with_settings(payment_gateway=None, mailer=mailer, **settings):
        config = {"DATABASE_URL": database_url, "REDIS_URL": None, **SECRETS, **settings}
        apps.append(create_app(config, payment_gateway, mailer))
        apps[-1].test_client_class = ApiClient
        return apps[-1]

    yield create_with_settings
    for app in apps:
        app.extensions["background_executor"].shutdown(cancel_futures=True)
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def clock():
    """Freeze time at 10:00 on Monday 2027-01-11 in New York. Move it with `move_to` and `shift`."""
    with time_machine.travel(parse_local_time("10:00"), tick=False) as traveller:
        yield traveller


@pytest.fixture
def database(app, clock):
    with app.app_context():
        yield db.session
        delete_all_rows()


@pytest.fixture
def mailer(app):
    app.extensions["mailer"].reset()
    yield app.extensions["mailer"]
    app.extensions["mailer"].reset()


@pytest.fixture
def location(database):
    return LocationFactory()


@pytest.fixture
def device(location):
    return DeviceFactory(location=location)


@pytest.fixture
def owner(location):
    return OwnerFactory(location=location, phone="+12015550123", email="sam@example.com")


@pytest.fixture
def pet(owner):
    return PetFactory(owner=owner)


@pytest.fixture
def anonymous_client(app, database):
    return app.test_client()


@pytest.fixture
def setup_client(database):
    return create_setup_client()


@pytest.fixture
def device_client(device):
    return create_device_client(device)


@pytest.fixture
def owner_client(device, owner):
    return create_owner_client(device, owner)


@pytest.fixture
def admin_client(device):
    return create_admin_client(device)


@pytest.fixture
def desk_client(location):
    desk_device = DeviceFactory(location=location, role=DeviceRole.DESK)
    return create_staff_client(desk_device, StaffFactory(location=location, name="Noor Aziz", skill_tags=[]))
