from decimal import Decimal

from integration_tests.api import PLAN_PRICE
from tests.support import wait_until


def list_receipts(stack, purchase):
    return [
        message
        for message in stack.smtp.messages
        if message["To"] == purchase.registration["email"] and "receipt" in message["Subject"]
    ]


def list_payment_statuses(stack, purchase):
    query = "SELECT status FROM payments WHERE owner_id = %s ORDER BY created_at"
    return [status for (status,) in stack.run_query(query, purchase.owner_id)]


def wait_until_mail_is_sent(stack):
    wait_until(lambda: not stack.run_query("SELECT 1 FROM outbox_messages WHERE sent_at IS NULL"), "all mail")


def assert_paid_once(stack, purchase):
    """Wait for the receipt, then check that money, membership and mail agree."""
    wait_until(lambda: list_receipts(stack, purchase), f"the receipt; the logs are in {stack.directory}")
    wait_until_mail_is_sent(stack)

    charges = stack.run_query("SELECT ref, amount FROM fake_gateway.charges WHERE status = 'succeeded'")
    payments = stack.run_query("SELECT provider_intent_id, amount FROM payments WHERE status = 'succeeded'")
    assert sorted(charges) == sorted(payments)
    assert {amount for _, amount in charges} == {Decimal(PLAN_PRICE)}
    assert list_payment_statuses(stack, purchase).count("succeeded") == 1
    assert len(purchase.client.get(f"/owners/{purchase.owner_id}/memberships")) == 1
    assert len(list_receipts(stack, purchase)) == 1


def assert_alert_is_published(salon, socket_events):
    """Raise and dismiss an alert until its event arrives: an instance subscribes to Redis asynchronously."""

    def has_received_alert():
        alert = salon.device_client.post("/alerts", topic="general")
        salon.admin_client.send_request("DELETE", f"/admin/alerts/{alert['id']}").raise_for_status()
        return {"topic": "alerts"} in socket_events

    wait_until(has_received_alert, "the alert's event")
