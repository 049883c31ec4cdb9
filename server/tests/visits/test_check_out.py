from decimal import Decimal

import pytest

from tests.clients import create_owner_client
from tests.factories import (
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipFactory,
    MembershipVisitFactory,
    VisitFactory,
)
from tests.support import get_error, parse_local_time
from tests.visits.support import add_pending_payment
from wagdesk.visits.models import VisitStatus


@pytest.fixture
def appointment(pet):
    return AppointmentFactory(pet=pet)


@pytest.fixture
def membership(pet, appointment):
    return MembershipFactory(pet=pet, plan__covered_service_ids=[appointment.service_id])


def check_in(client, appointment):
    return client.post(f"/appointments/{appointment.id}/checkin").json["id"]


def check_out(client, visit_id):
    return client.post(f"/visits/{visit_id}/checkout")


def test_fully_covered_visit_closes_without_a_payment(owner_client, appointment, membership):
    visit = check_out(owner_client, check_in(owner_client, appointment)).json

    assert (visit["status"], visit["appointment"]["status"]) == ("closed", "checked_out")
    assert visit["checkedOutAt"] == parse_local_time("10:00").isoformat()


def test_visit_with_an_amount_due_stays_open(owner_client, pet):
    visit = VisitFactory(pet=pet)

    assert get_error(check_out(owner_client, visit.id)) == (409, "payment_required")
    assert visit.status is VisitStatus.OPEN


def test_add_on_of_a_covered_service_is_due(owner_client, appointment, membership):
    AppointmentAddOnFactory(appointment=appointment)

    response = check_out(owner_client, check_in(owner_client, appointment))

    assert response.json["details"]["total"] == "15.00"


def test_coverage_is_decided_on_the_day_of_check_in(
    owner_client, clock, device, owner, appointment, membership
):
    membership.ends_on = membership.starts_on
    visit_id = check_in(owner_client, appointment)
    clock.move_to(parse_local_time("09:00", "2027-01-12"))

    assert check_out(create_owner_client(device, owner), visit_id).json["status"] == "closed"


def test_editing_the_price_changes_no_visit(owner_client, appointment):
    visit_id = check_in(owner_client, appointment)
    appointment.service.price = Decimal("99.00")

    assert check_out(owner_client, visit_id).json["details"]["total"] == "75.00"


def test_archiving_the_service_changes_no_visit(owner_client, owner, appointment):
    visit = owner_client.post(f"/appointments/{appointment.id}/checkin").json
    appointment.service.archived = True

    assert owner_client.get(f"/owners/{owner.id}/visits").json == [visit]


def test_removing_the_service_from_the_plan_changes_no_visit(owner_client, appointment, membership):
    visit_id = check_in(owner_client, appointment)
    membership.plan.covered_service_ids = []

    assert check_out(owner_client, visit_id).json["status"] == "closed"


def test_second_check_out_is_refused(owner_client, pet):
    visit = MembershipVisitFactory(pet=pet)
    check_out(owner_client, visit.id)

    assert get_error(check_out(owner_client, visit.id)) == (409, "visit_closed")


def test_check_out_is_refused_while_a_payment_is_pending(owner_client, pet):
    visit = VisitFactory(pet=pet)
    add_pending_payment(pet, visit=visit)

    assert get_error(check_out(owner_client, visit.id)) == (409, "payment_in_progress")


def test_closed_visit_is_not_listed(owner_client, owner, pet):
    check_out(owner_client, MembershipVisitFactory(pet=pet).id)

    assert owner_client.get(f"/owners/{owner.id}/visits").json == []


@pytest.mark.parametrize(
    ("attributes", "expected"),
    [
        ({}, True),
        ({"ready_at": parse_local_time("10:00")}, False),
        ({"appointment__service__skill_tag": None}, False),
    ],
)
def test_staffed_service_is_in_progress_until_marked_ready(owner_client, owner, pet, attributes, expected):
    VisitFactory(pet=pet, **attributes)

    [visit] = owner_client.get(f"/owners/{owner.id}/visits").json

    assert visit["serviceInProgress"] is expected
