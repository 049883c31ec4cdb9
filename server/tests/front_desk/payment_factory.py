from decimal import Decimal
from uuid import uuid4

from factory import LazyFunction, SelfAttribute, SubFactory

from tests.factories import OwnerFactory, RecordFactory
from wagdesk.payments.models import Payment, PaymentMethod, PaymentPurpose


class PaymentFactory(RecordFactory):
    class Meta:
        model = Payment

    owner = SubFactory(OwnerFactory)
    location_id = SelfAttribute("owner.location_id")
    idempotency_key = LazyFunction(uuid4)
    purpose = PaymentPurpose.CHECKOUT
    method = PaymentMethod.CARD
    subtotal = Decimal("75.00")
    tax = Decimal("0.00")
    tip = Decimal("0.00")
    amount = SelfAttribute("subtotal")
    currency = "USD"
