"""The demo salon and its test logins."""

from wagdesk.auth.operations import create_administrator, find_administrator
from wagdesk.locations.operations import create_location, list_locations

ADMIN_EMAIL = "manager@example.com"
ADMIN_PASSWORD = "wagdesk-demo"
ADMIN_PIN = "2468"


def seed_administrator() -> None:
    if find_administrator(ADMIN_EMAIL) is None:
        create_administrator(ADMIN_EMAIL, ADMIN_PASSWORD)


def seed_demo_salon() -> None:
    if not list_locations():
        create_location("Maple Street Grooming", "America/New_York", "USD", "US", ADMIN_PIN)
