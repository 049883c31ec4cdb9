from datetime import date
from decimal import Decimal

import pytest

from tests.clients import create_staff_client
from tests.factories import (
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipVisitFactory,
    PetFactory,
    RoomFactory,
    StaffFactory,
    VisitFactory,
)
from tests.support import parse_local_time, record_queries
from wagdesk.core.local_time import get_now
from wagdesk.scheduling.models import AppointmentSource, AppointmentStatus
from wagdesk.visits.models import VisitStatus


def get_board(client):
    return client.get("/admin/dashboard").json


def count_cards(client):
    board = get_board(client)
    return len(board["expected"]), len(board["here"]), len(board["ready"])


def test_expected_card_shows_the_booking_and_its_delay(desk_client, location, pet):
    appointment = AppointmentFactory(
        pet=pet,
        start=parse_local_time("09:38"),
        staff=StaffFactory(location=location),
        room=RoomFactory(location=location),
    )

    [card] = get_board(desk_client)["expected"]

    assert card == {
        "appointmentId": str(appointment.id),
        "petName": "Biscuit",
        "species": "dog",
        "photoId": None,
        "description": "Full groom",
        "start": "2027-01-11T14:38:00+00:00",
        "staffName": "Dana Reyes",
        "roomName": "Table 1",
        "lateMin": 22,
        "hasMissingDetails": False,
    }


def test_appointment_before_its_start_is_not_late(desk_client, pet):
    AppointmentFactory(pet=pet, start=parse_local_time("13:00"))

    assert get_board(desk_client)["expected"][0]["lateMin"] == 0


def test_expected_cards_cover_the_local_day_in_order(desk_client, pet):
    for clock_time, day in [("23:30", "11"), ("00:00", "12"), ("23:59", "10"), ("11:00", "11")]:
        AppointmentFactory(pet=pet, start=parse_local_time(clock_time, f"2027-01-{day}"))

    starts = [card["start"] for card in get_board(desk_client)["expected"]]

    assert starts == [parse_local_time("11:00").isoformat(), parse_local_time("23:30").isoformat()]


@pytest.mark.parametrize(
    ("expiry", "expected_missing"), [(date(2027, 1, 10), True), (date(2027, 1, 11), False)]
)
def test_expired_required_vaccine_counts_as_missing_details(desk_client, pet, expiry, expected_missing):
    pet.rabies_expiry = expiry
    AppointmentFactory(pet=pet, service__required_pet_fields=["rabiesExpiry"])

    assert get_board(desk_client)["expected"][0]["hasMissingDetails"] is expected_missing


def test_here_card_includes_the_add_ons(desk_client, pet):
    AppointmentAddOnFactory(appointment=VisitFactory(pet=pet).appointment)

    [card] = get_board(desk_client)["here"]

    assert card["description"] == "Full groom + Nail trim"
    assert card["bookedUntil"] == parse_local_time("11:15").isoformat()


def test_here_card_identifies_a_walk_in(desk_client, pet):
    VisitFactory(pet=pet, appointment__source=AppointmentSource.WALK_IN)

    assert get_board(desk_client)["here"][0]["isWalkIn"] is True


def test_membership_visit_shows_its_plan_and_no_end(desk_client, pet):
    MembershipVisitFactory(pet=pet)

    [card] = get_board(desk_client)["here"]

    assert (card["description"], card["bookedUntil"]) == ("Daycare Club", None)


@pytest.mark.parametrize("answers", [[], [{"question_id": "1", "prompt": "Any medication?", "value": False}]])
def test_here_card_shows_whether_there_are_answers(desk_client, pet, answers):
    MembershipVisitFactory(pet=pet, answers=answers)

    assert get_board(desk_client)["here"][0]["hasAnswers"] is bool(answers)


def test_visit_left_open_on_an_earlier_day_stays(desk_client, pet):
    start = parse_local_time("10:00", "2027-01-08")
    VisitFactory(pet=pet, checked_in_at=start, appointment__start=start)

    assert count_cards(desk_client) == (0, 1, 0)


def test_ready_visit_is_only_in_the_ready_column(desk_client, pet):
    VisitFactory(pet=pet, ready_at=get_now())

    assert count_cards(desk_client) == (0, 0, 1)


@pytest.mark.parametrize(
    ("visit_fields", "expected_amount"),
    [({}, "97.20"), ({"plan_name": "Groom Club"}, "16.20"), ({"adjusted_price": Decimal(35)}, "54.00")],
)
def test_amount_due_includes_add_ons_and_tax(desk_client, location, pet, visit_fields, expected_amount):
    location.tax_rate = Decimal(8)
    AppointmentAddOnFactory(appointment=VisitFactory(pet=pet, ready_at=get_now(), **visit_fields).appointment)

    assert get_board(desk_client)["ready"][0]["amountDue"] == expected_amount


def test_membership_visit_has_nothing_due(desk_client, pet):
    MembershipVisitFactory(pet=pet, ready_at=get_now())

    assert get_board(desk_client)["ready"][0]["amountDue"] == "0.00"


def test_cancellations_no_shows_and_closed_visits_are_excluded(desk_client, pet):
    AppointmentFactory(pet=pet, status=AppointmentStatus.CANCELLED)
    AppointmentFactory(pet=pet, status=AppointmentStatus.NO_SHOW)
    VisitFactory(pet=pet, status=VisitStatus.CLOSED, checked_out_at=get_now())

    assert count_cards(desk_client) == (0, 0, 0)


def test_other_locations_are_excluded(desk_client):
    AppointmentFactory()
    VisitFactory()

    assert count_cards(desk_client) == (0, 0, 0)


def test_staff_session_on_a_kiosk_is_refused(device, location):
    client = create_staff_client(device, StaffFactory(location=location))

    assert client.get("/admin/dashboard").status_code == 403


def test_query_count_does_not_depend_on_the_card_count(desk_client, owner):
    with record_queries() as empty_board_statements:
        get_board(desk_client)
    for ready_at in [None, get_now(), get_now()]:
        AppointmentFactory(pet=PetFactory(owner=owner))
        visit = VisitFactory(pet=PetFactory(owner=owner), ready_at=ready_at)
        AppointmentAddOnFactory(appointment=visit.appointment)

    with record_queries() as statements:
        get_board(desk_client)

    assert len(statements) == len(empty_board_statements)
