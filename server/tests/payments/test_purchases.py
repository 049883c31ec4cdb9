from datetime import date, timedelta

from sqlalchemy import select

from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.clients import create_owner_client
from tests.factories import PetFactory
from tests.payments.support import build_plan_order, enter_card, post_payment
from tests.support import count_rows, get_error
from tests.visits.support import send_during_transaction
from wagdesk.locations.settings import update_settings
from wagdesk.memberships.models import Membership


def test_purchase_activates_the_membership(owner_client, database, plan, pet):
    payment = post_payment(owner_client, build_plan_order(plan, pet), enter_card(owner_client)).json

    membership = database.scalars(select(Membership)).one()
    assert (payment["status"], payment["purpose"]) == ("succeeded", "membership")
    assert (membership.status, membership.ends_on) == ("active", date(2027, 2, 10))


def test_one_charge_buys_the_plan_for_each_pet(owner_client, owner, plan, pet, saved_card, gateway):
    order = build_plan_order(plan, pet, PetFactory(owner=owner), total="498.00")

    post_payment(owner_client, order, saved_card)

    assert (gateway.list_charged_amounts(), count_rows(Membership)) == (["498.00"], 2)


def test_declined_purchase_leaves_no_membership(owner_client, plan, pet):
    declined_card = enter_card(owner_client, DECLINED_CARD_NUMBER)

    payment = post_payment(owner_client, build_plan_order(plan, pet), declined_card).json

    assert (payment["status"], count_rows(Membership)) == ("failed", 0)


def test_missing_details_are_refused_before_the_charge(owner_client, plan, pet, saved_card, gateway):
    plan.required_pet_fields = ["rabiesExpiry"]

    response = post_payment(owner_client, build_plan_order(plan, pet), saved_card)

    assert (response.json["code"], gateway.list_charged_amounts()) == ("missing_details", [])


def test_active_plan_cannot_be_bought_again(owner_client, plan, pet, cash):
    post_payment(owner_client, build_plan_order(plan, pet), cash)

    response = post_payment(owner_client, build_plan_order(plan, pet), cash)

    assert get_error(response) == (409, "membership_already_active")


def test_ended_plan_can_be_bought_again(owner_client, device, owner, plan, pet, cash, clock):
    post_payment(owner_client, build_plan_order(plan, pet), cash)
    clock.shift(timedelta(days=31))

    response = post_payment(create_owner_client(device, owner), build_plan_order(plan, pet), cash)

    assert (response.json["status"], count_rows(Membership)) == ("succeeded", 2)


def test_membership_is_paid_at_the_desk_without_a_gateway(owner_client, plan, pet, cash, no_gateway):
    payment = post_payment(owner_client, build_plan_order(plan, pet), cash).json

    assert (payment["status"], count_rows(Membership)) == ("succeeded", 1)


def test_purchase_during_a_currency_change_is_paid_in_the_new_currency(
    owner_client, location, plan, pet, cash
):
    order = build_plan_order(plan, pet)
    update_settings(location, {"currency": "EUR"})

    response = send_during_transaction(lambda: post_payment(owner_client, order, cash))

    assert response.json["currency"] == "EUR"
