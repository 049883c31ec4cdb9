from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from wagdesk.audit.operations import Actor, record_change
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record, insert_record, lock_record
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet
from wagdesk.pets.operations import PetView, build_pet_view, get_owner_pet
from wagdesk.pets.photo_encoding import encode_photo
from wagdesk.pets.photo_models import PetPhoto, PhotoKind

# A certificate is kept larger, so that its small print stays legible.
MAX_EDGE_PX_BY_KIND = {PhotoKind.PORTRAIT: 512, PhotoKind.VACCINE_CERTIFICATE: 2000}
LABELS_BY_KIND = {PhotoKind.PORTRAIT: "photo", PhotoKind.VACCINE_CERTIFICATE: "vaccine certificate"}


def get_accessible_pet(location: Location, caller: Owner | Actor, pet_id: UUID) -> Pet:
    """Return one of an owner's own pets or, for staff and the manager, any pet of the location."""
    if isinstance(caller, Owner):
        return get_owner_pet(caller, pet_id)
    return get_record(Pet, location.id, pet_id)


def list_photos(pet: Pet) -> list[PetPhoto]:
    return list(db.session.scalars(select(PetPhoto).where(PetPhoto.pet_id == pet.id).order_by(PetPhoto.kind)))


def get_photo(location: Location, caller: Owner | Actor, photo_id: UUID) -> PetPhoto:
    photo = get_record(PetPhoto, location.id, photo_id)
    get_accessible_pet(location, caller, photo.pet_id)
    return photo


def save_photo(
    location: Location, caller: Owner | Actor, pet_id: UUID, kind: PhotoKind, upload: bytes
) -> PetPhoto:
    """Store `upload` as the pet's only photo of this `kind`."""
    pet = get_accessible_pet(location, caller, pet_id)
    encoded_photo = encode_photo(upload, MAX_EDGE_PX_BY_KIND[kind])
    lock_record(pet)
    db.session.execute(delete(PetPhoto).where(PetPhoto.pet_id == pet.id, PetPhoto.kind == kind))
    photo = insert_record(
        PetPhoto(
            location_id=location.id,
            pet_id=pet.id,
            kind=kind,
            width=encoded_photo.width,
            height=encoded_photo.height,
            content=encoded_photo.content,
        )
    )
    if kind is PhotoKind.PORTRAIT:
        pet.photo_id = photo.id
    if isinstance(caller, Actor):
        record_change(caller, pet, f"Saved {pet.name}'s {LABELS_BY_KIND[kind]}")
    return photo


def delete_photo(location: Location, caller: Owner | Actor, photo_id: UUID) -> None:
    photo = get_record(PetPhoto, location.id, photo_id)
    pet = get_accessible_pet(location, caller, photo.pet_id)
    lock_record(pet)
    # Read again under the lock: a parallel request may have replaced or deleted the photo.
    db.session.delete(get_record(PetPhoto, location.id, photo_id))
    if photo.kind is PhotoKind.PORTRAIT:
        pet.photo_id = None
    if isinstance(caller, Actor):
        record_change(caller, pet, f"Removed {pet.name}'s {LABELS_BY_KIND[photo.kind]}")


def verify_vaccines(
    location: Location, actor: Actor, pet_id: UUID, rabies_expiry: date | None, vaccine_expiry: date | None
) -> PetView:
    """Mark the pet's expiry dates verified, provided that they are still the ones that `actor` saw."""
    pet = get_record(Pet, location.id, pet_id)
    lock_record(pet)
    if (pet.rabies_expiry, pet.vaccine_expiry) != (rabies_expiry, vaccine_expiry):
        raise ConflictError(
            "vaccine_dates_changed", f"{pet.name}'s vaccine dates just changed. Please check them again."
        )
    if rabies_expiry is None and vaccine_expiry is None:
        raise ConflictError("no_vaccine_dates", f"{pet.name} has no vaccine dates to verify yet.")
    if pet.vaccines_verified_at is None:
        pet.vaccines_verified_at = get_now()
        record_change(actor, pet, f"Verified {pet.name}'s vaccine dates")
    return build_pet_view(location, pet)
