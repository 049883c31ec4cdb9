"""Sending of outbox messages, with retries."""

import logging
from datetime import timedelta
from email.utils import formataddr
from uuid import UUID

from flask import current_app
from flask_mail import Message
from sqlalchemy import select, update

from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.core.qr_codes import render_qr_png
from wagdesk.core.transactions import commit_transaction
from wagdesk.notifications.mailer import get_mailer
from wagdesk.notifications.models import OutboxMessage

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=6)


def deliver_due_messages() -> None:
    while outbox_message := lock_next_due_message():
        message_id, message = outbox_message.id, build_message(outbox_message)
        # Committing the next attempt first keeps other workers off the message with no lock held during SMTP.
        outbox_message.attempt_count += 1
        retry_delay = min(RETRY_DELAY_STEP * outbox_message.attempt_count, MAX_RETRY_DELAY)
        outbox_message.next_attempt_at = get_now() + retry_delay
        commit_transaction()
        send_message(message_id, message)


def lock_next_due_message() -> OutboxMessage | None:
    return db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.sent_at.is_(None), OutboxMessage.next_attempt_at <= get_now())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def build_message(outbox_message: OutboxMessage) -> Message:
    message = Message(
        subject=outbox_message.subject,
        sender=formataddr((outbox_message.sender_name, current_app.config["MAIL_DEFAULT_SENDER"])),
        recipients=[outbox_message.recipient],
        body=outbox_message.text_body,
        html=outbox_message.html_body,
    )
    if outbox_message.qr_token:
        image = render_qr_png(outbox_message.qr_token)
        message.attach("pass.png", "image/png", image, "inline", headers={"Content-ID": "<qr-code>"})
    return message


def send_message(message_id: UUID, message: Message) -> None:
    try:
        get_mailer().send(message)
    except OSError as error:
        # The text of an SMTP error can contain the recipient's address, so only its type is logged.
        logger.warning("Delivery of outbox message %s failed: %s", message_id, type(error).__name__)
        return
    db.session.execute(update(OutboxMessage).where(OutboxMessage.id == message_id).values(sent_at=get_now()))
    commit_transaction()
