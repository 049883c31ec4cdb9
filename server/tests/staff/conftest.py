import pytest

from tests.clients import create_client, create_staff_client
from tests.factories import StaffFactory
from wagdesk.auth.tokens import create_device_token


@pytest.fixture
def staff(location):
    return StaffFactory(location=location, pin="1234")


@pytest.fixture
def staff_client(device, staff):
    return create_staff_client(device, staff)


@pytest.fixture
def badge_client(device, device_client, staff):
    session = device_client.post("/staff/identify", json={"badgeToken": staff.badge_token}).json
    return create_client(create_device_token(device), session["sessionToken"])
