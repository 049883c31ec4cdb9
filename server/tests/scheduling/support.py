"""Records and requests shared by the scheduling tests."""

from datetime import datetime
from zoneinfo import ZoneInfo

from tests.factories import (
    AppointmentFactory,
    MembershipFactory,
    OwnerFactory,
    PetFactory,
    StaffFactory,
    TimeEntryFactory,
)
from tests.support import DEFAULT_DAY, DEFAULT_TIMEZONE, parse_local_time


def create_on_duty_staff(location, name, **attributes):
    return TimeEntryFactory(staff=StaffFactory(location=location, name=name, **attributes)).staff


def create_booking(location, start, end, **attributes):
    """Store an appointment between two local times, by default for another owner's pet."""
    pet = attributes.pop("pet", None) or PetFactory(owner=OwnerFactory(location=location), name="Juniper")
    return AppointmentFactory(pet=pet, start=parse_local_time(start), end=parse_local_time(end), **attributes)


def create_covering_membership(pet, service):
    return MembershipFactory(pet=pet, plan__covered_service_ids=[service.id])


def set_opening_hours(location, open_time, close_time):
    location.opening_hours = [
        {"weekday": weekday, "open_time": open_time, "close_time": close_time} for weekday in range(1, 8)
    ]


def format_local_time(timestamp):
    instant = datetime.fromisoformat(timestamp) if isinstance(timestamp, str) else timestamp
    return instant.astimezone(ZoneInfo(DEFAULT_TIMEZONE)).strftime("%H:%M")


def format_timestamp(clock_time, day=DEFAULT_DAY):
    return parse_local_time(clock_time, day).isoformat()


def get_refusal(response):
    """Return the error code and `details.reason` of a 409 response."""
    assert response.status_code == 409
    return response.json["code"], response.json["details"]["reason"]


def build_walk_in_body(pet, service, start, add_ons=(), **fields):
    return {
        "petId": str(pet.id),
        "serviceId": str(service.id),
        "addOnIds": [str(add_on.id) for add_on in add_ons],
        "start": format_timestamp(start),
        **fields,
    }


def post_add_on(client, appointment, add_on):
    return client.post("/addons/assign", json={"appointmentId": appointment.id, "addOnId": add_on.id})
