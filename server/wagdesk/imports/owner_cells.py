"""The owner that a row describes."""

import re

from wagdesk.imports.cells import CellReader, build_cell_error, load_text
from wagdesk.imports.columns import Column
from wagdesk.imports.drafts import OwnerDraft
from wagdesk.imports.emails import BulkEmail
from wagdesk.imports.errors import InvalidRowError, quote_value
from wagdesk.imports.notices import NoticeKind
from wagdesk.owners.phones import parse_phone
from wagdesk.owners.schemas import OwnerRegistrationSchema

OWNER_FIELDS = OwnerRegistrationSchema().fields
EMAIL_FIELD = BulkEmail()

# What a spreadsheet writes once it has taken a phone number for a quantity.
SCIENTIFIC_NUMBER = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
ZERO_FRACTION_NUMBER = re.compile(r"^(\d{7,})[.,]00?$")


def read_owner(reader: CellReader) -> OwnerDraft:
    first_name, last_name = read_names(reader)
    if not first_name:
        raise InvalidRowError("The owner's first name is missing.")
    emergency_parts = [reader.read_text(Column.EMERGENCY_CONTACT), reader.read_text(Column.EMERGENCY_PHONE)]
    emergency_text = ", ".join(filter(None, emergency_parts))
    emergency_contact = load_text(OWNER_FIELDS["emergency_contact"], Column.EMERGENCY_CONTACT, emergency_text)
    return OwnerDraft(
        first_name=load_text(OWNER_FIELDS["first_name"], Column.FIRST_NAME, first_name),
        last_name=load_text(OWNER_FIELDS["last_name"], Column.LAST_NAME, last_name),
        phone=read_phone(reader),
        email=load_text(EMAIL_FIELD, Column.EMAIL, reader.read_text(Column.EMAIL)) or None,
        emergency_contact=emergency_contact or None,
    )


def read_names(reader: CellReader) -> tuple[str, str]:
    """Return the first and last name, from their own columns or from "Sam Keller" or "Keller, Sam"."""
    full_name = reader.row.get_text(Column.FULL_NAME)
    last_name = reader.row.get_text(Column.LAST_NAME)
    if not full_name:
        return reader.row.get_text(Column.FIRST_NAME), last_name
    if last_name:
        return full_name.removesuffix(f" {last_name}").removeprefix(f"{last_name},"), last_name

    words = full_name.split()
    if "," in full_name:
        last_name, _, first_name = (part.strip() for part in full_name.partition(","))
    elif len(words) > 1:
        first_name, last_name = " ".join(words[:-1]), words[-1]
    else:
        first_name = full_name
    if len(words) > 2:
        detail = f"first name {quote_value(first_name)}, last name {quote_value(last_name)}"
        reader.add_notice(NoticeKind.NAME_SPLIT, detail)
    return first_name, last_name


def read_phone(reader: CellReader) -> str:
    text = reader.read_text(Column.PHONE) or reader.read_text(Column.FALLBACK_PHONE)
    if not text:
        raise InvalidRowError("The phone number is missing. Owners need one to use the kiosk.")
    if SCIENTIFIC_NUMBER.fullmatch(text):
        raise build_cell_error(
            Column.PHONE, text, "A spreadsheet shortened this number. Format the column as text."
        )
    phone = parse_phone(ZERO_FRACTION_NUMBER.sub(r"\1", text), reader.context.country)
    if phone is None:
        raise build_cell_error(Column.PHONE, text, "Enter one full phone number, with the area code.")
    return phone
