"""Matching of a file's headers to the fields that Wagdesk stores."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum


class Column(StrEnum):
    """What a column is used as. The values are the labels that the preview shows."""

    FIRST_NAME = "First name"
    LAST_NAME = "Last name"
    FULL_NAME = "Full name"
    PHONE = "Phone"
    FALLBACK_PHONE = "Phone, when the main one is empty"
    EMAIL = "E-mail"
    EMERGENCY_CONTACT = "Emergency contact"
    EMERGENCY_PHONE = "Emergency contact's phone"
    PET_LIST = "Pets and their breeds"
    PET_NAME = "Pet name"
    SPECIES = "Species"
    BREED = "Breed"
    SEX = "Sex"
    BIRTH_DATE = "Pet's birthday"
    WEIGHT = "Weight"
    FIXED = "Spayed or neutered"
    RABIES_EXPIRY = "Rabies expiry"
    VACCINE_EXPIRY = "Vaccine expiry"
    NOTES = "Pet notes"


# Without a pet name column these describe the customer, or no pet in particular.
PET_DETAIL_COLUMNS = (
    Column.SPECIES,
    Column.BREED,
    Column.SEX,
    Column.BIRTH_DATE,
    Column.WEIGHT,
    Column.FIXED,
    Column.RABIES_EXPIRY,
    Column.VACCINE_EXPIRY,
    Column.NOTES,
)

OWNER = "((pet)?(owner|parent)|customer|client|contact)s?"
PET = "(pet|animal|patient|dog|cat)s?"
PHONE = "(phone|telephone|tel|ph)"
NUMBER = "(number|num|no)?"
EXPIRY = "(expiry|expiration|expires|exp|due|validuntil)(date|on)?"
VACCINE = "(vaccine|vaccination|vax|shot)s?"
POUNDS = "lbs?|pounds?"
KILOGRAMS = "kgs?|kilos?|kilograms?"

# Matched against normalized headers. Each column takes the first free header of its earliest pattern.
HEADER_PATTERNS = [
    (Column.FIRST_NAME, f"({OWNER})?(first(name)?|givenname|forename|fname)"),
    (Column.LAST_NAME, f"({OWNER})?(last(name)?|familyname|surname|lname)"),
    (Column.FULL_NAME, f"{OWNER}(full)?name|fullname|(pet)?owner|petparent|customer|client"),
    (Column.FULL_NAME, "name"),
    (Column.PHONE, f"({OWNER})?(cell|cellular|mobile){PHONE}?{NUMBER}|{PHONE}(cell|mobile)"),
    (Column.PHONE, f"({OWNER}|primary|main)?{PHONE}{NUMBER}1?"),
    (Column.PHONE, f"(primary|main)contact{NUMBER}|contact(number|no)"),
    (Column.PHONE, f"home{PHONE}{NUMBER}"),
    (Column.FALLBACK_PHONE, f"({OWNER}|primary|main|home)?{PHONE}{NUMBER}[12]?"),
    (Column.FALLBACK_PHONE, f"(additional|secondary|alternate|alt|other|work)({PHONE}|contact){NUMBER}"),
    (Column.EMAIL, f"({OWNER}|primary|main)?e?mail(address)?1?"),
    (Column.EMERGENCY_CONTACT, "emergency(contact)?(name|info|details)?"),
    (Column.EMERGENCY_PHONE, f"emergency(contact)?({PHONE}{NUMBER}|number)"),
    (Column.PET_LIST, "pets|petnames|pets(names?)?(and)?breeds?|petnames?(and)?breeds?"),
    (Column.PET_NAME, f"{PET}(name)?"),
    (Column.SPECIES, f"({PET})?species|{PET}(type|kind)|(type|kind)of{PET}"),
    (Column.BREED, f"({PET}|primary)?breeds?(name)?"),
    (Column.SEX, f"({PET})?(sex|gender)"),
    (Column.BIRTH_DATE, f"({PET})?(birthday|birthdate|dateofbirth|dob|born)"),
    (Column.WEIGHT, f"({PET})?(weight|wt)(in)?({POUNDS}|{KILOGRAMS})?"),
    (Column.FIXED, "(is)?(fixed|altered|desexed|sterili[sz]ed|spayed|neutered|spay(ed)?(or)?neuter(ed)?)"),
    (Column.RABIES_EXPIRY, f"rabies({VACCINE})?{EXPIRY}"),
    (Column.VACCINE_EXPIRY, f"({VACCINE}|dhpp|dhlpp|da2pp|fvrcp|distemper){EXPIRY}"),
    (Column.NOTES, f"{PET}(notes?|comments?)"),
    (Column.NOTES, "notes?|comments?"),
]


def normalize_label(text: str) -> str:
    """Return the letters and digits of `text` in lower case, so that spelling variants compare equal."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def match_columns(headers: Sequence[str]) -> dict[Column, int]:
    """Return the index in `headers` of each column that the import uses."""
    labels = [normalize_label(header) for header in headers]
    indexes: dict[Column, int] = {}
    for column, pattern in HEADER_PATTERNS:
        for index, label in enumerate(labels):
            if label and index not in indexes.values() and re.fullmatch(pattern, label):
                indexes.setdefault(column, index)

    if Column.FIRST_NAME in indexes:
        indexes.pop(Column.FULL_NAME, None)
    if Column.PET_NAME not in indexes:
        # "pet(breed)" lists pets, although it normalizes to the same label as "Pet breed".
        if Column.BREED in indexes and re.search("[(\uff08]", headers[indexes[Column.BREED]]):
            indexes.setdefault(Column.PET_LIST, indexes[Column.BREED])
        return {column: index for column, index in indexes.items() if column not in PET_DETAIL_COLUMNS}
    indexes.pop(Column.PET_LIST, None)
    return indexes
