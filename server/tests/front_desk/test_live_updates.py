import pytest
from flask import Flask

from tests.factories import DeviceFactory, StaffFactory, VisitFactory
from wagdesk.auth.models import DeviceRole, SessionKind
from wagdesk.auth.sessions import open_session
from wagdesk.auth.tokens import create_device_token
from wagdesk.core.local_time import get_now
from wagdesk.core.records import update_record
from wagdesk.core.transactions import commit_transaction, rollback_transaction
from wagdesk.front_desk.live_updates import init_live_updates


@pytest.fixture
def connect_socket(app, database):
    sockets = []

    def connect_with_auth(auth):
        commit_transaction()
        with app.app_context():
            sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect_with_auth
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def admin_socket(connect_socket, device, pet):
    return connect_socket(create_auth(device))


def create_auth(device, kind=SessionKind.ADMIN, **subject):
    return {"deviceToken": create_device_token(device), "sessionToken": open_session(device, kind, **subject)}


def receive_topics(socket):
    return [event["args"][0]["topic"] for event in socket.get_received()]


def test_event_carries_only_the_topic(admin_socket, device_client):
    device_client.post("/alerts", json={"topic": "payment"})

    [event] = admin_socket.get_received()
    assert (event["name"], event["args"]) == ("changed", [{"topic": "alerts"}])


def test_visit_change_is_published(connect_socket, device, admin_client, pet):
    visit = VisitFactory(pet=pet)
    socket = connect_socket(create_auth(device))

    admin_client.put(f"/admin/visits/{visit.id}/ready")

    assert receive_topics(socket) == ["visits"]


def test_another_location_receives_nothing(connect_socket, device_client):
    socket = connect_socket(create_auth(DeviceFactory()))

    device_client.post("/alerts", json={"topic": "payment"})

    assert receive_topics(socket) == []


def test_topic_is_published_once_and_only_after_the_commit(admin_socket, owner, pet):
    update_record(pet, {"name": "Pepper"})
    update_record(owner, {"first_name": "Samantha"})
    assert receive_topics(admin_socket) == []

    commit_transaction()

    assert receive_topics(admin_socket) == ["owners"]


def test_each_transaction_of_a_session_publishes(admin_socket, pet):
    for name in ["Pepper", "Olive"]:
        pet.name = name
        commit_transaction()

    assert receive_topics(admin_socket) == ["owners", "owners"]


def test_deletion_is_published(admin_socket, database, pet):
    database.delete(pet)
    commit_transaction()

    assert receive_topics(admin_socket) == ["owners"]


def test_rolled_back_change_is_not_published(admin_socket, location, pet):
    update_record(pet, {"name": "Pepper"})
    rollback_transaction()

    location.name = "Oak Street Grooming"
    commit_transaction()

    assert receive_topics(admin_socket) == ["location"]


def test_write_that_changes_no_value_is_not_published(admin_socket, pet):
    update_record(pet, {"name": pet.name})
    commit_transaction()

    assert receive_topics(admin_socket) == []


@pytest.mark.parametrize(("role", "expected_connected"), [(DeviceRole.DESK, True), (DeviceRole.KIOSK, False)])
def test_staff_session_connects_only_on_a_desk_device(connect_socket, location, role, expected_connected):
    device = DeviceFactory(location=location, role=role)
    auth = create_auth(device, SessionKind.STAFF, staff_id=StaffFactory(location=location).id)

    assert connect_socket(auth).is_connected() is expected_connected


def test_owner_session_is_refused(connect_socket, device, owner):
    assert not connect_socket(create_auth(device, SessionKind.OWNER, owner_id=owner.id)).is_connected()


def test_revoked_device_is_refused(connect_socket, location):
    device = DeviceFactory(location=location, revoked_at=get_now())

    assert not connect_socket(create_auth(device)).is_connected()


@pytest.mark.parametrize("session_token", [None, 7, "unknown", "\ud800"])
def test_invalid_session_token_is_refused(connect_socket, device, session_token):
    assert not connect_socket({**create_auth(device), "sessionToken": session_token}).is_connected()


def test_handshake_without_auth_is_refused(connect_socket):
    assert not connect_socket(None).is_connected()


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("https://desk.example.com", 200), ("https://localhost", 200), ("https://other.example.com", 400)],
)
def test_origin_must_be_configured_or_match_the_host(origin, expected_status):
    app = Flask(__name__)
    app.config.update(REDIS_URL=None, CORS_ORIGINS=["https://desk.example.com"])
    init_live_updates(app)

    response = app.test_client().options("/socket.io/?EIO=4&transport=polling", headers={"Origin": origin})

    assert response.status_code == expected_status
