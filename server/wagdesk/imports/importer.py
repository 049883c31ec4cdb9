"""The import itself, shared by the Admin routes and `flask import-owners`."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import func, select

from wagdesk.core.database import db
from wagdesk.imports.bulk_insert import insert_households
from wagdesk.imports.cells import CellReader, FileContext, build_file_context
from wagdesk.imports.columns import normalize_label
from wagdesk.imports.csv_table import Row, Table, has_text
from wagdesk.imports.drafts import ParsedRow
from wagdesk.imports.errors import InvalidRowError
from wagdesk.imports.matching import create_empty_plan
from wagdesk.imports.options import ImportOptions
from wagdesk.imports.owner_cells import read_owner
from wagdesk.imports.pet_cells import read_pets
from wagdesk.imports.reports import ImportReport, SkippedRow, build_report
from wagdesk.imports.vocabulary import TOTAL_ROW_LABELS
from wagdesk.locations.models import Location

BATCH_SIZE = 1_000
# The share of an import's duration that is spent before the first insert.
PARSING_PERCENT = 70


def import_table(
    location: Location,
    table: Table,
    options: ImportOptions,
    *,
    dry_run: bool,
    report_progress: Callable[[int], None] = lambda percent: None,
) -> ImportReport:
    """Insert the new owners and pets of `table` in the caller's transaction, unless `dry_run`."""
    context = build_file_context(location, table, options)
    parsing_percent = 100 if dry_run else PARSING_PERCENT
    parsed_rows, skipped_rows = [], []
    for index, row in enumerate(table):
        if index % BATCH_SIZE == 0:
            report_progress(parsing_percent * index // table.row_count)
        try:
            parsed_rows.append(parse_row(row, context))
        except InvalidRowError as error:
            skipped_rows.append(SkippedRow(row.line_number, str(error)))

    if not dry_run:
        lock_imports(location.id)
    plan = create_empty_plan(location.id, [parsed_row.owner for parsed_row in parsed_rows])
    for parsed_row in parsed_rows:
        try:
            plan.add_row(parsed_row)
        except InvalidRowError as error:
            skipped_rows.append(SkippedRow(parsed_row.line_number, str(error)))

    if not dry_run:
        households = list(plan.listed_households.values())
        for index in range(0, len(households), BATCH_SIZE):
            report_progress(PARSING_PERCENT + (100 - PARSING_PERCENT) * index // len(households))
            insert_households(location.id, households[index : index + BATCH_SIZE])
    return build_report(table, plan, skipped_rows)


def parse_row(row: Row, context: FileContext) -> ParsedRow:
    if has_text(row.cells[len(row.header.cells) :]):
        raise InvalidRowError(
            "This row has more cells than there are column names. "
            "Put quotation marks around any cell that contains the separator."
        )
    # A spreadsheet's sum of phone numbers can itself be a valid phone number.
    if normalize_label(row.cells[0]) in TOTAL_ROW_LABELS:
        raise InvalidRowError("This is a row of totals, not a customer.")
    reader = CellReader(row, context)
    return ParsedRow(row.line_number, read_owner(reader), read_pets(reader), reader.notices)


def lock_imports(location_id: UUID) -> None:
    """Serialize a location's imports until the transaction ends; kiosks are not blocked.

    No constraint makes a pet's name unique, so two concurrent imports would each add the same pet.
    """
    lock_key = func.hashtextextended(f"owner_imports:{location_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
