from uuid import UUID

from sqlalchemy import bindparam, select

from wagdesk.audit.operations import Actor, record_change
from wagdesk.auth.models import Device
from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record, insert_record, lock_record, update_record
from wagdesk.front_desk.models import AlertTopic, StaffAlert
from wagdesk.locations.models import Location

OPEN_ALERTS_QUERY = (
    select(StaffAlert)
    .where(StaffAlert.location_id == bindparam("location_id"), StaffAlert.dismissed_at.is_(None))
    .order_by(StaffAlert.created_at)
)


def list_open_alerts(location: Location) -> list[StaffAlert]:
    return list(db.session.scalars(OPEN_ALERTS_QUERY, {"location_id": location.id}))


def open_alert(device: Device, topic: AlertTopic) -> StaffAlert:
    """Open an alert for `device`, or set the `topic` of the one that it has open."""
    # Without the lock, parallel calls would each find no open alert and each insert one.
    lock_record(device)
    alert = db.session.scalar(
        OPEN_ALERTS_QUERY.where(StaffAlert.device_id == device.id), {"location_id": device.location_id}
    )
    if alert is not None:
        return update_record(alert, {"topic": topic})
    return insert_record(
        StaffAlert(location_id=device.location_id, device_id=device.id, device_name=device.name, topic=topic)
    )


def dismiss_alert(location: Location, actor: Actor, alert_id: UUID) -> None:
    alert = get_record(StaffAlert, location.id, alert_id)
    lock_record(alert)
    if alert.dismissed_at is None:
        alert.dismissed_at = get_now()
        record_change(actor, alert, f"Dismissed a call from {alert.device_name}")
