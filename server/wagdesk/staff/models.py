from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
from wagdesk.core.qr_codes import generate_qr_token

# An entry that has been open for longer is a forgotten clock-out.
MAX_SHIFT_DURATION = timedelta(hours=16)


class ClockMethod(StrEnum):
    QR = "qr"
    PIN = "pin"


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
        CheckConstraint("clock_out >= clock_in", name="duration_not_negative"),
    )

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    method: Mapped[ClockMethod]
    needs_review: Mapped[bool] = mapped_column(default=False)

    staff: Mapped[Staff] = relationship()

    @classmethod
    def filter_on_duty(cls, now: datetime) -> ColumnElement[bool]:
        """Match the entries that are open and not stale at `now`."""
        return and_(cls.clock_out.is_(None), cls.clock_in >= now - MAX_SHIFT_DURATION)
