"""Sending of outbox messages, with retries."""

import logging
from datetime import timedelta
from email.headerregistry import Address
from smtplib import SMTPServerDisconnected

from flask import current_app
from flask_mail import Message
from sqlalchemy import delete, select, update

from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.core.logs import describe_exception
from wagdesk.core.qr_codes import render_qr_png
from wagdesk.core.transactions import commit_transaction
from wagdesk.notifications.mailer import get_mailer
from wagdesk.notifications.models import OutboxMessage

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=6)
RETENTION_PERIOD = timedelta(days=30)


def deliver_due_messages() -> None:
    while outbox_message := lock_next_due_message():
        claim_message(outbox_message)
        try:
            get_mailer().send(build_message(outbox_message))
        except Exception as error:
            logger.warning("Delivery of mail %s failed: %s", outbox_message.id, describe_exception(error))
            # With an unresponsive server, each further message would occupy the worker for a full timeout.
            if isinstance(error, TimeoutError | SMTPServerDisconnected):
                return
        else:
            mark_message_sent(outbox_message)


def lock_next_due_message() -> OutboxMessage | None:
    return db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.sent_at.is_(None), OutboxMessage.next_attempt_at <= get_now())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def claim_message(outbox_message: OutboxMessage) -> None:
    """Commit the next attempt, which keeps other workers off the message with no lock held during SMTP."""
    outbox_message.attempt_count += 1
    retry_delay = min(RETRY_DELAY_STEP * outbox_message.attempt_count, MAX_RETRY_DELAY)
    outbox_message.next_attempt_at = get_now() + retry_delay
    db.session.flush()
    # A detached record keeps its values after the commit, so reading them opens no new transaction.
    db.session.expunge(outbox_message)
    commit_transaction()


def build_message(outbox_message: OutboxMessage) -> Message:
    message = Message(
        subject=outbox_message.subject,
        # `Address` quotes the name and leaves its encoding to Flask-Mail.
        sender=str(Address(outbox_message.sender_name, addr_spec=current_app.config["MAIL_DEFAULT_SENDER"])),
        recipients=[outbox_message.recipient],
        body=outbox_message.text_body,
        html=outbox_message.html_body,
    )
    if outbox_message.qr_token:
        image = render_qr_png(outbox_message.qr_token)
        message.attach("pass.png", "image/png", image, "inline", headers={"Content-ID": "<qr-code>"})
    return message


def mark_message_sent(outbox_message: OutboxMessage) -> None:
    db.session.execute(update(OutboxMessage).filter_by(id=outbox_message.id).values(sent_at=get_now()))
    commit_transaction()


def delete_expired_messages() -> None:
    """Delete the messages older than `RETENTION_PERIOD`, which also ends the retries of an unsent one."""
    statement = delete(OutboxMessage).where(OutboxMessage.created_at <= get_now() - RETENTION_PERIOD)
    for message in db.session.execute(statement.returning(OutboxMessage.id, OutboxMessage.sent_at)):
        if message.sent_at is None:
            logger.error("Mail %s was not delivered within %d days", message.id, RETENTION_PERIOD.days)
