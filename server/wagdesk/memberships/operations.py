from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import contains_eager, joinedload

from wagdesk.audit.operations import Actor, record_change
from wagdesk.core.database import db
from wagdesk.core.records import get_record
from wagdesk.locations.models import Location
from wagdesk.memberships.locking import lock_active_membership
from wagdesk.memberships.models import Membership, MembershipStatus
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet


def list_owner_memberships(owner: Owner) -> list[Membership]:
    """Return every membership of the owner's pets, the one that ends last first."""
    query = (
        select(Membership)
        .join(Membership.pet)
        .where(Pet.owner_id == owner.id)
        .options(contains_eager(Membership.pet), joinedload(Membership.plan, innerjoin=True))
        .order_by(Membership.ends_on.desc(), Pet.name, Membership.id)
    )
    return list(db.session.scalars(query))


def cancel_membership(location: Location, actor: Actor, membership_id: UUID, reason: str) -> Membership:
    """End a membership now. It refunds nothing, and open Visits keep their coverage."""
    membership = get_record(Membership, location.id, membership_id)
    lock_active_membership(membership)
    membership.status = MembershipStatus.CANCELLED
    record_change(actor, membership, f"Cancelled {membership.plan.name} for {membership.pet.name}", reason)
    return membership


def expire_memberships(location: Location) -> None:
    # A row that a request holds is left for the next run, so this job can never deadlock with a purchase.
    ended_ids = (
        select(Membership.id)
        .where(
            Membership.location_id == location.id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.ends_on < location.today,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    db.session.execute(
        update(Membership).where(Membership.id.in_(ended_ids)).values(status=MembershipStatus.EXPIRED)
    )
