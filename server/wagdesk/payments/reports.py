"""Payment history and totals. A payment counts on the day it was made, a refund on the day it was given."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, bindparam, func, select
from sqlalchemy.orm import joinedload, selectinload

from wagdesk.core.database import db
from wagdesk.core.local_time import get_day_bounds
from wagdesk.core.money import round_money
from wagdesk.core.records import get_record, list_page
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.payments.models import Payment, PaymentMethod, PaymentStatus, Refund


@dataclass(frozen=True)
class Period:
    """The location's days from `start_date` through `end_date`."""

    start_date: date
    end_date: date


@dataclass(frozen=True)
class Totals:
    """`amount` includes `tax` and `tips`; all three are before refunds."""

    payment_count: int
    amount: Decimal
    tax: Decimal
    tips: Decimal
    refunded_amount: Decimal

    @property
    def net_amount(self) -> Decimal:
        return self.amount - self.refunded_amount


@dataclass(frozen=True)
class MethodTotals(Totals):
    method: PaymentMethod


@dataclass(frozen=True)
class PeriodTotals(Totals):
    methods: list[MethodTotals]


def resolve_period(location: Location, period: Period | None) -> Period:
    return period or Period(location.today, location.today)


def build_period_parameters(location: Location, period: Period) -> dict[str, object]:
    """Return the parameters of a query that contains `filter_period`."""
    start, _ = get_day_bounds(period.start_date, location.timezone)
    _, end = get_day_bounds(period.end_date, location.timezone)
    return {"location_id": location.id, "start": start, "end": end}


def filter_period(model: type[Payment | Refund]) -> ColumnElement[bool]:
    return and_(
        model.location_id == bindparam("location_id"),
        model.created_at >= bindparam("start"),
        model.created_at < bindparam("end"),
    )


def filter_succeeded(model: type[Payment | Refund]) -> ColumnElement[bool]:
    return and_(filter_period(model), model.status == PaymentStatus.SUCCEEDED)


def select_succeeded_amount(model: type[Payment | Refund]) -> ScalarSelect[Decimal]:
    return select(func.coalesce(func.sum(model.amount), 0)).where(filter_succeeded(model)).scalar_subquery()


NET_AMOUNT_QUERY = select(select_succeeded_amount(Payment) - select_succeeded_amount(Refund))


def get_payment(location: Location, payment_id: UUID) -> Payment:
    return get_record(Payment, location.id, payment_id)


def list_payments(
    location: Location, period: Period | None, page: int, page_size: int, owner_id: UUID | None = None
) -> list[Payment]:
    """Return payments, newest first. Without `period`: all those of `owner_id`, or else today's."""
    query = select(Payment).where(Payment.location_id == location.id)
    if owner_id is not None:
        owner = get_record(Owner, location.id, owner_id)
        query = query.where(Payment.owner_id == owner.id)
    if period is not None or owner_id is None:
        parameters = build_period_parameters(location, resolve_period(location, period))
        query = query.where(filter_period(Payment)).params(parameters)
    query = query.options(joinedload(Payment.owner), selectinload(Payment.refunds))
    return list_page(query.order_by(Payment.created_at.desc(), Payment.id), page, page_size)


def calculate_totals(location: Location, period: Period | None) -> PeriodTotals:
    methods = calculate_method_totals(location, resolve_period(location, period))
    return PeriodTotals(
        payment_count=sum(totals.payment_count for totals in methods),
        amount=sum((totals.amount for totals in methods), Decimal(0)),
        tax=sum((totals.tax for totals in methods), Decimal(0)),
        tips=sum((totals.tips for totals in methods), Decimal(0)),
        refunded_amount=sum((totals.refunded_amount for totals in methods), Decimal(0)),
        methods=methods,
    )


def calculate_method_totals(location: Location, period: Period) -> list[MethodTotals]:
    parameters = build_period_parameters(location, period)
    payment_rows = db.session.execute(
        select(
            Payment.method,
            func.count(),
            func.sum(Payment.amount),
            func.sum(Payment.tax),
            func.sum(Payment.tip),
        )
        .where(filter_succeeded(Payment))
        .group_by(Payment.method),
        parameters,
    )
    refund_rows = db.session.execute(
        select(Payment.method, func.sum(Refund.amount).label("amount"))
        .join_from(Refund, Payment)
        .where(filter_succeeded(Refund))
        .group_by(Payment.method),
        parameters,
    )
    sums_by_method = {method: (count, amount, tax, tips) for method, count, amount, tax, tips in payment_rows}
    refunds_by_method = {row.method: row.amount for row in refund_rows}

    def build_totals(method: PaymentMethod) -> MethodTotals:
        payment_count, amount, tax, tips = sums_by_method.get(method, (0, 0, 0, 0))
        return MethodTotals(
            method=method,
            payment_count=payment_count,
            amount=round_money(amount, location.currency),
            tax=round_money(tax, location.currency),
            tips=round_money(tips, location.currency),
            refunded_amount=round_money(refunds_by_method.get(method, 0), location.currency),
        )

    return [build_totals(method) for method in PaymentMethod]


def calculate_net_amount(location: Location, day: date) -> Decimal:
    """Return the payments of `day`, tax and tips included, minus the refunds given that day."""
    parameters = build_period_parameters(location, Period(day, day))
    return round_money(db.session.scalars(NET_AMOUNT_QUERY, parameters).one(), location.currency)
