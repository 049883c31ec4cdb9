"""Factories that commit their records. Pass the parent (`location`, `owner`, `pet`); the rest follows."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from tests.support import DEFAULT_TIMEZONE
from wagdesk.auth.models import Administrator, Device
from wagdesk.catalog.models import AddOn, MembershipPlan, MembershipQuestion, QuestionKind, Room, Service
from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.locations.models import Location
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus, TipShare
from wagdesk.pets.models import Pet, Species
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentSource, AppointmentStatus
from wagdesk.staff.models import ClockMethod, Staff, TimeEntry
from wagdesk.staff.pins import hash_staff_pin
from wagdesk.visits.models import Visit

ADMIN_PIN = "2468"
ADMIN_PASSWORD = "correct horse"
FAST_HASH_METHOD = "pbkdf2:sha256:1"


class RecordFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class AdministratorFactory(RecordFactory):
    class Meta:
        model = Administrator

    email = Sequence(lambda index: f"manager{index}@example.com")
    password_hash = generate_password_hash(ADMIN_PASSWORD, FAST_HASH_METHOD)


class LocationFactory(RecordFactory):
    class Meta:
        model = Location

    name = "Maple Street Grooming"
    timezone = DEFAULT_TIMEZONE
    currency = "USD"
    country = "US"
    admin_pin_hash = generate_password_hash(ADMIN_PIN, FAST_HASH_METHOD)


class LocationRecordFactory(RecordFactory):
    class Meta:
        abstract = True

    class Params:
        location = SubFactory(LocationFactory)

    location_id = SelfAttribute("location.id")


class DeviceFactory(LocationRecordFactory):
    class Meta:
        model = Device

    name = "Front door"


class OwnerFactory(LocationRecordFactory):
    class Meta:
        model = Owner

    first_name = "Sam"
    last_name = "Keller"
    phone = Sequence(lambda index: f"+1415{2_000_000 + index}")
    email = Sequence(lambda index: f"owner{index}@example.com")
    emergency_contact = "Jo, 201-555-0188"
    waiver_accepted_at = LazyFunction(get_now)


class PetFactory(RecordFactory):
    class Meta:
        model = Pet

    owner = SubFactory(OwnerFactory)
    location_id = SelfAttribute("owner.location_id")
    name = "Biscuit"
    species = Species.DOG


class ServiceFactory(LocationRecordFactory):
    class Meta:
        model = Service

    name = "Full groom"
    duration_min = 60
    price = Decimal("75.00")
    room_type = "table"
    skill_tag = "grooming"


class AddOnFactory(RecordFactory):
    class Meta:
        model = AddOn

    service = SubFactory(ServiceFactory)
    location_id = SelfAttribute("service.location_id")
    name = "Nail trim"
    price = Decimal("15.00")
    duration_min = 15
    skill_tag = "grooming"
    room_type = "table"


class MembershipPlanFactory(LocationRecordFactory):
    class Meta:
        model = MembershipPlan

    name = "Daycare Club"
    price = Decimal("249.00")
    period_days = 30


class MembershipQuestionFactory(RecordFactory):
    class Meta:
        model = MembershipQuestion

    plan = SubFactory(MembershipPlanFactory)
    location_id = SelfAttribute("plan.location_id")
    prompt = "Has your pet eaten today?"
    kind = QuestionKind.YES_NO
    required = True
    order = Sequence(int)


class RoomFactory(LocationRecordFactory):
    class Meta:
        model = Room

    name = "Table 1"
    room_type = "table"
    capacity = 1


class StaffFactory(LocationRecordFactory):
    class Meta:
        model = Staff

    class Params:
        pin = Sequence(lambda index: str(900_000 + index))

    name = "Dana Reyes"
    pin_hash = LazyAttribute(lambda staff: hash_staff_pin(staff.location_id, staff.pin))
    skill_tags = LazyFunction(lambda: ["grooming"])


class TimeEntryFactory(RecordFactory):
    class Meta:
        model = TimeEntry

    staff = SubFactory(StaffFactory)
    location_id = SelfAttribute("staff.location_id")
    clock_in = LazyFunction(lambda: get_now() - timedelta(hours=1))
    method = ClockMethod.PIN


class MembershipFactory(RecordFactory):
    class Meta:
        model = Membership

    pet = SubFactory(PetFactory)
    plan = SubFactory(MembershipPlanFactory, location=SelfAttribute("..pet.owner.location"))
    location_id = SelfAttribute("pet.location_id")
    starts_on = SelfAttribute("pet.owner.location.today")
    ends_on = LazyAttribute(lambda membership: membership.starts_on + timedelta(membership.plan.period_days))


class AppointmentFactory(RecordFactory):
    class Meta:
        model = Appointment

    pet = SubFactory(PetFactory)
    service = SubFactory(ServiceFactory, location=SelfAttribute("..pet.owner.location"))
    location_id = SelfAttribute("pet.location_id")
    start = LazyFunction(get_now)
    end = LazyAttribute(lambda booking: booking.start + timedelta(minutes=booking.service.duration_min))
    source = AppointmentSource.BOOKED


class AppointmentAddOnFactory(RecordFactory):
    class Meta:
        model = AppointmentAddOn

    appointment = SubFactory(AppointmentFactory)
    add_on = SubFactory(AddOnFactory, service=SelfAttribute("..appointment.service"))
    staff = SubFactory(StaffFactory, location=SelfAttribute("..appointment.pet.owner.location"))
    location_id = SelfAttribute("appointment.location_id")
    name = SelfAttribute("add_on.name")
    price = SelfAttribute("add_on.price")
    start = SelfAttribute("appointment.end")
    end = LazyAttribute(lambda booking: booking.start + timedelta(minutes=booking.add_on.duration_min))


class VisitFactory(RecordFactory):
    """An open Visit for an appointment. Pass `appointment__service=` to choose the service."""

    class Meta:
        model = Visit

    pet = SubFactory(PetFactory)
    owner = SelfAttribute("pet.owner")
    location_id = SelfAttribute("pet.location_id")
    appointment = SubFactory(
        AppointmentFactory, pet=SelfAttribute("..pet"), status=AppointmentStatus.CHECKED_IN
    )
    checked_in_at = LazyFunction(get_now)
    service_id = SelfAttribute("appointment.service.id", None)
    service_name = SelfAttribute("appointment.service.name", None)
    service_price = SelfAttribute("appointment.service.price", None)
    membership = None
    plan_name = SelfAttribute("membership.plan.name", None)


class MembershipVisitFactory(VisitFactory):
    """An open Visit under a membership, with no appointment."""

    appointment = None
    membership = SubFactory(MembershipFactory, pet=SelfAttribute("..pet"))


class PaymentFactory(RecordFactory):
    class Meta:
        model = Payment

    owner = SubFactory(OwnerFactory)
    location_id = SelfAttribute("owner.location_id")
    idempotency_key = LazyFunction(uuid4)
    purpose = PaymentPurpose.CHECKOUT
    method = PaymentMethod.CARD
    subtotal = Decimal("75.00")
    tax = Decimal("0.00")
    tip = Decimal("0.00")
    amount = LazyAttribute(lambda payment: payment.subtotal + payment.tax + payment.tip)
    currency = "USD"


class TipShareFactory(RecordFactory):
    class Meta:
        model = TipShare

    staff = SubFactory(StaffFactory)
    location_id = SelfAttribute("staff.location_id")
    payment = SubFactory(PaymentFactory, status=PaymentStatus.SUCCEEDED, tip=Decimal("15.00"))
    amount = Decimal("15.00")
