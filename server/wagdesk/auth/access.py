"""Access control for routes, and the caller of the current request."""

from collections.abc import Callable
from enum import StrEnum
from functools import wraps
from typing import Any, cast
from uuid import UUID

from flask import g, request

from wagdesk.audit.operations import MANAGER, Actor
from wagdesk.auth import sessions, tokens
from wagdesk.auth.models import AccessSession, Device, SessionKind
from wagdesk.core.api import SESSION_TOKEN_HEADER, Blueprint
from wagdesk.core.errors import ForbiddenError, NotFoundError
from wagdesk.core.transactions import commit_transaction
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.staff.models import Staff

View = Callable[..., Any]


class Scope(StrEnum):
    PUBLIC = "public"
    SETUP = "setup"
    DEVICE = "device"
    # The scopes below need a session as well as the device token.
    ANY_SESSION = "any_session"
    OWNER = "owner"
    STAFF = "staff"
    DESK = "desk"  # An admin session, or a staff session on a desk device.
    ADMIN = "admin"


def require_scope(scope: Scope) -> Callable[[View], View]:
    """Refuse callers outside `scope`. Goes directly under the route decorator, to run before parsing."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_authorized_view(*args: Any, **kwargs: Any) -> Any:
            authorize_request(scope)
            return view(*args, **kwargs)

        document_scope = Blueprint.doc(security=get_security_requirements(scope), **{"x-scope": scope.value})
        return cast(View, document_scope(call_authorized_view))

    return decorate_view


def get_security_requirements(scope: Scope) -> list[dict[str, list[str]]]:
    if scope is Scope.PUBLIC:
        return []
    if scope in {Scope.SETUP, Scope.DEVICE}:
        return [{"bearerToken": []}]
    return [{"bearerToken": [], "sessionToken": []}]


def authorize_request(scope: Scope) -> None:
    if scope is Scope.PUBLIC:
        return
    bearer_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    if scope is Scope.SETUP:
        tokens.verify_setup_token(bearer_token)
        return
    if scope is Scope.DEVICE:
        g.device = tokens.get_token_device(bearer_token)
        return
    session_token = request.headers.get(SESSION_TOKEN_HEADER, "")
    g.device, g.access_session = sessions.get_device_and_session(bearer_token, session_token)
    if scope not in get_session_scopes(g.device, g.access_session):
        raise ForbiddenError
    # The Today board polls, so a desk session that reads extended would never end.
    if request.method == "GET" and sessions.is_desk_session(g.device, g.access_session.kind):
        return
    if sessions.extend_session(g.device, g.access_session):
        commit_transaction()


def get_session_scopes(device: Device, session: AccessSession) -> set[Scope]:
    if session.kind is SessionKind.OWNER:
        return {Scope.ANY_SESSION, Scope.OWNER}
    if session.kind is SessionKind.ADMIN:
        return {Scope.ANY_SESSION, Scope.ADMIN, Scope.DESK}
    if sessions.is_desk_session(device, session.kind):
        return {Scope.ANY_SESSION, Scope.STAFF, Scope.DESK}
    return {Scope.ANY_SESSION, Scope.STAFF}


def get_current_device() -> Device:
    return cast(Device, g.device)


def get_current_location() -> Location:
    return get_current_device().location


def get_current_session() -> AccessSession:
    return cast(AccessSession, g.access_session)


def get_current_owner(expected_owner_id: UUID | None = None) -> Owner:
    """Return the session's owner. An `expected_owner_id` that names another owner gives 404."""
    owner = get_current_session().owner
    if owner is None or expected_owner_id not in {None, owner.id}:
        raise NotFoundError
    return owner


def get_current_staff() -> Staff:
    staff = get_current_session().staff
    if staff is None:
        raise ForbiddenError
    return staff


def get_current_actor() -> Actor:
    if get_current_session().kind is SessionKind.ADMIN:
        return MANAGER
    staff = get_current_staff()
    return Actor(staff.name, staff.id)
