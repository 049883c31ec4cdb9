from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import requests

from integration_tests.assertions import assert_alert_is_published, assert_paid_once, list_payment_statuses
from integration_tests.gateway import AFTER_CHARGE, BEFORE_CHARGE
from integration_tests.service import kill_processes
from tests.imports.support import build_owner_csv
from tests.support import wait_until
from wagdesk.core.jobs import BROKER_TIMEOUT_SEC
from wagdesk.payments.gateway_access import UNKNOWN_REQUEST_TIMEOUT


def interrupt_payment(stack, purchase, stage, service):
    """Stop `service` while the charge is paused at `stage`. Return the charge and the response's future."""
    with ThreadPoolExecutor() as executor, stack.gateway.pause_charges(stage):
        response_future = executor.submit(purchase.send_payment)
        charge_request = stack.gateway.wait_for_paused_request(stage)
        service.stop()
    return charge_request, response_future


def kill_server_during_payment(stack, purchase, stage):
    """Send SIGKILL to the first instance at `stage`, start it again and return its charge request."""
    charge_request, response_future = interrupt_payment(stack, purchase, stage, stack.servers[0])
    assert isinstance(response_future.exception(), requests.ConnectionError)
    stack.servers[0].start()
    return charge_request


@contextmanager
def block_import(stack, salon):
    """Start an import of three owners, and keep its task waiting for a lock until the block ends."""
    files = {"file": ("customers.csv", build_owner_csv(3))}
    import_id = salon.admin_client.fetch_json("POST", "/admin/imports", files=files)["id"]
    blocked_query = "SELECT 1 FROM pg_locks WHERE relation = 'pets'::regclass AND NOT granted"
    with psycopg.connect(stack.database_url) as connection:
        connection.execute("LOCK TABLE pets IN SHARE MODE")
        salon.admin_client.post(f"/admin/imports/{import_id}/confirm")
        wait_until(lambda: stack.run_query(blocked_query), "the import to insert its pets")
        yield


def test_server_killed_before_the_charge_allows_a_new_attempt(stack, purchase):
    kill_server_during_payment(stack, purchase, BEFORE_CHARGE)
    stack.run_query("UPDATE payments SET created_at = created_at - %s", UNKNOWN_REQUEST_TIMEOUT)
    wait_until(lambda: list_payment_statuses(stack, purchase) == ["failed"], "the payment to fail")

    purchase.start_attempt()
    purchase.send_payment()

    assert_paid_once(stack, purchase)


def test_server_killed_while_the_charge_is_in_transit_charges_once(stack, purchase):
    charge_request = kill_server_during_payment(stack, purchase, BEFORE_CHARGE)
    assert purchase.send_payment(stack.server_urls[1]).json()["status"] == "pending"

    stack.gateway.create_charge(charge_request)

    assert purchase.send_payment(stack.server_urls[1]).json()["status"] == "succeeded"
    assert_paid_once(stack, purchase)


def test_server_killed_after_the_charge_is_reconciled_without_a_resend(stack, purchase):
    kill_server_during_payment(stack, purchase, AFTER_CHARGE)

    assert_paid_once(stack, purchase)


def test_postgresql_restart_after_the_charge_loses_no_payment(stack, purchase):
    # A running worker could reconcile the payment before PostgreSQL stops.
    with stack.worker.suspend():
        _, response_future = interrupt_payment(stack, purchase, AFTER_CHARGE, stack.postgresql)

    stack.postgresql.start()

    assert response_future.result().status_code == 503
    assert_paid_once(stack, purchase)


def test_payment_made_while_redis_is_stopped_gets_its_receipt(stack, salon, purchase):
    # The import keeps the worker busy, so that it loses Redis with an unacknowledged task.
    with block_import(stack, salon):
        stack.redis.stop()
        stack.worker.wait_for_log("Connection to broker lost")
    assert purchase.send_payment().json()["status"] == "succeeded"
    stack.servers[0].wait_for_log("Background callback failed")
    stack.beat.wait_for_log("ERROR")

    stack.redis.start()

    assert_paid_once(stack, purchase)


def test_payment_does_not_wait_for_a_suspended_redis(stack, purchase):
    with stack.redis.suspend():
        response = purchase.send_payment()

    assert response.elapsed.total_seconds() < BROKER_TIMEOUT_SEC
    assert_paid_once(stack, purchase)


def test_live_updates_resume_after_a_redis_restart(stack, salon, socket_events):
    stack.redis.stop()
    stack.redis.start()

    assert_alert_is_published(salon, socket_events)


def test_receipt_is_sent_when_smtp_is_back(stack, purchase):
    stack.smtp.stop()
    assert purchase.send_payment().json()["status"] == "succeeded"
    [(message_id,)] = stack.run_query("SELECT id FROM outbox_messages ORDER BY created_at DESC LIMIT 1")
    stack.worker.wait_for_log(f"{message_id} failed")

    stack.smtp.start()
    stack.run_query("UPDATE outbox_messages SET next_attempt_at = now()")

    assert_paid_once(stack, purchase)


def test_task_runs_again_after_its_process_is_killed(stack, salon):
    with block_import(stack, salon):
        kill_processes(stack.worker.list_children())

    assert len(wait_until(lambda: salon.admin_client.get("/admin/owners"), "the imported owners")) == 3
