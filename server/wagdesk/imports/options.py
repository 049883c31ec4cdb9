"""The choices that settle what a file leaves ambiguous."""

from dataclasses import dataclass
from enum import StrEnum


class DateOrder(StrEnum):
    MDY = "mdy"
    DMY = "dmy"
    YMD = "ymd"


class WeightUnit(StrEnum):
    LB = "lb"
    KG = "kg"


@dataclass(frozen=True)
class ImportOptions:
    date_order: DateOrder | None = None
    # Applies to weights whose cell and header name no unit.
    weight_unit: WeightUnit | None = None
