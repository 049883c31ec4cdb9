from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord, Record
from wagdesk.owners.models import Owner


class PaymentPurpose(StrEnum):
    MEMBERSHIP = "membership"
    CHECKOUT = "checkout"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Payment(LocationRecord):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "location_id", "created_at"),
        CheckConstraint("amount > 0", name="amount_positive"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id"), index=True)
    amount: Mapped[Decimal]
    currency: Mapped[str]
    purpose: Mapped[PaymentPurpose]
    provider_intent_id: Mapped[str | None]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    last_four: Mapped[str | None]

    owner: Mapped[Owner] = relationship()


class PaymentClaim(Record):
    """What a live payment pays for: one Visit, or one plan for one pet.

    The unique constraints allow one such payment at a time. A failed payment releases all of its
    claims; a succeeded one releases its plan claims, so that the plan can be bought again later.
    """

    __tablename__ = "payment_claims"
    __table_args__ = (
        UniqueConstraint("pet_id", "plan_id"),
        CheckConstraint("(visit_id IS NULL) <> (plan_id IS NULL)", name="one_target"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"), unique=True)
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("membership_plans.id"))
