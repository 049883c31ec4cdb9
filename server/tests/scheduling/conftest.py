import pytest

from tests.factories import AddOnFactory, AppointmentFactory, RoomFactory, ServiceFactory
from tests.scheduling.support import create_on_duty_staff
from tests.support import parse_local_time


@pytest.fixture
def room(location):
    return RoomFactory(location=location)


@pytest.fixture
def service(location, room):
    """A 60-minute groom for 75.00, in a location that has one table."""
    return ServiceFactory(location=location)


@pytest.fixture
def groomer(location):
    return create_on_duty_staff(location, "Dana Reyes")


@pytest.fixture
def second_groomer(location):
    return create_on_duty_staff(location, "Lee Park")


@pytest.fixture
def nail_trim(service):
    """A 15-minute add-on for 15.00 that needs a table."""
    return AddOnFactory(service=service)


@pytest.fixture
def teeth_brushing(service):
    """A 10-minute add-on for 15.00 that needs no room."""
    return AddOnFactory(service=service, name="Teeth brushing", duration_min=10, room_type=None)


@pytest.fixture
def appointment(pet, service, groomer, room):
    """A groom from 10:20 to 11:20."""
    return AppointmentFactory(
        pet=pet, service=service, staff=groomer, room=room, start=parse_local_time("10:20")
    )
