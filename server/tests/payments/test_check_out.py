from decimal import Decimal
from uuid import uuid4

import pytest

from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.factories import AppointmentAddOnFactory, MembershipVisitFactory, PetFactory, VisitFactory
from tests.payments.support import STAFF_PIN, build_visit_order, enter_card, post_payment
from tests.support import count_rows, get_error, get_invalid_fields
from wagdesk.payments.models import Payment


def test_payment_closes_the_visit_and_checks_the_appointment_out(owner_client, visit, order, saved_card):
    payment = post_payment(owner_client, order, saved_card).json

    assert (payment["status"], payment["amount"], payment["lastFour"]) == ("succeeded", "75.00", "4242")
    assert (visit.status, visit.appointment.status) == ("closed", "checked_out")


def test_one_charge_settles_a_household(owner_client, owner, visit, saved_card, gateway):
    covered_visit = MembershipVisitFactory(pet=PetFactory(owner=owner, name="Miso"))

    post_payment(owner_client, build_visit_order(visit, covered_visit), saved_card)

    assert gateway.list_charged_amounts() == ["75.00"]
    assert (visit.status, covered_visit.status) == ("closed", "closed")


def test_declined_card_leaves_the_visit_open(owner_client, visit, order, mailer):
    response = post_payment(owner_client, order, enter_card(owner_client, DECLINED_CARD_NUMBER))

    assert (response.status_code, response.json["status"]) == (201, "failed")
    assert response.json["failureMessage"] == "That card was declined."
    assert (visit.status, mailer.messages) == ("open", [])


def test_saved_card_after_a_decline_is_charged_once(owner_client, visit, order, saved_card, gateway):
    post_payment(owner_client, order, enter_card(owner_client, DECLINED_CARD_NUMBER))

    post_payment(owner_client, order, saved_card)

    assert (gateway.list_charged_amounts(), visit.status) == (["75.00"], "closed")


@pytest.mark.parametrize(
    ("currency", "price", "tax_rate", "total", "formatted_total"),
    [("USD", "19.99", 0, "19.99", "$19.99"), ("JPY", "5005", 8, "5405", "¥5,405")],
)
def test_total_is_the_same_everywhere(
    owner_client,
    database,
    visit,
    saved_card,
    gateway,
    mailer,
    currency,
    price,
    tax_rate,
    total,
    formatted_total,
):
    location = visit.owner.location
    location.currency, location.tax_rate, visit.service_price = currency, tax_rate, Decimal(price)

    quote = owner_client.post("/payments/quote", json={"visitIds": [visit.id]}).json
    payment = post_payment(owner_client, build_visit_order(visit, total=total), saved_card).json

    assert quote["total"] == payment["amount"] == str(database.get(Payment, payment["id"]).amount) == total
    assert gateway.list_charged_amounts() == [total]
    assert f"Total paid: {formatted_total}\n" in mailer.messages[0].body
    assert f">{formatted_total}<" in mailer.messages[0].html


def test_changed_total_is_refused_with_the_new_total(owner_client, visit, order, saved_card):
    AppointmentAddOnFactory(appointment=visit.appointment)

    response = post_payment(owner_client, order, saved_card)

    assert (*get_error(response), response.json["details"]["total"]) == (409, "total_changed", "90.00")
    assert count_rows(Payment) == 0


def test_zero_total_takes_no_payment(owner_client, pet, cash):
    order = build_visit_order(MembershipVisitFactory(pet=pet), total="0.00")

    assert get_error(post_payment(owner_client, order, cash)) == (409, "nothing_due")


def test_paid_visit_cannot_be_paid_again(owner_client, order, cash):
    post_payment(owner_client, order, cash)

    assert get_error(post_payment(owner_client, order, cash)) == (409, "visit_closed")


@pytest.mark.parametrize("card_number", ["4242424242424242", DECLINED_CARD_NUMBER])
def test_resend_replays_the_result(owner_client, order, card_number):
    new_card, key = enter_card(owner_client, card_number), uuid4()

    first_response = post_payment(owner_client, order, new_card, key)

    assert post_payment(owner_client, order, new_card, key).json == first_response.json
    assert count_rows(Payment) == 1


def test_key_cannot_be_reused_for_another_visit(owner_client, pet, order, cash):
    key = uuid4()
    post_payment(owner_client, order, cash, key)

    response = post_payment(owner_client, build_visit_order(VisitFactory(pet=pet)), cash, key)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_another_owners_visit_is_not_found(owner_client, location, cash):
    order = build_visit_order(VisitFactory(pet__owner__location=location))

    assert get_error(post_payment(owner_client, order, cash)) == (404, "not_found")


@pytest.mark.parametrize("method", ["cash", "terminal"])
def test_visit_is_paid_at_the_desk_without_a_gateway(owner_client, visit, order, no_gateway, method):
    payment = post_payment(owner_client, order, {"manualPayment": {"method": method, "pin": STAFF_PIN}}).json

    assert (payment["status"], payment["method"], visit.status) == ("succeeded", method, "closed")


def test_desk_payment_needs_a_known_staff_pin(owner_client, visit, order):
    response = post_payment(owner_client, order, {"manualPayment": {"method": "cash", "pin": "0000"}})

    assert (*get_error(response), visit.status) == (401, "invalid_credentials", "open")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({}, "savedCardId"),
        ({"savedCardId": uuid4()}, "cardPin"),
        ({"newCard": {"cardEntryId": uuid4(), "saveCard": True}}, "cardPin"),
        ({"newCard": {"cardEntryId": uuid4()}, "savedCardId": uuid4(), "cardPin": "1234"}, "savedCardId"),
        ({"newCard": {"cardEntryId": uuid4()}, "tip": "-1"}, "tip"),
        ({"newCard": {"cardEntryId": uuid4()}, "planId": uuid4(), "petIds": [uuid4()]}, "visitIds"),
        ({"manualPayment": {"method": "card", "pin": STAFF_PIN}}, "manualPayment.method"),
    ],
)
def test_invalid_request_names_the_field(owner_client, order, fields, expected_field):
    assert get_invalid_fields(post_payment(owner_client, order, fields)) == {expected_field}
