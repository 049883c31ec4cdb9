"""Request builders and a controllable gateway for the payment tests."""

from uuid import uuid4

from dev.payment_gateway import FakePaymentGateway
from wagdesk.payments.gateway import GatewayError

CARD_NUMBER = "4242 4242 4242 4242"
CARD_PIN = "1357"
STAFF_PIN = "8642"


class ServerCrashError(Exception):
    """Ends a request with nothing more committed, as the death of the process would."""


class HookedGateway(FakePaymentGateway):
    """Calls `before_request` and `after_request` around each charge and refund."""

    def __init__(self, database_url):
        super().__init__(database_url)
        self.reset_hooks()

    def reset_hooks(self):
        self.before_request = self.after_request = lambda: None

    def create_charge(self, request):
        return self.call_with_hooks(super().create_charge, request)

    def create_refund(self, request):
        return self.call_with_hooks(super().create_refund, request)

    def call_with_hooks(self, method, request):
        self.before_request()
        result = method(request)
        self.after_request()
        return result

    def list_charged_amounts(self):
        query = "SELECT amount::text FROM fake_gateway.charges WHERE status = 'succeeded'"
        return [amount for (amount,) in self.store.run_query(query)]

    def list_refunded_amounts(self):
        query = "SELECT amount::text FROM fake_gateway.refunds WHERE status = 'succeeded'"
        return [amount for (amount,) in self.store.run_query(query)]


def raise_timeout(*args):
    raise GatewayError


def raise_server_crash():
    raise ServerCrashError


def build_card_form(card_number=CARD_NUMBER, **overrides):
    return {"card_number": card_number, "expiry": "12/39", "cvc": "123", **overrides}


def enter_card(client, card_number=CARD_NUMBER, **options):
    """Complete a card page and return the `newCard` part of a payment request."""
    card_entry = client.post("/payments/card-entries").json
    client.post(card_entry["url"], data=build_card_form(card_number))
    return {"newCard": {"cardEntryId": card_entry["id"], **options}}


def build_visit_order(*visits, total="75.00"):
    return {"visitIds": [visit.id for visit in visits], "expectedTotal": total}


def build_plan_order(plan, *pets, total="249.00"):
    return {"planId": plan.id, "petIds": [pet.id for pet in pets], "expectedTotal": total}


def post_payment(client, order, tender, key=None, **fields):
    return client.post("/payments", json={**order, **tender, "idempotencyKey": key or uuid4(), **fields})


def post_refund(client, payment_id, key=None, **fields):
    body = {"idempotencyKey": key or uuid4(), "reason": "Uneven cut", **fields}
    return client.post(f"/admin/payments/{payment_id}/refunds", json=body)
