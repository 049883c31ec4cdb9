import pytest

from tests.clients import create_owner_client

FORWARDED_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-Host": "wagdesk.example.com"}


@pytest.mark.parametrize("path", ["/location", "/admin/staff", "/unknown"])
def test_response_is_not_cacheable(device_client, path):
    assert device_client.get(path).headers["Cache-Control"] == "no-store"


def test_card_page_can_be_framed(owner_client):
    response = owner_client.get(owner_client.post("/payments/card-entries").json["url"])

    assert response.status_code == 200
    assert not {"X-Frame-Options", "Content-Security-Policy"} & set(response.headers.keys())


@pytest.mark.parametrize(
    ("proxy_count", "expected_origin"), [(0, "http://localhost"), (1, "https://wagdesk.example.com")]
)
def test_card_page_url_follows_only_a_trusted_proxy(
    app, create_production_app, device, owner, proxy_count, expected_origin
):
    gateway = app.extensions["payment_gateway"]

    with create_production_app(gateway, TRUSTED_PROXY_COUNT=proxy_count).app_context():
        response = create_owner_client(device, owner).post(
            "/payments/card-entries", headers=FORWARDED_HEADERS
        )

    assert response.json["url"].startswith(f"{expected_origin}/payments/card-pages/")


def test_socket_origin_can_be_the_forwarded_host(create_production_app):
    client = create_production_app(TRUSTED_PROXY_COUNT=1).test_client()
    headers = {**FORWARDED_HEADERS, "Origin": "https://wagdesk.example.com"}

    assert client.options("/socket.io/?EIO=4&transport=polling", headers=headers).status_code == 200
