import csv
from datetime import date, timedelta

import pytest

from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.clients import create_admin_client, create_owner_client
from tests.factories import DeviceFactory, OwnerFactory, VisitFactory
from tests.payments.support import build_visit_order, enter_card, post_payment, post_refund
from tests.support import get_invalid_fields, parse_local_time, record_queries
from wagdesk.payments.reports import calculate_net_amount


@pytest.fixture
def pay_cash(device, location, cash):
    """Pay 75.00 for a new Visit of `owner`, or of a new owner, and return the payment's id."""

    def create_cash_payment(owner=None):
        visit = VisitFactory(pet__owner=owner or OwnerFactory(location=location))
        return post_payment(create_owner_client(device, visit.owner), build_visit_order(visit), cash).json[
            "id"
        ]

    return create_cash_payment


def list_payment_ids(device, **query):
    return [
        payment["id"]
        for payment in create_admin_client(device).get("/admin/payments", query_string=query).json
    ]


def test_day_follows_the_locations_time_zone(device, pay_cash, clock):
    clock.move_to(parse_local_time("23:59"))
    monday_payment_id = pay_cash()
    clock.shift(timedelta(minutes=1))
    tuesday_payment_id = pay_cash()

    assert list_payment_ids(device, date="2027-01-11") == [monday_payment_id]
    assert list_payment_ids(device) == [tuesday_payment_id]


def test_date_range_is_paged_newest_first(device, pay_cash, clock):
    older_payment_id = pay_cash()
    clock.shift(timedelta(days=1))
    pay_cash()

    payment_ids = list_payment_ids(device, startDate="2027-01-11", endDate="2027-01-12", page=2, pageSize=1)

    assert payment_ids == [older_payment_id]


def test_owner_filter_covers_all_days(device, owner, pay_cash, clock):
    payment_id = pay_cash(owner)
    clock.shift(timedelta(days=40))
    pay_cash()

    assert list_payment_ids(device, ownerId=owner.id) == [payment_id]


@pytest.mark.parametrize("path", ["/admin/payments", "/admin/payments/export"])
def test_query_count_does_not_grow_with_the_payments(admin_client, pay_cash, path):
    query_counts = []
    for _ in range(3):
        post_refund(admin_client, pay_cash(), amount="1.00")
        with record_queries() as statements:
            admin_client.get(path)
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1


def test_details_show_the_line_items_and_who_confirmed(admin_client, pay_cash):
    payment = admin_client.get(f"/admin/payments/{pay_cash()}").json

    [line_item] = payment["lineItems"]
    assert (line_item["kind"], line_item["petName"], line_item["amount"]) == ("service", "Biscuit", "75.00")
    assert (payment["ownerName"], payment["confirmedBy"]["name"]) == ("Sam Keller", "Dana Reyes")


def test_another_location_sees_no_payment(owner, pay_cash):
    payment_id, other_device = pay_cash(owner), DeviceFactory()

    assert list_payment_ids(other_device) == []
    assert create_admin_client(other_device).get(f"/admin/payments/{payment_id}").status_code == 404


def test_totals_are_net_of_refunds_and_ignore_declines(
    owner_client, admin_client, order, saved_card, pay_cash
):
    post_payment(owner_client, order, enter_card(owner_client, DECLINED_CARD_NUMBER))
    post_payment(owner_client, order, saved_card, tip="15.00")
    post_refund(admin_client, pay_cash(), amount="5.00")

    totals = admin_client.get("/admin/payments/totals").json

    net_amounts = {method_totals["method"]: method_totals["netAmount"] for method_totals in totals["methods"]}
    assert net_amounts == {"card": "90.00", "cash": "70.00", "terminal": "0.00"}
    assert (totals["paymentCount"], totals["tips"], totals["netAmount"]) == (2, "15.00", "160.00")


def test_refund_counts_on_the_day_it_is_given(device, location, pay_cash, clock):
    payment_id = pay_cash()
    clock.shift(timedelta(days=1))
    post_refund(create_admin_client(device), payment_id, amount="5.00")

    net_amounts = [str(calculate_net_amount(location, date(2027, 1, day))) for day in (11, 12, 13)]

    assert net_amounts == ["75.00", "-5.00", "0.00"]


def test_export_lists_payments_and_refunds_with_formulas_as_text(admin_client, owner, pay_cash):
    owner.first_name = "=1+1"
    post_refund(admin_client, pay_cash(owner), amount="5.00", reason="@home")

    rows = csv.DictReader(admin_client.get("/admin/payments/export").json["content"].splitlines())

    assert [
        (row["Time"], row["Type"], row["Owner"], row["Amount"], row["Refund reason"]) for row in rows
    ] == [
        ("10:00", "Payment", "'=1+1 Keller", "75.00", ""),
        ("10:00", "Refund", "'=1+1 Keller", "-5.00", "'@home"),
    ]


@pytest.mark.parametrize("end_date", [None, "2027-01-10", "2028-01-12"])
def test_invalid_date_range_is_refused(admin_client, end_date):
    response = admin_client.get(
        "/admin/payments", query_string={"startDate": "2027-01-11", "endDate": end_date}
    )

    assert get_invalid_fields(response) == {"endDate"}
