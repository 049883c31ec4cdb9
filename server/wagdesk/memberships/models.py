from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BindParameter, CheckConstraint, ColumnElement, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.catalog.models import MembershipPlan
from wagdesk.core.database import LocationRecord
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet

IS_ACTIVE = text("status = 'active'")


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Membership(LocationRecord):
    __tablename__ = "memberships"
    __table_args__ = (
        Index("uq_memberships_active", "pet_id", "plan_id", unique=True, postgresql_where=IS_ACTIVE),
        Index("ix_memberships_active", "location_id", "ends_on", postgresql_where=IS_ACTIVE),
        CheckConstraint("ends_on >= starts_on", name="period_not_negative"),
    )

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("membership_plans.id"))
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"), index=True)
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)

    plan: Mapped[MembershipPlan] = relationship()
    pet: Mapped[Pet] = relationship()
    location: Mapped[Location] = relationship()

    @property
    def current_status(self) -> MembershipStatus:
        """The status on the location's date, which `status` lags until the expiry job has run."""
        if self.status is MembershipStatus.ACTIVE and self.ends_on < self.location.today:
            return MembershipStatus.EXPIRED
        return self.status

    @classmethod
    def filter_valid_on(cls, day: date | BindParameter[date]) -> ColumnElement[bool]:
        """Match the memberships valid on `day`. It reads the dates, so a late expiry job extends nothing."""
        return and_(cls.status == MembershipStatus.ACTIVE, cls.starts_on <= day, cls.ends_on >= day)
