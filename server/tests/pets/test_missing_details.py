from datetime import date

from wagdesk.pets.missing_details import get_missing_fields
from wagdesk.pets.models import Pet

TODAY = date(2027, 1, 11)


def test_only_required_fields_are_reported():
    assert get_missing_fields(Pet(), ["weightKg"], TODAY) == ["weightKg"]


def test_false_counts_as_filled():
    assert get_missing_fields(Pet(fixed=False), ["fixed"], TODAY) == []


def test_vaccine_expiring_today_counts_as_filled():
    assert get_missing_fields(Pet(rabies_expiry=TODAY), ["rabiesExpiry"], TODAY) == []


def test_vaccine_expired_yesterday_counts_as_missing():
    pet = Pet(vaccine_expiry=date(2027, 1, 10))

    assert get_missing_fields(pet, ["vaccineExpiry"], TODAY) == ["vaccineExpiry"]
