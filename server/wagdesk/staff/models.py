from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BindParameter, CheckConstraint, ColumnElement, ForeignKey, Index, and_, or_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
from wagdesk.core.local_time import get_now
from wagdesk.core.qr_codes import generate_qr_token
from wagdesk.staff.durations import count_minutes

# An entry that has been open for longer is a forgotten clock-out.
MAX_SHIFT_DURATION = timedelta(hours=16)
# The limit for an entry whose times are typed in.
MAX_ENTRY_DURATION = timedelta(hours=24)


class ClockMethod(StrEnum):
    QR = "qr"
    PIN = "pin"
    MANUAL = "manual"


class ClockAction(StrEnum):
    IN = "in"
    OUT = "out"


class RejectionReason(StrEnum):
    MALFORMED_EVENT = "malformed_event"
    UNKNOWN_PIN = "unknown_pin"
    UNKNOWN_BADGE = "unknown_badge"
    PIN_LIMIT_REACHED = "pin_limit_reached"
    IMPLAUSIBLE_TIME = "implausible_time"
    ALREADY_CLOCKED_IN = "already_clocked_in"
    NOT_CLOCKED_IN = "not_clocked_in"
    STALE_ENTRY = "stale_entry"
    ENTRY_OVERLAP = "entry_overlap"


class Staff(LocationRecord):
    __tablename__ = "staff"
    __table_args__ = (
        Index("uq_staff_pin", "location_id", "pin_hash", unique=True, postgresql_where=text("NOT archived")),
        CheckConstraint("NOT (archived AND active)", name="archived_is_inactive"),
    )

    name: Mapped[str]
    pin_hash: Mapped[str]
    badge_token: Mapped[str] = mapped_column(unique=True, default=generate_qr_token)
    skill_tags: Mapped[list[str]] = mapped_column(default=list)
    active: Mapped[bool] = mapped_column(default=True)
    archived: Mapped[bool] = mapped_column(default=False)


class TimeEntry(LocationRecord):
    __tablename__ = "time_entries"
    __table_args__ = (
        Index("uq_time_entries_open", "staff_id", unique=True, postgresql_where=text("clock_out IS NULL")),
        Index(None, "location_id", "clock_in"),
        Index(None, "staff_id", "clock_in"),
        Index("ix_time_entries_open", "location_id", postgresql_where=text("clock_out IS NULL")),
        Index("ix_time_entries_needs_review", "location_id", postgresql_where=text("needs_review")),
        CheckConstraint("clock_out >= clock_in", name="duration_not_negative"),
    )

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    method: Mapped[ClockMethod]
    needs_review: Mapped[bool] = mapped_column(default=False)

    staff: Mapped[Staff] = relationship()
    corrections: Mapped[list["TimeEntryCorrection"]] = relationship(order_by="TimeEntryCorrection.created_at")

    @property
    def duration_min(self) -> int | None:
        return count_minutes(self.clock_in, self.clock_out) if self.clock_out else None

    @property
    def latest_clock_out(self) -> datetime:
        return min(self.clock_in + MAX_ENTRY_DURATION, get_now())

    @property
    def stale(self) -> bool:
        return self.is_stale_at(get_now())

    @property
    def pending_review(self) -> bool:
        return self.needs_review or self.stale

    def is_stale_at(self, instant: datetime) -> bool:
        return self.clock_out is None and instant - self.clock_in > MAX_SHIFT_DURATION

    @classmethod
    def filter_on_duty(cls, now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
        """Match the entries that are open and not stale at `now`."""
        return and_(cls.clock_out.is_(None), cls.clock_in >= now - MAX_SHIFT_DURATION)

    @classmethod
    def filter_pending_review(cls, now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
        """Match the entries that are marked for review or stale at `now`."""
        return or_(cls.needs_review, and_(cls.clock_out.is_(None), ~cls.filter_on_duty(now)))


class TimeEntryCorrection(LocationRecord):
    """The times that an entry had before a manager changed it. Both are null if the manager added it."""

    __tablename__ = "time_entry_corrections"

    time_entry_id: Mapped[UUID] = mapped_column(ForeignKey("time_entries.id"), index=True)
    previous_clock_in: Mapped[datetime | None]
    previous_clock_out: Mapped[datetime | None]
    reason: Mapped[str]
