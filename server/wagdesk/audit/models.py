from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wagdesk.core.database import LocationRecord


class AuditEntry(LocationRecord):
    """A change that a staff member or the manager made to the record `record_id`."""

    __tablename__ = "audit_entries"

    record_id: Mapped[UUID] = mapped_column(index=True)
    actor_name: Mapped[str]
    actor_staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    summary: Mapped[str]
    reason: Mapped[str | None]
