"""The demo salon's rooms, services, add-ons and plans."""

from decimal import Decimal

from wagdesk.catalog.models import AddOn, MembershipPlan, MembershipQuestion, QuestionKind, Room, Service
from wagdesk.core.records import insert_record
from wagdesk.locations.models import Location

# name, room type, capacity
ROOMS = [
    ("Table 1", "table", 1),
    ("Table 2", "table", 1),
    ("Table 3", "table", 1),
    ("Tub 1", "tub", 1),
    ("Tub 2", "tub", 1),
    ("Playroom", "playroom", 12),
]

# name, minutes, price, room type, skill, required pet fields
SERVICES = [
    ("Full groom", 90, "75.00", "table", "grooming", ["rabiesExpiry"]),
    ("Bath & brush", 45, "45.00", "tub", "bathing", ["rabiesExpiry"]),
    ("Nail trim", 15, "18.00", "table", "nails", []),
    ("Daycare", 180, "38.00", "playroom", None, ["rabiesExpiry", "fixed"]),
]

# name, minutes, price, room type, skill
ADD_ONS = [
    ("Nail trim", 15, "15.00", "table", "nails"),
    ("Teeth brushing", 10, "10.00", None, "bathing"),
    ("Blueberry facial", 10, "12.00", None, "bathing"),
    ("De-shedding", 30, "25.00", "tub", "grooming"),
]

# prompt, kind, options, required
DAYCARE_QUESTIONS = [
    ("Has your pet eaten this morning?", QuestionKind.YES_NO, [], True),
    ("How is their energy today?", QuestionKind.CHOICE, ["Calm", "Playful", "Wild"], True),
    ("Any medication or special instructions?", QuestionKind.TEXT, [], False),
]


def seed_catalog(location: Location) -> None:
    for name, room_type, capacity in ROOMS:
        insert_record(Room(location_id=location.id, name=name, room_type=room_type, capacity=capacity))

    services = {}
    for name, duration_min, price, room_type, skill_tag, required_pet_fields in SERVICES:
        services[name] = insert_record(
            Service(
                location_id=location.id,
                name=name,
                duration_min=duration_min,
                price=Decimal(price),
                room_type=room_type,
                skill_tag=skill_tag,
                required_pet_fields=required_pet_fields,
            )
        )
    seed_add_ons(services["Full groom"])
    seed_add_ons(services["Bath & brush"])
    seed_plans(daycare=services["Daycare"], bath=services["Bath & brush"])


def seed_add_ons(service: Service) -> None:
    for name, duration_min, price, room_type, skill_tag in ADD_ONS:
        insert_record(
            AddOn(
                location_id=service.location_id,
                service_id=service.id,
                name=name,
                duration_min=duration_min,
                price=Decimal(price),
                room_type=room_type,
                skill_tag=skill_tag,
            )
        )


def seed_plans(daycare: Service, bath: Service) -> None:
    daycare_club = insert_plan("Daycare Club", Decimal("249.00"), [daycare, bath])
    insert_plan("Bath Club", Decimal("59.00"), [bath])
    for order, (prompt, kind, options, required) in enumerate(DAYCARE_QUESTIONS):
        insert_record(
            MembershipQuestion(
                location_id=daycare_club.location_id,
                plan_id=daycare_club.id,
                prompt=prompt,
                kind=kind,
                options=options,
                required=required,
                order=order,
            )
        )


def insert_plan(name: str, price: Decimal, services: list[Service]) -> MembershipPlan:
    return insert_record(
        MembershipPlan(
            location_id=services[0].location_id,
            name=name,
            price=price,
            period_days=30,
            covered_service_ids=[service.id for service in services],
            required_pet_fields=services[0].required_pet_fields,
        )
    )
