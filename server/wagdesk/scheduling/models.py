from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.catalog.models import AddOn, Room, Service
from wagdesk.core.database import LocationRecord
from wagdesk.pets.models import Pet
from wagdesk.staff.models import Staff


class AppointmentSource(StrEnum):
    BOOKED = "booked"
    WALK_IN = "walkin"


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class Appointment(LocationRecord):
    """A service for one pet over `[start, end)`. Its add-ons have their own intervals."""

    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "location_id", "start"),
        Index(None, "pet_id", "start"),
        Index("ix_appointments_scheduled", "end", postgresql_where=text("status = 'scheduled'")),
        CheckConstraint('"end" > start', name="duration_positive"),
    )

    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"))
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id"))
    source: Mapped[AppointmentSource]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.SCHEDULED)

    pet: Mapped[Pet] = relationship()
    service: Mapped[Service] = relationship()
    staff: Mapped[Staff | None] = relationship()
    room: Mapped[Room | None] = relationship()
    add_ons: Mapped[list["AppointmentAddOn"]] = relationship(
        back_populates="appointment", cascade="all, delete-orphan", order_by="AppointmentAddOn.start"
    )

    @property
    def estimated_ready_at(self) -> datetime:
        return max([self.end, *(add_on.end for add_on in self.add_ons)])


class AppointmentAddOn(LocationRecord):
    """An assigned add-on, with the `name` and `price` that it had when it was added."""

    __tablename__ = "appointment_add_ons"
    __table_args__ = (
        UniqueConstraint("appointment_id", "add_on_id"),
        Index(None, "location_id", "start"),
        CheckConstraint('"end" > start', name="duration_positive"),
    )

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"))
    add_on_id: Mapped[UUID] = mapped_column(ForeignKey("add_ons.id"))
    name: Mapped[str]
    price: Mapped[Decimal]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]

    appointment: Mapped[Appointment] = relationship(back_populates="add_ons")
    add_on: Mapped[AddOn] = relationship()
    staff: Mapped[Staff] = relationship()
    room: Mapped[Room | None] = relationship()
