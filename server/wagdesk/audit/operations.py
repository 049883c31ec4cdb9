from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from wagdesk.audit.models import AuditEntry
from wagdesk.core.database import LocationRecord, db

MAX_LISTED_ENTRIES = 50


@dataclass(frozen=True)
class Actor:
    """Who makes a change. `staff_id` is None for the holder of the admin PIN."""

    name: str
    staff_id: UUID | None = None


MANAGER = Actor("Manager")


def record_change(actor: Actor, record: LocationRecord, summary: str, reason: str | None = None) -> None:
    """Add `summary`, worded for staff, to the history of `record`."""
    db.session.add(
        AuditEntry(
            location_id=record.location_id,
            record_id=record.id,
            actor_name=actor.name,
            actor_staff_id=actor.staff_id,
            summary=summary,
            reason=reason,
        )
    )


def list_changes(record_ids: Collection[UUID]) -> list[AuditEntry]:
    """Return the latest changes to the records, newest first."""
    query = select(AuditEntry).where(AuditEntry.record_id.in_(record_ids))
    return list(db.session.scalars(query.order_by(AuditEntry.created_at.desc()).limit(MAX_LISTED_ENTRIES)))
