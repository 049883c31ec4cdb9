"""Mail about payments and refunds, rendered only from what the Payment stores."""

from decimal import Decimal

from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import format_date, format_time, get_local_date
from wagdesk.core.money import format_money
from wagdesk.notifications.operations import queue_mail
from wagdesk.payments.models import Payment, PaymentStatus, Refund


def queue_receipt(payment: Payment) -> None:
    queue_payment_mail(payment, f"Your receipt from {payment.owner.location.name}", "receipt")


def resend_receipt(payment: Payment) -> None:
    if payment.status is not PaymentStatus.SUCCEEDED:
        raise ConflictError(
            "payment_not_succeeded", "This payment hasn't gone through, so it has no receipt."
        )
    if payment.owner.email is None:
        raise ConflictError("email_missing", f"Add an e-mail address for {payment.owner.full_name} first.")
    queue_receipt(payment)


def queue_refund_notice(refund: Refund) -> None:
    subject = f"Your refund from {refund.payment.owner.location.name}"
    queue_payment_mail(refund.payment, subject, "refund", refund)


def queue_payment_mail(
    payment: Payment, subject: str, template_name: str, refund: Refund | None = None
) -> None:
    location = payment.owner.location
    queue_mail(
        location,
        payment.owner,
        subject,
        template_name,
        payment=payment,
        refund=refund,
        payment_date=format_date(get_local_date(payment.created_at, location.timezone)),
        payment_time=format_time(payment.created_at, location.timezone),
        format_amount=lambda amount: format_money(Decimal(amount), payment.currency),
    )
