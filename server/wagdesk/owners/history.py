"""Entries in an owner's change history. They keep the previous value, so a wrong edit can be undone."""

from collections.abc import Mapping
from typing import Any

from wagdesk.audit.operations import Actor, record_change
from wagdesk.owners.models import Owner

OWNER_AT_KIOSK = Actor("Owner at the kiosk")

LABELS_BY_ATTRIBUTE = {
    "first_name": "first name",
    "last_name": "last name",
    "phone": "phone number",
    "email": "e-mail address",
    "emergency_contact": "emergency contact",
}


def record_owner_changes(actor: Actor, owner: Owner, previous_values: Mapping[str, Any]) -> None:
    for attribute_name, previous_value in previous_values.items():
        summary = describe_change(attribute_name, previous_value, getattr(owner, attribute_name))
        record_change(actor, owner, summary)


def describe_change(attribute_name: str, previous_value: object, new_value: object) -> str:
    if attribute_name == "waiver_accepted_at":
        return "Marked the waiver as accepted"
    label = LABELS_BY_ATTRIBUTE[attribute_name]
    if previous_value is None:
        return f"Added the {label} {new_value}"
    if new_value is None:
        return f"Removed the {label} {previous_value}"
    return f"Changed the {label} from {previous_value} to {new_value}"
