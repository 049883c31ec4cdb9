"""Request fields with bounded input and messages worded for users."""

import re
import unicodedata
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Any

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

REQUIRED_MESSAGE = "This is required."
MAX_AMOUNT = Decimal(99_999_999)
MAX_LIST_LENGTH = 50

# Control characters other than tab and line breaks, and surrogates, which PostgreSQL cannot store.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


class Text(fields.String):
    """Trimmed text, on one line unless `multiline`. With `allow_none`, blank text loads as None."""

    def __init__(self, max_length: int = 100, *, multiline: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.multiline = multiline
        self.validators.insert(0, validate.Length(max=max_length, error="Use {max} characters or fewer."))
        if not self.allow_none:
            self.validators.insert(0, validate.Length(min=1, error=REQUIRED_MESSAGE))

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        if isinstance(value, str):
            value = normalize_text(value, multiline=self.multiline) or None
        return super().deserialize(value, *args, **kwargs)


def normalize_text(value: str, *, multiline: bool = False) -> str:
    if FORBIDDEN_CHARACTERS.search(value):
        raise ValidationError("This contains a character that we can't save.")
    composed_value = unicodedata.normalize("NFC", value)
    return composed_value.strip() if multiline else " ".join(composed_value.split())


class Email(Text):
    """An e-mail address, loaded in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(*args, **kwargs))


def normalize_email(value: str) -> str:
    try:
        # The mail transport has no SMTPUTF8, which a local part outside ASCII would need.
        address = validate_email(
            value, allow_smtputf8=False, check_deliverability=False, test_environment=True
        )
    except EmailNotValidError:
        raise ValidationError("Enter an e-mail address like name@example.com.") from None
    return address.normalized.lower()


class Digits(fields.String):
    """A PIN or another code of ASCII digits, whose leading zeros count."""

    def __init__(self, min_length: int, max_length: int, **kwargs: Any) -> None:
        length = str(min_length) if min_length == max_length else f"{min_length} to {max_length}"
        pattern = rf"^[0-9]{{{min_length},{max_length}}}$"
        super().__init__(validate=validate.Regexp(pattern, error=f"Enter {length} digits."), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).strip()


class BoundedInteger(fields.Integer):
    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        bounds = validate.Range(minimum, maximum, error="Enter a whole number from {min} to {max}.")
        super().__init__(strict=True, validate=bounds, **kwargs)


class DecimalString(fields.Decimal):
    """A decimal in plain notation, sent as a string. Loads values from 0 to `maximum`."""

    PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,6})?$"

    def __init__(self, maximum: Decimal = MAX_AMOUNT, **kwargs: Any) -> None:
        super().__init__(as_string=True, **kwargs)
        self.maximum = maximum

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        if not re.fullmatch(self.PATTERN, str(value)):
            raise ValidationError("Enter a number like 12.5.")
        number = super()._deserialize(value, *args, **kwargs)
        if number > self.maximum:
            raise ValidationError("That number is too large.")
        return number


class CalendarDate(fields.Date):
    """A date far enough from the limits of `date` for arithmetic and time zone conversion."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> date:
        value = super()._deserialize(*args, **kwargs)
        validate_year(value.year)
        return value


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 timestamp with an offset, loaded in UTC."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        value = super()._deserialize(*args, **kwargs)
        validate_year(value.year)
        return value.astimezone(UTC)


def validate_year(year: int) -> None:
    if not 1900 <= year <= 2200:
        raise ValidationError("Check the year of this date.")


class UniqueList(fields.List[Any]):
    """A list of at most `MAX_LIST_LENGTH` items, loaded in order without repeats."""

    def __init__(self, item_field: fields.Field[Any], *, min_length: int = 0, **kwargs: Any) -> None:
        length = validate.Length(min_length, MAX_LIST_LENGTH, error="Choose from {min} to {max} items.")
        super().__init__(item_field, validate=length, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> list[Any]:
        return list(dict.fromkeys(super()._deserialize(*args, **kwargs)))
