import socket
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult

from tests.smtp_server import SmtpServer
from tests.support import count_rows
from wagdesk.notifications import mailer
from wagdesk.notifications.delivery import deliver_due_messages
from wagdesk.notifications.models import OutboxMessage

SENDER_ADDRESS = "desk@example.com"
TLS_MODES = [("MAIL_USE_TLS", "tls_context"), ("MAIL_USE_SSL", "ssl_context")]


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def certificate_path(tmp_path):
    """A file with a self-signed certificate for 127.0.0.1. Its key is beside it."""
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -keyout smtp.key "
        "-out smtp.pem -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    return tmp_path / "smtp.pem"


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    return context


@pytest.fixture
def add_message(database, location, clock):
    def commit_message(recipient="sam@example.com", text="Receipt"):
        texts = dict.fromkeys(["sender_name", "subject", "text_body", "html_body"], text)
        database.add(OutboxMessage(location_id=location.id, recipient=recipient, **texts))
        database.commit()
        clock.shift(1)

    return commit_message


@pytest.fixture
def deliver_messages(create_production_app, smtp_server):
    def deliver_with_settings(**settings):
        defaults = {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": smtp_server.port}
        app = create_production_app(mailer=None, MAIL_DEFAULT_SENDER=SENDER_ADDRESS, **defaults | settings)
        with app.app_context():
            deliver_due_messages()

    return deliver_with_settings


@pytest.mark.parametrize(("setting_name", "server_option"), TLS_MODES)
def test_server_with_a_trusted_certificate_gets_mail(
    smtp_server,
    tls_context,
    certificate_path,
    add_message,
    deliver_messages,
    monkeypatch,
    setting_name,
    server_option,
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    smtp_server.start(**{server_option: tls_context})
    add_message()

    deliver_messages(**{setting_name: True})

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(("setting_name", "server_option"), TLS_MODES)
def test_server_with_an_untrusted_certificate_gets_no_mail(
    smtp_server, tls_context, add_message, deliver_messages, caplog, setting_name, server_option
):
    smtp_server.start(**{server_option: tls_context})
    add_message()

    deliver_messages(**{setting_name: True})

    assert smtp_server.messages == []
    assert "SSLCertVerificationError" in caplog.text


def test_credentials_are_sent(
    smtp_server, tls_context, certificate_path, add_message, deliver_messages, monkeypatch
):
    def authenticate_client(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"desk", b"secret"))

    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    smtp_server.start(tls_context=tls_context, authenticator=authenticate_client, auth_required=True)
    add_message()

    deliver_messages(MAIL_USE_TLS=True, MAIL_USERNAME="desk", MAIL_PASSWORD="secret")

    assert len(smtp_server.messages) == 1


def test_unresponsive_server_costs_one_timeout(add_message, deliver_messages, monkeypatch):
    monkeypatch.setattr(mailer, "SMTP_TIMEOUT_SEC", 0.1)
    add_message()
    add_message()

    with socket.create_server(("127.0.0.1", 0)) as listener:
        deliver_messages(MAIL_PORT=listener.getsockname()[1])

    assert count_rows(OutboxMessage, OutboxMessage.attempt_count == 1) == 1


@pytest.mark.parametrize("recipient", ["refused@example.com", "zoë@example.com", "two\nlines@example.com"])
def test_undeliverable_message_does_not_block_the_next(smtp_server, add_message, deliver_messages, recipient):
    smtp_server.refused_recipients = {"refused@example.com"}
    smtp_server.start()
    add_message(recipient)
    add_message("sam@example.com")

    deliver_messages()

    assert [message["To"] for message in smtp_server.messages] == ["sam@example.com"]


def test_refusal_is_logged_without_the_recipient(smtp_server, add_message, deliver_messages, caplog):
    caplog.set_level("WARNING", logger="mail.log")  # aiosmtpd's own log
    smtp_server.refused_recipients = {"sam@example.com"}
    smtp_server.start()
    add_message("sam@example.com")

    deliver_messages()

    assert "SMTPDataError" in caplog.text
    assert "sam@example.com" not in caplog.text


@pytest.mark.parametrize("text", ["Zoë", "Paws, Claws & Co.", "Maple Street " * 7 + "Spa", "宠物美容" * 25])
def test_location_name_arrives_intact(smtp_server, add_message, deliver_messages, text):
    smtp_server.start()
    add_message(text=text)

    deliver_messages()

    [message] = smtp_server.messages
    assert smtp_server.envelope_senders == [SENDER_ADDRESS]
    assert (message["Subject"], message.get_body("plain").get_content()) == (text, text)
    # Python's parser puts a space between the encoded words of a long display name.
    assert message["From"].addresses[0].display_name.replace(" ", "") == text.replace(" ", "")
