import hashlib
import hmac
from uuid import UUID

from flask import current_app


def hash_staff_pin(location_id: UUID, pin: str) -> str:
    """Return a keyed, deterministic hash, so that one indexed query finds the holder of `pin`."""
    key = current_app.config["PIN_HMAC_KEY"].encode()
    return hmac.new(key, f"{location_id}:{pin}".encode(), hashlib.sha256).hexdigest()
