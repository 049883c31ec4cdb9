import csv
import io

import pytest

from tests.imports.support import ROW_PER_PET, build_owner_csv, get_skip_reasons, import_text
from wagdesk.imports.columns import Column, match_columns
from wagdesk.imports.csv_table import read_table
from wagdesk.imports.errors import ImportFileError


def rewrite_csv(**format_options):
    output = io.StringIO()
    csv.writer(output, **format_options).writerows(csv.reader(io.StringIO(ROW_PER_PET)))
    return output.getvalue()


def read_cells(text):
    return [[row.get_text(column) for column in Column] for row in read_table(text.encode())]


def get_refusal(content):
    with pytest.raises(ImportFileError) as error_info:
        read_table(content)
    return error_info.value


EQUIVALENT_FILES = {
    "semicolons": rewrite_csv(delimiter=";"),
    "tabs": rewrite_csv(delimiter="\t"),
    "quoted_cells": rewrite_csv(quoting=csv.QUOTE_ALL),
    "separator_line": "sep=;\n" + rewrite_csv(delimiter=";"),
    "byte_order_mark": "\ufeff" + ROW_PER_PET,
    "carriage_returns": ROW_PER_PET.replace("\n", "\r"),
    "empty_rows": ROW_PER_PET.replace("\n", "\n\n, ,,\n"),
    "title_rows": '"Maple" customers; January\nName,Customer list\n\n' + ROW_PER_PET,
    "repeated_header": ROW_PER_PET + ROW_PER_PET.splitlines()[0],
    "trailing_delimiters": ROW_PER_PET.replace("\n", ",,\n"),
    "padded_cells": ROW_PER_PET.replace("Moreno", " \u200bMoreno\xa0"),
    "escaped_cells": ROW_PER_PET.replace("+1", "'+1").replace("(201) 555-0110", '="(201) 555-0110"'),
}


@pytest.mark.parametrize("variant_name", EQUIVALENT_FILES)
def test_file_variant_has_the_cells_of_the_clean_file(variant_name):
    assert read_cells(EQUIVALENT_FILES[variant_name]) == read_cells(ROW_PER_PET)


@pytest.mark.parametrize(
    ("header", "expected_column"),
    [
        (" FIRST_NAME ", Column.FIRST_NAME),
        ("Owner's surname", Column.LAST_NAME),
        ("Mobile #", Column.PHONE),
        ("phoneNumber", Column.PHONE),
        ("E-mail Address", Column.EMAIL),
        ("D.O.B.", Column.BIRTH_DATE),
        ("Weight in kg", Column.WEIGHT),
        ("Spayed/Neutered?", Column.FIXED),
        ("Rabies expiration date", Column.RABIES_EXPIRY),
    ],
)
def test_header_synonym_is_matched(header, expected_column):
    assert match_columns(["Pet name", header]) == {Column.PET_NAME: 0, expected_column: 1}


@pytest.mark.parametrize("header", ["Vet phone", "Rabies date", "Weight (g)", "Last visit"])
def test_similar_header_is_not_matched(header):
    assert match_columns(["Pet name", header]) == {Column.PET_NAME: 0}


def test_cell_phone_is_preferred_to_home_phone():
    assert match_columns(["Home phone", "Cell phone"]) == {Column.PHONE: 1, Column.FALLBACK_PHONE: 0}


def test_line_numbers_count_titles_empty_rows_and_line_breaks_in_cells():
    table = read_table(b'Customers\nName,Phone,Address\n\nAda,1,"4 Elm Road\nNewark"\nBen,2,')

    assert [row.line_number for row in table] == [4, 6]


def test_row_with_an_unquoted_delimiter_is_skipped(location):
    report = import_text(location, "Name,Phone,Pet name,Breed\nAda,2015550110,Tofu,Spaniel, Cocker")

    assert "more cells than there are column names" in get_skip_reasons(report)[2]


def test_row_of_totals_is_skipped(location):
    report = import_text(location, "Name,Phone\nAda,2015550110\nBen,2015550111\nTotal,4155550121")

    assert get_skip_reasons(report) == {4: "This is a row of totals, not a customer."}


def test_unnamed_column_is_reported_only_if_it_has_values(location):
    report = import_text(location, "Name,,Phone,\nAda,Moreno,2015550110,")

    assert report.unused_columns == ["Column 2 (no name)"]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16", "utf-16-le"])
def test_other_encoding_is_refused_with_the_way_to_save(encoding):
    assert "pick “CSV UTF-8”" in get_refusal(ROW_PER_PET.encode(encoding)).message


def test_unclosed_quote_is_refused_with_its_line():
    assert get_refusal(b'Name,Phone\nAda,1\n"Ben,2\nCy,3').message.startswith("Line 3 has a stray quotation")


def test_missing_phone_column_is_named():
    assert "no column called “Phone”" in get_refusal(b"Name,Email\nAda,ada@example.com").message


@pytest.mark.parametrize(
    ("content", "expected_code"), [(b"", "missing_columns"), (b"Name,Phone\n", "no_rows")]
)
def test_file_without_customers_is_refused(content, expected_code):
    assert get_refusal(content).code == expected_code


def test_maximum_row_count_is_accepted():
    assert read_table(build_owner_csv(100_000).encode()).row_count == 100_000


def test_larger_row_count_is_refused():
    assert get_refusal(build_owner_csv(100_001).encode()).code == "too_many_rows"
