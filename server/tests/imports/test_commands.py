from uuid import uuid4

import pytest

from tests.imports.support import ROW_PER_PET, build_pet_csv, list_pets
from tests.support import count_rows
from wagdesk.owners.models import Owner


@pytest.fixture
def run_import(app, database, location, tmp_path):
    def run_command(text, *options, location_id=location.id):
        csv_path = tmp_path / "customers.csv"
        csv_path.write_text(text, encoding="utf-8")
        arguments = ["import-owners", str(csv_path), "--location-id", str(location_id), *options]
        result = app.test_cli_runner().invoke(args=arguments)
        # The command shares the test's session, so this leaves only what it committed.
        database.rollback()
        return result

    return run_command


def test_command_imports_the_file(run_import):
    assert (run_import(ROW_PER_PET).exit_code, count_rows(Owner)) == (0, 2)


def test_dry_run_prints_the_preview_and_saves_nothing(run_import):
    result = run_import(ROW_PER_PET, "--dry-run")

    assert "Owners: 2 new, 0 already present" in result.output
    assert count_rows(Owner) == 0


def test_every_skipped_row_is_printed(run_import):
    assert run_import("Name,Phone\n" + "Ada,12\n" * 600).output.count("Phone “12”") == 600


def test_ambiguous_file_fails_and_names_the_option(run_import):
    result = run_import(build_pet_csv("Birthday", "01/02/2024"))

    assert (result.exit_code, count_rows(Owner)) == (1, 0)
    assert "Pass --date-order mdy|dmy|ymd." in result.output


def test_options_are_applied(run_import):
    text = "Name,Phone,Pet name,Birthday,Weight\nAda,2015550110,Fig,01/02/2024,4"

    run_import(text, "--date-order", "dmy", "--weight-unit", "kg")

    assert [(str(pet.birth_date), pet.weight_kg) for pet in list_pets()] == [("2024-02-01", 4)]


def test_unknown_location_is_refused(run_import):
    result = run_import(ROW_PER_PET, location_id=uuid4())

    assert result.exit_code == 2
    assert "does not exist" in result.output
