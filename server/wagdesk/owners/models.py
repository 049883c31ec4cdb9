from datetime import datetime

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
from wagdesk.core.qr_codes import generate_qr_token
from wagdesk.locations.models import Location


class Owner(LocationRecord):
    """A customer. One who was imported or added by staff may lack an e-mail, a contact and the waiver."""

    __tablename__ = "owners"
    __table_args__ = (
        UniqueConstraint("location_id", "phone"),
        UniqueConstraint("location_id", "email"),
        CheckConstraint("phone ~ '^[+][1-9][0-9]+$'", name="phone_e164"),
    )

    first_name: Mapped[str]
    last_name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    waiver_accepted_at: Mapped[datetime | None]
    payment_customer_ref: Mapped[str | None]
    owner_qr_token: Mapped[str] = mapped_column(unique=True, default=generate_qr_token)

    location: Mapped[Location] = relationship()

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()
