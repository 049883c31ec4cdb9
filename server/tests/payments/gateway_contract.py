"""What Wagdesk relies on in a `PaymentGateway`. Subclass `PaymentGatewayContract` as `Test<Provider>`."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import pytest

from wagdesk.payments.gateway import ChargeRequest, RefundRequest
from wagdesk.payments.models import PaymentStatus


def build_charge(card, **options):
    return ChargeRequest(uuid4(), Decimal("19.99"), "USD", card.ref, **options)


def build_refund(charge, amount):
    return RefundRequest(uuid4(), Decimal(amount), "USD", charge.ref)


class PaymentGatewayContract:
    """A subclass provides a `gateway` fixture, and overrides what differs in its provider's sandbox."""

    approved_card_number = "4242424242424242"
    declined_card_number = "4000000000000002"

    def complete_card_page(self, gateway, entry_ref, card_number):
        gateway.render_card_page(entry_ref, {"card_number": card_number, "expiry": "12/39", "cvc": "123"})

    def enter_card(self, gateway, card_number):
        entry_ref = gateway.create_card_entry()
        self.complete_card_page(gateway, entry_ref, card_number)
        return gateway.find_entered_card(entry_ref)

    @pytest.fixture
    def card(self, gateway):
        return self.enter_card(gateway, self.approved_card_number)

    @pytest.fixture
    def declined_card(self, gateway):
        return self.enter_card(gateway, self.declined_card_number)

    @pytest.fixture
    def customer_ref(self, gateway):
        return gateway.create_customer(uuid4())

    @pytest.fixture
    def charge(self, gateway, card, customer_ref):
        """A succeeded charge of 19.99 that saved `card`."""
        return gateway.create_charge(build_charge(card, customer_ref=customer_ref, save_card=True))

    def test_opening_the_card_page_enters_no_card(self, gateway):
        entry_ref = gateway.create_card_entry()

        assert "<html" in gateway.render_card_page(entry_ref, None).html
        assert gateway.find_entered_card(entry_ref) is None

    def test_entered_card_exposes_only_its_last_four_digits(self, card):
        assert card.last_four == self.approved_card_number[-4:]
        assert self.approved_card_number not in repr(card)

    def test_owner_keeps_one_customer_ref(self, gateway):
        owner_id = uuid4()

        assert gateway.create_customer(owner_id) == gateway.create_customer(owner_id)

    def test_approved_charge_succeeds_with_a_ref(self, charge):
        assert charge.status is PaymentStatus.SUCCEEDED
        assert charge.ref

    def test_decline_is_a_failed_result_with_a_ref(self, gateway, declined_card):
        result = gateway.create_charge(build_charge(declined_card))

        assert result.status is PaymentStatus.FAILED
        assert result.ref

    def test_simultaneous_charges_with_one_key_are_one_charge(self, gateway, card):
        with ThreadPoolExecutor() as executor:
            results = set(executor.map(gateway.create_charge, [build_charge(card)] * 4))

        assert len(results) == 1

    @pytest.mark.parametrize("card_fixture", ["card", "declined_card"])
    def test_charge_is_found_by_its_key(self, gateway, request, card_fixture):
        charge_request = build_charge(request.getfixturevalue(card_fixture))

        result = gateway.create_charge(charge_request)

        assert gateway.find_charge(charge_request.idempotency_key) == result

    def test_unknown_key_finds_nothing(self, gateway):
        assert gateway.find_charge(uuid4()) is None
        assert gateway.find_refund(uuid4()) is None

    def test_card_is_saved_on_request(self, gateway, charge, card, customer_ref):
        assert gateway.list_cards(customer_ref) == [card]

    def test_card_is_not_saved_by_default(self, gateway, card, customer_ref):
        gateway.create_charge(build_charge(card, customer_ref=customer_ref))

        assert gateway.list_cards(customer_ref) == []

    def test_declined_card_is_not_saved(self, gateway, declined_card, customer_ref):
        gateway.create_charge(build_charge(declined_card, customer_ref=customer_ref, save_card=True))

        assert gateway.list_cards(customer_ref) == []

    def test_saved_card_can_be_charged_again(self, gateway, charge, card, customer_ref):
        result = gateway.create_charge(build_charge(card, customer_ref=customer_ref))

        assert result.status is PaymentStatus.SUCCEEDED
        assert result.ref != charge.ref

    def test_card_removal_is_idempotent(self, gateway, charge, card, customer_ref):
        gateway.remove_card(customer_ref, card.ref)
        gateway.remove_card(customer_ref, card.ref)

        assert gateway.list_cards(customer_ref) == []

    def test_refund_is_found_by_its_key(self, gateway, charge):
        refund_request = build_refund(charge, "5.00")

        result = gateway.create_refund(refund_request)

        assert result.status is PaymentStatus.SUCCEEDED
        assert gateway.find_refund(refund_request.idempotency_key) == result

    def test_repeated_refund_returns_the_first_result(self, gateway, charge):
        refund_request = build_refund(charge, "19.99")

        assert gateway.create_refund(refund_request) == gateway.create_refund(refund_request)

    def test_refunds_cannot_exceed_the_charge(self, gateway, charge):
        gateway.create_refund(build_refund(charge, "10.00"))

        assert gateway.create_refund(build_refund(charge, "10.00")).status is PaymentStatus.FAILED

    def test_currency_without_decimals_is_charged(self, gateway, card):
        charge_request = replace(build_charge(card), amount=Decimal(5405), currency="JPY")

        assert gateway.create_charge(charge_request).status is PaymentStatus.SUCCEEDED
