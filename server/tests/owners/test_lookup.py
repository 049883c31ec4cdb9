from datetime import timedelta

import pytest

from tests.factories import OwnerFactory
from tests.support import get_error, get_invalid_fields, run_concurrently


@pytest.fixture
def verify_owner(device_client, owner):
    url = f"/owners/{owner.id}/verify"
    return lambda last_four: device_client.post(url, json={"lastFour": last_four})


@pytest.mark.parametrize("phone", ["(201) 555-0123", "201.555.0123", "+1 201 555 0123", "12015550123"])
def test_phone_is_found_in_any_notation(device_client, owner, phone):
    matches = device_client.get("/owners", query_string={"phone": phone}).json

    assert [match["id"] for match in matches] == [str(owner.id)]


def test_owner_of_another_location_is_not_found(device_client):
    OwnerFactory(phone="+12015550123")

    assert device_client.get("/owners?phone=2015550123").json == []


@pytest.mark.parametrize("query", ["", "phone=201555", "phone="])
def test_lookup_needs_a_complete_contact(device_client, owner, query):
    assert get_invalid_fields(device_client.get(f"/owners?{query}")) == {"phone"}


def test_verified_owner_has_masked_contacts(verify_owner):
    profile = verify_owner("0123").json["owner"]

    assert (profile["maskedPhone"], profile["maskedEmail"]) == ("***23", "s***@example.com")


def test_wrong_last_four_reports_the_attempts_left(verify_owner):
    assert verify_owner("9999").json == {
        "code": "invalid_credentials",
        "message": "That didn't match. 2 tries left.",
        "details": {"attemptsLeft": 2},
    }


def test_three_failures_lock_the_owner_for_five_minutes(verify_owner, clock):
    for _ in range(3):
        verify_owner("9999")
    clock.shift(timedelta(minutes=4, seconds=59))

    response = verify_owner("0123")

    assert get_error(response) == (429, "locked")
    assert response.json["details"] == {"retryAfterSec": 1}


def test_lockout_ends_after_five_minutes(verify_owner, clock):
    for _ in range(3):
        verify_owner("9999")
    clock.shift(timedelta(minutes=5))

    assert verify_owner("0123").status_code == 200


def test_success_resets_the_failure_count(verify_owner):
    for last_four in ["9999", "9999", "0123"]:
        verify_owner(last_four)

    assert verify_owner("9999").json["details"] == {"attemptsLeft": 2}


def test_simultaneous_wrong_attempts_are_all_counted(verify_owner):
    responses = run_concurrently(lambda index: verify_owner(str(9000 + index)))

    assert sorted(response.status_code for response in responses) == [401] * 2 + [429] * 18
