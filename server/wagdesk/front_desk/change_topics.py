"""The topic that each model's changes are published under."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Session

from wagdesk.auth.models import Device
from wagdesk.catalog.models import AddOn, MembershipPlan, MembershipQuestion, Room, Service
from wagdesk.core.database import LocationRecord
from wagdesk.front_desk.models import StaffAlert
from wagdesk.locations.models import Location
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.payments.models import Payment, Refund
from wagdesk.pets.models import Pet
from wagdesk.pets.photo_models import PetPhoto
from wagdesk.scheduling.models import Appointment, AppointmentAddOn
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import Staff, TimeEntry
from wagdesk.visits.models import Visit


class ChangeTopic(StrEnum):
    ALERTS = "alerts"
    APPOINTMENTS = "appointments"
    CATALOG = "catalog"
    DEVICES = "devices"
    LOCATION = "location"
    MEMBERSHIPS = "memberships"
    OWNERS = "owners"
    PAYMENTS = "payments"
    STAFF = "staff"
    TIMESHEET = "timesheet"
    VISITS = "visits"


TOPICS_BY_MODEL = {
    StaffAlert: ChangeTopic.ALERTS,
    Appointment: ChangeTopic.APPOINTMENTS,
    AppointmentAddOn: ChangeTopic.APPOINTMENTS,
    Service: ChangeTopic.CATALOG,
    AddOn: ChangeTopic.CATALOG,
    MembershipPlan: ChangeTopic.CATALOG,
    MembershipQuestion: ChangeTopic.CATALOG,
    Room: ChangeTopic.CATALOG,
    Device: ChangeTopic.DEVICES,
    Location: ChangeTopic.LOCATION,
    Membership: ChangeTopic.MEMBERSHIPS,
    Owner: ChangeTopic.OWNERS,
    Pet: ChangeTopic.OWNERS,
    PetPhoto: ChangeTopic.OWNERS,
    Payment: ChangeTopic.PAYMENTS,
    Refund: ChangeTopic.PAYMENTS,
    Staff: ChangeTopic.STAFF,
    TimeEntry: ChangeTopic.TIMESHEET,
    ClockEvent: ChangeTopic.TIMESHEET,
    Visit: ChangeTopic.VISITS,
}


@dataclass(frozen=True, order=True)
class Change:
    location_id: UUID
    topic: ChangeTopic


def get_flushed_changes(session: Session) -> set[Change]:
    """Return the changes of the flush that `session` is completing."""
    updated_records = [record for record in session.dirty if session.is_modified(record)]
    return {
        Change(get_location_id(record), TOPICS_BY_MODEL[type(record)])
        for record in [*session.new, *updated_records, *session.deleted]
        if type(record) in TOPICS_BY_MODEL
    }


def get_location_id(record: Location | LocationRecord) -> UUID:
    return record.id if isinstance(record, Location) else record.location_id
