"""Entry of a new card on the gateway's page. Only its reference, brand and last 4 digits come back."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from flask import url_for
from sqlalchemy import delete, select

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record, insert_record, lock_record
from wagdesk.core.views import RecordView
from wagdesk.owners.models import Owner
from wagdesk.payments.gateway import Card, CardPage
from wagdesk.payments.gateway_access import call_gateway, get_gateway
from wagdesk.payments.models import CardEntry

CARD_ENTRY_LIFETIME = timedelta(minutes=15)
EXPIRED_ENTRY_RETENTION = timedelta(days=1)


class CardEntryStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    EXPIRED = "expired"


@dataclass(frozen=True)
class CardEntryView(RecordView[CardEntry]):
    card: Card | None

    @property
    def url(self) -> str:
        return url_for("cards.get_card_page", page_token=self.record.page_token, _external=True)

    @property
    def status(self) -> CardEntryStatus:
        if self.record.expires_at <= get_now():
            return CardEntryStatus.EXPIRED
        return CardEntryStatus.COMPLETED if self.card else CardEntryStatus.PENDING


def create_card_entry(owner: Owner) -> CardEntryView:
    entry_ref = call_gateway(get_gateway().create_card_entry)
    card_entry = CardEntry(
        location_id=owner.location_id,
        owner_id=owner.id,
        provider_entry_ref=entry_ref,
        expires_at=get_now() + CARD_ENTRY_LIFETIME,
    )
    return CardEntryView(insert_record(card_entry), card=None)


def get_card_entry(owner: Owner, card_entry_id: UUID) -> CardEntryView:
    card_entry = get_record(CardEntry, owner.location_id, card_entry_id, CardEntry.owner_id == owner.id)
    card = call_gateway(get_gateway().find_entered_card, card_entry.provider_entry_ref)
    return CardEntryView(card_entry, card)


def render_card_page(page_token: UUID, form: Mapping[str, str] | None) -> CardPage | None:
    """Return the gateway's page, or None if `page_token` is unknown or has expired."""
    entry_ref = db.session.scalar(
        select(CardEntry.provider_entry_ref).where(
            CardEntry.page_token == page_token, CardEntry.expires_at > get_now()
        )
    )
    return call_gateway(get_gateway().render_card_page, entry_ref, form) if entry_ref else None


def consume_card_entry(card_entry: CardEntry) -> None:
    """Expire `card_entry`, so that a card typed once is charged at most once."""
    lock_record(card_entry)
    if card_entry.expires_at <= get_now():
        raise ConflictError("card_entry_expired", "Please enter your card again.")
    card_entry.expires_at = get_now()


def delete_expired_card_entries() -> None:
    db.session.execute(delete(CardEntry).where(CardEntry.expires_at <= get_now() - EXPIRED_ENTRY_RETENTION))
