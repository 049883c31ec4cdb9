"""The words that have a fixed meaning in customer lists. Labels are as `normalize_label` returns them."""

import re
from functools import lru_cache

from wagdesk.pets.breeds import BREEDS_BY_SPECIES
from wagdesk.pets.models import Sex, Species

# These mean "no value" in any column. The further `EMPTY_WORDS` are also real names, such as Na and Null.
EMPTY_SYMBOLS = {"", "-", "--", "–", "—", "?", "n/a", "#n/a", "\\n"}
EMPTY_WORDS = EMPTY_SYMBOLS | {"na", "n.a.", "nan", "none", "null", "unknown", "0000-00-00"}

TOTAL_ROW_LABELS = {"total", "totals", "subtotal", "grandtotal"}

SPECIES_BY_LABEL = {
    **dict.fromkeys(["dog", "dogs", "canine", "puppy", "k9"], Species.DOG),
    **dict.fromkeys(["cat", "cats", "feline", "kitten"], Species.CAT),
    "other": Species.OTHER,
}

FIXED_BY_LABEL = {
    **dict.fromkeys(["yes", "y", "true", "t", "1", "x", "spayed", "neutered", "fixed", "altered"], True),
    **dict.fromkeys(["no", "n", "false", "f", "0", "intact", "unaltered"], False),
}

# Veterinary lists record the sex and whether the pet is fixed in one cell.
SEX_AND_FIXED_BY_LABEL: dict[str, tuple[Sex, bool | None]] = {
    **dict.fromkeys(["female", "f", "girl"], (Sex.FEMALE, None)),
    **dict.fromkeys(["male", "m", "boy"], (Sex.MALE, None)),
    **dict.fromkeys(["spayedfemale", "femalespayed", "fs", "sf"], (Sex.FEMALE, True)),
    **dict.fromkeys(["neuteredmale", "maleneutered", "mn", "nm"], (Sex.MALE, True)),
    **dict.fromkeys(["intactfemale", "femaleintact"], (Sex.FEMALE, False)),
    **dict.fromkeys(["intactmale", "maleintact"], (Sex.MALE, False)),
}

CROSSBREED_WORDS = {"mix", "cross", "x"}


@lru_cache(maxsize=4_096)
def find_breed_species(breed: str) -> Species | None:
    """Return the one species whose suggestions list `breed`. "Mixed breed" is in two lists, so has none."""
    breed_words = split_breed_words(breed)
    matches = [
        species
        for species, suggestions in BREEDS_BY_SPECIES.items()
        if breed_words in map(split_breed_words, suggestions)
    ]
    return matches[0] if len(matches) == 1 else None


@lru_cache(maxsize=4_096)
def split_breed_words(breed: str) -> frozenset[str]:
    """Return the same set for "Jack Russell Terrier" and "terrier, Jack Russell (mix)"."""
    return frozenset(re.findall(r"\w+", breed.casefold())) - CROSSBREED_WORDS
