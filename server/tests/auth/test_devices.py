from tests.clients import create_device_client
from tests.factories import DeviceFactory
from tests.support import get_error
from wagdesk.core.local_time import get_now


def test_list_marks_the_current_device(admin_client, location):
    DeviceFactory(location=location, name="Back room")

    devices = admin_client.get("/admin/devices").json

    assert {device["name"]: device["isCurrent"] for device in devices} == {
        "Front door": True,
        "Back room": False,
    }


def test_list_omits_revoked_devices_and_other_locations(admin_client, device, location):
    DeviceFactory(location=location, revoked_at=get_now())
    DeviceFactory()

    assert [listed["id"] for listed in admin_client.get("/admin/devices").json] == [str(device.id)]


def test_revoked_device_is_refused(admin_client, location):
    other_device = DeviceFactory(location=location)
    other_client = create_device_client(other_device)

    admin_client.delete(f"/admin/devices/{other_device.id}")

    assert get_error(other_client.get("/location")) == (401, "device_unauthorized")


def test_device_is_refused_when_revoked_after_use(admin_client, location):
    other_device = DeviceFactory(location=location)
    other_client = create_device_client(other_device)
    assert other_client.get("/location").status_code == 200

    admin_client.delete(f"/admin/devices/{other_device.id}")

    assert get_error(other_client.get("/location")) == (401, "device_unauthorized")


def test_used_token_is_refused_under_another_secret_key(app, device_client, monkeypatch):
    assert device_client.get("/location").status_code == 200

    monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret-key-of-32-characters")

    assert get_error(device_client.get("/location")) == (401, "device_unauthorized")


def test_device_can_revoke_itself(admin_client, device):
    assert admin_client.delete(f"/admin/devices/{device.id}").status_code == 204
    assert get_error(admin_client.get("/admin/devices")) == (401, "device_unauthorized")


def test_device_of_another_location_is_not_found(admin_client):
    assert get_error(admin_client.delete(f"/admin/devices/{DeviceFactory().id}")) == (404, "not_found")
