from datetime import date
from decimal import Decimal

import pytest

from tests.factories import OwnerFactory, PetFactory
from tests.imports.support import (
    ROW_PER_OWNER,
    ROW_PER_PET,
    get_notice_counts,
    get_skip_reasons,
    import_text,
    list_owners,
    list_pets,
)

HEADER = "First name,Last name,Phone,Email,Pet name\n"


def test_row_per_pet_file_stores_each_owner_once(location):
    import_text(location, ROW_PER_PET)

    assert [
        (owner.full_name, owner.phone, owner.email, owner.emergency_contact) for owner in list_owners()
    ] == [
        ("Ada Moreno", "+12015550110", "ada@example.com", "Ben 201-555-0111"),
        ("Renée D'Arcy", "+12015550112", None, None),
    ]


def test_row_per_pet_file_stores_pet_details(location):
    import_text(location, ROW_PER_PET)

    pet = list_pets()[0]
    assert (pet.owner.first_name, pet.name, pet.species, pet.breed) == ("Ada", "Clover", "dog", "Whippet")
    assert (pet.birth_date, pet.rabies_expiry) == (date(2021, 4, 17), date(2028, 5, 29))
    assert pet.weight_kg == Decimal("14.288")


def test_row_per_owner_file_stores_every_listed_pet(location):
    import_text(location, ROW_PER_OWNER)

    assert [(pet.owner.full_name, pet.name, pet.species, pet.breed) for pet in list_pets()] == [
        ("明 李", "Bao", "other", "Mixed breed"),
        ("Imani Cole", "Luna", "cat", "Ragdoll"),
        ("Imani Cole", "Nacho", "dog", "Pug"),
    ]


def test_notes_about_a_customer_do_not_become_pet_notes(location):
    import_text(location, ROW_PER_OWNER)

    assert {pet.notes for pet in list_pets()} == {None}


def test_imported_owners_have_not_accepted_the_waiver(location):
    import_text(location, ROW_PER_PET)

    assert {owner.waiver_accepted_at for owner in list_owners()} == {None}


@pytest.mark.parametrize("text", [ROW_PER_PET, ROW_PER_OWNER], ids=["row_per_pet", "row_per_owner"])
def test_second_run_adds_nothing(location, text):
    import_text(location, text)

    report = import_text(location, text)

    assert (report.new_owner_count, report.new_pet_count) == (0, 0)
    assert (report.existing_owner_count, report.existing_pet_count) == (2, 3)
    assert (len(list_owners()), len(list_pets())) == (2, 3)


def test_stored_owner_gains_a_new_pet(location, owner, pet):
    import_text(location, HEADER + "SAM,keller,201-555-0123,,Clover\nSam,Keller,201-555-0123,,BISCUIT")

    assert [(pet.owner_id, pet.name) for pet in list_pets()] == [(owner.id, "Biscuit"), (owner.id, "Clover")]


def test_stored_contacts_are_kept_with_a_notice(location, owner, database):
    report = import_text(location, HEADER + "Sam,Keller,201-555-0123,new@example.com,")

    database.refresh(owner)
    assert owner.email == "sam@example.com"
    assert get_notice_counts(report) == {"contacts_kept": 1}


def test_owner_with_the_same_phone_and_email_matches_under_another_name(location, owner):
    report = import_text(location, HEADER + "Samuel,Keller,201-555-0123,sam@example.com,Clover")

    assert (report.existing_owner_count, report.new_pet_count) == (1, 1)


def test_phone_of_another_person_skips_the_row(location, owner):
    report = import_text(location, HEADER + "Ada,Moreno,201-555-0123,,Clover")

    assert "belongs to Sam Keller (already in Wagdesk)" in get_skip_reasons(report)[2]
    assert list_pets() == []


def test_email_of_an_earlier_row_skips_the_row(location):
    rows = "Ada,Moreno,2015550110,home@example.com,\nBen,Moreno,2015550111,HOME@example.com,"

    assert "belongs to Ada Moreno (line 2)" in get_skip_reasons(import_text(location, HEADER + rows))[3]


def test_later_row_completes_a_new_owner(location):
    import_text(location, HEADER + "Ada,Moreno,2015550110,,Clover\nAda,Moreno,2015550110,ada@example.com,Fig")

    assert list_owners()[0].email == "ada@example.com"


def test_later_row_cannot_take_the_email_of_another_owner(location, owner):
    import_text(location, HEADER + "Ada,Moreno,2015550110,,Clover\nAda,Moreno,2015550110,sam@example.com,Fig")

    assert [owner.email for owner in list_owners()] == [None, "sam@example.com"]


def test_repeated_pet_is_added_once_with_a_notice(location):
    report = import_text(location, HEADER + "Ada,Moreno,2015550110,,Clover\n" * 2)

    assert (len(list_pets()), get_notice_counts(report)["repeated_pet"]) == (1, 1)


@pytest.mark.parametrize(
    ("stored_name", "listed_name", "expected_count"), [("Mr. O'Malley", "mr o’malley", 0), ("राजा", "राजू", 1)]
)
def test_pet_names_match_without_case_and_punctuation(
    location, owner, stored_name, listed_name, expected_count
):
    PetFactory(owner=owner, name=stored_name)

    report = import_text(location, f"{HEADER}Sam,Keller,2015550123,,{listed_name}")

    assert report.new_pet_count == expected_count


def test_archived_pet_is_not_added_again(location, owner):
    PetFactory(owner=owner, name="Clover", archived=True)

    assert import_text(location, HEADER + "Sam,Keller,2015550123,,Clover").new_pet_count == 0


def test_pet_over_the_limit_of_an_owner_skips_the_row(location):
    rows = "".join(f"Ada,Moreno,2015550110,,Pet {index}\n" for index in range(51))

    report = import_text(location, HEADER + rows)

    assert get_skip_reasons(report) == {52: "Ada Moreno (line 2) would have over 50 pets."}


def test_owner_of_another_location_is_no_match(location):
    OwnerFactory(phone="+12015550123")

    assert import_text(location, HEADER + "Sam,Keller,2015550123,,").new_owner_count == 1
