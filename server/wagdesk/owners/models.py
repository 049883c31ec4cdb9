from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
from wagdesk.core.qr_codes import generate_qr_token
from wagdesk.locations.models import Location
from wagdesk.owners.search_terms import create_search_column, create_search_index

# Any run of digits in a phone number is a prefix of one of its suffixes. E.164 allows 15 digits.
PHONE_SUFFIXES = [f"right(substr(phone,2),{length})" for length in range(3, 16)]


class OwnerField(StrEnum):
    """The details that the kiosk asks an owner for when they are missing, by their API names."""

    EMAIL = "email"
    EMERGENCY_CONTACT = "emergencyContact"
    WAIVER_ACCEPTED = "waiverAccepted"


class Owner(LocationRecord):
    """A customer. One who was imported or added by staff may lack an e-mail, a contact and the waiver."""

    __tablename__ = "owners"
    __table_args__ = (
        UniqueConstraint("location_id", "phone"),
        UniqueConstraint("location_id", "email"),
        CheckConstraint("phone ~ '^[+][1-9][0-9]+$'", name="phone_e164"),
        Index(None, "location_id", "sort_name", "id"),
        create_search_index(),
    )

    first_name: Mapped[str]
    last_name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    waiver_accepted_at: Mapped[datetime | None]
    payment_customer_ref: Mapped[str | None]
    owner_qr_token: Mapped[str] = mapped_column(unique=True, default=generate_qr_token)
    sort_name: Mapped[str] = mapped_column(
        Computed("lower(first_name || ' ' || last_name)", persisted=True), deferred=True
    )
    search_terms: Mapped[str] = create_search_column(
        "first_name", "last_name", "coalesce(email,'')", *PHONE_SUFFIXES
    )

    location: Mapped[Location] = relationship()

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()
