from uuid import uuid4

from tests.factories import AppointmentFactory, MembershipVisitFactory, ServiceFactory, VisitFactory
from wagdesk.core.local_time import get_now
from wagdesk.core.records import insert_record
from wagdesk.pets.photo_models import PetPhoto, PhotoKind
from wagdesk.visits.models import VisitStatus


def get_appointment_details(client, appointment):
    return client.get(f"/admin/dashboard/appointments/{appointment.id}")


def get_visit_details(client, visit):
    return client.get(f"/admin/dashboard/visits/{visit.id}")


def test_details_show_unmasked_contacts(desk_client, owner, pet):
    details = get_appointment_details(desk_client, AppointmentFactory(pet=pet)).json

    assert details["owner"] == {
        "id": str(owner.id),
        "fullName": "Sam Keller",
        "phone": "+12015550123",
        "email": "sam@example.com",
        "emergencyContact": "Jo, 201-555-0188",
    }


def test_details_show_the_notes_and_photos_of_the_pet(desk_client, pet):
    pet.notes = "Afraid of dryers"
    kind = PhotoKind.VACCINE_CERTIFICATE
    insert_record(
        PetPhoto(location_id=pet.location_id, pet_id=pet.id, kind=kind, width=1, height=1, content=b"")
    )

    details = get_visit_details(desk_client, VisitFactory(pet=pet)).json

    assert details["pet"]["notes"] == "Afraid of dryers"
    assert [photo["kind"] for photo in details["photos"]] == ["vaccine_certificate"]


def test_missing_fields_are_those_of_the_booked_service(desk_client, location, pet):
    ServiceFactory(location=location, required_pet_fields=["breed"])
    appointment = AppointmentFactory(pet=pet, service__required_pet_fields=["weightKg"])

    assert get_appointment_details(desk_client, appointment).json["missingFields"] == ["weightKg"]


def test_checked_in_appointment_includes_its_visit_and_quote(desk_client, pet):
    visit = VisitFactory(pet=pet)

    details = get_appointment_details(desk_client, visit.appointment).json

    assert (details["visit"]["id"], details["visit"]["quote"]["total"]) == (str(visit.id), "75.00")


def test_closed_visit_has_no_quote(desk_client, pet):
    visit = VisitFactory(pet=pet, status=VisitStatus.CLOSED, checked_out_at=get_now())

    assert get_visit_details(desk_client, visit).json["visit"]["quote"] is None


def test_membership_visit_shows_its_answers(desk_client, pet):
    answers = [{"question_id": str(uuid4()), "prompt": "Any medication?", "value": False}]
    visit = MembershipVisitFactory(pet=pet, answers=answers)

    [answer] = get_visit_details(desk_client, visit).json["visit"]["answers"]

    assert (answer["prompt"], answer["value"]) == ("Any medication?", False)


def test_changes_are_listed_newest_first(clock, desk_client, admin_client, pet):
    visit = VisitFactory(pet=pet)
    desk_client.put(f"/admin/visits/{visit.id}/ready")
    clock.shift(60)
    admin_client.delete(f"/admin/visits/{visit.id}/ready")

    changes = get_visit_details(desk_client, visit).json["changes"]

    assert [change["actorName"] for change in changes] == ["Manager", "Noor Aziz"]


def test_records_of_another_location_are_not_found(desk_client):
    visit = VisitFactory()

    assert get_visit_details(desk_client, visit).status_code == 404
    assert get_appointment_details(desk_client, visit.appointment).status_code == 404
