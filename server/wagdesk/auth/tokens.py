"""Bearer tokens: the short-lived setup token and the device token, which lasts until it is revoked."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from flask import current_app
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select

from wagdesk.auth.models import Administrator, Device
from wagdesk.core.database import db
from wagdesk.core.errors import UnauthorizedError

SETUP_TOKEN_LIFETIME = timedelta(hours=1)
MAX_VERIFIED_DEVICE_TOKENS = 4096

DEVICE_QUERY = select(Device).where(Device.id == bindparam("device_id"), Device.revoked_at.is_(None))


class DeviceUnauthorizedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("device_unauthorized", "This device needs to be set up again.")


def create_setup_token(administrator: Administrator) -> str:
    return encode_subject(administrator.id, "setup", SETUP_TOKEN_LIFETIME)


def create_device_token(device: Device) -> str:
    return encode_subject(device.id, "device", lifetime=None)


def verify_setup_token(token: str) -> None:
    if decode_subject(token, "setup") is None:
        raise UnauthorizedError("setup_unauthorized", "Please sign in again.")


def get_token_device(token: str) -> Device:
    device = db.session.scalar(DEVICE_QUERY, {"device_id": get_device_id(token)})
    if device is None:
        raise DeviceUnauthorizedError
    return device


def get_device_id(token: str) -> UUID:
    """Return the id in a device token. The caller checks for revocation with `DEVICE_QUERY`."""
    return verify_device_token(token, current_app.config["SECRET_KEY"])


@lru_cache(MAX_VERIFIED_DEVICE_TOKENS)
def verify_device_token(token: str, secret_key: str) -> UUID:
    """Cached, because a device token has no expiry: its signature stays valid for the same `secret_key`."""
    device_id = decode_subject(token, "device")
    if device_id is None:
        raise DeviceUnauthorizedError
    return device_id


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
