"""Cards that an owner keeps at the gateway, each behind its own PIN."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash

from wagdesk.auth import lockouts
from wagdesk.core.database import db
from wagdesk.core.records import get_record
from wagdesk.core.transactions import commit_transaction
from wagdesk.owners.models import Owner
from wagdesk.payments.gateway import Card
from wagdesk.payments.gateway_access import call_gateway, get_gateway, has_gateway
from wagdesk.payments.models import SavedCard


def list_saved_cards(owner: Owner) -> list[SavedCard]:
    """Return the owner's cards that the gateway still holds, newest first."""
    if not has_gateway() or owner.payment_customer_ref is None:
        return []
    card_refs = [card.ref for card in call_gateway(get_gateway().list_cards, owner.payment_customer_ref)]
    query = select(SavedCard).where(
        SavedCard.owner_id == owner.id, SavedCard.provider_card_ref.in_(card_refs)
    )
    return list(db.session.scalars(query.order_by(SavedCard.created_at.desc())))


def get_saved_card(owner: Owner, card_id: UUID) -> SavedCard:
    return get_record(SavedCard, owner.location_id, card_id, SavedCard.owner_id == owner.id)


def unlock_saved_card(owner: Owner, card_id: UUID, pin: str) -> Card:
    """Return the card if `pin` is its PIN. A wrong `pin` commits the transaction to count the failure."""
    card = get_saved_card(owner, card_id)
    lockouts.verify_attempt(lockouts.CARD_PIN, card.id, lambda: check_password_hash(card.pin_hash, pin))
    return Card(card.provider_card_ref, card.brand, card.last_four)


def ensure_customer(owner: Owner) -> None:
    """Register `owner` at the gateway before their first card is saved."""
    if owner.payment_customer_ref is None:
        owner.payment_customer_ref = call_gateway(get_gateway().create_customer, owner.id)
        commit_transaction()


def save_card(owner: Owner, card: Card, pin_hash: str) -> SavedCard:
    """Store the PIN of `card`. A gateway may give a card entered again its old `ref`; the new PIN wins."""
    statement = (
        insert(SavedCard)
        .values(
            location_id=owner.location_id,
            owner_id=owner.id,
            provider_card_ref=card.ref,
            brand=card.brand,
            last_four=card.last_four,
            pin_hash=pin_hash,
        )
        .on_conflict_do_update(index_elements=["owner_id", "provider_card_ref"], set_={"pin_hash": pin_hash})
    )
    return db.session.scalars(statement.returning(SavedCard)).one()


def remove_saved_card(owner: Owner, card_id: UUID) -> None:
    card = get_saved_card(owner, card_id)
    if owner.payment_customer_ref is not None:
        call_gateway(get_gateway().remove_card, owner.payment_customer_ref, card.provider_card_ref)
    db.session.execute(delete(SavedCard).where(SavedCard.id == card_id))
