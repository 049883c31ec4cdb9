"""The tests of a module share one salon, which stays as it is because no request commits."""

import pytest
import time_machine

from tests import clients, factories
from tests.contract.salon import Salon
from tests.support import delete_all_rows, parse_local_time
from wagdesk.auth.models import DeviceRole
from wagdesk.core.database import db


@pytest.fixture(scope="module")
def salon(app):
    with time_machine.travel(parse_local_time("10:00"), tick=False), app.app_context():
        yield Salon()
        delete_all_rows()


@pytest.fixture(scope="module")
def clients_by_scope(app, salon):
    """For each scope, a client that has it and as few others as possible."""
    desk_device = factories.DeviceFactory(location=salon.location, role=DeviceRole.DESK)
    owner_client = clients.create_owner_client(salon.device, salon.owner)
    return {
        "public": app.test_client(),
        "setup": clients.create_setup_client(),
        "device": clients.create_device_client(salon.device),
        "any_session": owner_client,
        "owner": owner_client,
        "staff": clients.create_staff_client(salon.device, salon.staff),
        "desk": clients.create_staff_client(desk_device, salon.staff),
        "admin": clients.create_admin_client(salon.device),
    }


@pytest.fixture(autouse=True)
def disable_commits(salon, monkeypatch):
    monkeypatch.setattr(db.session, "commit", db.session.flush)
