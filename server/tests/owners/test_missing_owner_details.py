import pytest

from tests.factories import OwnerFactory
from tests.support import get_error, get_invalid_fields, run_concurrently

DETAILS = {"email": "sam@example.com", "emergencyContact": "Jo, 201-555-0188", "waiverAccepted": True}


@pytest.fixture
def owner(location):
    return OwnerFactory(
        location=location, phone="+12015550123", email=None, emergency_contact=None, waiver_accepted_at=None
    )


@pytest.fixture
def supply_details(owner_client, owner):
    url = f"/owners/{owner.id}/missing-details"
    return lambda **details: owner_client.post(url, json=details)


def test_profile_lists_the_missing_details(device_client, owner):
    profile = device_client.post(f"/owners/{owner.id}/verify", json={"lastFour": "0123"}).json["owner"]

    assert profile["missingFields"] == ["email", "emergencyContact", "waiverAccepted"]


def test_supplied_details_are_no_longer_missing(supply_details):
    assert supply_details(**DETAILS).json["missingFields"] == []


def test_resent_request_succeeds(supply_details):
    supply_details(**DETAILS)

    assert supply_details(**DETAILS).status_code == 200


def test_first_email_address_gets_one_welcome_mail(supply_details, mailer):
    supply_details(**DETAILS)
    supply_details(**DETAILS)

    assert [message.recipients for message in mailer.messages] == [["sam@example.com"]]


@pytest.mark.parametrize("changes", [{"email": "other@example.com"}, {"emergencyContact": "Someone else"}])
def test_existing_contact_cannot_be_changed(supply_details, owner, changes):
    supply_details(**DETAILS)

    assert get_error(supply_details(**changes)) == (409, "contact_already_set")
    assert (owner.email, owner.emergency_contact) == (DETAILS["email"], DETAILS["emergencyContact"])


def test_only_one_of_simultaneous_emails_is_saved(supply_details):
    responses = run_concurrently(lambda index: supply_details(email=f"sam{index}@example.com"), 5)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 4


def test_email_of_another_owner_is_refused(supply_details, location):
    OwnerFactory(location=location, email=DETAILS["email"])

    assert get_error(supply_details(**DETAILS)) == (409, "duplicate_email")


def test_declined_waiver_is_refused(supply_details):
    assert get_invalid_fields(supply_details(waiverAccepted=False)) == {"waiverAccepted"}
