from datetime import timedelta

from tests.clients import create_client, create_staff_client
from tests.factories import ADMIN_PIN, DeviceFactory, StaffFactory
from tests.support import get_error, parse_local_time
from wagdesk.auth.tokens import create_device_token

SESSION_EXPIRED = (401, "session_expired")


def extend_session(client):
    return client.post("/auth/session/extend")


def test_unused_session_expires(owner_client, clock):
    clock.shift(timedelta(minutes=17))

    assert get_error(extend_session(owner_client)) == SESSION_EXPIRED


def test_session_in_use_does_not_expire(owner_client, owner, clock):
    for _ in range(6):
        clock.shift(timedelta(minutes=10))
        response = owner_client.get(f"/owners/{owner.id}/pets")

    assert response.status_code == 200


def test_closed_session_is_refused(owner_client):
    owner_client.delete("/auth/session")

    assert get_error(extend_session(owner_client)) == SESSION_EXPIRED


def test_session_is_refused_on_another_device(device_client, location):
    session_token = device_client.post("/admin/unlock", json={"pin": ADMIN_PIN}).json["sessionToken"]
    other_client = create_client(create_device_token(DeviceFactory(location=location)), session_token)

    assert get_error(extend_session(other_client)) == SESSION_EXPIRED


def test_deactivation_ends_a_staff_session(device, location):
    staff = StaffFactory(location=location)
    client = create_staff_client(device, staff)
    staff.active = False

    assert get_error(extend_session(client)) == SESSION_EXPIRED


def test_unused_desk_session_lasts_through_the_day(desk_client, clock):
    clock.move_to(parse_local_time("23:59"))

    assert extend_session(desk_client).status_code == 204


def test_unused_desk_session_ends_at_local_midnight(desk_client, clock):
    clock.move_to(parse_local_time("00:00", "2027-01-12"))

    assert get_error(extend_session(desk_client)) == SESSION_EXPIRED


def test_polling_does_not_extend_a_desk_session_past_midnight(desk_client, clock):
    clock.move_to(parse_local_time("23:59"))
    desk_client.get("/admin/dashboard")
    clock.shift(timedelta(minutes=1))

    assert desk_client.get("/admin/dashboard").status_code == 401


def test_write_extends_a_desk_session_past_midnight(desk_client, owner, clock):
    clock.move_to(parse_local_time("23:59"))
    desk_client.patch(f"/admin/owners/{owner.id}", json={"firstName": "Samantha"})
    clock.shift(timedelta(minutes=1))

    assert desk_client.get("/admin/dashboard").status_code == 200


def test_five_wrong_admin_pins_lock_the_device(device_client):
    for _ in range(5):
        device_client.post("/admin/unlock", json={"pin": "0000"})

    assert get_error(device_client.post("/admin/unlock", json={"pin": ADMIN_PIN})) == (429, "locked")
