"""A gateway that moves no money. It declines `DECLINED_CARD_NUMBER` and approves all other cards."""

import secrets
from collections.abc import Mapping
from uuid import UUID

from werkzeug.security import generate_password_hash

from dev.card_form import remove_separators, render_card_form, render_card_received, validate_card_form
from dev.database import get_database_url
from dev.gateway_store import GatewayStore
from wagdesk.owners.models import Owner
from wagdesk.payments.gateway import Card, CardPage, ChargeRequest, GatewayResult, RefundRequest
from wagdesk.payments.models import PaymentStatus, SavedCard
from wagdesk.payments.saved_cards import save_card

DECLINED_CARD_NUMBER = "4000000000000002"
BRANDS_BY_FIRST_DIGIT = {"2": "Mastercard", "3": "Amex", "4": "Visa", "5": "Mastercard", "6": "Discover"}


class FakePaymentGateway:
    """Keeps its state in the database at `database_url` (default: DATABASE_URL), connecting on first use."""

    def __init__(self, database_url: str | None = None) -> None:
        self.store = GatewayStore(database_url or get_database_url())

    def create_card_entry(self) -> str:
        return generate_ref("entry")

    def render_card_page(self, entry_ref: str, form: Mapping[str, str] | None) -> CardPage:
        if card := self.find_entered_card(entry_ref):
            return render_card_received(card)
        if form is None:
            return render_card_form(form={}, errors={})
        if errors := validate_card_form(form):
            return render_card_form(form, errors)
        return render_card_received(self.tokenize_card(form["card_number"], entry_ref=entry_ref))

    def find_entered_card(self, entry_ref: str) -> Card | None:
        query = "SELECT ref, brand, last_four FROM fake_gateway.cards WHERE entry_ref = %s"
        rows = self.store.run_query(query, entry_ref)
        return Card(*rows[0]) if rows else None

    def create_customer(self, owner_id: UUID) -> str:
        return f"customer_{owner_id.hex}"

    def list_cards(self, customer_ref: str) -> list[Card]:
        query = "SELECT ref, brand, last_four FROM fake_gateway.cards WHERE customer_ref = %s"
        return [Card(*row) for row in self.store.run_query(query, customer_ref)]

    def remove_card(self, customer_ref: str, card_ref: str) -> None:
        query = "DELETE FROM fake_gateway.cards WHERE customer_ref = %s AND ref = %s"
        self.store.run_query(query, customer_ref, card_ref)

    def create_charge(self, request: ChargeRequest) -> GatewayResult:
        with self.store.open_transaction() as connection:
            is_approved = connection.execute(
                """SELECT 1 FROM fake_gateway.cards
                WHERE ref = %s AND NOT is_declined AND (customer_ref IS NULL OR customer_ref = %s)""",
                [request.card_ref, request.customer_ref],
            ).fetchone()
            status = PaymentStatus.SUCCEEDED if is_approved else PaymentStatus.FAILED
            [row] = connection.execute(
                """INSERT INTO fake_gateway.charges (ref, idempotency_key, amount, currency, status)
                VALUES (%s, %s, %s, %s, %s)
                ON CONFLICT (idempotency_key) DO UPDATE SET status = charges.status RETURNING status, ref""",
                [
                    generate_ref("charge"),
                    request.idempotency_key,
                    request.amount,
                    request.currency,
                    status.value,
                ],
            )
            result = parse_result(*row)
            if request.save_card and result.status is PaymentStatus.SUCCEEDED:
                connection.execute(
                    "UPDATE fake_gateway.cards SET customer_ref = %s WHERE ref = %s",
                    [request.customer_ref, request.card_ref],
                )
            return result

    def find_charge(self, idempotency_key: UUID) -> GatewayResult | None:
        query = "SELECT status, ref FROM fake_gateway.charges WHERE idempotency_key = %s"
        rows = self.store.run_query(query, idempotency_key)
        return parse_result(*rows[0]) if rows else None

    def create_refund(self, request: RefundRequest) -> GatewayResult:
        with self.store.open_transaction() as connection:
            charge = connection.execute(
                "SELECT amount FROM fake_gateway.charges WHERE ref = %s AND status = 'succeeded' FOR UPDATE",
                [request.charge_ref],
            ).fetchone()
            [(refunded_amount,)] = connection.execute(
                """SELECT coalesce(sum(amount), 0) FROM fake_gateway.refunds
                WHERE charge_ref = %s AND status = 'succeeded'""",
                [request.charge_ref],
            )
            is_approved = charge is not None and refunded_amount + request.amount <= charge[0]
            status = PaymentStatus.SUCCEEDED if is_approved else PaymentStatus.FAILED
            [row] = connection.execute(
                """INSERT INTO fake_gateway.refunds (ref, idempotency_key, charge_ref, amount, status)
                VALUES (%s, %s, %s, %s, %s)
                ON CONFLICT (idempotency_key) DO UPDATE SET status = refunds.status RETURNING status, ref""",
                [
                    generate_ref("refund"),
                    request.idempotency_key,
                    request.charge_ref,
                    request.amount,
                    status.value,
                ],
            )
            return parse_result(*row)

    def find_refund(self, idempotency_key: UUID) -> GatewayResult | None:
        query = "SELECT status, ref FROM fake_gateway.refunds WHERE idempotency_key = %s"
        rows = self.store.run_query(query, idempotency_key)
        return parse_result(*rows[0]) if rows else None

    def save_owner_card(self, owner: Owner, card_number: str, pin: str) -> SavedCard:
        """Give `owner` a saved card without a payment, for demo data and tests. The caller commits."""
        owner.payment_customer_ref = self.create_customer(owner.id)
        card = self.tokenize_card(card_number, customer_ref=owner.payment_customer_ref)
        return save_card(owner, card, generate_password_hash(pin))

    def tokenize_card(
        self, card_number: str, entry_ref: str | None = None, customer_ref: str | None = None
    ) -> Card:
        """Store what later calls need to know about `card_number`, which is never the number itself."""
        digits = remove_separators(card_number)
        [row] = self.store.run_query(
            """INSERT INTO fake_gateway.cards (ref, entry_ref, customer_ref, brand, last_four, is_declined)
            VALUES (%s, %s, %s, %s, %s, %s)
            ON CONFLICT (entry_ref) DO UPDATE SET brand = cards.brand RETURNING ref, brand, last_four""",
            generate_ref("card"),
            entry_ref,
            customer_ref,
            BRANDS_BY_FIRST_DIGIT.get(digits[0], "Card"),
            digits[-4:],
            digits == DECLINED_CARD_NUMBER,
        )
        return Card(*row)


def generate_ref(prefix: str) -> str:
    return f"{prefix}_{secrets.token_hex(12)}"


def parse_result(status: str, ref: str) -> GatewayResult:
    return GatewayResult(PaymentStatus(status), ref)
