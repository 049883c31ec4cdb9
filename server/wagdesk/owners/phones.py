import re

import phonenumbers

from wagdesk.core.errors import InvalidFieldsError

PHONE_CHARACTERS = re.compile(r"[\d\s()+./–-]+")


def parse_phone(text: str, country: str) -> str | None:
    """Return the E.164 form of a number in international form or the national form of `country`."""
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_phone(text: str, country: str) -> str:
    """Return the E.164 form of `text`, or refuse the request's `phone` field."""
    phone = parse_phone(text, country)
    if phone is None:
        raise InvalidFieldsError({"phone": "Enter a full phone number, with the area code."})
    return phone


def parse_phone_fragment(text: str, country: str) -> list[str]:
    """Return the runs of E.164 digits that `text` may mean; none if it is not part of a phone number."""
    digits = phonenumbers.normalize_digits_only(text)
    if not digits or not PHONE_CHARACTERS.fullmatch(text):
        return []
    if phone := parse_phone(text, country):
        return [digits, phone.removeprefix("+")]
    # E.164 has the country code where the national form has a trunk prefix, as in 07911 and +447911.
    trunk_prefix = phonenumbers.ndd_prefix_for_region(country, strip_non_digits=True)
    if trunk_prefix and digits.startswith(trunk_prefix):
        return [digits, f"{phonenumbers.country_code_for_region(country)}{digits.removeprefix(trunk_prefix)}"]
    return [digits]
