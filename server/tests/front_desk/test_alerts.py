from tests.clients import create_admin_client, create_device_client
from tests.factories import DeviceFactory
from tests.support import get_invalid_fields, run_concurrently
from wagdesk.audit.operations import list_changes


def call_staff(client, topic="check_in"):
    return client.post("/alerts", json={"topic": topic})


def list_alerts(client):
    return [(alert["deviceName"], alert["topic"]) for alert in client.get("/admin/dashboard").json["alerts"]]


def test_call_appears_on_the_board(device_client, desk_client):
    call_staff(device_client)

    assert list_alerts(desk_client) == [("Front door", "check_in")]


def test_repeated_call_updates_the_open_alert(device_client, desk_client):
    call_staff(device_client)
    call_staff(device_client, "payment")

    assert list_alerts(desk_client) == [("Front door", "payment")]


def test_parallel_calls_share_one_alert(device_client):
    responses = run_concurrently(lambda index: call_staff(device_client))

    assert {response.status_code for response in responses} == {200}
    assert len({response.json["id"] for response in responses}) == 1


def test_alerts_of_several_devices_are_listed_oldest_first(clock, location, device_client, desk_client):
    call_staff(create_device_client(DeviceFactory(location=location, name="Side door")))
    clock.shift(60)
    call_staff(device_client)

    assert list_alerts(desk_client) == [("Side door", "check_in"), ("Front door", "check_in")]


def test_dismissed_alert_leaves_the_board(device_client, desk_client):
    desk_client.delete(f"/admin/alerts/{call_staff(device_client).json['id']}")

    assert list_alerts(desk_client) == []


def test_only_the_first_dismissal_is_recorded(device_client, desk_client, admin_client):
    alert_id = call_staff(device_client).json["id"]
    desk_client.delete(f"/admin/alerts/{alert_id}")

    assert admin_client.delete(f"/admin/alerts/{alert_id}").status_code == 204
    assert [change.actor_name for change in list_changes([alert_id])] == ["Noor Aziz"]


def test_call_after_a_dismissal_opens_a_new_alert(device_client, desk_client):
    desk_client.delete(f"/admin/alerts/{call_staff(device_client).json['id']}")

    call_staff(device_client, "walk_in")

    assert list_alerts(desk_client) == [("Front door", "walk_in")]


def test_free_text_topic_is_refused(device_client):
    assert get_invalid_fields(call_staff(device_client, "Sam Keller needs help")) == {"topic"}


def test_another_location_cannot_see_or_dismiss_an_alert(device_client):
    alert_id = call_staff(device_client).json["id"]
    client = create_admin_client(DeviceFactory())

    assert list_alerts(client) == []
    assert client.delete(f"/admin/alerts/{alert_id}").status_code == 404
