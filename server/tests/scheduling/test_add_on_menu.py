from decimal import Decimal

from tests.factories import AddOnFactory, VisitFactory
from tests.scheduling.support import (
    create_booking,
    create_covering_membership,
    format_local_time,
    post_add_on,
)


def get_menu(client, appointment):
    return client.get(f"/appointments/{appointment.id}/addons").json


def test_menu_reports_availability_and_parallel_add_ons(
    owner_client, appointment, service, second_groomer, nail_trim, teeth_brushing
):
    AddOnFactory(service=service, name="De-shedding", skill_tag="coats")
    options = get_menu(owner_client, appointment)["options"]
    assert {option["name"]: (option["available"], option["duringService"]) for option in options} == {
        "De-shedding": (False, False),
        "Nail trim": (True, False),
        "Teeth brushing": (True, True),
    }


def test_added_option_has_its_assignment(owner_client, appointment, nail_trim):
    assignment = post_add_on(owner_client, appointment, nail_trim).json
    [option] = get_menu(owner_client, appointment)["options"]
    assert (option["id"], option["assignment"], option["removable"]) == (str(nail_trim.id), assignment, True)


def test_total_and_ready_time_include_added_add_ons(owner_client, location, appointment, nail_trim):
    location.tax_rate = Decimal(8)
    post_add_on(owner_client, appointment, nail_trim)
    menu = get_menu(owner_client, appointment)
    assert (menu["total"], format_local_time(menu["estimatedReadyAt"])) == ("97.20", "11:35")


def test_membership_covers_the_service_but_not_its_add_ons(
    owner_client, pet, service, appointment, nail_trim
):
    create_covering_membership(pet, service)
    post_add_on(owner_client, appointment, nail_trim)
    assert get_menu(owner_client, appointment)["total"] == "15.00"


def test_total_after_check_in_uses_the_frozen_price(owner_client, pet, service):
    visit = VisitFactory(pet=pet, appointment__service=service)
    service.price = Decimal("99.00")
    assert get_menu(owner_client, visit.appointment)["total"] == "75.00"


def test_added_option_survives_catalog_changes(owner_client, appointment, nail_trim):
    post_add_on(owner_client, appointment, nail_trim)
    nail_trim.price = Decimal("99.00")
    nail_trim.archived = True
    [option] = get_menu(owner_client, appointment)["options"]
    assert (option["name"], option["price"]) == ("Nail trim", "15.00")


def test_menu_of_another_owner_is_not_found(owner_client, location):
    assert get_menu(owner_client, create_booking(location, "10:00", "11:00"))["code"] == "not_found"
