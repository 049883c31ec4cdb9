"""Weights in pounds or kilograms, with a decimal point or comma."""

import re
import unicodedata
from decimal import Decimal

from wagdesk.imports.columns import KILOGRAMS, POUNDS, normalize_label
from wagdesk.imports.errors import InvalidRowError, quote_value
from wagdesk.imports.options import WeightUnit

KILOGRAMS_PER_UNIT = {WeightUnit.KG: Decimal(1), WeightUnit.LB: Decimal("0.45359237")}
WEIGHT = re.compile(
    rf"\+?(?P<number>(\d{{1,6}}([.,]\d*)?|[.,]\d+)(e[-+]?0?\d)?)\s*({POUNDS}|{KILOGRAMS})?\.?", re.IGNORECASE
)
# The comma in "1,200" separates either thousands or decimals.
AMBIGUOUS_NUMBER = re.compile(r"[1-9],\d{3}")


def find_weight_unit(text: str) -> WeightUnit | None:
    """Return the unit that a header or a cell names."""
    label = normalize_label(text)
    if re.search(POUNDS, label):
        return WeightUnit.LB
    return WeightUnit.KG if re.search(KILOGRAMS, label) else None


def parse_weight_number(text: str) -> Decimal:
    match = WEIGHT.fullmatch(unicodedata.normalize("NFKC", text))
    if match is None or AMBIGUOUS_NUMBER.fullmatch(match["number"]):
        raise InvalidRowError(
            f"We can't read the weight {quote_value(text)}. Write it like 24.5 lb or 11 kg."
        )
    return Decimal(match["number"].replace(",", "."))


def convert_to_kilograms(number: Decimal, unit: WeightUnit) -> Decimal:
    """Return the weight to the gram, which converts back to the same tenth of a pound."""
    return round(number * KILOGRAMS_PER_UNIT[unit], 3).normalize()
