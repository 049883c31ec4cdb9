import pytest

from tests.clients import create_admin_client
from tests.factories import DeviceFactory, VisitFactory
from tests.support import get_error, parse_local_time, run_concurrently
from wagdesk.audit.operations import list_changes
from wagdesk.core.local_time import get_now
from wagdesk.visits.models import VisitStatus


@pytest.fixture
def visit(pet):
    return VisitFactory(pet=pet)


@pytest.fixture
def ready_url(visit):
    return f"/admin/visits/{visit.id}/ready"


def test_mark_ready_stores_the_time_and_the_actor(desk_client, visit, ready_url):
    desk_client.put(ready_url)

    assert visit.ready_at == get_now()
    assert [change.actor_name for change in list_changes([visit.id])] == ["Noor Aziz"]


def test_mark_ready_mails_the_owner(desk_client, ready_url, mailer):
    desk_client.put(ready_url)

    [message] = mailer.messages
    assert (message.recipients, message.subject) == (["sam@example.com"], "Biscuit is ready for pick-up")
    assert "We're open until 6:00 PM today." in message.body


def test_mail_after_closing_names_no_closing_time(clock, desk_client, ready_url, mailer):
    clock.move_to(parse_local_time("18:05"))

    desk_client.put(ready_url)

    assert "open until" not in mailer.messages[0].body


def test_pet_name_is_escaped_in_the_html_mail(desk_client, pet, ready_url, mailer):
    pet.name = "<b>Rex</b>"

    desk_client.put(ready_url)

    assert "&lt;b&gt;Rex&lt;/b&gt; is ready" in mailer.messages[0].html
    assert "<b>" not in mailer.messages[0].html


def test_parallel_requests_mail_once(desk_client, ready_url, mailer):
    responses = run_concurrently(lambda index: desk_client.put(ready_url))

    assert {response.status_code for response in responses} == {204}
    assert len(mailer.messages) == 1


def test_undo_clears_the_ready_time(desk_client, visit, ready_url):
    desk_client.put(ready_url)

    assert desk_client.delete(ready_url).status_code == 204
    assert visit.ready_at is None


def test_marking_again_after_an_undo_sends_no_second_mail(desk_client, visit, ready_url, mailer):
    desk_client.put(ready_url)
    desk_client.delete(ready_url)
    desk_client.put(ready_url)

    assert (visit.ready_at, len(mailer.messages)) == (get_now(), 1)


@pytest.mark.parametrize(("email", "expected_emailed"), [("sam@example.com", True), (None, False)])
def test_board_shows_whether_the_owner_was_mailed(desk_client, owner, ready_url, email, expected_emailed):
    owner.email = email

    desk_client.put(ready_url)

    assert desk_client.get("/admin/dashboard").json["ready"][0]["ownerEmailed"] is expected_emailed


def test_closed_visit_cannot_be_marked_ready(desk_client, visit, ready_url):
    visit.status, visit.checked_out_at = VisitStatus.CLOSED, get_now()

    assert get_error(desk_client.put(ready_url)) == (409, "visit_closed")


def test_another_location_cannot_mark_ready(ready_url):
    assert create_admin_client(DeviceFactory()).put(ready_url).status_code == 404
