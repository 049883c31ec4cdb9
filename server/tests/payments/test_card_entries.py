import logging
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.clients import create_owner_client
from tests.factories import OwnerFactory, VisitFactory
from tests.payments.support import CARD_PIN, build_card_form, build_visit_order, enter_card, post_payment
from tests.support import get_error


@pytest.fixture
def card_entry(owner_client):
    return owner_client.post("/payments/card-entries").json


def dump_database(database):
    table_names = database.scalars(text("SELECT relid::regclass::text FROM pg_stat_user_tables")).all()
    return str([database.execute(text(f"SELECT * FROM {name}")).mappings().all() for name in table_names])


def test_card_page_needs_no_token_and_is_not_cached(anonymous_client, card_entry):
    response = anonymous_client.get(card_entry["url"])

    assert 'name="card_number"' in response.text
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("expiry", ["01/27", "1/27", "0127", "12 / 30", "12/2030"])
def test_submitted_page_completes_the_entry(owner_client, anonymous_client, card_entry, expiry):
    page = anonymous_client.post(card_entry["url"], data=build_card_form(expiry=expiry))

    result = owner_client.get(f"/payments/card-entries/{card_entry['id']}").json
    assert "Card received" in page.text
    assert (result["status"], result["card"]) == ("completed", {"brand": "Visa", "lastFour": "4242"})


@pytest.mark.parametrize(
    ("field_name", "value"), [("card_number", "4242"), ("expiry", "13/30"), ("expiry", "12/26"), ("cvc", "1")]
)
def test_invalid_field_keeps_its_value_and_shows_an_error(anonymous_client, card_entry, field_name, value):
    response = anonymous_client.post(card_entry["url"], data=build_card_form(**{field_name: value}))

    assert response.status_code == 422
    assert f'name="{field_name}" value="{value}"' in response.text
    assert f'id="{field_name}_error"' in response.text


def test_typed_markup_stays_text(anonymous_client, card_entry):
    response = anonymous_client.post(card_entry["url"], data=build_card_form('"><b>'))

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_card_page_expires(anonymous_client, card_entry, clock):
    clock.shift(timedelta(minutes=15))

    assert anonymous_client.post(card_entry["url"], data=build_card_form()).status_code == 410


def test_unknown_card_page_looks_expired(anonymous_client):
    assert anonymous_client.get(f"/payments/card-pages/{uuid4()}").status_code == 410


def test_incomplete_entry_cannot_be_charged(owner_client, order, card_entry):
    response = post_payment(owner_client, order, {"newCard": {"cardEntryId": card_entry["id"]}})

    assert get_error(response) == (409, "card_entry_incomplete")


def test_entry_pays_only_once(owner_client, pet, order):
    new_card = enter_card(owner_client)
    post_payment(owner_client, order, new_card)

    response = post_payment(owner_client, build_visit_order(VisitFactory(pet=pet)), new_card)

    assert get_error(response) == (409, "card_entry_expired")


def test_entry_survives_a_changed_total(owner_client, order):
    new_card = enter_card(owner_client)
    post_payment(owner_client, order, new_card, expectedTotal="60.00")

    assert post_payment(owner_client, order, new_card).json["status"] == "succeeded"


def test_another_owners_entry_is_not_found(owner_client, device, location, order):
    new_card = enter_card(create_owner_client(device, OwnerFactory(location=location)))

    assert get_error(post_payment(owner_client, order, new_card)) == (404, "not_found")


def test_entry_is_refused_without_a_gateway(owner_client, no_gateway):
    assert get_error(owner_client.post("/payments/card-entries")) == (409, "cards_unavailable")


def test_card_number_is_neither_stored_nor_logged(owner_client, database, order, caplog):
    caplog.set_level(logging.DEBUG)
    new_card = enter_card(owner_client, "5555 3412 7788 4444", saveCard=True)

    post_payment(owner_client, order, new_card, cardPin=CARD_PIN)

    recorded_text = dump_database(database) + caplog.text
    assert "Mastercard •••• 4444" in recorded_text
    assert "555534127788" not in recorded_text.replace(" ", "")
