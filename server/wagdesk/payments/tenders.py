"""Authorization of the means of payment: a saved card, a new card, or money taken at the desk."""

from dataclasses import dataclass
from uuid import UUID

from werkzeug.security import generate_password_hash

from wagdesk.auth.models import Device
from wagdesk.core.errors import ConflictError
from wagdesk.owners.models import Owner
from wagdesk.payments.card_entries import get_card_entry
from wagdesk.payments.gateway import Card
from wagdesk.payments.gateway_access import GatewayUnavailableError, has_gateway
from wagdesk.payments.models import CardEntry, PaymentMethod
from wagdesk.payments.saved_cards import ensure_customer, unlock_saved_card
from wagdesk.staff.identification import identify_staff
from wagdesk.staff.models import Staff


@dataclass(frozen=True)
class SavedCardChoice:
    card_id: UUID
    pin: str


@dataclass(frozen=True)
class NewCardChoice:
    """With `new_pin`, the card is saved behind that PIN once it has been charged."""

    card_entry_id: UUID
    new_pin: str | None


@dataclass(frozen=True)
class ManualChoice:
    """Confirmed by the staff member who holds `pin` or `badge_token`."""

    method: PaymentMethod
    pin: str | None
    badge_token: str | None


TenderChoice = SavedCardChoice | NewCardChoice | ManualChoice


@dataclass(frozen=True)
class Tender:
    method: PaymentMethod
    card: Card | None = None
    card_entry: CardEntry | None = None
    new_card_pin_hash: str | None = None
    confirmed_by: Staff | None = None


def authorize_tender(device: Device, owner: Owner, choice: TenderChoice) -> Tender:
    """Check the PIN, badge or card entry of `choice`. It can commit: call this before any write."""
    if isinstance(choice, ManualChoice):
        staff = identify_staff(device, pin=choice.pin, badge_token=choice.badge_token)
        return Tender(choice.method, confirmed_by=staff)
    if not has_gateway():
        raise GatewayUnavailableError
    if isinstance(choice, SavedCardChoice):
        return Tender(PaymentMethod.CARD, unlock_saved_card(owner, choice.card_id, choice.pin))
    return authorize_new_card(owner, choice)


def authorize_new_card(owner: Owner, choice: NewCardChoice) -> Tender:
    card_entry = get_card_entry(owner, choice.card_entry_id)
    if card_entry.card is None:
        raise ConflictError("card_entry_incomplete", "Please enter your card details first.")
    pin_hash = None
    if choice.new_pin is not None:
        pin_hash = generate_password_hash(choice.new_pin)
        ensure_customer(owner)
    return Tender(PaymentMethod.CARD, card_entry.card, card_entry.record, pin_hash)
