from decimal import Decimal
from uuid import uuid4

import pytest

from tests.factories import (
    AppointmentAddOnFactory,
    MembershipFactory,
    MembershipPlanFactory,
    MembershipVisitFactory,
    PetFactory,
    VisitFactory,
)
from wagdesk.visits.quotes import LineItem, LineItemKind, calculate_quote, quote_plan, quote_visits


def calculate_total(amounts, tax_rate, currency="USD"):
    line_items = [
        LineItem(LineItemKind.SERVICE, "Bath", Decimal(amount), uuid4(), "Miso") for amount in amounts
    ]
    return str(calculate_quote(line_items, Decimal(tax_rate), currency).total)


def list_lines(quote):
    return [(line_item.description, str(line_item.amount)) for line_item in quote.line_items]


def test_price_with_cents_is_exact():
    assert calculate_total(["19.99"], tax_rate=0) == "19.99"


def test_yen_total_has_no_decimals():
    assert calculate_total(["5005"], tax_rate=8, currency="JPY") == "5405"


def test_half_a_cent_of_tax_rounds_up():
    assert calculate_total(["10.50"], tax_rate=5) == "11.03"


def test_tax_is_rounded_once_for_all_lines():
    assert calculate_total(["10.50", "10.50"], tax_rate=5) == "22.05"


def test_coverage_is_its_own_line(location, pet):
    visit = VisitFactory(pet=pet, membership=MembershipFactory(pet=pet))

    quote = quote_visits(location, [visit])

    assert list_lines(quote) == [("Full groom", "75.00"), ("Covered by Daycare Club", "-75.00")]
    assert str(quote.total) == "0.00"


def test_visit_without_an_appointment_shows_the_plan_at_zero(location, pet):
    assert list_lines(quote_visits(location, [MembershipVisitFactory(pet=pet)])) == [("Daycare Club", "0.00")]


@pytest.mark.parametrize(("adjusted_price", "expected"), [("60.00", "-15.00"), ("90.00", "15.00")])
def test_adjustment_shows_the_difference_from_the_list_price(location, pet, adjusted_price, expected):
    quote = quote_visits(location, [VisitFactory(pet=pet, adjusted_price=Decimal(adjusted_price))])

    assert list_lines(quote) == [("Full groom", "75.00"), ("Price adjustment", expected)]


def test_adjustment_leaves_add_ons_due(location, pet):
    visit = VisitFactory(pet=pet, adjusted_price=Decimal(0))
    AppointmentAddOnFactory(appointment=visit.appointment)

    assert str(quote_visits(location, [visit]).total) == "15.00"


def test_mixed_household_pays_and_is_taxed_only_on_the_rest(location, owner, pet):
    location.tax_rate = Decimal(10)
    covered_visit = VisitFactory(pet=pet, membership=MembershipFactory(pet=pet))
    AppointmentAddOnFactory(appointment=covered_visit.appointment)

    quote = quote_visits(location, [covered_visit, VisitFactory(pet__owner=owner)])

    assert (str(quote.subtotal), str(quote.tax), str(quote.total)) == ("90.00", "9.00", "99.00")


def test_plan_is_priced_per_pet(location, owner):
    plan = MembershipPlanFactory(location=location, price=Decimal(249))

    quote = quote_plan(location, plan, PetFactory.create_batch(2, owner=owner))

    assert list_lines(quote) == [("Daycare Club", "249.00")] * 2
