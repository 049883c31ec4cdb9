from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord

MAX_DURATION_MIN = 24 * 60


class QuestionKind(StrEnum):
    YES_NO = "yesno"
    TEXT = "text"
    CHOICE = "choice"


class CatalogRecord(LocationRecord):
    """Deleting a catalog record archives it, so that history stays readable."""

    __abstract__ = True

    archived: Mapped[bool] = mapped_column(default=False)


class Service(CatalogRecord):
    __tablename__ = "services"
    __table_args__ = (
        Index(None, "location_id"),
        CheckConstraint("duration_min > 0", name="duration_positive"),
        CheckConstraint("price >= 0", name="price_not_negative"),
    )

    name: Mapped[str]
    duration_min: Mapped[int]
    price: Mapped[Decimal]
    required_pet_fields: Mapped[list[str]] = mapped_column(default=list)
    room_type: Mapped[str]
    skill_tag: Mapped[str | None]

    add_ons: Mapped[list["AddOn"]] = relationship(
        primaryjoin="and_(AddOn.service_id == Service.id, ~AddOn.archived)",
        order_by="(AddOn.created_at, AddOn.name)",
        viewonly=True,
    )


class AddOn(CatalogRecord):
    __tablename__ = "add_ons"
    __table_args__ = (
        CheckConstraint("duration_min > 0", name="duration_positive"),
        CheckConstraint("price >= 0", name="price_not_negative"),
    )

    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"), index=True)
    name: Mapped[str]
    price: Mapped[Decimal]
    duration_min: Mapped[int]
    skill_tag: Mapped[str]
    room_type: Mapped[str | None]

    service: Mapped[Service] = relationship()


class MembershipPlan(CatalogRecord):
    __tablename__ = "membership_plans"
    __table_args__ = (
        Index(None, "location_id"),
        CheckConstraint("period_days > 0", name="period_positive"),
        CheckConstraint("price >= 0", name="price_not_negative"),
    )

    name: Mapped[str]
    price: Mapped[Decimal]
    period_days: Mapped[int]
    covered_service_ids: Mapped[list[UUID]] = mapped_column(default=list)
    required_pet_fields: Mapped[list[str]] = mapped_column(default=list)

    questions: Mapped[list["MembershipQuestion"]] = relationship(
        primaryjoin="and_(MembershipQuestion.plan_id == MembershipPlan.id, ~MembershipQuestion.archived)",
        order_by="(MembershipQuestion.order, MembershipQuestion.created_at)",
        viewonly=True,
    )


class MembershipQuestion(CatalogRecord):
    __tablename__ = "membership_questions"

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("membership_plans.id"), index=True)
    prompt: Mapped[str]
    kind: Mapped[QuestionKind]
    options: Mapped[list[str]] = mapped_column(default=list)
    required: Mapped[bool] = mapped_column(default=False)
    order: Mapped[int]

    plan: Mapped[MembershipPlan] = relationship()


class Room(CatalogRecord):
    __tablename__ = "rooms"
    __table_args__ = (Index(None, "location_id"), CheckConstraint("capacity > 0", name="capacity_positive"))

    name: Mapped[str]
    room_type: Mapped[str]
    capacity: Mapped[int]
