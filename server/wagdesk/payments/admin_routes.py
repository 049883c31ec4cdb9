from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.core.csv_export import CsvExport, CsvExportSchema
from wagdesk.payments import export, receipts, refunds, reports
from wagdesk.payments.admin_schemas import (
    PaymentDetailsSchema,
    PaymentListQuerySchema,
    PaymentPeriodQuerySchema,
    PaymentSummarySchema,
    PaymentTotalsSchema,
    RefundInputSchema,
    RefundSchema,
)
from wagdesk.payments.models import Payment, Refund

blueprint = Blueprint("admin_payments", __name__)


@blueprint.get("/admin/payments")
@require_scope(Scope.ADMIN)
@blueprint.arguments(PaymentListQuerySchema, location="query")
@blueprint.response(200, PaymentSummarySchema(many=True))
def list_payments(query: dict[str, Any]) -> list[Payment]:
    """List payments, newest first. Without dates: today's, or with `ownerId` all of that owner's."""
    return reports.list_payments(get_current_location(), **query)


@blueprint.get("/admin/payments/totals")
@require_scope(Scope.ADMIN)
@blueprint.arguments(PaymentPeriodQuerySchema, location="query")
@blueprint.response(200, PaymentTotalsSchema)
def get_payment_totals(query: dict[str, Any]) -> reports.PeriodTotals:
    return reports.calculate_totals(get_current_location(), **query)


@blueprint.get("/admin/payments/export")
@require_scope(Scope.ADMIN)
@blueprint.arguments(PaymentPeriodQuerySchema, location="query")
@blueprint.response(200, CsvExportSchema)
def export_payments(query: dict[str, Any]) -> CsvExport:
    return export.export_payments(get_current_location(), **query)


@blueprint.get("/admin/payments/<uuid:payment_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(200, PaymentDetailsSchema)
def get_payment(payment_id: UUID) -> Payment:
    return reports.get_payment(get_current_location(), payment_id)


@blueprint.post("/admin/payments/<uuid:payment_id>/refunds")
@require_scope(Scope.ADMIN)
@blueprint.arguments(RefundInputSchema)
@blueprint.response(201, RefundSchema)
def refund_payment(body: dict[str, Any], payment_id: UUID) -> Refund:
    """Refund `amount`, or without one all that is left of the payment."""
    return refunds.refund_payment(reports.get_payment(get_current_location(), payment_id), **body)


@blueprint.post("/admin/payments/<uuid:payment_id>/receipt")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def resend_receipt(payment_id: UUID) -> None:
    receipts.resend_receipt(reports.get_payment(get_current_location(), payment_id))
