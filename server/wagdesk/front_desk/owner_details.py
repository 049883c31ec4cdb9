"""What staff see of one owner."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from wagdesk.audit.models import AuditEntry
from wagdesk.audit.operations import list_changes
from wagdesk.auth.lockouts import OWNER_LAST_FOUR, get_lockout_end
from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.core.records import list_page
from wagdesk.core.views import RecordView
from wagdesk.memberships.models import Membership
from wagdesk.memberships.operations import list_owner_memberships
from wagdesk.owners.models import Owner, OwnerField
from wagdesk.owners.operations import list_missing_fields
from wagdesk.pets.models import Pet
from wagdesk.pets.operations import PetView, list_pets
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.scheduling.queries import APPOINTMENT_LOAD_OPTIONS
from wagdesk.scheduling.schedule_loading import MAX_APPOINTMENT_DURATION
from wagdesk.visits.models import Visit
from wagdesk.visits.queries import select_visits


@dataclass(frozen=True)
class OwnerDetails(RecordView[Owner]):
    missing_fields: list[OwnerField]
    pets: list[PetView]
    memberships: list[Membership]
    upcoming_appointments: list[Appointment]
    locked_until: datetime | None
    changes: list[AuditEntry]


def build_owner_details(owner: Owner) -> OwnerDetails:
    pet_ids = list(db.session.scalars(select(Pet.id).where(Pet.owner_id == owner.id)))
    memberships = list_owner_memberships(owner)
    return OwnerDetails(
        owner,
        missing_fields=list_missing_fields(owner),
        pets=list_pets(owner),
        memberships=memberships,
        upcoming_appointments=list_upcoming_appointments(pet_ids),
        locked_until=get_lockout_end(OWNER_LAST_FOUR, owner.id),
        changes=list_changes([owner.id, *pet_ids, *(membership.id for membership in memberships)]),
    )


def list_upcoming_appointments(pet_ids: list[UUID]) -> list[Appointment]:
    now = get_now()
    query = select(Appointment).where(
        Appointment.pet_id.in_(pet_ids),
        Appointment.start > now - MAX_APPOINTMENT_DURATION,
        Appointment.end > now,
        Appointment.status == AppointmentStatus.SCHEDULED,
    )
    return list(db.session.scalars(query.options(*APPOINTMENT_LOAD_OPTIONS).order_by(Appointment.start)))


def list_visit_history(owner: Owner, page: int, page_size: int) -> list[Visit]:
    query = select_visits(Visit.owner_id == owner.id).order_by(Visit.checked_in_at.desc(), Visit.id)
    return list_page(query, page, page_size)
