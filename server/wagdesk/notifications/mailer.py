"""The mail transport: SMTP through Flask-Mail, unless `create_app` is given another."""

import smtplib
import ssl
from typing import Protocol, cast

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

SMTP_TIMEOUT_SEC = 15


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


class VerifiedConnection(Connection):
    """Adds what Flask-Mail has no setting for: a timeout, and verification of the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        mail, tls_context = self.mail, ssl.create_default_context()
        host: smtplib.SMTP
        if mail.use_ssl:
            host = smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SEC, context=tls_context)
        else:
            host = smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SEC)
        if mail.use_tls:
            host.starttls(context=tls_context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


class SmtpMailer(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(self)


def init_mailer(app: Flask, mailer: Mailer | None) -> None:
    smtp_mailer = SmtpMailer(app)
    app.extensions["mailer"] = mailer or smtp_mailer


def get_mailer() -> Mailer:
    return cast(Mailer, current_app.extensions["mailer"])
