from datetime import date
from decimal import Decimal

import pytest

from tests.imports.support import build_pet_csv, get_notice_counts, get_skip_reasons, import_text, list_pets
from wagdesk.imports.errors import ImportFileError
from wagdesk.imports.options import DateOrder, WeightUnit


def get_refusal(location, text):
    with pytest.raises(ImportFileError) as error_info:
        import_text(location, text)
    return error_info.value


@pytest.mark.parametrize(
    "text",
    [
        "2021/4/17",
        "20210417",
        "2021-04-17T00:00:00.000Z",
        "4/17/21",
        "04/17/2021 12:00 AM",
        "17.04.2021",
        "17-Apr-21",
        "Saturday, April 17th, 2021",
        "2021年4月17日",
        "44303",
    ],
)
def test_date_spelling_is_read(location, text):
    import_text(location, build_pet_csv("Birthday", text))

    assert list_pets()[0].birth_date == date(2021, 4, 17)


def test_other_dates_settle_the_order_with_a_notice(location):
    report = import_text(location, build_pet_csv("Birthday", "01/02/2024", "25/02/2024"))

    assert list_pets()[0].birth_date == date(2024, 2, 1)
    assert get_notice_counts(report) == {"date_order_inferred": 1}


def test_ambiguous_date_is_refused_with_its_line_and_readings(location):
    assert get_refusal(location, build_pet_csv("Birthday", "2020-01-15", "01/02/2024")).message == (
        "Line 3: “01/02/2024” could be Jan 2, 2024 or Feb 1, 2024. Choose the order of this file's dates."
    )


@pytest.mark.parametrize(
    "texts", [("01/02/2024", "25/02/2024", "02/25/2024"), ("21-04-17",), ("01/02/2024", "17 Apr 2021")]
)
def test_order_is_not_guessed_without_proof(location, texts):
    assert get_refusal(location, build_pet_csv("Birthday", *texts)).code == "date_order_required"


@pytest.mark.parametrize(
    ("date_order", "expected_date"),
    [
        (DateOrder.MDY, date(2012, 10, 11)),
        (DateOrder.DMY, date(2012, 11, 10)),
        (DateOrder.YMD, date(2010, 11, 12)),
    ],
)
def test_date_order_option_is_applied(location, date_order, expected_date):
    import_text(location, build_pet_csv("Birthday", "10/11/12"), date_order=date_order)

    assert list_pets()[0].birth_date == expected_date


def test_date_order_option_leaves_iso_dates_unchanged(location):
    import_text(location, build_pet_csv("Birthday", "2024-01-02"), date_order=DateOrder.DMY)

    assert list_pets()[0].birth_date == date(2024, 1, 2)


@pytest.mark.parametrize("text", ["2021-02-30", "2021", "April 2021", "3 years", "0221-04-17", "2027-01-12"])
def test_invalid_birthday_skips_the_row(location, text):
    assert f"“{text}”" in get_skip_reasons(import_text(location, build_pet_csv("Birthday", text)))[2]


@pytest.mark.parametrize(
    ("header", "text", "expected_kg"),
    [
        ("Weight (kg)", "10", "10"),
        ("Weight (kg)", "4,25", "4.25"),
        ("Weight (kg)", "\uff14\uff0e\uff15", "4.5"),
        ("Weight (lbs)", "2.45E+01", "11.113"),
        ("Weight", "24.5 lbs", "11.113"),
        ("Weight (lb)", "11kg", "11"),
    ],
)
def test_weight_spelling_is_read(location, header, text, expected_kg):
    import_text(location, build_pet_csv(header, text))

    assert list_pets()[0].weight_kg == Decimal(expected_kg)


def test_weight_without_a_unit_is_refused_with_its_line(location):
    refusal = get_refusal(location, build_pet_csv("Weight", "20"))

    assert refusal.message.startswith("Line 2: the weight “20” could be pounds or kilograms.")


def test_weight_unit_option_is_applied(location):
    import_text(location, build_pet_csv("Weight", "20"), weight_unit=WeightUnit.LB)

    assert list_pets()[0].weight_kg == Decimal("9.072")


@pytest.mark.parametrize("text", ["heavy", "-4", "1,200", "201", "0.0001", "10-15"])
def test_invalid_weight_skips_the_row(location, text):
    assert f"“{text}”" in get_skip_reasons(import_text(location, build_pet_csv("Weight (kg)", text)))[2]


def test_zero_weight_is_left_empty_with_a_notice(location):
    report = import_text(location, build_pet_csv("Weight", "0"))

    assert (list_pets()[0].weight_kg, get_notice_counts(report)) == (None, {"zero_weight": 1})


@pytest.mark.parametrize("header", ["Weight", "Birthday"])
def test_placeholders_count_as_empty(location, header):
    import_text(location, build_pet_csv(header, "N/A", "-", "unknown"))

    assert [(pet.weight_kg, pet.birth_date) for pet in list_pets()] == [(None, None)] * 3
