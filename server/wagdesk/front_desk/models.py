from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagdesk.core.database import LocationRecord


class AlertTopic(StrEnum):
    GENERAL = "general"
    LOOKUP = "lookup"
    REGISTRATION = "registration"
    PETS = "pets"
    CHECK_IN = "check_in"
    ADD_ONS = "add_ons"
    WALK_IN = "walk_in"
    MEMBERSHIP = "membership"
    CHECK_OUT = "check_out"
    PAYMENT = "payment"


class StaffAlert(LocationRecord):
    """A "Call staff" request from a device. It names no owner."""

    __tablename__ = "staff_alerts"
    __table_args__ = (
        Index(
            "uq_staff_alerts_open",
            "location_id",
            "device_id",
            unique=True,
            postgresql_where=text("dismissed_at IS NULL"),
        ),
    )

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    device_name: Mapped[str]
    topic: Mapped[AlertTopic]
    dismissed_at: Mapped[datetime | None]


class ReadyNotice(LocationRecord):
    """Records that a Visit's ready mail was queued. It outlives an undo, so that no Visit mails twice."""

    __tablename__ = "ready_notices"

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), unique=True)
