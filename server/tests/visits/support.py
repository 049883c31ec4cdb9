"""Utilities for tests of Visits and purchases that compete with another transaction."""

import time
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import text

from wagdesk.core.database import db
from wagdesk.payments.models import Payment, PaymentClaim, PaymentMethod, PaymentPurpose

HAS_BLOCKED_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def add_pending_payment(pet, visit=None, plan=None):
    """Flush a pending payment that claims `visit`, or `plan` for `pet`."""
    payment = Payment(
        location_id=pet.location_id,
        owner_id=pet.owner_id,
        idempotency_key=uuid4(),
        purpose=PaymentPurpose.CHECKOUT if visit else PaymentPurpose.MEMBERSHIP,
        method=PaymentMethod.CARD,
        subtotal=Decimal("75.00"),
        tax=Decimal(0),
        tip=Decimal(0),
        amount=Decimal("75.00"),
        currency="USD",
        claims=[PaymentClaim(pet_id=pet.id, visit=visit, plan_id=plan.id if plan else None)],
    )
    db.session.add(payment)
    db.session.flush()


def send_during_transaction(send_request):
    """Commit the test's transaction once `send_request` waits for one of its locks or has finished."""
    db.session.flush()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        while not future.done() and not db.session.scalar(HAS_BLOCKED_TRANSACTION):
            time.sleep(0.01)
        db.session.commit()
        return future.result()
