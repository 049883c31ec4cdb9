import pytest
from werkzeug.security import generate_password_hash

from tests.factories import FAST_HASH_METHOD, MembershipPlanFactory, StaffFactory, VisitFactory
from tests.payments.support import CARD_NUMBER, CARD_PIN, STAFF_PIN, HookedGateway, build_visit_order

pytest.register_assert_rewrite("tests.payments.gateway_contract")


@pytest.fixture
def gateway(app, database_url, monkeypatch):
    gateway = HookedGateway(database_url)
    with gateway.store.open_transaction() as connection:
        connection.execute("DELETE FROM fake_gateway.charges; DELETE FROM fake_gateway.refunds")
    monkeypatch.setitem(app.extensions, "payment_gateway", gateway)
    return gateway


@pytest.fixture
def no_gateway(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "payment_gateway", None)


@pytest.fixture
def groomer(location):
    return StaffFactory(location=location, pin=STAFF_PIN)


@pytest.fixture
def visit(pet, groomer):
    return VisitFactory(pet=pet, appointment__staff=groomer)


@pytest.fixture
def order(visit):
    return build_visit_order(visit)


@pytest.fixture
def plan(location):
    return MembershipPlanFactory(location=location)


@pytest.fixture
def saved_card(gateway, owner, database):
    card = gateway.save_owner_card(owner, CARD_NUMBER, CARD_PIN)
    card.pin_hash = generate_password_hash(CARD_PIN, FAST_HASH_METHOD)
    database.commit()
    return {"savedCardId": card.id, "cardPin": CARD_PIN}


@pytest.fixture
def cash(groomer):
    """Confirmed by badge, which takes no lockout lock that would serialize simultaneous requests."""
    return {"manualPayment": {"method": "cash", "badgeToken": groomer.badge_token}}
