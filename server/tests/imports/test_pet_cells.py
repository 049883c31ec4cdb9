import pytest

from tests.imports.support import build_pet_csv, get_notice_counts, get_skip_reasons, import_text, list_pets

HEADER = "Name,Phone,Pet name,Species,Breed\n"


@pytest.mark.parametrize(
    ("cells", "expected_species", "expected_notices"),
    [
        ("FELINE,Beagle", "cat", {}),
        (",maine  coon", "cat", {"species_from_breed": 1}),
        (',"Terrier, Jack Russell"', "dog", {"species_from_breed": 1}),
        (",Beagle mix", "dog", {"species_from_breed": 1}),
        (",Mixed breed", "other", {"species_set_to_other": 1}),
        (",", "other", {"species_set_to_other": 1}),
        ("Rabbit,Himalayan", "other", {"species_set_to_other": 1}),
    ],
)
def test_species_is_stated_or_inferred_with_a_notice(location, cells, expected_species, expected_notices):
    report = import_text(location, f"{HEADER}Ada,2015550110,Clover,{cells}")

    assert (list_pets()[0].species, get_notice_counts(report)) == (expected_species, expected_notices)


@pytest.mark.parametrize(
    ("header", "text", "expected_values"),
    [
        ("Sex", "F", ("female", None)),
        ("Gender", "Male (neutered)", ("male", True)),
        ("Fixed", "No", (None, False)),
    ],
)
def test_sex_and_fixed_are_read(location, header, text, expected_values):
    import_text(location, build_pet_csv(header, text))

    assert [(pet.sex, pet.fixed) for pet in list_pets()] == [expected_values]


def test_unknown_choice_skips_the_row(location):
    report = import_text(location, build_pet_csv("Fixed", "soon"))

    assert get_skip_reasons(report) == {2: "Spayed or neutered “soon”: Write yes or no."}


def test_notes_keep_their_line_breaks(location):
    import_text(location, build_pet_csv("Notes", "Shy\r\nNo dryer"))

    assert list_pets()[0].notes == "Shy\nNo dryer"


def test_owner_without_a_pet_is_imported(location):
    report = import_text(location, f"{HEADER}Ada,2015550110,N/A,,")

    assert (report.new_owner_count, report.new_pet_count) == (1, 0)


def test_pet_details_without_a_name_skip_the_row(location):
    report = import_text(location, f"{HEADER}Ada,2015550110,,Dog,Pug")

    assert "the pet's name is missing" in get_skip_reasons(report)[2]


@pytest.mark.parametrize(
    ("text", "expected_pets"),
    [
        ("Bao, Fig,", [("Bao", None), ("Fig", None)]),
        ("Bao (Spaniel, Cocker); Fig( )", [("Bao", "Spaniel, Cocker"), ("Fig", None)]),
        ("Bao(Poodle (Toy))", [("Bao", "Poodle (Toy)")]),
        ("Bao\uff08Pug\uff09\uff0cFig", [("Bao", "Pug"), ("Fig", None)]),
    ],
)
def test_pet_list_is_split(location, text, expected_pets):
    import_text(location, f'Name,Phone,Pets\nAda,2015550110,"{text}"')

    assert [(pet.name, pet.breed) for pet in list_pets()] == expected_pets


@pytest.mark.parametrize("text", ["Bao(Pug", "(Pug)", "2"])
def test_malformed_pet_list_skips_the_row(location, text):
    report = import_text(location, f"Name,Phone,Pets\nAda,2015550110,{text}")

    assert "List pets like" in get_skip_reasons(report)[2]
