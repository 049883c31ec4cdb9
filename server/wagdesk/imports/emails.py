"""Validation of many e-mail addresses, which mostly share a few domains."""

import re
from functools import lru_cache
from typing import Any

from wagdesk.core.fields import Email, normalize_email

# Letters and digits joined by single punctuation marks form a local part that is valid at any domain.
PLAIN_ADDRESS = re.compile(r"(?P<local_part>[A-Za-z0-9]+([._+-][A-Za-z0-9]+)*)@(?P<domain>[A-Za-z0-9.-]+)")
# An address of this length is within the limits on both the local part and the whole.
MAX_PLAIN_ADDRESS_LENGTH = 64


class BulkEmail(Email):
    """Loads what `Email` loads, but validates each domain, which is most of the cost, only once."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        match = PLAIN_ADDRESS.fullmatch(value) if len(value) <= MAX_PLAIN_ADDRESS_LENGTH else None
        if match is None:
            return super()._deserialize(value, *args, **kwargs)
        return f"{match['local_part'].lower()}@{normalize_domain(match['domain'])}"


@lru_cache(maxsize=4_096)
def normalize_domain(domain: str) -> str:
    return normalize_email(f"name@{domain}").removeprefix("name@")
