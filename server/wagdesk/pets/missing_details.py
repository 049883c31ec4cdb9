"""The rule behind the Missing Details Gate and the pet list's badge."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import Protocol

from wagdesk.core.errors import ConflictError
from wagdesk.pets.models import Pet, PetField, Sex


class PetDetails(Protocol):
    """The optional fields of a pet, which a Pet and a result row with these columns both have."""

    breed: str | None
    sex: Sex | None
    birth_date: date | None
    weight_kg: Decimal | None
    rabies_expiry: date | None
    vaccine_expiry: date | None
    fixed: bool | None
    notes: str | None


def get_missing_fields(pet: PetDetails, required_fields: Collection[str], today: date) -> list[PetField]:
    """Return the `required_fields` that are empty or, for a vaccine, expired before `today`."""
    is_filled = {
        PetField.BREED: pet.breed is not None,
        PetField.SEX: pet.sex is not None,
        PetField.BIRTH_DATE: pet.birth_date is not None,
        PetField.WEIGHT_KG: pet.weight_kg is not None,
        PetField.RABIES_EXPIRY: pet.rabies_expiry is not None and pet.rabies_expiry >= today,
        PetField.VACCINE_EXPIRY: pet.vaccine_expiry is not None and pet.vaccine_expiry >= today,
        PetField.FIXED: pet.fixed is not None,
        PetField.NOTES: pet.notes is not None,
    }
    return [field for field, filled in is_filled.items() if not filled and field in required_fields]


def require_pet_details(pet: Pet, required_fields: Collection[str], today: date) -> None:
    missing_fields = get_missing_fields(pet, required_fields, today)
    if missing_fields:
        raise ConflictError(
            "missing_details",
            f"We need a few more details about {pet.name} first.",
            pet_id=pet.id,
            missing_fields=missing_fields,
        )
