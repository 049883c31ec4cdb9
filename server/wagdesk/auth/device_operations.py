"""Listing and revocation of a location's devices."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from wagdesk.auth.models import Device
from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location


@dataclass(frozen=True)
class DeviceView(RecordView[Device]):
    is_current: bool


def list_devices(current_device: Device) -> list[DeviceView]:
    devices = db.session.scalars(
        select(Device)
        .where(Device.location_id == current_device.location_id, Device.revoked_at.is_(None))
        .order_by(Device.created_at, Device.name)
    )
    return [DeviceView(device, is_current=device.id == current_device.id) for device in devices]


def revoke_device(location: Location, device_id: UUID) -> None:
    """Invalidate the device's token, and with it every session opened on that device."""
    get_record(Device, location.id, device_id, Device.revoked_at.is_(None)).revoked_at = get_now()
