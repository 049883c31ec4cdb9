from datetime import date

import pytest

from tests.clients import create_owner_client
from tests.factories import LocationFactory, MembershipFactory, VisitFactory
from tests.support import get_error, get_invalid_fields, parse_local_time
from wagdesk.audit.operations import list_changes
from wagdesk.memberships.models import MembershipStatus
from wagdesk.memberships.tasks import expire_memberships

LOS_ANGELES = "America/Los_Angeles"


@pytest.fixture
def membership(pet):
    return MembershipFactory(pet=pet, ends_on=date(2027, 1, 31))


def cancel_membership(client, membership, reason="Moving away"):
    return client.post(f"/admin/memberships/{membership.id}/cancel", json={"reason": reason})


@pytest.mark.parametrize(
    ("clock_time", "day", "expected"), [("17:30", "2027-01-31", "active"), ("00:00", "2027-02-01", "expired")]
)
def test_listed_status_follows_the_local_date(clock, device, owner, membership, clock_time, day, expected):
    owner.location.timezone = LOS_ANGELES
    clock.move_to(parse_local_time(clock_time, day, LOS_ANGELES))

    [listed_membership] = create_owner_client(device, owner).get(f"/owners/{owner.id}/memberships").json

    assert listed_membership["status"] == expected


def test_job_expires_memberships_by_the_date_of_each_location(clock, database, membership):
    los_angeles_membership = MembershipFactory(
        pet__owner__location=LocationFactory(timezone=LOS_ANGELES), ends_on=membership.ends_on
    )
    clock.move_to(parse_local_time("00:00", "2027-02-01"))

    expire_memberships()

    assert membership.status is MembershipStatus.EXPIRED
    assert los_angeles_membership.status is MembershipStatus.ACTIVE


def test_job_leaves_a_cancelled_membership_cancelled(pet):
    membership = MembershipFactory(pet=pet, starts_on=date(2026, 1, 1), status=MembershipStatus.CANCELLED)

    expire_memberships()

    assert membership.status is MembershipStatus.CANCELLED


def test_cancellation_is_recorded_with_its_reason(admin_client, membership):
    assert cancel_membership(admin_client, membership).json["status"] == "cancelled"

    [change] = list_changes([membership.id])

    assert (change.actor_name, change.reason) == ("Manager", "Moving away")


def test_cancellation_needs_a_reason(admin_client, membership):
    assert get_invalid_fields(cancel_membership(admin_client, membership, reason=" ")) == {"reason"}


def test_second_cancellation_is_refused(admin_client, membership):
    cancel_membership(admin_client, membership)

    assert get_error(cancel_membership(admin_client, membership)) == (409, "membership_inactive")


def test_open_visit_keeps_its_coverage_after_a_cancellation(admin_client, owner_client, pet, membership):
    visit = VisitFactory(pet=pet, membership=membership)
    cancel_membership(admin_client, membership)

    assert owner_client.post(f"/visits/{visit.id}/checkout").json["status"] == "closed"


def test_desk_staff_cannot_cancel(desk_client, membership):
    assert cancel_membership(desk_client, membership).status_code == 403


def test_membership_of_another_location_is_not_found(admin_client):
    assert cancel_membership(admin_client, MembershipFactory()).status_code == 404
