import pytest

from tests.factories import OwnerFactory, PetFactory
from tests.support import record_queries


@pytest.fixture
def search_names(desk_client):
    def send_request(search, **paging):
        results = desk_client.get("/admin/owners", query_string={"search": search, **paging}).json
        return [result["firstName"] for result in results]

    return send_request


@pytest.fixture
def other_owner(location):
    return OwnerFactory(
        location=location,
        first_name="Zoë",
        last_name="O'Sullivan-Li",
        phone="+14158675309",
        email="z_o@example.com",
    )


@pytest.mark.parametrize(
    "search", ["sam", "KEL", "Keller, Sam", "bisc", "Biscuit Keller", "Sam@Example.com", "sam@"]
)
def test_owner_is_found_by_name_pet_or_email(search_names, pet, other_owner, search):
    assert search_names(search) == ["Sam"]


@pytest.mark.parametrize(
    "search", ["(201) 555-0123", "+1 201 555 0123", "011 1 201 555 0123", "201.555", "555-01", "0123"]
)
def test_owner_is_found_by_any_part_of_the_phone(search_names, owner, other_owner, search):
    assert search_names(search) == ["Sam"]


def test_partial_phone_may_start_with_the_trunk_prefix(search_names, location):
    location.country = "GB"
    OwnerFactory(location=location, phone="+442079460123")

    assert search_names("020 794") == ["Sam"]


@pytest.mark.parametrize("search", ["zoe", "ZOË", "O’Sullivan", "o'sul", "sullivan", "li", "z_o"])
def test_accents_and_punctuation_do_not_hide_an_owner(search_names, owner, other_owner, search):
    assert search_names(search) == ["Zoë"]


def test_name_in_another_script_is_found(search_names, location, owner):
    OwnerFactory(location=location, first_name="明", last_name="李")

    assert search_names("李") == ["明"]


@pytest.mark.parametrize("search", ["%", "_", "s%", "s_m", "\\", "sam\\", "'", "!zoe", "sam|zoe", "s:*", "("])
def test_wildcards_and_operators_are_text(search_names, pet, other_owner, search):
    assert search_names(search) == []


def test_archived_pet_does_not_match(search_names, owner):
    PetFactory(owner=owner, archived=True)

    assert search_names("Biscuit") == []


@pytest.mark.parametrize("search", ["", "Sam", "Biscuit"])
def test_owner_of_another_location_is_not_listed(search_names, search):
    PetFactory()

    assert search_names(search) == []


@pytest.mark.parametrize("search", ["", "be"])
def test_pages_list_each_owner_once_by_name(search_names, location, search):
    for first_name in ["Cleo", "ben", "Ada"]:
        owner = OwnerFactory(location=location, first_name=first_name)
        PetFactory(owner=owner, name="Bella")
        PetFactory(owner=owner, name="Bear")

    pages = [search_names(search, page=page, pageSize=2) for page in (1, 2)]

    assert pages == [["Ada", "ben"], ["Cleo"]]


def test_result_lists_the_current_pets(desk_client, owner, pet):
    PetFactory(owner=owner, name="Pepper", archived=True)

    [result] = desk_client.get("/admin/owners").json

    assert [listed_pet["name"] for listed_pet in result["pets"]] == ["Biscuit"]


def test_query_count_does_not_grow_with_the_results(search_names, location, pet):
    with record_queries() as expected_queries:
        search_names("Biscuit")
    PetFactory.create_batch(5, owner__location=location)

    with record_queries() as queries:
        search_names("Biscuit")

    assert len(queries) == len(expected_queries)
