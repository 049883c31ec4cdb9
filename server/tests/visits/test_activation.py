from datetime import date
from decimal import Decimal

import pytest

from tests.factories import MembershipFactory, MembershipPlanFactory, VisitFactory
from tests.support import parse_local_time
from tests.visits.support import add_pending_payment
from wagdesk.visits.purchases import activate_memberships
from wagdesk.visits.quotes import quote_visits


@pytest.fixture
def visit(pet):
    return VisitFactory(pet=pet)


@pytest.fixture
def plan(location, visit):
    return MembershipPlanFactory(location=location, covered_service_ids=[visit.service_id])


@pytest.fixture
def activate_plan(location, plan, pet):
    return lambda: activate_memberships(location, plan, [pet], date(2027, 1, 11), period_days=10)[0]


def test_membership_runs_for_the_period_that_was_paid(activate_plan):
    assert activate_plan().ends_on == date(2027, 1, 21)


def test_valid_membership_is_extended_so_that_paid_days_are_not_lost(activate_plan, plan, pet):
    membership = MembershipFactory(pet=pet, plan=plan, ends_on=date(2027, 1, 15))

    assert activate_plan() is membership
    assert membership.ends_on == date(2027, 1, 25)


def test_pet_archived_during_the_payment_is_restored(activate_plan, pet):
    pet.archived = True

    assert activate_plan().pet.archived is False


def test_open_visit_of_the_same_day_becomes_covered(activate_plan, location, visit):
    activate_plan()

    assert quote_visits(location, [visit]).total == 0


def test_visit_checked_in_the_day_before_is_not_covered(activate_plan, visit):
    visit.checked_in_at = parse_local_time("23:59", "2027-01-10")

    activate_plan()

    assert visit.membership is None


def test_visit_for_another_service_is_not_covered(activate_plan, pet):
    other_visit = VisitFactory(pet=pet)

    activate_plan()

    assert other_visit.membership is None


def test_visit_that_a_payment_has_claimed_is_not_covered(activate_plan, pet, visit):
    add_pending_payment(pet, visit=visit)

    activate_plan()

    assert visit.membership is None


@pytest.mark.parametrize(("adjusted_price", "expected_total"), [("60.00", "0.00"), ("90.00", "15.00")])
def test_only_a_surcharge_remains_due_on_an_adjusted_visit(
    activate_plan, location, visit, adjusted_price, expected_total
):
    visit.adjusted_price = Decimal(adjusted_price)

    activate_plan()

    assert str(quote_visits(location, [visit]).total) == expected_total
