from datetime import timedelta

import pytest

from tests.clients import create_client
from tests.factories import ADMIN_PASSWORD, AdministratorFactory
from tests.support import get_error


@pytest.fixture
def log_in(anonymous_client):
    AdministratorFactory(email="manager@example.com")

    def send_credentials(email="manager@example.com", password=ADMIN_PASSWORD):
        return anonymous_client.post("/auth/login", json={"email": email, "password": password})

    return send_credentials


def test_setup_token_lists_locations(log_in, location):
    client = create_client(log_in().json["token"])

    assert [item["name"] for item in client.get("/locations").json] == [location.name]


def test_sign_in_ignores_email_case(log_in):
    assert log_in(email="Manager@Example.com").status_code == 200


def test_wrong_password_is_refused(log_in):
    assert get_error(log_in(password="wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(log_in):
    assert log_in(email="nobody@example.com").json == log_in(password="wrong").json


def test_five_wrong_passwords_lock_sign_in(log_in):
    for _ in range(5):
        log_in(password="wrong")

    assert get_error(log_in()) == (429, "locked")


def test_setup_token_expires(setup_client, clock):
    clock.shift(timedelta(hours=2))

    assert get_error(setup_client.get("/locations")) == (401, "setup_unauthorized")


def test_device_token_is_bound_to_its_location(setup_client, location):
    binding = setup_client.post("/devices", json={"locationId": location.id, "name": "Front door"}).json

    assert create_client(binding["token"]).get("/location").json["id"] == str(location.id)


def test_device_token_does_not_expire(device_client, clock):
    clock.shift(timedelta(days=1000))

    assert device_client.get("/location").status_code == 200


def test_revoked_device_is_refused(device, device_client):
    device.revoked_at = device.created_at

    assert get_error(device_client.get("/location")) == (401, "device_unauthorized")
