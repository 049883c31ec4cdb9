import hmac
from collections.abc import Mapping
from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from wagdesk.auth import lockouts
from wagdesk.auth.models import Device, SessionKind
from wagdesk.auth.sessions import open_session
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError, UnauthorizedError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import (
    get_record,
    insert_record,
    lock_record,
    translate_constraint_errors,
    update_record,
)
from wagdesk.locations.models import Location
from wagdesk.notifications.operations import queue_mail
from wagdesk.owners.history import OWNER_AT_KIOSK, record_owner_changes
from wagdesk.owners.masking import mask_email, mask_name, mask_phone
from wagdesk.owners.models import Owner, OwnerField
from wagdesk.owners.phones import normalize_phone

MATCH_QUERY = select(Owner.id, Owner.first_name, Owner.last_name).where(
    Owner.location_id == bindparam("location_id")
)
PHONE_MATCH_QUERY = MATCH_QUERY.where(Owner.phone == bindparam("contact"))
EMAIL_MATCH_QUERY = MATCH_QUERY.where(Owner.email == bindparam("contact"))


class DuplicatePhoneError(ConflictError):
    def __init__(self) -> None:
        super().__init__("duplicate_phone", "That phone number is already registered.")


class DuplicateEmailError(ConflictError):
    def __init__(self) -> None:
        super().__init__("duplicate_email", "That e-mail address is already registered.")


@dataclass(frozen=True)
class OwnerMatch:
    """What Lookup shows before verification."""

    id: UUID
    masked_name: str


@dataclass(frozen=True)
class OwnerProfile:
    """What an owner session shows. Anyone who knows the phone number can open one, so contacts are masked."""

    id: UUID
    first_name: str
    masked_name: str
    masked_phone: str
    masked_email: str | None
    missing_fields: list[OwnerField]


@dataclass(frozen=True)
class OwnerSession:
    session_token: str
    owner: OwnerProfile


def find_owners(location: Location, phone: str | None = None, email: str | None = None) -> list[OwnerMatch]:
    """Return the owners with exactly this `phone` or, without one, this `email`."""
    query = PHONE_MATCH_QUERY if phone else EMAIL_MATCH_QUERY
    contact = normalize_phone(phone, location.country) if phone else email
    rows = db.session.execute(query, {"location_id": location.id, "contact": contact})
    return [
        OwnerMatch(owner_id, mask_name(first_name, last_name)) for owner_id, first_name, last_name in rows
    ]


def verify_owner(device: Device, owner_id: UUID, last_four: str) -> OwnerSession:
    owner = get_record(Owner, device.location_id, owner_id)
    lockouts.verify_attempt(
        lockouts.OWNER_LAST_FOUR, owner.id, lambda: hmac.compare_digest(owner.phone[-4:], last_four)
    )
    return open_owner_session(device, owner)


def verify_owner_pass(device: Device, owner_qr_token: str) -> OwnerSession:
    """Open the session that the last 4 digits would. A token cannot be guessed, so no lockout applies."""
    owner = db.session.scalar(
        select(Owner).where(Owner.location_id == device.location_id, Owner.owner_qr_token == owner_qr_token)
    )
    if owner is None:
        raise UnauthorizedError("pass_not_recognized", "We don't recognize that pass. Try your phone number.")
    return open_owner_session(device, owner)


def register_owner(device: Device, details: Mapping[str, Any]) -> OwnerSession:
    return open_owner_session(device, create_owner(device.location, **details))


def create_owner(
    location: Location,
    first_name: str,
    last_name: str,
    phone: str,
    email: str | None = None,
    emergency_contact: str | None = None,
    waiver_accepted: bool | None = None,
) -> Owner:
    # Checked first so that an owner whose phone and e-mail both exist is sent to Lookup by phone.
    if find_owners(location, phone=phone):
        raise DuplicatePhoneError
    with refuse_duplicate_contacts():
        owner = insert_record(
            Owner(
                location_id=location.id,
                first_name=first_name,
                last_name=last_name,
                phone=normalize_phone(phone, location.country),
                email=email,
                emergency_contact=emergency_contact,
                waiver_accepted_at=get_now() if waiver_accepted else None,
            )
        )
    queue_welcome_mail(owner)
    return owner


def update_owner(owner: Owner, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Apply `changes` and return the previous value of each attribute that they altered."""
    lock_record(owner)
    values = dict(changes)
    if "phone" in values:
        values["phone"] = normalize_phone(values["phone"], owner.location.country)
    if values.pop("waiver_accepted", False):
        values["waiver_accepted_at"] = owner.waiver_accepted_at or get_now()
    previous_values = {name: getattr(owner, name) for name in values if getattr(owner, name) != values[name]}
    had_email = owner.email is not None
    with refuse_duplicate_contacts():
        update_record(owner, values)
    if owner.email and not had_email:
        queue_welcome_mail(owner)
    return previous_values


def supply_missing_details(owner: Owner, details: Mapping[str, Any]) -> OwnerProfile:
    """Fill in what is missing. Anyone who knows the phone number can call this, so it replaces nothing."""
    lock_record(owner)
    for name in ("email", "emergency_contact"):
        if name in details and getattr(owner, name) not in {None, details[name]}:
            raise ConflictError(
                "contact_already_set", "We already have that on file. Our staff can change it."
            )
    record_owner_changes(OWNER_AT_KIOSK, owner, update_owner(owner, details))
    return build_profile(owner)


def list_missing_fields(owner: Owner) -> list[OwnerField]:
    values = {
        OwnerField.EMAIL: owner.email,
        OwnerField.EMERGENCY_CONTACT: owner.emergency_contact,
        OwnerField.WAIVER_ACCEPTED: owner.waiver_accepted_at,
    }
    return [field for field, value in values.items() if value is None]


def queue_welcome_mail(owner: Owner) -> None:
    queue_mail(owner.location, owner, f"Welcome to {owner.location.name}", "welcome", include_qr_code=True)


def refuse_duplicate_contacts() -> AbstractContextManager[None]:
    return translate_constraint_errors(
        {
            "uq_owners_location_id_phone": DuplicatePhoneError(),
            "uq_owners_location_id_email": DuplicateEmailError(),
        }
    )


def open_owner_session(device: Device, owner: Owner) -> OwnerSession:
    return OwnerSession(open_session(device, SessionKind.OWNER, owner_id=owner.id), build_profile(owner))


def build_profile(owner: Owner) -> OwnerProfile:
    return OwnerProfile(
        id=owner.id,
        first_name=owner.first_name,
        masked_name=mask_name(owner.first_name, owner.last_name),
        masked_phone=mask_phone(owner.phone),
        masked_email=mask_email(owner.email) if owner.email else None,
        missing_fields=list_missing_fields(owner),
    )
