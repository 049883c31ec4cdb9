from collections import Counter

from tests.factories import AppointmentFactory, PetFactory
from tests.scheduling.support import build_walk_in_body, format_timestamp
from tests.support import count_rows, run_concurrently
from wagdesk.scheduling.models import Appointment, AppointmentAddOn
from wagdesk.visits.models import Visit


def post_concurrently(client, path, bodies):
    """Send every body at once, and count the responses by error code, or by status if they succeed."""
    responses = run_concurrently(lambda index: client.post(path, json=bodies[index]), len(bodies))
    return Counter(response.json.get("code", response.status_code) for response in responses)


def test_simultaneous_walk_ins_for_one_slot_store_one(owner_client, owner, service, groomer):
    bodies = [build_walk_in_body(pet, service, "10:15") for pet in PetFactory.create_batch(20, owner=owner)]
    assert post_concurrently(owner_client, "/walkin", bodies) == {201: 1, "slot_conflict": 19}
    assert (count_rows(Appointment), count_rows(Visit)) == (1, 1)


def test_simultaneous_bookings_for_one_slot_store_one(desk_client, owner, service, groomer):
    bodies = [
        {"petId": str(pet.id), "serviceId": str(service.id), "start": format_timestamp("14:00")}
        for pet in PetFactory.create_batch(20, owner=owner)
    ]
    assert post_concurrently(desk_client, "/admin/appointments", bodies) == {201: 1, "slot_conflict": 19}
    assert count_rows(Appointment) == 1


def test_simultaneous_add_ons_for_one_groomer_store_one(owner_client, owner, service, groomer, nail_trim):
    appointments = AppointmentFactory.create_batch(20, pet__owner=owner, service=service)
    bodies = [{"appointmentId": str(record.id), "addOnId": str(nail_trim.id)} for record in appointments]
    assert post_concurrently(owner_client, "/addons/assign", bodies) == {201: 1, "no_availability": 19}
    assert count_rows(AppointmentAddOn) == 1
