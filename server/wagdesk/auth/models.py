from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import Base, LocationRecord, Record
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.staff.models import ClockMethod, Staff


class DeviceRole(StrEnum):
    KIOSK = "kiosk"
    DESK = "desk"


class SessionKind(StrEnum):
    OWNER = "owner"
    STAFF = "staff"
    ADMIN = "admin"


class Administrator(Record):
    __tablename__ = "administrators"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class Device(LocationRecord):
    __tablename__ = "devices"

    name: Mapped[str]
    role: Mapped[DeviceRole] = mapped_column(default=DeviceRole.KIOSK)
    revoked_at: Mapped[datetime | None]

    location: Mapped[Location] = relationship(lazy="joined", innerjoin=True)


class AccessSession(Record):
    """An owner, staff or admin session, valid only on the device that opened it."""

    __tablename__ = "access_sessions"
    __table_args__ = (
        CheckConstraint("(kind = 'owner') = (owner_id IS NOT NULL)", name="owner_matches_kind"),
        CheckConstraint("(kind = 'staff') = (staff_id IS NOT NULL)", name="staff_matches_kind"),
    )

    token_hash: Mapped[str] = mapped_column(unique=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    kind: Mapped[SessionKind]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("owners.id"))
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    staff_method: Mapped[ClockMethod | None]
    expires_at: Mapped[datetime]

    owner: Mapped[Owner | None] = relationship(lazy="joined")
    staff: Mapped[Staff | None] = relationship()


class Lockout(Base):
    """The recent failed attempts of one `subject` under one lockout `policy`."""

    __tablename__ = "lockouts"

    policy: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
