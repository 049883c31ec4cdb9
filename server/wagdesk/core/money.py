"""Amounts in a currency's own number of digits. PostgreSQL's `numeric` keeps that scale when stored."""

from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_currency, get_currency_precision

from wagdesk.core.errors import InvalidFieldsError


def round_money(amount: Decimal | int, currency: str) -> Decimal:
    smallest_unit = Decimal(1).scaleb(-get_currency_precision(currency))
    return Decimal(amount).quantize(smallest_unit, rounding=ROUND_HALF_UP)


def validate_amount(amount: Decimal, currency: str, field_name: str) -> Decimal:
    """Return a typed `amount` at the scale of `currency`, refusing one that rounding would change."""
    rounded_amount = round_money(amount, currency)
    if rounded_amount != amount:
        raise InvalidFieldsError({field_name: f"Enter an amount like {rounded_amount}."})
    return rounded_amount


def format_money(amount: Decimal, currency: str) -> str:
    return format_currency(amount, currency, locale="en_US")
