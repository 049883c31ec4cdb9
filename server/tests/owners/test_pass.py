import pytest

from tests.factories import OwnerFactory
from tests.support import decode_qr_data_uri, decode_qr_png, get_error


@pytest.fixture
def scan_pass(device_client):
    return lambda token: device_client.post("/owners/verify-pass", json={"ownerQrToken": token})


def test_image_in_the_welcome_mail_identifies_the_owner(desk_client, scan_pass, mailer):
    body = {"firstName": "Ada", "lastName": "Park", "phone": "2015550144", "email": "ada@example.com"}
    owner_id = desk_client.post("/admin/owners", json=body).json["id"]
    [image] = mailer.messages[0].attachments

    assert scan_pass(decode_qr_png(image.data)).json["owner"]["id"] == owner_id


def test_image_shown_to_staff_holds_the_token(desk_client, owner):
    image_uri = desk_client.get(f"/admin/owners/{owner.id}/pass").json["imageUri"]

    assert decode_qr_data_uri(image_uri) == owner.owner_qr_token


def test_pass_gives_the_same_profile_as_the_last_four(device_client, scan_pass, owner):
    expected_session = device_client.post(f"/owners/{owner.id}/verify", json={"lastFour": "0123"}).json

    assert scan_pass(owner.owner_qr_token).json["owner"] == expected_session["owner"]


def test_pass_opens_an_owner_session(device_client, scan_pass, owner):
    headers = {"X-Session-Token": scan_pass(owner.owner_qr_token).json["sessionToken"]}

    assert device_client.get(f"/owners/{owner.id}/pets", headers=headers).status_code == 200


def test_pass_of_another_location_is_not_recognized(scan_pass):
    assert get_error(scan_pass(OwnerFactory().owner_qr_token)) == (401, "pass_not_recognized")


def test_replaced_pass_is_not_recognized(desk_client, scan_pass, owner):
    previous_token = owner.owner_qr_token

    desk_client.post(f"/admin/owners/{owner.id}/pass")

    assert get_error(scan_pass(previous_token)) == (401, "pass_not_recognized")


def test_reissued_pass_is_mailed(desk_client, scan_pass, owner, mailer):
    desk_client.post(f"/admin/owners/{owner.id}/pass")
    [image] = mailer.messages[0].attachments

    assert scan_pass(decode_qr_png(image.data)).json["owner"]["id"] == str(owner.id)
