"""What an import will do or has done, for the preview, the result screen and the command."""

from dataclasses import dataclass

from wagdesk.imports.columns import Column
from wagdesk.imports.csv_table import Table, clean_cell
from wagdesk.imports.matching import Household, ImportPlan
from wagdesk.imports.notices import Notice, group_notices

MAX_SAMPLE_OWNERS = 5
MAX_HEADER_LENGTH = 100


@dataclass(frozen=True)
class UsedColumn:
    header: str
    used_as: Column


@dataclass(frozen=True, order=True, slots=True)
class SkippedRow:
    line_number: int
    reason: str


@dataclass(frozen=True)
class ImportReport:
    used_columns: list[UsedColumn]
    unused_columns: list[str]
    new_owner_count: int
    existing_owner_count: int
    new_pet_count: int
    existing_pet_count: int
    sample_owners: list[Household]
    skipped_row_count: int
    skipped_rows: list[SkippedRow]
    notices: list[Notice]


def build_report(table: Table, plan: ImportPlan, skipped_rows: list[SkippedRow]) -> ImportReport:
    headers = [" ".join(clean_cell(cell).split())[:MAX_HEADER_LENGTH] for cell in table.header.cells]
    columns_by_index = {index: column for column, index in table.header.indexes.items()}
    households = plan.listed_households.values()
    changed_households = [household for household in households if household.is_new or household.new_pets]
    new_owner_count = sum(household.is_new for household in households)
    return ImportReport(
        used_columns=[
            UsedColumn(headers[index], column) for index, column in sorted(columns_by_index.items())
        ],
        unused_columns=[
            headers[index] or f"Column {index + 1} (no name)" for index in find_unused_indexes(table)
        ],
        new_owner_count=new_owner_count,
        existing_owner_count=len(households) - new_owner_count,
        new_pet_count=sum(len(household.new_pets) for household in households),
        existing_pet_count=len(plan.listed_pet_keys & plan.stored_pet_keys),
        sample_owners=changed_households[:MAX_SAMPLE_OWNERS],
        skipped_row_count=len(skipped_rows),
        skipped_rows=sorted(skipped_rows),
        notices=group_notices(plan.notices),
    )


def find_unused_indexes(table: Table) -> list[int]:
    """Return the indexes of the columns that are not imported although they have a name or a value."""
    cells = table.header.cells
    empty_indexes = {index for index, cell in enumerate(cells) if not clean_cell(cell)}
    if empty_indexes:
        empty_indexes -= {index for row in table for index, cell in enumerate(row.cells) if cell.strip()}
    return sorted(set(range(len(cells))) - set(table.header.indexes.values()) - empty_indexes)
