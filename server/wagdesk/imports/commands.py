import sys
from collections.abc import Iterator
from typing import BinaryIO
from uuid import UUID

import click
from flask import Blueprint

from wagdesk.core.database import db
from wagdesk.core.errors import ApiError
from wagdesk.core.transactions import commit_transaction
from wagdesk.imports.csv_table import MAX_FILE_BYTES, read_table
from wagdesk.imports.drafts import PetDraft
from wagdesk.imports.importer import import_table
from wagdesk.imports.models import ImportErrorCode
from wagdesk.imports.options import DateOrder, ImportOptions, WeightUnit
from wagdesk.imports.reports import ImportReport
from wagdesk.locations.models import Location

OPTION_HINTS: dict[str, str] = {
    ImportErrorCode.DATE_ORDER_REQUIRED: f" Pass --date-order {'|'.join(DateOrder)}.",
    ImportErrorCode.WEIGHT_UNIT_REQUIRED: f" Pass --weight-unit {'|'.join(WeightUnit)}.",
}

blueprint = Blueprint("import_commands", __name__, cli_group=None)


@blueprint.cli.command("import-owners")
@click.argument("file", type=click.File("rb"))
@click.option("--location-id", type=click.UUID, required=True)
@click.option("--dry-run", is_flag=True, help="Print the preview and save nothing.")
@click.option(
    "--date-order", type=click.Choice(DateOrder, case_sensitive=False), help="Order of dates like 01/02/2024."
)
@click.option(
    "--weight-unit",
    type=click.Choice(WeightUnit, case_sensitive=False),
    help="Unit of weights that name none.",
)
def import_owners(
    file: BinaryIO,
    location_id: UUID,
    dry_run: bool,
    date_order: DateOrder | None,
    weight_unit: WeightUnit | None,
) -> None:
    """Import owners and their pets from a CSV file, in one transaction."""
    location = db.session.get(Location, location_id)
    if location is None:
        raise click.BadParameter(f"Location {location_id} does not exist.", param_hint="--location-id")
    try:
        table = read_table(file.read(MAX_FILE_BYTES + 1))
        with click.progressbar(length=100, file=sys.stderr, hidden=not sys.stderr.isatty()) as progress_bar:
            report = import_table(
                location,
                table,
                ImportOptions(date_order, weight_unit),
                dry_run=dry_run,
                report_progress=lambda percent: progress_bar.update(percent - progress_bar.pos),
            )
            commit_transaction()
            progress_bar.update(100 - progress_bar.pos)
    except ApiError as error:
        raise click.ClickException(error.message + OPTION_HINTS.get(error.code, "")) from None
    click.echo("\n".join(format_report(report)))
    click.echo("Dry run: nothing was saved." if dry_run else "Import complete.")


def format_report(report: ImportReport) -> Iterator[str]:
    yield "Columns used:"
    yield from (f"  {column.header} -> {column.used_as}" for column in report.used_columns)
    yield f"Columns not used: {', '.join(report.unused_columns) or 'none'}"
    yield f"Owners: {report.new_owner_count} new, {report.existing_owner_count} already present"
    yield f"Pets: {report.new_pet_count} new, {report.existing_pet_count} already present"
    for household in report.sample_owners:
        owner = household.owner
        details = [owner.full_name, owner.phone, owner.email, owner.emergency_contact]
        yield f"Sample: {', '.join(filter(None, details))}"
        yield from (f"  {format_pet(pet)}" for pet in household.new_pets)
    for notice in report.notices:
        yield f"Notice: {notice.message} ({notice.count} in total)"
        yield from (f"  Line {example.line_number}: {example.detail}" for example in notice.examples)
    yield f"Skipped rows: {report.skipped_row_count}"
    yield from (f"  Line {row.line_number}: {row.reason}" for row in report.skipped_rows)


def format_pet(pet: PetDraft) -> str:
    details = [
        pet.species,
        pet.breed,
        f"born {pet.birth_date}" if pet.birth_date else None,
        f"{pet.weight_kg:f} kg" if pet.weight_kg else None,
        f"rabies expiry {pet.rabies_expiry}" if pet.rabies_expiry else None,
    ]
    return f"{pet.name}: {'; '.join(filter(None, details))}"
