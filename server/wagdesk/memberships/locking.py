"""The row locks that every write which depends on a pet's memberships takes first."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import format_date
from wagdesk.core.records import lock_record
from wagdesk.memberships.models import Membership, MembershipStatus
from wagdesk.pets.models import Pet

LOCK_PETS_QUERY = (
    select(Pet)
    .where(Pet.id.in_(bindparam("pet_ids")))
    .order_by(Pet.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_pets(pet_ids: Collection[UUID], *conditions: ColumnElement[bool]) -> list[Pet]:
    """Lock and reload the pets that match `conditions`, in id order so that two callers cannot deadlock.

    Without the lock, two purchases both see a pet with no membership, and a check-in during a
    purchase stores a Visit that the new membership never covers.
    """
    query = LOCK_PETS_QUERY.where(*conditions)
    return list(db.session.scalars(query, {"pet_ids": list(pet_ids)}))


def lock_active_membership(membership: Membership) -> None:
    """Lock `membership` and its pet, refusing a membership that has ended or was cancelled."""
    lock_pets([membership.pet_id])
    lock_record(membership)
    subject = f"{membership.pet.name}'s {membership.plan.name} membership"
    if membership.current_status is MembershipStatus.CANCELLED:
        raise ConflictError("membership_inactive", f"{subject} was cancelled.")
    if membership.current_status is MembershipStatus.EXPIRED:
        raise ConflictError("membership_inactive", f"{subject} ended on {format_date(membership.ends_on)}.")
