"""The application's gateway, and the rules for calling it."""

import logging
from collections.abc import Callable
from typing import ParamSpec, TypeVar, cast
from uuid import UUID

from flask import Flask, current_app
from werkzeug.utils import ImportStringError, import_string

from wagdesk.core.config import ConfigurationError
from wagdesk.core.database import Record
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_now
from wagdesk.core.transactions import commit_transaction
from wagdesk.payments.gateway import GATEWAY_TIMEOUT, GatewayError, GatewayResult, PaymentGateway
from wagdesk.payments.models import PaymentStatus

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# Until this age, a charge or refund that the gateway does not know may still be on its way there.
UNKNOWN_REQUEST_TIMEOUT = 4 * GATEWAY_TIMEOUT


class GatewayUnavailableError(ConflictError):
    def __init__(self) -> None:
        super().__init__("cards_unavailable", "The card service isn't available right now.")


def init_payment_gateway(app: Flask, gateway: PaymentGateway | None) -> None:
    """Use `gateway` or, without one, the result of calling what PAYMENT_GATEWAY names, if it is set."""
    import_path = app.config["PAYMENT_GATEWAY"]
    if gateway is None and import_path:
        try:
            create_gateway = import_string(import_path)
        except ImportStringError as error:
            raise ConfigurationError(f"PAYMENT_GATEWAY cannot be imported: {import_path}") from error
        gateway = create_gateway()
    app.extensions["payment_gateway"] = gateway


def has_gateway() -> bool:
    return current_app.extensions["payment_gateway"] is not None


def get_gateway() -> PaymentGateway:
    if not has_gateway():
        raise GatewayUnavailableError
    return cast(PaymentGateway, current_app.extensions["payment_gateway"])


def call_gateway(
    method: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Commit, then call the gateway's `method`, so that no lock or connection is held while it runs."""
    commit_transaction()
    try:
        return method(*args, **kwargs)
    except GatewayError as error:
        # A provider's error text can quote the request, so only the error's type is logged.
        logger.warning("Gateway call %s failed: %s", method.__name__, type(error.__cause__ or error).__name__)
        raise GatewayUnavailableError from None


def fetch_result(find_result: Callable[[UUID], GatewayResult | None], record: Record) -> GatewayResult:
    """Look up a pending payment or refund. One that stays unknown to the gateway has failed."""
    is_overdue = get_now() - record.created_at >= UNKNOWN_REQUEST_TIMEOUT
    unknown_status = PaymentStatus.FAILED if is_overdue else PaymentStatus.PENDING
    return call_gateway(find_result, record.id) or GatewayResult(unknown_status, ref=None)
