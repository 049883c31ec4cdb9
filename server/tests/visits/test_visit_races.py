from collections import Counter
from functools import partial

from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipFactory,
    MembershipPlanFactory,
    StaffFactory,
    VisitFactory,
)
from tests.support import count_rows, get_error, run_concurrently
from tests.visits.support import add_pending_payment, send_during_transaction
from wagdesk.visits.locking import lock_open_visit
from wagdesk.visits.models import Visit
from wagdesk.visits.purchases import activate_memberships


def test_simultaneous_check_ins_of_one_appointment_store_one_visit(owner_client, pet):
    url = f"/appointments/{AppointmentFactory(pet=pet).id}/checkin"

    responses = run_concurrently(lambda index: owner_client.post(url))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert count_rows(Visit) == 1


def test_simultaneous_check_ins_under_one_membership_store_one_visit(owner_client, pet):
    body = {"membershipId": MembershipFactory(pet=pet).id}

    responses = run_concurrently(lambda index: owner_client.post("/visits", json=body))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert count_rows(Visit) == 1


def test_check_in_during_an_activation_is_covered(owner_client, location, pet):
    appointment = AppointmentFactory(pet=pet)
    plan = MembershipPlanFactory(location=location, covered_service_ids=[appointment.service_id])
    activate_memberships(location, plan, [pet], location.today, 30)

    response = send_during_transaction(partial(owner_client.post, f"/appointments/{appointment.id}/checkin"))

    assert response.json["planName"] == "Daycare Club"


def test_check_out_sees_an_add_on_stored_while_it_waited(owner_client, database, location, pet):
    visit = VisitFactory(pet=pet, membership=MembershipFactory(pet=pet))
    add_on = AddOnFactory(service=visit.appointment.service)
    staff = StaffFactory(location=location)
    lock_open_visit(visit)
    database.add(AppointmentAddOnFactory.build(appointment=visit.appointment, add_on=add_on, staff=staff))

    response = send_during_transaction(partial(owner_client.post, f"/visits/{visit.id}/checkout"))

    assert get_error(response) == (409, "payment_required")


def test_activation_skips_a_visit_claimed_while_it_waited(owner_client, location, pet):
    visit = VisitFactory(pet=pet)
    plan = MembershipPlanFactory(location=location, price=0, covered_service_ids=[visit.service_id])
    body = {"planId": plan.id, "petIds": [pet.id]}
    lock_open_visit(visit)
    add_pending_payment(pet, visit=visit)

    response = send_during_transaction(partial(owner_client.post, "/memberships", json=body))

    assert response.status_code == 201
    assert visit.membership is None
