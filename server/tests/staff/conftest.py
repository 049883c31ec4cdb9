import pytest

from tests.clients import create_staff_client
from tests.factories import StaffFactory


@pytest.fixture
def staff(location):
    return StaffFactory(location=location, pin="1234")


@pytest.fixture
def staff_client(device, staff):
    return create_staff_client(device, staff)
