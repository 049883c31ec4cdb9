from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import bindparam, exists, func, select, union

from wagdesk.catalog.models import MembershipPlan, Service
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError, InvalidFieldsError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import (
    insert_record,
    lock_record,
    require_record,
    select_record,
    update_record,
)
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import get_missing_fields
from wagdesk.pets.models import Pet, PetField, Species
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.visits.models import Visit, VisitStatus

MAX_PETS_PER_OWNER = 50

OWNER_PET_QUERY = select_record(Pet, Pet.owner_id == bindparam("owner_id"), ~Pet.archived)


@dataclass(frozen=True)
class PetView(RecordView[Pet]):
    missing_fields: list[PetField]


def get_owner_pet(owner: Owner, pet_id: UUID) -> Pet:
    return require_record(OWNER_PET_QUERY, owner.location_id, pet_id, owner_id=owner.id)


def list_pets(owner: Owner) -> list[PetView]:
    query = select(Pet).where(Pet.owner_id == owner.id, ~Pet.archived).order_by(Pet.created_at, Pet.name)
    return build_pet_views(owner.location, db.session.scalars(query).all())


def derive_pet_id(owner: Owner, idempotency_key: UUID) -> UUID:
    return uuid5(owner.id, str(idempotency_key))


def find_created_pet(owner: Owner, idempotency_key: UUID) -> Pet | None:
    """Return the pet that `idempotency_key` already created. The lock waits for a request in progress."""
    lock_record(owner)
    return db.session.get(Pet, derive_pet_id(owner, idempotency_key))


def create_pet(owner: Owner, idempotency_key: UUID, **details: object) -> PetView:
    """Create a pet. A repeated `idempotency_key` updates the pet of its first request instead."""
    if created_pet := find_created_pet(owner, idempotency_key):
        return update_pet(owner, created_pet.id, details)
    validate_birth_date(owner.location, details)
    pet_count = db.session.scalars(select(func.count()).where(Pet.owner_id == owner.id, ~Pet.archived)).one()
    if pet_count >= MAX_PETS_PER_OWNER:
        raise ConflictError("too_many_pets", f"An account can hold up to {MAX_PETS_PER_OWNER} pets.")
    pet_id = derive_pet_id(owner, idempotency_key)
    pet = insert_record(Pet(id=pet_id, location_id=owner.location_id, owner_id=owner.id, **details))
    return build_pet_view(owner.location, pet)


def update_pet(owner: Owner, pet_id: UUID, changes: Mapping[str, Any]) -> PetView:
    pet = get_owner_pet(owner, pet_id)
    validate_birth_date(owner.location, changes)
    # Without the lock, a verification of the old dates could commit meanwhile and keep its mark.
    lock_record(pet)
    verified_dates = (pet.rabies_expiry, pet.vaccine_expiry)
    update_record(pet, changes)
    if (pet.rabies_expiry, pet.vaccine_expiry) != verified_dates:
        pet.vaccines_verified_at = None
    return build_pet_view(owner.location, pet)


def validate_birth_date(location: Location, details: Mapping[str, Any]) -> None:
    birth_date = details.get("birth_date")
    if birth_date is not None and birth_date > location.today:
        raise InvalidFieldsError({"birthDate": "A birthday can't be in the future."})


def archive_pet(owner: Owner, pet_id: UUID) -> None:
    lock_schedule(owner.location)
    pet = get_owner_pet(owner, pet_id)
    lock_record(pet)
    dependencies = {
        "is checked in right now": exists().where(Visit.pet_id == pet.id, Visit.status == VisitStatus.OPEN),
        "has an upcoming appointment": exists().where(
            Appointment.pet_id == pet.id,
            Appointment.status == AppointmentStatus.SCHEDULED,
            Appointment.end > get_now(),
        ),
        "has an active membership": exists().where(
            Membership.pet_id == pet.id, Membership.filter_valid_on(owner.location.today)
        ),
    }
    for reason, dependency in dependencies.items():
        if db.session.scalar(select(dependency)):
            raise ConflictError("pet_in_use", f"{pet.name} {reason}, so we can't remove them yet.")
    pet.archived = True


def build_pet_view(location: Location, pet: Pet) -> PetView:
    return build_pet_views(location, [pet])[0]


def build_pet_views(location: Location, pets: Sequence[Pet]) -> list[PetView]:
    """Pair each pet with the fields that it lacks for any of the location's services and plans."""
    catalog_fields = get_catalog_required_fields(location)
    dog_and_cat_fields = catalog_fields | {PetField.RABIES_EXPIRY}
    views = []
    for pet in pets:
        required_fields = catalog_fields if pet.species is Species.OTHER else dog_and_cat_fields
        views.append(PetView(pet, get_missing_fields(pet, required_fields, location.today)))
    return views


def get_catalog_required_fields(location: Location) -> set[str]:
    queries = [
        select(func.unnest(model.required_pet_fields)).where(
            model.location_id == location.id, ~model.archived
        )
        for model in (Service, MembershipPlan)
    ]
    return set(db.session.scalars(union(*queries)))
