"""The rule behind the Missing Details Gate and the pet list's badge."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import Protocol

from wagdesk.core.errors import ConflictError
from wagdesk.pets.models import Pet, PetField, Sex

ATTRIBUTE_NAMES_BY_FIELD = {field: field.name.lower() for field in PetField}
EXPIRY_FIELDS = (PetField.RABIES_EXPIRY, PetField.VACCINE_EXPIRY)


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
    missing_fields = []
    for field, attribute_name in ATTRIBUTE_NAMES_BY_FIELD.items():
        if field in required_fields:
            value = getattr(pet, attribute_name)
            if value is None or (field in EXPIRY_FIELDS and value < today):
                missing_fields.append(field)
    return missing_fields


def require_pet_details(pet: Pet, required_fields: Collection[str], today: date) -> None:
    missing_fields = get_missing_fields(pet, required_fields, today)
    if missing_fields:
        raise ConflictError(
            "missing_details",
            f"We need a few more details about {pet.name} first.",
            pet_id=pet.id,
            missing_fields=missing_fields,
        )
