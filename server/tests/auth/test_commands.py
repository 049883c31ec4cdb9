import pytest

from tests.factories import AdministratorFactory

EMAIL = "manager@example.com"


@pytest.fixture
def run_command(app, database):
    return lambda name, password: app.test_cli_runner().invoke(
        args=[name, "--email", EMAIL, "--password", password]
    )


def test_created_administrator_can_sign_in(run_command, anonymous_client):
    run_command("create-admin", "long enough")

    response = anonymous_client.post("/auth/login", json={"email": EMAIL, "password": "long enough"})

    assert response.status_code == 200


def test_create_admin_refuses_an_existing_email(run_command):
    AdministratorFactory(email=EMAIL)

    assert "already exists" in run_command("create-admin", "long enough").output


def test_create_admin_refuses_a_short_password(run_command):
    assert "8 characters or more" in run_command("create-admin", "short").output


def test_reset_password_sets_the_new_password(run_command, anonymous_client):
    AdministratorFactory(email=EMAIL)
    run_command("reset-password", "a new password")

    response = anonymous_client.post("/auth/login", json={"email": EMAIL, "password": "a new password"})

    assert response.status_code == 200
