from dev.payment_gateway import DECLINED_CARD_NUMBER
from tests.factories import OwnerFactory, VisitFactory
from tests.payments.support import CARD_NUMBER, CARD_PIN, build_visit_order, enter_card, post_payment
from tests.support import count_rows, get_error
from wagdesk.payments.models import Payment, SavedCard


def test_card_saved_with_a_payment_pays_the_next_visit(owner_client, owner, pet, order):
    post_payment(owner_client, order, enter_card(owner_client, saveCard=True), cardPin="0042")
    [card] = owner_client.get(f"/owners/{owner.id}/cards").json

    next_order = build_visit_order(VisitFactory(pet=pet))
    payment = post_payment(owner_client, next_order, {"savedCardId": card["id"], "cardPin": "0042"}).json

    assert (card["brand"], card["lastFour"], payment["status"]) == ("Visa", "4242", "succeeded")


def test_card_is_not_saved_by_default(owner_client, owner, order):
    post_payment(owner_client, order, enter_card(owner_client), cardPin=CARD_PIN)

    assert owner_client.get(f"/owners/{owner.id}/cards").json == []


def test_declined_card_is_not_saved(owner_client, order):
    new_card = enter_card(owner_client, DECLINED_CARD_NUMBER, saveCard=True)

    payment = post_payment(owner_client, order, new_card, cardPin=CARD_PIN).json

    assert (payment["status"], count_rows(SavedCard)) == ("failed", 0)


def test_wrong_pin_starts_no_payment(owner_client, order, saved_card):
    response = post_payment(owner_client, order, saved_card, cardPin="0000")

    assert (*get_error(response), count_rows(Payment)) == (401, "invalid_credentials", 0)


def test_five_wrong_pins_lock_the_card(owner_client, order, saved_card):
    for _ in range(5):
        post_payment(owner_client, order, saved_card, cardPin="0000")

    assert get_error(post_payment(owner_client, order, saved_card)) == (429, "locked")


def test_removed_card_is_gone_from_the_gateway_too(owner_client, owner, saved_card, gateway):
    owner_client.delete(f"/owners/{owner.id}/cards/{saved_card['savedCardId']}")

    assert (count_rows(SavedCard), gateway.list_cards(owner.payment_customer_ref)) == (0, [])


def test_card_removed_at_the_gateway_is_not_listed(owner_client, owner, saved_card, gateway):
    [card] = gateway.list_cards(owner.payment_customer_ref)
    gateway.remove_card(owner.payment_customer_ref, card.ref)

    assert owner_client.get(f"/owners/{owner.id}/cards").json == []


def test_no_card_is_listed_without_a_gateway(owner_client, owner, saved_card, no_gateway):
    assert owner_client.get(f"/owners/{owner.id}/cards").json == []


def test_saved_card_is_refused_without_a_gateway(owner_client, order, saved_card, no_gateway):
    assert get_error(post_payment(owner_client, order, saved_card)) == (409, "cards_unavailable")


def test_another_owners_card_is_not_found(owner_client, location, owner, order, gateway):
    card = gateway.save_owner_card(OwnerFactory(location=location), CARD_NUMBER, CARD_PIN)

    assert post_payment(owner_client, order, {"savedCardId": card.id, "cardPin": CARD_PIN}).status_code == 404
    assert owner_client.delete(f"/owners/{owner.id}/cards/{card.id}").status_code == 404
