from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, UniqueConstraint, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.auth.models import Device
from wagdesk.core.database import LocationRecord
from wagdesk.staff.models import ClockAction, ClockMethod, RejectionReason, Staff, TimeEntry


class ClockEvent(LocationRecord):
    """One press of Clock In or Clock Out, stored under the device's `event_id` so that it applies once.

    A rejected event holds whichever values were readable, and never the PIN or the badge token.
    """

    __tablename__ = "clock_events"
    __table_args__ = (
        UniqueConstraint("location_id", "event_id"),
        Index(None, "device_id", "created_at"),
        Index(
            "ix_clock_events_pending_review",
            "location_id",
            postgresql_where=text("rejection_reason IS NOT NULL AND reviewed_at IS NULL"),
        ),
        CheckConstraint("time_entry_id IS NOT NULL OR rejection_reason IS NOT NULL", name="has_outcome"),
    )

    event_id: Mapped[UUID]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    action: Mapped[ClockAction | None]
    method: Mapped[ClockMethod | None]
    occurred_at: Mapped[datetime | None]
    time_entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("time_entries.id"))
    rejection_reason: Mapped[RejectionReason | None]
    reviewed_at: Mapped[datetime | None]

    device: Mapped[Device] = relationship()
    staff: Mapped[Staff | None] = relationship()
    time_entry: Mapped[TimeEntry | None] = relationship()

    @classmethod
    def filter_pending_review(cls) -> ColumnElement[bool]:
        return and_(cls.rejection_reason.is_not(None), cls.reviewed_at.is_(None))
