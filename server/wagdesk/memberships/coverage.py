"""Which memberships are valid, and which services they cover."""

from collections.abc import Collection, Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from wagdesk.catalog.models import MembershipPlan
from wagdesk.core.database import db
from wagdesk.memberships.models import Membership

VALID_MEMBERSHIPS_QUERY = (
    select(Membership)
    .where(Membership.pet_id.in_(bindparam("pet_ids")), Membership.filter_valid_on(bindparam("day")))
    .options(joinedload(Membership.plan, innerjoin=True).selectinload(MembershipPlan.questions))
    .options(joinedload(Membership.pet, innerjoin=True))
    .order_by(Membership.created_at, Membership.id)
)


def list_valid_memberships(pet_ids: Collection[UUID], day: date) -> list[Membership]:
    """Return the pets' memberships that are valid on `day`, oldest first, with plans and questions."""
    return list(db.session.scalars(VALID_MEMBERSHIPS_QUERY, {"pet_ids": list(pet_ids), "day": day}))


def find_covering_membership(
    memberships: Iterable[Membership], pet_id: UUID, service_id: UUID
) -> Membership | None:
    """Return the first of `memberships` that belongs to the pet and whose plan covers the service."""
    for membership in memberships:
        if membership.pet_id == pet_id and service_id in membership.plan.covered_service_ids:
            return membership
    return None
