from decimal import Decimal

import pytest

from wagdesk.core.errors import InvalidFieldsError
from wagdesk.core.money import round_money, validate_amount


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [("1.005", "USD", "1.01"), ("75", "USD", "75.00"), ("5405.4", "JPY", "5405"), ("1.2345", "KWD", "1.235")],
)
def test_amount_is_rounded_half_up_to_the_digits_of_the_currency(amount, currency, expected):
    assert str(round_money(Decimal(amount), currency)) == expected


def test_typed_amount_with_too_many_digits_is_refused():
    with pytest.raises(InvalidFieldsError):
        validate_amount(Decimal("19.99"), "JPY", "price")
