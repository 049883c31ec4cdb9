from datetime import date, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.payments.support import (
    CARD_PIN,
    ServerCrashError,
    build_plan_order,
    enter_card,
    post_payment,
    raise_server_crash,
    raise_timeout,
)
from tests.support import count_rows, get_error
from wagdesk.memberships.models import Membership
from wagdesk.payments.gateway_access import UNKNOWN_REQUEST_TIMEOUT
from wagdesk.payments.models import Payment, SavedCard
from wagdesk.payments.tasks import reconcile_pending_payments


def test_payment_is_committed_as_pending_before_the_charge(owner_client, order, saved_card, gateway):
    rows = []
    gateway.before_request = lambda: rows.extend(gateway.store.run_query("SELECT status FROM payments"))

    post_payment(owner_client, order, saved_card)

    assert rows == [("pending",)]


def test_no_transaction_is_open_during_the_charge(owner_client, order, saved_card, gateway):
    query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = %s"
    rows = []
    gateway.before_request = lambda: rows.extend(gateway.store.run_query(query, "idle in transaction"))

    post_payment(owner_client, order, saved_card)

    assert rows == [(0,)]


def test_retry_during_a_slow_charge_ends_in_one_charge(owner_client, order, saved_card, gateway, clock):
    key, retry_statuses = uuid4(), []

    def retry_after_app_timeout():
        clock.shift(timedelta(seconds=10))
        retry_statuses.append(post_payment(owner_client, order, saved_card, key).json["status"])
        clock.shift(timedelta(seconds=2))

    gateway.before_request = retry_after_app_timeout
    post_payment(owner_client, order, saved_card, key)
    retry_after_app_timeout()

    assert (retry_statuses, gateway.list_charged_amounts()) == (["pending", "succeeded"], ["75.00"])


def test_resend_finds_a_charge_whose_answer_was_lost(owner_client, visit, order, saved_card, gateway):
    key = uuid4()
    gateway.after_request = raise_timeout

    statuses = [post_payment(owner_client, order, saved_card, key).json["status"] for _ in range(2)]

    assert (statuses, visit.status) == (["pending", "succeeded"], "closed")


def test_pending_payment_blocks_another_attempt(owner_client, order, saved_card, cash, gateway):
    gateway.before_request = raise_timeout
    post_payment(owner_client, order, saved_card)

    assert get_error(post_payment(owner_client, order, cash)) == (409, "payment_in_progress")


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(UNKNOWN_REQUEST_TIMEOUT - timedelta(seconds=1), "pending"), (UNKNOWN_REQUEST_TIMEOUT, "failed")],
)
def test_unknown_charge_fails_only_after_the_timeout(
    owner_client, database, order, saved_card, gateway, clock, age, expected_status
):
    gateway.before_request = raise_timeout
    post_payment(owner_client, order, saved_card)
    clock.shift(age)

    reconcile_pending_payments.delay()

    assert database.scalar(select(Payment.status)) == expected_status


def test_membership_bought_during_a_payment_that_fails_covers_the_visit(
    owner_client, visit, order, plan, pet, saved_card, cash, gateway, clock
):
    plan.covered_service_ids = [visit.service_id]
    gateway.before_request = raise_timeout
    post_payment(owner_client, order, saved_card)
    post_payment(owner_client, build_plan_order(plan, pet), cash)
    clock.shift(UNKNOWN_REQUEST_TIMEOUT)

    reconcile_pending_payments.delay()

    assert owner_client.post("/payments/quote", json={"visitIds": [visit.id]}).json["total"] == "0.00"


def test_unreachable_gateway_never_fails_a_payment(owner_client, database, order, saved_card, gateway, clock):
    gateway.after_request = gateway.find_charge = raise_timeout
    post_payment(owner_client, order, saved_card)
    clock.shift(timedelta(days=1))

    reconcile_pending_payments.delay()

    assert database.scalar(select(Payment.status)) == "pending"


@pytest.fixture
def interrupted_purchase(owner_client, plan, pet, gateway):
    """The server died after the gateway had approved a purchase with a card to be saved."""
    gateway.after_request = raise_server_crash
    new_card = enter_card(owner_client, saveCard=True)
    with pytest.raises(ServerCrashError):
        post_payment(owner_client, build_plan_order(plan, pet), new_card, cardPin=CARD_PIN)


def test_reconciliation_creates_one_membership_and_one_receipt(mailer, interrupted_purchase):
    reconcile_pending_payments.delay()
    reconcile_pending_payments.delay()

    assert (count_rows(Membership), len(mailer.messages)) == (1, 1)


def test_reconciliation_saves_the_card(interrupted_purchase):
    reconcile_pending_payments.delay()

    assert count_rows(SavedCard) == 1


def test_reconciliation_delivers_the_period_that_was_bought(interrupted_purchase, database, plan, clock):
    plan.period_days, plan.archived = 7, True
    database.commit()
    clock.shift(timedelta(days=1))

    reconcile_pending_payments.delay()

    assert database.scalar(select(Membership.ends_on)) == date(2027, 2, 10)


def test_error_in_one_payment_does_not_stop_the_job(
    interrupted_purchase, owner_client, visit, order, saved_card, gateway, clock
):
    clock.shift(timedelta(seconds=1))
    gateway.after_request = raise_timeout
    later_payment_id = post_payment(owner_client, order, saved_card).json["id"]
    results = {later_payment_id: gateway.find_charge(later_payment_id)}
    gateway.find_charge = lambda key: results[str(key)]

    reconcile_pending_payments.delay()

    assert visit.status == "closed"
