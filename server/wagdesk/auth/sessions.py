"""Owner, staff and admin sessions."""

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, update

from wagdesk.auth.models import AccessSession, Device, DeviceRole, SessionKind
from wagdesk.auth.tokens import DEVICE_QUERY, DeviceUnauthorizedError, get_device_id
from wagdesk.core.database import NOW_PARAMETER, db
from wagdesk.core.errors import UnauthorizedError
from wagdesk.core.local_time import get_day_bounds, get_now
from wagdesk.core.records import insert_record
from wagdesk.staff.models import ClockMethod

# Added to the location's idle timeout. The app extends a session while someone is using the screen.
SESSION_GRACE_PERIOD = timedelta(minutes=15)
MIN_EXTENSION = timedelta(minutes=1)

DEVICE_AND_SESSION_QUERY = DEVICE_QUERY.add_columns(AccessSession).outerjoin(
    AccessSession,
    and_(
        AccessSession.token_hash == bindparam("token_hash"),
        AccessSession.device_id == Device.id,
        AccessSession.expires_at > NOW_PARAMETER,
    ),
)


def open_session(
    device: Device,
    kind: SessionKind,
    *,
    owner_id: UUID | None = None,
    staff_id: UUID | None = None,
    staff_method: ClockMethod | None = None,
) -> str:
    """Store a session for `device` and return its token. Only the token's hash is stored."""
    expires_at = calculate_idle_expiry(device)
    if is_desk_session(device, kind):
        _, end_of_day = get_day_bounds(device.location.today, device.location.timezone)
        expires_at = max(expires_at, end_of_day)

    token = secrets.token_urlsafe(32)
    insert_record(
        AccessSession(
            token_hash=hash_token(token),
            device_id=device.id,
            kind=kind,
            owner_id=owner_id,
            staff_id=staff_id,
            staff_method=staff_method,
            expires_at=expires_at,
        )
    )
    return token


def get_device_and_session(device_token: str, session_token: str) -> tuple[Device, AccessSession]:
    parameters = {
        "device_id": get_device_id(device_token),
        "token_hash": hash_token(session_token),
        "now": get_now(),
    }
    row = db.session.execute(DEVICE_AND_SESSION_QUERY, parameters).first()
    if row is None:
        raise DeviceUnauthorizedError
    device, session = row
    if session is None or (session.staff is not None and not session.staff.active):
        raise UnauthorizedError("session_expired", "Your session has ended. Please start again.")
    return device, session


def extend_session(device: Device, session: AccessSession) -> bool:
    """Move the expiry of a session in use. Returns False, with no write, if it was moved just now."""
    expires_at = calculate_idle_expiry(device)
    if expires_at - session.expires_at < MIN_EXTENSION:
        return False
    db.session.execute(
        update(AccessSession).where(AccessSession.id == session.id).values(expires_at=expires_at)
    )
    return True


def close_session(session: AccessSession) -> None:
    db.session.execute(delete(AccessSession).where(AccessSession.id == session.id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(AccessSession).where(AccessSession.expires_at <= get_now()))


def is_desk_session(device: Device, kind: SessionKind) -> bool:
    return kind is SessionKind.STAFF and device.role is DeviceRole.DESK


def calculate_idle_expiry(device: Device) -> datetime:
    return get_now() + timedelta(seconds=device.location.idle_timeout_sec) + SESSION_GRACE_PERIOD


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
