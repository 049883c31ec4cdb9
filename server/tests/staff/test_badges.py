import pytest

from tests.factories import StaffFactory
from tests.support import decode_qr_data_uri, get_error


def scan_badge(client, badge):
    return client.post("/staff/identify", json={"badgeToken": decode_qr_data_uri(badge["imageUri"])})


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_badge_image_decodes_to_an_accepted_token(admin_client, device_client, staff, method):
    badge = admin_client.open(f"/admin/staff/{staff.id}/badge", method=method).json

    assert scan_badge(device_client, badge).json["staff"]["id"] == str(staff.id)


def test_regeneration_invalidates_the_old_badge(admin_client, device_client, staff):
    old_badge = admin_client.get(f"/admin/staff/{staff.id}/badge").json

    admin_client.post(f"/admin/staff/{staff.id}/badge")

    assert get_error(scan_badge(device_client, old_badge)) == (401, "badge_not_recognized")


def test_regeneration_closes_the_sessions_of_the_old_badge(admin_client, badge_client, staff):
    admin_client.post(f"/admin/staff/{staff.id}/badge")

    assert get_error(badge_client.get("/staff/clock")) == (401, "session_expired")


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_badge_of_another_location_is_not_found(admin_client, method):
    assert admin_client.open(f"/admin/staff/{StaffFactory().id}/badge", method=method).status_code == 404
