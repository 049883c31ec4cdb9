"""The fake gateway's card page: its validation and rendering."""

import re
from collections.abc import Mapping
from pathlib import Path

from flask import render_template_string

from wagdesk.core.local_time import get_now
from wagdesk.payments.gateway import Card, CardPage

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
EXPIRY_PATTERN = re.compile(r"(0?[1-9]|1[0-2])/?(?:20)?([0-9]{2})")


def remove_separators(value: str) -> str:
    return re.sub(r"[\s-]", "", value)


def validate_card_form(form: Mapping[str, str]) -> dict[str, str]:
    """Return the message of each invalid field."""
    errors = {}
    if not re.fullmatch(r"[0-9]{12,19}", remove_separators(form.get("card_number", ""))):
        errors["card_number"] = "Enter the long number on your card."
    expiry = EXPIRY_PATTERN.fullmatch(remove_separators(form.get("expiry", "")))
    now = get_now()
    if expiry is None:
        errors["expiry"] = "Enter it as MM / YY."
    elif (2000 + int(expiry[2]), int(expiry[1])) < (now.year, now.month):
        errors["expiry"] = "This card has expired."
    if not re.fullmatch(r"[0-9]{3,4}", remove_separators(form.get("cvc", ""))):
        errors["cvc"] = "Enter 3 or 4 digits."
    return errors


def render_card_form(form: Mapping[str, str], errors: Mapping[str, str]) -> CardPage:
    return CardPage(render_page("card_form.html", form=form, errors=errors), has_errors=bool(errors))


def render_card_received(card: Card) -> CardPage:
    return CardPage(render_page("card_received.html", card=card))


def render_page(template_name: str, **context: object) -> str:
    return render_template_string((TEMPLATE_DIRECTORY / template_name).read_text(encoding="utf-8"), **context)
