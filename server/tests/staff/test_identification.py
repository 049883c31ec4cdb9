from contextlib import suppress

import pytest
from marshmallow import ValidationError

from tests.factories import DeviceFactory, StaffFactory
from wagdesk.core.errors import ApiError, LockedError, UnauthorizedError
from wagdesk.staff.identification import StaffCredentialSchema, identify_staff


def lock_pad(device):
    for _ in range(5):
        with suppress(ApiError):
            identify_staff(device, pin="0000")


def test_pin_identifies_its_holder(device, staff):
    assert identify_staff(device, pin="1234") == staff


def test_pin_of_another_location_is_not_recognized(device):
    StaffFactory(pin="4321")

    with pytest.raises(UnauthorizedError, match="invalid_credentials"):
        identify_staff(device, pin="4321")


def test_five_failures_lock_the_pad_for_two_minutes(device, staff, clock):
    lock_pad(device)

    clock.shift(119)
    with pytest.raises(LockedError):
        identify_staff(device, pin="1234")
    clock.shift(1)
    assert identify_staff(device, pin="1234") == staff


def test_lockout_applies_to_one_device(location, device, staff):
    lock_pad(device)

    assert identify_staff(DeviceFactory(location=location), pin="1234") == staff


def test_badge_works_while_the_pad_is_locked(device, staff):
    lock_pad(device)

    assert identify_staff(device, badge_token=staff.badge_token) == staff


@pytest.mark.parametrize("badge_token", ["a" * 32, "", "WIFI:S:salon;;", "nul\x00", "\ud800"], ids=ascii)
def test_unknown_badge_is_not_recognized(device, badge_token):
    with pytest.raises(UnauthorizedError, match="badge_not_recognized"):
        identify_staff(device, badge_token=badge_token)


def test_badge_of_inactive_staff_is_not_recognized(location, device):
    inactive_staff = StaffFactory(location=location, active=False)

    with pytest.raises(UnauthorizedError, match="badge_not_recognized"):
        identify_staff(device, badge_token=inactive_staff.badge_token)


def test_badge_of_another_location_is_not_recognized(device):
    with pytest.raises(UnauthorizedError, match="badge_not_recognized"):
        identify_staff(device, badge_token=StaffFactory().badge_token)


@pytest.mark.parametrize("body", [{}, {"pin": "1234", "badgeToken": "a" * 32}])
def test_exactly_one_credential_is_required(body):
    with pytest.raises(ValidationError, match="Enter a PIN or scan a badge"):
        StaffCredentialSchema().load(body)
