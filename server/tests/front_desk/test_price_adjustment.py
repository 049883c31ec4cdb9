import pytest

from tests.factories import PaymentFactory, VisitFactory
from tests.support import get_error, get_invalid_fields
from wagdesk.audit.operations import list_changes
from wagdesk.payments.models import PaymentClaim, PaymentStatus
from wagdesk.visits.quotes import quote_visits


@pytest.fixture
def visit(pet):
    return VisitFactory(pet=pet)


def adjust_price(client, visit, price, reason="Matted coat"):
    return client.put(f"/admin/visits/{visit.id}/price", json={"price": price, "reason": reason})


@pytest.mark.parametrize(("price", "expected_total"), [("90.5", "90.50"), ("0", "0.00")])
def test_adjustment_replaces_the_service_price(desk_client, location, visit, price, expected_total):
    adjust_price(desk_client, visit, price)

    assert str(quote_visits(location, [visit]).total) == expected_total


def test_null_price_removes_the_adjustment(desk_client, visit):
    visit.adjusted_price = 90

    adjust_price(desk_client, visit, None)

    assert visit.adjusted_price is None


def test_adjustment_is_recorded_with_its_reason(desk_client, visit):
    adjust_price(desk_client, visit, "90")

    [change] = list_changes([visit.id])
    assert (change.summary, change.reason) == ("Changed the price to $90.00", "Matted coat")


def test_reason_is_required(desk_client, visit):
    assert get_invalid_fields(adjust_price(desk_client, visit, "90", reason=" ")) == {"reason"}


@pytest.mark.parametrize("price", ["-1", "19.999", "NaN", "100000000"])
def test_invalid_price_is_refused(desk_client, visit, price):
    assert get_invalid_fields(adjust_price(desk_client, visit, price)) == {"price"}


def test_adjustment_is_refused_while_a_payment_is_pending(desk_client, owner, visit):
    claim = PaymentClaim(pet_id=visit.pet_id, visit_id=visit.id)
    PaymentFactory(owner=owner, status=PaymentStatus.PENDING, claims=[claim])

    assert get_error(adjust_price(desk_client, visit, "90")) == (409, "payment_in_progress")


def test_owner_cannot_adjust_a_price(owner_client, visit):
    assert adjust_price(owner_client, visit, "0").status_code == 403
