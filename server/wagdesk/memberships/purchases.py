"""The conditions for buying a plan, whether or not a payment follows."""

from collections.abc import Collection
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan
from wagdesk.catalog.operations import get_catalog_record
from wagdesk.core.errors import ConflictError, NotFoundError
from wagdesk.core.local_time import format_date
from wagdesk.memberships.coverage import list_valid_memberships
from wagdesk.memberships.locking import lock_pets
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import require_pet_details
from wagdesk.pets.models import Pet


def validate_purchase(
    owner: Owner, plan_id: UUID, pet_ids: Collection[UUID]
) -> tuple[MembershipPlan, list[Pet]]:
    """Return the plan and the pets, locked until the transaction ends, if every pet can get the plan."""
    today = owner.location.today
    plan = get_catalog_record(MembershipPlan, owner.location, plan_id)
    pets = lock_pets(pet_ids, Pet.owner_id == owner.id, ~Pet.archived)
    if len(pets) != len(set(pet_ids)):
        raise NotFoundError
    pets.sort(key=lambda pet: (pet.created_at, pet.name))

    for membership in list_valid_memberships(pet_ids, today):
        if membership.plan_id == plan.id:
            raise ConflictError(
                "membership_already_active",
                f"{membership.pet.name} already has {plan.name} through {format_date(membership.ends_on)}.",
                pet_id=membership.pet_id,
            )
    for pet in pets:
        require_pet_details(pet, plan.required_pet_fields, today)
    return plan, pets
