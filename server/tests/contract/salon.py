"""A location with one record of every kind that a request can name, keyed by the request's field name."""

from datetime import timedelta
from uuid import uuid4

from tests import factories
from tests.factories import PaymentFactory
from tests.imports.support import build_owner_csv
from tests.payments.support import CARD_NUMBER
from wagdesk.core.local_time import get_now
from wagdesk.core.records import insert_record
from wagdesk.front_desk.models import AlertTopic, StaffAlert
from wagdesk.imports.operations import create_import
from wagdesk.payments.card_entries import create_card_entry
from wagdesk.payments.gateway_access import get_gateway
from wagdesk.payments.models import PaymentStatus
from wagdesk.pets.photo_models import PetPhoto, PhotoKind
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import RejectionReason


class Salon:
    def __init__(self):
        self.location = factories.LocationFactory()
        self.device = factories.DeviceFactory(location=self.location)
        self.staff = factories.StaffFactory(location=self.location)
        self.room = factories.RoomFactory(location=self.location, capacity=10)
        self.service = factories.ServiceFactory(location=self.location)
        self.add_on = factories.AddOnFactory(service=self.service)
        self.plan = factories.MembershipPlanFactory(
            location=self.location, covered_service_ids=[self.service.id]
        )
        self.owner = factories.OwnerFactory(location=self.location)
        self.ids = self.create_location_records() | self.create_owner_records(self.owner)

    def create_location_records(self):
        alert = self.insert_row(
            StaffAlert, device_id=self.device.id, device_name="Door", topic=AlertTopic.GENERAL
        )
        rejected_event = self.insert_row(
            ClockEvent, device=self.device, event_id=uuid4(), rejection_reason=RejectionReason.UNKNOWN_PIN
        )
        return {
            "locationId": self.location.id,
            "deviceId": self.device.id,
            "staffId": self.staff.id,
            "roomId": self.room.id,
            "serviceId": self.service.id,
            "coveredServiceId": self.service.id,
            "addOnId": self.add_on.id,
            "planId": self.plan.id,
            "alertId": alert.id,
            "rejectedEventId": rejected_event.id,
            "questionId": factories.MembershipQuestionFactory(plan=self.plan, required=False).id,
            "entryId": factories.TimeEntryFactory(staff=self.staff).id,
            "importId": create_import(self.location, "customers.csv", build_owner_csv(1).encode()).id,
        }

    def create_owner_records(self, owner):
        """Give `owner` a member pet that is expected, a pet that is checked in, cards and a payment."""
        pet = factories.PetFactory(owner=owner)
        appointment = factories.AppointmentFactory(
            pet=pet, service=self.service, start=get_now() + timedelta(minutes=15)
        )
        visit = factories.VisitFactory(pet__owner=owner, appointment__service=self.service)
        visit.appointment.staff = self.staff
        factories.AppointmentAddOnFactory(appointment=visit.appointment, add_on=self.add_on, staff=self.staff)
        photo = self.insert_row(
            PetPhoto, pet_id=pet.id, kind=PhotoKind.PORTRAIT, width=1, height=1, content=b""
        )
        card_entry = create_card_entry(owner)
        get_gateway().tokenize_card(CARD_NUMBER, entry_ref=card_entry.provider_entry_ref)
        saved_card = get_gateway().save_owner_card(owner, CARD_NUMBER, factories.ADMIN_PIN)
        return {
            "ownerId": owner.id,
            "petId": pet.id,
            "photoId": photo.id,
            "appointmentId": appointment.id,
            "checkedInAppointmentId": visit.appointment_id,
            "visitId": visit.id,
            "cardEntryId": card_entry.id,
            "pageToken": card_entry.page_token,
            "cardId": saved_card.id,
            "savedCardId": saved_card.id,
            "membershipId": factories.MembershipFactory(pet=pet, plan=self.plan).id,
            "paymentId": PaymentFactory(owner=owner, status=PaymentStatus.SUCCEEDED).id,
        }

    def insert_row(self, model, **values):
        return insert_record(model(location_id=self.location.id, **values))
