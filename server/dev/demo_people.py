"""The demo salon's staff, owners and pets. All of them are made up."""

from datetime import timedelta
from decimal import Decimal

from dev.payment_gateway import FakePaymentGateway
from wagdesk.catalog.operations import list_plans
from wagdesk.core.records import insert_record
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.payments.gateway_access import get_gateway
from wagdesk.pets.models import Pet, Sex, Species
from wagdesk.staff.models import Staff
from wagdesk.staff.pins import hash_staff_pin
from wagdesk.visits.purchases import activate_memberships

SAVED_CARD_NUMBER = "4242 4242 4242 4242"
SAVED_CARD_PIN = "1234"

# name, PIN, skills
STAFF = [
    ("Dana Reyes", "1111", ["grooming", "bathing", "nails"]),
    ("Lee Okafor", "2222", ["bathing", "nails"]),
    ("Noor Aziz", "3333", ["grooming", "bathing", "nails"]),
]

# first name, last name, phone
OWNERS = [
    ("Sam", "Keller", "+12015550123"),
    ("Priya", "Nair", "+12015550161"),
    ("Zoë", "O'Sullivan", "+12015550142"),
    ("Marcus", "Tan", "+12015550177"),
]

# owner's first name, name, species, breed, sex, age in days, kilograms
PETS = [
    ("Sam", "Biscuit", Species.DOG, "Beagle", Sex.MALE, 1700, "11.113"),
    ("Sam", "Miso", Species.CAT, "Domestic Shorthair", Sex.FEMALE, 2200, "4.082"),
    ("Sam", "Clover", Species.OTHER, "Rabbit", Sex.FEMALE, 500, "1.814"),
    ("Priya", "Waffles", Species.DOG, "Goldendoodle", Sex.MALE, 900, "24.948"),
    ("Priya", "Olive", Species.CAT, "Maine Coon", Sex.FEMALE, 1300, "6.35"),
    ("Zoë", "Juniper", Species.DOG, "Jack Russell Terrier", Sex.FEMALE, 2700, "6.804"),
    ("Marcus", "Pepper", Species.DOG, "Poodle", Sex.MALE, 1100, "20.412"),
]


def seed_staff(location: Location) -> None:
    for name, pin, skill_tags in STAFF:
        pin_hash = hash_staff_pin(location.id, pin)
        insert_record(Staff(location_id=location.id, name=name, pin_hash=pin_hash, skill_tags=skill_tags))


def seed_households(location: Location) -> None:
    owners = {}
    for first_name, last_name, phone in OWNERS:
        owners[first_name] = insert_record(
            Owner(
                location_id=location.id,
                first_name=first_name,
                last_name=last_name,
                phone=phone,
                email=f"{last_name.lower()}@example.com",
                emergency_contact="Jo Park, (201) 555-0188",
                waiver_accepted_at=location.created_at,
            )
        )

    pets = {}
    for owner_name, name, species, breed, sex, age_days, weight_kg in PETS:
        pets[name] = insert_record(
            Pet(
                location_id=location.id,
                owner=owners[owner_name],
                name=name,
                species=species,
                breed=breed,
                sex=sex,
                birth_date=location.today - timedelta(age_days),
                weight_kg=Decimal(weight_kg),
                fixed=True,
                rabies_expiry=location.today + timedelta(700),
                vaccine_expiry=location.today + timedelta(300),
            )
        )

    # Miso is a member whose check-in passes through the Missing Details Gate.
    miso, daycare_club = pets["Miso"], list_plans(location)[0]
    miso.fixed, miso.rabies_expiry = None, location.today - timedelta(30)
    activate_memberships(location, daycare_club, [miso], location.today, daycare_club.period_days)
    pets["Biscuit"].notes = "Nervous around the big dryer. Will do anything for peanut butter."

    gateway = get_gateway()
    if isinstance(gateway, FakePaymentGateway):
        gateway.save_owner_card(owners["Sam"], SAVED_CARD_NUMBER, SAVED_CARD_PIN)
