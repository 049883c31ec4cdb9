"""The conditions for buying a plan, whether or not a payment follows."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan
from wagdesk.catalog.operations import get_catalog_record
from wagdesk.core.errors import ConflictError, NotFoundError
from wagdesk.core.local_time import format_date
from wagdesk.memberships.coverage import list_valid_memberships
from wagdesk.memberships.locking import lock_pets
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import get_missing_fields, require_pet_details
from wagdesk.pets.models import Pet, PetField
from wagdesk.pets.operations import list_pets


@dataclass(frozen=True)
class PurchaseOption:
    """Whether a plan can be bought for `pet`. `valid_through` is set if the pet already has the plan."""

    pet: Pet
    valid_through: date | None
    missing_fields: list[PetField]

    @property
    def eligible(self) -> bool:
        return self.valid_through is None


def list_purchase_options(owner: Owner, plan_id: UUID) -> list[PurchaseOption]:
    today = owner.location.today
    plan = get_catalog_record(MembershipPlan, owner.location, plan_id)
    pets = [view.record for view in list_pets(owner)]
    end_dates = get_end_dates(plan, pets, today)
    return [
        PurchaseOption(pet, end_dates.get(pet.id), get_missing_fields(pet, plan.required_pet_fields, today))
        for pet in pets
    ]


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

    end_dates = get_end_dates(plan, pets, today)
    for pet in pets:
        if pet.id in end_dates:
            message = f"{pet.name} already has {plan.name} through {format_date(end_dates[pet.id])}."
            raise ConflictError("membership_already_active", message, pet_id=pet.id)
        require_pet_details(pet, plan.required_pet_fields, today)
    return plan, pets


def get_end_dates(plan: MembershipPlan, pets: Sequence[Pet], day: date) -> dict[UUID, date]:
    """Return `ends_on` by pet id for the `pets` whose membership of `plan` is valid on `day`."""
    return {
        membership.pet_id: membership.ends_on
        for membership in list_valid_memberships([pet.id for pet in pets], day)
        if membership.plan_id == plan.id
    }
