"""Owners and pets as a file describes them. The fields are named after the models' columns."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from wagdesk.imports.notices import RowNotice
from wagdesk.pets.models import Sex, Species


@dataclass
class OwnerDraft:
    first_name: str
    last_name: str
    phone: str
    email: str | None
    emergency_contact: str | None

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


@dataclass(frozen=True)
class PetDraft:
    name: str
    species: Species
    breed: str | None
    sex: Sex | None = None
    birth_date: date | None = None
    weight_kg: Decimal | None = None
    fixed: bool | None = None
    rabies_expiry: date | None = None
    vaccine_expiry: date | None = None
    notes: str | None = None


@dataclass(frozen=True)
class ParsedRow:
    line_number: int
    owner: OwnerDraft
    pets: list[PetDraft]
    notices: list[RowNotice]
