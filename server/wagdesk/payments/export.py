"""The money that changed hands in a period, as a spreadsheet whose Amount column sums to the net total."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import defer, joinedload, selectinload

from wagdesk.core.csv_export import CsvExport, build_csv_export
from wagdesk.core.database import db
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.payments.models import Payment, Refund
from wagdesk.payments.reports import Period, build_period_parameters, filter_succeeded, resolve_period

COLUMNS = (
    "Date",
    "Time",
    "Type",
    "Receipt",
    "Owner",
    "Purpose",
    "Method",
    "Subtotal",
    "Tax",
    "Tip",
    "Amount",
    "Currency",
    "Confirmed by",
    "Refund reason",
    "Provider reference",
)


def export_payments(location: Location, period: Period | None) -> CsvExport:
    period = resolve_period(location, period)
    parameters = build_period_parameters(location, period)
    payments = db.session.scalars(
        select(Payment)
        .where(filter_succeeded(Payment))
        # For a join, PostgreSQL scans every owner once the period has a few hundred payments.
        .options(selectinload(Payment.owner).load_only(Owner.first_name, Owner.last_name))
        .options(joinedload(Payment.confirmed_by), defer(Payment.line_items)),
        parameters,
    )
    refunds = db.session.scalars(
        select(Refund)
        .where(filter_succeeded(Refund))
        .options(joinedload(Refund.payment).joinedload(Payment.owner)),
        parameters,
    )
    records: list[Payment | Refund] = [*payments, *refunds]
    records.sort(key=lambda record: record.created_at)
    rows = (
        build_row(record, record.created_at.astimezone(ZoneInfo(location.timezone))) for record in records
    )
    return build_csv_export(f"payments-{period.start_date}-to-{period.end_date}.csv", COLUMNS, rows)


def build_row(record: Payment | Refund, local_time: datetime) -> list[object]:
    payment = record if isinstance(record, Payment) else record.payment
    cells = {
        "Date": local_time.date(),
        "Time": f"{local_time:%H:%M}",
        "Receipt": payment.receipt_number,
        "Owner": payment.owner.full_name,
        "Purpose": payment.purpose.title(),
        "Method": payment.method_label,
        "Currency": payment.currency,
        **(build_payment_cells(record) if isinstance(record, Payment) else build_refund_cells(record)),
    }
    return [cells.get(column) for column in COLUMNS]


def build_payment_cells(payment: Payment) -> dict[str, object]:
    return {
        "Type": "Payment",
        "Subtotal": payment.subtotal,
        "Tax": payment.tax,
        "Tip": payment.tip,
        "Amount": payment.amount,
        "Confirmed by": payment.confirmed_by.name if payment.confirmed_by else None,
        "Provider reference": payment.provider_intent_id,
    }


def build_refund_cells(refund: Refund) -> dict[str, object]:
    return {
        "Type": "Refund",
        "Amount": -refund.amount,
        "Refund reason": refund.reason,
        "Provider reference": refund.provider_refund_id,
    }
