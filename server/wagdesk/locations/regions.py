"""The countries, currencies and time zones that a location can choose from."""

from dataclasses import dataclass
from functools import cache
from zoneinfo import available_timezones

import phonenumbers
from babel import Locale
from babel.numbers import get_territory_currencies

ENGLISH = Locale("en")
VALID_TIMEZONES = frozenset(available_timezones())
# Other names, such as "US/Eastern" and "Etc/GMT+5", are accepted but not offered.
OFFERED_TIMEZONE_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    currency: str


@dataclass(frozen=True)
class Currency:
    code: str
    name: str


@dataclass(frozen=True)
class RegionOptions:
    countries: list[Country]
    currencies: list[Currency]
    timezones: list[str]


@cache
def get_region_options() -> RegionOptions:
    currencies_by_country = {code: get_territory_currencies(code) for code in phonenumbers.SUPPORTED_REGIONS}
    countries = [
        Country(code, ENGLISH.territories[code], currency_codes[0])
        for code, currency_codes in currencies_by_country.items()
        if currency_codes
    ]
    currencies = {
        Currency(code, ENGLISH.currencies[code]) for codes in currencies_by_country.values() for code in codes
    }
    timezones = [name for name in VALID_TIMEZONES if name.startswith(OFFERED_TIMEZONE_AREAS)]
    return RegionOptions(
        countries=sorted(countries, key=lambda country: country.name),
        currencies=sorted(currencies, key=lambda currency: currency.name),
        timezones=sorted(timezones),
    )
