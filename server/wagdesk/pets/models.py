from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
from wagdesk.owners.models import Owner
from wagdesk.owners.search_terms import create_search_column, create_search_index


class Species(StrEnum):
    DOG = "dog"
    CAT = "cat"
    OTHER = "other"


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"


class PetField(StrEnum):
    """The optional pet fields that a service or plan can require, by their API names."""

    BREED = "breed"
    SEX = "sex"
    BIRTH_DATE = "birthDate"
    WEIGHT_KG = "weightKg"
    RABIES_EXPIRY = "rabiesExpiry"
    VACCINE_EXPIRY = "vaccineExpiry"
    FIXED = "fixed"
    NOTES = "notes"


class Pet(LocationRecord):
    __tablename__ = "pets"
    __table_args__ = (CheckConstraint("weight_kg > 0", name="weight_positive"), create_search_index())

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("owners.id"), index=True)
    name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    sex: Mapped[Sex | None]
    birth_date: Mapped[date | None]
    weight_kg: Mapped[Decimal | None]
    fixed: Mapped[bool | None]
    rabies_expiry: Mapped[date | None]
    vaccine_expiry: Mapped[date | None]
    # Set when staff have compared both expiry dates with the certificate.
    vaccines_verified_at: Mapped[datetime | None]
    notes: Mapped[str | None]
    # Kept on the pet so that lists can show portraits without reading the photos table.
    photo_id: Mapped[UUID | None]
    archived: Mapped[bool] = mapped_column(default=False)
    search_terms: Mapped[str] = create_search_column("name")

    owner: Mapped[Owner] = relationship()
