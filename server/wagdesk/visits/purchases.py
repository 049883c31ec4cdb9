"""Creation of bought memberships, and their effect on pets that are already checked in."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select

from wagdesk.catalog.models import MembershipPlan
from wagdesk.core.database import db
from wagdesk.core.local_time import get_day_bounds, get_local_date
from wagdesk.core.money import round_money
from wagdesk.core.records import lock_record
from wagdesk.locations.models import Location
from wagdesk.memberships.coverage import find_covering_membership, list_valid_memberships
from wagdesk.memberships.locking import lock_pets
from wagdesk.memberships.models import Membership, MembershipStatus
from wagdesk.memberships.purchases import validate_purchase
from wagdesk.owners.models import Owner
from wagdesk.payments.models import PaymentClaim
from wagdesk.pets.models import Pet
from wagdesk.visits.check_out import require_zero_total
from wagdesk.visits.locking import PaymentInProgressError
from wagdesk.visits.models import Visit, VisitStatus
from wagdesk.visits.quotes import quote_plan


def create_free_memberships(owner: Owner, plan_id: UUID, pet_ids: Sequence[UUID]) -> list[Membership]:
    location = owner.location
    plan, pets = validate_purchase(owner, plan_id, pet_ids)
    claim = exists().where(PaymentClaim.pet_id.in_(pet_ids), PaymentClaim.plan_id == plan.id)
    if db.session.scalar(select(claim)):
        raise PaymentInProgressError
    require_zero_total(quote_plan(location, plan, pets), location.currency)
    return activate_memberships(location, plan, pets, location.today, plan.period_days)


def activate_memberships(
    location: Location, plan: MembershipPlan, pets: Sequence[Pet], starts_on: date, period_days: int
) -> list[Membership]:
    """Give each pet the plan. The owner has already paid, so no state of the pets is a reason to refuse."""
    lock_pets([pet.id for pet in pets])
    unexpired_by_pet_id = {
        membership.pet_id: membership for membership in expire_ended_memberships(plan, pets, starts_on)
    }
    memberships = []
    for pet in pets:
        membership = unexpired_by_pet_id.get(pet.id) or Membership(
            location=location, plan=plan, pet=pet, starts_on=starts_on, ends_on=starts_on
        )
        membership.ends_on += timedelta(days=period_days)
        db.session.add(membership)
        memberships.append(membership)
        # The owner may have removed the pet while the payment was pending.
        pet.archived = False
    db.session.flush()
    cover_open_visits(location, plan, memberships, starts_on)
    return memberships


def expire_ended_memberships(plan: MembershipPlan, pets: Sequence[Pet], day: date) -> list[Membership]:
    """Expire the pets' active memberships of `plan` that ended before `day`, and return the others."""
    query = select(Membership).where(
        Membership.pet_id.in_([pet.id for pet in pets]),
        Membership.plan_id == plan.id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    memberships = db.session.scalars(query).all()
    for membership in memberships:
        if membership.ends_on < day:
            membership.status = MembershipStatus.EXPIRED
    db.session.flush()
    return [membership for membership in memberships if membership.status is MembershipStatus.ACTIVE]


def cover_open_visits(
    location: Location, plan: MembershipPlan, memberships: Sequence[Membership], starts_on: date
) -> None:
    """Apply new `memberships` to the open Visits since `starts_on` that no payment has claimed."""
    memberships_by_pet_id = {membership.pet_id: membership for membership in memberships}
    day_start, _ = get_day_bounds(starts_on, location.timezone)
    visits = db.session.scalars(
        select(Visit)
        .where(
            Visit.pet_id.in_(memberships_by_pet_id),
            Visit.service_id.in_(plan.covered_service_ids),
            Visit.status == VisitStatus.OPEN,
            Visit.membership_id.is_(None),
            Visit.checked_in_at >= day_start,
        )
        .order_by(Visit.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    # A separate statement, so that it sees a claim that was committed during the wait for the lock.
    claims = select(PaymentClaim.visit_id).where(PaymentClaim.visit_id.in_([visit.id for visit in visits]))
    claimed_visit_ids = set(db.session.scalars(claims))
    for visit in visits:
        if visit.id not in claimed_visit_ids:
            cover_visit(visit, memberships_by_pet_id[visit.pet_id], location.currency)
    db.session.flush()


def cover_released_visits(location: Location, visits: Sequence[Visit]) -> None:
    """Apply the memberships that were bought while a payment, now failed, claimed `visits` (in id order)."""
    lock_pets([visit.pet_id for visit in visits])
    for visit in visits:
        lock_record(visit)
        if visit.service_id is None or visit.membership_id is not None:
            continue
        check_in_day = get_local_date(visit.checked_in_at, location.timezone)
        memberships = list_valid_memberships([visit.pet_id], check_in_day)
        new_memberships = [other for other in memberships if other.created_at >= visit.checked_in_at]
        if membership := find_covering_membership(new_memberships, visit.pet_id, visit.service_id):
            cover_visit(visit, membership, location.currency)


def cover_visit(visit: Visit, membership: Membership, currency: str) -> None:
    visit.membership = membership
    visit.plan_name = membership.plan.name
    if visit.adjusted_price is not None and visit.service_price is not None:
        # The plan pays the list price, so only a surcharge above it remains due.
        surcharge = max(visit.adjusted_price - visit.service_price, Decimal(0))
        visit.adjusted_price = round_money(surcharge, currency)
