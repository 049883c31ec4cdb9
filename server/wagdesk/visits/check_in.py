"""Check-in for an appointment or under a membership."""

from collections.abc import Sequence
from uuid import UUID

from wagdesk.audit.operations import Actor, record_change
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record, insert_record, translate_constraint_errors
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.memberships.coverage import find_covering_membership, list_valid_memberships
from wagdesk.memberships.locking import lock_active_membership, lock_pets
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import require_pet_details
from wagdesk.pets.models import Pet
from wagdesk.pets.operations import get_owner_pet
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.scheduling.reassignment import reassign_absent_staff
from wagdesk.visits import eligibility
from wagdesk.visits.answers import AnswerInput, build_stored_answers
from wagdesk.visits.models import StoredAnswer, Visit
from wagdesk.visits.queries import list_open_pet_visits


def check_in_appointment(owner: Owner, appointment_id: UUID, answers: Sequence[AnswerInput]) -> Visit:
    location = owner.location
    lock_schedule(location)
    appointment = get_record(Appointment, location.id, appointment_id, Appointment.pet.has(owner_id=owner.id))
    if error := eligibility.find_kiosk_error(appointment, get_now(), location.timezone):
        raise error
    reassign_absent_staff(location, appointment)
    return open_appointment_visit(location, appointment, answers)


def check_in_at_desk(location: Location, actor: Actor, appointment_id: UUID) -> Visit:
    """Check one of today's appointments in, without the window, the waiver, the gate or questions."""
    lock_schedule(location)
    appointment = get_record(Appointment, location.id, appointment_id)
    if error := eligibility.find_desk_error(appointment, location.today, location.timezone):
        raise error
    refuse_duplicate_visit(appointment)
    reassign_absent_staff(location, appointment)
    visit = insert_appointment_visit(appointment, lock_coverage(location, appointment), answers=[])
    record_change(actor, visit, "Checked in at the desk")
    return visit


def check_in_membership(owner: Owner, membership_id: UUID, answers: Sequence[AnswerInput]) -> Visit:
    membership = get_record(Membership, owner.location_id, membership_id)
    pet = get_owner_pet(owner, membership.pet_id)
    require_waiver(owner)
    lock_active_membership(membership)
    plan = membership.plan
    require_pet_details(pet, plan.required_pet_fields, owner.location.today)
    visit = build_visit(pet, membership, build_stored_answers(owner.location_id, plan.questions, answers))
    duplicate_error = eligibility.AlreadyCheckedInError(pet, plan.name)
    with translate_constraint_errors({"uq_visits_open_membership": duplicate_error}):
        return insert_record(visit)


def open_appointment_visit(
    location: Location, appointment: Appointment, answers: Sequence[AnswerInput]
) -> Visit:
    """Check `appointment` in at any time, storing it if it is new. The caller holds the schedule lock."""
    refuse_duplicate_visit(appointment)
    require_waiver(appointment.pet.owner)
    require_pet_details(appointment.pet, appointment.service.required_pet_fields, location.today)
    membership = lock_coverage(location, appointment)
    questions = membership.plan.questions if membership else []
    stored_answers = build_stored_answers(location.id, questions, answers)
    return insert_appointment_visit(appointment, membership, stored_answers)


def refuse_duplicate_visit(appointment: Appointment) -> None:
    open_visits = list_open_pet_visits(appointment.pet_id)
    if error := eligibility.find_duplicate_error(appointment, open_visits):
        raise error


def require_waiver(owner: Owner) -> None:
    if owner.waiver_accepted_at is None:
        raise ConflictError("waiver_required", "Please accept the waiver before checking in.")


def lock_coverage(location: Location, appointment: Appointment) -> Membership | None:
    """Return the membership that covers `appointment`, and block purchases for its pet until commit."""
    lock_pets([appointment.pet_id])
    memberships = list_valid_memberships([appointment.pet_id], location.today)
    return find_covering_membership(memberships, appointment.pet_id, appointment.service_id)


def insert_appointment_visit(
    appointment: Appointment, membership: Membership | None, answers: list[StoredAnswer]
) -> Visit:
    service = appointment.service
    appointment.status = AppointmentStatus.CHECKED_IN
    visit = build_visit(appointment.pet, membership, answers)
    visit.appointment = appointment
    visit.service_id = service.id
    visit.service_name = service.name
    visit.service_price = service.price
    return insert_record(visit)


def build_visit(pet: Pet, membership: Membership | None, answers: list[StoredAnswer]) -> Visit:
    return Visit(
        location_id=pet.location_id,
        owner_id=pet.owner_id,
        pet=pet,
        membership=membership,
        plan_name=membership.plan.name if membership else None,
        answers=answers,
        checked_in_at=get_now(),
    )
