import pytest

from tests.factories import OwnerFactory
from tests.support import get_error, get_invalid_fields, run_concurrently

REGISTRATION = {
    "firstName": "Sam",
    "lastName": "Keller",
    "phone": "(201) 555-0123",
    "email": "Sam@Example.com",
    "emergencyContact": "Jo, 201-555-0188",
    "waiverAccepted": True,
}


@pytest.fixture
def register_owner(device_client):
    return lambda **changes: device_client.post("/owners", json=REGISTRATION | changes)


def test_registered_owner_is_found_by_phone(register_owner, device_client):
    owner_id = register_owner().json["owner"]["id"]

    matches = device_client.get("/owners", query_string={"phone": "+12015550123"}).json

    assert matches == [{"id": owner_id, "maskedName": "Sa*** K."}]


def test_registered_email_is_found_in_another_case(register_owner, device_client):
    register_owner()

    assert len(device_client.get("/owners?email=sam@example.com").json) == 1


def test_duplicate_phone_is_refused(register_owner):
    register_owner()

    response = register_owner(phone="+1 201 555 0123", email="other@example.com")

    assert get_error(response) == (409, "duplicate_phone")


def test_duplicate_email_in_another_case_is_refused(register_owner):
    register_owner()

    assert get_error(register_owner(phone="2015550199", email="sam@example.com")) == (409, "duplicate_email")


def test_repeated_registration_reports_the_phone(register_owner):
    register_owner()

    assert get_error(register_owner()) == (409, "duplicate_phone")


def test_phone_of_another_location_can_register(register_owner):
    OwnerFactory(phone="+12015550123")

    assert register_owner().status_code == 201


def test_simultaneous_registrations_of_one_phone_store_one_owner(register_owner):
    responses = run_concurrently(lambda index: register_owner(email=f"sam{index}@example.com"))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19


@pytest.mark.parametrize(
    ("first_name", "last_name", "expected"), [("Zoë", "O'Sullivan", "Zo*** O."), ("明", "李", "明*** 李.")]
)
def test_any_script_registers_and_masks(register_owner, first_name, last_name, expected):
    assert register_owner(firstName=first_name, lastName=last_name).json["owner"]["maskedName"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", "  "),
        ("firstName", "a" * 61),
        ("lastName", "Kel\x00ler"),
        ("lastName", "\ud800"),
        ("phone", "555-0123"),
        ("email", "sam@"),
        ("emergencyContact", None),
        ("waiverAccepted", False),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(register_owner, field, value):
    assert get_invalid_fields(register_owner(**{field: value})) == {field}


def test_registration_sends_a_welcome_mail(register_owner, mailer):
    register_owner()

    [message] = mailer.messages
    assert (message.recipients, message.subject) == (["sam@example.com"], "Welcome to Maple Street Grooming")


def test_welcome_mail_escapes_markup_in_a_name(register_owner, mailer):
    register_owner(firstName="<b>Sam</b>")

    assert "&lt;b&gt;Sam&lt;/b&gt;" in mailer.messages[0].html
