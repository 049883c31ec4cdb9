from decimal import Decimal
from uuid import uuid4

from factory import LazyFunction, SelfAttribute, SubFactory

from tests.factories import OwnerFactory, RecordFactory, StaffFactory
from wagdesk.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus, TipShare


class TippedPaymentFactory(RecordFactory):
    class Meta:
        model = Payment

    owner = SubFactory(OwnerFactory)
    location_id = SelfAttribute("owner.location_id")
    idempotency_key = LazyFunction(uuid4)
    purpose = PaymentPurpose.CHECKOUT
    method = PaymentMethod.CASH
    status = PaymentStatus.SUCCEEDED
    subtotal = Decimal("75.00")
    tax = Decimal("0.00")
    tip = Decimal("15.00")
    amount = Decimal("90.00")
    currency = "USD"


class TipShareFactory(RecordFactory):
    class Meta:
        model = TipShare

    staff = SubFactory(StaffFactory)
    location_id = SelfAttribute("staff.location_id")
    payment = SubFactory(TippedPaymentFactory)
    amount = Decimal("15.00")
