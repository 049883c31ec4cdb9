from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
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
