import re
import socket
from urllib.parse import urlsplit

from tests.factories import ADMIN_PASSWORD
from tests.payments.support import CARD_NUMBER
from tests.support import SECRETS

STAFF_PIN = "975318"


def read_logs(stack):
    return "".join(service.read_log() for service in [stack.postgresql, *stack.python_services])


def test_request_id_of_a_response_is_in_the_log(stack, salon):
    request_id = salon.device_client.send_request("GET", "/location").headers["X-Request-Id"]

    assert f"[{request_id}] wagdesk.requests: GET /location 200" in stack.servers[0].read_log()


def test_gunicorn_does_not_quote_a_malformed_request(stack, salon):
    url = urlsplit(salon.device_client.base_url)

    with socket.create_connection((url.hostname, url.port), timeout=60) as connection:
        connection.sendall(b"GET /owners?email=sam@example.com\r\n\r\n")
        assert connection.recv(12) == b"HTTP/1.1 400"

    assert "gunicorn.error: Invalid request\n" in stack.servers[0].read_log()


def test_no_log_holds_personal_data_or_secrets(stack, salon, purchase):
    """Reads the whole logs, which in a full run include the failures that test_faults.py causes."""
    salon.device_client.get("/owners", phone=purchase.registration["phone"])
    salon.device_client.get("/owners", email=purchase.registration["email"])
    salon.device_client.send_request("POST", "/owners", json=purchase.registration)
    salon.device_client.send_request("POST", "/staff/identify", json={"pin": STAFF_PIN})
    purchase.send_payment()
    private_values = [
        "example.com",
        "20255501",
        CARD_NUMBER,
        CARD_NUMBER.replace(" ", ""),
        ADMIN_PASSWORD,
        purchase.card_page_path,
        purchase.client.bearer_token,
        purchase.client.session_token,
        salon.admin_client.session_token,
        *SECRETS.values(),
    ]

    logs = read_logs(stack)

    assert [value for value in private_values if value in logs] == []
    assert not re.search(rf"\b{STAFF_PIN}\b", logs)
