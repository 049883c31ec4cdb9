from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from tests.factories import MembershipVisitFactory, PaymentFactory, PetFactory, TimeEntryFactory, VisitFactory
from tests.support import parse_local_time
from wagdesk.core.local_time import get_now
from wagdesk.core.records import insert_record
from wagdesk.payments.models import PaymentStatus, Refund
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import RejectionReason


def get_board_value(client, key):
    return client.get("/admin/dashboard").json[key]


def test_date_is_the_local_date(clock, desk_client):
    clock.move_to(parse_local_time("23:30"))

    assert get_board_value(desk_client, "date") == "2027-01-11"


def test_pets_here_counts_each_pet_once(desk_client, owner, pet):
    VisitFactory(pet=pet)
    MembershipVisitFactory(pet=pet)
    VisitFactory(pet=PetFactory(owner=owner), ready_at=get_now())

    assert get_board_value(desk_client, "petsHereCount") == 2


def test_staff_in_counts_the_current_shifts_of_the_location(desk_client, location):
    TimeEntryFactory(staff__location=location)
    TimeEntryFactory(staff__location=location, clock_out=get_now())
    TimeEntryFactory(staff__location=location, clock_in=get_now() - timedelta(hours=17))
    TimeEntryFactory()

    assert get_board_value(desk_client, "staffInCount") == 1


def test_needs_review_counts_marked_and_stale_entries(desk_client, location):
    TimeEntryFactory(staff__location=location)
    TimeEntryFactory(staff__location=location, clock_out=get_now(), needs_review=True)
    TimeEntryFactory(staff__location=location, clock_in=get_now() - timedelta(hours=17))

    assert get_board_value(desk_client, "needsReviewCount") == 2


def test_needs_review_counts_unreviewed_rejected_events(desk_client, device):
    for reviewed_at in [None, get_now()]:
        insert_record(
            ClockEvent(
                location_id=device.location_id,
                device_id=device.id,
                event_id=uuid4(),
                rejection_reason=RejectionReason.UNKNOWN_PIN,
                reviewed_at=reviewed_at,
            )
        )

    assert get_board_value(desk_client, "needsReviewCount") == 1


def test_taken_today_is_net_of_refunds(desk_client, owner):
    payment = PaymentFactory(owner=owner, status=PaymentStatus.SUCCEEDED, subtotal=Decimal("75.00"))
    insert_record(
        Refund(
            location_id=payment.location_id,
            payment_id=payment.id,
            idempotency_key=uuid4(),
            amount=Decimal("20.00"),
            reason="Missed a nail",
            status=PaymentStatus.SUCCEEDED,
        )
    )

    assert get_board_value(desk_client, "takenToday") == "55.00"


def test_taken_today_is_zero_at_the_scale_of_the_currency(desk_client):
    assert get_board_value(desk_client, "takenToday") == "0.00"
