from tests.factories import AddOnFactory, MembershipQuestionFactory, ServiceFactory, VisitFactory
from tests.scheduling.support import create_booking, create_covering_membership, format_local_time
from tests.support import record_queries


def get_options(client, pet):
    return {
        option["service"]["name"]: option for option in client.get(f"/walkin/options?petId={pet.id}").json
    }


def test_each_service_has_a_slot_or_a_reason(owner_client, location, pet, service, groomer):
    ServiceFactory(location=location, name="Cat groom", skill_tag="cats")
    options = get_options(owner_client, pet)
    assert format_local_time(options["Full groom"]["slot"]["start"]) == "10:00"
    assert options["Full groom"]["unavailability"] is None
    assert options["Cat groom"]["slot"] is None
    assert options["Cat groom"]["unavailability"]["reason"] == "no_staff"


def test_options_need_no_pet(owner_client, service, groomer):
    [option] = owner_client.get("/walkin/options").json
    assert (option["slot"]["total"], option["missingFields"]) == ("75.00", [])


def test_option_lists_the_missing_fields(owner_client, pet, service):
    service.required_pet_fields = ["rabiesExpiry"]
    assert get_options(owner_client, pet)["Full groom"]["missingFields"] == ["rabiesExpiry"]


def test_covered_option_has_the_plan_and_its_questions(owner_client, pet, service, groomer):
    question = MembershipQuestionFactory(plan=create_covering_membership(pet, service).plan)
    option = get_options(owner_client, pet)["Full groom"]
    assert (option["coveringPlan"]["name"], option["slot"]["total"]) == ("Daycare Club", "0.00")
    assert [item["id"] for item in option["questions"]] == [str(question.id)]


def test_option_reports_an_open_visit_for_the_service(owner_client, pet, service):
    VisitFactory(pet=pet, appointment__service=service)
    assert get_options(owner_client, pet)["Full groom"]["alreadyCheckedIn"] is True


def test_option_reports_the_availability_of_each_add_on(
    owner_client, pet, service, groomer, second_groomer, teeth_brushing
):
    AddOnFactory(service=service, name="De-shedding", skill_tag="coats")
    offers = get_options(owner_client, pet)["Full groom"]["addOns"]
    assert {offer["name"]: (offer["available"], offer["duringService"]) for offer in offers} == {
        "De-shedding": (False, False),
        "Teeth brushing": (True, True),
    }


def test_query_count_does_not_depend_on_services(owner_client, location, pet, groomer, nail_trim):
    url = f"/walkin/options?petId={pet.id}"
    with record_queries() as initial_statements:
        owner_client.get(url)
    AddOnFactory.create_batch(4, service__location=location)

    with record_queries() as statements:
        assert len(owner_client.get(url).json) == 5

    assert len(statements) == len(initial_statements)


def test_next_opening_is_the_earliest_of_any_service(device_client, location, service, groomer):
    ServiceFactory(location=location, name="Bath", duration_min=30)
    create_booking(location, "10:30", "12:00", staff=groomer, service=service)
    assert format_local_time(device_client.get("/walkin/next-opening").json["start"]) == "10:00"


def test_next_opening_has_a_reason_when_there_is_none(device_client, service):
    opening = device_client.get("/walkin/next-opening").json
    assert (opening["start"], opening["unavailability"]["reason"]) == (None, "no_staff")


def test_location_without_services_has_no_next_opening(device_client):
    assert device_client.get("/walkin/next-opening").json == {"start": None, "unavailability": None}
