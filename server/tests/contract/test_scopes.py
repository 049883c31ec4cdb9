import re

import pytest

from tests import clients
from tests.contract.examples import build_request, select_ids, send_request
from tests.contract.operations import OPERATIONS
from tests.factories import DeviceFactory
from tests.support import get_error
from wagdesk.auth.access import Scope
from wagdesk.auth.models import SessionKind
from wagdesk.auth.sessions import open_session
from wagdesk.auth.tokens import create_device_token
from wagdesk.core.local_time import get_now

SESSION_CALLERS = {"any_session", "owner", "staff", "desk", "admin"}
ACCEPTED_CALLERS_BY_SCOPE = {
    "setup": {"setup"},
    "device": {"device", "session_of_another_device", *SESSION_CALLERS},
    "any_session": SESSION_CALLERS,
    "owner": {"any_session", "owner"},
    "staff": {"staff", "desk"},
    "desk": {"desk", "admin"},
    "admin": {"admin"},
}
ACCESS_ERRORS = {
    (401, "setup_unauthorized"),
    (401, "device_unauthorized"),
    (401, "session_expired"),
    (403, "forbidden"),
}
PUBLIC_OPERATION_IDS = {"getHealth", "getRegionOptions", "logIn", "getCardPage", "submitCardPage"}
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.scope != "public"]


@pytest.fixture(scope="module")
def clients_by_caller(salon, clients_by_scope):
    admin_token = open_session(salon.device, SessionKind.ADMIN)
    other_device = DeviceFactory(location=salon.location)
    revoked_device = DeviceFactory(location=salon.location, revoked_at=get_now())
    return {
        **clients_by_scope,
        "malformed_token": clients.create_client("malformed", admin_token),
        "session_of_another_device": clients.create_client(create_device_token(other_device), admin_token),
        "revoked_device": clients.create_admin_client(revoked_device),
    }


def test_openapi_file_covers_the_url_map(app):
    routes = {
        (method, re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {(operation.method, operation.path) for operation in OPERATIONS}


def test_every_route_declares_a_scope():
    assert [operation.id for operation in OPERATIONS if operation.scope not in list(Scope)] == []


def test_only_the_listed_routes_are_public():
    assert {operation.id for operation in OPERATIONS if operation.scope == "public"} == PUBLIC_OPERATION_IDS


def test_admin_routes_other_than_unlock_need_the_admin_or_desk_scope():
    other_paths = [operation.path for operation in OPERATIONS if operation.scope not in {"admin", "desk"}]

    assert [path for path in other_paths if path.startswith("/admin")] == ["/admin/unlock"]


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_route_refuses_every_caller_outside_its_scope(operation, salon, clients_by_caller):
    for caller in clients_by_caller.keys() - ACCEPTED_CALLERS_BY_SCOPE[operation.scope]:
        request = build_request(operation, select_ids(operation, salon.ids))

        response = send_request(clients_by_caller[caller], operation, request)

        assert response.status_code >= 400, caller
        assert get_error(response) in ACCESS_ERRORS, caller
