from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord, inline_status
from wagdesk.core.local_time import get_local_date
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet
from wagdesk.scheduling.models import Appointment

IS_OPEN = text("status = 'open'")


class VisitStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class StoredAnswer(TypedDict):
    """An answer with the question's `prompt` as it was worded at check-in."""

    question_id: str
    prompt: str
    value: bool | str


class Visit(LocationRecord):
    __tablename__ = "visits"
    __table_args__ = (
        Index("uq_visits_open_service", "pet_id", "service_id", unique=True, postgresql_where=IS_OPEN),
        Index(
            "uq_visits_open_membership",
            "membership_id",
            unique=True,
            postgresql_where=text("status = 'open' AND appointment_id IS NULL"),
        ),
        Index("ix_visits_open", "location_id", postgresql_where=IS_OPEN),
        Index(None, "owner_id", "checked_in_at"),
        CheckConstraint("appointment_id IS NOT NULL OR membership_id IS NOT NULL", name="has_purpose"),
        CheckConstraint("(status = 'closed') = (checked_out_at IS NOT NULL)", name="closed_has_time"),
        CheckConstraint("adjusted_price >= 0", name="adjusted_price_not_negative"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id"))
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"))
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id"), unique=True)
    # The membership that covers the appointment's service, or that the pet is here under.
    membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    answers: Mapped[list[StoredAnswer]] = mapped_column(JSONB, default=list)
    checked_in_at: Mapped[datetime]
    ready_at: Mapped[datetime | None]
    checked_out_at: Mapped[datetime | None]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.OPEN)

    # Copied at check-in, so that later catalog edits change no Visit.
    service_id: Mapped[UUID | None] = mapped_column(ForeignKey("services.id"))
    service_name: Mapped[str | None]
    service_price: Mapped[Decimal | None]
    plan_name: Mapped[str | None]

    # Set by staff; replaces what the owner would pay for the service.
    adjusted_price: Mapped[Decimal | None]

    owner: Mapped[Owner] = relationship()
    pet: Mapped[Pet] = relationship()
    appointment: Mapped[Appointment | None] = relationship()
    membership: Mapped[Membership | None] = relationship()

    @property
    def estimated_ready_at(self) -> datetime | None:
        return estimate_ready_time(self.appointment)

    @property
    def service_in_progress(self) -> bool:
        """Whether the pet is here for a staffed service and has not been marked ready."""
        return self.status is VisitStatus.OPEN and self.ready_at is None and bool(self.estimated_ready_at)

    @property
    def pick_up_by(self) -> datetime | None:
        """The closing time on the day of check-in, or None if the location is closed that day."""
        location = self.owner.location
        interval = location.get_opening_interval(get_local_date(self.checked_in_at, location.timezone))
        return interval[1] if interval else None

    @classmethod
    def filter_open(cls) -> ColumnElement[bool]:
        return cls.status == inline_status(VisitStatus.OPEN)


def estimate_ready_time(appointment: Appointment | None) -> datetime | None:
    """Return when a staffed service and its add-ons end. A stay such as daycare has no such time."""
    if appointment is None or appointment.service.skill_tag is None:
        return None
    return appointment.estimated_ready_at
