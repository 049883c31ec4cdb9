from decimal import Decimal
from email import message_from_bytes, policy

import pytest
from markupsafe import escape

from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.payments.support import enter_card, post_payment
from tests.support import count_rows, get_error
from wagdesk.notifications.models import OutboxMessage


@pytest.mark.parametrize("full_name", ["Zoë O'Sullivan", "明 李", "<b>Sam</b> &Co"])
def test_owner_name_reaches_the_receipt_intact(owner_client, owner, order, cash, mailer, full_name):
    owner.first_name, owner.last_name = full_name.split()

    post_payment(owner_client, order, cash)

    [message] = mailer.messages
    receipt = message_from_bytes(message.as_bytes(), policy=policy.default)
    assert full_name in receipt.get_body("plain").get_content()
    assert escape(full_name) in receipt.get_body("html").get_content()


def test_receipt_itemizes_the_payment(owner_client, location, order, saved_card, mailer):
    location.tax_rate = Decimal(8)

    post_payment(owner_client, order, saved_card, expectedTotal="81.00", tip="15.00")

    assert (
        "Jan 11, 2027 at 10:00 AM\n\nFull groom (Biscuit): $75.00\n\n"
        "Subtotal: $75.00\nTax: $6.00\nTip: $15.00\nTotal paid: $96.00\nPaid by: Visa •••• 4242\n"
    ) in mailer.messages[0].body


def test_later_edits_change_no_receipt(owner_client, admin_client, location, visit, order, cash, mailer):
    payment = post_payment(owner_client, order, cash).json
    visit.appointment.service.price, visit.pet.name, location.tax_rate = Decimal(99), "Rex", Decimal(20)

    admin_client.post(f"/admin/payments/{payment['id']}/receipt")

    original, resent = mailer.messages
    assert (resent.body, resent.html) == (original.body, original.html)


def test_smtp_failure_fails_no_payment(owner_client, order, saved_card, mailer):
    mailer.error = ConnectionRefusedError()

    payment = post_payment(owner_client, order, saved_card).json

    assert (payment["status"], count_rows(OutboxMessage, OutboxMessage.sent_at.is_(None))) == ("succeeded", 1)


def test_resend_needs_an_email_address(owner_client, admin_client, owner, order, cash):
    owner.email = None
    payment = post_payment(owner_client, order, cash).json

    assert get_error(admin_client.post(f"/admin/payments/{payment['id']}/receipt")) == (409, "email_missing")


def test_failed_payment_has_no_receipt_to_resend(owner_client, admin_client, order):
    payment = post_payment(owner_client, order, enter_card(owner_client, DECLINED_CARD_NUMBER)).json

    response = admin_client.post(f"/admin/payments/{payment['id']}/receipt")

    assert get_error(response) == (409, "payment_not_succeeded")
