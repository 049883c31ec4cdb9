"""Changes that staff make to owners and their pets, each recorded with its actor."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from wagdesk.audit.operations import Actor, record_change
from wagdesk.auth import lockouts
from wagdesk.core.qr_codes import generate_qr_token, render_qr_data_uri
from wagdesk.front_desk.owner_details import OwnerDetails, build_owner_details
from wagdesk.locations.models import Location
from wagdesk.notifications.operations import queue_mail
from wagdesk.owners import operations as owners
from wagdesk.owners.history import record_owner_changes
from wagdesk.owners.models import Owner
from wagdesk.pets import operations as pets

PET_LABELS_BY_ATTRIBUTE = {
    "name": "name",
    "species": "species",
    "breed": "breed",
    "sex": "sex",
    "birth_date": "birthday",
    "weight_kg": "weight",
    "fixed": "spayed or neutered",
    "rabies_expiry": "rabies expiry",
    "vaccine_expiry": "vaccine expiry",
    "notes": "notes",
}


@dataclass(frozen=True)
class OwnerPass:
    image_uri: str


def create_owner(actor: Actor, location: Location, details: Mapping[str, Any]) -> OwnerDetails:
    owner = owners.create_owner(location, **details)
    record_change(actor, owner, f"Added {owner.full_name}")
    return build_owner_details(owner)


def update_owner(actor: Actor, owner: Owner, changes: Mapping[str, Any]) -> OwnerDetails:
    previous_values = owners.update_owner(owner, changes)
    record_owner_changes(actor, owner, previous_values)
    return build_owner_details(owner)


def clear_lockout(actor: Actor, owner: Owner) -> None:
    if lockouts.get_lockout_end(lockouts.OWNER_LAST_FOUR, owner.id):
        record_change(actor, owner, "Cleared the kiosk lockout")
    lockouts.clear_lockout(lockouts.OWNER_LAST_FOUR, owner.id)


def render_pass(owner: Owner) -> OwnerPass:
    return OwnerPass(render_qr_data_uri(owner.owner_qr_token))


def reissue_pass(actor: Actor, owner: Owner) -> OwnerPass:
    location = owner.location
    owner.owner_qr_token = generate_qr_token()
    queue_mail(location, owner, f"Your new pass for {location.name}", "new_pass", include_qr_code=True)
    record_change(actor, owner, "Issued a new pass")
    return render_pass(owner)


def create_pet(actor: Actor, owner: Owner, idempotency_key: UUID, **details: object) -> pets.PetView:
    if created_pet := pets.find_created_pet(owner, idempotency_key):
        return update_pet(actor, owner, created_pet.id, details)
    pet_view = pets.create_pet(owner, idempotency_key, **details)
    record_change(actor, pet_view.record, f"Added {pet_view.name}")
    return pet_view


def update_pet(actor: Actor, owner: Owner, pet_id: UUID, changes: Mapping[str, Any]) -> pets.PetView:
    pet = pets.get_owner_pet(owner, pet_id)
    changed_labels = [
        PET_LABELS_BY_ATTRIBUTE[name] for name, value in changes.items() if getattr(pet, name) != value
    ]
    if changed_labels:
        record_change(actor, pet, f"Changed details of {pet.name}: {', '.join(changed_labels)}")
    return pets.update_pet(owner, pet_id, changes)


def archive_pet(actor: Actor, owner: Owner, pet_id: UUID) -> None:
    pet = pets.get_owner_pet(owner, pet_id)
    pets.archive_pet(owner, pet_id)
    record_change(actor, pet, f"Removed {pet.name}")
