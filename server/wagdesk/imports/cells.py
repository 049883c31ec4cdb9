"""Conversion of one row's cells to typed values."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any, TypeVar

from marshmallow import ValidationError, fields

from wagdesk.core.fields import validate_year
from wagdesk.core.local_time import format_date
from wagdesk.imports import dates, weights
from wagdesk.imports.columns import Column, normalize_label
from wagdesk.imports.csv_table import Row, Table
from wagdesk.imports.errors import ImportFileError, InvalidRowError, quote_value
from wagdesk.imports.models import ImportErrorCode
from wagdesk.imports.notices import NoticeKind, RowNotice
from wagdesk.imports.options import DateOrder, ImportOptions, WeightUnit
from wagdesk.imports.vocabulary import EMPTY_WORDS
from wagdesk.locations.models import Location
from wagdesk.pets.schemas import MAX_WEIGHT_KG

ChoiceT = TypeVar("ChoiceT")

DATE_COLUMNS = (Column.BIRTH_DATE, Column.RABIES_EXPIRY, Column.VACCINE_EXPIRY)


@dataclass(frozen=True)
class FileContext:
    """What holds for every row of a file."""

    country: str
    today: date
    date_order: DateOrder | None
    is_date_order_inferred: bool
    weight_unit: WeightUnit | None


def build_file_context(location: Location, table: Table, options: ImportOptions) -> FileContext:
    date_texts = (row.get_text(column) for row in table for column in DATE_COLUMNS)
    return FileContext(
        country=location.country,
        today=location.today,
        date_order=options.date_order or dates.infer_date_order(date_texts),
        is_date_order_inferred=options.date_order is None,
        weight_unit=weights.find_weight_unit(table.header.get_name(Column.WEIGHT)) or options.weight_unit,
    )


def build_cell_error(column: Column, text: str, remedy: str) -> InvalidRowError:
    return InvalidRowError(f"{column} {quote_value(text)}: {remedy}")


def load_text(schema_field: fields.Field[Any], column: Column, text: str) -> str:
    """Normalize and validate `text` with the field that the kiosk's own form uses."""
    try:
        return (schema_field.deserialize(text) or "") if text else ""
    except ValidationError as error:
        raise build_cell_error(column, text, error.messages[0]) from None


@dataclass
class CellReader:
    """Methods raise `InvalidRowError` for a bad value and `ImportFileError` for one that needs an option."""

    row: Row
    context: FileContext
    notices: list[RowNotice] = field(default_factory=list)

    def add_notice(self, kind: NoticeKind, detail: str) -> None:
        self.notices.append(RowNotice(kind, self.row.line_number, detail))

    def read_text(self, column: Column) -> str:
        """Return the cell's text, or "" for a placeholder such as "N/A"."""
        text = self.row.get_text(column)
        return "" if text.casefold() in EMPTY_WORDS else text

    def read_choice(self, column: Column, choices: Mapping[str, ChoiceT], remedy: str) -> ChoiceT | None:
        text = self.read_text(column)
        if not text:
            return None
        choice = choices.get(normalize_label(text))
        if choice is None:
            raise build_cell_error(column, text, remedy)
        return choice

    def read_date(self, column: Column) -> date | None:
        text = self.read_text(column)
        if not text:
            return None
        if serial_date := dates.parse_spreadsheet_serial(text):
            self.add_notice(NoticeKind.DATE_FROM_SERIAL, f"{quote_value(text)} is {format_date(serial_date)}")
            return serial_date
        value = self.choose_date_reading(text)
        if value is None:
            raise build_cell_error(column, text, "Write this date as year-month-day, like 2022-03-14.")
        try:
            validate_year(value.year)
        except ValidationError as error:
            raise build_cell_error(column, text, error.messages[0]) from None
        return value

    def choose_date_reading(self, text: str) -> date | None:
        readings = dates.find_date_readings(text)
        candidates = sorted(set(readings.values()))
        if self.context.date_order and dates.depends_on_order(text):
            value = readings.get(self.context.date_order)
            if value and len(candidates) > 1 and self.context.is_date_order_inferred:
                self.add_notice(
                    NoticeKind.DATE_ORDER_INFERRED, f"{quote_value(text)} is {format_date(value)}"
                )
            return value
        if len(candidates) > 1:
            raise ImportFileError(
                ImportErrorCode.DATE_ORDER_REQUIRED,
                f"Line {self.row.line_number}: {quote_value(text)} could be "
                f"{' or '.join(map(format_date, candidates))}. Choose the order of this file's dates.",
            )
        return candidates[0] if candidates else None

    def read_weight_kg(self) -> Decimal | None:
        text = self.read_text(Column.WEIGHT)
        if not text:
            return None
        number = weights.parse_weight_number(text)
        if number == 0:
            self.add_notice(NoticeKind.ZERO_WEIGHT, quote_value(text))
            return None
        unit = weights.find_weight_unit(text) or self.context.weight_unit
        if unit is None:
            raise ImportFileError(
                ImportErrorCode.WEIGHT_UNIT_REQUIRED,
                f"Line {self.row.line_number}: the weight {quote_value(text)} could be pounds or kilograms. "
                "Choose the unit of this file's weights.",
            )
        weight_kg = weights.convert_to_kilograms(number, unit)
        if not 0 < weight_kg <= MAX_WEIGHT_KG:
            raise build_cell_error(Column.WEIGHT, text, f"Enter a weight from 1 g to {MAX_WEIGHT_KG} kg.")
        return weight_kg
