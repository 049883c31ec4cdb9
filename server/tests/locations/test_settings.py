import pytest

from tests.factories import ADMIN_PIN, RoomFactory, ServiceFactory, StaffFactory
from tests.support import get_invalid_fields

MONDAY_HOURS = {"weekday": 1, "openTime": "09:00", "closeTime": "24:00"}


def test_saved_settings_reach_the_kiosk(admin_client, device_client):
    changes = {
        "name": "Harbour Dogs",
        "timezone": "Pacific/Auckland",
        "country": "NZ",
        "currency": "NZD",
        "taxRate": "8.875",
        "tipsEnabled": False,
        "openingHours": [MONDAY_HOURS],
        "waiverText": "First paragraph.\n\nSecond paragraph.",
        "idleTimeoutSec": 20,
    }

    admin_client.patch("/admin/location", json=changes)

    location = device_client.get("/location").json
    assert {name: location[name] for name in changes} == changes


def test_settings_contain_the_whole_location(admin_client, device_client):
    assert admin_client.get("/admin/location").json.items() >= device_client.get("/location").json.items()


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"idleTimeoutSec": 19}, "idleTimeoutSec"),
        ({"idleTimeoutSec": 3601}, "idleTimeoutSec"),
        ({"taxRate": "100.5"}, "taxRate"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
        ({"adminPin": "123"}, "adminPin"),
        ({"openingHours": [MONDAY_HOURS, MONDAY_HOURS]}, "openingHours"),
        ({"openingHours": [MONDAY_HOURS | {"weekday": 0}]}, "openingHours.0.weekday"),
        ({"openingHours": [MONDAY_HOURS | {"openTime": "9:00"}]}, "openingHours.0.openTime"),
        ({"openingHours": [MONDAY_HOURS | {"closeTime": "24:01"}]}, "openingHours.0.closeTime"),
        ({"openingHours": [MONDAY_HOURS | {"closeTime": "09:00"}]}, "openingHours.0.closeTime"),
    ],
)
def test_invalid_setting_is_refused(admin_client, changes, expected_field):
    assert get_invalid_fields(admin_client.patch("/admin/location", json=changes)) == {expected_field}


def test_new_admin_pin_replaces_the_old_one(admin_client, device_client):
    admin_client.patch("/admin/location", json={"adminPin": "013579"})

    assert device_client.post("/admin/unlock", json={"pin": ADMIN_PIN}).status_code == 401
    assert device_client.post("/admin/unlock", json={"pin": "013579"}).status_code == 200


def test_checklist_of_a_new_location_is_empty(admin_client):
    assert set(admin_client.get("/admin/setup-checklist").json.values()) == {False}


def test_checklist_is_complete_with_hours_a_room_staff_and_a_service(admin_client, location):
    admin_client.patch("/admin/location", json={"openingHours": [MONDAY_HOURS]})
    RoomFactory(location=location)
    StaffFactory(location=location)
    ServiceFactory(location=location)

    assert set(admin_client.get("/admin/setup-checklist").json.values()) == {True}
