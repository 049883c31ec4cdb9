"""CSV files for spreadsheets."""

import csv
import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from marshmallow import fields

from wagdesk.core.schemas import ResponseSchema

FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")
# Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
BYTE_ORDER_MARK = "\ufeff"


@dataclass(frozen=True)
class CsvExport:
    file_name: str
    content: str


class CsvExportSchema(ResponseSchema):
    file_name = fields.String()
    content = fields.String()


def build_csv_export(file_name: str, header: Sequence[str], rows: Iterable[Sequence[object]]) -> CsvExport:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(header)
    writer.writerows([escape_formula(cell) for cell in row] for row in rows)
    return CsvExport(file_name, BYTE_ORDER_MARK + output.getvalue())


def escape_formula(cell: object) -> object:
    """Prefix text that a spreadsheet would evaluate. Numbers, negative ones included, stay numbers."""
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell
