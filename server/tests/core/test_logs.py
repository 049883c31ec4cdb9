import re

import pytest
from celery import Celery
from sqlalchemy.exc import IntegrityError

from tests.factories import OwnerFactory
from tests.support import get_error
from wagdesk.core.logs import LogFormatter
from wagdesk.core.transactions import commit_transaction, run_after_commit
from wagdesk.payments import card_entries

EMAIL = "sam@example.com"
PAGE_TOKEN = "0b0e5d0c-52f6-4c57-9d37-6a3c1f1f7a11"


@pytest.fixture
def read_log(caplog, monkeypatch):
    """Return a function that returns the captured records as production would print them."""
    monkeypatch.setattr(caplog.handler, "formatter", LogFormatter())
    return lambda: caplog.text


def raise_error_with_email(*args, **kwargs):
    raise RuntimeError(EMAIL) from KeyError(EMAIL)


def test_request_is_logged_once_with_its_id_and_url_rule(owner_client, owner, read_log):
    response = owner_client.get(f"/owners/{owner.id}/pets")

    request_id = response.headers["X-Request-Id"]
    expected_line = (
        rf"\S+ INFO \[{request_id}\] wagdesk.requests: GET /owners/<uuid:owner_id>/pets 200 \d+ms\n"
    )
    assert re.fullmatch(expected_line, read_log())


def test_each_request_has_its_own_id(anonymous_client):
    assert len({anonymous_client.get("/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_query_string_is_not_logged(device_client, read_log):
    device_client.get("/owners", query_string={"email": EMAIL})

    assert "GET /owners 200" in read_log()
    assert "example.com" not in read_log()


def test_unknown_path_is_not_logged(anonymous_client, read_log):
    anonymous_client.get(f"/{EMAIL}")

    assert "GET (no route) 404" in read_log()
    assert "example.com" not in read_log()


def test_unhandled_exception_is_logged_without_the_path(create_production_app, monkeypatch, read_log):
    monkeypatch.setattr(card_entries, "render_card_page", raise_error_with_email)

    response = create_production_app().test_client().get(f"/payments/card-pages/{PAGE_TOKEN}")

    assert get_error(response) == (500, "internal_server_error")
    assert "Exception on GET /payments/card-pages/<uuid:page_token>" in read_log()
    assert PAGE_TOKEN not in read_log()


def test_exception_is_logged_with_types_and_frames_but_no_messages(database, read_log):
    run_after_commit(raise_error_with_email)
    commit_transaction()

    assert re.search(
        r"Exception RuntimeError\n.*in raise_error_with_email.*Caused by KeyError", read_log(), re.S
    )
    assert EMAIL not in read_log()


def test_constraint_violation_is_logged_without_the_values(app, location, owner, read_log):
    with pytest.raises(IntegrityError, match="2015550123") as error_info:
        OwnerFactory(location=location, phone=owner.phone)

    app.logger.error("Insert failed", exc_info=error_info.value)

    assert "psycopg.errors.UniqueViolation owners uq_owners_location_id_phone" in read_log()
    assert "2015550123" not in read_log()


def test_task_failure_is_logged_without_its_message(read_log):
    Celery(set_as_current=False).task(raise_error_with_email, shared=False).apply()

    assert "raised unexpected\nException RuntimeError" in read_log()
    assert EMAIL not in read_log()
