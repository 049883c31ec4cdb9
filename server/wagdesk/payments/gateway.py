"""The interface to a card payment provider. `tests/payments/gateway_contract.py` tests an implementation."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from wagdesk.payments.models import PaymentStatus

# Every gateway method must return or raise within this time, its own retries included.
GATEWAY_TIMEOUT = timedelta(seconds=30)


class GatewayError(Exception):
    """The provider did not answer, so the outcome of the call is unknown. A decline is no error."""


@dataclass(frozen=True)
class Card:
    ref: str
    brand: str
    last_four: str


@dataclass(frozen=True)
class CardPage:
    html: str
    has_errors: bool = False


@dataclass(frozen=True)
class ChargeRequest:
    """`amount` is in major units. With `save_card`, success saves `card_ref` under `customer_ref`."""

    idempotency_key: UUID
    amount: Decimal
    currency: str
    card_ref: str
    customer_ref: str | None = None
    save_card: bool = False


@dataclass(frozen=True)
class RefundRequest:
    idempotency_key: UUID
    amount: Decimal
    currency: str
    charge_ref: str


@dataclass(frozen=True)
class GatewayResult:
    """The state of a charge or refund. `ref` is the provider's id, or None if it has no record of it."""

    status: PaymentStatus
    ref: str | None


class PaymentGateway(Protocol):
    """One instance serves all threads. Each method raises `GatewayError` if the provider does not answer."""

    def create_card_entry(self) -> str:
        """Start the entry of one card and return its `entry_ref`."""

    def render_card_page(self, entry_ref: str, form: Mapping[str, str] | None) -> CardPage:
        """Return the page that takes the card. `form` is what the page posted to its own URL, if anything."""

    def find_entered_card(self, entry_ref: str) -> Card | None:
        """Return the card once its page has been completed."""

    def create_customer(self, owner_id: UUID) -> str:
        """Return the `customer_ref` that holds an owner's cards; the same one for a repeated `owner_id`."""

    def list_cards(self, customer_ref: str) -> list[Card]: ...

    def remove_card(self, customer_ref: str, card_ref: str) -> None:
        """Remove a saved card. Removing one that is already gone is no error."""

    def create_charge(self, request: ChargeRequest) -> GatewayResult:
        """Charge a card. A repeated `idempotency_key` returns the first result and charges nothing."""

    def find_charge(self, idempotency_key: UUID) -> GatewayResult | None: ...

    def create_refund(self, request: RefundRequest) -> GatewayResult:
        """Refund all or part of a charge. A repeated `idempotency_key` returns the first result."""

    def find_refund(self, idempotency_key: UUID) -> GatewayResult | None: ...
