"""The demo salon and its test logins."""

from sqlalchemy import select

from dev.demo_catalog import seed_catalog
from dev.demo_day import find_daytime_timezone, refresh_demo_day
from dev.demo_people import OWNERS, SAVED_CARD_NUMBER, SAVED_CARD_PIN, STAFF, seed_households, seed_staff
from dev.payment_gateway import DECLINED_CARD_NUMBER
from wagdesk.auth.operations import create_administrator, find_administrator
from wagdesk.core.database import db
from wagdesk.locations.models import Location
from wagdesk.locations.operations import create_location

ADMIN_EMAIL = "manager@example.com"
ADMIN_PASSWORD = "wagdesk-demo"
ADMIN_PIN = "2468"

TEST_LOGINS = {
    "Device Setup": f"{ADMIN_EMAIL} / {ADMIN_PASSWORD}",
    "Admin PIN": f"{ADMIN_PIN} (press and hold the logo on Home)",
    "Owner phone": f"{OWNERS[0][2].removeprefix('+1')} (saved card PIN {SAVED_CARD_PIN})",
    "Staff PINs": ", ".join(f"{pin} {name}" for name, pin, _ in STAFF),
    "Test cards": f"{SAVED_CARD_NUMBER} is approved, {DECLINED_CARD_NUMBER} is declined",
}


def seed_administrator() -> None:
    if find_administrator(ADMIN_EMAIL) is None:
        create_administrator(ADMIN_EMAIL, ADMIN_PASSWORD)


def seed_demo_salon() -> None:
    """Create the salon on the first run. Later runs keep every record and add only what today lacks."""
    location = db.session.scalar(select(Location).order_by(Location.created_at).limit(1))
    refresh_demo_day(location or create_demo_location())


def create_demo_location() -> Location:
    location = create_location("Maple Street Grooming", find_daytime_timezone(), "USD", "US", ADMIN_PIN)
    location.opening_hours = [
        {"weekday": weekday, "open_time": "00:00", "close_time": "24:00"} for weekday in range(1, 8)
    ]
    location.opening_hours_confirmed = True
    seed_catalog(location)
    seed_staff(location)
    seed_households(location)
    return location
