import pytest

from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipFactory,
    MembershipPlanFactory,
    MembershipQuestionFactory,
    RoomFactory,
    ServiceFactory,
    VisitFactory,
)
from tests.support import get_error, parse_local_time
from wagdesk.memberships.models import MembershipStatus
from wagdesk.scheduling.models import AppointmentStatus

IN_USE_ERROR = (409, "record_in_use")


@pytest.fixture
def service(location):
    return ServiceFactory(location=location)


@pytest.fixture
def room(location):
    return RoomFactory(location=location, capacity=3)


@pytest.fixture
def book_appointment(pet, service, room):
    def create_appointment(clock_time, **details):
        start = parse_local_time(clock_time)
        return AppointmentFactory(pet=pet, service=service, room=room, start=start, **details)

    return create_appointment


def test_refusal_to_delete_a_booked_service_names_the_appointment(admin_client, service, book_appointment):
    book_appointment("14:30")

    response = admin_client.delete(f"/admin/services/{service.id}")

    assert get_error(response) == IN_USE_ERROR
    assert "Jan 11, 2027 at 2:30 PM" in response.json["message"]


@pytest.mark.parametrize(
    ("clock_time", "status"), [("09:00", AppointmentStatus.SCHEDULED), ("14:00", AppointmentStatus.CANCELLED)]
)
def test_past_or_cancelled_appointment_allows_deletion(
    admin_client, service, book_appointment, clock_time, status
):
    book_appointment(clock_time, status=status)

    assert admin_client.delete(f"/admin/services/{service.id}").status_code == 204


def test_service_of_an_open_visit_can_be_deleted(admin_client, service, pet):
    VisitFactory(pet=pet, appointment__service=service)

    assert admin_client.delete(f"/admin/services/{service.id}").status_code == 204


def test_deleting_a_service_archives_its_add_ons(admin_client, service):
    add_on = AddOnFactory(service=service)

    admin_client.delete(f"/admin/services/{service.id}")

    assert add_on.archived


def test_deleted_service_is_removed_from_plans(admin_client, location, service):
    other_service = ServiceFactory(location=location)
    plan = MembershipPlanFactory(location=location, covered_service_ids=[service.id, other_service.id])

    admin_client.delete(f"/admin/services/{service.id}")

    assert plan.covered_service_ids == [other_service.id]


def test_booked_add_on_cannot_be_deleted(admin_client, book_appointment):
    booking = AppointmentAddOnFactory(appointment=book_appointment("14:00"))

    assert get_error(admin_client.delete(f"/admin/addons/{booking.add_on_id}")) == IN_USE_ERROR


def test_booked_add_on_cannot_move_to_another_service(admin_client, location, book_appointment):
    booking = AppointmentAddOnFactory(appointment=book_appointment("14:00"))
    changes = {"serviceId": ServiceFactory(location=location).id}

    assert get_error(admin_client.patch(f"/admin/addons/{booking.add_on_id}", json=changes)) == IN_USE_ERROR


def test_occupied_room_cannot_be_deleted(admin_client, room, book_appointment):
    book_appointment("09:30", status=AppointmentStatus.CHECKED_IN)

    assert get_error(admin_client.delete(f"/admin/rooms/{room.id}")) == IN_USE_ERROR


def test_room_booked_for_an_add_on_cannot_be_deleted(admin_client, room, pet):
    AppointmentAddOnFactory(appointment__pet=pet, room=room)

    assert get_error(admin_client.delete(f"/admin/rooms/{room.id}")) == IN_USE_ERROR


def test_booked_room_cannot_change_type(admin_client, room, book_appointment):
    book_appointment("14:00")

    assert get_error(admin_client.patch(f"/admin/rooms/{room.id}", json={"roomType": "tub"})) == IN_USE_ERROR


def test_booked_room_can_be_renamed(admin_client, room, book_appointment):
    book_appointment("14:00")

    admin_client.patch(f"/admin/rooms/{room.id}", json={"name": "Window", "roomType": "Table", "capacity": 3})

    assert room.name == "Window"


def test_capacity_cannot_drop_below_overlapping_bookings(admin_client, room, book_appointment):
    book_appointment("14:00")
    book_appointment("14:30")

    assert get_error(admin_client.patch(f"/admin/rooms/{room.id}", json={"capacity": 1})) == IN_USE_ERROR


def test_back_to_back_bookings_fit_a_capacity_of_one(admin_client, room, book_appointment):
    book_appointment("14:00")
    book_appointment("15:00")

    assert admin_client.patch(f"/admin/rooms/{room.id}", json={"capacity": 1}).json["capacity"] == 1


def test_membership_of_a_deleted_plan_stays_active_with_its_questions(admin_client, pet):
    membership = MembershipFactory(pet=pet)
    question = MembershipQuestionFactory(plan=membership.plan)

    assert admin_client.delete(f"/admin/plans/{membership.plan_id}").status_code == 204
    assert (membership.status, membership.plan.questions) == (MembershipStatus.ACTIVE, [question])
