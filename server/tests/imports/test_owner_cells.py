import pytest
from hypothesis import given
from hypothesis import strategies as st
from marshmallow import ValidationError

from tests.factories import LocationFactory
from tests.imports.support import get_notice_counts, get_skip_reasons, import_text, list_owners
from wagdesk.core.fields import Email
from wagdesk.imports.emails import BulkEmail


@pytest.mark.parametrize("text", ["201.555.0110", "1 (201) 555-0110", "2015550110.0", "'+12015550110"])
def test_phone_spelling_is_read(location, text):
    import_text(location, f"Name,Phone\nAda,{text}")

    assert list_owners()[0].phone == "+12015550110"


def test_national_phone_uses_the_country_of_the_location(database):
    import_text(LocationFactory(country="GB"), "Name,Phone\nAda,020 7946 0018")

    assert list_owners()[0].phone == "+442079460018"


def test_second_phone_column_is_used_when_the_first_is_empty(location):
    import_text(location, "Name,Cell phone,Home phone\nAda,,2015550111")

    assert list_owners()[0].phone == "+12015550111"


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",2015550110,", "first name is missing"),
        ("Ada,,", "phone number is missing"),
        ("Ada,555-0110,", "Phone “555-0110”: Enter one full phone number"),
        ("Ada,2.01555E+09,", "A spreadsheet shortened this number"),
        ("Ada,2015550110,ada@", "E-mail “ada@”: Enter an e-mail address"),
        ("A" * 61 + ",2015550110,", "Use 60 characters or fewer"),
        ("A\x07da,2015550110,", "a character that we can't save"),
    ],
)
def test_invalid_owner_skips_only_that_row(location, row, expected_reason):
    report = import_text(location, f"First name,Phone,Email\n{row}\nBen,2015550111,")

    assert expected_reason in get_skip_reasons(report)[2]
    assert [owner.first_name for owner in list_owners()] == ["Ben"]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [("Ada Moreno", ("Ada", "Moreno")), ("Moreno, Ada", ("Ada", "Moreno")), ("Ada", ("Ada", ""))],
)
def test_full_name_is_split(location, text, expected_names):
    import_text(location, f'Customer,Phone\n"{text}",2015550110')

    assert [(owner.first_name, owner.last_name) for owner in list_owners()] == [expected_names]


def test_full_name_of_three_words_gets_a_notice(location):
    report = import_text(location, "Customer,Phone\nAda de Leon,2015550110")

    assert get_notice_counts(report) == {"name_split": 1}


def test_name_that_resembles_a_placeholder_is_kept(location):
    import_text(location, "First name,Last name,Phone\nNa,Null,2015550110")

    assert list_owners()[0].full_name == "Na Null"


def test_emergency_name_and_phone_are_joined(location):
    import_text(location, "Name,Phone,Emergency contact name,Emergency phone\nAda,2015550110,Ben,555-0111")

    assert list_owners()[0].emergency_contact == "Ben, 555-0111"


def load_email(field, text):
    try:
        return field.deserialize(text)
    except ValidationError:
        return None


@given(
    local_part=st.text("aZ0._+-é@ ", max_size=6) | st.text("ab", min_size=60, max_size=260),
    domain=st.sampled_from(
        ["Example.com", "bücher.de", "xn--bcher-kva.de", "example", "", "a." * 120 + "com"]
    ),
)
def test_bulk_email_field_agrees_with_the_registration_field(local_part, domain):
    text = f"{local_part}@{domain}"

    assert load_email(BulkEmail(), text) == load_email(Email(), text)
