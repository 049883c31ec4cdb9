"""The pets that a row describes: one in columns of its own, or several listed in one cell."""

import re

from wagdesk.imports import vocabulary
from wagdesk.imports.cells import CellReader, build_cell_error, load_text
from wagdesk.imports.columns import PET_DETAIL_COLUMNS, Column, normalize_label
from wagdesk.imports.drafts import PetDraft
from wagdesk.imports.errors import InvalidRowError, quote_value
from wagdesk.imports.notices import NoticeKind
from wagdesk.pets.models import Species
from wagdesk.pets.schemas import PetInputSchema

PET_FIELDS = PetInputSchema().fields

# The full-width brackets and separators of East Asian keyboards.
ASCII_PUNCTUATION = str.maketrans("\uff08\uff09\uff0c\u3001\uff1b", "(),,;")
# One entry of "Waffles(Poodle (Toy)), Olive(Maine Coon); Rex", with the separator that follows it.
PET_LIST_ENTRY = re.compile(r"(?P<name>[^(),;|\n]*+)(\((?P<breed>([^()]|\([^()]*\))*)\))?\s*([,;|\n]|\Z)")


def read_pets(reader: CellReader) -> list[PetDraft]:
    if Column.PET_LIST in reader.row.header.indexes:
        return read_pet_list(reader)
    name = reader.row.get_text(Column.PET_NAME)
    has_details = any(reader.read_text(column) for column in PET_DETAIL_COLUMNS)
    if not has_details and name.casefold() in vocabulary.EMPTY_WORDS:
        return []
    if name.casefold() in vocabulary.EMPTY_SYMBOLS:
        raise InvalidRowError("This row has a pet's details, but the pet's name is missing.")
    return [read_pet_columns(reader, load_text(PET_FIELDS["name"], Column.PET_NAME, name))]


def read_pet_list(reader: CellReader) -> list[PetDraft]:
    text = reader.read_text(Column.PET_LIST).translate(ASCII_PUNCTUATION)
    pets = []
    position = 0
    while position < len(text):
        entry = PET_LIST_ENTRY.match(text, position)
        # A bare number under "Pets" counts them instead of naming one.
        if entry is None or text.isdecimal() or (entry["breed"] and not entry["name"].strip()):
            raise build_cell_error(Column.PET_LIST, text, "List pets like Waffles(Poodle), Olive(Siamese).")
        position = entry.end()
        if name := load_text(PET_FIELDS["name"], Column.PET_NAME, entry["name"].strip()):
            breed = load_text(PET_FIELDS["breed"], Column.BREED, (entry["breed"] or "").strip())
            pets.append(PetDraft(name, read_species(reader, name, breed), breed or None))
    return pets


def read_pet_columns(reader: CellReader, name: str) -> PetDraft:
    breed = load_text(PET_FIELDS["breed"], Column.BREED, reader.read_text(Column.BREED))
    sex_and_fixed = reader.read_choice(Column.SEX, vocabulary.SEX_AND_FIXED_BY_LABEL, "Write male or female.")
    sex, fixed_from_sex = sex_and_fixed or (None, None)
    fixed = reader.read_choice(Column.FIXED, vocabulary.FIXED_BY_LABEL, "Write yes or no.")
    birth_date = reader.read_date(Column.BIRTH_DATE)
    if birth_date and birth_date > reader.context.today:
        birth_text = reader.read_text(Column.BIRTH_DATE)
        raise build_cell_error(Column.BIRTH_DATE, birth_text, "A birthday can't be in the future.")
    return PetDraft(
        name=name,
        species=read_species(reader, name, breed),
        breed=breed or None,
        sex=sex,
        birth_date=birth_date,
        weight_kg=reader.read_weight_kg(),
        fixed=fixed_from_sex if fixed is None else fixed,
        rabies_expiry=reader.read_date(Column.RABIES_EXPIRY),
        vaccine_expiry=reader.read_date(Column.VACCINE_EXPIRY),
        notes=load_text(PET_FIELDS["notes"], Column.NOTES, reader.read_text(Column.NOTES)) or None,
    )


def read_species(reader: CellReader, name: str, breed: str) -> Species:
    """Return the stated species, else that of `breed`, else "other". The last two add a notice."""
    text = reader.read_text(Column.SPECIES)
    if species := vocabulary.SPECIES_BY_LABEL.get(normalize_label(text)):
        return species
    if not text and (species := vocabulary.find_breed_species(breed)):
        reader.add_notice(NoticeKind.SPECIES_FROM_BREED, f"{name}, {quote_value(breed)}: {species}")
        return species
    description = text or breed
    detail = f"{name}, {quote_value(description)}" if description else name
    reader.add_notice(NoticeKind.SPECIES_SET_TO_OTHER, detail)
    return Species.OTHER
