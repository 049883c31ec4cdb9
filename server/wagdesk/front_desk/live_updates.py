"""The Socket.IO server. An event carries only a topic, and the app refetches that topic over HTTP."""

from collections.abc import Collection
from functools import partial
from typing import Any
from uuid import UUID
from wsgiref.types import WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from marshmallow import ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError  # type: ignore[import-untyped]
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction, UOWTransaction

from wagdesk.auth.access import Scope, get_session_scopes
from wagdesk.auth.models import Device
from wagdesk.auth.sessions import get_device_and_session
from wagdesk.core.database import db
from wagdesk.core.errors import ApiError, ForbiddenError
from wagdesk.core.fields import Text
from wagdesk.core.schemas import RequestSchema
from wagdesk.core.transactions import run_after_commit
from wagdesk.front_desk.change_topics import Change, get_flushed_changes

CHANGED_EVENT = "changed"
PENDING_CHANGES_KEY = "pending_changes"


class HandshakeSchema(RequestSchema):
    device_token = Text(2000, required=True)
    session_token = Text(200, required=True)


def init_live_updates(app: Flask) -> None:
    socketio = SocketIO(
        app,
        async_mode="threading",
        message_queue=app.config["REDIS_URL"],
        # The type stubs omit the documented callable form of this option.
        cors_allowed_origins=partial(is_origin_allowed, app.config["CORS_ORIGINS"]),  # type: ignore[arg-type]
    )
    socketio.on_event("connect", join_location_room)


def is_origin_allowed(cors_origins: Collection[str], origin: str | None, environ: WSGIEnvironment) -> bool:
    """Allow `cors_origins` and the server's own host, which React Native sends as a WebSocket's origin."""
    own_origins = [f"{scheme}://{environ.get('HTTP_HOST')}" for scheme in ("http", "https")]
    return "*" in cors_origins or origin in [*cors_origins, *own_origins]


def join_location_room(auth: Any) -> None:
    """Accept a desk or admin session. The message of a refusal is the API's error code."""
    try:
        device = authorize_connection(**HandshakeSchema().load(auth))
    except ValidationError:
        raise HandshakeRefusedError("validation_failed") from None
    except ApiError as error:
        raise HandshakeRefusedError(error.code) from None
    join_room(get_room_name(device.location_id))


def authorize_connection(device_token: str, session_token: str) -> Device:
    device, session = get_device_and_session(device_token, session_token)
    if Scope.DESK not in get_session_scopes(device, session):
        raise ForbiddenError
    return device


def get_room_name(location_id: UUID) -> str:
    return f"location:{location_id}"


def publish_change(change: Change) -> None:
    """Emit `change` once, after the commit."""
    if PENDING_CHANGES_KEY not in db.session.info:
        db.session.info[PENDING_CHANGES_KEY] = set()
        run_after_commit(partial(emit_changes, db.session.info[PENDING_CHANGES_KEY]))
    db.session.info[PENDING_CHANGES_KEY].add(change)


def emit_changes(changes: Collection[Change]) -> None:
    socketio: SocketIO = current_app.extensions["socketio"]
    for change in sorted(changes):
        socketio.emit(CHANGED_EVENT, {"topic": change.topic.value}, to=get_room_name(change.location_id))


@event.listens_for(db.session, "after_flush")
def publish_flushed_changes(session: Session, flush_context: UOWTransaction) -> None:
    for change in get_flushed_changes(session):
        publish_change(change)


@event.listens_for(db.session, "after_transaction_end")
def reset_pending_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_CHANGES_KEY, None)
