from collections import Counter
from datetime import date
from decimal import Decimal

import pytest

from tests.factories import MembershipFactory, MembershipPlanFactory, PetFactory
from tests.support import count_rows, get_error, get_invalid_fields, run_concurrently
from tests.visits.support import add_pending_payment
from wagdesk.memberships.models import Membership, MembershipStatus


@pytest.fixture
def plan(location):
    return MembershipPlanFactory(location=location, price=Decimal("0.00"))


@pytest.fixture
def buy_plan(owner_client):
    return lambda plan, *pets: owner_client.post(
        "/memberships", json={"planId": plan.id, "petIds": [pet.id for pet in pets]}
    )


def test_membership_ends_one_period_after_the_day_of_purchase(buy_plan, plan, pet):
    [membership] = buy_plan(plan, pet).json

    assert (
        membership.items() >= {"status": "active", "startsOn": "2027-01-11", "endsOn": "2027-02-10"}.items()
    )


def test_each_pet_gets_one_membership(buy_plan, plan, owner, pet):
    memberships = buy_plan(plan, pet, PetFactory(owner=owner, name="Miso"), pet).json

    assert [membership["pet"]["name"] for membership in memberships] == ["Biscuit", "Miso"]


def test_gate_blocks_the_purchase_until_a_future_date_is_entered(buy_plan, owner_client, plan, pet):
    plan.required_pet_fields = ["rabiesExpiry"]
    assert get_error(buy_plan(plan, pet)) == (409, "missing_details")

    owner_client.patch(f"/pets/{pet.id}", json={"rabiesExpiry": "2027-01-10"})
    assert get_error(buy_plan(plan, pet)) == (409, "missing_details")

    owner_client.patch(f"/pets/{pet.id}", json={"rabiesExpiry": "2028-01-10"})
    assert buy_plan(plan, pet).status_code == 201


def test_plan_with_a_price_requires_a_payment(buy_plan, plan, pet):
    plan.price = Decimal("0.01")

    assert get_error(buy_plan(plan, pet)) == (409, "payment_required")
    assert count_rows(Membership) == 0


def test_purchase_is_refused_whole_if_one_pet_has_the_plan(buy_plan, plan, owner, pet):
    MembershipFactory(pet=pet, plan=plan, ends_on=date(2027, 1, 11))

    assert get_error(buy_plan(plan, PetFactory(owner=owner), pet)) == (409, "membership_already_active")
    assert count_rows(Membership) == 1


def test_pet_can_hold_two_different_plans(buy_plan, plan, pet):
    MembershipFactory(pet=pet)

    assert buy_plan(plan, pet).status_code == 201


def test_ended_plan_can_be_bought_again_before_the_expiry_job_runs(buy_plan, plan, pet):
    ended_membership = MembershipFactory(pet=pet, plan=plan, starts_on=date(2026, 12, 11))

    assert buy_plan(plan, pet).status_code == 201
    assert ended_membership.status is MembershipStatus.EXPIRED


def test_purchase_is_refused_while_a_payment_for_the_plan_is_pending(buy_plan, plan, pet):
    add_pending_payment(pet, plan=plan)

    assert get_error(buy_plan(plan, pet)) == (409, "payment_in_progress")


def test_purchase_needs_a_pet(buy_plan, plan):
    assert get_invalid_fields(buy_plan(plan)) == {"petIds"}


def test_pet_of_another_owner_is_not_found(buy_plan, plan, location, pet):
    assert buy_plan(plan, pet, PetFactory(owner__location=location)).status_code == 404


def test_archived_pet_is_not_found(buy_plan, plan, owner):
    assert buy_plan(plan, PetFactory(owner=owner, archived=True)).status_code == 404


def test_archived_plan_is_not_found(buy_plan, plan, pet):
    plan.archived = True

    assert buy_plan(plan, pet).status_code == 404


def test_plan_of_another_location_is_not_found(buy_plan, pet):
    assert buy_plan(MembershipPlanFactory(price=0), pet).status_code == 404


def test_simultaneous_purchases_store_one_membership_per_pet(owner_client, plan, owner):
    pet_ids = [pet.id for pet in PetFactory.create_batch(2, owner=owner)]
    bodies = [{"planId": plan.id, "petIds": pet_ids}, {"planId": plan.id, "petIds": pet_ids[::-1]}]

    responses = run_concurrently(lambda index: owner_client.post("/memberships", json=bodies[index % 2]))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert count_rows(Membership) == 2


def test_options_say_which_pets_can_get_the_plan(owner_client, plan, owner, pet):
    plan.required_pet_fields = ["fixed"]
    MembershipFactory(pet=PetFactory(owner=owner, name="Miso", fixed=False), plan=plan)

    options = owner_client.get(f"/owners/{owner.id}/plans/{plan.id}/purchase-options").json

    assert [(option["eligible"], option["validThrough"], option["missingFields"]) for option in options] == [
        (True, None, ["fixed"]),
        (False, "2027-02-10", []),
    ]
