"""Behaviour that services, add-ons, plans, questions and rooms share."""

import pytest

from tests.factories import (
    AddOnFactory,
    LocationFactory,
    MembershipPlanFactory,
    MembershipQuestionFactory,
    RoomFactory,
    ServiceFactory,
)
from tests.support import get_error, get_invalid_fields

FACTORIES = {
    "services": ServiceFactory,
    "addons": AddOnFactory,
    "plans": MembershipPlanFactory,
    "questions": MembershipQuestionFactory,
    "rooms": RoomFactory,
}
PRICED_RESOURCES = ["services", "addons", "plans"]
REFERENCES = [
    ("addons", lambda: {"serviceId": ServiceFactory().id}),
    ("plans", lambda: {"coveredServiceIds": [ServiceFactory().id]}),
    ("questions", lambda: {"planId": MembershipPlanFactory().id}),
    ("rooms", lambda: {"locationId": LocationFactory().id}),
]


@pytest.fixture
def minimal_bodies(location):
    service_id = str(ServiceFactory(location=location).id)
    plan_id = str(MembershipPlanFactory(location=location).id)
    return {
        "services": {"name": "Bath", "durationMin": 30, "price": "19.99", "roomType": "tub"},
        "addons": {
            "serviceId": service_id,
            "name": "Bow",
            "durationMin": 5,
            "price": "3.00",
            "skillTag": "bows",
        },
        "plans": {"name": "Bath Club", "price": "49.00", "periodDays": 30},
        "questions": {"planId": plan_id, "prompt": "Any allergies?", "kind": "text"},
        "rooms": {"name": "Tub 1", "roomType": "tub", "capacity": 2},
    }


@pytest.fixture
def create_record(admin_client, minimal_bodies):
    def send_request(resource, **changes):
        return admin_client.post(f"/admin/{resource}", json=minimal_bodies[resource] | changes)

    return send_request


@pytest.mark.parametrize("resource", FACTORIES)
def test_created_record_is_listed(admin_client, create_record, minimal_bodies, resource):
    record = create_record(resource).json

    assert record | minimal_bodies[resource] in admin_client.get(f"/admin/{resource}").json


@pytest.mark.parametrize(
    ("resource", "changes"),
    [
        ("services", {"price": "25.00", "requiredPetFields": ["rabiesExpiry"]}),
        ("addons", {"durationMin": 10}),
        ("plans", {"periodDays": 365}),
        ("questions", {"required": True}),
        ("rooms", {"capacity": 1, "roomType": "table"}),
    ],
)
def test_update_changes_only_the_sent_fields(admin_client, create_record, resource, changes):
    record = create_record(resource).json

    admin_client.patch(f"/admin/{resource}/{record['id']}", json=changes)

    assert record | changes in admin_client.get(f"/admin/{resource}").json


@pytest.mark.parametrize("resource", FACTORIES)
def test_deleted_record_is_archived(admin_client, create_record, database, resource):
    record = create_record(resource).json

    admin_client.delete(f"/admin/{resource}/{record['id']}")

    assert record not in admin_client.get(f"/admin/{resource}").json
    assert database.get(FACTORIES[resource]._meta.model, record["id"]).archived


@pytest.mark.parametrize(
    ("resource", "expected_values"),
    [
        ("services", {"skillTag": None, "requiredPetFields": []}),
        ("addons", {"roomType": None}),
        ("plans", {"coveredServiceIds": [], "requiredPetFields": []}),
        ("questions", {"options": [], "required": False, "order": 0}),
    ],
)
def test_optional_fields_accept_null(create_record, resource, expected_values):
    record = create_record(resource, **dict.fromkeys(expected_values)).json

    assert {name: record[name] for name in expected_values} == expected_values


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("resource", FACTORIES)
def test_record_of_another_location_is_not_found(admin_client, resource, method):
    response = admin_client.open(f"/admin/{resource}/{FACTORIES[resource]().id}", method=method, json={})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("resource", "create_foreign_reference"), REFERENCES)
def test_new_record_cannot_refer_to_another_location(create_record, resource, create_foreign_reference):
    assert get_error(create_record(resource, **create_foreign_reference())) == (404, "not_found")


@pytest.mark.parametrize(("resource", "create_foreign_reference"), REFERENCES)
def test_update_cannot_refer_to_another_location(
    admin_client, create_record, resource, create_foreign_reference
):
    record_id = create_record(resource).json["id"]

    response = admin_client.patch(f"/admin/{resource}/{record_id}", json=create_foreign_reference())

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("resource", PRICED_RESOURCES)
def test_price_takes_the_scale_of_the_currency(create_record, resource):
    assert create_record(resource, price="20").json["price"] == "20.00"


@pytest.mark.parametrize("resource", PRICED_RESOURCES)
def test_price_with_too_many_decimals_is_refused(create_record, resource):
    assert get_invalid_fields(create_record(resource, price="19.999")) == {"price"}


def test_unknown_pet_field_is_refused(create_record):
    assert get_invalid_fields(create_record("services", requiredPetFields=["color"])) == {
        "requiredPetFields.0"
    }


def test_room_may_name_its_own_location(create_record, location):
    assert create_record("rooms", locationId=location.id).json["locationId"] == str(location.id)
