import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.clients import create_owner_client
from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    DeviceFactory,
    RoomFactory,
    TimeEntryFactory,
)
from tests.payments.support import build_plan_order, enter_card, post_payment, post_refund, raise_timeout
from tests.support import count_rows, get_error, run_concurrently
from wagdesk.memberships.models import Membership
from wagdesk.payments.models import Refund
from wagdesk.scheduling.models import AppointmentAddOn
from wagdesk.visits.locking import lock_open_visit


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def wait_until_blocked_on_lock(gateway):
    query = "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    for _ in range(500):
        if gateway.store.run_query(query):
            return
        time.sleep(0.01)


def test_simultaneous_resends_all_get_the_one_payment(owner_client, order, gateway, mailer):
    new_card, key = enter_card(owner_client), uuid4()

    responses = run_concurrently(lambda index: post_payment(owner_client, order, new_card, key))

    assert count_status_codes(responses) == {201: 20}
    assert (gateway.list_charged_amounts(), len(mailer.messages)) == (["75.00"], 1)


def test_simultaneous_attempts_with_different_keys_charge_once(owner_client, order, gateway):
    new_cards = [enter_card(owner_client) for _ in range(20)]

    responses = run_concurrently(lambda index: post_payment(owner_client, order, new_cards[index]))

    assert count_status_codes(responses) == {201: 1, 409: 19}
    assert gateway.list_charged_amounts() == ["75.00"]


def test_simultaneous_reconciliations_send_one_receipt(owner_client, order, saved_card, gateway, mailer):
    key = uuid4()
    gateway.after_request = raise_timeout
    post_payment(owner_client, order, saved_card, key)

    responses = run_concurrently(lambda index: post_payment(owner_client, order, saved_card, key))

    assert ({response.json["status"] for response in responses}, len(mailer.messages)) == ({"succeeded"}, 1)


def test_two_kiosks_buying_one_plan_charge_once(location, owner, plan, pet, gateway):
    clients = [create_owner_client(DeviceFactory(location=location), owner) for _ in range(2)]
    new_cards, order = [enter_card(client) for client in clients], build_plan_order(plan, pet)
    gateway.before_request = lambda: time.sleep(0.3)

    responses = run_concurrently(lambda index: post_payment(clients[index], order, new_cards[index]), 2)

    assert count_status_codes(responses) == {201: 1, 409: 1}
    assert (gateway.list_charged_amounts(), count_rows(Membership)) == (["249.00"], 1)


def test_add_on_is_refused_while_its_visit_is_being_paid(
    owner_client, location, visit, order, saved_card, gateway
):
    TimeEntryFactory(staff=visit.appointment.staff)
    RoomFactory(location=location)
    body = {
        "appointmentId": visit.appointment_id,
        "addOnId": AddOnFactory(service=visit.appointment.service).id,
    }
    responses = []

    def assign_add_on(index):
        return owner_client.post("/addons/assign", json=body)

    gateway.before_request = lambda: responses.extend(run_concurrently(assign_add_on))
    post_payment(owner_client, order, saved_card)

    assert {get_error(response) for response in responses} == {(409, "payment_in_progress")}
    assert (visit.status, count_rows(AppointmentAddOn)) == ("closed", 0)


def test_payment_sees_an_add_on_stored_while_it_waited_for_the_visit(
    owner_client, visit, groomer, order, cash, gateway
):
    add_on = AddOnFactory(service=visit.appointment.service)
    lock_open_visit(visit)

    with ThreadPoolExecutor() as executor:
        response = executor.submit(post_payment, owner_client, order, cash)
        wait_until_blocked_on_lock(gateway)
        AppointmentAddOnFactory(appointment=visit.appointment, add_on=add_on, staff=groomer)

    assert get_error(response.result()) == (409, "total_changed")


def test_simultaneous_refunds_never_exceed_the_payment(owner_client, admin_client, order, cash):
    payment_id = post_payment(owner_client, order, cash).json["id"]

    responses = run_concurrently(lambda index: post_refund(admin_client, payment_id, amount="30.00"))

    assert (count_status_codes(responses), count_rows(Refund)) == ({201: 2, 409: 18}, 2)


def test_simultaneous_refunds_with_one_key_refund_once(
    owner_client, admin_client, order, saved_card, gateway, mailer
):
    payment_id, key = post_payment(owner_client, order, saved_card).json["id"], uuid4()
    mailer.reset()

    responses = run_concurrently(lambda index: post_refund(admin_client, payment_id, key, amount="30.00"))

    assert count_status_codes(responses) == {201: 20}
    assert (gateway.list_refunded_amounts(), len(mailer.messages)) == (["30.00"], 1)
