from datetime import UTC, date, datetime

import pytest

from tests.support import get_invalid_fields
from wagdesk.locations.models import Location

LOCATION = {
    "name": "Paws",
    "timezone": "Europe/London",
    "currency": "GBP",
    "country": "GB",
    "adminPin": "1357",
}


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_new_location_opens_daily_from_eight_to_six(setup_client):
    opening_hours = setup_client.post("/locations", json=LOCATION).json["openingHours"]

    assert opening_hours == [
        {"weekday": day, "openTime": "08:00", "closeTime": "18:00"} for day in range(1, 8)
    ]


@pytest.mark.parametrize(("country", "expected_unit"), [("US", "lb"), ("GB", "kg")])
def test_weight_unit_follows_the_country(setup_client, country, expected_unit):
    response = setup_client.post("/locations", json=LOCATION | {"country": country})

    assert response.json["weightUnit"] == expected_unit


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Olympus"), ("currency", "XYZ"), ("country", "ZZ"), ("adminPin", "12"), ("name", " ")],
)
def test_invalid_location_field_is_named(setup_client, field, value):
    assert get_invalid_fields(setup_client.post("/locations", json=LOCATION | {field: value})) == {field}


def test_opening_interval_follows_the_wall_clock_on_a_clock_change():
    opening_hours = [{"weekday": 7, "open_time": "09:00", "close_time": "24:00"}]
    location = Location(timezone="America/New_York", opening_hours=opening_hours)

    assert location.get_opening_interval(date(2027, 3, 14)) == (
        datetime(2027, 3, 14, 13, tzinfo=UTC),
        datetime(2027, 3, 15, 4, tzinfo=UTC),
    )
