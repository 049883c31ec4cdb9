from decimal import Decimal

import pytest
from hypothesis import given, strategies
from sqlalchemy import func, select

from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.factories import AppointmentAddOnFactory
from tests.payments.support import build_visit_order, enter_card, post_payment, post_refund
from tests.support import get_invalid_fields
from wagdesk.payments.models import TipShare
from wagdesk.payments.tips import split_evenly
from wagdesk.staff.models import Staff


def post_quote(client, visit, **fields):
    return client.post("/payments/quote", json={"visitIds": [visit.id], **fields})


def sum_tips_by_name(database):
    query = select(Staff.name, func.sum(TipShare.amount)).join(TipShare.staff).group_by(Staff.name)
    return {name: str(amount) for name, amount in database.execute(query)}


@pytest.fixture
def tipped_payment(owner_client, visit, saved_card):
    AppointmentAddOnFactory(appointment=visit.appointment, staff__name="Luis Ortega")
    return post_payment(owner_client, build_visit_order(visit, total="90.00"), saved_card, tip="10.01").json


@given(strategies.decimals(0, 10_000, places=2), strategies.integers(1, 12))
def test_shares_add_up_and_differ_by_at_most_one_cent(amount, share_count):
    shares = split_evenly(amount, share_count, "USD")

    assert sum(shares) == amount
    assert max(shares) - min(shares) <= Decimal("0.01")


def test_yen_shares_have_no_decimals():
    assert [str(share) for share in split_evenly(Decimal(1000), 3, "JPY")] == ["334", "333", "333"]


def test_quote_suggests_tips_on_the_subtotal(owner_client, location, visit):
    location.tax_rate = Decimal(8)

    assert post_quote(owner_client, visit).json["tipOptions"] == [
        {"percent": 15, "tip": "11.25", "totalWithTip": "92.25"},
        {"percent": 20, "tip": "15.00", "totalWithTip": "96.00"},
    ]


def test_quote_names_each_recipient_once(owner_client, visit, groomer):
    AppointmentAddOnFactory(appointment=visit.appointment, staff=groomer)

    assert post_quote(owner_client, visit).json["tipRecipientNames"] == ["Dana"]


def test_quote_adds_a_custom_tip(owner_client, visit):
    quote = post_quote(owner_client, visit, tip="7.5").json

    assert (quote["total"], quote["tip"], quote["totalWithTip"]) == ("75.00", "7.50", "82.50")


def test_quote_offers_no_cards_without_a_gateway(owner_client, visit, no_gateway):
    assert post_quote(owner_client, visit).json["cardsOffered"] is False


def test_membership_quote_offers_no_tip(owner_client, plan, pet):
    quote = owner_client.post("/payments/quote", json={"planId": plan.id, "petIds": [pet.id]}).json

    assert (quote["total"], quote["tipsOffered"], quote["tipOptions"]) == ("249.00", False, [])


def test_unstaffed_visit_offers_no_tip(owner_client, visit):
    visit.appointment.staff = None

    assert post_quote(owner_client, visit).json["tipsOffered"] is False


def test_tip_is_refused_where_tips_are_disabled(owner_client, location, order, cash):
    location.tips_enabled = False

    assert get_invalid_fields(post_payment(owner_client, order, cash, tip="5.00")) == {"tip"}


def test_tip_below_the_smallest_unit_is_refused(owner_client, order, cash):
    assert get_invalid_fields(post_payment(owner_client, order, cash, tip="5.005")) == {"tip"}


def test_tip_is_charged_with_the_total(tipped_payment, gateway):
    assert [tipped_payment["amount"]] == gateway.list_charged_amounts() == ["100.01"]


def test_tip_is_split_between_service_and_add_on_staff(tipped_payment, database):
    assert sum_tips_by_name(database) == {"Dana Reyes": "5.01", "Luis Ortega": "5.00"}


def test_declined_payment_records_no_tip(owner_client, database, order):
    payment = post_payment(owner_client, order, enter_card(owner_client, DECLINED_CARD_NUMBER), tip="5").json

    assert (payment["status"], sum_tips_by_name(database)) == ("failed", {})


@pytest.mark.parametrize(
    ("amount", "expected_tips"),
    [("90.00", {"5.01", "5.00"}), ("94.01", {"3.00"}), ("100.01", {"0.00"})],
)
def test_refund_reaches_the_tip_last(tipped_payment, admin_client, database, amount, expected_tips):
    post_refund(admin_client, tipped_payment["id"], amount=amount)

    assert set(sum_tips_by_name(database).values()) == expected_tips
