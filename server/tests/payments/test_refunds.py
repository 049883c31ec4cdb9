from uuid import uuid4

import pytest

from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.payments.support import enter_card, post_payment, post_refund, raise_timeout
from tests.support import count_rows, get_error, get_invalid_fields
from wagdesk.payments.gateway_access import UNKNOWN_REQUEST_TIMEOUT
from wagdesk.payments.models import Refund
from wagdesk.payments.tasks import reconcile_pending_refunds


@pytest.fixture
def payment_id(owner_client, order, saved_card):
    return post_payment(owner_client, order, saved_card).json["id"]


def get_refund_amounts(admin_client, payment_id):
    payment = admin_client.get(f"/admin/payments/{payment_id}").json
    return payment["refundedAmount"], payment["refundableAmount"]


def test_partial_refund_reaches_the_gateway(admin_client, payment_id, gateway):
    refund = post_refund(admin_client, payment_id, amount="20").json

    assert (refund["status"], gateway.list_refunded_amounts()) == ("succeeded", ["20.00"])
    assert get_refund_amounts(admin_client, payment_id) == ("20.00", "55.00")


def test_refund_without_an_amount_returns_the_rest(admin_client, payment_id):
    post_refund(admin_client, payment_id, amount="20.00")

    assert post_refund(admin_client, payment_id).json["amount"] == "55.00"


def test_owner_is_told_the_amount_but_not_the_reason(admin_client, payment_id, mailer):
    post_refund(admin_client, payment_id, amount="20.00", reason="Complained")

    assert "We've refunded $20.00." in mailer.messages[-1].body
    assert "Complained" not in mailer.messages[-1].body + mailer.messages[-1].html


def test_refunds_cannot_exceed_the_payment(admin_client, payment_id):
    post_refund(admin_client, payment_id, amount="20.00")

    assert get_error(post_refund(admin_client, payment_id, amount="55.01")) == (409, "refund_exceeds_payment")


def test_pending_refund_counts_against_the_payment(admin_client, payment_id, gateway):
    gateway.after_request = raise_timeout
    post_refund(admin_client, payment_id)

    assert get_error(post_refund(admin_client, payment_id)) == (409, "refund_exceeds_payment")


def test_job_completes_a_refund_whose_answer_was_lost(admin_client, payment_id, gateway):
    gateway.after_request = raise_timeout
    post_refund(admin_client, payment_id)

    reconcile_pending_refunds.delay()

    assert get_refund_amounts(admin_client, payment_id) == ("75.00", "0.00")


def test_job_releases_a_refund_that_never_reached_the_gateway(admin_client, payment_id, gateway, clock):
    gateway.before_request = raise_timeout
    post_refund(admin_client, payment_id)
    clock.shift(UNKNOWN_REQUEST_TIMEOUT)

    reconcile_pending_refunds.delay()

    assert get_refund_amounts(admin_client, payment_id) == ("0.00", "75.00")


def test_key_cannot_be_reused_for_another_amount(admin_client, payment_id):
    key = uuid4()
    post_refund(admin_client, payment_id, key, amount="20.00")

    assert get_error(post_refund(admin_client, payment_id, key, amount="5")) == (
        409,
        "idempotency_key_reused",
    )


def test_cash_is_refunded_without_a_gateway(owner_client, admin_client, order, cash, no_gateway):
    payment = post_payment(owner_client, order, cash).json

    assert post_refund(admin_client, payment["id"]).json["status"] == "succeeded"


def test_card_refund_is_refused_without_a_gateway(admin_client, payment_id, no_gateway):
    response = post_refund(admin_client, payment_id)

    assert (*get_error(response), count_rows(Refund)) == (409, "cards_unavailable", 0)


def test_failed_payment_cannot_be_refunded(owner_client, admin_client, order):
    payment = post_payment(owner_client, order, enter_card(owner_client, DECLINED_CARD_NUMBER)).json

    assert get_error(post_refund(admin_client, payment["id"])) == (409, "payment_not_succeeded")


@pytest.mark.parametrize("fields", [{"amount": "0.00"}, {"amount": "1.001"}, {"reason": " "}])
def test_invalid_refund_names_the_field(admin_client, payment_id, fields):
    assert get_invalid_fields(post_refund(admin_client, payment_id, **fields)) == set(fields)


def test_desk_staff_cannot_refund(desk_client, payment_id):
    assert get_error(post_refund(desk_client, payment_id)) == (403, "forbidden")
