"""Partial names and contact details, for a screen that anyone can walk up to."""


def mask_name(first_name: str, last_name: str) -> str:
    """Return "Sa*** K." for Sam Keller. A first name of one or two characters shows only its first."""
    visible_length = 2 if len(first_name) > 2 else 1
    last_initial = f" {last_name[0]}." if last_name else ""
    return f"{first_name[:visible_length]}***{last_initial}"


def mask_email(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[0]}***@{domain}"


def mask_phone(phone: str) -> str:
    return f"***{phone[-2:]}"
