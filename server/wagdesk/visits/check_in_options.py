"""The rows of the Check in screen: today's appointments, member pets and pets that are already here."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from wagdesk.catalog.models import AddOn, MembershipQuestion
from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.locations.models import Location
from wagdesk.memberships.coverage import find_covering_membership, list_valid_memberships
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import get_missing_fields
from wagdesk.pets.models import Pet, PetField
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.visits.eligibility import find_duplicate_error, find_kiosk_error
from wagdesk.visits.models import Visit, estimate_ready_time
from wagdesk.visits.queries import list_owner_appointments, list_owner_visits


class CheckInOptionKind(StrEnum):
    APPOINTMENT = "appointment"
    MEMBERSHIP = "membership"
    VISIT = "visit"


@dataclass(frozen=True)
class CheckInOption:
    """One row. `id` is that of the record named by `kind`; `reason` says why it cannot be checked in."""

    id: UUID
    kind: CheckInOptionKind
    pet: Pet
    plan_name: str | None
    reason: str | None = None
    appointment: Appointment | None = None
    has_add_ons: bool = False
    missing_fields: Sequence[PetField] = ()
    questions: Sequence[MembershipQuestion] = ()

    @property
    def eligible(self) -> bool:
        return self.reason is None

    @property
    def estimated_ready_at(self) -> datetime | None:
        return estimate_ready_time(self.appointment)


@dataclass(frozen=True)
class OwnerRecords:
    """Everything that one owner's rows depend on, loaded once."""

    location: Location
    appointments: list[Appointment]
    memberships: list[Membership]
    open_visits: list[Visit]
    service_ids_with_add_ons: set[UUID]


def list_check_in_options(owner: Owner) -> list[CheckInOption]:
    """Return the owner's rows, the eligible ones first."""
    records = load_owner_records(owner)
    appointment_options = [
        build_appointment_option(appointment, records)
        for appointment in records.appointments
        if appointment.status in {AppointmentStatus.SCHEDULED, AppointmentStatus.NO_SHOW}
    ]
    due_pet_ids = {option.pet.id for option in appointment_options if option.eligible}
    used_membership_ids = {visit.membership_id for visit in records.open_visits}
    membership_options = [
        build_membership_option(membership, records)
        for membership in records.memberships
        if membership.pet_id not in due_pet_ids and membership.id not in used_membership_ids
    ]
    visit_options = [build_visit_option(visit, records) for visit in records.open_visits]
    options = appointment_options + membership_options + visit_options
    return sorted(options, key=lambda option: not option.eligible)


def load_owner_records(owner: Owner) -> OwnerRecords:
    pet_ids = db.session.scalars(select(Pet.id).where(Pet.owner_id == owner.id, ~Pet.archived)).all()
    appointments = list_owner_appointments(owner)
    open_visits = list_owner_visits(owner)
    service_ids = {appointment.service_id for appointment in appointments}
    service_ids |= {visit.service_id for visit in open_visits if visit.service_id}
    add_on_query = select(AddOn.service_id).where(AddOn.service_id.in_(service_ids), ~AddOn.archived)
    return OwnerRecords(
        location=owner.location,
        appointments=appointments,
        memberships=list_valid_memberships(pet_ids, owner.location.today),
        open_visits=open_visits,
        service_ids_with_add_ons=set(db.session.scalars(add_on_query)),
    )


def build_appointment_option(appointment: Appointment, records: OwnerRecords) -> CheckInOption:
    location = records.location
    error = find_kiosk_error(appointment, get_now(), location.timezone)
    error = error or find_duplicate_error(appointment, records.open_visits)
    membership = find_covering_membership(records.memberships, appointment.pet_id, appointment.service_id)
    required_fields = appointment.service.required_pet_fields
    return CheckInOption(
        id=appointment.id,
        kind=CheckInOptionKind.APPOINTMENT,
        pet=appointment.pet,
        plan_name=membership.plan.name if membership else None,
        reason=error.message if error else None,
        appointment=appointment,
        has_add_ons=appointment.service_id in records.service_ids_with_add_ons,
        missing_fields=get_missing_fields(appointment.pet, required_fields, location.today),
        questions=membership.plan.questions if membership else (),
    )


def build_membership_option(membership: Membership, records: OwnerRecords) -> CheckInOption:
    plan = membership.plan
    return CheckInOption(
        id=membership.id,
        kind=CheckInOptionKind.MEMBERSHIP,
        pet=membership.pet,
        plan_name=plan.name,
        missing_fields=get_missing_fields(membership.pet, plan.required_pet_fields, records.location.today),
        questions=plan.questions,
    )


def build_visit_option(visit: Visit, records: OwnerRecords) -> CheckInOption:
    return CheckInOption(
        id=visit.id,
        kind=CheckInOptionKind.VISIT,
        pet=visit.pet,
        plan_name=visit.plan_name,
        reason=f"{visit.pet.name} is already checked in.",
        appointment=visit.appointment,
        has_add_ons=visit.service_id in records.service_ids_with_add_ons,
    )
