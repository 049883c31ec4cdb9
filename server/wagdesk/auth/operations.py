import secrets
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from wagdesk.auth import lockouts, sessions, tokens
from wagdesk.auth.models import Administrator, Device, DeviceRole, SessionKind
from wagdesk.core.database import db
from wagdesk.core.records import insert_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import get_location


@dataclass(frozen=True)
class DeviceBinding:
    id: UUID
    token: str
    role: DeviceRole
    location: Location


def find_administrator(email: str) -> Administrator | None:
    return db.session.scalar(select(Administrator).where(Administrator.email == email))


def create_administrator(email: str, password: str) -> Administrator:
    return insert_record(Administrator(email=email, password_hash=generate_password_hash(password)))


def set_password(administrator: Administrator, password: str) -> None:
    administrator.password_hash = generate_password_hash(password)
    lockouts.clear_lockout(lockouts.SIGN_IN, administrator.email)


def log_in(email: str, password: str) -> str:
    """Return a setup token for the administrator with these credentials."""

    def verify_password() -> Administrator | None:
        administrator = find_administrator(email)
        password_hash = administrator.password_hash if administrator else get_dummy_password_hash()
        return administrator if check_password_hash(password_hash, password) else None

    return tokens.create_setup_token(lockouts.verify_attempt(lockouts.SIGN_IN, email, verify_password))


@cache
def get_dummy_password_hash() -> str:
    """Return a hash to check for unknown e-mails, so that response time does not reveal which ones exist."""
    return generate_password_hash(secrets.token_urlsafe())


def bind_device(location_id: UUID, name: str, role: DeviceRole) -> DeviceBinding:
    location = get_location(location_id)
    device = insert_record(Device(location=location, name=name, role=role))
    return DeviceBinding(device.id, tokens.create_device_token(device), role, location)


def unlock_admin(device: Device, pin: str) -> str:
    """Return an admin session token. Failures lock this device only, so a manager can use another."""
    pin_hash = device.location.admin_pin_hash
    lockouts.verify_attempt(lockouts.ADMIN_PIN, device.id, lambda: check_password_hash(pin_hash, pin))
    return sessions.open_session(device, SessionKind.ADMIN)
