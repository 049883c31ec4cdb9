from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.demo_data import seed_demo_salon
from tests.clients import create_owner_client
from tests.factories import DeviceFactory
from tests.support import count_rows
from wagdesk.core.database import Base, db
from wagdesk.owners.models import Owner


def get_demo_owner():
    return db.session.scalars(select(Owner).where(Owner.first_name == "Sam")).one()


def list_eligible_appointments():
    owner = get_demo_owner()
    client = create_owner_client(DeviceFactory(location=owner.location), owner)
    options = client.get(f"/owners/{owner.id}/checkin-options").json
    return [option for option in options if option["kind"] == "appointment" and option["eligible"]]


@pytest.mark.parametrize("hour_offset", range(0, 24, 3))
def test_an_appointment_can_be_checked_in_at_any_hour(database, clock, hour_offset):
    clock.shift(timedelta(hours=hour_offset, minutes=50))

    seed_demo_salon()

    assert len(list_eligible_appointments()) == 1


def test_a_restart_days_later_has_an_appointment_again(database, clock):
    seed_demo_salon()
    clock.shift(timedelta(days=3, hours=13))

    seed_demo_salon()

    assert len(list_eligible_appointments()) == 1


def test_a_restart_adds_no_rows(database):
    seed_demo_salon()
    expected_counts = [count_rows(table) for table in Base.metadata.sorted_tables]

    seed_demo_salon()

    assert [count_rows(table) for table in Base.metadata.sorted_tables] == expected_counts


def test_a_restart_keeps_edits(database):
    seed_demo_salon()
    get_demo_owner().location.name = "Renamed"

    seed_demo_salon()

    assert get_demo_owner().location.name == "Renamed"
