"""What a card of the Today board opens."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from wagdesk.audit.models import AuditEntry
from wagdesk.audit.operations import list_changes
from wagdesk.core.database import db
from wagdesk.core.errors import NotFoundError
from wagdesk.core.views import RecordView
from wagdesk.front_desk.visit_operations import has_ready_notice
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import get_missing_fields
from wagdesk.pets.models import Pet, PetField
from wagdesk.pets.operations import PetView, build_pet_view
from wagdesk.pets.photo_models import PetPhoto
from wagdesk.pets.photo_operations import list_photos
from wagdesk.scheduling.models import Appointment
from wagdesk.scheduling.queries import load_appointment
from wagdesk.visits.models import Visit, VisitStatus
from wagdesk.visits.queries import select_visits
from wagdesk.visits.quotes import Quote, quote_visits


@dataclass(frozen=True)
class BoardVisit(RecordView[Visit]):
    owner_emailed: bool
    # None for a closed Visit, whose amounts are stored with its payment.
    quote: Quote | None


@dataclass(frozen=True)
class CardDetails:
    pet: PetView
    photos: list[PetPhoto]
    owner: Owner
    appointment: Appointment | None
    # The fields that the appointment's service requires, where `pet.missing_fields` covers the whole catalog.
    missing_fields: list[PetField]
    visit: BoardVisit | None
    changes: list[AuditEntry]


def get_appointment_details(location: Location, appointment_id: UUID) -> CardDetails:
    appointment = load_appointment(location, appointment_id)
    visit = db.session.scalar(select(Visit).where(Visit.appointment_id == appointment.id))
    return build_card_details(location, appointment.pet, appointment, visit)


def get_visit_details(location: Location, visit_id: UUID) -> CardDetails:
    visit = db.session.scalar(select_visits(Visit.id == visit_id, Visit.location_id == location.id))
    if visit is None:
        raise NotFoundError
    return build_card_details(location, visit.pet, visit.appointment, visit)


def build_card_details(
    location: Location, pet: Pet, appointment: Appointment | None, visit: Visit | None
) -> CardDetails:
    required_fields = appointment.service.required_pet_fields if appointment else []
    return CardDetails(
        pet=build_pet_view(location, pet),
        photos=list_photos(pet),
        owner=pet.owner,
        appointment=appointment,
        missing_fields=get_missing_fields(pet, required_fields, location.today),
        visit=build_board_visit(location, visit) if visit else None,
        changes=list_changes([record.id for record in (pet, appointment, visit) if record]),
    )


def build_board_visit(location: Location, visit: Visit) -> BoardVisit:
    quote = quote_visits(location, [visit]) if visit.status is VisitStatus.OPEN else None
    return BoardVisit(visit, has_ready_notice(visit), quote)
