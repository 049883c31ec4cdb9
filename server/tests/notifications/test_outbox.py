from datetime import timedelta
from email import message_from_bytes, policy

import pytest

from wagdesk.core.transactions import commit_transaction, rollback_transaction
from wagdesk.notifications.operations import queue_mail
from wagdesk.notifications.tasks import deliver_outbox


@pytest.fixture
def queue_welcome_mail(location, owner):
    return lambda: queue_mail(location, owner, "Welcome", "welcome")


def test_rolled_back_mail_is_not_sent(queue_welcome_mail, mailer):
    queue_welcome_mail()
    rollback_transaction()

    deliver_outbox.delay()

    assert mailer.messages == []


def test_sent_mail_is_not_sent_again(queue_welcome_mail, mailer, clock):
    queue_welcome_mail()
    commit_transaction()
    clock.shift(timedelta(days=1))

    deliver_outbox.delay()

    assert len(mailer.messages) == 1


def test_mail_is_retried_after_an_smtp_failure(queue_welcome_mail, mailer, clock):
    mailer.error = ConnectionRefusedError()
    queue_welcome_mail()
    commit_transaction()
    mailer.error = None
    clock.shift(timedelta(minutes=2))

    deliver_outbox.delay()

    assert len(mailer.messages) == 1


def test_owner_without_an_email_gets_no_mail(queue_welcome_mail, owner, mailer):
    owner.email = None

    queue_welcome_mail()
    commit_transaction()

    assert mailer.messages == []


def test_location_name_stays_text_in_the_from_header(queue_welcome_mail, location, mailer):
    location.name = 'Zoë\'s "Paws", <Claws>'
    queue_welcome_mail()
    commit_transaction()

    [sender] = message_from_bytes(mailer.messages[0].as_bytes(), policy=policy.default)["From"].addresses

    assert sender.display_name == location.name
