"""Identification of a staff member by PIN or badge."""

import re
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, validate, validates_schema
from sqlalchemy import ColumnElement, select

from wagdesk.auth import lockouts
from wagdesk.auth.models import Device
from wagdesk.core.database import db
from wagdesk.core.errors import UnauthorizedError
from wagdesk.core.fields import Digits
from wagdesk.core.qr_codes import MAX_SCANNED_LENGTH
from wagdesk.core.schemas import RequestSchema
from wagdesk.staff.models import Staff
from wagdesk.staff.pins import hash_staff_pin

BADGE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")


class StaffCredentialSchema(RequestSchema):
    pin = Digits(4, 6)
    # The camera can read any QR code, so malformed text is an unknown badge and not a field error.
    badge_token = fields.String(validate=validate.Length(max=MAX_SCANNED_LENGTH))

    @validates_schema
    def validate_one_credential(self, body: dict[str, Any], **kwargs: Any) -> None:
        if ("pin" in body) == ("badge_token" in body):
            raise ValidationError("Enter a PIN or scan a badge.", "pin")


def identify_staff(device: Device, pin: str | None = None, badge_token: str | None = None) -> Staff:
    """Return the active holder of `pin` or, without one, of `badge_token`.

    An unknown `pin` commits the transaction to count the failure: call this before any write.
    """
    if pin is not None:
        return lockouts.verify_attempt(
            lockouts.STAFF_PAD, device.id, lambda: find_staff_by_pin(device.location_id, pin)
        )
    staff = find_staff_by_badge(device.location_id, badge_token or "")
    if staff is None:
        raise UnauthorizedError("badge_not_recognized", "Badge not recognized")
    return staff


def find_staff_by_pin(location_id: UUID, pin: str) -> Staff | None:
    return find_active_staff(location_id, Staff.pin_hash == hash_staff_pin(location_id, pin))


def find_staff_by_badge(location_id: UUID, badge_token: str) -> Staff | None:
    if not BADGE_TOKEN_PATTERN.fullmatch(badge_token):
        return None
    return find_active_staff(location_id, Staff.badge_token == badge_token)


def find_active_staff(location_id: UUID, condition: ColumnElement[bool]) -> Staff | None:
    # `NOT archived` is the predicate of the partial index on PINs.
    query = select(Staff).where(Staff.location_id == location_id, Staff.active, ~Staff.archived, condition)
    return db.session.scalar(query)
