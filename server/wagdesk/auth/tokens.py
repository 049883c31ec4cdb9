"""Bearer tokens: the short-lived setup token and the device token, which lasts until it is revoked."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from wagdesk.auth.models import Administrator, Device
from wagdesk.core.database import db
from wagdesk.core.errors import UnauthorizedError

SETUP_TOKEN_LIFETIME = timedelta(hours=1)


def create_setup_token(administrator: Administrator) -> str:
    return encode_subject(administrator.id, "setup", SETUP_TOKEN_LIFETIME)


def create_device_token(device: Device) -> str:
    return encode_subject(device.id, "device", lifetime=None)


def verify_setup_token(token: str) -> None:
    if decode_subject(token, "setup") is None:
        raise UnauthorizedError("setup_unauthorized", "Please sign in again.")


def get_token_device(token: str) -> Device:
    device_id = decode_subject(token, "device")
    device = db.session.get(Device, device_id) if device_id else None
    if device is None or device.revoked_at is not None:
        raise UnauthorizedError("device_unauthorized", "This device needs to be set up again.")
    return device


def encode_subject(subject_id: UUID, scope: str, lifetime: timedelta | None) -> str:
    token: str = create_access_token(
        str(subject_id), expires_delta=lifetime or False, additional_claims={"scope": scope}
    )
    return token


def decode_subject(token: str, expected_scope: str) -> UUID | None:
    """Return the id in a valid `token` of `expected_scope`, else None."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    return UUID(claims["sub"]) if claims.get("scope") == expected_scope else None
