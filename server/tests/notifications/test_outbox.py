from datetime import timedelta
from email import message_from_bytes, policy

import pytest

from tests.support import build_registration, count_rows, get_invalid_fields
from wagdesk.core.transactions import commit_transaction, rollback_transaction
from wagdesk.notifications.models import OutboxMessage
from wagdesk.notifications.operations import queue_mail
from wagdesk.notifications.tasks import clean_up_outbox, deliver_outbox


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


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(29, 1), (30, 0)])
def test_mail_is_deleted_after_30_days(queue_welcome_mail, clock, age_days, expected_row_count):
    queue_welcome_mail()
    commit_transaction()
    clock.shift(timedelta(days=age_days))

    clean_up_outbox.delay()

    assert count_rows(OutboxMessage) == expected_row_count


def test_address_that_needs_smtputf8_is_refused(device_client):
    response = device_client.post("/owners", json={**build_registration(), "email": "zoë@example.com"})

    assert get_invalid_fields(response) == {"email"}
