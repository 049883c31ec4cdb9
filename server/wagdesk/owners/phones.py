import phonenumbers

from wagdesk.core.errors import InvalidFieldsError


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
