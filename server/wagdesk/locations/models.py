from datetime import date, datetime
from decimal import Decimal
from typing import TypedDict

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wagdesk.core.database import Record
from wagdesk.core.local_time import combine_local_time, get_local_date, get_now

POUND_COUNTRIES = {"US", "LR", "MM"}

DEFAULT_WAIVER_TEXT = (
    "I own the pets on my account, or I have the owner's permission to leave them in your care.\n\n"
    "Their vaccinations are up to date, and I have told you about any health or behavior concerns.\n\n"
    "If my pet needs urgent care and you can't reach me or my emergency contact, "
    "you may take them to a veterinarian at my expense.\n\n"
    "I will pick my pet up before closing time and pay for the services I chose."
)


class OpeningHours(TypedDict):
    """The hours of one ISO `weekday` (1 is Monday) as `HH:MM`. A weekday with no entry is closed."""

    weekday: int
    open_time: str
    close_time: str


def build_default_opening_hours() -> list[OpeningHours]:
    return [{"weekday": weekday, "open_time": "08:00", "close_time": "18:00"} for weekday in range(1, 8)]


class Location(Record):
    __tablename__ = "locations"
    __table_args__ = (CheckConstraint("tax_rate BETWEEN 0 AND 100", name="tax_rate_range"),)

    name: Mapped[str]
    timezone: Mapped[str]
    currency: Mapped[str]
    country: Mapped[str]
    idle_timeout_sec: Mapped[int] = mapped_column(default=90)
    admin_pin_hash: Mapped[str]
    opening_hours: Mapped[list[OpeningHours]] = mapped_column(JSONB, default=build_default_opening_hours)
    # False until an administrator has saved the opening hours; drives the setup checklist.
    opening_hours_confirmed: Mapped[bool] = mapped_column(default=False)
    waiver_text: Mapped[str] = mapped_column(default=DEFAULT_WAIVER_TEXT)
    tax_rate: Mapped[Decimal] = mapped_column(default=Decimal(0))
    tips_enabled: Mapped[bool] = mapped_column(default=True)

    @property
    def today(self) -> date:
        return get_local_date(get_now(), self.timezone)

    @property
    def weight_unit(self) -> str:
        return "lb" if self.country in POUND_COUNTRIES else "kg"

    def get_opening_interval(self, day: date) -> tuple[datetime, datetime] | None:
        """Return the UTC opening and closing instants of `day`, or None if the location is closed."""
        for hours in self.opening_hours:
            if hours["weekday"] == day.isoweekday():
                return (
                    combine_local_time(day, hours["open_time"], self.timezone),
                    combine_local_time(day, hours["close_time"], self.timezone),
                )
        return None
