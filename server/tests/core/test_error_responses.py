import pytest

from tests.support import get_error, get_invalid_fields


def test_unknown_route_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json.keys() == {"code", "message", "details"}


def test_malformed_json_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/login", data="{", content_type="application/json")

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("body", [[], "text", 5])
def test_body_that_is_not_an_object_is_refused(anonymous_client, body):
    assert get_error(anonymous_client.post("/auth/login", json=body)) == (422, "validation_failed")


def test_unknown_key_is_refused(device_client):
    assert get_invalid_fields(device_client.post("/admin/unlock", json={"pin": "1234", "pn": "1"})) == {"pn"}


def test_oversized_body_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"email": "a" * 300_000})

    assert response.status_code == 413
