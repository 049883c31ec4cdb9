from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagdesk.core.database import LocationRecord
from wagdesk.core.local_time import get_now


class OutboxMessage(LocationRecord):
    """A rendered mail, stored in the transaction of the change that it reports."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index("ix_outbox_messages_unsent", "next_attempt_at", postgresql_where=text("sent_at IS NULL")),
    )

    sender_name: Mapped[str]
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    qr_token: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    sent_at: Mapped[datetime | None]
