"""Matching of parsed rows to a location's owners and pets, and to the file's earlier rows."""

import re
import unicodedata
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import Text, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from wagdesk.core.database import db
from wagdesk.imports.drafts import OwnerDraft, ParsedRow, PetDraft
from wagdesk.imports.errors import InvalidRowError
from wagdesk.imports.notices import NoticeKind, RowNotice
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet
from wagdesk.pets.operations import MAX_PETS_PER_OWNER

# An owner's id and a pet's normalized name.
PetKey = tuple[UUID, str]

NAME_PUNCTUATION = re.compile(r"[\s.,'’–-]")


@dataclass(slots=True)
class Household:
    """An owner and the pets to add. `line_number` is None for an owner who is already stored."""

    owner_id: UUID
    owner: OwnerDraft
    line_number: int | None = None
    stored_pet_count: int = 0
    new_pets: list[PetDraft] = field(default_factory=list)

    @property
    def is_new(self) -> bool:
        return self.line_number is not None

    def describe_owner(self) -> str:
        source = f"line {self.line_number}" if self.is_new else "already in Wagdesk"
        return f"{self.owner.full_name} ({source})"


class ImportPlan:
    """What a file adds to a location. Stored owners and pets are never changed."""

    def __init__(self, stored_households: list[Household], stored_pet_keys: set[PetKey]) -> None:
        self.households_by_phone = {household.owner.phone: household for household in stored_households}
        self.households_by_email = {
            household.owner.email: household for household in stored_households if household.owner.email
        }
        self.stored_pet_keys = stored_pet_keys
        self.listed_households: dict[UUID, Household] = {}
        self.listed_pet_keys: set[PetKey] = set()
        self.notices: list[RowNotice] = []

    def add_row(self, row: ParsedRow) -> None:
        """Add all of `row`, or raise `InvalidRowError` and add none of it."""
        household = self.find_household(row.owner) or Household(uuid4(), row.owner, row.line_number)
        self.validate_pet_count(household, row.pets)
        self.listed_households[household.owner_id] = household
        self.households_by_phone[household.owner.phone] = household
        self.notices.extend(row.notices)
        if household.is_new:
            self.fill_contacts(household, row.owner)
        self.report_unused_contacts(household, row)
        for pet in row.pets:
            self.add_pet(household, pet, row.line_number)

    def find_household(self, owner: OwnerDraft) -> Household | None:
        if household := self.households_by_phone.get(owner.phone):
            # A mistyped or reassigned number must not put pets on a stranger's account.
            if not is_same_person(household.owner, owner):
                raise InvalidRowError(
                    f"{owner.full_name} has the phone number {owner.phone}, which belongs to "
                    f"{household.describe_owner()}. Use the same name, or another number."
                )
            return household
        if owner.email and (email_household := self.households_by_email.get(owner.email)):
            raise InvalidRowError(
                f"The e-mail address {owner.email} belongs to {email_household.describe_owner()}, "
                "who has another phone number. Use the same number, or another address."
            )
        return None

    def validate_pet_count(self, household: Household, pets: list[PetDraft]) -> None:
        new_keys = {build_pet_key(household.owner_id, pet.name) for pet in pets}
        new_keys = new_keys - self.stored_pet_keys - self.listed_pet_keys
        if household.stored_pet_count + len(household.new_pets) + len(new_keys) > MAX_PETS_PER_OWNER:
            raise InvalidRowError(f"{household.describe_owner()} would have over {MAX_PETS_PER_OWNER} pets.")

    def fill_contacts(self, household: Household, listed_owner: OwnerDraft) -> None:
        """Complete a new owner from any of their rows, since some lists give the contacts only once."""
        owner = household.owner
        owner.emergency_contact = owner.emergency_contact or listed_owner.emergency_contact
        if owner.email is None and listed_owner.email not in self.households_by_email:
            owner.email = listed_owner.email
        if owner.email:
            self.households_by_email[owner.email] = household

    def report_unused_contacts(self, household: Household, row: ParsedRow) -> None:
        value_pairs = [
            (row.owner.full_name, household.owner.full_name),
            (row.owner.email, household.owner.email),
            (row.owner.emergency_contact, household.owner.emergency_contact),
        ]
        unused_values = [listed for listed, kept in value_pairs if listed and listed != kept]
        if unused_values:
            detail = f"{household.owner.full_name}: {', '.join(unused_values)}"
            self.notices.append(RowNotice(NoticeKind.CONTACTS_KEPT, row.line_number, detail))

    def add_pet(self, household: Household, pet: PetDraft, line_number: int) -> None:
        key = build_pet_key(household.owner_id, pet.name)
        if key in self.listed_pet_keys:
            detail = f"{pet.name} ({household.owner.full_name})"
            self.notices.append(RowNotice(NoticeKind.REPEATED_PET, line_number, detail))
        elif key not in self.stored_pet_keys:
            household.new_pets.append(pet)
        self.listed_pet_keys.add(key)


def is_same_person(known_owner: OwnerDraft, listed_owner: OwnerDraft) -> bool:
    """Return whether two owners with one phone number also share their e-mail address or name."""
    if listed_owner.email and listed_owner.email == known_owner.email:
        return True
    return normalize_name(listed_owner.full_name) == normalize_name(known_owner.full_name)


def build_pet_key(owner_id: UUID, pet_name: str) -> PetKey:
    return owner_id, normalize_name(pet_name)


def normalize_name(name: str) -> str:
    """Return `name` without case, spaces or punctuation. Accents and vowel signs still tell names apart."""
    return NAME_PUNCTUATION.sub("", unicodedata.normalize("NFKC", name).casefold())


def create_empty_plan(location_id: UUID, listed_owners: list[OwnerDraft]) -> ImportPlan:
    """Return a plan with no rows yet, which knows the stored owners and pets that the rows can match."""
    households = {
        household.owner_id: household for household in list_stored_households(location_id, listed_owners)
    }
    pet_query = select(Pet.owner_id, Pet.name, Pet.archived).where(
        Pet.owner_id == any_(literal(list(households), ARRAY(Uuid)))
    )
    pet_keys = set()
    for owner_id, name, archived in db.session.execute(pet_query):
        # An archived pet counts as present, so that a second run does not bring it back.
        pet_keys.add(build_pet_key(owner_id, name))
        if not archived:
            households[owner_id].stored_pet_count += 1
    return ImportPlan(list(households.values()), pet_keys)


def list_stored_households(location_id: UUID, listed_owners: list[OwnerDraft]) -> list[Household]:
    """Return the stored owners who share a phone number or an e-mail address with `listed_owners`."""
    # Arrays, because IN takes one parameter for each value and a statement can have only 65,535.
    phones = literal([owner.phone for owner in listed_owners], ARRAY(Text))
    emails = literal([owner.email for owner in listed_owners if owner.email], ARRAY(Text))
    query = select(
        Owner.id, Owner.first_name, Owner.last_name, Owner.phone, Owner.email, Owner.emergency_contact
    ).where(Owner.location_id == location_id, (Owner.phone == any_(phones)) | (Owner.email == any_(emails)))
    return [
        Household(owner_id, OwnerDraft(first_name, last_name, phone, email, emergency_contact))
        for owner_id, first_name, last_name, phone, email, emergency_contact in db.session.execute(query)
    ]
