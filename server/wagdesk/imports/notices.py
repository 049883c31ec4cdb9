"""Everything that the import infers or leaves out of a row that it accepts."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum

MAX_NOTICE_EXAMPLES = 10


class NoticeKind(StrEnum):
    SPECIES_FROM_BREED = "species_from_breed"
    SPECIES_SET_TO_OTHER = "species_set_to_other"
    DATE_ORDER_INFERRED = "date_order_inferred"
    DATE_FROM_SERIAL = "date_from_serial"
    ZERO_WEIGHT = "zero_weight"
    NAME_SPLIT = "name_split"
    CONTACTS_KEPT = "contacts_kept"
    REPEATED_PET = "repeated_pet"


NOTICE_MESSAGES = {
    NoticeKind.SPECIES_FROM_BREED: "The species is missing, so we took it from the breed.",
    NoticeKind.SPECIES_SET_TO_OTHER: "Nothing says dog or cat, so the species is set to “other”.",
    NoticeKind.DATE_ORDER_INFERRED: "These dates were read in the same order as the file's other dates.",
    NoticeKind.DATE_FROM_SERIAL: "These numbers were read as a spreadsheet's dates.",
    NoticeKind.ZERO_WEIGHT: "A weight of 0 is left empty.",
    NoticeKind.NAME_SPLIT: "These longer names were split into a first and a last name.",
    NoticeKind.CONTACTS_KEPT: "These details differ from what we already have, so they aren't used.",
    NoticeKind.REPEATED_PET: "These pets are listed again for the same owner. We use the first listing.",
}


@dataclass(frozen=True, slots=True)
class RowNotice:
    kind: NoticeKind
    line_number: int
    detail: str


@dataclass
class Notice:
    """All notices of one kind: their `count`, and the first few as `examples`."""

    kind: NoticeKind
    message: str
    count: int = 0
    examples: list[RowNotice] = field(default_factory=list)


def group_notices(row_notices: Iterable[RowNotice]) -> list[Notice]:
    notices = {kind: Notice(kind, message) for kind, message in NOTICE_MESSAGES.items()}
    for row_notice in row_notices:
        notice = notices[row_notice.kind]
        notice.count += 1
        if len(notice.examples) < MAX_NOTICE_EXAMPLES:
            notice.examples.append(row_notice)
    return [notice for notice in notices.values() if notice.count]
