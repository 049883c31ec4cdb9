from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.catalog.models import MembershipPlan
from wagdesk.core.database import LocationRecord, Record
from wagdesk.core.money import round_money
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet
from wagdesk.staff.models import Staff
from wagdesk.visits.models import Visit

IS_PENDING = text("status = 'pending'")


class PaymentPurpose(StrEnum):
    MEMBERSHIP = "membership"
    CHECKOUT = "checkout"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentMethod(StrEnum):
    CARD = "card"
    CASH = "cash"
    TERMINAL = "terminal"


MANUAL_METHOD_LABELS = {PaymentMethod.CASH: "Cash", PaymentMethod.TERMINAL: "Card terminal"}


class StoredLineItem(TypedDict):
    """A line item as it was quoted, so that later catalog edits change no receipt."""

    kind: str
    description: str
    amount: str
    pet_id: str
    pet_name: str
    visit_id: str | None


class Payment(LocationRecord):
    """One attempt to pay. Its `id` is the idempotency key that the gateway sees."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("owner_id", "idempotency_key"),
        Index(None, "location_id", "created_at"),
        Index("ix_payments_pending", "created_at", postgresql_where=IS_PENDING),
        CheckConstraint("amount > 0", name="amount_positive"),
        CheckConstraint("amount = subtotal + tax + tip", name="amount_is_sum"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id"))
    idempotency_key: Mapped[UUID]
    purpose: Mapped[PaymentPurpose]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)

    line_items: Mapped[list[StoredLineItem]] = mapped_column(JSONB, default=list)
    subtotal: Mapped[Decimal]
    tax: Mapped[Decimal]
    tip: Mapped[Decimal]
    amount: Mapped[Decimal]
    currency: Mapped[str]

    provider_intent_id: Mapped[str | None]
    provider_card_ref: Mapped[str | None]
    card_brand: Mapped[str | None]
    last_four: Mapped[str | None]
    confirmed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))

    # Applied on success, which reconciliation may learn of long after the request has ended.
    tip_staff_ids: Mapped[list[UUID]] = mapped_column(default=list)
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("membership_plans.id"))
    plan_period_days: Mapped[int | None]
    new_card_pin_hash: Mapped[str | None]

    owner: Mapped[Owner] = relationship()
    plan: Mapped[MembershipPlan | None] = relationship()
    confirmed_by: Mapped[Staff | None] = relationship()
    claims: Mapped[list["PaymentClaim"]] = relationship(cascade="all, delete-orphan")
    refunds: Mapped[list["Refund"]] = relationship(back_populates="payment", order_by="Refund.created_at")

    @property
    def receipt_number(self) -> str:
        """The prefix keeps a spreadsheet from reading a value like 12345E67 as a number."""
        return f"R-{self.id.hex[:8].upper()}"

    @property
    def method_label(self) -> str:
        return MANUAL_METHOD_LABELS.get(self.method) or f"{self.card_brand} •••• {self.last_four}"

    @property
    def failure_message(self) -> str | None:
        if self.status is not PaymentStatus.FAILED:
            return None
        return "That card was declined." if self.provider_intent_id else "That payment didn't go through."

    @property
    def refunded_amount(self) -> Decimal:
        return self.sum_refunds(PaymentStatus.SUCCEEDED)

    @property
    def refundable_amount(self) -> Decimal:
        """Pending refunds count against it, because the gateway may already have paid them."""
        if self.status is not PaymentStatus.SUCCEEDED:
            return round_money(0, self.currency)
        return self.amount - self.refunded_amount - self.sum_refunds(PaymentStatus.PENDING)

    def sum_refunds(self, status: PaymentStatus) -> Decimal:
        amounts = [refund.amount for refund in self.refunds if refund.status is status]
        return round_money(sum(amounts), self.currency)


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

    pet: Mapped[Pet] = relationship()
    visit: Mapped[Visit | None] = relationship()


class Refund(LocationRecord):
    """Money returned from one payment. Its `id` is the idempotency key that the gateway sees."""

    __tablename__ = "refunds"
    __table_args__ = (
        UniqueConstraint("payment_id", "idempotency_key"),
        Index(None, "location_id", "created_at"),
        Index("ix_refunds_pending", "created_at", postgresql_where=IS_PENDING),
        CheckConstraint("amount > 0", name="amount_positive"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    idempotency_key: Mapped[UUID]
    amount: Mapped[Decimal]
    reason: Mapped[str]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    provider_refund_id: Mapped[str | None]

    payment: Mapped[Payment] = relationship(back_populates="refunds")


class TipShare(LocationRecord):
    """One staff member's part of a tip. A refund that takes the tip back adds negative rows."""

    __tablename__ = "tip_shares"
    __table_args__ = (Index(None, "location_id", "created_at"),)

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    amount: Mapped[Decimal]

    payment: Mapped[Payment] = relationship()
    staff: Mapped[Staff] = relationship()


class CardEntry(LocationRecord):
    """One use of the gateway's card page. `page_token` is the unguessable part of the page's URL."""

    __tablename__ = "card_entries"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id"))
    page_token: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    provider_entry_ref: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SavedCard(LocationRecord):
    """The PIN that guards a card stored at the gateway."""

    __tablename__ = "saved_cards"
    __table_args__ = (UniqueConstraint("owner_id", "provider_card_ref"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id"))
    provider_card_ref: Mapped[str]
    brand: Mapped[str]
    last_four: Mapped[str]
    pin_hash: Mapped[str]
