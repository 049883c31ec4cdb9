from decimal import Decimal

import pytest

from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    MembershipPlanFactory,
    PaymentFactory,
    ServiceFactory,
    VisitFactory,
)
from tests.support import get_error
from wagdesk.payments.models import PaymentStatus


@pytest.fixture
def set_currency(admin_client):
    return lambda currency: admin_client.patch("/admin/location", json={"currency": currency})


def test_catalog_prices_take_the_scale_of_the_new_currency(set_currency, location):
    service = ServiceFactory(location=location)
    records = [service, AddOnFactory(service=service), MembershipPlanFactory(location=location)]

    set_currency("JPY")

    assert [str(record.price) for record in records] == ["75", "15", "249"]


def test_booked_add_on_takes_the_scale_of_the_new_currency(set_currency, pet):
    booking = AppointmentAddOnFactory(appointment__pet=pet)

    set_currency("KWD")

    assert str(booking.price) == "15.000"


def test_currency_that_would_alter_a_price_changes_nothing(set_currency, location):
    service = ServiceFactory(location=location)
    MembershipPlanFactory(location=location, price=Decimal("19.99"))

    assert get_error(set_currency("JPY")) == (409, "price_not_representable")
    assert (location.currency, str(service.price)) == ("USD", "75.00")


@pytest.mark.parametrize("status", [PaymentStatus.PENDING, PaymentStatus.SUCCEEDED])
def test_currency_is_fixed_after_a_payment(set_currency, owner, status):
    PaymentFactory(owner=owner, status=status)

    assert get_error(set_currency("EUR")) == (409, "currency_fixed")


def test_declined_payment_does_not_fix_the_currency(set_currency, owner):
    PaymentFactory(owner=owner, status=PaymentStatus.FAILED)

    assert set_currency("EUR").json["currency"] == "EUR"


def test_currency_is_fixed_while_a_visit_is_open(set_currency, pet):
    VisitFactory(pet=pet)

    assert get_error(set_currency("EUR")) == (409, "currency_fixed")


def test_fixed_currency_can_be_sent_unchanged(set_currency, owner):
    PaymentFactory(owner=owner, status=PaymentStatus.SUCCEEDED)

    assert set_currency("USD").status_code == 200


def test_settings_say_that_the_currency_is_fixed(admin_client, owner):
    PaymentFactory(owner=owner, status=PaymentStatus.SUCCEEDED)

    assert admin_client.get("/admin/location").json["currencyFixed"] is True
